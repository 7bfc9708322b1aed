import type { NutrientKey, Nutrients } from "./foodSchemas";
import { calculateNutrient } from "./nutrition";

export const MIN_ITEM_GRAMS = 0.1;
export const MAX_ITEM_GRAMS = 5_000;
export const MAX_FOOD_NAME_LENGTH = 100;
/** Pure fat has 902 kcal per 100 g. */
export const MAX_PER_100G: Nutrients = { kcal: 902, proteinG: 100, carbsG: 100, fatG: 100 };
const MAX_WITHOUT_GRAMS: Nutrients = { kcal: 10_000, proteinG: 1_000, carbsG: 2_500, fatG: 1_000 };

export function isValidItemGrams(grams: number): boolean {
  return grams >= MIN_ITEM_GRAMS && grams <= MAX_ITEM_GRAMS;
}

/** Returns the largest total of a nutrient for `grams` of food, or for a calories-only item when `grams` is null. */
export function getNutrientLimit(key: NutrientKey, grams: number | null): number {
  return grams === null ? MAX_WITHOUT_GRAMS[key] : calculateNutrient({ per100g: MAX_PER_100G, grams }, key);
}
