import {
  type FoodAmount,
  type FoodCatalog,
  parseFoodQuery,
  resolvePortion,
  searchOwnFoods,
} from "@steadyplate/food-catalog";

import {
  convertCatalogFood,
  copyLoggedItem,
  createFoodItem,
  findServing,
  type Food,
  type FoodItem,
  getCatalogFoodId,
  isValidItemGrams,
  type ItemAmount,
  NUTRIENT_KEYS,
  type RecentFood,
  SERVING_LABEL,
  swapFood,
} from "@/entities/food";

/** The values of an estimated item are computed from its totals, which adds floating-point error. */
const NUTRIENT_TOLERANCE = 1e-6;

/** A food that search can offer. `usage` is present when the user logged it recently. */
export interface SearchableFood extends Food {
  usage?: RecentFood;
}

export interface FoodSearchRequest {
  catalog: FoodCatalog;
  query: string;
  /** The item to replace, when swapping. */
  swappedItem?: FoodItem;
}

export interface FoodCandidate {
  /** What choosing the candidate logs. */
  item: FoodItem;
  useCount: number;
}

export type LocalResults = Record<"alternatives" | "yourFoods" | "everydayFoods", SearchableFood[]>;

/** Returns the recent foods in rank order, then the own foods that were not logged recently. */
export function listUserFoods(recentFoods: readonly RecentFood[], ownFoods: readonly Food[]): SearchableFood[] {
  const recentKeys = new Set(recentFoods.map(({ lastEntry }) => lastEntry.foodKey));
  return [
    ...recentFoods.map(usage => ({ ...usage.lastEntry, usage })),
    ...ownFoods.filter(food => !recentKeys.has(food.foodKey)),
  ];
}

/** Also compares nutrients, so that a recent food with overwritten numbers does not hide the catalog's values. */
function isSameFood(first: Food, second: Food): boolean {
  return (
    first.foodKey === second.foodKey &&
    NUTRIENT_KEYS.every(key => Math.abs(first.per100g[key] - second.per100g[key]) < NUTRIENT_TOLERANCE)
  );
}

function excludeFoods<Kind extends Food>(foods: readonly Kind[], excludedFoods: readonly Food[]): Kind[] {
  return foods.filter(food => !excludedFoods.some(excludedFood => isSameFood(food, excludedFood)));
}

/** Returns the offline sections of the result list. No food appears twice. */
export function searchLocalFoods(
  { catalog, query, swappedItem }: FoodSearchRequest,
  userFoods: readonly SearchableFood[],
): LocalResults {
  if (swappedItem !== undefined && parseFoodQuery(query).foodName === "") {
    const alternatives = catalog
      .getAlternatives({ id: getCatalogFoodId(swappedItem), name: swappedItem.name })
      .map(convertCatalogFood);
    return { alternatives, yourFoods: excludeFoods(userFoods, [swappedItem, ...alternatives]), everydayFoods: [] };
  }
  const yourFoods = searchOwnFoods(userFoods, query);
  const everydayFoods = excludeFoods(catalog.searchFoods(query).map(convertCatalogFood), yourFoods);
  return { alternatives: [], yourFoods, everydayFoods };
}

function resolveAmount(catalog: FoodCatalog, food: Food, typedAmount: FoodAmount | null): ItemAmount {
  // The catalog's record has the food group, which typical portions depend on.
  const catalogFoodId = getCatalogFoodId(food);
  const catalogFood = catalogFoodId === undefined ? null : catalog.getFood(catalogFoodId);
  const { grams, serving } = resolvePortion(typedAmount, catalogFood ?? food);
  // A typical serving of a packaged or manual food would read as the serving on its packet.
  const isAssumedServing = catalogFood === null && serving?.label === SERVING_LABEL && !findServing(food);
  return { grams, serving: isAssumedServing ? null : serving };
}

function createCandidateItem({ catalog, query, swappedItem }: FoodSearchRequest, food: SearchableFood): FoodItem {
  const typedAmount = parseFoodQuery(query).amount;
  if (typedAmount === null && swappedItem !== undefined && swappedItem.grams !== null) {
    return swapFood(swappedItem, food);
  }
  if (food.usage === undefined) return createFoodItem(food, resolveAmount(catalog, food, typedAmount), "search");
  const lastItem = copyLoggedItem(food.usage.lastEntry);
  return typedAmount === null ? lastItem : { ...lastItem, ...resolveAmount(catalog, food, typedAmount) };
}

/**
 * Gives `food` the first amount that exists: the one in the query, the grams of the swapped item, the last one
 * logged, or a typical serving. Returns null when the amount is outside the limits.
 */
export function createCandidate(request: FoodSearchRequest, food: SearchableFood): FoodCandidate | null {
  const item = createCandidateItem(request, food);
  return item.grams !== null && isValidItemGrams(item.grams) ? { item, useCount: food.usage?.useCount ?? 0 } : null;
}
