import { type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { subscribeToReachability } from "@/shared/services";

import { checkOpenPurchase, verifyUnseenPurchase } from "./openPurchase";

/** Completes a purchase that was interrupted, pending, made outside the app, or paid while the server was unreachable. */
export const startPurchaseRecovery: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, async () => {
    const outcome = await checkOpenPurchase(stores, services);
    if (outcome === null) await verifyUnseenPurchase(stores, services);
  });
  return combineUnsubscribes(runner.stop, subscribeToReachability(services, runner.scheduleRun));
};
