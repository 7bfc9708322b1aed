import { MAX_RECORD_ID_BYTES } from "@steadyplate/contracts/syncRecords";

import type { AccountStores, PersistedStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import type { CollectionState, MergeRules } from "@/shared/storage";

import type { Fields } from "./itemVersion";

export type SyncedCollection = CollectionState<unknown>;

export interface SyncContext {
  stores: AccountStores;
  services: Services;
}

export interface ItemAddress {
  /** The name of the collection. */
  kind: string;
  partitionName: string;
  itemKey: string;
}

export function openCollections(stores: AccountStores, factories: PersistedStores["synced"]): SyncedCollection[] {
  return factories.map(createStore => stores.getStore(createStore).getState());
}

export function findCollection(collections: SyncedCollection[], kind: string): SyncedCollection | undefined {
  return collections.find(({ definition }) => definition.name === kind);
}

export function getMergeRules({ definition }: SyncedCollection): MergeRules<unknown> {
  return definition.mergeRules ?? {};
}

export function getItemAddress({ definition }: SyncedCollection, item: unknown): ItemAddress {
  return {
    kind: definition.name,
    partitionName: definition.getPartitionName(item),
    itemKey: definition.getItemKey(item),
  };
}

/**
 * The parts are percent-encoded, because a key can contain ":" and a document id cannot contain "/". A character then
 * takes up to 9 bytes, so an id above `MAX_RECORD_ID_BYTES` omits an `itemKey` that repeats `partitionName`.
 */
export function formatRecordId({ kind, partitionName, itemKey }: ItemAddress): string {
  const prefix = `${encodeURIComponent(kind)}:${encodeURIComponent(partitionName)}:`;
  const recordId = prefix + encodeURIComponent(itemKey);
  return recordId.length > MAX_RECORD_ID_BYTES && itemKey === partitionName ? prefix : recordId;
}

export function parseRecordId(recordId: string): ItemAddress {
  const [kind = "", partitionName = "", itemKey = ""] = recordId.split(":").map(decodeURIComponent);
  return { kind, partitionName, itemKey: itemKey || partitionName };
}

/** Returns a key that is equal for all addresses of one item of `collection`. */
export function getIdentityKey(collection: SyncedCollection, { partitionName, itemKey }: ItemAddress): string {
  return getMergeRules(collection).isKeyGlobal ? itemKey : JSON.stringify([partitionName, itemKey]);
}

export function findItem(collection: SyncedCollection, { partitionName, itemKey }: ItemAddress): Fields | undefined {
  const item = collection.getPartition(partitionName).find(item => collection.definition.getItemKey(item) === itemKey);
  return item as Fields | undefined;
}
