import { isMeasuredAmount, parseFoodQuery, resolvePortion } from "@steadyplate/food-catalog";

import { type DraftMeal, getKnownGrams, type MealSlot, MILLILITRE } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { formatAmountRangeError } from "@/features/edit-food-item";
import { useServices } from "@/shared/services";

import { createCandidate, type FoodCandidate } from "./createCandidate";
import { isFoodList, readTypedMeal } from "./readTypedMeal";
import { type FoodSearchRequest, type LocalResults, type SearchableFood, searchLocalFoods } from "./searchResults";
import { type FoodGroup, useSavedMealSearch } from "./useSavedMealSearch";
import { useUserFoods } from "./useUserFoods";

interface FoodSearchOptions extends Pick<FoodSearchRequest, "swappedItem" | "isIngredient"> {
  /** Ranks the user's foods. */
  slot: MealSlot;
  /** Whether a result may add several foods. */
  allowsGroups: boolean;
}

export interface FoodSearchState {
  /** The query without its amount. */
  foodName: string;
  /** The mass or volume in the query, or else the grams of the swapped item. */
  eatenGrams: number | undefined;
  typedMeal: DraftMeal | null;
  savedMeals: FoodGroup[];
  results: LocalResults;
  /** True when the first result has every word of the query, or `typedMeal` is one food or a list of them. */
  isMatched: boolean;
  /** Set when the query's amount of the best result is outside the limits. */
  amountError: string | null;
  getCandidate(food: SearchableFood): FoodCandidate | null;
}

function splitQuery(query: string): { foodName: string; typedGrams?: number } {
  const { foodName, amount } = parseFoodQuery(query);
  if (amount !== null && isMeasuredAmount(amount)) {
    return { foodName, typedGrams: resolvePortion(amount, { name: foodName, portions: [MILLILITRE] }).grams };
  }
  // A number in words may belong to a brand: "Five Guys burger".
  return { foodName: foodName !== "" && amount?.unit === null && !/\d/.test(query) ? query.trim() : foodName };
}

/** Searches the user's foods and the catalog. */
export function useFoodSearch(
  query: string,
  { slot, swappedItem, isIngredient, allowsGroups }: FoodSearchOptions,
): FoodSearchState {
  const { foodCatalog: catalog, region } = useServices();
  const { foodUnit } = useUnits();
  const { foodName, typedGrams } = splitQuery(query);
  const { userFoods, ownFoods } = useUserFoods(slot, foodName !== "");
  const matchingMeals = useSavedMealSearch(query);

  const request = { catalog, query, region: region.getRegionCode() ?? undefined, foodUnit, swappedItem, isIngredient };
  const results = searchLocalFoods(request, userFoods);
  const savedMeals = allowsGroups ? matchingMeals : [];
  const bestFood = Object.values(results).find(foods => foods.length > 0)?.[0];
  const hasFullMatch = savedMeals.length > 0 || bestFood !== results.partialMatches[0];
  const typedMeal = allowsGroups && foodName !== "" ? readTypedMeal(request, ownFoods, hasFullMatch) : null;
  const hasAmountError = typedMeal === null && query !== "" && bestFood && createCandidate(request, bestFood) === null;
  return {
    foodName,
    eatenGrams: typedGrams ?? (swappedItem && getKnownGrams(swappedItem)) ?? undefined,
    typedMeal,
    savedMeals,
    results,
    isMatched: hasFullMatch || (typedMeal !== null && (typedMeal.rows.length === 1 || isFoodList(query))),
    amountError: hasAmountError ? formatAmountRangeError(foodUnit) : null,
    getCandidate: food => createCandidate(request, food),
  };
}
