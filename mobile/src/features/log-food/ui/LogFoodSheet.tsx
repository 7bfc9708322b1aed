import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { Keyboard } from "react-native";

import {
  type FoodEntry,
  type FoodItem,
  formatMealTarget,
  formatRemainingKcal,
  type MealSlot,
  useFoodEntries,
  useSheetMealTarget,
} from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { AddFoodSheet } from "@/features/search-food";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";

import { createEntries } from "../model/logChanges";
import { useDayProgress } from "../model/useDayProgress";
import { useFoodAccess } from "../model/useFoodAccess";
import { useFoodLog } from "../model/useFoodLog";
import { SlotChips } from "./SlotChips";

interface LogFoodSheetProps {
  date: CalendarDate;
  /** The initial slot. Defaults to the current one. */
  slot?: MealSlot;
  onClose: () => void;
}

function openRecipes(): void {
  Keyboard.dismiss();
  router.navigate("/your-foods");
}

/** The search sheet, logging each added food at once. */
export function LogFoodSheet({ date, slot, onClose }: LogFoodSheetProps): ReactNode {
  const services = useServices();
  const currentDate = useCurrentDate();
  const [target, setSlot] = useSheetMealTarget({ date, slot });
  const entries = useFoodEntries(target.date);
  const { remainingKcal } = useDayProgress(target.date);
  const { energyUnit } = useUnits();
  const { saveChange } = useFoodLog();
  const { isReadOnly, runWhenEditable, openScanner } = useFoodAccess();
  const addedEntriesRef = useRef<FoodEntry[]>([]);

  function logItems(items: FoodItem[]): boolean {
    // The sheet stays open between foods, so the subscription can end while it is shown.
    if (isReadOnly) {
      runWhenEditable();
      return false;
    }
    const newEntries = createEntries(services, items, target);
    const isSaved = saveChange({ before: [], after: newEntries });
    if (isSaved) addedEntriesRef.current.push(...newEntries);
    return isSaved;
  }

  function deleteLastEntries(entryCount: number): boolean {
    const isDeleted = saveChange({ before: addedEntriesRef.current.slice(-entryCount), after: [] });
    if (isDeleted) addedEntriesRef.current.splice(-entryCount);
    return isDeleted;
  }

  return (
    <AddFoodSheet
      destinationKey={target.date}
      title={t("foodLog.addToSlot", { slot: formatMealTarget(target, currentDate) })}
      slot={target.slot}
      mealItems={entries.filter(entry => entry.slot === target.slot)}
      totalSuffix={formatRemainingKcal(remainingKcal, energyUnit)}
      onAdd={logItems}
      onUndoAdd={deleteLastEntries}
      onScanMeal={description => openScanner("mealScan", target, description)}
      onOpenRecipes={openRecipes}
      onClose={onClose}
    >
      <SlotChips slot={target.slot} onChange={setSlot} />
    </AddFoodSheet>
  );
}
