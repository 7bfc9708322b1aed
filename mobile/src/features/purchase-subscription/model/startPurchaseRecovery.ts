import { type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { subscribeToForeground } from "@/shared/services";

import { checkOpenPurchase } from "./openPurchase";

/** Completes a purchase that was interrupted, pending, or paid while the server was unreachable. */
export const startPurchaseRecovery: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, async () => void (await checkOpenPurchase(stores, services)));
  runner.scheduleRun();
  return combineUnsubscribes(
    runner.stop,
    services.network.subscribe(runner.scheduleRun),
    subscribeToForeground(services, runner.scheduleRun),
  );
};
