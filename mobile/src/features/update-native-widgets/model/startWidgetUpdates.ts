import { createProfileStore, selectWeightUnit } from "@/entities/profile";
import { createWeighInStore, selectRecentWeighIns } from "@/entities/weight";
import { type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { subscribeToDateChange, subscribeToForeground } from "@/shared/services";

import { buildWidgetTimeline } from "./buildWidgetTimeline";

export const startWidgetUpdates: AccountTask = (stores, services) => {
  const weighInStore = stores.getStore(createWeighInStore);
  const profileStore = stores.getStore(createProfileStore);
  const runner = createTaskRunner(services, () => {
    const weighIns = selectRecentWeighIns(weighInStore.getState());
    const unit = selectWeightUnit(profileStore.getState());
    return services.homeWidget.setTimeline(buildWidgetTimeline(weighIns, unit, services.clock.getCurrentDate()));
  });

  runner.scheduleRun();
  return combineUnsubscribes(
    weighInStore.subscribe(runner.scheduleRun),
    profileStore.subscribe(runner.scheduleRun),
    subscribeToForeground(services, runner.scheduleRun),
    subscribeToDateChange(services, runner.scheduleRun),
    runner.stop,
  );
};
