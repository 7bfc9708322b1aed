import { NUTRIENT_KEYS } from "@steadyplate/contracts/nutrients";
import { type DescribedItem, readRecipeText } from "@steadyplate/food-catalog";

import {
  convertDescribedItem,
  convertItemToIngredient,
  createRecipeFood,
  type Food,
  getNameError,
  getNutrientLimit,
  getPortionCountError,
  isValidItemGrams,
  type RecipeInput,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatDecimalInput, parseDecimalInput, sumBy } from "@/shared/lib/numbers";
import { type FoodUnit, formatFoodWeight, formatFoodWeightInput, parseFoodWeightInput } from "@/shared/lib/units";

import type { RecipeDraft } from "./recipeDraftStore";

const MAX_INGREDIENT_COUNT = 100;
const MAX_COOKED_GRAMS = 50_000;

type RecipeErrors = Record<"name" | "portions" | "cookedWeight" | "ingredients", string | null>;

export function createRecipeDraft(foodKey: string, weightUnit: FoodUnit, input?: RecipeInput): RecipeDraft {
  return {
    foodKey,
    name: input?.name ?? "",
    portionText: input?.portionCount ? formatDecimalInput(input.portionCount, 2) : "",
    cookedWeightText: input?.cookedGrams ? formatFoodWeightInput(input.cookedGrams, weightUnit) : "",
    weightUnit,
    ingredients: input?.ingredients ?? [],
    listText: "",
    unmatchedLines: [],
  };
}

export function convertDraftToFood({
  foodKey,
  name,
  ingredients,
  portionText,
  cookedWeightText,
  weightUnit,
}: RecipeDraft): Food {
  return createRecipeFood(foodKey, {
    name: name.trim(),
    ingredients,
    portionCount: parseDecimalInput(portionText),
    cookedGrams: parseFoodWeightInput(cookedWeightText, weightUnit),
  });
}

/**
 * Adds the parsed `listText`, whose title and portion count fill empty fields. A line whose amount is outside the
 * limits counts as unmatched.
 */
export function addParsedList(
  draft: RecipeDraft,
  { items, unmatchedPhrases }: { items: DescribedItem<Food>[]; unmatchedPhrases: string[] },
): RecipeDraft {
  const validItems = items.filter(({ grams }) => grams === null || isValidItemGrams(grams));
  const refusedLines = items.filter(item => !validItems.includes(item)).map(item => item.text);
  const ingredients = validItems.map(item => convertItemToIngredient(convertDescribedItem(item, draft.weightUnit)));
  const { title, portionCount } = readRecipeText(draft.listText);
  return {
    ...draft,
    name: draft.name || (title ?? ""),
    portionText: draft.portionText || String(portionCount ?? ""),
    ingredients: [...draft.ingredients, ...ingredients],
    listText: "",
    unmatchedLines: [...new Set([...draft.unmatchedLines, ...unmatchedPhrases, ...refusedLines])],
  };
}

function getCookedWeightError(draft: RecipeDraft): string | null {
  const { cookedWeightText, weightUnit } = draft;
  if (cookedWeightText.trim() === "") return null;
  const grams = parseFoodWeightInput(cookedWeightText, weightUnit);
  if (!grams || grams > MAX_COOKED_GRAMS) {
    return t("recipes.errors.cookedWeightInvalid", { maximum: formatFoodWeight(MAX_COOKED_GRAMS, weightUnit) });
  }
  const { per100g } = convertDraftToFood(draft);
  const isTooDense = NUTRIENT_KEYS.some(key => (per100g[key] ?? 0) > getNutrientLimit(key, 100));
  return isTooDense ? t("recipes.errors.cookedWeightTooLow") : null;
}

function getPortionsError({ portionText, cookedWeightText, weightUnit, ingredients }: RecipeDraft): string | null {
  if (portionText.trim() === "") return cookedWeightText.trim() === "" ? t("recipes.errors.yieldRequired") : null;
  const cookedGrams = parseFoodWeightInput(cookedWeightText, weightUnit);
  return getPortionCountError(portionText, cookedGrams ?? sumBy(ingredients, ({ grams }) => grams));
}

function getIngredientsError({ ingredients, listText, unmatchedLines }: RecipeDraft): string | null {
  if (listText.trim() !== "") return t("recipes.errors.listNotAdded");
  if (unmatchedLines.length > 0) return t("recipes.errors.unmatchedLines");
  if (ingredients.length === 0) return t("recipes.errors.ingredientRequired");
  return ingredients.length > MAX_INGREDIENT_COUNT
    ? t("recipes.errors.tooManyIngredients", { limit: MAX_INGREDIENT_COUNT })
    : null;
}

export function getRecipeErrors(draft: RecipeDraft): RecipeErrors {
  return {
    name: getNameError(draft.name),
    portions: getPortionsError(draft),
    cookedWeight: getCookedWeightError(draft),
    ingredients: getIngredientsError(draft),
  };
}
