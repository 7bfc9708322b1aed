import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { groupItems } from "../lib/groupItems";
import type { Unsubscribe } from "../lib/subscriptions";
import type { RecordStorage } from "./recordStorage";

interface CollectionDefinition<Item> {
  /** A partition is stored under the key `{name}/{partitionName}`. */
  name: string;
  itemSchema: ZodType<Item>;
  getPartitionName(item: Item): string;
  /** Identifies an item within its partition. */
  getItemKey(item: Item): string;
  /** Orders the items of a partition. Defaults to `getItemKey`. */
  getSortKey?(item: Item): string;
}

interface CollectionChange<Item> {
  savedItems: readonly Item[];
  deletedItems: readonly Item[];
}

export interface CollectionState<Item> {
  definition: CollectionDefinition<Item>;
  /** The write that produced this state, for subscribers. */
  lastChange: CollectionChange<Item>;
  /** Calls `listener` before each write reaches storage, for a write-ahead log. An error in it fails the write. */
  subscribeBeforeWrite(listener: (change: CollectionChange<Item>) => void): Unsubscribe;
  /** Returns the names in ascending order. */
  listPartitionNames(): readonly string[];
  /** Reads a partition on first use. The array keeps its identity until the partition changes. */
  getPartition(partitionName: string): readonly Item[];
  /** Adds items, or replaces those with the same partition name and item key. */
  saveItems(items: readonly Item[]): void;
  deleteItems(items: readonly Item[]): void;
}
export type CollectionStore<Item> = StoreApi<CollectionState<Item>>;

/** Creates a store of persisted items. A read or write costs one partition, however long the history is. */
export function createCollectionStore<Item>(
  storage: RecordStorage,
  definition: CollectionDefinition<Item>,
): CollectionStore<Item> {
  const { itemSchema, getPartitionName, getItemKey, getSortKey = getItemKey } = definition;
  const keyPrefix = `${definition.name}/`;
  const partitions = new Map<string, readonly Item[]>();
  const beforeWriteListeners = new Set<(change: CollectionChange<Item>) => void>();
  let partitionNames: string[] | null = null;

  function listPartitionNames(): string[] {
    partitionNames ??= storage
      .listKeys(keyPrefix)
      .map(key => key.slice(keyPrefix.length))
      .sort();
    return partitionNames;
  }

  function getPartition(partitionName: string): readonly Item[] {
    const items = partitions.get(partitionName) ?? storage.readList(keyPrefix + partitionName, itemSchema);
    partitions.set(partitionName, items);
    return items;
  }

  function writePartition(partitionName: string, items: Item[]): void {
    if (items.length === 0 || getPartition(partitionName).length === 0) partitionNames = null;
    items.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    if (items.length === 0) storage.removeRecord(keyPrefix + partitionName);
    else storage.writeRecord(keyPrefix + partitionName, items);
    partitions.set(partitionName, items);
  }

  function listOtherItems(partitionName: string, excludedItems: Item[]): Item[] {
    const excludedKeys = new Set(excludedItems.map(getItemKey));
    return getPartition(partitionName).filter(item => !excludedKeys.has(getItemKey(item)));
  }

  return createStore(set => ({
    definition,
    lastChange: { savedItems: [], deletedItems: [] },
    subscribeBeforeWrite: listener => {
      beforeWriteListeners.add(listener);
      return () => beforeWriteListeners.delete(listener);
    },
    listPartitionNames,
    getPartition,
    saveItems: items => {
      // Validating here fails the save, where validating only on read would lose the item at the next start.
      const savedItems = items.map(item => itemSchema.parse(item));
      const change = { savedItems, deletedItems: [] };
      beforeWriteListeners.forEach(listener => listener(change));
      for (const [partitionName, group] of groupItems(savedItems, getPartitionName)) {
        const uniqueItems = new Map(group.map(item => [getItemKey(item), item])).values();
        writePartition(partitionName, [...listOtherItems(partitionName, group), ...uniqueItems]);
      }
      set({ lastChange: change });
    },
    deleteItems: deletedItems => {
      const change = { savedItems: [], deletedItems };
      beforeWriteListeners.forEach(listener => listener(change));
      for (const [partitionName, group] of groupItems(deletedItems, getPartitionName)) {
        writePartition(partitionName, listOtherItems(partitionName, group));
      }
      set({ lastChange: change });
    },
  }));
}

/** Reads every partition. Wrap it with `memoizeSelector` for use in a hook. */
export function listAllItems<Item>(state: CollectionState<Item>): Item[] {
  return state.listPartitionNames().flatMap(state.getPartition);
}
