import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  listAllItems,
  memoizeSelector,
  type RecordStorage,
} from "@/shared/storage";

import { type Food, type FoodItem, foodItemSchema } from "./foodSchemas";
import { refreshMealItem } from "./recentFoods";

const savedMealSchema = z.object({ id: z.string(), name: z.string(), items: z.array(foodItemSchema).min(1) });
/** Foods that are logged together, each as its own entry. */
export type SavedMeal = z.infer<typeof savedMealSchema>;

/** Each meal is a partition. */
export function createSavedMealStore(storage: RecordStorage): CollectionStore<SavedMeal> {
  return createCollectionStore(storage, {
    name: "savedMeals",
    itemSchema: savedMealSchema,
    getPartitionName: meal => meal.id,
    getItemKey: meal => meal.id,
  });
}

const selectSavedMeals = memoizeSelector(listAllItems<SavedMeal>);

export function useSavedMeals(): readonly SavedMeal[] {
  return useAccountStore(createSavedMealStore, selectSavedMeals);
}

/** Returns the items to log. */
export function listSavedMealItems({ items }: SavedMeal, ownFoods: CollectionState<Food>): FoodItem[] {
  return items.map(item => refreshMealItem(item, ownFoods));
}
