import { MAIN_NUTRIENT_KEYS, mapNutrients, type Nutrients } from "@steadyplate/contracts/nutrients";
import { type DescribedItem, type FoodAmount, isCatalogFood } from "@steadyplate/food-catalog";

import type { FoodUnit } from "@/shared/lib/units";

import { convertCatalogFood } from "./catalogFoods";
import { createFoodItem, createNameFoodKey } from "./foodItems";
import { MAX_FOOD_NAME_LENGTH } from "./foodLimits";
import type { Food, FoodItem, Portion } from "./foodSchemas";
import { isOwnFoodKey } from "./foodStores";
import { calculateNutrients, convertToPer100g } from "./nutrition";
import { GRAM, OUNCE } from "./portions";

/** An estimate's grams are rounded to 0.1, which changes a total by less than this. */
const TOTAL_TOLERANCE = 0.5;

interface ItemEstimate extends Pick<FoodItem, "name" | "grams" | "serving" | "assumptions" | "roughGuess"> {
  /** The catalog or own food that the estimate refers to. */
  food: Food | null;
  /** Totals for `grams`. */
  nutrients: Nutrients;
}

function matchesFoodNutrients({ grams, nutrients }: ItemEstimate, { per100g }: Food): boolean {
  const totals = calculateNutrients({ per100g, grams });
  return MAIN_NUTRIENT_KEYS.every(key => Math.abs((totals[key] ?? -1) - (nutrients[key] ?? -1)) < TOTAL_TOLERANCE);
}

/** A known food adds its portions and category and, when the numbers agree, its recipe and other nutrients. */
function createEstimatedFood(estimate: ItemEstimate): Food {
  const { food, grams, nutrients } = estimate;
  const name = estimate.name.slice(0, MAX_FOOD_NAME_LENGTH);
  const per100g = mapNutrients(nutrients, total => convertToPer100g(total, grams));
  if (food === null) return { foodKey: createNameFoodKey(name), name, detail: "", per100g, portions: [] };
  if (matchesFoodNutrients(estimate, food)) return { ...food, name };
  // The `detail` of a dish states that its nutrients derive from the recipe.
  return { ...food, name, per100g, recipe: undefined, detail: food.recipe ? "" : food.detail };
}

export function createEstimatedItem(estimate: ItemEstimate, origin: FoodItem["origin"]): FoodItem {
  const { food, assumptions, roughGuess } = estimate;
  // The numbers of an own food differ only when the user stated them.
  const userEdited = food !== null && isOwnFoodKey(food.foodKey) && !matchesFoodNutrients(estimate, food);
  return { ...createFoodItem(createEstimatedFood(estimate), estimate, origin), assumptions, roughGuess, userEdited };
}

/** Returns the serving that keeps a typed mass in ounces or in grams, or null where none is needed. */
export function getTypedServing(amount: FoodAmount | null, foodUnit: FoodUnit): Portion | null {
  if (amount?.unit === "oz" || amount?.unit === "lb") return OUNCE;
  return foodUnit === "oz" && (amount?.unit === "g" || amount?.unit === "kg") ? GRAM : null;
}

export function convertDescribedItem(item: DescribedItem<Food>, foodUnit: FoodUnit): FoodItem {
  const food = item.food !== null && isCatalogFood(item.food) ? convertCatalogFood(item.food) : item.food;
  return createEstimatedItem(
    { ...item, food, serving: getTypedServing(item.amount, foodUnit) ?? item.serving },
    "search",
  );
}
