import {
  createFoodEntryStore,
  type FoodEntry,
  type FoodItem,
  getShownNutrients,
  type MealTarget,
} from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import { showUndoToast, useRunSave } from "@/shared/ui";

import { formatKcal, formatMealTarget } from "./formatFood";
import { applyLogChange, createEditedEntry, createEntries, type LogChange, type LogTarget } from "./logChanges";

/** Each action returns false when the write failed, after showing the failure. */
interface FoodLogActions {
  /** Shows no toast. */
  saveChange(change: LogChange): boolean;
  logItemsWithUndo(items: readonly FoodItem[], target: LogTarget): boolean;
  updateEntryWithUndo(entry: FoodEntry, item: FoodItem, target: MealTarget): boolean;
  deleteEntryWithUndo(entry: FoodEntry): boolean;
}

function summarizeItems(items: readonly FoodItem[]): string {
  const [item] = items;
  if (item === undefined || items.length > 1) return t("food.foodCount", { count: items.length });
  return item.grams === null ? formatKcal(getShownNutrients(item).kcal) : item.name;
}

function formatUpdateMessage(before: FoodEntry, after: FoodEntry, currentDate: CalendarDate): string {
  const { name } = after;
  if (after.date !== before.date || after.slot !== before.slot) {
    return t("food.toasts.moved", { name, meal: formatMealTarget(after, currentDate) });
  }
  return after.foodKey === before.foodKey ? t("food.toasts.updated", { name }) : t("food.toasts.swapped", { name });
}

export function useFoodLog(): FoodLogActions {
  const services = useServices();
  const store = useAccountStores().getStore(createFoodEntryStore);
  const runSave = useRunSave();

  function saveChange(change: LogChange): boolean {
    return runSave(() => applyLogChange(store, change));
  }

  // The toast is at the top, because the bottom of a screen holds the rows and chips that are pressed next.
  function saveChangeWithUndo({ before, after }: LogChange, message: string): boolean {
    const isSaved = saveChange({ before, after });
    if (isSaved) showUndoToast(message, () => saveChange({ before: after, after: before }), "top");
    return isSaved;
  }

  return {
    saveChange,
    logItemsWithUndo: (items, target) => {
      const name = summarizeItems(items);
      const meal = formatMealTarget(target, services.clock.getCurrentDate());
      const change = { before: [], after: createEntries(services, items, target) };
      return saveChangeWithUndo(change, t("food.toasts.added", { name, meal }));
    },
    updateEntryWithUndo: (entry, item, target) => {
      const editedEntry = createEditedEntry(services, entry, item, target);
      const message = formatUpdateMessage(entry, editedEntry, services.clock.getCurrentDate());
      return saveChangeWithUndo({ before: [entry], after: [editedEntry] }, message);
    },
    deleteEntryWithUndo: entry =>
      saveChangeWithUndo({ before: [entry], after: [] }, t("food.toasts.deleted", { name: entry.name })),
  };
}
