import { createFoodEntryStore } from "@/entities/food";
import { updateReplica } from "@/entities/sync";
import { ConnectionError } from "@/shared/services";

import { createTestEntry } from "../../../../test/foodFixtures";
import { createWeighIn, getCloudWeights, listCloudRecords, writeCloudRecord } from "../../../../test/syncFixtures";
import { startPhone, startSyncedPhones } from "./syncPhones";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";
const WEIGHTS = { [DATE]: 70, [OTHER_DATE]: 71 };
const RECORD_ID = `weighIns:2027:${DATE}`;

afterEach(() => jest.useRealTimers());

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
  second.getStorage().remove("weighIns/2027");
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
    await first.saveEntries([createTestEntry({ note: "米".repeat(50_000) })]);
    await first.saveWeight(DATE, 70);
    expect([first.getPendingCount(), first.notifications]).toEqual([1, ["failed"]]);
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70 });
  });

  test("an item of 100 KB reaches the other phone", async () => {
    const { first, second } = await startSyncedPhones();
    const entries = [createTestEntry({ note: "x".repeat(100_000) })];
    await first.saveEntries(entries);
    await second.syncNow();
    expect(second.listItems(createFoodEntryStore)).toEqual(entries);
  });

  test.each(["getHead", "listRecords", "commitRecords"])(
    "%s without a reply times out and is retried",
    async methodName => {
      jest.useFakeTimers();
      const { server, first, second } = await startSyncedPhones();
      await second.saveWeight(OTHER_DATE, 71);
      first.services.syncDatabase.onReply = name => name === methodName && new Promise(() => undefined);
      void first.saveWeight(DATE, 70);
      await jest.advanceTimersByTimeAsync(0);
      first.services.syncDatabase.onReply = null;

      await jest.advanceTimersByTimeAsync(62_000);
      expect([first.getStatus(), first.getWeights(), getCloudWeights(server)]).toEqual(["succeeded", WEIGHTS, WEIGHTS]);
    },
  );

  test("a reconnection resets the retry delay", async () => {
    jest.useFakeTimers();
    const { server, first } = await startSyncedPhones();
    server.isRefusingWrites = true;
    await first.saveWeight(DATE, 70);
    await jest.advanceTimersByTimeAsync(600_000);
    await first.setOnline(false);
    await first.setOnline(true);
    server.isRefusingWrites = false;

    await jest.advanceTimersByTimeAsync(2000);
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70 });
  });

  async function saveWeightWithTimeout() {
    jest.useFakeTimers();
    const { server, first } = await startSyncedPhones();
    first.services.syncDatabase.onReply = jest.fn().mockRejectedValueOnce(new ConnectionError("timeout"));
    await first.saveWeight(DATE, 70);
    return { server, first };
  }

  test("a run that times out uploads nothing", async () => {
    const { server } = await saveWeightWithTimeout();
    expect(getCloudWeights(server)).toEqual({});
  });

  test("a timeout is retried without a notification", async () => {
    const { server, first } = await saveWeightWithTimeout();
    await jest.advanceTimersByTimeAsync(2000);
    expect([getCloudWeights(server), first.notifications]).toEqual([{ [DATE]: 70 }, []]);
  });
});
