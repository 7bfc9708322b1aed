import type { CatalogFood, CatalogRecipe, FoodCatalog } from "@steadyplate/food-catalog";

import type { Food, Recipe } from "./foodSchemas";
import { hasSameMainNutrients } from "./nutrition";
import { createIngredient } from "./recipes";

const USDA_ID_PATTERN = /^\d{5}$/;
const CATALOG_KEY_PATTERN = /^(?:usda|catalog):(.+)$/;

function convertCatalogRecipe({ ingredients, finishedGrams }: CatalogRecipe): Recipe {
  return {
    ingredients: ingredients.map(({ food, grams }) => createIngredient(convertCatalogFood(food), grams)),
    finishedGrams,
  };
}

export function convertCatalogFood(food: CatalogFood): Food {
  const { id, name, detail, per100g, category, isUncooked, portions } = food;
  const foodKey = USDA_ID_PATTERN.test(id) ? `usda:${id}` : `catalog:${id}`;
  const recipe = food.recipe === null ? undefined : convertCatalogRecipe(food.recipe);
  return { foodKey, name, detail, per100g, category, isUncooked, portions, recipe };
}

/** Returns undefined for a food from outside the catalog. */
export function getCatalogFoodId({ foodKey }: Pick<Food, "foodKey">): string | undefined {
  return CATALOG_KEY_PATTERN.exec(foodKey)?.[1];
}

/** Returns null for a food from outside the catalog. */
export function findCatalogFood(catalog: FoodCatalog, food: Pick<Food, "foodKey">): CatalogFood | null {
  const catalogFoodId = getCatalogFoodId(food);
  return catalogFoodId === undefined ? null : catalog.getFood(catalogFoodId);
}

/** Gives the copy of a format version 1 entry its category and, unless its numbers differ, its other nutrients. */
export function addCatalogDetails<Item extends Food>(catalog: FoodCatalog, item: Item): Item {
  const catalogFood = item.category === undefined ? findCatalogFood(catalog, item) : null;
  if (catalogFood === null) return item;
  const { category, per100g } = catalogFood;
  return {
    ...item,
    category,
    per100g: hasSameMainNutrients(item.per100g, per100g) ? { ...per100g, ...item.per100g } : item.per100g,
  };
}
