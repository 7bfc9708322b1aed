import type { NudgeDocument } from "@steadyplate/contracts/nudges";

import { createGroupStore, createKeyedSubscriptions, createObserver, subscribeWithRetry } from "@/entities/group";
import { createWeighInStore } from "@/entities/weight";
import { type AccountStores, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import { type Services, subscribeToDateChange } from "@/shared/services";

import { NUDGE_TASK_NAME } from "./nudgeBackgroundTask";
import {
  checkHasGroups,
  getNudgeableDate,
  presentNudgeNotifications,
  type ReceivedNudge,
  receiveNudges,
} from "./receivedNudges";

/** Listens for today's nudges until the user weighs in, and keeps the background task registered while in a group. */
export function subscribeToNewNudges(
  stores: AccountStores,
  services: Services,
  showInApp: (nudges: ReceivedNudge[]) => void,
): Unsubscribe {
  async function announceNudges(documents: NudgeDocument[]): Promise<void> {
    const nudges = await receiveNudges(stores, services, documents);
    if (services.appLifecycle.getState() === "background") await presentNudgeNotifications(services, nudges);
    else if (nudges.length > 0) showInApp(nudges);
  }

  const registration = createTaskRunner(services, () =>
    services.backgroundTasks.setTaskRegistered(NUDGE_TASK_NAME, checkHasGroups(stores)),
  );
  const setDates = createKeyedSubscriptions(date =>
    services.partnerDatabase.subscribeToNudges(
      stores.userId,
      date,
      createObserver(stores, services, documents => {
        announceNudges(documents).catch(services.crashReporter.reportError);
      }),
    ),
  );

  function updateSubscription(): void {
    const date = getNudgeableDate(stores, services);
    setDates(date === null ? [] : [date]);
  }

  registration.scheduleRun();
  return combineUnsubscribes(
    stores.getStore(createGroupStore).subscribe(registration.scheduleRun),
    stores.getStore(createGroupStore).subscribe(updateSubscription),
    stores.getStore(createWeighInStore).subscribe(updateSubscription),
    subscribeToDateChange(services, updateSubscription),
    subscribeWithRetry(stores, () => {
      updateSubscription();
      return () => setDates([]);
    }),
    registration.stop,
  );
}
