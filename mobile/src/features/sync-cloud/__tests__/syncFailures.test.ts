import { ConnectionError } from "@/shared/services";

import { createTestEntry } from "../../../../test/foodFixtures";
import { createWeighIn, getCloudWeights, listCloudRecords, writeCloudRecord } from "../../../../test/syncFixtures";
import { requestFullDownload } from "../model/syncActions";
import { updateReplica } from "../model/syncStateStore";
import { startPhone, startSyncedPhones } from "./syncPhones";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";
const WEIGHTS = { [DATE]: 70, [OTHER_DATE]: 71 };
const RECORD_ID = `weighIns:2027:${DATE}`;

function getStorage(phone) {
  return phone.services.storageProvider.openStorage("account-user-1");
}

function corruptRecord(phone, key) {
  getStorage(phone).set(key, "{");
  phone.restartApp();
}

afterEach(() => jest.useRealTimers());

describe("local failures", () => {
  test("a save is uploaded when the app is killed directly after the store's write", async () => {
    const { server, first } = await startSyncedPhones();
    const { set } = getStorage(first);
    getStorage(first).set = (key, value) => {
      set(key, value);
      if (key === "weighIns/2027") throw new Error("killed");
    };
    expect(() => first.saveWeight(DATE, 70)).toThrow("killed");
    first.restartApp();
    await first.waitUntilIdle();
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70 });
  });

  test("an unreadable partition deletes nothing in the cloud", async () => {
    const { server, first } = await startSyncedPhones({ weights: WEIGHTS });
    corruptRecord(first, "weighIns/2027");
    await first.saveWeight("2027-01-07", 72);
    expect(getCloudWeights(server)).toEqual({ ...WEIGHTS, "2027-01-07": 72 });
  });

  test("a pending save in an unreadable partition is restored from the cloud", async () => {
    const { server, first } = await startSyncedPhones({ weights: WEIGHTS });
    await first.setOnline(false);
    await first.saveWeight(DATE, 75);
    corruptRecord(first, "weighIns/2027");
    await first.setOnline(true);
    expect([getCloudWeights(server), first.getWeights()]).toEqual([WEIGHTS, WEIGHTS]);
  });

  test("a full download restores an unreadable partition", async () => {
    const { first } = await startSyncedPhones({ weights: WEIGHTS });
    corruptRecord(first, "weighIns/2027");
    requestFullDownload(first.stores);
    await first.waitUntilIdle();
    expect(first.getWeights()).toEqual(WEIGHTS);
  });
});

describe.each([
  ["invalid JSON", { id: RECORD_ID, kind: "weighIns", payload: "{" }],
  [
    "an unknown source",
    { id: RECORD_ID, kind: "weighIns", payload: JSON.stringify({ ...createWeighIn(DATE), source: "scale" }) },
  ],
  ["another record's item", { id: RECORD_ID, kind: "weighIns", payload: JSON.stringify(createWeighIn("2027-01-01")) }],
  ["an unknown kind", { id: "workouts:all:1", kind: "workouts", payload: "{}" }],
])("a record with %s", (_, record) => {
  test("is skipped and reported, and later records still arrive", async () => {
    const { server, first, second } = await startSyncedPhones();
    writeCloudRecord(server, record);
    await first.saveWeight(OTHER_DATE, 71);
    await second.syncNow();
    expect(second.getWeights()).toEqual({ [OTHER_DATE]: 71 });
    expect(second.services.crashReporter.calls.map(([, error]) => error.name)).toEqual(["UnreadableSyncRecordError"]);
  });

  test("survives another phone's first sync", async () => {
    const { server } = await startSyncedPhones();
    writeCloudRecord(server, record);
    await startPhone(server, { weights: WEIGHTS }).setMode("on");
    expect(listCloudRecords(server)).toContainEqual(expect.objectContaining(record));
  });
});

test("an app update downloads the records that the previous version skipped", async () => {
  const { second } = await startSyncedPhones({ weights: WEIGHTS });
  getStorage(second).remove("weighIns/2027");
  updateReplica(second.stores, { skippedInVersion: "0.0.1" });
  second.restartApp();
  await second.waitUntilIdle();
  expect(second.getWeights()).toEqual(WEIGHTS);
});

describe("failed uploads", () => {
  test("a refused write stays pending with one notification, also across restarts", async () => {
    const { server, first } = await startSyncedPhones();
    server.isRefusingWrites = true;
    await first.saveWeight(DATE, 70);
    first.restartApp();
    await first.syncNow();
    expect([first.getPendingCount(), first.notifications]).toEqual([1, ["failed"]]);
  });

  test("a refused write is uploaded once the server accepts it", async () => {
    const { server, first } = await startSyncedPhones();
    server.isRefusingWrites = true;
    await first.saveWeight(DATE, 70);
    server.isRefusingWrites = false;
    await first.syncNow();
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70 });
  });

  test("an oversized item stays pending without blocking others", async () => {
    const { server, first } = await startSyncedPhones();
    await first.saveEntries([createTestEntry({ note: "米".repeat(6000) })]);
    await first.saveWeight(DATE, 70);
    expect([first.getPendingCount(), first.notifications]).toEqual([1, ["failed"]]);
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70 });
  });

  test("a timeout is retried without a notification", async () => {
    jest.useFakeTimers();
    const { server, first } = await startSyncedPhones();
    first.services.syncDatabase.onReply = jest.fn().mockRejectedValueOnce(new ConnectionError("timeout"));
    await first.saveWeight(DATE, 70);
    expect(getCloudWeights(server)).toEqual({});

    await jest.advanceTimersByTimeAsync(2000);
    expect([getCloudWeights(server), first.notifications]).toEqual([{ [DATE]: 70 }, []]);
  });
});
