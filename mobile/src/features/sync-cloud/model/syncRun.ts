import { waitForReply } from "@/shared/services";
import type { SyncRecords } from "@/shared/services/syncDatabase";

import type { SyncContext, SyncedCollection } from "./syncedCollections";
import { createSyncRunStore, type SyncProgress } from "./syncRunStore";

/** Records in one request. It bounds the time for which sync blocks the JavaScript thread. */
export const BATCH_SIZE = 200;
const BATCH_TIMEOUT_MS = 60_000;

/** One run of the sync task. Its asynchronous methods reject once it is cancelled, so no later step changes state. */
export interface SyncRun extends SyncContext {
  /** In upload order. */
  collections: SyncedCollection[];
  cloud: SyncRecords;
  isCancelled(): boolean;
  yieldToEventLoop(): Promise<void>;
  reportProgress(progress: SyncProgress): void;
}

export function createSyncRun(
  { stores, services }: SyncContext,
  collections: SyncedCollection[],
  signal: AbortSignal,
): SyncRun {
  const records = services.syncDatabase.openRecords(stores.userId);
  const runStore = stores.getStore(createSyncRunStore);
  const { requestCount } = runStore.getState();

  function isCancelled(): boolean {
    return signal.aborted || runStore.getState().requestCount !== requestCount;
  }

  function throwIfCancelled<Result>(result: Result): Result {
    if (isCancelled()) throw new Error("The sync run was cancelled");
    return result;
  }

  return {
    stores,
    services,
    collections,
    cloud: {
      getHead: () => waitForReply(records.getHead()).then(throwIfCancelled),
      listRecords: (cursor, maxCount) =>
        waitForReply(records.listRecords(cursor, maxCount), BATCH_TIMEOUT_MS).then(throwIfCancelled),
      countRecords: cursor => waitForReply(records.countRecords(cursor)).then(throwIfCancelled),
      // A commit that arrives after its timeout changes nothing unless the head is still the one it expects.
      commitRecords: commit => waitForReply(records.commitRecords(commit), BATCH_TIMEOUT_MS).then(throwIfCancelled),
    },
    isCancelled,
    yieldToEventLoop: () => new Promise<void>(resolve => setTimeout(resolve, 0)).then(throwIfCancelled),
    reportProgress: progress => runStore.setState({ progress }),
  };
}
