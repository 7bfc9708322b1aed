import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { isSameMeal, type MealTarget, scaleItem, useFoodEntries } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, Chip, SectionLabel, Sheet, useSheetSubmit, WrapRow } from "@/shared/ui";

import { useFoodLog } from "../model/useFoodLog";
import { EditedTotals } from "./EditedTotals";
import { MoveFields } from "./MoveFields";

const FRACTIONS = [
  { name: "quarter", value: 0.25 },
  { name: "half", value: 0.5 },
  { name: "threeQuarters", value: 0.75 },
  { name: "all", value: 1 },
] as const;

/** Scales or moves every entry of a meal in one change. */
export function MealEditorSheet({ meal, onClose }: { meal: MealTarget; onClose: () => void }): ReactNode {
  const { updateEntriesWithUndo } = useFoodLog();
  const [fraction, setFraction] = useState(1);
  const [target, setTarget] = useState(meal);
  const entries = useFoodEntries(meal.date).filter(entry => entry.slot === meal.slot);
  const edits = entries.map(entry => ({ entry, item: scaleItem(entry, fraction) }));
  const submitEdits = useSheetSubmit((nextTarget: MealTarget) => updateEntriesWithUndo(edits, nextTarget), onClose);

  return (
    <Sheet
      title={t("foodLog.editMeal", { slot: t(`food.slotsInSentence.${meal.slot}`) })}
      subtitle={t("food.foodCount", { count: entries.length })}
      hasUnsavedChanges={fraction !== 1 || !isSameMeal(meal, target)}
      onClose={onClose}
    >
      <SectionLabel label={t("foodLog.amountEaten")} />
      <WrapRow role="radiogroup" aria-label={t("foodLog.amountEaten")}>
        {FRACTIONS.map(({ name, value }) => (
          <Chip
            key={name}
            label={t(`foodLog.fractions.${name}`)}
            isSelected={value === fraction}
            onPress={() => setFraction(value)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      <SectionLabel label={t("foodLog.moveTo")} />
      <MoveFields target={target} onChange={setTarget} />
      <EditedTotals edits={edits} target={target} />
      <Button label={t("common.save")} onPress={() => submitEdits(target)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: "20%" } });
