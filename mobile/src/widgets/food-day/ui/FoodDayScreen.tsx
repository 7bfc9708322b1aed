import { type ReactNode, useState } from "react";

import {
  type FoodEntry,
  MEAL_SLOTS,
  type MealSlot,
  type MealTarget,
  useFoodEntries,
  useSelectedFoodDate,
} from "@/entities/food";
import {
  DaySummaryCard,
  EntryEditorSheet,
  FoodActionBar,
  LogFoodSheet,
  MealEditorSheet,
  ReadOnlyNotice,
  RelogChips,
  useDayProgress,
  useFoodAccess,
} from "@/features/log-food";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen } from "@/shared/ui";

import { FoodDayHeader } from "./FoodDayHeader";
import { MealSection } from "./MealSection";

export function FoodDayScreen(): ReactNode {
  const [date, selectDate] = useSelectedFoodDate();
  const entries = useFoodEntries(date);
  const progress = useDayProgress(date);
  const { isReadOnly, runWhenEditable } = useFoodAccess();
  const [searchSlot, setSearchSlot] = useState<MealSlot | null>(null);
  const [editedMeal, setEditedMeal] = useState<MealTarget | null>(null);
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);

  return (
    <>
      <Screen
        isTab
        header={<FoodDayHeader date={date} onSelectDate={selectDate} />}
        footer={<FoodActionBar date={date} />}
      >
        <DaySummaryCard progress={progress} emphasis="consumed" />
        {isReadOnly && progress.hasEntries && <ReadOnlyNotice />}
        {isReadOnly && !progress.hasEntries && (
          <EmptyState icon="lock-closed-outline" title={t("food.locked.title")} message={t("food.locked.invitation")}>
            <Button label={t("food.locked.seePlans")} onPress={runWhenEditable} />
          </EmptyState>
        )}
        {MEAL_SLOTS.map(slot => (
          <MealSection
            key={slot}
            date={date}
            slot={slot}
            entries={entries.filter(entry => entry.slot === slot)}
            isReadOnly={isReadOnly}
            onAdd={() => setSearchSlot(slot)}
            onEditEntry={entry => runWhenEditable(() => setEditedEntry(entry))}
            onEditMeal={() => setEditedMeal({ date, slot })}
          />
        ))}
        {!isReadOnly && <RelogChips date={date} />}
      </Screen>
      {searchSlot && <LogFoodSheet date={date} slot={searchSlot} onClose={() => setSearchSlot(null)} />}
      {editedMeal && <MealEditorSheet meal={editedMeal} onClose={() => setEditedMeal(null)} />}
      {editedEntry && (
        <EntryEditorSheet key={editedEntry.id} entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
