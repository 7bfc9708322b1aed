import { type ReactNode, useRef } from "react";

import { type FoodEntry, type FoodItem, type MealSlot, useFoodEntries, useSheetMealTarget } from "@/entities/food";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";

import { formatMealTarget, formatRemainingKcal } from "../../model/formatFood";
import { createEntries } from "../../model/logChanges";
import { useDayProgress } from "../../model/useDayProgress";
import { useFoodAccess } from "../../model/useFoodAccess";
import { useFoodLog } from "../../model/useFoodLog";
import { AddFoodSheet } from "../search/AddFoodSheet";
import { SlotChips } from "../SlotChips";

interface LogFoodSheetProps {
  date: CalendarDate;
  /** The initial slot. Defaults to the current one. */
  slot?: MealSlot;
  onClose: () => void;
}

/** The search sheet, logging each added food at once. */
export function LogFoodSheet({ date, slot, onClose }: LogFoodSheetProps): ReactNode {
  const services = useServices();
  const currentDate = useCurrentDate();
  const [target, setSlot] = useSheetMealTarget({ date, slot });
  const entries = useFoodEntries(target.date);
  const { remainingKcal } = useDayProgress(target.date);
  const { saveChange } = useFoodLog();
  const { isReadOnly, runWhenEditable, openScanner } = useFoodAccess();
  const addedEntriesRef = useRef<FoodEntry[]>([]);

  function logItem(item: FoodItem): boolean {
    // The sheet stays open between foods, so the subscription can end while it is shown.
    if (isReadOnly) {
      runWhenEditable();
      return false;
    }
    const newEntries = createEntries(services, [item], target);
    const isSaved = saveChange({ before: [], after: newEntries });
    if (isSaved) addedEntriesRef.current.push(...newEntries);
    return isSaved;
  }

  function deleteLastEntry(): boolean {
    const isDeleted = saveChange({ before: addedEntriesRef.current.slice(-1), after: [] });
    if (isDeleted) addedEntriesRef.current.pop();
    return isDeleted;
  }

  return (
    <AddFoodSheet
      title={t("food.day.addToSlot", { slot: formatMealTarget(target, currentDate) })}
      slot={target.slot}
      mealItems={entries.filter(entry => entry.slot === target.slot)}
      totalSuffix={formatRemainingKcal(remainingKcal)}
      onAdd={logItem}
      onUndoAdd={deleteLastEntry}
      onScanMeal={() => openScanner("mealScan", target)}
      onClose={onClose}
    >
      <SlotChips slot={target.slot} onChange={setSlot} />
    </AddFoodSheet>
  );
}
