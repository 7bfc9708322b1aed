export { createStamp, refreshClockOffset } from "./model/hybridClock";
export {
  createSyncStateStore,
  getSyncState,
  INITIAL_REPLICA,
  INITIAL_SYNC_STATE,
  isRestoreIncomplete,
  type Replica,
  resetCursor,
  type SyncState,
  updateReplica,
  updateSyncState,
} from "./model/syncStateStore";
