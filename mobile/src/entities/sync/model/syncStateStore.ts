import { syncRecordDocumentSchema } from "@steadyplate/contracts/syncRecords";
import * as z from "zod";

import type { AccountStores } from "@/shared/account";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

const STATE_KEY = "cloudSync/state";

/** This phone's position in one cloud copy. */
const replicaSchema = z.object({
  copyId: z.string(),
  /** Whether the items that existed before sync was turned on have been added to the outbox. */
  isHistoryQueued: z.boolean(),
  /** Whether those items have been uploaded. */
  isHistoryUploaded: z.boolean(),
  /** How this phone's own profile, plans and targets relate to the copy's. In a conflict the user chooses. */
  setupStatus: z.enum(["unchecked", "conflict", "merged"]),
  cursor: z.object({ updatedAt: syncRecordDocumentSchema.shape.updatedAt, id: z.string() }).nullable(),
  /** The head up to which this phone has every record. */
  headPayload: z.string().nullable(),
  /** True from the start of a full download, or of one with several pages, until its last page. */
  isDownloadIncomplete: z.boolean(),
  /** Whether another phone has yet to finish uploading its history. */
  isCopyIncomplete: z.boolean(),
  /** The app version that could not decode a record. Another version downloads everything again. */
  skippedInVersion: z.string().nullable(),
  /** The app version that stored an item without the fields it did not know. Another one downloads everything again. */
  strippedInVersion: z.string().nullable(),
  /** The storage keys of unreadable partitions for which a full download has been started. */
  unreadableKeys: z.array(z.string()),
  /** Those of `unreadableKeys` that have lost no unsent item. */
  restorableKeys: z.array(z.string()),
  /** Epoch milliseconds of the phone's clock, for display only. */
  lastSyncedAt: z.number().nullable(),
});
export type Replica = z.infer<typeof replicaSchema>;

export const INITIAL_REPLICA: Omit<Replica, "copyId"> = {
  isHistoryQueued: false,
  isHistoryUploaded: false,
  setupStatus: "merged",
  cursor: null,
  headPayload: null,
  isDownloadIncomplete: true,
  isCopyIncomplete: false,
  skippedInVersion: null,
  strippedInVersion: null,
  unreadableKeys: [],
  restorableKeys: [],
  lastSyncedAt: null,
};

const syncStateSchema = z.object({
  /** "restoring" is "on" with the restore screen in front of the app. "deleting" ends as "off". */
  mode: z.enum(["off", "on", "restoring", "deleting"]),
  /** Local changes are tracked while this is set, in every mode. */
  replica: replicaSchema.nullable(),
  /** Keeps changes tracked without a replica, because other phones may hold older versions of this phone's items. */
  hasSyncedBefore: z.boolean(),
  isDeletedRemotely: z.boolean(),
  /** Whether sync is off because its state was unreadable. */
  isStateLost: z.boolean(),
  isFailureNotified: z.boolean(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  mode: "off",
  replica: null,
  hasSyncedBefore: false,
  isDeletedRemotely: false,
  isStateLost: false,
  isFailureNotified: false,
};

const version1Schema = z.looseObject({
  replica: replicaSchema.pick({ headPayload: true, lastSyncedAt: true }).loose().nullable(),
});

/** Resets the cursor, because version 1 stored downloaded items without their stamps and unknown fields. */
function migrateFromVersion1(storedState: unknown): unknown {
  const { replica, ...state } = version1Schema.parse(storedState);
  return {
    ...INITIAL_SYNC_STATE,
    ...state,
    replica: replica && {
      ...INITIAL_REPLICA,
      ...replica,
      cursor: null,
      headPayload: null,
      isHistoryUploaded: replica.lastSyncedAt !== null,
      isDownloadIncomplete: replica.headPayload === null,
    },
  };
}

const FORMAT = { schema: syncStateSchema, version: 2, migrations: { 2: migrateFromVersion1 } };

/** A second copy of the state, from which sync continues when the first is unreadable. */
export function createSyncStateMirrorStore(storage: RecordStorage): ValueStore<SyncState> {
  const defaultValue = { ...INITIAL_SYNC_STATE, hasSyncedBefore: true, isStateLost: true };
  return createValueStore(storage, { ...FORMAT, key: "cloudSync/stateMirror", defaultValue });
}

export function createSyncStateStore(storage: RecordStorage): ValueStore<SyncState> {
  const isUnreadable =
    storage.readRecord(STATE_KEY, syncStateSchema, FORMAT) === undefined && storage.hasUndecodedData(STATE_KEY);
  const defaultValue = isUnreadable ? createSyncStateMirrorStore(storage).getState().value : INITIAL_SYNC_STATE;
  return createValueStore(storage, { ...FORMAT, key: STATE_KEY, defaultValue });
}

export function getSyncState(stores: AccountStores): SyncState {
  return stores.getStore(createSyncStateStore).getState().value;
}

/** Returns whether sync has yet to download part of the log, so that the latest items may be missing. */
export function isRestoreIncomplete({ mode, replica }: SyncState): boolean {
  return mode !== "off" && replica !== null && replica.isDownloadIncomplete;
}

export function updateSyncState(stores: AccountStores, update: Partial<SyncState>): void {
  const state = { ...getSyncState(stores), ...update };
  stores.runTransaction(() => {
    stores.getStore(createSyncStateStore).getState().setValue(state);
    stores.getStore(createSyncStateMirrorStore).getState().setValue(state);
  });
}

export function updateReplica(stores: AccountStores, update: Partial<Replica>): void {
  const { replica } = getSyncState(stores);
  if (replica !== null) updateSyncState(stores, { replica: { ...replica, ...update } });
}

/** Makes the next run download every record. */
export function resetCursor(stores: AccountStores): void {
  updateReplica(stores, {
    cursor: null,
    headPayload: null,
    isDownloadIncomplete: true,
    skippedInVersion: null,
    strippedInVersion: null,
  });
}
