import { MAX_MEAL_ITEM_COUNT, MAX_MEAL_ITEM_GRAMS, type MealItem } from "@steadyplate/contracts/mealAnalysis";
import { type FoodAmount, type FoodCatalog, type ResolvedPortion, resolvePortion } from "@steadyplate/food-catalog";

import { scaleNutrients } from "../catalogNutrition";
import { type MealEstimate, MealEstimationError, type MealEstimator } from "../mealEstimator";
import { applyMealContext } from "./applyMealContext";
import { type IdentifiedFood, identifyFoods } from "./identifyFoods";
import { joinDishPhrases } from "./joinDishPhrases";
import { type FoodPhrase, parseMealDescription } from "./parseMealDescription";

const numberFormat = new Intl.NumberFormat("en-US", { maximumSignificantDigits: 3 });

function describePortion(amount: FoodAmount | null, { grams, serving }: ResolvedPortion): string {
  const mass = `${numberFormat.format(grams)} g`;
  if (amount === null) return `No amount given, so a typical serving of ${mass}.`;
  if (serving === null) return "Weight as you described it.";
  const quantity = numberFormat.format(amount.quantity);
  return `${quantity}${amount.unit === "ml" ? "" : " ×"} ${serving.label}, about ${mass}.`;
}

function createMealItem({ food, source, isConfident }: IdentifiedFood, amount: FoodAmount | null): MealItem {
  const portion = resolvePortion(amount, food);
  return {
    name: food.name,
    ...scaleNutrients(food.per100g, Math.max(0.1, Math.round(portion.grams * 10) / 10)),
    assumptions: `${describePortion(amount, portion)} ${source}`,
    roughGuess: portion.isGuess || !isConfident,
    // The callable protocol encodes an undefined value as null.
    ...(food.id !== undefined && { catalogFoodId: food.id }),
  };
}

function estimatePhrase(foodCatalog: FoodCatalog, phrase: FoodPhrase): MealEstimate {
  const { foods, unmatchedWords } = identifyFoods(foodCatalog, phrase);
  const items = foods.map((food, index) => createMealItem(food, index === 0 ? phrase.amount : null));

  const isUsable = items.length > 0 && items.every(item => item.grams <= MAX_MEAL_ITEM_GRAMS);
  if (!isUsable) return { items: [], unmatchedPhrases: [phrase.text] };
  return { items, unmatchedPhrases: unmatchedWords.length > 0 ? [unmatchedWords.join(" ")] : [] };
}

/** Creates an estimator that reads a description against the food catalog, with no model. It refuses a photo. */
export function createCatalogMealEstimator(foodCatalog: FoodCatalog): MealEstimator {
  return {
    async estimateMeal({ description, note = "" }) {
      if (description === undefined) {
        throw new MealEstimationError("photoNotSupported", "A photo requires a model, and MEAL_MODEL_URL is unset");
      }
      const estimate: MealEstimate = { items: [], unmatchedPhrases: [] };
      const phrases = applyMealContext(parseMealDescription(`${description}\n${note}`));
      for (const phrase of joinDishPhrases(foodCatalog, phrases)) {
        const { items, unmatchedPhrases } = estimatePhrase(foodCatalog, phrase);
        if (estimate.items.length + items.length > MAX_MEAL_ITEM_COUNT) {
          estimate.unmatchedPhrases.push(phrase.text);
        } else {
          estimate.items.push(...items);
          estimate.unmatchedPhrases.push(...unmatchedPhrases);
        }
      }
      return estimate;
    },
  };
}
