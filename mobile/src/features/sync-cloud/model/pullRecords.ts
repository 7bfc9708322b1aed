import { APP_VERSION } from "@/shared/config/appVersion";
import { groupItems } from "@/shared/lib/groupItems";
import { HEAD_RECORD_ID, type SyncRecord } from "@/shared/services/syncDatabase";

import { createOutboxStore, type PendingChange } from "./outboxStore";
import { createRecordId, findCollection, findItem, parseRecordId, type SyncedCollection } from "./syncedCollections";
import { BATCH_SIZE, type SyncRun } from "./syncRun";
import { getSyncState, updateReplica } from "./syncStateStore";

class UnreadableSyncRecordError extends Error {
  override name = "UnreadableSyncRecordError";
}

function reportSkippedRecord({ stores, services }: SyncRun, kind: string): void {
  if (getSyncState(stores).replica?.skippedInVersion === APP_VERSION) return;
  updateReplica(stores, { skippedInVersion: APP_VERSION });
  services.crashReporter.reportError(
    new UnreadableSyncRecordError(`Version ${APP_VERSION} cannot parse a record of kind "${kind}"`),
  );
}

/** Returns undefined unless `payload` is a valid item that belongs under `recordId`. */
function parseItem(collection: SyncedCollection, recordId: string, payload: string): unknown {
  try {
    const item = collection.definition.itemSchema.parse(JSON.parse(payload));
    return createRecordId(collection, item) === recordId ? item : undefined;
  } catch {
    return undefined;
  }
}

/** The conflict rule. A pending save or deletion wins because it will reach the server later. */
function isLocalPreferred(change: PendingChange, record: SyncRecord): boolean {
  return change.operation !== "insert" || record.payload === null;
}

function applyRecords(run: SyncRun, collection: SyncedCollection, records: SyncRecord[]): void {
  const outbox = run.stores.getStore(createOutboxStore).getState();
  const savedItems: unknown[] = [];
  const deletedItems: unknown[] = [];
  const supersededChanges: PendingChange[] = [];

  for (const record of records) {
    const change = outbox.getChanges().get(record.id);
    if (change && isLocalPreferred(change, record)) continue;
    if (change) supersededChanges.push(change);

    if (record.payload === null) {
      const item = findItem(collection, parseRecordId(record.id));
      if (item !== undefined) deletedItems.push(item);
    } else {
      const item = parseItem(collection, record.id, record.payload);
      if (item === undefined) reportSkippedRecord(run, record.kind);
      else savedItems.push(item);
    }
  }

  outbox.runUntracked(() => {
    if (savedItems.length > 0) collection.saveItems(savedItems);
    if (deletedItems.length > 0) collection.deleteItems(deletedItems);
  });
  outbox.removeChanges(supersededChanges);
}

function applyPage(run: SyncRun, page: SyncRecord[]): void {
  const itemRecords = page.filter(({ id }) => id !== HEAD_RECORD_ID);
  for (const [kind, records] of groupItems(itemRecords, record => record.kind)) {
    const collection = findCollection(run.stores, kind);
    if (collection === undefined) reportSkippedRecord(run, kind);
    else applyRecords(run, collection, records);
  }
}

/** Downloads the records after the cursor. The cursor is saved after each page is applied, so a pull can resume. */
export async function pullRecords(run: SyncRun): Promise<void> {
  const { stores, cloud } = run;
  let cursor = getSyncState(stores).replica?.cursor ?? null;
  let doneCount = 0;
  let totalCount: number | undefined;
  for (;;) {
    const page = await cloud.listRecords(cursor, BATCH_SIZE);
    const lastRecord = page.at(-1);
    if (lastRecord === undefined) return;
    applyPage(run, page);
    cursor = { updatedAt: lastRecord.updatedAt, id: lastRecord.id };
    updateReplica(stores, { cursor });
    if (page.length < BATCH_SIZE) return;

    doneCount += page.length;
    // The head record is not one of the user's items.
    totalCount ??= doneCount + (await cloud.countRecords(cursor)) - 1;
    run.reportProgress({ phase: "downloading", doneCount, totalCount: Math.max(totalCount, doneCount) });
  }
}
