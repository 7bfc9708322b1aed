import { PERSISTED_STORES } from "@/app/persistedStores";
import { createFoodEntryStore } from "@/entities/food";
import { createRecordStorage } from "@/shared/storage";

import formatVersion2 from "./formatVersion2.json";
import { LOCAL_STORES } from "./localStores";
import { ACCOUNT_STORAGE_ID, loadStoredData } from "./storedDataFixtures";

const STORE_FACTORIES = [...PERSISTED_STORES.synced, ...PERSISTED_STORES.backedUp, ...LOCAL_STORES];
const DEVICE_STORE_NAMES = ["createAppearanceStore", "createKnownAccountStore", "createSentCodeStore"];

function readAllItems(store, storage) {
  if (store.listDigests) return store.listDigests(createFoodEntryStore(storage).getState(), "2026-12-01", "2026-12-31");
  const state = store.getState();
  if (state.getChanges) return state.getChanges();
  return state.listPartitionNames ? state.listPartitionNames().map(state.getPartition) : state.value;
}

/** Returns the values that the store decodes from the fixture, by storage key. */
function decodeRecords(createStore) {
  const { storageProvider, crashReporter } = loadStoredData(formatVersion2).services;
  const storageId = DEVICE_STORE_NAMES.includes(createStore.name) ? "device" : ACCOUNT_STORAGE_ID;
  const storage = createRecordStorage(storageProvider.openStorage(storageId), crashReporter.reportError);
  const valuesByKey = {};
  const store = createStore({
    ...storage,
    readRecord: (key, ...format) => (valuesByKey[key] = storage.readRecord(key, ...format)),
    readList: (key, ...format) => (valuesByKey[key] = storage.readList(key, ...format)),
  });
  readAllItems(store, storage);
  return valuesByKey;
}

test("every record of format version 2 is decoded with all of its fields", () => {
  const records = Object.values(formatVersion2).flatMap(Object.entries);
  const expectedValues = Object.fromEntries(records.map(([key, { value }]) => [key, value]));

  const decodedValues = Object.assign({}, ...STORE_FACTORIES.map(decodeRecords));

  expect(decodedValues).toEqual(expectedValues);
});

test("format version 2 has a record of every persisted store", () => {
  const { synced, backedUp, local } = PERSISTED_STORES;
  const expectedNames = [...synced, ...backedUp].map(({ name }) => name).concat(local);

  const coveredStores = STORE_FACTORIES.filter(createStore =>
    Object.values(decodeRecords(createStore)).some(value => value !== undefined),
  );

  expect(coveredStores.map(({ name }) => name).sort()).toEqual(expectedNames.sort());
});
