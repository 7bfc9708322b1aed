import { getSyncState, updateReplica, updateSyncState } from "@/entities/sync";
import { type AccountTask, createTaskRunner, type PersistedStores } from "@/shared/account";
import { createRetryTimer } from "@/shared/lib/createRetryTimer";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { ConnectionError, subscribeToForeground } from "@/shared/services";

import { deleteCloudCopy } from "./deleteCloudCopy";
import { resetSync } from "./syncActions";
import { openCollections } from "./syncedCollections";
import { syncRecords } from "./syncRecords";
import { createSyncRun, type SyncRun } from "./syncRun";
import { createSyncRunStore } from "./syncRunStore";
import { trackChanges } from "./trackChanges";

type NotifyUser = (event: "deleted" | "deletedRemotely" | "failed") => void;

const MIN_RETRY_DELAY_MS = 2_000;

async function executeRun(run: SyncRun, notifyUser: NotifyUser): Promise<void> {
  const { stores, services } = run;
  const { mode } = getSyncState(stores);
  if (!services.network.isOnline()) throw new ConnectionError("The phone is offline");

  if (mode === "deleting") {
    await deleteCloudCopy(run);
    notifyUser("deleted");
  } else if ((await syncRecords(run)) === "deletedRemotely") {
    resetSync(stores, { hasSyncedBefore: true, isDeletedRemotely: true });
    notifyUser("deletedRemotely");
  } else {
    updateReplica(stores, { isHistoryUploaded: true, lastSyncedAt: services.clock.getTimeMs() });
    updateSyncState(stores, { isFailureNotified: false });
    stores.getStore(createSyncRunStore).setState({ status: "succeeded", progress: null });
  }
}

function handleFailure({ stores, services }: SyncRun, error: unknown, notifyUser: NotifyUser): void {
  const status = error instanceof ConnectionError ? "offline" : "failed";
  stores.getStore(createSyncRunStore).setState({ status, progress: null });
  if (status === "offline" || getSyncState(stores).isFailureNotified) return;
  services.crashReporter.reportError(error);
  updateSyncState(stores, { isFailureNotified: true });
  // The restore screen shows its own failure.
  if (getSyncState(stores).mode !== "restoring") notifyUser("failed");
}

/** The task runs at launch, on resume, on reconnection, after a save and on request. It retries with backoff. */
export function createSyncTask(syncedStores: PersistedStores["synced"], notifyUser: NotifyUser): AccountTask {
  return (stores, services) => {
    const context = { stores, services };
    const collections = openCollections(stores, syncedStores);
    const runStore = stores.getStore(createSyncRunStore);
    const retryTimer = createRetryTimer(MIN_RETRY_DELAY_MS);

    const runner = createTaskRunner(services, async signal => {
      retryTimer.cancelRetry();
      if (getSyncState(stores).mode === "off") return;
      const run = createSyncRun(context, collections, signal);
      runStore.setState({ status: "running" });
      try {
        await executeRun(run, notifyUser);
        retryTimer.resetDelay();
      } catch (error) {
        if (run.isCancelled()) return;
        if (services.network.isOnline()) {
          retryTimer.scheduleRetry(runner.scheduleRun);
        }
        handleFailure(run, error, notifyUser);
      }
    });

    runner.scheduleRun();
    return combineUnsubscribes(
      runner.stop,
      retryTimer.cancelRetry,
      trackChanges(context, collections, runner.scheduleRun),
      stores.faultStore.subscribe(runner.scheduleRun),
      subscribeToForeground(services, runner.scheduleRun),
      services.network.subscribe(() => {
        // The first request after a reconnection can fail, and must not inherit the backoff of the outage.
        retryTimer.resetDelay();
        runner.scheduleRun();
      }),
      runStore.subscribe((state, previousState) => {
        if (state.requestCount !== previousState.requestCount) runner.scheduleRun();
      }),
    );
  };
}
