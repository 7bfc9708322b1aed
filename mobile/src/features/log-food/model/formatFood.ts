import {
  findMillilitre,
  type Food,
  type FoodItem,
  getShownNutrients,
  isMeasuringUnit,
  MACRO_KEYS,
  type MealTarget,
  type NutrientKey,
  type Nutrients,
} from "@/entities/food";
import { formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatDecimalInput, formatNumber } from "@/shared/lib/numbers";

export function formatKcal(kcal: number): string {
  return t("food.kcalAmount", { amount: formatNumber(kcal) });
}

function formatAmountNumber(amount: number): string {
  return amount < 20 ? formatDecimalInput(amount) : formatNumber(amount);
}

export function formatGrams(grams: number): string {
  return t("food.gramAmount", { amount: formatAmountNumber(grams) });
}

export function formatNutrient(key: NutrientKey, total: number): string {
  return key === "kcal" ? formatKcal(total) : formatGrams(total);
}

/** Joins the parts that are not empty. */
export function joinDetails(parts: (string | false | undefined)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats `grams` of `food`, in millilitres for a packaged liquid. */
export function formatFoodAmount(food: Food, grams: number): string {
  return findMillilitre(food) ? t("food.millilitreAmount", { amount: formatAmountNumber(grams) }) : formatGrams(grams);
}

/** Returns "150 g", "250 ml", "1 cup · 158 g", "2 × slice · 64 g" or "Calories only". */
export function formatItemAmount(item: FoodItem): string {
  const { grams, serving } = item;
  if (grams === null) return t("food.caloriesOnly");
  const amount = formatFoodAmount(item, grams);
  if (serving === null || serving.label === findMillilitre(item)?.label) return amount;
  const quantity = formatDecimalInput(grams / serving.grams, 2);
  const separator = quantity === "1" || isMeasuringUnit(serving) ? " " : " × ";
  return joinDetails([quantity + separator + serving.label, amount]);
}

export function listItemWarnings({ isUncooked, roughGuess }: FoodItem): string[] {
  return [...(isUncooked ? [t("food.uncooked")] : []), ...(roughGuess ? [t("food.roughGuess")] : [])];
}

/** Returns what a screen reader says for an item's row. */
export function describeItem(item: FoodItem): string {
  const { kcal } = getShownNutrients(item);
  return joinDetails(
    [item.name, item.detail, ...listItemWarnings(item), formatItemAmount(item), formatKcal(kcal)],
    ", ",
  );
}

/** Returns what a screen reader says for protein, carbs and fat. */
export function describeMacros(nutrients: Nutrients): string {
  return MACRO_KEYS.map(key => `${t(`food.nutrients.${key}`)} ${formatGrams(nutrients[key])}`).join(", ");
}

/** Returns "742 kcal left" or, for a negative value, "100 over target". */
export function formatRemainingKcal(remainingKcal: number): string {
  const amount = formatNumber(Math.abs(remainingKcal));
  return remainingKcal < 0 ? t("food.progress.overTarget", { amount }) : t("food.progress.remaining", { amount });
}

/** Returns "lunch" or, for a past date, "lunch · Yesterday". */
export function formatMealTarget({ date, slot }: MealTarget, currentDate: CalendarDate): string {
  return joinDetails([t(`food.slotsInSentence.${slot}`), date !== currentDate && formatDayLabel(date, currentDate)]);
}
