import type { AccountStores } from "@/shared/account";

import { createOutboxStore } from "./outboxStore";
import { createSyncRunStore } from "./syncRunStore";
import {
  getSyncState,
  INITIAL_SYNC_STATE,
  type Replica,
  resetCursor,
  type SyncState,
  updateSyncState,
} from "./syncStateStore";

export function requestSync(stores: AccountStores): void {
  stores
    .getStore(createSyncRunStore)
    .setState(({ requestCount }) => ({ requestCount: requestCount + 1, status: "running", progress: null }));
}

export function setSyncMode(stores: AccountStores, mode: SyncState["mode"]): void {
  updateSyncState(stores, { mode, isDeletedRemotely: false });
  requestSync(stores);
}

export function requestFullDownload(stores: AccountStores): void {
  resetCursor(stores);
  requestSync(stores);
}

/** Turns sync off and discards its bookkeeping, so that the next sync is a first sync. The user's data is kept. */
export function resetSync(stores: AccountStores, { isDeletedRemotely = false } = {}): void {
  updateSyncState(stores, { ...INITIAL_SYNC_STATE, isDeletedRemotely });
  stores.getStore(createOutboxStore).getState().clearChanges();
  requestSync(stores);
}

/** Starts to track this phone's changes against the cloud copy `copyId`. */
export function createReplica(stores: AccountStores, copyId: string): Replica {
  const replica = {
    copyId,
    isHistoryQueued: false,
    cursor: null,
    headPayload: null,
    skippedInVersion: null,
    lastSyncedAt: null,
  };
  stores.getStore(createOutboxStore).getState().clearChanges();
  updateSyncState(stores, { replica });
  return replica;
}

export function startRestore(stores: AccountStores, copyId: string): void {
  // A phone that already syncs gets here when its profile became unreadable. Its pending changes are kept.
  if (getSyncState(stores).replica?.copyId === copyId) resetCursor(stores);
  else createReplica(stores, copyId);
  setSyncMode(stores, "restoring");
}
