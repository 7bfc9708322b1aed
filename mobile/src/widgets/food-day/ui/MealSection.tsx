import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type FoodEntry, type MealSlot, type MealTarget, sumShownNutrients } from "@/entities/food";
import { AddButton, formatKcal, joinDetails, useFoodLog } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { type IconName, RowGroup, SectionLabel, spacing } from "@/shared/ui";

import { EmptyMealRow } from "./EmptyMealRow";
import { EntryRow } from "./EntryRow";

const SLOT_ICONS: Record<MealSlot, IconName> = {
  breakfast: "sunny-outline",
  lunch: "partly-sunny-outline",
  dinner: "moon-outline",
  snack: "cafe-outline",
};

interface MealSectionProps extends MealTarget {
  entries: readonly FoodEntry[];
  isReadOnly: boolean;
  onAdd: () => void;
  onEdit: (entry: FoodEntry) => void;
}

export function MealSection({ date, slot, entries, isReadOnly, onAdd, onEdit }: MealSectionProps): ReactNode {
  const { deleteEntryWithUndo } = useFoodLog();
  const isEmpty = entries.length === 0;
  if (isEmpty && isReadOnly) return null;

  const addButton = (
    <View style={styles.addButton}>
      <AddButton label={t("food.day.addToSlot", { slot: t(`food.slotsInSentence.${slot}`) })} onPress={onAdd} />
    </View>
  );
  return (
    <View style={styles.section}>
      <SectionLabel
        icon={SLOT_ICONS[slot]}
        label={joinDetails([t(`food.slots.${slot}`), !isEmpty && formatKcal(sumShownNutrients(entries).kcal)])}
        trailing={!isReadOnly && addButton}
      />
      <RowGroup>
        {isEmpty && <EmptyMealRow date={date} slot={slot} onAdd={onAdd} />}
        {entries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            onPress={() => onEdit(entry)}
            onDelete={isReadOnly ? undefined : () => deleteEntryWithUndo(entry)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md }, addButton: { marginVertical: -spacing.md } });
