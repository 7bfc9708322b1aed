import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import type { SyncRecords } from "@/shared/services/syncDatabase";

import { createSyncRunStore, type SyncProgress } from "./syncRunStore";

/** Records in one request. It bounds the time for which sync blocks the JavaScript thread. */
export const BATCH_SIZE = 200;

/** One run of the sync task. Its asynchronous methods reject once it is cancelled, so no later step changes state. */
export interface SyncRun {
  stores: AccountStores;
  services: Services;
  cloud: SyncRecords;
  isCancelled(): boolean;
  yieldToEventLoop(): Promise<void>;
  reportProgress(progress: SyncProgress): void;
}

export function createSyncRun(stores: AccountStores, services: Services, signal: AbortSignal): SyncRun {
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
    cloud: {
      getHead: () => records.getHead().then(throwIfCancelled),
      listRecords: (cursor, maxCount) => records.listRecords(cursor, maxCount).then(throwIfCancelled),
      countRecords: cursor => records.countRecords(cursor).then(throwIfCancelled),
      commitRecords: commit => records.commitRecords(commit).then(throwIfCancelled),
    },
    isCancelled,
    yieldToEventLoop: () => new Promise<void>(resolve => setTimeout(resolve, 0)).then(throwIfCancelled),
    reportProgress: progress => runStore.setState({ progress }),
  };
}
