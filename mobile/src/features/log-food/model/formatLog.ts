import {
  type FoodItem,
  formatMealTarget,
  getShownNutrients,
  isSameMeal,
  joinDetails,
  type MealTarget,
  sumShownNutrients,
} from "@/entities/food";
import { formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { type EnergyUnit, formatEnergy } from "@/shared/lib/units";

import type { EntryEdit } from "./logChanges";

/** Returns "Banana", "3 foods" or, for a quick add, "500 kcal". */
export function formatItemsName(items: readonly FoodItem[], energyUnit: EnergyUnit): string {
  const [item] = items;
  if (item === undefined || items.length > 1) return t("food.foodCount", { count: items.length });
  return item.grams === null ? formatEnergy(getShownNutrients(item, energyUnit).kcal, energyUnit) : item.name;
}

/** Returns "3 foods · 407 kcal". */
export function formatEntrySummary(items: readonly FoodItem[], energyUnit: EnergyUnit): string {
  const { kcal } = sumShownNutrients(items, energyUnit);
  return joinDetails([t("food.foodCount", { count: items.length }), formatEnergy(kcal, energyUnit)]);
}

/** Returns "Tomorrow" or "3 days". */
export function formatDates(dates: readonly CalendarDate[], currentDate: CalendarDate): string {
  const [date] = dates;
  if (date === undefined || dates.length > 1) return t("foodLog.copy.days", { dayCount: dates.length });
  return formatDayLabel(date, currentDate);
}

export function formatUpdateMessage(
  edits: readonly EntryEdit[],
  target: MealTarget,
  currentDate: CalendarDate,
  energyUnit: EnergyUnit,
): string {
  const items = edits.map(edit => edit.item);
  const name = formatItemsName(items, energyUnit);
  if (edits.some(({ entry }) => !isSameMeal(entry, target))) {
    return t("foodLog.toasts.moved", { name, meal: formatMealTarget(target, currentDate) });
  }
  const isSwap = edits.some(({ entry, item }) => entry.foodKey !== item.foodKey);
  return isSwap ? t("foodLog.toasts.swapped", { name }) : t("foodLog.toasts.updated", { name });
}
