import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type MealTarget, sumShownNutrients, useFoodEntries } from "@/entities/food";
import { useTargets } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { DateChip, Text, WrapRow } from "@/shared/ui";

import { formatKcal, formatRemainingKcal } from "../../model/formatFood";
import type { EntryEdit } from "../../model/logChanges";
import { SlotChips } from "../SlotChips";

interface MoveFieldsProps {
  edits: readonly EntryEdit[];
  target: MealTarget;
  onChange: (target: MealTarget) => void;
}

/** Selects the date and slot of edited entries, and shows the totals that the meal and the day will have. */
export function MoveFields({ edits, target, onChange }: MoveFieldsProps): ReactNode {
  const otherEntries = useFoodEntries(target.date).filter(({ id }) => !edits.some(({ entry }) => entry.id === id));
  const editedKcal = sumShownNutrients(edits.map(edit => edit.item)).kcal;
  const mealKcal = sumShownNutrients(otherEntries.filter(entry => entry.slot === target.slot)).kcal + editedKcal;
  const remainingKcal = useTargets(target.date).kcal - sumShownNutrients(otherEntries).kcal - editedKcal;
  return (
    <>
      <WrapRow style={styles.row}>
        <View accessible style={styles.totals}>
          <Text variant="detail" weight="semibold">
            {t("food.editor.mealTotal", { slot: t(`food.slots.${target.slot}`), kcal: formatKcal(mealKcal) })}
          </Text>
          <Text variant="detail" color={remainingKcal < 0 ? "error" : "secondaryText"}>
            {t("food.editor.dayTotal", { remaining: formatRemainingKcal(remainingKcal) })}
          </Text>
        </View>
        <DateChip title={t("food.editor.day")} date={target.date} onChange={date => onChange({ ...target, date })} />
      </WrapRow>
      <SlotChips slot={target.slot} onChange={slot => onChange({ ...target, slot })} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", justifyContent: "space-between" },
  totals: { flexShrink: 1 },
});
