import { createFoodCatalog } from "@steadyplate/food-catalog";

import { createCatalogMealEstimator } from "../../src/features/meal-analysis/catalog-estimator/createCatalogMealEstimator";

const KCAL_TOLERANCE_RATIO = 0.2;

const estimator = createCatalogMealEstimator(createFoodCatalog());

/** Estimates the `meals` given in `measure` ("mass" or "household") and compares their calories with the labels. */
export async function measureAccuracy(meals, measure) {
  const selectedMeals = meals.filter(meal => meal.measure === measure);
  const misses = [];
  for (const { description, expectedKcal } of selectedMeals) {
    const { items } = await estimator.estimateMeal({ description });
    const kcal = Math.round(items.reduce((sum, item) => sum + item.kcal, 0));
    if (Math.abs(kcal - expectedKcal) > expectedKcal * KCAL_TOLERANCE_RATIO)
      misses.push({ description, expectedKcal, kcal });
  }
  return { accuracy: 1 - misses.length / selectedMeals.length, mealCount: selectedMeals.length, misses };
}
