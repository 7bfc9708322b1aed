import { MAX_SYNC_PAYLOAD_BYTES } from "@steadyplate/contracts/syncRecords";

import type { AccountStores } from "@/shared/account";
import type { SyncWrite } from "@/shared/services/syncDatabase";

import { type CloudHead, commitHead } from "./cloudHead";
import { createOutboxStore, type PendingChange } from "./outboxStore";
import { findCollection, findItem, parseRecordId } from "./syncedCollections";
import { BATCH_SIZE, type SyncRun } from "./syncRun";
import { resetCursor, updateReplica } from "./syncStateStore";

interface Batch {
  writes: SyncWrite[];
  /** Includes the changes that have no write, because their item is missing. */
  changes: PendingChange[];
}

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isOversized(payload: string): boolean {
  if (payload.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_SYNC_PAYLOAD_BYTES) return false;
  return new TextEncoder().encode(payload).length > MAX_SYNC_PAYLOAD_BYTES;
}

/** Returns null for an item that is missing but was not deleted, such as one in an unreadable partition. */
function createWrite(stores: AccountStores, { recordId, operation }: PendingChange): SyncWrite | null {
  const address = parseRecordId(recordId);
  const collection = findCollection(stores, address.kind);
  const item = collection && findItem(collection, address);
  if (item === undefined && operation !== "delete") return null;
  return { id: recordId, kind: address.kind, payload: item === undefined ? null : JSON.stringify(item) };
}

/** Leaves out oversized items, because the rules would refuse the whole batch for one of them. */
export function createBatch(stores: AccountStores): Batch {
  const batch: Batch = { writes: [], changes: [] };
  for (const change of stores.getStore(createOutboxStore).getState().getChanges().values()) {
    const write = createWrite(stores, change);
    if (write?.payload && isOversized(write.payload)) continue;
    if (write !== null) batch.writes.push(write);
    batch.changes.push(change);
    if (batch.changes.length === BATCH_SIZE) break;
  }
  return batch;
}

/** Returns false, with the changes still pending, when another phone has committed since `head` was read. */
export async function pushBatch(run: SyncRun, head: CloudHead, { writes, changes }: Batch): Promise<boolean> {
  const headPayload = await commitHead(run, head, head, writes);
  if (headPayload === null) return false;
  // The cloud may hold the items that are missing on this phone.
  if (writes.length < changes.length) resetCursor(run.stores);
  else updateReplica(run.stores, { headPayload });
  run.stores.getStore(createOutboxStore).getState().removeChanges(changes);
  return true;
}
