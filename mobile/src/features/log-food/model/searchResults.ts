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
  type Food,
  type FoodItem,
  getCatalogFoodId,
  isValidItemGrams,
  type ItemAmount,
  NUTRIENT_KEYS,
  type RecentFood,
  swapFood,
} from "@/entities/food";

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
  return first.foodKey === second.foodKey && NUTRIENT_KEYS.every(key => first.per100g[key] === second.per100g[key]);
}

function excludeFoods<Kind extends Food>(foods: readonly Kind[], excludedFoods: readonly Food[]): Kind[] {
  return foods.filter(food => !excludedFoods.some(excludedFood => isSameFood(food, excludedFood)));
}

/** Moves each uncooked food after the cooked foods of the same name, unless the best match is uncooked. */
function sortCookedFirst(foods: readonly Food[]): readonly Food[] {
  if (foods[0]?.isUncooked) return foods;
  return foods
    .map((food, index) => {
      const lastCookedIndex = foods.findLastIndex(({ name, isUncooked }) => name === food.name && !isUncooked);
      return { food, sortIndex: food.isUncooked ? Math.max(index, lastCookedIndex + 0.5) : index };
    })
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(({ food }) => food);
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
  const everydayFoods = excludeFoods(sortCookedFirst(catalog.searchFoods(query).map(convertCatalogFood)), yourFoods);
  return { alternatives: [], yourFoods, everydayFoods };
}

function resolveAmount(catalog: FoodCatalog, food: Food, typedAmount: FoodAmount | null): ItemAmount {
  // The catalog's record has the food group, which typical portions depend on.
  const catalogFoodId = getCatalogFoodId(food);
  const catalogFood = catalogFoodId === undefined ? null : catalog.getFood(catalogFoodId);
  const { grams, serving } = resolvePortion(typedAmount, catalogFood ?? food);
  return { grams, serving };
}

function createCandidateItem({ catalog, query, swappedItem }: FoodSearchRequest, food: SearchableFood): FoodItem {
  const typedAmount = parseFoodQuery(query).amount;
  if (typedAmount === null && swappedItem !== undefined && swappedItem.grams !== null)
    return swapFood(swappedItem, food);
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
