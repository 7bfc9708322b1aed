import { SYNCED_STORES } from "@/app/syncedStores";
import { createFoodEntryStore } from "@/entities/food";
import { getSyncState } from "@/entities/sync";
import { createWeighInStore } from "@/entities/weight";
import { createSyncTask } from "@/features/sync-cloud/model/createSyncTask";
import { createOutboxStore } from "@/features/sync-cloud/model/outboxStore";
import { requestSync, setSyncMode } from "@/features/sync-cloud/model/syncActions";
import { createSyncRunStore } from "@/features/sync-cloud/model/syncRunStore";
import { addDays } from "@/shared/lib/calendarDate";
import { ConnectionError } from "@/shared/services";
import { HEAD_RECORD_ID } from "@/shared/services/syncDatabase";
import { listAllItems } from "@/shared/storage";

import { openStores } from "./createTestAccount";
import { createTestServices } from "./createTestServices";
import { createFakeSyncDatabase } from "./fakes/createFakeSyncDatabase";

// Captured at import, because screen tests run under Jest's fake timers.
const setRealImmediate = setImmediate;

export function createWeighIn(date: string, weightKg = 70) {
  return { date, weightKg, source: "manual", createdAt: 0 };
}

/** Returns weights by date for `dayCount` days up to the date of the test clock. */
export function createWeightHistory(dayCount: number) {
  return Object.fromEntries(Array.from({ length: dayCount }, (_, index) => [addDays("2027-01-07", -index), 70]));
}

/** Returns the services of a phone whose cloud is `server`. */
export function createSyncServices(server, options?) {
  const services = createTestServices(options);
  return { ...services, syncDatabase: createFakeSyncDatabase(services.network, server) };
}

export function listCloudRecords(server) {
  return server.getCollection("user-1").listRecords(null);
}

export function listCloudItems(server, kind: string) {
  const records = listCloudRecords(server).filter(record => record.kind === kind && record.payload !== null);
  return records.map(({ payload }) => JSON.parse(payload));
}

export function getCloudWeights(server) {
  return indexWeights(listCloudItems(server, "weighIns"));
}

/** Commits `records` as another phone would. App version 1.0 writes them without `metadata`. */
export function writeCloudRecord(server, ...records) {
  const collection = server.getCollection("user-1");
  const expectedHeadPayload = collection.getHead().payload;
  const payload = JSON.stringify({ ...JSON.parse(expectedHeadPayload), commitId: collection.getHead().updatedAt });
  collection.commitRecords({
    expectedHeadPayload,
    writes: [...records, { id: HEAD_RECORD_ID, kind: "head", payload }],
  });
}

function indexWeights(weighIns) {
  return Object.fromEntries(weighIns.map(({ date, weightKg }) => [date, weightKg]));
}

export function getLocalWeights(stores) {
  return indexWeights(listAllItems(stores.getStore(createWeighInStore).getState()));
}

/** Lets `replyCount` replies to `methodName` arrive, then loses the next one and takes the phone offline. */
export function disconnectAfterReplies({ syncDatabase, network }, methodName: string, replyCount: number) {
  syncDatabase.onReply = repliedMethodName => {
    if (repliedMethodName !== methodName || replyCount-- > 0) return;
    syncDatabase.onReply = null;
    network.setOnline(false);
    throw new ConnectionError(`${methodName} got no reply`);
  };
}

/** Counts operations by Firestore's billing rules: a query reads at least 1 document, and a count 1 for each 1,000. */
function trackRecordUsage(records, usage) {
  return {
    getHead: async () => {
      usage.readCount++;
      return records.getHead();
    },
    listRecords: async (cursor, maxCount) => {
      const page = await records.listRecords(cursor, maxCount);
      usage.readCount += Math.max(page.length, 1);
      return page;
    },
    countRecords: async cursor => {
      const recordCount = await records.countRecords(cursor);
      usage.readCount += Math.max(Math.ceil(recordCount / 1000), 1);
      return recordCount;
    },
    commitRecords: async commit => {
      const isCommitted = await records.commitRecords(commit);
      usage.readCount++;
      if (isCommitted && commit.writes) {
        usage.writeCount += commit.writes.length;
        // Once for each request, the security rules read the deletion marker for the head, and the head for an item.
        usage.readCount += Math.min(commit.writes.length, 2);
      }
      return isCommitted;
    },
  };
}

function waitForChange(store) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
  });
}

/** Runs the sync task without screens. Imports no Jest API, so that benchmarks can use it. */
export function startSyncPhone(services, syncedStores = SYNCED_STORES) {
  const usage = { readCount: 0, writeCount: 0 };
  const syncDatabase = { openRecords: userId => trackRecordUsage(services.syncDatabase.openRecords(userId), usage) };
  const getState = createStore => phone.stores.getStore(createStore).getState();

  const phone = {
    services,
    stores: null,
    notifications: [],
    stopApp: () => undefined,
    restartApp: () => {
      phone.stopApp();
      phone.stores = openStores(services);
      const startTask = createSyncTask(syncedStores, event => phone.notifications.push(event));
      phone.stopApp = startTask(phone.stores, { ...services, syncDatabase });
    },
    waitUntilIdle: async () => {
      await new Promise(setRealImmediate);
      if (phone.getMode() === "off" || phone.getStatus() !== "running") return;
      await waitForChange(phone.stores.getStore(createSyncRunStore));
      await phone.waitUntilIdle();
    },
    syncNow: () => {
      requestSync(phone.stores);
      return phone.waitUntilIdle();
    },
    setMode: mode => {
      setSyncMode(phone.stores, mode);
      return phone.waitUntilIdle();
    },
    setOnline: isOnline => {
      services.network.setOnline(isOnline);
      return phone.waitUntilIdle();
    },
    saveWeight: (date, weightKg) => {
      getState(createWeighInStore).saveItems([createWeighIn(date, weightKg)]);
      return phone.waitUntilIdle();
    },
    deleteWeight: date => {
      getState(createWeighInStore).deleteItems([createWeighIn(date)]);
      return phone.waitUntilIdle();
    },
    saveEntries: entries => {
      getState(createFoodEntryStore).saveItems(entries);
      return phone.waitUntilIdle();
    },
    /** Changes `fields` of the store's first item, which moves if its partition changes. */
    editItem: (createStore, fields) => {
      const [item] = phone.listItems(createStore);
      const deletedItems = fields.date ? [item] : [];
      getState(createStore).changeItems({ savedItems: [{ ...item, ...fields }], deletedItems });
      return phone.waitUntilIdle();
    },
    deleteAllItems: createStore => {
      getState(createStore).deleteItems(phone.listItems(createStore));
      return phone.waitUntilIdle();
    },
    /** Returns the Firestore reads and writes that `action` causes. */
    measureUsage: async action => {
      Object.assign(usage, { readCount: 0, writeCount: 0 });
      await action();
      await phone.waitUntilIdle();
      return { ...usage };
    },
    getStorage: () => services.storageProvider.openStorage(`account-${phone.stores.userId}`),
    getMode: () => getSyncState(phone.stores).mode,
    getStatus: () => getState(createSyncRunStore).status,
    getPendingCount: () => getState(createOutboxStore).getChanges().size,
    getWeights: () => getLocalWeights(phone.stores),
    listItems: (...storeFactories) =>
      (storeFactories.length > 0 ? storeFactories : syncedStores).map(getState).flatMap(listAllItems),
  };
  phone.restartApp();
  return phone;
}

/** Leaves `services` with sync turned on and its stored account uploaded. */
export async function runFirstSync(services) {
  const phone = startSyncPhone(services);
  await phone.setMode("on");
  phone.stopApp();
}
