import {
  type CatalogFood,
  createExactNamePredicate,
  type FoodCatalog,
  isCatalogFood,
  isMeasuredAmount,
  type MatchLevel,
  parseFoodQuery,
  parseIngredientList,
  searchOwnFoods,
} from "@steadyplate/food-catalog";

import {
  addCatalogDetails,
  convertCatalogFood,
  type Food,
  type FoodItem,
  getCatalogFoodId,
  hasSameMainNutrients,
  isOwnRecipe,
  type RecentFood,
} from "@/entities/food";
import type { FoodUnit } from "@/shared/lib/units";

/** A food that search can offer. `usage` is present when the user logged it recently. */
export interface SearchableFood extends Food {
  usage?: RecentFood;
}

export interface FoodSearchRequest {
  catalog: FoodCatalog;
  query: string;
  region?: string;
  foodUnit: FoodUnit;
  /** The item to replace, when swapping. */
  swappedItem?: FoodItem;
  /** The query is a line of a recipe, whose amounts are before cooking. */
  isIngredient?: boolean;
}

/** The sections in display order. A generic food stands for a brand's, and a partial match lacks a word of the query. */
export type LocalResults = Record<
  "alternatives" | "bestMatch" | "yourFoods" | "everydayFoods" | "genericFoods" | "partialMatches",
  SearchableFood[]
>;

/** Plurals and punctuation lengthen an exact name by less than this. Longer names skip the costly comparison. */
const MAX_NAME_LENGTH_RATIO = 2;

const NO_RESULTS: LocalResults = {
  alternatives: [],
  bestMatch: [],
  yourFoods: [],
  everydayFoods: [],
  genericFoods: [],
  partialMatches: [],
};

const CATALOG_SECTIONS: Record<MatchLevel, keyof LocalResults> = {
  exactName: "everydayFoods",
  allWords: "everydayFoods",
  withoutCompany: "genericFoods",
  someWords: "partialMatches",
};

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
  return first.foodKey === second.foodKey && hasSameMainNutrients(first.per100g, second.per100g);
}

function excludeFoods<Kind extends Food>(foods: readonly Kind[], excludedFoods: readonly Food[]): Kind[] {
  return foods.filter(food => !excludedFoods.some(excludedFood => isSameFood(food, excludedFood)));
}

/** The name of an item without grams, such as "Quick add", does not identify a food. */
function listAlternatives(catalog: FoodCatalog, item: FoodItem): Food[] {
  if (item.grams === null) return [];
  return catalog.getAlternatives({ id: getCatalogFoodId(item), name: item.name }).map(convertCatalogFood);
}

/** A swap keeps the grams, so the best replacement for an uncooked food is uncooked too. */
function findUncookedMatch({ catalog, query, region, swappedItem }: FoodSearchRequest): CatalogFood | undefined {
  if (!swappedItem?.isUncooked) return undefined;
  const matches = catalog.searchFoods(`raw ${parseFoodQuery(query).foodName}`, 1, { region });
  return matches.find(({ isUncooked, matchLevel }) => isUncooked && matchLevel !== "someWords");
}

/** Returns the uncooked food that a pasted list would give for the query, unless the query names an own food. */
function findUncookedIngredient(
  { catalog, query, region }: FoodSearchRequest,
  ownFoods: readonly Food[],
): CatalogFood | undefined {
  const { items, unmatchedPhrases } = parseIngredientList(catalog, query, { region, ownFoods });
  const food = items.length === 1 && unmatchedPhrases.length === 0 ? items[0]?.food : null;
  return food && isCatalogFood(food) && food.isUncooked ? food : undefined;
}

export function isMainDishOrSoup({ category }: CatalogFood): boolean {
  return category === "mainDish" || category === "soup";
}

/**
 * Returns the user's foods that the query names, as opposed to those that merely contain its words. Where the query is
 * a kind of food, as "rice" is for `namedFood` "White rice", it also names a recent food of that category. A main
 * dish or soup also names the own recipes that have its words.
 */
function selectNamedFoods(
  { catalog, query }: FoodSearchRequest,
  foods: readonly SearchableFood[],
  namedFood: CatalogFood | undefined,
): SearchableFood[] {
  const matchesName = createExactNamePredicate(query);
  const { foodName, amount } = parseFoodQuery(query);
  const needsWeight = amount !== null && isMeasuredAmount(amount);
  const kindCategory = namedFood && !hasExactName(namedFood) ? namedFood.category : null;

  function hasExactName(food: { name: string }): boolean {
    return food.name.length <= query.length * MAX_NAME_LENGTH_RATIO && matchesName(food);
  }

  function isOfKind(food: SearchableFood): boolean {
    if (isOwnRecipe(food) && namedFood && isMainDishOrSoup(namedFood)) return true;
    if (food.usage === undefined || !food.name.toLowerCase().includes(foodName.toLowerCase())) return false;
    return addCatalogDetails(catalog, food).category === kindCategory;
  }

  return foods
    .filter(food => !(needsWeight && food.isWeightUnknown))
    .filter(food => hasExactName(food) || isOfKind(food) || (namedFood && getCatalogFoodId(food) === namedFood.id));
}

/** Returns the offline sections of the result list. No food appears twice. */
export function searchLocalFoods(request: FoodSearchRequest, userFoods: readonly SearchableFood[]): LocalResults {
  const { catalog, query, region, swappedItem } = request;
  if (parseFoodQuery(query).foodName === "") {
    if (swappedItem === undefined) return { ...NO_RESULTS, yourFoods: [...userFoods] };
    const alternatives = listAlternatives(catalog, swappedItem);
    return { ...NO_RESULTS, alternatives, yourFoods: excludeFoods(userFoods, [swappedItem, ...alternatives]) };
  }

  const userMatches = searchOwnFoods(userFoods, query);
  const catalogMatches = catalog.searchFoods(query, undefined, { region });
  const namedFood = catalogMatches[0]?.matchLevel === "exactName" ? catalogMatches[0] : undefined;
  const namedUserFoods = selectNamedFoods(request, userMatches, namedFood);
  const isOutranked = userMatches.length > 0 && namedUserFoods.length === 0;
  const uncookedFood = request.isIngredient
    ? findUncookedIngredient(
        request,
        namedUserFoods.filter(food => getCatalogFoodId(food) === undefined),
      )
    : findUncookedMatch(request);
  const bestFood = uncookedFood ?? (isOutranked ? namedFood : undefined);
  const bestMatch = bestFood ? [convertCatalogFood(bestFood)] : [];
  const recentMatches = userMatches.filter(food => food.usage !== undefined);
  const catalogFoods = excludeFoods(catalogMatches.map(convertCatalogFood), [...bestMatch, ...recentMatches]);
  return {
    ...NO_RESULTS,
    bestMatch,
    yourFoods: excludeFoods([...new Set([...namedUserFoods, ...userMatches])], bestMatch),
    [CATALOG_SECTIONS[catalogMatches[0]?.matchLevel ?? "someWords"]]: catalogFoods,
  };
}
