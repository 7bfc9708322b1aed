import { createWeighInStore } from "@/entities/weight";
import { enableHealthSync } from "@/features/sync-health/model/enableHealthSync";
import { startHealthSync } from "@/features/sync-health/model/startHealthSync";
import { undoImport } from "@/features/transfer-csv/model/saveImport";
import { runSteps } from "@/features/transfer-csv/model/steps";

import { createWeighIn, createWeightHistory, getCloudWeights } from "../../../../test/syncFixtures";
import { startPhone, startSyncedPhones, syncInOrder } from "./syncPhones";

/** In a past week, which is filled for free users too. */
const DATE = "2026-12-30";
const HEALTH_WEIGHT_KG = 73.4;
const LAST_IMPORT = { attemptIds: ["import-1"], createdAt: 0, foodDates: [], ownFoodKeys: [] };

const healthTaskStops = [];
afterEach(() => healthTaskStops.splice(0).forEach(stopTask => stopTask()));

let server, first, second;
beforeEach(async () => ({ server, first, second } = await startSyncedPhones()));

async function enableHealthFill(phone) {
  phone.services.healthStore.addOtherSample(`${DATE}T07:00`, HEALTH_WEIGHT_KG);
  healthTaskStops.push(startHealthSync(phone.stores, phone.services));
  await enableHealthSync(phone.stores, phone.services);
  await phone.waitUntilIdle();
}

async function importOnFirstPhone(dates = [DATE]) {
  const weighIns = dates.map(date => ({ ...createWeighIn(date, 80), source: "import" }));
  first.stores.getStore(createWeighInStore).getState().saveItems(weighIns);
  await syncInOrder(first, second);
}

async function undoOnFirstPhone() {
  runSteps(undoImport(first.stores, LAST_IMPORT));
  await first.waitUntilIdle();
}

function expectSyncedWeights(expectedWeights) {
  expect([first.getWeights(), second.getWeights(), getCloudWeights(server)]).toEqual(Array(3).fill(expectedWeights));
}

test("the phone that undoes an import fills its date", async () => {
  await importOnFirstPhone();
  await enableHealthFill(first);
  await undoOnFirstPhone();
  await syncInOrder(first, second);
  expectSyncedWeights({ [DATE]: HEALTH_WEIGHT_KG });
});

test.each([
  ["one weigh-in", [DATE]],
  ["several download pages", Object.keys(createWeightHistory(405))],
])("a second phone fills the date after an import of %s is undone", async (_size, dates) => {
  await importOnFirstPhone(dates);
  await enableHealthFill(second);
  await undoOnFirstPhone();
  await syncInOrder(second, first);
  expectSyncedWeights({ [DATE]: HEALTH_WEIGHT_KG });
});

test("a phone that filled the date before it downloaded the undo keeps the reading", async () => {
  await importOnFirstPhone();
  await undoOnFirstPhone();
  const third = startPhone(server);
  await enableHealthFill(third);
  await third.setMode("on");
  await syncInOrder(third, first, second);
  expectSyncedWeights({ [DATE]: HEALTH_WEIGHT_KG });
});

test("no phone fills the date of an import's only weigh-in after the user deletes it", async () => {
  await importOnFirstPhone();
  for (const phone of [first, second]) await enableHealthFill(phone);
  await first.deleteAllItems(createWeighInStore);
  await syncInOrder(second, first);
  expectSyncedWeights({});
});

test("no phone refills a reading that the user deleted before the import", async () => {
  await enableHealthFill(second);
  await second.deleteWeight(DATE);
  await first.syncNow();
  await importOnFirstPhone();
  await enableHealthFill(first);
  await undoOnFirstPhone();
  await syncInOrder(first, second);
  expectSyncedWeights({});
});

test("no phone refills a reading that the user deleted after the undo", async () => {
  await importOnFirstPhone();
  await enableHealthFill(first);
  await undoOnFirstPhone();
  await first.deleteWeight(DATE);
  await enableHealthFill(second);
  await syncInOrder(second, first);
  expectSyncedWeights({});
});

test("a weigh-in from before a phone's first sync replaces the fill", async () => {
  await importOnFirstPhone();
  await enableHealthFill(first);
  await undoOnFirstPhone();
  const third = startPhone(server, { weights: { [DATE]: 70 } });
  await third.setMode("on");
  await syncInOrder(third, first, second);
  expectSyncedWeights({ [DATE]: 70 });
});

describe.each([
  ["first", () => syncInOrder(second, first)],
  ["last", () => syncInOrder(first, second)],
])("when another phone's offline change is uploaded %s", (_order, syncPhones) => {
  test.each([
    ["deletion", () => second.deleteWeight(DATE), {}],
    ["correction", () => second.saveWeight(DATE, 70), { [DATE]: 70 }],
  ])("its %s outranks a later undo and fill", async (_change, changeWeighIn, expectedWeights) => {
    await importOnFirstPhone();
    await enableHealthFill(first);
    for (const phone of [first, second]) await phone.setOnline(false);
    await changeWeighIn();
    first.services.clock.setTime("2027-01-07T14:00");
    await undoOnFirstPhone();
    await syncPhones();
    expectSyncedWeights(expectedWeights);
  });
});
