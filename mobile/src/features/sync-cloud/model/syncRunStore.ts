import { createStore, type StoreApi } from "zustand/vanilla";

export interface SyncProgress {
  phase: "preparing" | "downloading" | "uploading" | "deleting";
  doneCount: number;
  totalCount: number;
}

export interface SyncRunState {
  /** An increment cancels the current run and starts another. */
  requestCount: number;
  status: "running" | "succeeded" | "offline" | "failed";
  /** Null unless the work takes several batches. */
  progress: SyncProgress | null;
}

/** The state of the latest run, which is not persisted. */
export function createSyncRunStore(): StoreApi<SyncRunState> {
  return createStore<SyncRunState>(() => ({ requestCount: 0, status: "running", progress: null }));
}
