import {
  getSyncState,
  INITIAL_REPLICA,
  INITIAL_SYNC_STATE,
  type Replica,
  resetCursor,
  type SyncState,
  updateSyncState,
} from "@/entities/sync";
import type { AccountStores } from "@/shared/account";

import { createNewerRecordIdStore } from "./applyRecords";
import { createOutboxStore, isEdit } from "./outboxStore";
import { createDeferredRecordStore, hasOwnSetup } from "./reconcileSetups";
import { createSyncRunStore } from "./syncRunStore";

export function requestSync(stores: AccountStores): void {
  stores
    .getStore(createSyncRunStore)
    .setState(({ requestCount }) => ({ requestCount: requestCount + 1, status: "running", progress: null }));
}

export function setSyncMode(stores: AccountStores, mode: SyncState["mode"]): void {
  updateSyncState(stores, { mode, isDeletedRemotely: false, isStateLost: false });
  requestSync(stores);
}

export function requestFullDownload(stores: AccountStores): void {
  resetCursor(stores);
  requestSync(stores);
}

/** Turns sync off and leaves the cloud copy. The user's data, its stamps and the unsent edits are kept. */
export function resetSync(stores: AccountStores, state: Partial<SyncState> = {}): void {
  const outbox = stores.getStore(createOutboxStore).getState();
  updateSyncState(stores, { ...INITIAL_SYNC_STATE, ...state });
  outbox.removeChanges([...outbox.getChanges().values()].filter(change => !isEdit(change)));
  requestSync(stores);
}

/** Starts to track this phone's changes against the cloud copy `copyId`. */
export function createReplica(stores: AccountStores, copyId: string): Replica {
  const replica: Replica = { ...INITIAL_REPLICA, copyId, setupStatus: hasOwnSetup(stores) ? "unchecked" : "merged" };
  stores.runTransaction(() => {
    stores.getStore(createNewerRecordIdStore).getState().setValue([]);
    stores.getStore(createDeferredRecordStore).getState().setValue({});
    updateSyncState(stores, { replica });
  });
  return replica;
}

export function startRestore(stores: AccountStores, copyId: string): void {
  // A replica already exists when the profile of a synced phone became unreadable. Its pending changes are kept.
  if (getSyncState(stores).replica?.copyId === copyId) resetCursor(stores);
  else createReplica(stores, copyId);
  setSyncMode(stores, "restoring");
}
