import { setImmediate as flushPromises } from "node:timers/promises";

import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import { toCalendarDate } from "@/shared/lib/calendarDate";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { enableHealthSync } from "../model/enableHealthSync";
import { createSyncSettingStore } from "../model/healthSyncStores";
import { startHealthSync } from "../model/startHealthSync";

/** Starts the task at 2027-01-07T12:30, a Thursday, with sync off. Each action resolves once the task is idle. */
export function startSyncFixture(accountOptions) {
  const { services } = createTestAccount(accountOptions);
  let stores = openStores(services);
  let stopTask = startHealthSync(stores, services);

  const getWeighInState = () => stores.getStore(createWeighInStore).getState();
  const createWeighIn = (date, weightKg, source = "manual") => ({
    date,
    weightKg,
    source,
    createdAt: services.clock.getTimeMs(),
  });

  function createAction(run) {
    return async (...parameters) => {
      await run(...parameters);
      await flushPromises();
    };
  }

  return {
    services,
    healthStore: services.healthStore,
    listWeighIns: () => selectAllWeighIns(getWeighInState()).map(({ date, weightKg }) => [date, weightKg]),
    listOwnSamples: () =>
      services.healthStore.samples
        .filter(sample => sample.syncId !== null)
        .map(({ timeMs, weightKg }) => [toCalendarDate(timeMs), weightKg])
        .sort(),
    enableSync: createAction(() => enableHealthSync(stores, services)),
    disableSync: createAction(() => stores.getStore(createSyncSettingStore).getState().setValue("off")),
    saveWeights: createAction((weights, source) =>
      getWeighInState().saveItems(
        Object.entries(weights).map(([date, weightKg]) => createWeighIn(date, weightKg, source)),
      ),
    ),
    deleteWeighIn: createAction((date, source) => getWeighInState().deleteItems([createWeighIn(date, 70, source)])),
    undoImport: createAction(() =>
      getWeighInState().changeItems({
        savedItems: [],
        deletedItems: selectAllWeighIns(getWeighInState()).filter(({ source }) => source === "import"),
        isRevert: true,
      }),
    ),
    setLifecycleState: createAction(state => services.appLifecycle.setState(state)),
    restartApp: createAction(() => {
      stopTask();
      stores = openStores(services);
      stopTask = startHealthSync(stores, services);
    }),
  };
}
