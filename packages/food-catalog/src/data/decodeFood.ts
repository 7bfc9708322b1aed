import { FOOD_CATEGORIES } from "@steadyplate/contracts/foodCategories";
import { NUTRIENT_KEYS } from "@steadyplate/contracts/nutrients";
import { decode } from "vlq";

import type { CatalogFood, CatalogNutrients, CatalogRecipe } from "../types";
import { FIELD_SEPARATOR, GRAM_SCALE, NUTRIENT_SCALE, UNKNOWN_AMOUNT } from "./catalogFile";

type FoodGetter = (foodIndex: number) => CatalogFood;

const SIMILAR_FOODS_FIELD_INDEX = 6;

function decodeNutrients(text: string): CatalogNutrients {
  const amounts = decode(text);
  const nutrients = {} as CatalogNutrients;
  NUTRIENT_KEYS.forEach((key, index) => {
    const amount = amounts[index] ?? UNKNOWN_AMOUNT;
    if (amount !== UNKNOWN_AMOUNT) nutrients[key] = amount / NUTRIENT_SCALE;
  });
  return nutrients;
}

/** Reads `numbers` as pairs of an index and a scaled weight. */
function mapWeights<Item>(numbers: number[], createItem: (index: number, grams: number) => Item): Item[] {
  const items: Item[] = [];
  for (let offset = 0; offset < numbers.length; offset += 2) {
    items.push(createItem(numbers[offset] ?? 0, (numbers[offset + 1] ?? 0) / GRAM_SCALE));
  }
  return items;
}

function decodeRecipe(text: string, getFood: FoodGetter): CatalogRecipe {
  const [finishedGrams = 0, ...weights] = decode(text);
  return {
    ingredients: mapWeights(weights, (foodIndex, grams) => ({ food: getFood(foodIndex), grams })),
    finishedGrams: finishedGrams / GRAM_SCALE,
  };
}

export function decodeFood(id: string, row: string, portionLabels: string[], getFood: FoodGetter): CatalogFood {
  // Without a limit, V8 interns every field for its cache of split results, which is slower than the split.
  const fields = row.split(FIELD_SEPARATOR, SIMILAR_FOODS_FIELD_INDEX);
  const [name = "", detail = "", attributes = "", nutrients = "", weights = "", recipe] = fields;
  const [categoryIndex = 0, foodGroupNumber, isUncooked, countPortionIndex = -1] = decode(attributes);
  const portions = mapWeights(decode(weights), (index, grams) => ({ label: portionLabels[index] ?? "", grams }));
  return {
    id,
    name,
    detail,
    category: FOOD_CATEGORIES[categoryIndex] ?? "mainDish",
    foodGroupCode: `${foodGroupNumber}00`.padStart(4, "0"),
    isUncooked: isUncooked === 1,
    per100g: decodeNutrients(nutrients),
    portions,
    countPortion: portions[countPortionIndex] ?? null,
    recipe: recipe ? decodeRecipe(recipe, getFood) : null,
  };
}

export function decodeSimilarFoodIndexes(row: string): number[] {
  return decode(row.split(FIELD_SEPARATOR)[SIMILAR_FOODS_FIELD_INDEX] ?? "");
}
