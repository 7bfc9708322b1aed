import type { FoodCatalog } from "@steadyplate/food-catalog";

import { createCatalogMealEstimator } from "../../src/features/meal-analysis/catalog-estimator/createCatalogMealEstimator";
import { requireFood, scaleNutrients } from "../../src/features/meal-analysis/catalogNutrition";
import type { MealEstimator } from "../../src/features/meal-analysis/mealEstimator";

const SAMPLE_PLATE = [
  { catalogFoodId: "20045", grams: 150, assumption: "About one cup, cooked.", roughGuess: false },
  { catalogFoodId: "05064", grams: 140, assumption: "Roasted, without skin.", roughGuess: false },
  { catalogFoodId: "11091", grams: 80, assumption: "Partly hidden, with no oil.", roughGuess: true },
];

/** Answers every photo with the same sample plate, and a description from the catalog. */
export function createSampleMealEstimator(foodCatalog: FoodCatalog): MealEstimator {
  const catalogEstimator = createCatalogMealEstimator(foodCatalog);
  return {
    async estimateMeal(input) {
      if (input.imageBase64 === undefined) return catalogEstimator.estimateMeal(input);
      const items = SAMPLE_PLATE.map(({ catalogFoodId, grams, assumption, roughGuess }) => {
        const { name, per100g } = requireFood(foodCatalog, catalogFoodId);
        const assumptions = `Sample result, not from your photo. ${assumption}`;
        return { name, ...scaleNutrients(per100g, grams), assumptions, roughGuess, catalogFoodId };
      });
      return { items, unmatchedPhrases: [] };
    },
  };
}
