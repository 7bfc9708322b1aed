import { createGroupStore, createMembershipEditStore } from "@/entities/group";
import { createPlanStore } from "@/entities/profile";
import { createProgressPhotoStore } from "@/entities/progress-photo";
import { createSubscriptionStore } from "@/entities/subscription";
import { createSyncStateStore, isRestoreIncomplete, refreshClockOffset } from "@/entities/sync";
import { createWeighInStore } from "@/entities/weight";
import { type AccountStores, createTaskRunner } from "@/shared/account";
import { createRetryTimer } from "@/shared/lib/createRetryTimer";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import { type Services, subscribeToDateChange, subscribeToForeground } from "@/shared/services";

import { enqueueChanges } from "./enqueueChanges";
import { sendQueuedWrites } from "./sendQueuedWrites";
import { trackWeightSharing } from "./trackWeightSharing";
import { readQueue } from "./writeQueueStore";

const MIN_RETRY_DELAY_MS = 5000;

/** Keeps the user's documents in each group equal to the state on the phone. */
export function startWriteQueue(stores: AccountStores, services: Services, onRefusal: () => void): Unsubscribe {
  const retryTimer = createRetryTimer(MIN_RETRY_DELAY_MS);

  function scheduleRetry(): void {
    if (readQueue(stores).items.length === 0) {
      retryTimer.resetDelay();
      return;
    }
    retryTimer.scheduleRetry(sender.scheduleRun);
  }

  // Two runners, so that a slow request never delays queueing.
  const enqueuer = createTaskRunner(services, async () => {
    if (enqueueChanges(stores, services.clock) > 0) sender.scheduleRun();
  });
  const sender = createTaskRunner(services, async signal => {
    retryTimer.cancelRetry();
    if (!services.network.isOnline() || readQueue(stores).items.length === 0) return;
    try {
      await sendQueuedWrites(stores, services, signal, onRefusal);
      if (!signal.aborted) await refreshClockOffset(stores, services);
    } finally {
      if (!signal.aborted) scheduleRetry();
      // A document can change while its write is in flight.
      enqueuer.scheduleRun();
    }
  });

  function enqueueAndSend(): void {
    enqueuer.scheduleRun();
    sender.scheduleRun();
  }

  enqueueAndSend();
  return combineUnsubscribes(
    trackWeightSharing(stores, services.clock),
    stores.getStore(createSyncStateStore).subscribe((state, previousState) => {
      if (isRestoreIncomplete(previousState.value) && !isRestoreIncomplete(state.value)) enqueueAndSend();
    }),
    stores.getStore(createWeighInStore).subscribe(enqueueAndSend),
    stores.getStore(createPlanStore).subscribe(enqueueAndSend),
    stores.getStore(createProgressPhotoStore).subscribe(enqueueAndSend),
    stores.getStore(createSubscriptionStore).subscribe(enqueueAndSend),
    stores.getStore(createMembershipEditStore).subscribe(enqueueAndSend),
    // Sending writes to this store, so a change to it must not resend a refused item.
    stores.getStore(createGroupStore).subscribe(enqueuer.scheduleRun),
    services.network.subscribe(sender.scheduleRun),
    subscribeToForeground(services, enqueueAndSend),
    subscribeToDateChange(services, enqueueAndSend),
    enqueuer.stop,
    sender.stop,
    retryTimer.cancelRetry,
  );
}
