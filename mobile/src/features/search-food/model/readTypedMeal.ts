import {
  type DescribedItem,
  findAmounts,
  isCatalogFood,
  isMeasuredAmount,
  parseDescription,
  parseFoodQuery,
  parseIngredientList,
  parseQueryForFood,
  resolvePortion,
  searchOwnFoods,
  splitAmountWords,
} from "@steadyplate/food-catalog";

import {
  convertDescribedItem,
  createDefaultItem,
  createDraftMeal,
  type DraftMeal,
  type Food,
  isOwnRecipe,
} from "@/entities/food";

import { type FoodSearchRequest, isMainDishOrSoup } from "./searchResults";

/** A comma between two digits is a decimal separator. */
const SEPARATOR_PATTERN = /\D,|,\D|[;+&]|\b(and|with|plus|on)\b/i;
const NEGATION_PATTERN = /\b(no|without)\b/i;
const ENERGY_PATTERN = /\d\s*(k?cal|kj)/i;
/** The parser's weight of one food is offered when it differs from the first row's by more than this factor. */
const MAX_WEIGHT_RATIO = 1.5;

/** True when `query` has a separator or several amounts. */
export function isFoodList(query: string): boolean {
  return SEPARATOR_PATTERN.test(query) || findAmounts(splitAmountWords(query)).length > 1;
}

/**
 * The grams of an own food of unknown weight are nominal. Stated calories therefore become the totals of one serving,
 * and a mass is read from the catalog if that has the name, or else is a guess.
 */
function resolveUnknownWeight({ catalog, region }: FoodSearchRequest, item: DescribedItem<Food>): DescribedItem<Food> {
  const { food, amount, serving, text } = item;
  if (!food || isCatalogFood(food) || !food.isWeightUnknown) return item;
  const isFittedToCalories = amount === null && serving === null;
  if (isFittedToCalories || ENERGY_PATTERN.test(text)) {
    const defaultItem = createDefaultItem(food);
    return { ...item, grams: defaultItem.grams, serving: defaultItem.serving, assumptions: "" };
  }
  if (!amount || !isMeasuredAmount(amount)) return item;
  const catalogItem =
    catalog.findFoodByName(food.name, { region }) && parseDescription(catalog, text, { region }).items[0];
  return catalogItem ?? { ...item, assumptions: "", roughGuess: true };
}

/** Reads "chilli" as the own recipe "Sunday chilli", which the rows also rank above the catalog's dish. */
function resolveOwnRecipe(
  { catalog, query, region }: FoodSearchRequest,
  recipes: readonly Food[],
  item: DescribedItem<Food>,
): DescribedItem<Food> {
  const { food, name, text } = item;
  const isUnchangedDish = food !== null && isCatalogFood(food) && isMainDishOrSoup(food) && name === food.name;
  const [recipe] = isUnchangedDish && !ENERGY_PATTERN.test(query) ? searchOwnFoods(recipes, text) : [];
  if (recipe === undefined) return item;

  const alias = { ...recipe, name: parseFoodQuery(text).foodName };
  const [aliasItem] = parseDescription(catalog, text, { region, ownFoods: [alias] }).items;
  return aliasItem?.food === alias ? { ...aliasItem, food: recipe, name: recipe.name } : item;
}

function resolveOwnFoods(
  request: FoodSearchRequest,
  ownFoods: readonly Food[],
  items: DescribedItem<Food>[],
): DescribedItem<Food>[] {
  const recipes = ownFoods.filter(isOwnRecipe);
  return items.map(item => resolveUnknownWeight(request, resolveOwnRecipe(request, recipes, item)));
}

function hasCount(query: string): boolean {
  return /\bwhole\b/i.test(query) || findAmounts(splitAmountWords(query)).some(({ amount }) => !amount.unit);
}

/**
 * True when the rows misread a query whose only food is `item`: they search for the other words of "a burger at 12",
 * or count the eggs of "3 egg omelette" as omelets.
 */
function isMisreadByRows(
  { catalog, query, region }: FoodSearchRequest,
  { food, text, grams }: DescribedItem<Food>,
  hasFullMatch: boolean,
): boolean {
  if (food === null || grams === null || !isCatalogFood(food)) return !hasFullMatch;
  const [result] = catalog.searchFoods(hasFullMatch ? query : text, 1, { region });
  if (result === undefined || result.matchLevel === "someWords") return false;
  if (!hasFullMatch) return true;
  const isUnfinishedName = result.matchLevel !== "exactName" && result.id !== food.id;
  if (isUnfinishedName || !hasCount(query)) return false;
  const rowGrams = resolvePortion(parseQueryForFood(query, result).amount, result, { region }).grams;
  return Math.max(grams / rowGrams, rowGrams / grams) > MAX_WEIGHT_RATIO;
}

/**
 * Reads the query as several foods, or as one that no row offers as it was typed, and otherwise returns null.
 * `hasFullMatch` says that the first search result has every word of the query.
 */
export function readTypedMeal(
  request: FoodSearchRequest,
  ownFoods: readonly Food[],
  hasFullMatch: boolean,
): DraftMeal | null {
  const { catalog, query, region, foodUnit } = request;
  if (hasFullMatch && !isFoodList(query) && !NEGATION_PATTERN.test(query) && !hasCount(query)) return null;
  const parseText = request.isIngredient ? parseIngredientList : parseDescription;
  const { items, unmatchedPhrases } = parseText(catalog, query, { region, ownFoods });
  const isComplete = unmatchedPhrases.length === 0;
  const isUnfinishedName = hasFullMatch && !isComplete;
  const [firstItem] = items;
  if (isUnfinishedName || firstItem === undefined) return null;

  const hasOwnNumbers = ENERGY_PATTERN.test(query) || firstItem.name !== firstItem.food?.name;
  const isPlainFood = items.length === 1 && !hasOwnNumbers;
  if (isPlainFood && !(isComplete && isMisreadByRows(request, firstItem, hasFullMatch))) return null;
  const foodItems = resolveOwnFoods(request, ownFoods, items).map(item => convertDescribedItem(item, foodUnit));
  return createDraftMeal(foodItems, unmatchedPhrases);
}

/** Returns null unless the query names one of `ownFoods` and has no unmatched phrase. */
export function readOwnMeal(request: FoodSearchRequest, ownFoods: readonly Food[]): DraftMeal | null {
  const { catalog, query, region, foodUnit } = request;
  const description = parseDescription(catalog, query, { region, ownFoods });
  const items = resolveOwnFoods(request, ownFoods, description.items);
  const hasOwnFood = items.some(({ food }) => food !== null && !isCatalogFood(food));
  if (!hasOwnFood || description.unmatchedPhrases.length > 0) return null;
  return createDraftMeal(items.map(item => convertDescribedItem(item, foodUnit)));
}
