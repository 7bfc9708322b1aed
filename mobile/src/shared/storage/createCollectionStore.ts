import type { StoreApi } from "zustand/vanilla";

import { groupItems } from "../lib/groupItems";
import type { Unsubscribe } from "../lib/subscriptions";
import { createTransactionalStore } from "./createTransactionalStore";
import type { ItemFormat } from "./decodeItem";
import { getCompiledSchema } from "./getCompiledSchema";
import type { RecordStorage } from "./recordStorage";

/** How versions of an item from two phones are merged. */
export interface MergeRules<Item> {
  /** Fields that depend on each other, and so always come from the same version. */
  fieldGroups?: string[][];
  /** Returns false if fields of the two versions must not be combined. The later one is then kept whole. */
  canMergeFields?(first: Item, second: Item): boolean;
  /** Whether an item keeps its key when it moves to another partition. */
  isKeyGlobal?: boolean;
  /** Whether the app saved `item` without the user, so that it never replaces the user's version. */
  isAppFilled?(item: Item): boolean;
}

interface CollectionDefinition<Item> extends ItemFormat<Item> {
  /** A partition is stored under the key `{name}/{partitionName}`. */
  name: string;
  getPartitionName(item: Item): string;
  /** Identifies an item within its partition. */
  getItemKey(item: Item): string;
  /** Orders the items of a partition. Defaults to `getItemKey`. */
  getSortKey?(item: Item): string;
  mergeRules?: MergeRules<Item>;
}

interface CollectionChange<Item> {
  savedItems: readonly Item[];
  deletedItems: readonly Item[];
  /** Marks `savedItems` as copies from a backup file, which must not replace a version on another phone. */
  isRestore?: boolean;
  /** Marks `deletedItems` as saves that are reverted, such as an undone import, so the app may fill them in again. */
  isRevert?: boolean;
}

export interface CollectionState<Item> {
  definition: CollectionDefinition<Item>;
  /** The write that produced this state, for subscribers. */
  lastChange: CollectionChange<Item>;
  /** Calls `listener` before each write and inside its transaction. An error in it fails the write. */
  subscribeBeforeWrite(listener: (change: CollectionChange<Item>) => void): Unsubscribe;
  /** Returns the names in ascending order. */
  listPartitionNames(): readonly string[];
  /** Reads a partition on first use. The array keeps its identity until the partition changes. */
  getPartition(partitionName: string): readonly Item[];
  /** Reads a partition without caching it, so that a pass over the whole history runs in constant memory. */
  peekPartition(partitionName: string): readonly Item[];
  /** Adds items, or replaces those with the same partition name and item key. */
  saveItems(items: readonly Item[]): void;
  deleteItems(items: readonly Item[]): void;
  /** Deletes and then saves in one change, such as a move to another partition. */
  changeItems(change: CollectionChange<Item>): void;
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

  /** Keeps the last item of each key, and sorts the result. */
  function normalizeItems(items: Item[]): Item[] {
    const uniqueItems = new Map(items.map(item => [getItemKey(item), item])).values();
    return [...uniqueItems].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  }

  function peekPartition(partitionName: string): readonly Item[] {
    return (
      partitions.get(partitionName) ??
      normalizeItems(storage.readList(keyPrefix + partitionName, itemSchema, definition))
    );
  }

  function getPartition(partitionName: string): readonly Item[] {
    const items = peekPartition(partitionName);
    partitions.set(partitionName, items);
    return items;
  }

  function updatePartition(partitionName: string, updateItems: (items: readonly Item[]) => Item[]): void {
    const previousItems = peekPartition(partitionName);
    const items = updateItems(previousItems);

    function updateCache(cachedItems: readonly Item[]): void {
      if (items.length === 0 || previousItems.length === 0) partitionNames = null;
      if (partitions.has(partitionName)) partitions.set(partitionName, cachedItems);
    }

    if (items.length === 0) storage.removeRecord(keyPrefix + partitionName);
    else storage.writeRecord(keyPrefix + partitionName, items, definition);
    updateCache(items);
    storage.runOnRollback(() => updateCache(previousItems));
  }

  function writeChange(change: CollectionChange<Item>): void {
    beforeWriteListeners.forEach(listener => listener(change));
    for (const [partitionName, deletedItems] of groupItems(change.deletedItems, getPartitionName)) {
      const deletedKeys = new Set(deletedItems.map(getItemKey));
      updatePartition(partitionName, items => items.filter(item => !deletedKeys.has(getItemKey(item))));
    }
    for (const [partitionName, savedItems] of groupItems(change.savedItems, getPartitionName)) {
      updatePartition(partitionName, items => normalizeItems([...items, ...savedItems]));
    }
  }

  return createTransactionalStore<CollectionState<Item>>(storage, updateState => {
    function changeItems({ savedItems, ...otherFields }: CollectionChange<Item>): void {
      // Validating here fails the save, where validating only on read would lose the item at the next start.
      const change = { ...otherFields, savedItems: savedItems.map(item => getCompiledSchema(itemSchema).parse(item)) };
      storage.runTransaction(() => {
        writeChange(change);
        updateState({ lastChange: change });
      });
    }

    return {
      definition,
      lastChange: { savedItems: [], deletedItems: [] },
      subscribeBeforeWrite: listener => {
        beforeWriteListeners.add(listener);
        return () => beforeWriteListeners.delete(listener);
      },
      listPartitionNames,
      getPartition,
      peekPartition,
      saveItems: savedItems => changeItems({ savedItems, deletedItems: [] }),
      deleteItems: deletedItems => changeItems({ savedItems: [], deletedItems }),
      changeItems,
    };
  });
}

/** Reads every partition. Wrap it with `memoizeSelector` for use in a hook. */
export function listAllItems<Item>(state: CollectionState<Item>): Item[] {
  return state.listPartitionNames().flatMap(state.getPartition);
}
