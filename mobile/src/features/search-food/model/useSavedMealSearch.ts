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

/** Returns the saved meals whose name contains every word of `query`. */
export function useSavedMealSearch(query: string): FoodGroup[] {
  const ownFoodState = useAccountStore(createOwnFoodStore, state => state);
  const words = query.toLowerCase().split(/\s+/);
  return useSavedMeals()
    .filter(({ name }) => words.every(word => name.toLowerCase().includes(word)))
    .map(savedMeal => ({ savedMeal, meal: createDraftMeal(listSavedMealItems(savedMeal, ownFoodState)) }));
}
