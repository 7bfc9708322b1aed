import { MACRO_KEYS, type NutrientKey, NUTRIENTS } from "@steadyplate/contracts/nutrients";

import { formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatDecimalInput, formatNumber } from "@/shared/lib/numbers";
import {
  type EnergyUnit,
  type FoodUnit,
  formatEnergy,
  formatFoodWeight,
  getEnergyFigure,
  METRIC_UNITS,
  type Units,
} from "@/shared/lib/units";

import type { Food, FoodItem } from "./foodSchemas";
import { countServings, formatServingCount } from "./formatServingCount";
import type { MealTarget } from "./mealTarget";
import { getShownNutrients, type NutrientTotals } from "./nutrition";
import { findMillilitre, isMeasuringUnit, UNWEIGHED_SERVING } from "./portions";

function formatAmountNumber(amount: number): string {
  return amount < 20 ? formatDecimalInput(amount) : formatNumber(amount);
}

export function formatGrams(grams: number): string {
  return t("food.gramAmount", { amount: formatAmountNumber(grams) });
}

export function getNutrientName(key: NutrientKey, energyUnit: EnergyUnit): string {
  return key === "kcal" && energyUnit === "kJ" ? t("food.energy") : t(`food.nutrients.${key}`);
}

export function formatNutrient(key: NutrientKey, total: number, energyUnit: EnergyUnit = "kcal"): string {
  const { unit } = NUTRIENTS[key];
  if (unit === "mg") return t("food.milligramAmount", { amount: formatNumber(total) });
  return unit === "kcal" ? formatEnergy(total, energyUnit) : formatGrams(total);
}

/** Returns "42", "42+" when a part is unknown, or "–" when all of it is. */
export function formatTotal(totals: NutrientTotals, key: Exclude<NutrientKey, "kcal">): string {
  const total = totals[key];
  if (total === undefined) return t("food.unknownSymbol");
  const amount = formatNumber(total, NUTRIENTS[key].precision);
  return totals.incompleteKeys?.includes(key) ? t("food.minimumFigure", { amount }) : amount;
}

/** Returns the accessibility label for `formatTotal`: "42 g", "at least 42 g" or "unknown". */
export function describeTotal(totals: NutrientTotals, key: NutrientKey): string {
  const total = totals[key];
  if (total === undefined) return t("food.unknownAmount");
  const amount = formatNutrient(key, total);
  return totals.incompleteKeys?.includes(key) ? t("food.minimumAmount", { amount }) : amount;
}

/** Joins the parts that are not empty. */
export function joinDetails(parts: (string | false | undefined)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats `grams` of `food`, in millilitres for a packaged liquid. */
export function formatFoodAmount(food: Pick<Food, "portions">, grams: number, foodUnit: FoodUnit = "g"): string {
  return findMillilitre(food)
    ? t("food.millilitreAmount", { amount: formatAmountNumber(grams) })
    : formatFoodWeight(grams, foodUnit);
}

/** Returns "150 g", "250 ml", "1 cup · 158 g", "2 slices · 64 g", "1 serving" or "Calories only". */
export function formatItemAmount(item: FoodItem, foodUnit: FoodUnit = "g"): string {
  const { grams, serving, per100g } = item;
  if (grams === null)
    return MACRO_KEYS.some(key => per100g[key] !== undefined) ? t("food.noWeight") : t("food.caloriesOnly");
  if (item.isWeightUnknown) return formatServingCount(grams, item.portions[0] ?? UNWEIGHED_SERVING);
  const amount = formatFoodAmount(item, grams, foodUnit);
  if (serving === null || serving.label === (findMillilitre(item)?.label ?? foodUnit)) return amount;
  return joinDetails([formatServingCount(grams, serving), amount]);
}

/** Like `formatItemAmount`, without a count that is no multiple of 0.25, such as the 0.17 onions in a portion. */
export function formatIngredientAmount(item: FoodItem, foodUnit: FoodUnit): string {
  const { grams, serving } = item;
  const isCounted = grams !== null && serving !== null && !isMeasuringUnit(serving);
  const isUneven = isCounted && countServings(grams, serving) % 0.25 !== 0;
  return formatItemAmount(isUneven ? { ...item, serving: null } : item, foodUnit);
}

export function listItemWarnings({ isUncooked, roughGuess }: FoodItem): string[] {
  return [...(isUncooked ? [t("food.uncooked")] : []), ...(roughGuess ? [t("food.roughGuess")] : [])];
}

/** Returns the accessibility label of an item's row. */
export function describeItem(item: FoodItem, { foodUnit, energyUnit }: Units = METRIC_UNITS): string {
  const { kcal } = getShownNutrients(item, energyUnit);
  return joinDetails(
    [
      item.name,
      item.detail,
      ...listItemWarnings(item),
      formatItemAmount(item, foodUnit),
      formatEnergy(kcal, energyUnit),
    ],
    ", ",
  );
}

/** Returns the accessibility label for protein, carbs and fat. */
export function describeMacros(totals: NutrientTotals): string {
  return MACRO_KEYS.map(key => `${t(`food.nutrients.${key}`)} ${describeTotal(totals, key)}`).join(", ");
}

/** Returns "742 kcal left" or, for a negative value, "100 over target". */
export function formatRemainingKcal(remainingKcal: number, energyUnit: EnergyUnit = "kcal"): string {
  const { value: amount, unit } = getEnergyFigure(Math.abs(remainingKcal), energyUnit);
  return remainingKcal < 0 ? t("food.overTarget", { amount }) : t("food.remaining", { amount, unit });
}

/** Returns "lunch" or, for a past date, "lunch · Yesterday". */
export function formatMealTarget({ date, slot }: MealTarget, currentDate: CalendarDate): string {
  return joinDetails([t(`food.slotsInSentence.${slot}`), date !== currentDate && formatDayLabel(date, currentDate)]);
}
