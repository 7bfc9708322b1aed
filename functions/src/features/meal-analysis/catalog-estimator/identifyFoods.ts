import { resolvePortion, type CatalogFood, type FoodCatalog, type Nutrients } from "@steadyplate/food-catalog";

import { describeNutritionSource, requireFood } from "../catalogNutrition";
import { RECIPES } from "./recipes";
import { PREPARATION_WORDS, STOP_WORDS } from "./vocabulary";

export interface IdentifiedFood {
  food: Pick<CatalogFood, "name" | "per100g" | "portions"> & Partial<CatalogFood>;
  /** The words of the description that name the food. */
  foodName: string;
  /** Tells the user where the nutrition comes from. */
  source: string;
  isConfident: boolean;
}

interface Identification<Food> {
  foods: Food[];
  unmatchedWords: string[];
}

interface NamedFood {
  food: CatalogFood;
  foodName: string;
}

const MAX_NAME_WORD_COUNT = 3;
/** A longer run of words is a list without punctuation, not one food. */
const MAX_PHRASE_WORD_COUNT = 8;

function findLongestName(foodCatalog: FoodCatalog, words: string[]): NamedFood | null {
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    const nameWords = words.slice(0, wordCount);
    if (nameWords.every(word => PREPARATION_WORDS.has(word))) return null;
    const foodName = nameWords.join(" ");
    const match = nameWords.includes("and") ? null : foodCatalog.matchFood(foodName);
    if (match?.isConfident) return { food: match.food, foodName };
  }
  return null;
}

/** Reads `text` from left to right as a list of confidently matched foods. */
function splitIntoFoods(foodCatalog: FoodCatalog, text: string): Identification<NamedFood> {
  const words = text.split(" ").filter(word => word !== "");
  const result: Identification<NamedFood> = { foods: [], unmatchedWords: [] };
  while (words.length > 0) {
    const namedFood = findLongestName(foodCatalog, words);
    const usedWords = words.splice(0, namedFood?.foodName.split(" ").length ?? 1);
    if (namedFood) result.foods.push(namedFood);
    else result.unmatchedWords.push(...usedWords.filter(word => !STOP_WORDS.has(word)));
  }
  return result;
}

function mixIngredients(foodName: string, ingredients: { food: CatalogFood; grams: number }[]): IdentifiedFood {
  const totalGrams = ingredients.reduce((sum, { grams }) => sum + grams, 0);
  const getMean = (nutrient: keyof Nutrients): number =>
    ingredients.reduce((sum, { food, grams }) => sum + food.per100g[nutrient] * grams, 0) / totalGrams;
  return {
    food: {
      name: foodName.charAt(0).toUpperCase() + foodName.slice(1),
      per100g: {
        kcal: getMean("kcal"),
        proteinG: getMean("proteinG"),
        carbsG: getMean("carbsG"),
        fatG: getMean("fatG"),
      },
      portions: [{ label: "serving", grams: totalGrams }],
    },
    foodName,
    source: `Based on a typical recipe: ${ingredients.map(({ food }) => food.name.toLowerCase()).join(", ")}.`,
    isConfident: false,
  };
}

function identifyDish(foodCatalog: FoodCatalog, foodName: string): Identification<IdentifiedFood> | null {
  const recipe = RECIPES.find(({ pattern }) => pattern.test(foodName));
  if (!recipe) return null;

  const { foods, unmatchedWords } = splitIntoFoods(foodCatalog, foodName.replace(recipe.pattern, ""));
  const fillings = foods.map(({ food }) => food);
  if (fillings.length === 0 && recipe.defaultFillingId)
    fillings.push(requireFood(foodCatalog, recipe.defaultFillingId));

  const ingredients = [
    ...recipe.ingredients.map(([foodId, grams]) => ({ food: requireFood(foodCatalog, foodId), grams })),
    ...fillings.map(food => ({ food, grams: Math.min(resolvePortion(null, food).grams, recipe.maxFillingGrams) })),
  ];
  return { foods: [mixIngredients(foodName, ingredients)], unmatchedWords };
}

function describeFood({ food, foodName }: NamedFood, isConfident: boolean): IdentifiedFood {
  return { food, foodName, isConfident, source: describeNutritionSource(food) };
}

/** Tries, in order: a confident catalog match, a recipe, several foods in a row, and the closest catalog food. */
export function identifyFoods(foodCatalog: FoodCatalog, foodName: string): Identification<IdentifiedFood> {
  const words = foodName.split(" ");
  const match = words.length > MAX_PHRASE_WORD_COUNT ? null : foodCatalog.matchFood(foodName);
  if (match?.isConfident) {
    return { foods: [describeFood({ food: match.food, foodName }, true)], unmatchedWords: match.unmatchedWords };
  }

  const dish = identifyDish(foodCatalog, foodName);
  if (dish) return dish;

  const list = splitIntoFoods(foodCatalog, foodName);
  if (match && match.unmatchedWords.length <= list.unmatchedWords.length) {
    return { foods: [describeFood({ food: match.food, foodName }, false)], unmatchedWords: match.unmatchedWords };
  }
  return { ...list, foods: list.foods.map(namedFood => describeFood(namedFood, false)) };
}
