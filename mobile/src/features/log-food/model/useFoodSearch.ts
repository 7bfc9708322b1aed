import { isMeasuredAmount, parseFoodQuery, resolvePortion } from "@steadyplate/food-catalog";
import { useMemo } from "react";

import {
  createFoodEntryStore,
  createOwnFoodStore,
  type FoodItem,
  listRecentFoods,
  type MealSlot,
  MILLILITRE,
} from "@/entities/food";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { useCurrentDate, useServices } from "@/shared/services";
import { listAllItems } from "@/shared/storage";

import { formatAmountRangeError } from "./inputErrors";
import {
  createCandidate,
  type FoodCandidate,
  listUserFoods,
  type LocalResults,
  type SearchableFood,
  searchLocalFoods,
} from "./searchResults";

interface FoodSearchState {
  /** The query without its amount. */
  foodName: string;
  /** The mass or volume in the query, or else the grams of the swapped item. */
  eatenGrams: number | undefined;
  results: LocalResults;
  hasResults: boolean;
  /** Set when the query's amount of the best result is outside the limits. */
  amountError: string | null;
  getCandidate(food: SearchableFood): FoodCandidate | null;
}

/** It does not subscribe to the log, so adding a food leaves the rows in order. */
function useUserFoods(slot: MealSlot): SearchableFood[] {
  const currentDate = useCurrentDate();
  const entryStore = useAccountStores().getStore(createFoodEntryStore);
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  return useMemo(() => {
    const recentFoods = listRecentFoods({ log: entryStore.getState(), ownFoods, currentDate, slot });
    return listUserFoods(recentFoods, listAllItems(ownFoods));
  }, [entryStore, ownFoods, currentDate, slot]);
}

/** Searches the user's foods and the catalog. `slot` ranks the user's foods. */
export function useFoodSearch(query: string, slot: MealSlot, swappedItem?: FoodItem): FoodSearchState {
  const request = { catalog: useServices().foodCatalog, query, swappedItem };
  const results = searchLocalFoods(request, useUserFoods(slot));
  const [bestFood] = Object.values(results).flat();
  const { foodName, amount } = parseFoodQuery(query);
  const typedPortion =
    amount && isMeasuredAmount(amount) ? resolvePortion(amount, { name: foodName, portions: [MILLILITRE] }) : null;
  return {
    foodName,
    eatenGrams: (typedPortion ?? swappedItem)?.grams ?? undefined,
    results,
    hasResults: bestFood !== undefined,
    amountError: amount && bestFood && createCandidate(request, bestFood) === null ? formatAmountRangeError() : null,
    getCandidate: food => createCandidate(request, food),
  };
}
