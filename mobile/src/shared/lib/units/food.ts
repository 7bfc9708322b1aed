import { formatDecimalInput, formatNumber, parseDecimalInput } from "../numbers";
import { type AmountFigure, formatFigure } from "./amount";

/** The unit of a portion's weight. Nutrients are always in grams. */
export const FOOD_UNITS = ["g", "oz"] as const;
export type FoodUnit = (typeof FOOD_UNITS)[number];

export const GRAMS_PER_FOOD_UNIT: Record<FoodUnit, number> = { g: 1, oz: 28.3495 };

/** Small amounts keep more decimals, so that one gram is not "0 oz". */
function formatPortionNumber(amount: number, unit: FoodUnit): string {
  if (amount >= 20) return formatNumber(amount);
  return formatDecimalInput(amount, unit === "oz" && amount < 1 ? 2 : 1);
}

export function getFoodWeightFigure(grams: number, unit: FoodUnit): AmountFigure {
  return { value: formatPortionNumber(grams / GRAMS_PER_FOOD_UNIT[unit], unit), unit };
}

/** Returns "170 g" or "6 oz". */
export function formatFoodWeight(grams: number, unit: FoodUnit): string {
  return formatFigure(getFoodWeightFigure(grams, unit));
}

/** Returns the text that `parseFoodWeightInput` reads back. */
export function formatFoodWeightInput(grams: number, unit: FoodUnit): string {
  return formatDecimalInput(grams / GRAMS_PER_FOOD_UNIT[unit], unit === "oz" ? 2 : 1);
}

/** Returns grams, or null when `text` is not a number. */
export function parseFoodWeightInput(text: string, unit: FoodUnit): number | null {
  const amount = parseDecimalInput(text);
  return amount === null ? null : amount * GRAMS_PER_FOOD_UNIT[unit];
}
