import { type CollectionStore, createCollectionStore, type RecordStorage } from "@/shared/storage";

import { type Food, type FoodEntry,foodEntrySchema, foodSchema } from "./foodSchemas";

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

/** Manual and packaged foods, kept for search and barcode lookup. Each food is a partition. */
export function createOwnFoodStore(storage: RecordStorage): CollectionStore<Food> {
  return createCollectionStore(storage, {
    name: "ownFoods",
    itemSchema: foodSchema,
    getPartitionName: food => food.foodKey,
    getItemKey: food => food.foodKey,
  });
}
