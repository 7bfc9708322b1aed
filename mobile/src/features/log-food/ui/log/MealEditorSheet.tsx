import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { isSameMeal, type MealTarget, scaleItem, useFoodEntries } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Chip, Sheet, Text, WrapRow } from "@/shared/ui";

import { useFoodLog } from "../../model/useFoodLog";
import { useSheetSubmit } from "../../model/useSheetSubmit";
import { SheetActions } from "../SheetActions";
import { MoveFields } from "./MoveFields";

const FRACTIONS = [
  { name: "quarter", value: 0.25 },
  { name: "half", value: 0.5 },
  { name: "threeQuarters", value: 0.75 },
  { name: "all", value: 1 },
] as const;

/** Scales, moves or deletes every entry of a meal in one change. */
export function MealEditorSheet({ meal, onClose }: { meal: MealTarget; onClose: () => void }): ReactNode {
  const { updateEntriesWithUndo, deleteEntriesWithUndo } = useFoodLog();
  const [fraction, setFraction] = useState(1);
  const [target, setTarget] = useState(meal);
  const entries = useFoodEntries(meal.date).filter(entry => entry.slot === meal.slot);
  const edits = entries.map(entry => ({ entry, item: scaleItem(entry, fraction) }));
  const submitEdits = useSheetSubmit((nextTarget: MealTarget) => updateEntriesWithUndo(edits, nextTarget), onClose);
  const submitDeletion = useSheetSubmit(deleteEntriesWithUndo, onClose);

  return (
    <Sheet
      title={t("food.day.editMeal", { slot: t(`food.slotsInSentence.${meal.slot}`) })}
      subtitle={t("food.foodCount", { count: entries.length })}
      hasUnsavedChanges={fraction !== 1 || !isSameMeal(meal, target)}
      onClose={onClose}
    >
      <Text aria-hidden variant="detail" color="secondaryText">
        {t("food.manual.amountEaten")}
      </Text>
      <WrapRow role="radiogroup" aria-label={t("food.manual.amountEaten")}>
        {FRACTIONS.map(({ name, value }) => (
          <Chip
            key={name}
            label={t(`food.editor.fractions.${name}`)}
            isSelected={value === fraction}
            onPress={() => setFraction(value)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      <MoveFields edits={edits} target={target} onChange={setTarget} />
      <SheetActions
        primary={{ label: t("common.save"), onPress: () => submitEdits(target) }}
        destructive={{ label: t("common.delete"), onPress: () => submitDeletion(entries) }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: "20%" } });
