import type { Food } from "@/entities/food";
import type { Unsubscribe } from "@/shared/lib/subscriptions";
import { type CollectionState, listAllItems, memoizeSelector } from "@/shared/storage";

const BATCH_SIZE = 100;
const BATCH_INTERVAL_MS = 16;

function readBatch(state: CollectionState<Food>, batchIndex: number): Food[] {
  const startIndex = batchIndex * BATCH_SIZE;
  return state
    .listPartitionNames()
    .slice(startIndex, startIndex + BATCH_SIZE)
    .flatMap(state.getPartition);
}

const selectFirstBatch = memoizeSelector((state: CollectionState<Food>) => readBatch(state, 0));
const selectAllFoods = memoizeSelector(listAllItems<Food>);

/** An import can add thousands of own foods, so the sheet opens with the first batch only. */
export function listOwnFoods(state: CollectionState<Food>, hasQuery: boolean): Food[] {
  return hasQuery ? selectAllFoods(state) : selectFirstBatch(state);
}

/** Fills the store's cache with one batch a frame, so that the first keystroke does not wait for storage. */
export function preloadOwnFoods(state: CollectionState<Food>): Unsubscribe {
  let batchIndex = 0;
  const intervalId = setInterval(() => {
    if (readBatch(state, ++batchIndex).length === 0) clearInterval(intervalId);
  }, BATCH_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
