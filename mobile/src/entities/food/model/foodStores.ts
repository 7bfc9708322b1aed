import { useAccountStore } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

import { type Food, type FoodEntry, foodEntrySchema, foodSchema } from "./foodSchemas";

/** The food log. Each date is a partition. */
export function createFoodEntryStore(storage: RecordStorage): CollectionStore<FoodEntry> {
  return createCollectionStore(storage, {
    name: "foodEntries",
    itemSchema: foodEntrySchema,
    getPartitionName: entry => entry.date,
    getItemKey: entry => entry.id,
    getSortKey: entry => `${entry.createdAt}_${entry.id}`,
  });
}

/** Returns the entries of `date`, oldest first. */
export function useFoodEntries(date: CalendarDate): readonly FoodEntry[] {
  return useAccountStore(createFoodEntryStore, state => state.getPartition(date));
}

/** Manual and packaged foods, kept for search and barcode lookup. Each food is a partition. */
export function createOwnFoodStore(storage: RecordStorage): CollectionStore<Food> {
  return createCollectionStore(storage, {
    name: "ownFoods",
    itemSchema: foodSchema,
    getPartitionName: food => food.foodKey,
    getItemKey: food => food.foodKey,
  });
}

export function isOwnFoodKey(foodKey: string): boolean {
  return foodKey.startsWith("manual:") || foodKey.startsWith("barcode:");
}

export function selectOwnFood(state: CollectionState<Food>, foodKey: string): Food | null {
  return state.getPartition(foodKey)[0] ?? null;
}
