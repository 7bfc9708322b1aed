import { getSyncState } from "@/entities/sync";

import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createTestEntry } from "../../../../test/foodFixtures";
import { disconnectAfterReplies, getCloudWeights } from "../../../../test/syncFixtures";
import { requestFullDownload } from "../model/syncActions";
import { startPhone, startSyncedPhones, syncInOrder } from "./syncPhones";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";
const WEIGHTS = { [DATE]: 70, [OTHER_DATE]: 71 };
const RECORD_ID = `weighIns:2027:${DATE}`;

function corruptRecord(phone, key) {
  phone.getStorage().set(key, "{");
  phone.restartApp();
}

function listFaultStatuses({ stores }) {
  return stores.faultStore
    .getState()
    .listFaults()
    .map(({ status }) => status);
}

/** Fails the test unless `write` throws ENOSPC. */
function writeOnFullDisk(phone, write) {
  const setSpy = jest.spyOn(phone.getStorage(), "set").mockImplementation(() => {
    throw new Error("ENOSPC");
  });
  expect(write).toThrow("ENOSPC");
  setSpy.mockRestore();
}

async function killAppAfterStoreWrite() {
  const { server, first } = await startSyncedPhones();
  const { set } = first.getStorage();
  first.getStorage().set = (key, value) => {
    set(key, value);
    if (key === "weighIns/2027") throw new Error("killed");
  };
  first.saveWeight(DATE, 70);
  first.getStorage().set = set;
  return { server, first };
}

test("an error directly after the store's write is reported", async () => {
  const { first } = await killAppAfterStoreWrite();
  expect(first.services.crashReporter.calls).toEqual([["reportError", new Error("killed")]]);
});

test("a save is uploaded when the app is killed directly after the store's write", async () => {
  const { server, first } = await killAppAfterStoreWrite();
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

test("a partition is restored from the cloud as soon as a read finds it unreadable", async () => {
  const { first } = await startSyncedPhones({ weights: WEIGHTS });
  corruptRecord(first, "weighIns/2027");
  await first.waitUntilIdle();
  first.getWeights();
  await first.waitUntilIdle();
  expect([first.getWeights(), listFaultStatuses(first)]).toEqual([WEIGHTS, ["restored"]]);
});

test("sync reports no success while an unreadable partition has not been downloaded", async () => {
  const { first } = await startSyncedPhones({ weights: WEIGHTS });
  corruptRecord(first, "weighIns/2027");
  await first.waitUntilIdle();
  disconnectAfterReplies(first.services, "listRecords", 0);
  first.getWeights();
  await first.waitUntilIdle();
  expect([first.getStatus(), listFaultStatuses(first)]).toEqual(["offline", ["unreadable"]]);
});

test("a partition that lost an unsent save is not called restored", async () => {
  const { first } = await startSyncedPhones({ weights: WEIGHTS });
  await first.setOnline(false);
  await first.saveWeight("2027-01-07", 72);
  corruptRecord(first, "weighIns/2027");
  await first.setOnline(true);
  expect([first.getWeights(), listFaultStatuses(first)]).toEqual([WEIGHTS, ["unreadable"]]);
});

test("a partition that the cloud never had is neither called restored nor requested again", async () => {
  const phone = startPhone(createFakeSyncServer(), { weights: WEIGHTS });
  corruptRecord(phone, "weighIns/2027");
  await phone.saveWeight("2027-01-07", 72);
  await phone.setMode("on");
  expect([listFaultStatuses(phone), (await phone.measureUsage(phone.restartApp)).readCount]).toEqual([
    ["unreadable"],
    1,
  ]);
});

test.each([
  "cloudSync/state",
  "cloudSync/hasChanges",
  `cloudSync/outbox/${RECORD_ID}`,
  "cloudSync/stamps/weighIns:2027",
])("with %s unreadable, sync stays on and uploads the pending edits", async key => {
  const { server, first } = await startSyncedPhones({ weights: WEIGHTS });
  await first.setOnline(false);
  await first.saveWeight(DATE, 75);
  await first.deleteWeight(OTHER_DATE);
  corruptRecord(first, key);
  await first.setOnline(true);
  expect([first.getMode(), getCloudWeights(server)]).toEqual(["on", { [DATE]: 75 }]);
});

async function editWithUnreadableSyncState() {
  const { server, first } = await startSyncedPhones({ weights: WEIGHTS });
  await first.setOnline(false);
  await first.saveWeight(DATE, 75);
  first.getStorage().set("cloudSync/stateMirror", "{");
  corruptRecord(first, "cloudSync/state");
  await first.setOnline(true);
  await first.deleteWeight(OTHER_DATE);
  return { server, first };
}

test("with both copies of the state unreadable, the loss is flagged", async () => {
  const { first } = await editWithUnreadableSyncState();
  expect(getSyncState(first.stores).isStateLost).toBe(true);
});

test("with both copies of the state unreadable, edits are uploaded once sync is turned on", async () => {
  const { server, first } = await editWithUnreadableSyncState();
  await first.setMode("on");
  expect(getCloudWeights(server)).toEqual({ [DATE]: 75 });
});

test("a save that fails on a full disk does not undo another phone's save", async () => {
  const { first, second } = await startSyncedPhones({ weights: { [DATE]: 70 } });
  await second.saveWeight(DATE, 71);
  writeOnFullDisk(first, () => first.saveWeight(DATE, 72));
  await syncInOrder(first, second);
  expect([first.getWeights(), second.getWeights()]).toEqual([{ [DATE]: 71 }, { [DATE]: 71 }]);
});

test("a food save that fails on a full disk downloads nothing", async () => {
  const { first } = await startSyncedPhones({ weights: WEIGHTS });
  const usage = await first.measureUsage(() => writeOnFullDisk(first, () => first.saveEntries([createTestEntry()])));
  expect(usage).toEqual({ readCount: 1, writeCount: 0 });
});
