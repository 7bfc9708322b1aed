import { isSubscriptionActive } from "@steadyplate/contracts/subscription";

import { createFoodEntryStore } from "@/entities/food";
import { createProgressPhotoStore } from "@/entities/progress-photo";
import { createSubscriptionStore, getCheckInHistory } from "@/entities/subscription";
import { createWeighInStore } from "@/entities/weight";
import { type AccountStores, type AccountTask, createTaskRunner } from "@/shared/account";
import { addDays } from "@/shared/lib/calendarDate";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { type Services, subscribeToDateChange, subscribeToForeground } from "@/shared/services";

import { type PlannerInput, planReminders } from "./planReminders";
import { reconcileReminders } from "./reconcileReminders";
import { createPermissionStore, createReminderSettingsStore, type ReminderSettings } from "./reminderStores";
import { requestReminderPermission } from "./requestReminderPermission";

function hasEnabledReminder(settings: ReminderSettings): boolean {
  return Object.values(settings).some(reminder => reminder.isEnabled);
}

/** Reads today, yesterday and the date of the latest save, which can be any date. */
function listFoodLogTimes(stores: AccountStores, { clock }: Services): number[] {
  const { getPartition, lastChange } = stores.getStore(createFoodEntryStore).getState();
  const currentDate = clock.getCurrentDate();
  const dates = [currentDate, addDays(currentDate, -1), lastChange.savedItems[0]?.date ?? currentDate];
  return dates.flatMap(getPartition).map(entry => entry.createdAt);
}

function readPlannerInput(stores: AccountStores, services: Services): PlannerInput {
  const currentTimeMs = services.clock.getTimeMs();
  const subscription = stores.getStore(createSubscriptionStore).getState().value;
  const { hasWeighIn, hasPhoto } = getCheckInHistory(stores, services.clock);
  return {
    settings: stores.getStore(createReminderSettingsStore).getState().value,
    currentTimeMs,
    foodLogTimesMs: listFoodLogTimes(stores, services),
    hasWeighIn,
    hasPhoto,
    // A subscription that is not cancelled renews while the app is closed.
    isSubscriberAt: timeMs =>
      isSubscriptionActive(subscription, subscription?.renewal === "cancelled" ? timeMs : currentTimeMs),
  };
}

export const startReminderScheduling: AccountTask = (stores, services) => {
  // Android makes an alarm exact only when it is scheduled, and cancels exact alarms when their permission is revoked.
  let areAlarmsStale = false;

  const runner = createTaskRunner(services, async signal => {
    const replacesScheduled = areAlarmsStale;
    areAlarmsStale = false;
    const permission = await services.notifications.getPermission();
    stores.getStore(createPermissionStore).setState({ permission });
    const reminders = permission === "granted" ? planReminders(readPlannerInput(stores, services)) : [];
    await reconcileReminders(services, reminders, { signal, replacesScheduled });
  });

  function handleForeground(): void {
    areAlarmsStale = services.notifications.needsExactAlarmPermission;
    runner.scheduleRun();
  }

  handleForeground();
  return combineUnsubscribes(
    stores.getStore(createReminderSettingsStore).subscribe((state, previousState) => {
      // A restored backup enables reminders on a phone that has never requested the permission.
      if (hasEnabledReminder(state.value) && !hasEnabledReminder(previousState.value)) {
        requestReminderPermission(stores, services);
      }
      runner.scheduleRun();
    }),
    stores.getStore(createWeighInStore).subscribe(runner.scheduleRun),
    stores.getStore(createProgressPhotoStore).subscribe(runner.scheduleRun),
    stores.getStore(createFoodEntryStore).subscribe(runner.scheduleRun),
    stores.getStore(createSubscriptionStore).subscribe(runner.scheduleRun),
    stores.getStore(createPermissionStore).subscribe((state, previousState) => {
      if (previousState.isRequesting && !state.isRequesting) runner.scheduleRun();
    }),
    subscribeToForeground(services, handleForeground),
    subscribeToDateChange(services, runner.scheduleRun),
    runner.stop,
  );
};
