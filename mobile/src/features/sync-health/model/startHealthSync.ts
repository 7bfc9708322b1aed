import { createWeighInStore, selectHasWeighIn, type WeighIn } from "@/entities/weight";
import { type AccountStores, type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { type Services, subscribeToForeground } from "@/shared/services";
import type { CollectionState } from "@/shared/storage";

import { fillMissedDays, readRecentSamples } from "./fillMissedDays";
import { createDeletedDateStore, createSyncResultStore, createSyncSettingStore } from "./healthSyncStores";
import { listDuplicatedDates } from "./planHealthWrites";
import { enqueueDates, listEnteredDates, writeNextBatch } from "./writeQueue";

function isSyncEnabled(stores: AccountStores): boolean {
  return stores.getStore(createSyncSettingStore).getState().value === "on";
}

async function syncHealthStore(stores: AccountStores, services: Services, signal: AbortSignal): Promise<void> {
  // HealthKit refuses reads on a locked phone, and Health Connect refuses them in the background.
  function canContinue(): boolean {
    return !signal.aborted && isSyncEnabled(stores) && services.appLifecycle.getState() !== "background";
  }

  if (!canContinue()) return;
  const access = await services.healthStore.getAccess();
  if (!canContinue()) return;
  if (access !== "granted") {
    stores.getStore(createSyncSettingStore).getState().setValue(access);
    return;
  }

  const samples = await readRecentSamples(services);
  if (!canContinue()) return;
  const weighInState = stores.getStore(createWeighInStore).getState();
  const duplicatedDates = listDuplicatedDates(stores.userId, samples).filter(date =>
    selectHasWeighIn(weighInState, date),
  );
  if (duplicatedDates.length > 0) enqueueDates(stores, duplicatedDates);
  fillMissedDays(stores, services, samples);

  let hasWrittenBatch = true;
  while (hasWrittenBatch && canContinue()) hasWrittenBatch = await writeNextBatch(stores, services, signal);

  const hasOtherSamples = samples.some(sample => sample.syncId === null);
  stores.getStore(createSyncResultStore).setState({ result: hasOtherSamples ? "synced" : "noOtherSamples" });
}

export const startHealthSync: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, async signal => {
    try {
      await syncHealthStore(stores, services, signal);
    } catch (error) {
      stores.getStore(createSyncResultStore).setState({ result: "failed" });
      throw error;
    }
  });

  // Persists synchronously: a fill that is already in progress must see a deletion.
  function recordChange({ lastChange }: CollectionState<WeighIn>): void {
    const savedDates = listEnteredDates(lastChange.savedItems);
    const deletedDates = lastChange.deletedItems.map(({ date }) => date);
    try {
      if (!lastChange.isRevert) stores.getStore(createDeletedDateStore).getState().saveItems(deletedDates);
      if (!isSyncEnabled(stores) || savedDates.length + deletedDates.length === 0) return;
      enqueueDates(stores, [...savedDates, ...deletedDates]);
      runner.scheduleRun();
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  }

  runner.scheduleRun();
  return combineUnsubscribes(
    stores.getStore(createWeighInStore).subscribe(recordChange),
    stores.getStore(createSyncSettingStore).subscribe(runner.scheduleRun),
    subscribeToForeground(services, runner.scheduleRun),
    runner.stop,
  );
};
