import {
  type CatalogFood,
  type FoodCatalog,
  type FoodMatch,
  type Nutrients,
  resolvePortion,
} from "@steadyplate/food-catalog";

import { describeNutritionSource, requireFood } from "../catalogNutrition";
import type { FoodPhrase } from "./parseMealDescription";
import { FILLED_DISH_RECIPES, NAMED_DISH_RECIPES, type Recipe } from "./recipes";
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

function identifyDish(
  foodCatalog: FoodCatalog,
  foodName: string,
  recipes: Recipe[],
): Identification<IdentifiedFood> | null {
  const recipe = recipes.find(({ pattern }) => pattern.test(foodName));
  if (!recipe) return null;

  const { foods, unmatchedWords } = splitIntoFoods(foodCatalog, foodName.replace(recipe.pattern, ""));
  const fillings = foods.map(({ food }) => food);
  if (fillings.length === 0 && recipe.defaultFillingId) {
    fillings.push(requireFood(foodCatalog, recipe.defaultFillingId));
  }

  const ingredients = [
    ...recipe.ingredients.map(([foodId, grams]) => ({ food: requireFood(foodCatalog, foodId), grams })),
    ...fillings.map(food => ({ food, grams: Math.min(resolvePortion(null, food).grams, recipe.maxFillingGrams) })),
  ];
  return { foods: [mixIngredients(foodName, ingredients)], unmatchedWords };
}

function createIdentifiedFood({ food, foodName }: NamedFood, isConfident: boolean): IdentifiedFood {
  return { food, foodName, isConfident, source: describeNutritionSource(food) };
}

/** Returns the last food of `list`, with the other words of `foodName` as unmatched. */
function keepLastFood(list: Identification<NamedFood>, foodName: string): Identification<NamedFood> {
  const foods = list.foods.slice(-1);
  const usedWords = foods[0]?.foodName.split(" ") ?? [];
  return { foods, unmatchedWords: foodName.split(" ").filter(word => !usedWords.includes(word)) };
}

function findClosestFoods(
  foodCatalog: FoodCatalog,
  { foodName, amount }: FoodPhrase,
  weakMatch: FoodMatch | null,
): Identification<NamedFood> {
  const list = splitIntoFoods(foodCatalog, foodName);
  // "200 g lemon chicken" is one food; "eggs bacon" and "2 eggs bacon" are lists without punctuation.
  const isList = amount === null || list.foods[0]?.foodName.endsWith("s");
  const partialMatch = isList ? list : keepLastFood(list, foodName);

  // The last word says what the food is. Without an amount or a known word, the phrase may not be a food at all.
  const isPlausible =
    weakMatch !== null &&
    !weakMatch.unmatchedWords.some(word => foodName.replaceAll("'", "").endsWith(word)) &&
    (amount !== null || list.foods.length > 0);
  if (!isPlausible || weakMatch.unmatchedWords.length >= partialMatch.unmatchedWords.length) return partialMatch;
  return { foods: [{ food: weakMatch.food, foodName }], unmatchedWords: weakMatch.unmatchedWords };
}

export function identifyFoods(foodCatalog: FoodCatalog, phrase: FoodPhrase): Identification<IdentifiedFood> {
  const { foodName } = phrase;
  const namedDish = identifyDish(foodCatalog, foodName, NAMED_DISH_RECIPES);
  if (namedDish?.unmatchedWords.length === 0) return namedDish;

  const match = foodName.split(" ").length > MAX_PHRASE_WORD_COUNT ? null : foodCatalog.matchFood(foodName);
  if (match?.isConfident)
    return { foods: [createIdentifiedFood({ food: match.food, foodName }, true)], unmatchedWords: [] };

  const dish = namedDish ?? identifyDish(foodCatalog, foodName, FILLED_DISH_RECIPES);
  if (dish) return dish;

  const { foods, unmatchedWords } = findClosestFoods(foodCatalog, phrase, match);
  return { foods: foods.map(namedFood => createIdentifiedFood(namedFood, false)), unmatchedWords };
}
