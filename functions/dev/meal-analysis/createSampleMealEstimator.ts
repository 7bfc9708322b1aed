import type { MealItem } from "@steadyplate/contracts/mealAnalysis";
import { type FoodCatalog, scaleNutrients } from "@steadyplate/food-catalog";

import { convertNutrients } from "../../src/features/meal-analysis/convertNutrients";
import { createCatalogMealEstimator } from "../../src/features/meal-analysis/createCatalogMealEstimator";
import { MealEstimationError, type MealEstimator } from "../../src/features/meal-analysis/mealEstimator";

const SAMPLE_PLATE = [
  { catalogFoodId: "20045", grams: 150, assumption: "About one cup, cooked.", roughGuess: false },
  { catalogFoodId: "05064", grams: 140, assumption: "Roasted, without skin.", roughGuess: false },
  { catalogFoodId: "11091", grams: 80, assumption: "Partly hidden, with no oil.", roughGuess: true },
];

function createSampleItems(foodCatalog: FoodCatalog): MealItem[] {
  return SAMPLE_PLATE.map(({ catalogFoodId, grams, assumption, roughGuess }) => {
    const food = foodCatalog.getFood(catalogFoodId);
    if (food === null) throw new Error(`The food catalog has no food with id ${catalogFoodId}`);
    const nutrients = convertNutrients(scaleNutrients(food.per100g, grams / 100));
    const assumptions = `Sample result, not from your photo. ${assumption}`;
    return { name: food.name, grams, ...nutrients, assumptions, roughGuess, catalogFoodId };
  });
}

/** Like the catalog estimator, but answers a photo whose note names no food with a sample plate. */
export function createSampleMealEstimator(foodCatalog: FoodCatalog): MealEstimator {
  const catalogEstimator = createCatalogMealEstimator(foodCatalog);
  return {
    async estimateMeal(input) {
      try {
        return await catalogEstimator.estimateMeal(input);
      } catch (error) {
        if (!(error instanceof MealEstimationError)) throw error;
        return { items: createSampleItems(foodCatalog), unmatchedPhrases: [] };
      }
    },
  };
}
