import {
  createFoodEntryStore,
  type FoodEntry,
  type FoodItem,
  getShownNutrients,
  isSameMeal,
  type MealTarget,
} from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import { showUndoToast, useRunSave } from "@/shared/ui";

import { formatKcal, formatMealTarget } from "./formatFood";
import {
  applyLogChange,
  createEditedEntry,
  createEntries,
  type EntryEdit,
  type LogChange,
  type LogTarget,
} from "./logChanges";

/** Each action returns false when the write failed, after showing the failure. */
interface FoodLogActions {
  /** Shows no toast. */
  saveChange(change: LogChange): boolean;
  logItemsWithUndo(items: readonly FoodItem[], target: LogTarget): boolean;
  updateEntriesWithUndo(edits: readonly EntryEdit[], target: MealTarget): boolean;
  deleteEntriesWithUndo(entries: readonly FoodEntry[]): boolean;
}

function summarizeItems(items: readonly FoodItem[]): string {
  const [item] = items;
  if (item === undefined || items.length > 1) return t("food.foodCount", { count: items.length });
  return item.grams === null ? formatKcal(getShownNutrients(item).kcal) : item.name;
}

function formatUpdateMessage(edits: readonly EntryEdit[], target: MealTarget, currentDate: CalendarDate): string {
  const name = summarizeItems(edits.map(edit => edit.item));
  if (edits.some(({ entry }) => !isSameMeal(entry, target))) {
    return t("food.toasts.moved", { name, meal: formatMealTarget(target, currentDate) });
  }
  const isSwap = edits.some(({ entry, item }) => entry.foodKey !== item.foodKey);
  return isSwap ? t("food.toasts.swapped", { name }) : t("food.toasts.updated", { name });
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
    updateEntriesWithUndo: (edits, target) => {
      const before = edits.map(edit => edit.entry);
      const after = edits.map(edit => createEditedEntry(services, edit, target));
      return saveChangeWithUndo({ before, after }, formatUpdateMessage(edits, target, services.clock.getCurrentDate()));
    },
    deleteEntriesWithUndo: entries =>
      saveChangeWithUndo({ before: entries, after: [] }, t("food.toasts.deleted", { name: summarizeItems(entries) })),
  };
}
