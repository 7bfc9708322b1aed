import { createOwnFoodStore, createSavedMealStore } from "@/entities/food";
import { getSyncState } from "@/entities/sync";

import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import { RICE_BOWL, USUAL_BREAKFAST } from "../../../../test/recipeFixtures";
import {
  createWeightHistory,
  disconnectAfterReplies,
  getCloudWeights,
  listCloudRecords,
} from "../../../../test/syncFixtures";
import { createSyncRunStore } from "../model/syncRunStore";
import { startPhone, startSyncedPhones } from "./syncPhones";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";

function recordProgress(phone, phase) {
  const labels = new Set();
  phone.stores.getStore(createSyncRunStore).subscribe(({ progress }) => {
    if (progress?.phase === phase) labels.add(`${progress.doneCount}/${progress.totalCount}`);
  });
  return labels;
}

function isCopyIncomplete({ stores }) {
  return getSyncState(stores).replica.isCopyIncomplete;
}

describe("first sync", () => {
  test("sends no request until sync is turned on", async () => {
    const phone = startPhone(createFakeSyncServer(), {});
    expect(await phone.measureUsage(() => phone.saveWeight(DATE, 70))).toEqual({ readCount: 0, writeCount: 0 });
  });

  test("copies every kind of item to an empty phone", async () => {
    const { server, first, second } = await startSyncedPhones({
      weights: { [DATE]: 70 },
      foodEntries: [createTestEntry()],
    });
    first.stores
      .getStore(createOwnFoodStore)
      .getState()
      .saveItems([createTestFood("50% oat/rye: crème"), RICE_BOWL]);
    first.stores.getStore(createSavedMealStore).getState().saveItems([USUAL_BREAKFAST]);
    await first.waitUntilIdle();
    await second.syncNow();

    expect(second.listItems()).toEqual(first.listItems());
    const kinds = listCloudRecords(server).map(({ kind }) => kind);
    expect(kinds.sort()).toEqual([
      "foodEntries",
      "head",
      "ownFoods",
      "ownFoods",
      "plans",
      "profile",
      "savedMeals",
      "targets",
      "weighIns",
    ]);
  });

  test("writes nothing from an empty phone", async () => {
    const { server } = await startSyncedPhones({ weights: { [DATE]: 70 } });
    const records = listCloudRecords(server);
    await startPhone(server).setMode("on");
    expect(listCloudRecords(server)).toEqual(records);
  });

  test("adds a separately onboarded phone's items without replacing any record", async () => {
    const { server } = await startSyncedPhones({ weights: { [DATE]: 70 } });
    const itemRecords = listCloudRecords(server).filter(({ kind }) => kind !== "head");
    const phone = startPhone(server, { profile: { heightCm: 190 }, weights: { [DATE]: 90, [OTHER_DATE]: 91 } });
    await phone.setMode("on");

    expect(listCloudRecords(server)).toEqual(expect.arrayContaining(itemRecords));
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70, [OTHER_DATE]: 91 });
    expect(phone.getWeights()).toEqual(getCloudWeights(server));
  });

  test("keeps a local item whose key has an older tombstone", async () => {
    const { server, first } = await startSyncedPhones({ weights: { [DATE]: 70 } });
    await first.deleteWeight(DATE);
    await startPhone(server, { weights: { [DATE]: 90 } }).setMode("on");
    expect(getCloudWeights(server)).toEqual({ [DATE]: 90 });
  });

  test("creates one copy when two phones turn sync on together", async () => {
    const server = createFakeSyncServer();
    const phones = [DATE, OTHER_DATE].map(date => startPhone(server, { weights: { [date]: 70 } }));
    await Promise.all(phones.map(phone => phone.setMode("on")));
    await Promise.all(phones.map(phone => phone.syncNow()));
    phones.forEach(phone => expect(phone.getWeights()).toEqual({ [DATE]: 70, [OTHER_DATE]: 70 }));
  });

  test("reports upload progress for each batch", async () => {
    const phone = startPhone(createFakeSyncServer(), { weights: createWeightHistory(497) });
    const progress = recordProgress(phone, "uploading");
    await phone.setMode("on");
    expect([...progress]).toEqual(["0/500", "200/500", "400/500"]);
  });

  test("reports download progress for each page", async () => {
    const { server } = await startSyncedPhones({ weights: createWeightHistory(497) });
    const phone = startPhone(server);
    const progress = recordProgress(phone, "downloading");
    await phone.setMode("on");
    expect([...progress]).toEqual(["200/500", "400/500"]);
  });

  test("resumes an upload after a restart", async () => {
    const server = createFakeSyncServer();
    const phone = startPhone(server, { weights: createWeightHistory(997) });
    // The first commit creates the head, so 4 of the 5 batches arrive and the reply to the fourth is lost.
    disconnectAfterReplies(phone.services, "commitRecords", 4);
    await phone.setMode("on");
    phone.restartApp();

    expect((await phone.measureUsage(() => phone.setOnline(true))).writeCount).toBe(201);
    expect(getCloudWeights(server)).toEqual(createWeightHistory(997));
  });

  async function interruptFirstUpload() {
    const server = createFakeSyncServer();
    const [oldPhone, newPhone] = [startPhone(server, { weights: createWeightHistory(997) }), startPhone(server)];
    disconnectAfterReplies(oldPhone.services, "commitRecords", 1);
    await oldPhone.setMode("on");
    await newPhone.setMode("on");
    await newPhone.saveWeight("2027-01-08", 69);
    return { oldPhone, newPhone };
  }

  test("an unfinished upload holds the newest items, and other phones see that it is unfinished", async () => {
    const { newPhone } = await interruptFirstUpload();
    expect([newPhone.getWeights()["2027-01-07"], isCopyIncomplete(newPhone)]).toEqual([70, true]);
  });

  test("other phones see that a resumed upload has finished", async () => {
    const { oldPhone, newPhone } = await interruptFirstUpload();
    await oldPhone.setOnline(true);
    await newPhone.syncNow();
    expect(isCopyIncomplete(newPhone)).toBe(false);
  });

  test("resumes a download after a restart", async () => {
    const { server } = await startSyncedPhones({ weights: createWeightHistory(997) });
    const phone = startPhone(server);
    disconnectAfterReplies(phone.services, "listRecords", 3);
    await phone.setMode("on");
    phone.restartApp();

    expect((await phone.measureUsage(() => phone.setOnline(true))).readCount).toBeLessThan(410);
    expect(phone.getWeights()).toEqual(createWeightHistory(997));
  });
});

describe("later syncs", () => {
  test("a launch after a first upload reads only the head", async () => {
    const { first } = await startSyncedPhones({ weights: createWeightHistory(500) });
    expect(await first.measureUsage(first.restartApp)).toEqual({ readCount: 1, writeCount: 0 });
  });

  test("a launch downloads only what another phone changed, and uploads nothing", async () => {
    const { first, second } = await startSyncedPhones({ weights: createWeightHistory(500) });
    await first.saveWeight(DATE, 68);
    expect(await second.measureUsage(second.restartApp)).toEqual({ readCount: 3, writeCount: 0 });
    expect(second.getWeights()[DATE]).toBe(68);
  });

  test("neither a launch nor a save lists the keys of the storage", async () => {
    const { first } = await startSyncedPhones({ weights: createWeightHistory(500) });
    const getAllKeys = jest.spyOn(first.services.storageProvider.openStorage("account-user-1"), "getAllKeys");
    first.restartApp();
    await first.waitUntilIdle();
    await first.saveEntries([createTestEntry()]);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test("returning to the foreground downloads a deletion", async () => {
    const { first, second } = await startSyncedPhones({ weights: { [DATE]: 70 } });
    second.services.appLifecycle.setState("background");
    await first.deleteWeight(DATE);
    second.services.appLifecycle.setState("active");
    await second.waitUntilIdle();
    expect(second.getWeights()).toEqual({});
  });

  test("an edit made while the item is being uploaded is uploaded too", async () => {
    const { server, first } = await startSyncedPhones();
    first.services.syncDatabase.onReply = methodName => {
      if (methodName === "commitRecords" && first.getWeights()[DATE] === 70) void first.saveWeight(DATE, 71);
    };
    await first.saveWeight(DATE, 70);
    expect(getCloudWeights(server)).toEqual({ [DATE]: 71 });
  });

  async function editWhileSyncIsOff() {
    const { server, first, second } = await startSyncedPhones({ weights: { [DATE]: 70, [OTHER_DATE]: 71 } });
    await first.setMode("off");
    await first.deleteWeight(DATE);
    await second.saveWeight(OTHER_DATE, 72);
    return { server, first };
  }

  test("a deletion is not uploaded while sync is off", async () => {
    const { server } = await editWhileSyncIsOff();
    expect(getCloudWeights(server)[DATE]).toBe(70);
  });

  test("switching sync on again exchanges only the changes made while it was off", async () => {
    const { server, first } = await editWhileSyncIsOff();
    first.restartApp();

    expect((await first.measureUsage(() => first.setMode("on"))).writeCount).toBe(2);
    expect([first.getWeights(), getCloudWeights(server)]).toEqual([{ [OTHER_DATE]: 72 }, { [OTHER_DATE]: 72 }]);
  });
});
