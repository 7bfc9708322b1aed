import { createFoodEntryStore } from "@/entities/food";
import { createWeighInStore } from "@/entities/weight";

import { createTestAccount } from "../../../../test/createTestAccount";
import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createTestEntry } from "../../../../test/foodFixtures";
import {
  createSyncServices,
  createWeighIn,
  disconnectAfterReplies,
  startSyncPhone,
} from "../../../../test/syncFixtures";
import { setSyncMode } from "../model/syncActions";

const DATES = ["2025-12-31", "2026-01-01", "2026-01-02"];
const ENTRIES = DATES.map((date, index) => createTestEntry({ id: `entry-${index}`, date }));
const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [-365 * DAY_MS, 0, 3 * DAY_MS];
const STEP_DURATION_MS = 60_000;

class InjectedStorageError extends Error {}

/** Makes writes fail while the disk is full, and from a kill until the restart. */
function injectStorageFaults(phone) {
  const storage = phone.getStorage();
  for (const methodName of ["set", "remove"]) {
    const write = storage[methodName];
    storage[methodName] = (...parameters) => {
      const isKilled = --phone.writeCountUntilKill < 0;
      if (isKilled || (phone.isDiskFull && methodName === "set")) throw new InjectedStorageError();
      write(...parameters);
    };
  }
}

function startPhone(server, clockErrorMs, account?) {
  const services = createSyncServices(server);
  if (account) createTestAccount({ services, ...account });
  services.clock.getTimeMs = () => server.timeMs + phone.clockErrorMs;
  services.serverClock.fetchTimeMs = async () => server.timeMs;
  const phone = Object.assign(startSyncPhone(services), {
    clockErrorMs,
    writeCountUntilKill: Infinity,
    deletedDates: new Set(),
  });
  injectStorageFaults(phone);
  return phone;
}

function restartApp(phone) {
  phone.writeCountUntilKill = Infinity;
  phone.restartApp();
}

/** Returns each value on `phone` by its register: a date for a weight, or `{id}.{field}` for a food entry. */
export function readRegisters(phone) {
  const entryRegisters = phone.listItems(createFoodEntryStore).flatMap(({ id, grams, date }) => [
    [`${id}.grams`, grams],
    [`${id}.date`, date],
  ]);
  return { ...phone.getWeights(), ...Object.fromEntries(entryRegisters) };
}

function changeEntry(phone, itemIndex, fieldName, value) {
  const entry = phone.listItems(createFoodEntryStore).find(({ id }) => id === ENTRIES[itemIndex].id);
  if (entry === undefined || entry[fieldName] === value) return undefined;
  const savedItems = value === undefined ? [] : [{ ...entry, [fieldName]: value }];
  phone.stores
    .getStore(createFoodEntryStore)
    .getState()
    .changeItems({ savedItems, deletedItems: [entry] });
  return { itemId: entry.id, register: `${entry.id}.${fieldName}`, value };
}

function changeWeight(phone, date, value) {
  const weighInState = phone.stores.getStore(createWeighInStore).getState();
  if (value !== undefined) weighInState.saveItems([createWeighIn(date, value)]);
  else if (date in phone.getWeights()) weighInState.deleteItems([createWeighIn(date)]);
  else return undefined;
  if (value === undefined) phone.deletedDates.add(date);
  return { itemId: date, register: date, value };
}

/** Each returns the user's edit, or undefined if there was nothing to change. A deletion has no value. */
export const EDITS = {
  saveWeight: (phone, { itemIndex, uniqueValue }) => changeWeight(phone, DATES[itemIndex], uniqueValue),
  deleteWeight: (phone, { itemIndex }) => changeWeight(phone, DATES[itemIndex], undefined),
  changeGrams: (phone, { itemIndex, uniqueValue }) => changeEntry(phone, itemIndex, "grams", uniqueValue),
  moveEntry: (phone, { itemIndex, amount }) => changeEntry(phone, itemIndex, "date", DATES[amount % DATES.length]),
  deleteEntry: phone => changeEntry(phone, 0, "grams", undefined),
};

export const EVENTS = {
  fillWeight: (phone, { itemIndex, uniqueValue }) => {
    const date = DATES[itemIndex];
    if (date in phone.getWeights() || phone.deletedDates.has(date)) return;
    phone.stores
      .getStore(createWeighInStore)
      .getState()
      .saveItems([{ ...createWeighIn(date, uniqueValue), source: "health" }]);
  },
  toggleNetwork: ({ services }) => services.network.setOnline(!services.network.isOnline()),
  toggleSync: (phone, { amount }) => {
    const offMode = amount === 0 ? "deleting" : "off";
    if (phone.getMode() !== "deleting") setSyncMode(phone.stores, phone.getMode() === "on" ? offMode : "on");
  },
  toggleFullDisk: phone => (phone.isDiskFull = !phone.isDiskFull),
  loseReply: ({ services }) => disconnectAfterReplies(services, "commitRecords", 0),
  killApp: (phone, { amount }) => (phone.writeCountUntilKill = amount),
  restartApp,
  changeClock: (phone, { amount }) => (phone.clockErrorMs = (amount - 10) * 30 * DAY_MS),
};

/** Returns the edit that `step` saved, with the value that the user saw before it. */
function runStep(phone, step) {
  if (phone.writeCountUntilKill < 0) restartApp(phone);
  const previousValues = readRegisters(phone);
  try {
    EVENTS[step.actionName]?.(phone, step);
    const edit = EDITS[step.actionName]?.(phone, step);
    return edit && { ...edit, replacedValue: previousValues[edit.register] };
  } catch (error) {
    if (!(error instanceof InjectedStorageError)) throw error;
  }
}

/**
 * Clears every fault. Detecting a deleted copy, joining the new one and exchanging repairs each take one sync round.
 */
async function recoverPhones(phones) {
  for (const phone of phones) {
    phone.isDiskFull = false;
    phone.services.syncDatabase.onReply = null;
    restartApp(phone);
    await phone.setOnline(true);
  }
  for (let roundIndex = 0; roundIndex < 4; roundIndex++) {
    for (const phone of phones) await phone.setMode("on");
  }
}

/** Runs `steps` on three phones, syncs them, and adds a fourth that holds only what the cloud has. */
export async function runSimulation(steps) {
  const server = createFakeSyncServer();
  const phones = CLOCK_ERRORS_MS.map((errorMs, index) =>
    startPhone(server, errorMs, index === 0 && { foodEntries: ENTRIES }),
  );
  for (const phone of phones) await phone.setMode("on");

  const edits = [];
  for (const [index, step] of steps.entries()) {
    server.timeMs += STEP_DURATION_MS;
    edits.push(runStep(phones[step.phoneIndex], { ...step, uniqueValue: 40 + index }));
    // A short wait starts the next step while requests are in flight.
    for (let count = 0; count < step.microtaskCount; count++) await null;
  }

  await recoverPhones(phones);
  phones.push(startPhone(server, 0));
  await phones.at(-1).setMode("on");
  phones.forEach(phone => phone.stopApp());
  const reportedErrors = phones.flatMap(({ services }) => services.crashReporter.calls.map(([, error]) => error));
  const unexpectedErrors = reportedErrors.filter(error => !(error instanceof InjectedStorageError));
  return { phones, edits: edits.filter(Boolean), unexpectedErrors };
}
