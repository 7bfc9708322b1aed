import { type FoodAmount, type FoodCatalog, parseQueryForFood, resolvePortion } from "@steadyplate/food-catalog";

import {
  copyLoggedItem,
  createFoodItem,
  findCatalogFood,
  findServing,
  type Food,
  type FoodItem,
  getKnownGrams,
  getTypedServing,
  hasSameMainNutrients,
  isValidItemGrams,
  type ItemAmount,
  resizeItem,
  SERVING_LABEL,
  swapFood,
} from "@/entities/food";

import type { FoodSearchRequest, SearchableFood } from "./searchResults";

export interface FoodCandidate {
  /** What choosing the candidate logs. */
  item: FoodItem;
  useCount: number;
}

/** A number in the food's name or in a catalog alias, such as "7 up", is no amount. */
function readTypedAmount({ catalog, query, region }: FoodSearchRequest, food: Food): FoodAmount | null {
  const { amount } = parseQueryForFood(query, food);
  return amount !== null && catalog.findFoodByName(query, { region }) === null ? amount : null;
}

function resolveAmount(
  { catalog, region, foodUnit }: FoodSearchRequest,
  food: Food,
  amount: FoodAmount | null,
): ItemAmount {
  // The catalog's record has the food group, which typical portions depend on.
  const catalogFood = findCatalogFood(catalog, food);
  const { grams, serving } = resolvePortion(amount, catalogFood ?? food, { region });
  // A typical serving of a packaged or manual food would read as the serving on its packet.
  const isAssumedServing = catalogFood === null && serving?.label === SERVING_LABEL && !findServing(food);
  return { grams, serving: getTypedServing(amount, foodUnit) ?? (isAssumedServing ? null : serving) };
}

/** True for a recent food whose numbers were overwritten, by the user or by an estimate. */
function isEdited(catalog: FoodCatalog, { usage }: SearchableFood): boolean {
  if (usage === undefined) return false;
  const { userEdited, per100g } = usage.lastEntry;
  return userEdited || !hasSameMainNutrients(per100g, findCatalogFood(catalog, usage.lastEntry)?.per100g ?? per100g);
}

function createCandidateItem(request: FoodSearchRequest, food: SearchableFood): FoodItem {
  const { catalog, swappedItem } = request;
  const typedAmount = readTypedAmount(request, food);
  if (typedAmount === null && swappedItem !== undefined && getKnownGrams(swappedItem) !== null) {
    return { ...swapFood(swappedItem, food), userEdited: isEdited(catalog, food) };
  }
  if (food.usage === undefined) return createFoodItem(food, resolveAmount(request, food, typedAmount), "search");
  const lastItem = { ...copyLoggedItem(food.usage.lastEntry), userEdited: isEdited(catalog, food) };
  return typedAmount === null ? lastItem : resizeItem(lastItem, resolveAmount(request, food, typedAmount));
}

/**
 * Gives `food` the first amount that exists: the one in the query, the grams of the swapped item, the last one
 * logged, or a typical serving. Returns null when the amount is outside the limits.
 */
export function createCandidate(request: FoodSearchRequest, food: SearchableFood): FoodCandidate | null {
  const item = createCandidateItem(request, food);
  return item.grams !== null && isValidItemGrams(item.grams) ? { item, useCount: food.usage?.useCount ?? 0 } : null;
}
