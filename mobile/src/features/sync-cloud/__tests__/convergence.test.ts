import fc from "fast-check";

import { createFoodEntryStore, createOwnFoodStore } from "@/entities/food";
import { createWeighInStore } from "@/entities/weight";

import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import {
  createSyncServices,
  createWeighIn,
  disconnectAfterReplies,
  startSyncPhone,
} from "../../../../test/syncFixtures";
import { setSyncMode } from "../model/syncActions";
import { createRecordId, findCollection, findItem, parseRecordId } from "../model/syncedCollections";

const DATES = ["2025-12-31", "2026-01-01", "2026-01-02"];
const CLOCK_TIMES = ["2026-01-07T12:30", "2027-01-07T12:30"];
/** The app was killed during the edit, so the phones must agree on the item but no version is required. */
const INTERRUPTED_EDIT = Symbol("interrupted edit");

const ITEM_KINDS = [
  [createWeighInStore, (date, value, createdAt) => ({ ...createWeighIn(date, value), createdAt })],
  [createFoodEntryStore, (date, value, createdAt) => createTestEntry({ id: date, date, grams: value, createdAt })],
  [createOwnFoodStore, (date, value) => createTestFood(date, { kcal: value })],
];

const editArbitrary = fc.record({
  type: fc.constantFrom("saveItems", "saveItems", "deleteItems"),
  kindIndex: fc.nat(ITEM_KINDS.length - 1),
  date: fc.constantFrom(...DATES),
  value: fc.integer({ min: 40, max: 140 }),
});
const eventArbitrary = fc.record({
  type: fc.constantFrom("toggleNetwork", "toggleNetwork", "toggleSync", "restartApp", "loseReply", "killApp"),
  writeCount: fc.nat(6),
});
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof({ arbitrary: editArbitrary, weight: 3 }, { arbitrary: eventArbitrary, weight: 2 }),
  // A short wait starts the next step while requests are in flight.
  microtaskCount: fc.nat(60),
});

/** Makes every storage write after the next `writeCount` fail, until the app restarts. */
function killAfterWrites(phone, writeCount) {
  const storage = phone.services.storageProvider.openStorage("account-user-1");
  phone.restoreStorage?.();
  const { set, remove } = storage;
  const guardWrite =
    write =>
    (...parameters) => {
      phone.isKilled ||= writeCount-- === 0;
      if (phone.isKilled) throw new Error("killed");
      write(...parameters);
    };
  Object.assign(storage, { set: guardWrite(set), remove: guardWrite(remove) });
  phone.restoreStorage = () => Object.assign(storage, { set, remove });
}

function restartApp(phone) {
  phone.restoreStorage?.();
  phone.isKilled = false;
  phone.restartApp();
}

function readItem({ stores }, recordId) {
  const address = parseRecordId(recordId);
  return findItem(findCollection(stores, address.kind), address) ?? null;
}

function editItem(phone, { type, kindIndex, date, value }) {
  const [createStore, createItem] = ITEM_KINDS[kindIndex];
  const collection = phone.stores.getStore(createStore).getState();
  const item = createItem(date, value, phone.services.clock.getTimeMs());
  const recordId = createRecordId(collection, item);
  phone.lastEdits.set(recordId, INTERRUPTED_EDIT);
  collection[type]([item]);
  phone.lastEdits.set(recordId, type === "saveItems" ? item : null);
}

const ACTIONS = {
  saveItems: editItem,
  deleteItems: editItem,
  toggleNetwork: ({ services }) => services.network.setOnline(!services.network.isOnline()),
  toggleSync: phone => setSyncMode(phone.stores, phone.getMode() === "on" ? "off" : "on"),
  restartApp,
  loseReply: ({ services }) => disconnectAfterReplies(services, "commitRecords", 0),
  killApp: (phone, { writeCount }) => killAfterWrites(phone, writeCount),
};

async function runStep(phone, { action, microtaskCount }) {
  if (phone.isKilled) restartApp(phone);
  try {
    ACTIONS[action.type](phone, action);
  } catch (error) {
    if (!phone.isKilled) throw error;
  }
  for (let index = 0; index < microtaskCount; index++) await null;
}

async function reconnectPhone(phone) {
  phone.services.syncDatabase.onReply = null;
  restartApp(phone);
  phone.services.network.setOnline(true);
  await phone.setMode("on");
}

test("two phones with clocks a year apart converge on each item's last edit from one of them", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: "max" }), async steps => {
    const server = createFakeSyncServer();
    const phones = CLOCK_TIMES.map(time =>
      Object.assign(startSyncPhone(createSyncServices(server, { time })), { lastEdits: new Map() }),
    );
    const newPhone = startSyncPhone(createSyncServices(server));
    for (const phone of phones) await phone.setMode("on");

    for (const step of steps) await runStep(phones[step.phoneIndex], step);
    for (const phone of [...phones, phones[0], newPhone]) await reconnectPhone(phone);
    [...phones, newPhone].forEach(phone => phone.stopApp());

    for (const phone of phones) {
      expect(phone.listItems()).toEqual(newPhone.listItems());
      expect(phone.getPendingCount()).toBe(0);
      for (const recordId of phone.lastEdits.keys()) {
        const candidates = phones.map(({ lastEdits }) => lastEdits.get(recordId));
        if (!candidates.includes(INTERRUPTED_EDIT)) expect(candidates).toContainEqual(readItem(phone, recordId));
      }
    }
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 500 });
});
