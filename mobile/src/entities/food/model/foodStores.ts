import { useAccountStore } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

import { invalidateDayDigests } from "./dayDigests";
import { type Food, type FoodEntry, foodEntrySchema, foodSchema } from "./foodSchemas";
import { migrateFoodEntryToVersion2 } from "./migrateFoodEntry";

/** A name and nutrients from different phones could describe different foods. */
const FOOD_FIELD_NAMES = Object.keys(foodSchema.shape);

/** Without grams, `per100g` holds the entry's totals, and nominal grams count servings. */
function hasSameAmountBasis(first: FoodEntry, second: FoodEntry): boolean {
  return (first.grams === null) === (second.grams === null) && !first.isWeightUnknown === !second.isWeightUnknown;
}

/** The food log. Each date is a partition. */
export function createFoodEntryStore(storage: RecordStorage): CollectionStore<FoodEntry> {
  const store = createCollectionStore<FoodEntry>(storage, {
    name: "foodEntries",
    version: 2,
    migrations: { 2: migrateFoodEntryToVersion2 },
    itemSchema: foodEntrySchema,
    getPartitionName: entry => entry.date,
    getItemKey: entry => entry.id,
    getSortKey: entry => `${entry.createdAt}_${entry.id}`,
    mergeRules: {
      isKeyGlobal: true,
      fieldGroups: [
        [...FOOD_FIELD_NAMES, "origin", "assumptions", "userEdited"],
        ["grams", "serving"],
      ],
      canMergeFields: hasSameAmountBasis,
    },
  });
  store.getState().subscribeBeforeWrite(({ savedItems, deletedItems }) => {
    invalidateDayDigests(storage, [...savedItems, ...deletedItems]);
  });
  return store;
}

/** Returns the entries of `date`, oldest first. */
export function useFoodEntries(date: CalendarDate): readonly FoodEntry[] {
  return useAccountStore(createFoodEntryStore, state => state.getPartition(date));
}

/** Manual and packaged foods, kept for search and barcode lookup. Each food is a partition. */
export function createOwnFoodStore(storage: RecordStorage): CollectionStore<Food> {
  return createCollectionStore(storage, {
    name: "ownFoods",
    version: 2,
    // Every version 1 food is valid in version 2.
    migrations: { 2: food => food },
    itemSchema: foodSchema,
    getPartitionName: food => food.foodKey,
    getItemKey: food => food.foodKey,
    mergeRules: { fieldGroups: [["per100g", "isWeightUnknown", "portions", "recipe"]] },
  });
}

export function isOwnFoodKey(foodKey: string): boolean {
  return /^(manual|barcode|recipe|import):/.test(foodKey);
}

export function selectOwnFood(state: CollectionState<Food>, foodKey: string): Food | null {
  return state.getPartition(foodKey)[0] ?? null;
}
