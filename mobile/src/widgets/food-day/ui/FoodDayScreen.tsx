import { type ReactNode, useState } from "react";

import { type FoodEntry, MEAL_SLOTS, type MealSlot, useFoodEntries, useSelectedFoodDate } from "@/entities/food";
import {
  DaySummaryCard,
  EntryEditorSheet,
  FoodActionBar,
  LogFoodSheet,
  ReadOnlyNotice,
  RelogChips,
  useDayProgress,
  useFoodAccess,
} from "@/features/log-food";
import { Screen } from "@/shared/ui";

import { FoodDayHeader } from "./FoodDayHeader";
import { MealSection } from "./MealSection";

export function FoodDayScreen(): ReactNode {
  const [date, selectDate] = useSelectedFoodDate();
  const entries = useFoodEntries(date);
  const progress = useDayProgress(date);
  const { isReadOnly, runWhenEditable } = useFoodAccess();
  const [searchSlot, setSearchSlot] = useState<MealSlot | null>(null);
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);

  return (
    <>
      <Screen
        isTab
        header={<FoodDayHeader date={date} onSelectDate={selectDate} />}
        footer={<FoodActionBar date={date} />}
      >
        <DaySummaryCard progress={progress} emphasis="consumed" />
        {isReadOnly && <ReadOnlyNotice hasEntries={progress.hasEntries} />}
        {MEAL_SLOTS.map(slot => (
          <MealSection
            key={slot}
            date={date}
            slot={slot}
            entries={entries.filter(entry => entry.slot === slot)}
            isReadOnly={isReadOnly}
            onAdd={() => setSearchSlot(slot)}
            onEdit={entry => runWhenEditable(() => setEditedEntry(entry))}
          />
        ))}
        {!isReadOnly && <RelogChips date={date} />}
      </Screen>
      {searchSlot && <LogFoodSheet date={date} slot={searchSlot} onClose={() => setSearchSlot(null)} />}
      {editedEntry && (
        <EntryEditorSheet key={editedEntry.id} entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
