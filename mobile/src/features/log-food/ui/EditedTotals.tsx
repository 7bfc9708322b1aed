import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatRemainingKcal, type MealTarget, summarizeDay, sumShownNutrients, useFoodEntries } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { useTargets } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { Text, WrapRow } from "@/shared/ui";

import { createEditedEntry, type EntryEdit } from "../model/logChanges";

/** The totals that the meal and the day of `target` will have once `edits` are saved to it. */
export function EditedTotals({ edits, target }: { edits: readonly EntryEdit[]; target: MealTarget }): ReactNode {
  const { energyUnit } = useUnits();
  const otherEntries = useFoodEntries(target.date).filter(({ id }) => !edits.some(({ entry }) => entry.id === id));
  const dayEntries = [...otherEntries, ...edits.map(edit => createEditedEntry(edit, target))];
  const mealEntries = dayEntries.filter(entry => entry.slot === target.slot);
  const mealEnergy = formatEnergy(sumShownNutrients(mealEntries, energyUnit).kcal, energyUnit);
  const { remainingKcal, isOverTarget } = summarizeDay(dayEntries, useTargets(target.date).kcal, energyUnit);
  return (
    <WrapRow accessible style={styles.row}>
      <Text variant="detail" weight="semibold">
        {t("foodLog.mealTotal", { slot: t(`food.slots.${target.slot}`), energy: mealEnergy })}
      </Text>
      <Text variant="detail" color={isOverTarget ? "error" : "secondaryText"}>
        {t("foodLog.dayTotal", { remaining: formatRemainingKcal(remainingKcal, energyUnit) })}
      </Text>
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "space-between", rowGap: 0 } });
