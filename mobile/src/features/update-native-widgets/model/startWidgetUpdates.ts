import { createPlanStore, createProfileStore, selectHistory, selectUnits } from "@/entities/profile";
import { checkIsSubscriber, createSubscriptionStore } from "@/entities/subscription";
import { createWeighInStore } from "@/entities/weight";
import { type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { subscribeToDateChange, subscribeToForeground } from "@/shared/services";

import { buildWidgetTimeline } from "./buildWidgetTimeline";

export const startWidgetUpdates: AccountTask = (stores, services) => {
  const weighInStore = stores.getStore(createWeighInStore);
  const profileStore = stores.getStore(createProfileStore);
  const planStore = stores.getStore(createPlanStore);
  const runner = createTaskRunner(services, () => {
    const account = {
      weighInState: weighInStore.getState(),
      plan: selectHistory(planStore.getState()).at(-1),
      unit: selectUnits(profileStore.getState()).weightUnit,
      isSubscriber: checkIsSubscriber(stores, services.clock),
    };
    return services.homeWidget.setTimeline(buildWidgetTimeline(account, services.clock.getCurrentDate()));
  });

  runner.scheduleRun();
  return combineUnsubscribes(
    weighInStore.subscribe(runner.scheduleRun),
    profileStore.subscribe(runner.scheduleRun),
    planStore.subscribe(runner.scheduleRun),
    stores.getStore(createSubscriptionStore).subscribe(runner.scheduleRun),
    subscribeToForeground(services, runner.scheduleRun),
    subscribeToDateChange(services, runner.scheduleRun),
    runner.stop,
  );
};
