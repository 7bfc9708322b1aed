import type { MealItem } from "@steadyplate/contracts/mealAnalysis";
import type { FoodCatalog } from "@steadyplate/food-catalog";

import {
  convertCatalogFood,
  convertToPer100g,
  createFoodItem,
  createNameFoodKey,
  type FoodItem,
  mapNutrients,
} from "@/entities/food";

/** The name and numbers are the server's. A catalog match adds its household portions and its close alternatives. */
export function convertMealItem(catalog: FoodCatalog, mealItem: MealItem, origin: "scan" | "text"): FoodItem {
  const { name, grams, assumptions, roughGuess, catalogFoodId } = mealItem;
  const totals = { kcal: mealItem.kcal, proteinG: mealItem.p, carbsG: mealItem.c, fatG: mealItem.f };
  const per100g = mapNutrients(key => convertToPer100g(totals[key], grams));
  const catalogFood = catalogFoodId === undefined ? null : catalog.getFood(catalogFoodId);
  const baseFood = catalogFood
    ? convertCatalogFood(catalogFood)
    : { foodKey: createNameFoodKey(name), detail: "", portions: [] };
  const item = createFoodItem({ ...baseFood, name, per100g }, { grams, serving: null }, origin);
  return { ...item, assumptions, roughGuess };
}
