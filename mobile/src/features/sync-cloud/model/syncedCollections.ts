import { createFoodEntryStore, createOwnFoodStore } from "@/entities/food";
import { createPlanStore, createProfileStore, createTargetsStore } from "@/entities/profile";
import { createWeighInStore } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import type { CollectionState } from "@/shared/storage";

export type SyncedCollection = CollectionState<unknown>;

interface ItemAddress {
  /** The name of the collection. */
  kind: string;
  partitionName: string;
  itemKey: string;
}

/** Returns the collections in upload order. */
export function listSyncedCollections({ getStore }: AccountStores): SyncedCollection[] {
  return [
    getStore(createProfileStore),
    getStore(createPlanStore),
    getStore(createTargetsStore),
    getStore(createWeighInStore),
    getStore(createOwnFoodStore),
    getStore(createFoodEntryStore),
  ].map(store => store.getState());
}

export function findCollection(stores: AccountStores, kind: string): SyncedCollection | undefined {
  return listSyncedCollections(stores).find(({ definition }) => definition.name === kind);
}

/** The parts are percent-encoded, because a key can contain ":" and a document id cannot contain "/". */
export function createRecordId({ definition }: SyncedCollection, item: unknown): string {
  return [definition.name, definition.getPartitionName(item), definition.getItemKey(item)]
    .map(encodeURIComponent)
    .join(":");
}

export function parseRecordId(recordId: string): ItemAddress {
  const [kind = "", partitionName = "", itemKey = ""] = recordId.split(":").map(decodeURIComponent);
  return { kind, partitionName, itemKey };
}

/** Returns undefined when this phone has no such item. */
export function findItem(collection: SyncedCollection, { partitionName, itemKey }: ItemAddress): unknown {
  return collection.getPartition(partitionName).find(item => collection.definition.getItemKey(item) === itemKey);
}
