import { mapNutrients, type Nutrients } from "@steadyplate/contracts/nutrients";

import { t } from "@/shared/i18n";
import { roundTo, sumBy } from "@/shared/lib/numbers";

import { createFoodItem } from "./foodItems";
import type { Food, FoodItem, Ingredient, Portion, Recipe } from "./foodSchemas";
import { calculateNutrients, convertToPer100g, sumNutrients } from "./nutrition";
import { findMillilitre, isMeasuringUnit, SERVING_LABEL, UNWEIGHED_SERVING } from "./portions";

const RECIPE_KEY_PREFIX = "recipe:";
const PORTION_LABEL = "portion";

/** What the user enters for an own recipe. */
export interface RecipeInput {
  name: string;
  ingredients: Ingredient[];
  portionCount: number | null;
  cookedGrams: number | null;
}

export function createIngredient(food: Food, grams: number, serving: Portion | null = null): Ingredient {
  const { foodKey, name, detail, per100g, category, isUncooked, isWeightUnknown } = food;
  return {
    foodKey,
    name,
    detail,
    per100g,
    category,
    isUncooked,
    isWeightUnknown,
    grams,
    serving: serving ?? undefined,
  };
}

/** A calories-only item becomes one serving of unknown weight. */
export function convertItemToIngredient(item: FoodItem): Ingredient {
  return item.grams === null
    ? createIngredient({ ...item, isWeightUnknown: true }, UNWEIGHED_SERVING.grams, UNWEIGHED_SERVING)
    : createIngredient(item, item.grams, findMillilitre(item) ?? item.serving);
}

export function convertIngredientToItem(ingredient: Ingredient): FoodItem {
  const { grams, serving = null } = ingredient;
  return createFoodItem({ ...ingredient, portions: serving ? [serving] : [] }, { grams, serving }, "search");
}

/** Records the ingredient that the recipe first had, through any number of swaps, until it is swapped back in. */
export function swapIngredient(ingredient: Ingredient, replacement: FoodItem): Ingredient {
  const { foodKey, name } = ingredient;
  const replaced = ingredient.replaced ?? { foodKey, name, kcal: calculateNutrients(ingredient).kcal };
  return {
    ...convertItemToIngredient(replacement),
    replaced: replaced.foodKey === replacement.foodKey ? undefined : replaced,
  };
}

/** A nutrient that only some ingredients have is their sum, which `sumShownNutrients` marks as incomplete. */
export function calculateRecipePer100g({ ingredients, finishedGrams }: Recipe): Nutrients {
  const totals = sumNutrients(ingredients.map(calculateNutrients));
  return mapNutrients(totals, total => convertToPer100g(total, finishedGrams));
}

/** Returns the ingredients in the item's amount of its recipe, or an empty list when it has none. */
export function listItemIngredients({ recipe, grams }: FoodItem): Ingredient[] {
  if (recipe === undefined || grams === null) return [];
  const fraction = grams / recipe.finishedGrams;
  return recipe.ingredients.map(({ replaced, ...ingredient }) => ({
    ...ingredient,
    grams: ingredient.grams * fraction,
    replaced: replaced && { ...replaced, kcal: replaced.kcal * fraction },
  }));
}

function sumGrams(ingredients: readonly Ingredient[]): number {
  return sumBy(ingredients, ingredient => ingredient.grams);
}

function hasUnknownWeight(ingredients: readonly Ingredient[]): boolean {
  return ingredients.some(ingredient => ingredient.isWeightUnknown);
}

function scalePortion(portion: Portion, factor: number): Portion {
  return isMeasuringUnit(portion) ? portion : { ...portion, grams: portion.grams * factor };
}

/**
 * Replaces the list that `listItemIngredients` returned. The item's weight and portions change in proportion to the
 * weight of the ingredients, so that one bowl stays one bowl. A new ingredient of unknown weight makes the item's unknown.
 */
export function setItemIngredients(item: FoodItem, ingredients: Ingredient[]): FoodItem {
  if (item.recipe === undefined || item.grams === null) throw new Error("item must have a recipe and grams");
  if (ingredients.length === 0) throw new Error("ingredients must not be empty");
  const factor = sumGrams(ingredients) / sumGrams(listItemIngredients(item));
  const recipe = { ingredients, finishedGrams: item.grams * factor };
  const changedItem = {
    ...item,
    recipe,
    per100g: calculateRecipePer100g(recipe),
    grams: recipe.finishedGrams,
    portions: item.portions.map(portion => scalePortion(portion, factor)),
    serving: item.serving && scalePortion(item.serving, factor),
    assumptions: undefined,
    userEdited: true,
  };
  if (!hasUnknownWeight(ingredients) || hasUnknownWeight(item.recipe.ingredients)) return changedItem;
  const serving = { label: SERVING_LABEL, grams: changedItem.grams };
  return { ...changedItem, isWeightUnknown: true, portions: [serving], serving };
}

export function createRecipeFoodKey(id: string): string {
  return RECIPE_KEY_PREFIX + id;
}

export function isOwnRecipe({ foodKey }: Pick<Food, "foodKey">): boolean {
  return foodKey.startsWith(RECIPE_KEY_PREFIX);
}

/** Without `cookedGrams`, the recipe weighs as much as its ingredients. */
export function createRecipeFood(foodKey: string, { name, ingredients, portionCount, cookedGrams }: RecipeInput): Food {
  const recipe = {
    ingredients: ingredients.map(ingredient => ({ ...ingredient, replaced: undefined })),
    finishedGrams: cookedGrams ?? sumGrams(ingredients),
  };
  return {
    foodKey,
    name,
    detail: t("food.ownRecipe"),
    category: "mainDish",
    per100g: calculateRecipePer100g(recipe),
    isWeightUnknown: cookedGrams === null && hasUnknownWeight(ingredients),
    portions: portionCount === null ? [] : [{ label: PORTION_LABEL, grams: recipe.finishedGrams / portionCount }],
    recipe,
  };
}

/** Returns the number of portions that an own recipe makes, or null when it has only a cooked weight. */
export function countPortions({ recipe, portions }: Food): number | null {
  const portion = portions.find(({ label }) => label === PORTION_LABEL);
  return recipe && portion ? roundTo(recipe.finishedGrams / portion.grams, 2) : null;
}

/** The inverse of `createRecipeFood`. */
export function readRecipeInput(food: Food): RecipeInput {
  if (food.recipe === undefined) throw new Error("food must have a recipe");
  const { ingredients, finishedGrams } = food.recipe;
  const portionCount = countPortions(food);
  const isWeightDerived = portionCount !== null && finishedGrams === sumGrams(ingredients);
  return { name: food.name, ingredients, portionCount, cookedGrams: isWeightDerived ? null : finishedGrams };
}
