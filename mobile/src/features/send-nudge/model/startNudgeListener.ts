import type { NudgeDocument } from "@steadyplate/contracts/nudges";
import { router } from "expo-router";

import { createGroupStore, createKeyedSubscriptions, createObserver, subscribeWithRetry } from "@/entities/group";
import { createWeighInStore } from "@/entities/weight";
import { type AccountStores, createTaskRunner } from "@/shared/account";
import { t } from "@/shared/i18n";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import { type Services, subscribeToDateChange } from "@/shared/services";
import { showToast } from "@/shared/ui";

import { NUDGE_TASK_NAME } from "./nudgeBackgroundTask";
import {
  checkHasGroups,
  describeNudges,
  getNudgeableDate,
  presentNudgeNotifications,
  receiveNudges,
} from "./receivedNudges";

async function announceNudges(stores: AccountStores, services: Services, documents: NudgeDocument[]): Promise<void> {
  const nudges = await receiveNudges(stores, services, documents);
  if (nudges.length === 0) return;
  if (services.appLifecycle.getState() === "background") return presentNudgeNotifications(services, nudges);
  showToast({
    message: describeNudges(nudges),
    icon: "hand-left-outline",
    position: "top",
    action: { label: t("partners.nudge.checkIn"), onPress: () => router.navigate("/weigh-in") },
  });
}

/** Listens for today's nudges until the user weighs in, and keeps the background task registered while in a group. */
export function startNudgeListener(stores: AccountStores, services: Services): Unsubscribe {
  const registration = createTaskRunner(services, () =>
    services.backgroundTasks.setTaskRegistered(NUDGE_TASK_NAME, checkHasGroups(stores)),
  );
  const setDates = createKeyedSubscriptions(date =>
    services.partnerDatabase.subscribeToNudges(
      stores.userId,
      date,
      createObserver(stores, services, documents => {
        announceNudges(stores, services, documents).catch(services.crashReporter.reportError);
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
