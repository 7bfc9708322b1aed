import { MAX_SYNC_PAYLOAD_BYTES } from "@steadyplate/contracts/syncRecords";

import { getSyncState, updateReplica } from "@/entities/sync";
import { sumBy } from "@/shared/lib/numbers";
import type { SyncWrite } from "@/shared/services/syncDatabase";

import { createNewerRecordIdStore } from "./applyRecords";
import { type CloudHead, commitHead } from "./cloudHead";
import { getFirstUnsentStamp, getLocalVersion, readLocalItem, saveMergedItems } from "./localItems";
import { createOutboxStore, type PendingChange } from "./outboxStore";
import { isSetupDeferred } from "./reconcileSetups";
import { encodeRecords } from "./recordFormat";
import { findCollection, type ItemAddress, parseRecordId } from "./syncedCollections";
import { BATCH_SIZE, type SyncRun } from "./syncRun";

interface Batch {
  /** By record id. */
  writes: Map<string, SyncWrite>;
  /** Includes the changes that have no write, because their item is missing. */
  changes: PendingChange[];
  /** Whether changes were left for the next batch. */
  hasMoreChanges: boolean;
  oversizedCount: number;
}

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Keeps a commit of large items within the request timeout on a slow connection. */
const MAX_BATCH_PAYLOAD_LENGTH = 500_000;

function isOversized({ payload }: SyncWrite): boolean {
  if (payload === null || payload.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_SYNC_PAYLOAD_BYTES) return false;
  return new TextEncoder().encode(payload).length > MAX_SYNC_PAYLOAD_BYTES;
}

function createWrites(run: SyncRun, { kind, partitionName, itemKey }: ItemAddress): SyncWrite[] {
  const collection = findCollection(run.collections, kind);
  if (collection === undefined) return [];
  const local = readLocalItem(run, collection, itemKey, [partitionName]);
  const version = getLocalVersion(local, getFirstUnsentStamp(run, local));
  if (version === undefined) return [];
  // Removes an item that the app has filled in over another phone's deletion.
  if (version.fields === null) saveMergedItems(run, collection, [{ local, version, item: undefined }]);
  return encodeRecords(local, version);
}

/** Leaves out the changes that must wait, and oversized items, for which the rules would refuse the whole batch. */
export function createBatch(run: SyncRun): Batch {
  const { stores } = run;
  const newerIds = new Set(stores.getStore(createNewerRecordIdStore).getState().value);
  const batch: Batch = { writes: new Map(), changes: [], hasMoreChanges: false, oversizedCount: 0 };
  let payloadLength = 0;
  for (const change of stores.getStore(createOutboxStore).getState().getChanges().values()) {
    const address = parseRecordId(change.recordId);
    if (isSetupDeferred(stores, address.kind)) continue;
    const writes = createWrites(run, address);
    if (writes.some(({ id }) => newerIds.has(id))) continue;
    if (writes.some(isOversized)) {
      batch.oversizedCount++;
      continue;
    }
    batch.hasMoreChanges = batch.writes.size >= BATCH_SIZE || payloadLength >= MAX_BATCH_PAYLOAD_LENGTH;
    if (batch.hasMoreChanges) break;
    writes.forEach(write => batch.writes.set(write.id, write));
    batch.changes.push(change);
    payloadLength += sumBy(writes, ({ payload }) => payload?.length ?? 0);
  }
  return batch;
}

/** Returns false, with the changes still pending, when another phone has committed since `head` was read. */
export async function pushBatch(run: SyncRun, head: CloudHead, batch: Batch): Promise<boolean> {
  const { stores } = run;
  const isIncomplete = getSyncState(stores).replica?.isHistoryUploaded ? head.isIncomplete : batch.hasMoreChanges;
  const headPayload = await commitHead(run, head, { ...head, isIncomplete }, [...batch.writes.values()]);
  if (headPayload === null) return false;
  const outbox = stores.getStore(createOutboxStore).getState();
  stores.runTransaction(() => {
    updateReplica(stores, { headPayload, isCopyIncomplete: isIncomplete });
    // A record that has changed again during the request stays pending.
    outbox.removeChanges(batch.changes.filter(change => outbox.getChanges().get(change.recordId) === change));
  });
  return true;
}
