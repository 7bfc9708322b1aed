import { type CollectionState, type CollectionStore, createCollectionStore } from "./createCollectionStore";
import type { ItemFormat } from "./decodeItem";
import type { RecordStorage } from "./recordStorage";

const ITEM_KEY = "current";

/** Creates a collection of at most one item. Unlike a value store, it can be synced. */
export function createSingleItemStore<Item>(
  storage: RecordStorage,
  definition: ItemFormat<Item> & { name: string },
): CollectionStore<Item> {
  return createCollectionStore(storage, {
    ...definition,
    getPartitionName: () => ITEM_KEY,
    getItemKey: () => ITEM_KEY,
  });
}

export function selectSingleItem<Item>(state: CollectionState<Item>): Item | null {
  return state.getPartition(ITEM_KEY)[0] ?? null;
}
