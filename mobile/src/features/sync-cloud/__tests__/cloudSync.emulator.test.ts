import { deleteAccountContract } from "@steadyplate/contracts/accountDeletion";
import { disableNetwork, enableNetwork } from "firebase/firestore";

import { createFoodEntryStore, createImportedFoodKey, createOwnFoodStore, MAX_FOOD_NAME_LENGTH } from "@/entities/food";
import { createProfileStore } from "@/entities/profile";
import { createStamp } from "@/entities/sync";
import { createSyncDatabase } from "@/shared/adapters/firebase/createSyncDatabase";
import { ConnectionError } from "@/shared/services";
import { HEAD_RECORD_ID } from "@/shared/services/syncDatabase";

import { connectEmulatorClient } from "../../../../test/connectEmulatorClient";
import { createTestAccount } from "../../../../test/createTestAccount";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import { createWeightHistory, startSyncPhone } from "../../../../test/syncFixtures";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";

const phones = [];
afterEach(() => phones.splice(0).forEach(phone => phone.stopApp()));

async function connectPhone({ account, ...clientOptions } = {}) {
  const { firestore, userId, ...client } = await connectEmulatorClient(clientOptions);
  const services = { ...client.services, syncDatabase: createSyncDatabase(firestore) };
  if (account) createTestAccount({ services, ...account });
  const cloud = services.syncDatabase.openRecords(userId);
  phones.push(Object.assign(startSyncPhone(services), { firestore, userId, cloud }));
  return phones.at(-1);
}

async function connectSyncedPhones(account = {}) {
  const first = await connectPhone({ account });
  const second = await connectPhone({ userId: first.userId, time: "2020-01-01T12:00" });
  await first.setMode("on");
  await second.setMode("on");
  return { first, second };
}

describe("the Firestore adapter", () => {
  test("rejects reads offline instead of reporting an empty cloud", async () => {
    const { cloud, firestore } = await connectPhone();
    await disableNetwork(firestore);
    await expect(cloud.getHead()).rejects.toThrow(ConnectionError);
    await expect(cloud.listRecords(null, 1)).rejects.toThrow(ConnectionError);
  });

  test("rejects with the server's error for another user's records", async () => {
    const { services } = await connectPhone();
    await expect(services.syncDatabase.openRecords("other-user").getHead()).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("reads back every field of a write", async () => {
    const { cloud } = await connectPhone();
    const write = { id: HEAD_RECORD_ID, kind: "head", payload: "{}", metadata: '{"version":2,"stamp":1}' };
    await cloud.commitRecords({ expectedHeadPayload: null, writes: [write] });
    expect(await cloud.listRecords(null, 1)).toMatchObject([write]);
  });

  test("accepts one of two parallel commits that expect the same head", async () => {
    const { first, second } = await connectSyncedPhones();
    const expectedHeadPayload = (await first.cloud.getHead()).payload;
    const results = await Promise.all(
      [first, second].map(({ cloud }, index) =>
        cloud.commitRecords({
          expectedHeadPayload,
          writes: [{ id: HEAD_RECORD_ID, kind: "head", payload: `${index}` }],
        }),
      ),
    );
    expect(results.sort()).toEqual([false, true]);
  });
});

describe("two real clients", () => {
  test("a phone whose clock is years behind stamps its changes with the server's time", async () => {
    const { second } = await connectSyncedPhones();
    const startMs = (await second.cloud.getHead()).updatedAt.seconds * 1000;
    const stamp = createStamp(second.stores, second.services.clock);
    expect([stamp >= startMs, stamp <= Date.now()]).toEqual([true, true]);
  });

  async function saveWeightOffline() {
    const { first, second } = await connectSyncedPhones();
    await disableNetwork(first.firestore);
    await first.setOnline(false);
    await first.saveWeight(DATE, 69.5);
    await second.syncNow();
    return { first, second };
  }

  test("acceptance 12: an offline weigh-in is saved on its own phone only", async () => {
    const { first, second } = await saveWeightOffline();
    expect([first.getWeights(), second.getWeights()]).toEqual([{ [DATE]: 69.5 }, {}]);
  });

  test("acceptance 12: an offline weigh-in reaches the other phone once the connection returns", async () => {
    const { first, second } = await saveWeightOffline();
    await enableNetwork(first.firestore);
    await first.setOnline(true);
    await second.syncNow();
    expect(second.getWeights()).toEqual({ [DATE]: 69.5 });
  });

  test("the later of two offline weigh-ins is kept, although the earlier one arrives last", async () => {
    const { first, second } = await connectSyncedPhones();
    await first.setOnline(false);
    await second.setOnline(false);
    await first.saveWeight(DATE, 81.7);
    second.services.clock.setTime("2020-01-01T12:05");
    await second.saveWeight(DATE, 81.2);
    await second.setOnline(true);
    await first.setOnline(true);
    expect(first.getWeights()).toEqual({ [DATE]: 81.2 });
  });

  test("an offline move and another phone's amount merge into one entry", async () => {
    const { first, second } = await connectSyncedPhones({ foodEntries: [createTestEntry()] });
    await first.setOnline(false);
    await first.editItem(createFoodEntryStore, { date: DATE });
    await second.editItem(createFoodEntryStore, { grams: 300 });
    await first.setOnline(true);
    await second.syncNow();
    expect(second.listItems(createFoodEntryStore)).toMatchObject([{ date: DATE, grams: 300 }]);
  });

  test("an item of the current format is not migrated again on the other phone", async () => {
    const { first, second } = await connectSyncedPhones({
      profile: { unit: "st", heightUnit: "ft", energyUnit: "kJ" },
    });
    expect(second.listItems(createProfileStore)).toEqual(first.listItems(createProfileStore));
  });

  test("an imported food with the longest Thai name reaches the other phone", async () => {
    const { first, second } = await connectSyncedPhones();
    const name = "ก".repeat(MAX_FOOD_NAME_LENGTH);
    const food = { ...createTestFood(name, { kcal: 130 }), foodKey: createImportedFoodKey(name) };
    first.stores.getStore(createOwnFoodStore).getState().saveItems([food]);
    for (const phone of [first, second]) await phone.syncNow();
    expect(second.listItems(createOwnFoodStore)).toMatchObject([{ name }]);
  });

  test("converge after simultaneous edits and a deletion", async () => {
    const { first, second } = await connectSyncedPhones({ weights: { [DATE]: 70, [OTHER_DATE]: 71 } });
    await Promise.all([first.saveWeight(DATE, 80), second.saveWeight(DATE, 90), second.deleteWeight(OTHER_DATE)]);
    for (const phone of [first, second, first]) await phone.syncNow();
    expect(second.listItems()).toEqual(first.listItems());
    expect([{ [DATE]: 80 }, { [DATE]: 90 }]).toContainEqual(first.getWeights());
  });

  test("a first sync of 1,000 items writes each once and reads each once", async () => {
    const first = await connectPhone({ account: { weights: createWeightHistory(997) } });
    const second = await connectPhone({ userId: first.userId });
    expect(await first.measureUsage(() => first.setMode("on"))).toEqual({ readCount: 25, writeCount: 1006 });
    expect(await second.measureUsage(() => second.setMode("on"))).toEqual({ readCount: 1004, writeCount: 0 });
    expect(second.listItems()).toEqual(first.listItems());
  });

  test("a page that ends inside a commit skips no record", async () => {
    const { first, second } = await connectSyncedPhones();
    await first.saveWeight(DATE, 70);
    await first.saveEntries(Array.from({ length: 250 }, () => createTestEntry()));
    await second.syncNow();
    expect(second.listItems()).toEqual(first.listItems());
  });

  test("a day of 6 launches, a weigh-in and 4 meals of 3 foods costs 26 reads and 18 writes", async () => {
    const { first } = await connectSyncedPhones({ weights: createWeightHistory(30) });
    const usage = await first.measureUsage(async () => {
      for (let launchIndex = 0; launchIndex < 6; launchIndex++) {
        first.restartApp();
        await first.waitUntilIdle();
        if (launchIndex === 0) await first.saveWeight(DATE, 69);
        else if (launchIndex <= 4) await first.saveEntries(Array.from({ length: 3 }, () => createTestEntry()));
      }
    });
    expect(usage).toEqual({ readCount: 26, writeCount: 18 });
  });

  test("deleting the cloud copy leaves no record and turns the other phone's sync off", async () => {
    const { first, second } = await connectSyncedPhones({ weights: createWeightHistory(250) });
    await first.setMode("deleting");
    await second.saveWeight(DATE, 68);
    expect([await first.cloud.countRecords(null), second.getMode()]).toEqual([0, "off"]);
  });

  test("a second phone cannot create a cloud copy after the account is deleted", async () => {
    const { first, second } = await connectSyncedPhones();
    await first.services.cloudFunctions.callFunction(deleteAccountContract, {}, { timeoutMs: 120_000 });
    const commit = { expectedHeadPayload: null, writes: [{ id: HEAD_RECORD_ID, kind: "head", payload: "{}" }] };
    await expect(second.cloud.commitRecords(commit)).rejects.toHaveProperty("code", "permission-denied");
  });
});
