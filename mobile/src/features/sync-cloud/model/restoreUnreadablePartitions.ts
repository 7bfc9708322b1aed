import { getSyncState, resetCursor, updateReplica } from "@/entities/sync";

import { createOutboxStore } from "./outboxStore";
import { createStampStore } from "./stampStore";
import { findCollection, findItem, parseRecordId } from "./syncedCollections";
import type { SyncRun } from "./syncRun";

/** Returns the storage keys of the unreadable partitions of synced items and of their stamps. */
function listUnreadableKeys({ stores, collections }: SyncRun): string[] {
  const keyPrefixes = [...collections, stores.getStore(createStampStore).getState()].map(
    ({ definition }) => `${definition.name}/`,
  );
  return stores.faultStore
    .getState()
    .listFaults()
    .filter(({ key, status }) => status === "unreadable" && keyPrefixes.some(prefix => key.startsWith(prefix)))
    .map(({ key }) => key);
}

function hasLostUnsentItem({ stores, collections }: SyncRun, key: string): boolean {
  return [...stores.getStore(createOutboxStore).getState().getChanges().values()].some(({ recordId, operation }) => {
    const address = parseRecordId(recordId);
    const collection = findCollection(collections, address.kind);
    if (collection === undefined || `${address.kind}/${address.partitionName}` !== key) return false;
    return operation !== "delete" && findItem(collection, address) === undefined;
  });
}

/** Starts a full download, and returns true, if a partition has newly been found unreadable. */
export function requestUnreadablePartitions(run: SyncRun): boolean {
  const { replica } = getSyncState(run.stores);
  const newKeys = listUnreadableKeys(run).filter(key => !replica?.unreadableKeys.includes(key));
  if (replica === null || newKeys.length === 0) return false;
  const restorableKeys = newKeys.filter(key => replica.isHistoryUploaded && !hasLostUnsentItem(run, key));
  resetCursor(run.stores);
  updateReplica(run.stores, {
    unreadableKeys: [...replica.unreadableKeys, ...newKeys],
    restorableKeys: [...replica.restorableKeys, ...restorableKeys],
  });
  return true;
}

/** After a download, marks the partitions whose items were all in the cloud copy as restored. */
export function markRestoredPartitions({ stores }: SyncRun): void {
  const { replica } = getSyncState(stores);
  if (replica === null || replica.restorableKeys.length === 0) return;
  const { unreadableKeys, restorableKeys } = replica;
  restorableKeys.forEach(key => stores.faultStore.getState().setFaultStatus(key, "restored"));
  updateReplica(stores, {
    unreadableKeys: unreadableKeys.filter(key => !restorableKeys.includes(key)),
    restorableKeys: [],
  });
}
