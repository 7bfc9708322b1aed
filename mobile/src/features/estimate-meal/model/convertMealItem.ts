import type { MealItem } from "@steadyplate/contracts/mealAnalysis";
import type { FoodCatalog } from "@steadyplate/food-catalog";

import { convertCatalogFood, createEstimatedItem, type FoodItem } from "@/entities/food";

export function convertMealItem(catalog: FoodCatalog, mealItem: MealItem, origin: "scan" | "text"): FoodItem {
  const { kcal, p, c, f, otherNutrients, catalogFoodId, serving = null, ...estimate } = mealItem;
  const nutrients = { ...otherNutrients, kcal, proteinG: p ?? undefined, carbsG: c ?? undefined, fatG: f ?? undefined };
  const catalogFood = catalogFoodId === undefined ? null : catalog.getFood(catalogFoodId);
  const food = catalogFood && convertCatalogFood(catalogFood);
  return createEstimatedItem({ ...estimate, food, nutrients, serving }, origin);
}
