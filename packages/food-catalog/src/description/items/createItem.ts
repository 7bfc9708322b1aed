import type { FoodCategory } from "@steadyplate/contracts/foodCategories";
import { mapNutrients } from "@steadyplate/contracts/nutrients";

import { resolvePortion } from "../../amounts/resolvePortion";
import { findIngredients, hasCategory, isBaseOf, isCatalogFood } from "../names";
import { listUnusedWords } from "../phrases/phrase";
import type { DescribedItem, NameToken, OwnFood, Phrase } from "../types";
import { SANDWICH_TOPPINGS } from "../words/dishParts";
import { describeNutritionSource, describeWeight, joinSentences } from "./assumptions";
import type { Weight } from "./calculateFoodWeight";
import { scaleNutrients } from "./scaleItem";

/** Below this energy, a portion error of 50% has a negligible effect on a day's total. */
const MIN_ROUGH_GUESS_KCAL = 100;
const MIN_REMAINING_RATIO = 0.25;
/** A burger in one of these categories is a patty without a bun. */
const PATTY_CATEGORIES: FoodCategory[] = ["legume", "meat", "poultry", "fish"];

/** True when `dish` has `name` although no recipe lists it: "Whopper, no mayo". */
function hasUnlistedPart(dish: NameToken, name: NameToken): boolean {
  if (isBaseOf(dish, name)) return !hasCategory(dish, PATTY_CATEGORIES);
  const hasTopping = SANDWICH_TOPPINGS.has(name.food.name) || dish.food.name.toLowerCase().includes(name.text);
  return hasTopping && dish.category === "sandwich" && isCatalogFood(dish.food) && dish.food.recipe === null;
}

/** Returns the parts of `grams` of `dish` that `name` refers to. */
function findParts(dish: NameToken, grams: number, name: NameToken): { food: OwnFood; grams: number }[] {
  const recipe = isCatalogFood(dish.food) ? dish.food.recipe : null;
  const servingCount = grams / (recipe?.finishedGrams ?? resolvePortion(null, dish.food).grams);
  const ingredients = findIngredients(dish, name);
  const isUnlisted = ingredients.length === 0 && hasUnlistedPart(dish, name);
  const parts = isUnlisted ? [{ food: name.food, grams: resolvePortion(null, name.food).grams }] : ingredients;
  return parts.map(part => ({ ...part, grams: part.grams * servingCount }));
}

/** Subtracts the ingredient `name` from `item`: "burger, no bun". */
function omitIngredient(item: DescribedItem, dish: NameToken, servedGrams: number, name: NameToken): DescribedItem {
  const parts = findParts(dish, servedGrams, name);
  const grams = parts.reduce((remainder, part) => remainder - part.grams, item.grams ?? 0);
  if (parts.length === 0 || grams < servedGrams * MIN_REMAINING_RATIO) return item;

  const nutrients = mapNutrients(item.nutrients, (total, key) =>
    Math.max(
      0,
      parts.reduce((remainder, part) => remainder - ((part.food.per100g[key] ?? 0) * part.grams) / 100, total),
    ),
  );
  const assumptions = joinSentences(item.assumptions, `The ${name.text} is taken off that.`);
  return { ...item, name: `${item.name}, no ${name.text}`, grams, serving: null, nutrients, assumptions };
}

function describeMatch(phrase: Phrase, { typedText, food }: NameToken): string | undefined {
  if (listUnusedWords(phrase).length > 0) return `Closest match for “${phrase.text}”.`;
  return typedText === undefined ? phrase.warning : `Read “${typedText}” as ${food.name.toLowerCase()}.`;
}

/** Returns the item for the whole of a known food as served, before stated numbers and shares. */
export function createItem(phrase: Phrase, head: NameToken, weight: Weight): DescribedItem {
  const { food } = head;
  const { grams, serving, amount } = weight;
  const nutrients = scaleNutrients(food.per100g, grams / 100);
  const warnings = joinSentences(describeMatch(phrase, head), weight.warning);
  const contents = phrase.includedNames.length > 0 && `Taken to include the ${phrase.includedNames.join(", ")}.`;
  const item: DescribedItem = {
    text: phrase.text,
    name: food.name,
    food,
    amount,
    grams,
    serving,
    nutrients,
    assumptions: joinSentences(warnings, describeWeight(weight), contents, describeNutritionSource(food)),
    roughGuess: warnings !== "" || (weight.isGuess && nutrients.kcal >= MIN_ROUGH_GUESS_KCAL),
  };
  // A stated mass is that of the food without the omitted ingredients.
  if (amount !== null && serving === null) return item;
  return phrase.omittedNames.reduce((result, name) => omitIngredient(result, head, grams, name), item);
}
