import type { NudgeDocument } from "@steadyplate/contracts/nudges";

import {
  createGroupStore,
  createKeyedSubscriptions,
  createObserver,
  listGroups,
  subscribeWithRetry,
} from "@/entities/group";
import { type AccountStores, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import type { Services } from "@/shared/services";

import { getNudgeableDate, subscribeToNudgeableDate } from "./nudgeableDate";
import { NUDGE_TASK_NAME } from "./nudgeBackgroundTask";
import { dismissNudgeNotifications, presentNudgeNotifications } from "./nudgeNotifications";
import { type ReceivedNudge, receiveNudges } from "./receivedNudges";

/** Listens for today's nudges while a check-in is due, and keeps the background task registered while in a group. */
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
    services.backgroundTasks.setTaskRegistered(NUDGE_TASK_NAME, listGroups(stores).length > 0),
  );
  const dismissal = createTaskRunner(services, () => dismissNudgeNotifications(services));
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
    if (date === null) dismissal.scheduleRun();
  }

  registration.scheduleRun();
  return combineUnsubscribes(
    stores.getStore(createGroupStore).subscribe(registration.scheduleRun),
    subscribeToNudgeableDate(stores, services, updateSubscription),
    subscribeWithRetry(stores, () => {
      updateSubscription();
      return () => setDates([]);
    }),
    registration.stop,
    dismissal.stop,
  );
}
