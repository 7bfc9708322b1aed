import {
  createFoodEntryStore,
  type FoodEntry,
  type FoodItem,
  formatMealTarget,
  type MealSlot,
  type MealTarget,
} from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import { showUndoToast, useRunSave } from "@/shared/ui";

import { formatDates, formatItemsName, formatUpdateMessage } from "./formatLog";
import {
  applyLogChange,
  copyEntries,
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
  /** Without `slot`, each copy keeps the slot of its entry. */
  copyEntriesWithUndo(entries: readonly FoodEntry[], dates: readonly CalendarDate[], slot?: MealSlot): boolean;
  updateEntriesWithUndo(edits: readonly EntryEdit[], target: MealTarget): boolean;
  deleteEntriesWithUndo(entries: readonly FoodEntry[]): boolean;
}

export function useFoodLog(): FoodLogActions {
  const services = useServices();
  const store = useAccountStores().getStore(createFoodEntryStore);
  const { energyUnit } = useUnits();
  const runSave = useRunSave();

  function saveChange(change: LogChange): boolean {
    return runSave(() => applyLogChange(store, change));
  }

  function saveChangeWithUndo({ before, after }: LogChange, message: string): boolean {
    const isSaved = saveChange({ before, after });
    if (isSaved) showUndoToast(message, () => saveChange({ before: after, after: before }));
    return isSaved;
  }

  return {
    saveChange,
    logItemsWithUndo: (items, target) => {
      const name = formatItemsName(items, energyUnit);
      const meal = formatMealTarget(target, services.clock.getCurrentDate());
      const change = { before: [], after: createEntries(services, items, target) };
      return saveChangeWithUndo(change, t("foodLog.toasts.added", { name, meal }));
    },
    copyEntriesWithUndo: (entries, dates, slot) => {
      const name = formatItemsName(entries, energyUnit);
      const days = formatDates(dates, services.clock.getCurrentDate());
      const after = dates.flatMap(date => copyEntries(services, entries, date, slot));
      return saveChangeWithUndo({ before: [], after }, t("foodLog.toasts.copied", { name, days }));
    },
    updateEntriesWithUndo: (edits, target) => {
      const before = edits.map(edit => edit.entry);
      const after = edits.map(edit => createEditedEntry(edit, target));
      const message = formatUpdateMessage(edits, target, services.clock.getCurrentDate(), energyUnit);
      return saveChangeWithUndo({ before, after }, message);
    },
    deleteEntriesWithUndo: entries =>
      saveChangeWithUndo(
        { before: entries, after: [] },
        t("foodLog.toasts.deleted", { name: formatItemsName(entries, energyUnit) }),
      ),
  };
}
