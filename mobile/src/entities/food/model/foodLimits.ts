import { type NutrientKey, NUTRIENTS } from "@steadyplate/contracts/nutrients";

import { t } from "@/shared/i18n";
import { parseDecimalInput } from "@/shared/lib/numbers";

import { convertToTotal } from "./nutrition";

export const MIN_ITEM_GRAMS = 0.1;
export const MAX_ITEM_GRAMS = 5_000;
export const MAX_FOOD_NAME_LENGTH = 100;
const MAX_PORTION_COUNT = 200;

export function isValidItemGrams(grams: number): boolean {
  return grams >= MIN_ITEM_GRAMS && grams <= MAX_ITEM_GRAMS;
}

/** Returns the largest total of a nutrient for `grams` of food, or for a calories-only item when `grams` is null. */
export function getNutrientLimit(key: NutrientKey, grams: number | null): number {
  const { maxPer100g, maxWithoutGrams } = NUTRIENTS[key];
  return grams === null ? maxWithoutGrams : convertToTotal(maxPer100g, grams);
}

/** Returns the message for the typed number of portions in a recipe of `finishedGrams`, or null when it is valid. */
export function getPortionCountError(countText: string, finishedGrams: number): string | null {
  const count = parseDecimalInput(countText);
  const minimum = Math.max(Math.ceil(finishedGrams / MAX_ITEM_GRAMS), 1);
  if (count !== null && count >= minimum && count <= MAX_PORTION_COUNT) return null;
  return t("food.errors.portionCountInvalid", { minimum, maximum: MAX_PORTION_COUNT });
}

export function getNameError(text: string): string | null {
  const { length } = text.trim();
  if (length === 0) return t("food.errors.nameRequired");
  return length > MAX_FOOD_NAME_LENGTH ? t("food.errors.textTooLong", { limit: MAX_FOOD_NAME_LENGTH }) : null;
}
