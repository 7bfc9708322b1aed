import { hasPaidStatus, refreshSubscriptionContract, type Subscription } from "@steadyplate/contracts/subscription";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { shallow } from "zustand/vanilla/shallow";

import { createSubscriptionStore, createUnconfirmedExpiryStore } from "@/entities/subscription";
import { type AccountTask, createTaskRunner } from "@/shared/account";
import { clamp } from "@/shared/lib/numbers";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { subscribeToReachability } from "@/shared/services";

const MIN_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 5 * millisecondsInMinute;
/** Covers a phone clock that is ahead of the server's, a late renewal and a short outage. */
const RENEWAL_TOLERANCE_MS = millisecondsInHour;

/** True for a subscription that is on hold or paused. */
function isSuspended({ status, renewal }: Subscription): boolean {
  return status === "expired" && (renewal === "paymentFailed" || renewal === "automatic");
}

function getCheckDelayMs(remainingMs: number): number {
  // A delay over 2^31 - 1 ms overflows setTimeout, so a distant expiry is checked daily.
  if (remainingMs > 0) return Math.min(remainingMs, millisecondsInDay);
  // The delay equals the time since the expiry, so it doubles with each retry.
  return clamp(-remainingMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}

/** Keeps the stored subscription equal to the server's, and has the server verify it again at its expiry. */
export const startSubscriptionSync: AccountTask = (stores, services) => {
  const { clock, cloudFunctions, network, subscriptionSource } = services;
  const subscriptionStore = stores.getStore(createSubscriptionStore);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function saveSubscription(subscription: Subscription | null): void {
    const { value, isStored, setValue } = subscriptionStore.getState();
    if (!isStored || !shallow(value, subscription)) setValue(subscription);
  }

  async function refreshSubscription(signal: AbortSignal): Promise<void> {
    const previousSubscription = subscriptionStore.getState().value;
    const { subscription } = await cloudFunctions.callFunction(refreshSubscriptionContract, {}, { signal });
    // A record that arrived during the request, such as a new purchase, can be newer than the reply.
    if (!signal.aborted && subscriptionStore.getState().value === previousSubscription) saveSubscription(subscription);
  }

  const runner = createTaskRunner(services, async signal => {
    clearTimeout(timeoutId);
    const storedSubscription = subscriptionStore.getState().value;
    if (storedSubscription === null) return;
    // The user may have resumed the subscription in the store, which the server checks only daily.
    if (isSuspended(storedSubscription)) return refreshSubscription(signal);
    if (!hasPaidStatus(storedSubscription)) return;

    const remainingMs = storedSubscription.expiresAt - clock.getTimeMs();
    timeoutId = setTimeout(runner.scheduleRun, getCheckDelayMs(remainingMs));
    if (remainingMs > 0) return;

    try {
      await refreshSubscription(signal);
    } finally {
      // This has no effect on a renewed record, whose expiresAt differs.
      if (!signal.aborted && (!network.isOnline() || -remainingMs >= RENEWAL_TOLERANCE_MS)) {
        stores.getStore(createUnconfirmedExpiryStore).getState().setValue(storedSubscription.expiresAt);
      }
    }
  });

  return combineUnsubscribes(
    runner.stop,
    () => clearTimeout(timeoutId),
    subscriptionSource.subscribe(stores.userId, saveSubscription),
    subscriptionStore.subscribe(runner.scheduleRun),
    subscribeToReachability(services, runner.scheduleRun),
  );
};
