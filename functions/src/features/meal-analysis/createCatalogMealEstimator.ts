import type { MealItem } from "@steadyplate/contracts/mealAnalysis";
import { type DescribedItem, type FoodCatalog, parseDescription } from "@steadyplate/food-catalog";

import { convertNutrients } from "./convertNutrients";
import { MealEstimationError, type MealEstimator } from "./mealEstimator";

const NOTE_ASSUMPTION = "Estimated from your note, not from the photo.";

function createMealItem(item: DescribedItem<never>, isPhoto: boolean): MealItem {
  const { name, food, grams, serving, nutrients, assumptions, roughGuess } = item;
  return {
    name,
    grams,
    ...convertNutrients(nutrients),
    assumptions: isPhoto ? `${NOTE_ASSUMPTION} ${assumptions}` : assumptions,
    roughGuess,
    // The callable protocol encodes an undefined value as null.
    ...(serving !== null && { serving }),
    ...(food !== null && { catalogFoodId: food.id }),
  };
}

/** Creates an estimator that needs no model. It reads a description or a photo's note, and cannot read the photo. */
export function createCatalogMealEstimator(foodCatalog: FoodCatalog): MealEstimator {
  return {
    async estimateMeal({ description, note, region }) {
      const isPhoto = description === undefined;
      const { items, unmatchedPhrases } = parseDescription(foodCatalog, [description, note].join("\n"), { region });
      if (isPhoto && items.length === 0) {
        throw new MealEstimationError("photoNotSupported", "MEAL_MODEL_URL is unset, and note names no food");
      }
      return { items: items.map(item => createMealItem(item, isPhoto)), unmatchedPhrases };
    },
  };
}
