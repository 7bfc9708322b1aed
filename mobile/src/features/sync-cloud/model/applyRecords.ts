import * as z from "zod";

import { getSyncState, updateReplica } from "@/entities/sync";
import { APP_VERSION } from "@/shared/config/appVersion";
import { groupItems } from "@/shared/lib/groupItems";
import type { SyncRecord } from "@/shared/services/syncDatabase";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

import { getFirstUnsentStamp, getUnknownFields, readLocalItem, saveMergedItems, saveStamps } from "./localItems";
import { mergeRecords } from "./mergeRecords";
import { createOutboxStore, isEdit } from "./outboxStore";
import { type DecodeFailure, decodeRecord } from "./recordFormat";
import { findCollection, getIdentityKey, type SyncContext, type SyncedCollection } from "./syncedCollections";

class UnreadableSyncRecordError extends Error {
  override name = "UnreadableSyncRecordError";
}

/** The ids of the cloud's records that have a newer format version. This app version never overwrites them. */
export function createNewerRecordIdStore(storage: RecordStorage): ValueStore<string[]> {
  return createValueStore(storage, { key: "cloudSync/newerRecordIds", schema: z.array(z.string()), defaultValue: [] });
}

function handleFailures(
  { stores, services }: SyncContext,
  records: SyncRecord[],
  failuresById: Map<string, DecodeFailure>,
): void {
  const { value: newerIds, setValue: setNewerIds } = stores.getStore(createNewerRecordIdStore).getState();
  const recordIds = records.map(({ id }) => id);
  const otherIds = newerIds.filter(id => !recordIds.includes(id));
  const addedIds = recordIds.filter(id => failuresById.get(id) === "newer");
  if (addedIds.length > 0 || otherIds.length < newerIds.length) setNewerIds([...otherIds, ...addedIds]);

  const skippedRecord = records.find(({ id }) => failuresById.has(id));
  if (skippedRecord === undefined) return;
  // Only the user's own save or deletion may replace an unreadable record.
  const outbox = stores.getStore(createOutboxStore).getState();
  const skippedChanges = [...failuresById.keys()].flatMap(id => outbox.findChange(id) ?? []);
  outbox.removeChanges(skippedChanges.filter(change => !isEdit(change)));

  if (getSyncState(stores).replica?.skippedInVersion === APP_VERSION) return;
  updateReplica(stores, { skippedInVersion: APP_VERSION });
  services.crashReporter.reportError(
    new UnreadableSyncRecordError(`Version ${APP_VERSION} cannot decode a record of kind "${skippedRecord.kind}"`),
  );
}

function applyCollectionRecords(
  context: SyncContext,
  collection: SyncedCollection,
  records: SyncRecord[],
  failuresById: Map<string, DecodeFailure>,
): void {
  const decodedRecords = records.flatMap(record => {
    const result = decodeRecord(collection, record);
    if (typeof result !== "string") return result;
    failuresById.set(record.id, result);
    return [];
  });
  const recordGroups = groupItems(decodedRecords, record => getIdentityKey(collection, record.address));
  const results = [...recordGroups.values()].flatMap(itemRecords => {
    const partitionNames = itemRecords.flatMap(record => record.partitionNames);
    const local = readLocalItem(context, collection, itemRecords[0].address.itemKey, partitionNames);
    return mergeRecords(local, getFirstUnsentStamp(context, local), itemRecords) ?? [];
  });

  const outbox = context.stores.getStore(createOutboxStore).getState();
  saveMergedItems(context, collection, results);
  saveStamps(context, results, "remote");
  outbox.removeChanges(results.flatMap(({ local }) => local.changes));
  outbox.addChanges(results.flatMap(({ changes }) => changes));
  if (results.some(getUnknownFields)) updateReplica(context.stores, { strippedInVersion: APP_VERSION });
}

/** Merges `records` into `collections` in one transaction. A record that cannot be decoded is skipped. */
export function applyRecords(context: SyncContext, collections: SyncedCollection[], records: SyncRecord[]): void {
  const failuresById = new Map<string, DecodeFailure>();
  context.stores.runTransaction(() => {
    for (const [kind, kindRecords] of groupItems(records, record => record.kind)) {
      const collection = findCollection(collections, kind);
      if (collection !== undefined) applyCollectionRecords(context, collection, kindRecords, failuresById);
      else kindRecords.forEach(({ id }) => failuresById.set(id, "unreadable"));
    }
    handleFailures(context, records, failuresById);
  });
}
