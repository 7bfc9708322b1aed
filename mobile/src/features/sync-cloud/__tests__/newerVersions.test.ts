import * as z from "zod";

import { getSyncState, updateReplica } from "@/entities/sync";
import { createCollectionStore } from "@/shared/storage";

import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createSyncServices, listCloudItems, startSyncPhone, writeCloudRecord } from "../../../../test/syncFixtures";

const oldSchema = z.object({ name: z.string(), nutrients: z.object({ kcal: z.number() }) });
const newSchema = oldSchema.extend({
  nutrients: z.object({ kcal: z.number(), ironMg: z.number().optional() }),
  rating: z.number().optional(),
});
const DISH = { name: "Soup", nutrients: { kcal: 100, ironMg: 2 }, rating: 5 };

function defineDishStore(format) {
  return storage =>
    createCollectionStore(storage, { name: "dishes", getPartitionName: () => "all", getItemKey: () => "1", ...format });
}

const createOldStore = defineDishStore({ itemSchema: oldSchema });
const createExtendedStore = defineDishStore({ itemSchema: newSchema });
const createVersion2Store = defineDishStore({ itemSchema: newSchema, version: 2, migrations: { 2: dish => dish } });

/** Returns a phone that has uploaded `DISH` from `createNewStore`, and an older one that has synced since. */
async function startPhones(createNewStore) {
  const server = createFakeSyncServer();
  const [newPhone, oldPhone] = [createNewStore, createOldStore].map(createStore =>
    startSyncPhone(createSyncServices(server), [createStore]),
  );
  newPhone.stores.getStore(createNewStore).getState().saveItems([DISH]);
  await newPhone.setMode("on");
  await oldPhone.setMode("on");
  return { newPhone, oldPhone };
}

function upgradeApp(phone, createStore) {
  const { skippedInVersion, strippedInVersion } = getSyncState(phone.stores).replica;
  updateReplica(phone.stores, {
    skippedInVersion: skippedInVersion && "0.1",
    strippedInVersion: strippedInVersion && "0.1",
  });
  phone.stopApp();
  return startSyncPhone(phone.services, [createStore]);
}

test("an edit keeps the fields that its app version does not know", async () => {
  const { newPhone, oldPhone } = await startPhones(createExtendedStore);
  await oldPhone.editItem(createOldStore, { name: "Stew" });
  await newPhone.syncNow();
  expect(newPhone.listItems()).toEqual([{ ...DISH, name: "Stew" }]);
});

test("the fields that app version 1.0 drops from a record are put back", async () => {
  const { newPhone } = await startPhones(createExtendedStore);
  const { server } = newPhone.services.syncDatabase;
  writeCloudRecord(server, {
    id: "dishes:all:1",
    kind: "dishes",
    payload: JSON.stringify({ name: "Stew", nutrients: { kcal: 100 } }),
  });
  await newPhone.syncNow();
  expect(listCloudItems(server, "dishes")).toEqual([{ ...DISH, name: "Stew" }]);
});

test("a phone that is upgraded and edits before its next sync ends with the fields it had stripped", async () => {
  const { newPhone, oldPhone } = await startPhones(createExtendedStore);
  const upgradedPhone = upgradeApp(oldPhone, createExtendedStore);
  await upgradedPhone.editItem(createExtendedStore, { name: "Stew" });
  await newPhone.syncNow();
  for (const phone of [upgradedPhone, newPhone]) expect(phone.listItems()).toEqual([{ ...DISH, name: "Stew" }]);
});

async function saveOverNewerRecord() {
  const { newPhone, oldPhone } = await startPhones(createVersion2Store);
  const dish = { name: "Stew", nutrients: { kcal: 200 } };
  oldPhone.stores.getStore(createOldStore).getState().saveItems([dish]);
  await oldPhone.waitUntilIdle();
  await newPhone.syncNow();
  return { newPhone, oldPhone, dish };
}

test("a save does not overwrite a record of a newer format", async () => {
  const { newPhone, oldPhone } = await saveOverNewerRecord();
  expect([newPhone.listItems(), oldPhone.getPendingCount()]).toEqual([[DISH], 1]);
});

test("a save over a record of a newer format is uploaded once the app is upgraded", async () => {
  const { newPhone, oldPhone, dish } = await saveOverNewerRecord();
  await upgradeApp(oldPhone, createVersion2Store).waitUntilIdle();
  await newPhone.syncNow();
  expect(newPhone.listItems()).toEqual([dish]);
});
