import { syncRecordDocumentSchema } from "@steadyplate/contracts/syncRecords";
import * as z from "zod";

import type { AccountStores } from "@/shared/account";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

/** This phone's position in one cloud copy. */
const replicaSchema = z.object({
  copyId: z.string(),
  /** Whether the items that existed before sync was turned on have been added to the outbox. */
  isHistoryQueued: z.boolean(),
  cursor: z.object({ updatedAt: syncRecordDocumentSchema.shape.updatedAt, id: z.string() }).nullable(),
  /** The head up to which this phone has every record. */
  headPayload: z.string().nullable(),
  /** The app version that could not parse a record. Another version downloads everything again. */
  skippedInVersion: z.string().nullable(),
  /** Epoch milliseconds of the phone's clock, for display only. */
  lastSyncedAt: z.number().nullable(),
});
export type Replica = z.infer<typeof replicaSchema>;

const syncStateSchema = z.object({
  /** "restoring" is "on" with the restore screen in front of the app. "deleting" ends as "off". */
  mode: z.enum(["off", "on", "restoring", "deleting"]),
  /** Local changes are tracked while this is set, in every mode. */
  replica: replicaSchema.nullable(),
  isDeletedRemotely: z.boolean(),
  isFailureNotified: z.boolean(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  mode: "off",
  replica: null,
  isDeletedRemotely: false,
  isFailureNotified: false,
};

export function createSyncStateStore(storage: RecordStorage): ValueStore<SyncState> {
  return createValueStore(storage, {
    key: "cloudSync/state",
    schema: syncStateSchema,
    defaultValue: INITIAL_SYNC_STATE,
  });
}

export function getSyncState(stores: AccountStores): SyncState {
  return stores.getStore(createSyncStateStore).getState().value;
}

export function updateSyncState(stores: AccountStores, update: Partial<SyncState>): void {
  const { value, setValue } = stores.getStore(createSyncStateStore).getState();
  setValue({ ...value, ...update });
}

export function updateReplica(stores: AccountStores, update: Partial<Replica>): void {
  const { replica } = getSyncState(stores);
  if (replica !== null) updateSyncState(stores, { replica: { ...replica, ...update } });
}

/** Makes the next run download every record. */
export function resetCursor(stores: AccountStores): void {
  updateReplica(stores, { cursor: null, headPayload: null, skippedInVersion: null });
}
