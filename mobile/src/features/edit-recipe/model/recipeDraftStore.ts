import * as z from "zod";

import { ingredientSchema } from "@/entities/food";
import { useAccountStore } from "@/shared/account";
import { FOOD_UNITS } from "@/shared/lib/units";
import {
  type CollectionStore,
  createCollectionStore,
  listAllItems,
  memoizeSelector,
  type RecordStorage,
} from "@/shared/storage";

const recipeDraftSchema = z.object({
  /** The key that the recipe has, or will have when it is first saved. */
  foodKey: z.string(),
  name: z.string(),
  portionText: z.string(),
  /** A quantity of `weightUnit`. */
  cookedWeightText: z.string(),
  weightUnit: z.enum(FOOD_UNITS),
  ingredients: z.array(ingredientSchema),
  /** An ingredient list that has not been parsed yet. */
  listText: z.string(),
  unmatchedLines: z.array(z.string()),
});
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

/** Recipes with unsaved changes. Each is a partition. */
export function createRecipeDraftStore(storage: RecordStorage): CollectionStore<RecipeDraft> {
  return createCollectionStore(storage, {
    name: "recipeDrafts",
    itemSchema: recipeDraftSchema,
    getPartitionName: draft => draft.foodKey,
    getItemKey: draft => draft.foodKey,
  });
}

const selectRecipeDrafts = memoizeSelector(listAllItems<RecipeDraft>);

export function useRecipeDrafts(): readonly RecipeDraft[] {
  return useAccountStore(createRecipeDraftStore, selectRecipeDrafts);
}
