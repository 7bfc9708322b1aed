import { createFoodEntryStore, createOwnFoodStore } from "@/entities/food";
import { createProfileStore } from "@/entities/profile";

import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createTestEntry } from "../../../../test/foodFixtures";
import { createWeighIn, getCloudWeights, listCloudItems, writeCloudRecord } from "../../../../test/syncFixtures";
import { startOfflinePhones, startPhone, startSyncedPhones, syncInOrder } from "./syncPhones";
// Written by app version 1.0: a phone with two unsent saves and an unsent deletion, and its cloud copy. Never edit it.
import syncVersion1 from "./syncVersion1.json";

const DATE = "2027-01-05";
const ENTRY = createTestEntry();
const PROFILE = { unit: "kg", sex: "f", birthYear: 1997, heightCm: 165, activity: 2 };

function loadCloudCopy() {
  const server = createFakeSyncServer();
  server.timeMs = syncVersion1.cloudRecords[0].updatedAt.seconds * 1000;
  server.getCollection("user-1").commitRecords({ expectedHeadPayload: null, writes: syncVersion1.cloudRecords });
  return server;
}

function startUpgradedPhone(server) {
  const phone = startPhone(server);
  Object.entries(syncVersion1.storage).forEach(([key, record]) => phone.getStorage().set(key, JSON.stringify(record)));
  phone.restartApp();
  return phone;
}

function createEntryRecord(entry) {
  return { id: `foodEntries:${entry.date}:${entry.id}`, kind: "foodEntries", payload: JSON.stringify(entry) };
}

describe("data written by version 1.0", () => {
  test("a cloud copy is restored whole, without a write", async () => {
    const phone = startPhone(loadCloudCopy());
    const { writeCount } = await phone.measureUsage(() => phone.setMode("on"));
    expect(phone.getWeights()).toEqual({ "2026-12-31": 72, "2027-01-04": 71, "2027-01-05": 70 });
    expect([phone.listItems().length, writeCount, phone.services.crashReporter.calls]).toEqual([8, 0, []]);
  });

  test("an upgraded phone stays on and uploads only its three unsent changes", async () => {
    const server = loadCloudCopy();
    const phone = startUpgradedPhone(server);
    const { writeCount } = await phone.measureUsage(phone.waitUntilIdle);
    const expectedWeights = { "2026-12-31": 72, "2027-01-05": 69.8, "2027-01-06": 69.5 };
    expect([phone.getWeights(), getCloudWeights(server), writeCount]).toEqual([expectedWeights, expectedWeights, 4]);
  });

  test("a field that the phone stripped before its upgrade survives its first edit", async () => {
    const server = loadCloudCopy();
    const otherPhone = startPhone(server);
    await otherPhone.setMode("on");
    await otherPhone.editItem(createOwnFoodStore, { isUncooked: true });
    await startUpgradedPhone(server).editItem(createOwnFoodStore, { name: "Stew" });
    await otherPhone.syncNow();
    expect(otherPhone.listItems(createOwnFoodStore)).toMatchObject([{ name: "Stew", isUncooked: true }]);
  });
});

describe("while another phone runs version 1.0", () => {
  test("its edit is merged with an unsent edit of another field", async () => {
    const { server, first, second } = await startOfflinePhones();
    await first.editItem(createProfileStore, { activity: 4 });
    server.timeMs = new Date("2027-01-07T15:00").getTime();
    writeCloudRecord(server, {
      id: "profile:current:current",
      kind: "profile",
      payload: JSON.stringify({ ...PROFILE, heightCm: 180 }),
    });
    await syncInOrder(second, first);
    expect(second.listItems(createProfileStore)).toMatchObject([{ activity: 4, heightCm: 180 }]);
  });

  test("its edit of a moved entry leaves one entry in the cloud", async () => {
    const { server, first } = await startSyncedPhones({ foodEntries: [ENTRY] });
    await first.editItem(createFoodEntryStore, { date: DATE });
    writeCloudRecord(server, createEntryRecord({ ...ENTRY, grams: 200 }));
    await first.syncNow();
    expect(listCloudItems(server, "foodEntries")).toMatchObject([{ grams: 200 }]);
  });

  test("its edit after a move does not hide the move from a third phone", async () => {
    const { server, first, second } = await startSyncedPhones({ foodEntries: [ENTRY] });
    const editedEntry = { ...ENTRY, date: DATE, grams: 200 };
    await first.editItem(createFoodEntryStore, { date: DATE });
    writeCloudRecord(server, createEntryRecord(editedEntry));
    await second.syncNow();
    expect(second.listItems(createFoodEntryStore)).toEqual([editedEntry]);
  });

  test("its move, which changes the id, and a later unsent edit leave one entry", async () => {
    const { server, first } = await startOfflinePhones({ foodEntries: [ENTRY] });
    const movedEntry = { ...ENTRY, id: "moved", date: DATE };
    writeCloudRecord(server, createEntryRecord(movedEntry), { ...createEntryRecord(ENTRY), payload: null });
    await first.editItem(createFoodEntryStore, { grams: 200 });
    await first.setOnline(true);
    expect([first.listItems(createFoodEntryStore), listCloudItems(server, "foodEntries")]).toEqual([
      [movedEntry],
      [movedEntry],
    ]);
  });

  test("its move of a moved entry also outranks a third phone's later edit", async () => {
    const { server, first, second } = await startOfflinePhones({ foodEntries: [ENTRY] });
    const movedEntry = { ...ENTRY, id: "moved" };
    await first.editItem(createFoodEntryStore, { date: DATE });
    await first.setOnline(true);
    writeCloudRecord(server, createEntryRecord(movedEntry), {
      ...createEntryRecord({ ...ENTRY, date: DATE }),
      payload: null,
    });
    await second.editItem(createFoodEntryStore, { grams: 200 });
    await syncInOrder(first, second);
    expect(listCloudItems(server, "foodEntries")).toEqual([movedEntry]);
  });

  test("its health store reading does not replace the user's weight", async () => {
    const { server, first } = await startSyncedPhones({ weights: { [DATE]: 70 } });
    const payload = JSON.stringify({ ...createWeighIn(DATE, 73.4), source: "health" });
    writeCloudRecord(server, { id: `weighIns:2027:${DATE}`, kind: "weighIns", payload });
    await first.syncNow();
    expect(getCloudWeights(server)).toEqual({ [DATE]: 70 });
  });
});
