import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type FoodEntry, type MealSlot, type MealTarget, sumShownNutrients } from "@/entities/food";
import { AddButton, formatKcal, joinDetails, useFoodLog } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { IconButton, type IconName, RowGroup, SectionLabel, spacing } from "@/shared/ui";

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
  onEditEntry: (entry: FoodEntry) => void;
  onEditMeal: () => void;
}

export function MealSection({
  date,
  slot,
  entries,
  isReadOnly,
  onAdd,
  onEditEntry,
  onEditMeal,
}: MealSectionProps): ReactNode {
  const { deleteEntriesWithUndo } = useFoodLog();
  const isEmpty = entries.length === 0;
  if (isEmpty && isReadOnly) return null;

  const slotName = t(`food.slotsInSentence.${slot}`);
  const buttons = (
    <View style={styles.buttons}>
      {entries.length > 1 && (
        <IconButton
          icon="ellipsis-horizontal"
          color="secondaryText"
          label={t("food.day.editMeal", { slot: slotName })}
          onPress={onEditMeal}
        />
      )}
      <AddButton label={t("food.day.addToSlot", { slot: slotName })} onPress={onAdd} />
    </View>
  );
  return (
    <View style={styles.section}>
      <SectionLabel
        icon={SLOT_ICONS[slot]}
        label={joinDetails([t(`food.slots.${slot}`), !isEmpty && formatKcal(sumShownNutrients(entries).kcal)])}
        trailing={!isReadOnly && buttons}
      />
      <RowGroup>
        {isEmpty && <EmptyMealRow date={date} slot={slot} onAdd={onAdd} />}
        {entries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            onPress={() => onEditEntry(entry)}
            onDelete={isReadOnly ? undefined : () => deleteEntriesWithUndo([entry])}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  buttons: { flexDirection: "row", marginVertical: -spacing.md },
});
