import { createFoodEntryStore } from "@/entities/food";
import { createProfileStore } from "@/entities/profile";
import { createTargetsStore } from "@/entities/targets";
import { createWeighInStore } from "@/entities/weight";

import { createTestEntry } from "../../../../test/foodFixtures";
import { createWeighIn, disconnectAfterReplies, listCloudItems } from "../../../../test/syncFixtures";
import { startOfflinePhones, startPhone, startSyncedPhones, syncInOrder } from "./syncPhones";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";
const ENTRY = createTestEntry();
const CUP = { label: "cup", grams: 158 };

function fillFromHealthStore(phone) {
  phone.stores
    .getStore(createWeighInStore)
    .getState()
    .saveItems([{ ...createWeighIn(DATE, 73.4), source: "health" }]);
}

describe.each([
  ["the earlier change", (first, second) => syncInOrder(first, second)],
  ["the later change", (first, second) => syncInOrder(second, first)],
])("when %s is uploaded first", (_description, syncPhones) => {
  test("changes to different fields are both kept", async () => {
    const { first, second } = await startOfflinePhones();
    await first.editItem(createProfileStore, { unit: "lb" });
    await second.editItem(createProfileStore, { heightCm: 180 });
    await syncPhones(first, second);
    for (const phone of [first, second])
      expect(phone.listItems(createProfileStore)).toMatchObject([{ unit: "lb", heightCm: 180 }]);
  });

  test("the weight entered later wins", async () => {
    const { first, second } = await startOfflinePhones();
    await first.saveWeight(DATE, 81.7);
    await second.saveWeight(DATE, 81.2);
    await syncPhones(first, second);
    expect([first.getWeights(), second.getWeights()]).toEqual([{ [DATE]: 81.2 }, { [DATE]: 81.2 }]);
  });

  test("the figures of two versions of the targets are not mixed", async () => {
    const { first, second } = await startOfflinePhones();
    await first.editItem(createTargetsStore, { kcal: 1500, carbsG: 122 });
    await second.editItem(createTargetsStore, { kcal: 2200, proteinG: 178 });
    await syncPhones(first, second);
    expect(first.listItems(createTargetsStore)).toMatchObject([{ kcal: 2200, proteinG: 178, carbsG: 247 }]);
  });

  test.each([
    ["a move and new grams", { date: DATE }, { grams: 200 }, { date: DATE, grams: 200 }],
    ["new grams and a move", { grams: 200 }, { date: DATE }, { date: DATE, grams: 200 }],
    ["two moves", { date: DATE }, { date: OTHER_DATE }, { date: OTHER_DATE }],
    ["a move and a later deletion", { date: DATE }, null, null],
    ["a deletion and a later move", null, { date: DATE }, { date: DATE }],
    ["a serving and later grams", { grams: 316, serving: CUP }, { grams: 200 }, { grams: 200 }],
    ["a swap for a calories-only item and later grams", { name: "Cake", grams: null }, { grams: 200 }, { grams: 200 }],
  ])("%s leave one food entry or none", async (_changes, firstFields, secondFields, expectedFields) => {
    const { server, first, second } = await startOfflinePhones({ foodEntries: [ENTRY] });
    const changeEntry = (phone, fields) =>
      fields ? phone.editItem(createFoodEntryStore, fields) : phone.deleteAllItems(createFoodEntryStore);
    await changeEntry(first, firstFields);
    await changeEntry(second, secondFields);

    await syncPhones(first, second);

    const expectedEntries = expectedFields ? [{ ...ENTRY, ...expectedFields }] : [];
    expect(listCloudItems(server, "foodEntries")).toEqual(expectedEntries);
    for (const phone of [first, second]) expect(phone.listItems(createFoodEntryStore)).toEqual(expectedEntries);
  });

  test("a later health store reading does not replace the user's weight", async () => {
    const { first, second } = await startOfflinePhones();
    await first.saveWeight(DATE, 70);
    fillFromHealthStore(second);
    await syncPhones(first, second);
    expect([first.getWeights(), second.getWeights()]).toEqual([{ [DATE]: 70 }, { [DATE]: 70 }]);
  });
});

test("a health store reading does not undo a deletion that its phone has already downloaded", async () => {
  const { first, second } = await startSyncedPhones();
  await first.saveWeight(DATE, 70);
  await first.deleteWeight(DATE);
  await second.syncNow();
  fillFromHealthStore(second);
  await syncInOrder(second, first);
  expect([first.getWeights(), second.getWeights()]).toEqual([{}, {}]);
});

test("undoing the deletion of a health store reading brings it back on every phone", async () => {
  const { first, second } = await startSyncedPhones();
  fillFromHealthStore(first);
  await first.deleteWeight(DATE);
  fillFromHealthStore(first);
  await syncInOrder(first, second);
  expect(second.getWeights()).toEqual({ [DATE]: 73.4 });
});

test("a save whose reply was lost does not undo a later correction", async () => {
  const { first, second } = await startSyncedPhones();
  disconnectAfterReplies(first.services, "commitRecords", 0);
  await first.saveWeight(DATE, 87);
  await second.syncNow();
  await second.saveWeight(DATE, 78);
  await syncInOrder(first, second);
  expect([first.getWeights(), second.getWeights()]).toEqual([{ [DATE]: 78 }, { [DATE]: 78 }]);
});

test("a correction wins over the value that it replaces, even if that was stamped a year ahead", async () => {
  const { first, second } = await startSyncedPhones();
  first.services.clock.setTime("2028-01-07T12:30");
  await first.saveWeight(DATE, 87);
  await second.syncNow();
  await second.saveWeight(DATE, 78);
  await syncInOrder(first, second);
  expect(first.getWeights()).toEqual({ [DATE]: 78 });
});

test("a phone whose clock is a year ahead loses against a change that was made later", async () => {
  const { server, second } = await startOfflinePhones();
  const phone = startPhone(server);
  phone.services.clock.setTime("2028-01-07T12:30");
  phone.services.serverClock.fetchTimeMs = async () => server.timeMs;
  await phone.setMode("on");
  await phone.saveWeight(DATE, 81.7);
  await second.saveWeight(DATE, 81.2);
  await syncInOrder(second, phone);
  expect(phone.getWeights()).toEqual({ [DATE]: 81.2 });
});

test("saving an entry on the date from which another phone has moved it leaves one entry", async () => {
  const { first, second } = await startSyncedPhones({ foodEntries: [ENTRY] });
  await first.editItem(createFoodEntryStore, { date: DATE });
  await second.syncNow();
  await second.saveEntries([{ ...ENTRY, grams: 200 }]);
  await first.syncNow();
  for (const phone of [first, second])
    expect(phone.listItems(createFoodEntryStore)).toEqual([{ ...ENTRY, grams: 200 }]);
});

test("an entry that two phones hold from a backup is counted once if one moved it before its first sync", async () => {
  const { server, first } = await startSyncedPhones({ foodEntries: [ENTRY] });
  const phone = startPhone(server, { foodEntries: [ENTRY] });
  await phone.editItem(createFoodEntryStore, { date: DATE });
  await phone.setMode("on");
  await first.syncNow();
  expect(first.listItems(createFoodEntryStore)).toEqual([{ ...ENTRY, date: DATE }]);
});
