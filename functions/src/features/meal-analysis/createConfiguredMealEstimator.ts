import { createFoodCatalog } from "@steadyplate/food-catalog";

import { createCatalogMealEstimator } from "./createCatalogMealEstimator";
import type { MealEstimator } from "./mealEstimator";
import { createModelMealEstimator } from "./model-estimator/createModelMealEstimator";
import { readModelSettings } from "./model-estimator/readModelSettings";

/** Returns the model estimator when the environment configures a model, and the fallback otherwise. */
export function createConfiguredMealEstimator(createFallbackEstimator = createCatalogMealEstimator): MealEstimator {
  const foodCatalog = createFoodCatalog();
  const modelSettings = readModelSettings();
  return modelSettings ? createModelMealEstimator(foodCatalog, modelSettings) : createFallbackEstimator(foodCatalog);
}
