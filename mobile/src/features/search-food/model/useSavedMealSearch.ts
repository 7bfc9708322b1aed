import { createWordPrefixPredicate } from "@steadyplate/food-catalog";

import {
  createDraftMeal,
  createOwnFoodStore,
  type DraftMeal,
  listSavedMealItems,
  useSavedMeals,
} from "@/entities/food";
import { useAccountStore } from "@/shared/account";

/** Foods that one row adds together. */
export interface FoodGroup {
  /** Absent for foods that were typed into the search field. */
  savedMeal?: { id: string; name: string };
  meal: DraftMeal;
}

/** Returns the saved meals whose name has every word of `query`. */
export function useSavedMealSearch(query: string): FoodGroup[] {
  const ownFoodState = useAccountStore(createOwnFoodStore, state => state);
  return useSavedMeals()
    .filter(createWordPrefixPredicate(query))
    .map(savedMeal => ({ savedMeal, meal: createDraftMeal(listSavedMealItems(savedMeal, ownFoodState)) }));
}
