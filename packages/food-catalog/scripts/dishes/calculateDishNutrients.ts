import type { CatalogNutrients } from "../../src/types";
import type { DishIngredient } from "./types";

/** A nutrient of a dish is unknown when the ingredients that lack it exceed this share of the weight. */
const MAX_UNKNOWN_WEIGHT_SHARE = 0.25;

export function sumGrams(ingredients: DishIngredient[]): number {
  return ingredients.reduce((total, { grams }) => total + grams, 0);
}

/** Returns the nutrients in 100 g of the finished dish. */
export function calculateDishNutrients(ingredients: DishIngredient[], finishedGrams: number): CatalogNutrients {
  const nutrientKeys = new Set(
    ingredients.flatMap(({ food }) => Object.keys(food.per100g) as (keyof CatalogNutrients)[]),
  );
  const per100g = {} as CatalogNutrients;
  for (const key of nutrientKeys) {
    const unknownGrams = sumGrams(ingredients.filter(({ food }) => food.per100g[key] === undefined));
    if (unknownGrams > sumGrams(ingredients) * MAX_UNKNOWN_WEIGHT_SHARE) continue;
    const weightedSum = ingredients.reduce((total, { food, grams }) => total + (food.per100g[key] ?? 0) * grams, 0);
    per100g[key] = Number((weightedSum / finishedGrams).toFixed(1));
  }
  return per100g;
}
