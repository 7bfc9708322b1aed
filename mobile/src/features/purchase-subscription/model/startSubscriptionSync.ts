import { refreshSubscriptionContract, type Subscription } from "@steadyplate/contracts/subscription";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { shallow } from "zustand/vanilla/shallow";

import { createSubscriptionStore } from "@/entities/subscription";
import { type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { subscribeToForeground } from "@/shared/services";

const RETRY_DELAY_MS = 5 * millisecondsInMinute;

/** Keeps the stored subscription equal to the server's, and has the server verify it again at its expiry. */
export const startSubscriptionSync: AccountTask = (stores, services) => {
  const { clock, cloudFunctions, network, subscriptionSource } = services;
  const subscriptionStore = stores.getStore(createSubscriptionStore);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function saveSubscription(subscription: Subscription | null): void {
    const { value, setValue } = subscriptionStore.getState();
    if (!shallow(value, subscription)) setValue(subscription);
  }

  const runner = createTaskRunner(services, async signal => {
    clearTimeout(timeoutId);
    const storedSubscription = subscriptionStore.getState().value;
    if (storedSubscription?.status !== "trial" && storedSubscription?.status !== "active") return;

    const remainingMs = storedSubscription.expiresAt - clock.getTimeMs();
    // A delay over 2^31 - 1 ms overflows setTimeout, so a distant expiry is checked daily.
    timeoutId = setTimeout(
      runner.scheduleRun,
      remainingMs > 0 ? Math.min(remainingMs, millisecondsInDay) : RETRY_DELAY_MS,
    );
    if (remainingMs > 0) return;

    const { subscription } = await cloudFunctions.callFunction(refreshSubscriptionContract, {}, { signal });
    // A record that arrived during the request, such as a new purchase, can be newer than the reply.
    if (!signal.aborted && subscriptionStore.getState().value === storedSubscription) saveSubscription(subscription);
  });

  runner.scheduleRun();
  return combineUnsubscribes(
    runner.stop,
    () => clearTimeout(timeoutId),
    subscriptionSource.subscribe(stores.userId, saveSubscription),
    subscriptionStore.subscribe(runner.scheduleRun),
    network.subscribe(runner.scheduleRun),
    subscribeToForeground(services, runner.scheduleRun),
  );
};
