import { getNameKey } from "../../src/text/tokenize";
import { sumGrams } from "./calculateDishNutrients";
import { LIMITS_BY_DISH_KIND, type Range } from "./dishKinds";
import type { Dish } from "./types";

/** Finished weight as a percentage of the ingredients' weight. Absorbed water is listed as an ingredient. */
const YIELD_PERCENT_RANGE: Range = [45, 105];
const PORTION_KCAL_RANGE: Range = [0, 1400];

function findRangeErrors({ name, kind, per100g, portions, finishedGrams, ingredients }: Dish): string[] {
  const limits = LIMITS_BY_DISH_KIND[kind];
  const portionGrams = portions[0]?.grams ?? 0;
  const checks: [quantity: string, value: number, range: Range][] = [
    ["kcal per 100 g", per100g.kcal, limits.kcalPer100g],
    ["grams of the first portion", portionGrams, limits.portionGrams],
    ["kcal of the first portion", (per100g.kcal * portionGrams) / 100, PORTION_KCAL_RANGE],
    ["yield percentage", (finishedGrams / sumGrams(ingredients)) * 100, YIELD_PERCENT_RANGE],
  ];
  return checks
    .filter(([, value, [min, max]]) => !(value >= min && value <= max))
    .map(([quantity, value, [min, max]]) => `${name}: ${quantity} is ${Math.round(value)}, expected ${min} to ${max}`);
}

function findWeightErrors({ name, portions, ingredients }: Dish): string[] {
  return [...portions, ...ingredients.map(({ food, grams }) => ({ label: food.name, grams }))]
    .filter(({ grams }) => !(grams > 0))
    .map(({ label, grams }) => `${name}: grams of "${label}" is ${grams}, expected a positive number`);
}

function findDuplicateNameErrors(dishes: Dish[]): string[] {
  const dishNamesByKey = new Map<string, string>();
  const errors: string[] = [];
  for (const dish of dishes) {
    for (const name of [dish.name, ...dish.aliases]) {
      const nameKey = getNameKey(name);
      const firstDishName = dishNamesByKey.get(nameKey);
      if (firstDishName) errors.push(`${dish.name}: "${name}" duplicates a name or alias of ${firstDishName}`);
      else dishNamesByKey.set(nameKey, dish.name);
    }
  }
  return errors;
}

/** Returns one message for each duplicate name and each invalid or implausible value. */
export function findDishErrors(dishes: Dish[]): string[] {
  return [...findDuplicateNameErrors(dishes), ...dishes.flatMap(findWeightErrors), ...dishes.flatMap(findRangeErrors)];
}
