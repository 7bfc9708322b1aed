import {
  type FoodItem,
  getShownNutrients,
  type ItemAmount,
  type MealTarget,
  type NutrientKey,
  OUNCE,
  type Portion,
} from "@/entities/food";
import { formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatDecimalInput, formatNumber } from "@/shared/lib/numbers";

export function formatKcal(kcal: number): string {
  return t("food.kcalAmount", { amount: formatNumber(kcal) });
}

export function formatGrams(grams: number): string {
  return t("food.gramAmount", { amount: grams < 20 ? formatDecimalInput(grams) : formatNumber(grams) });
}

export function formatNutrient(key: NutrientKey, total: number): string {
  return key === "kcal" ? formatKcal(total) : formatGrams(total);
}

/** Joins the parts that are not empty. */
export function joinDetails(parts: (string | false | undefined)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}

/** True for a unit of mass or volume, as opposed to a serving that is counted. */
export function isMeasuringUnit({ label }: Portion): boolean {
  return label === OUNCE.label || label === "ml";
}

/** Returns "150 g", "1 cup · 158 g", "2 × slice · 64 g" or "Calories only". */
export function formatItemAmount({ grams, serving }: ItemAmount): string {
  if (grams === null) return t("food.caloriesOnly");
  if (serving === null) return formatGrams(grams);
  const quantity = formatDecimalInput(grams / serving.grams, 2);
  const separator = quantity === "1" || isMeasuringUnit(serving) ? " " : " × ";
  return joinDetails([quantity + separator + serving.label, formatGrams(grams)]);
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

/** Returns "742 kcal left" or, for a negative value, "100 over target". */
export function formatRemainingKcal(remainingKcal: number): string {
  const amount = formatNumber(Math.abs(remainingKcal));
  return remainingKcal < 0 ? t("food.progress.overTarget", { amount }) : t("food.progress.remaining", { amount });
}

/** Returns "lunch" or, for a past date, "lunch · Yesterday". */
export function formatMealTarget({ date, slot }: MealTarget, currentDate: CalendarDate): string {
  return joinDetails([t(`food.slotsInSentence.${slot}`), date !== currentDate && formatDayLabel(date, currentDate)]);
}
