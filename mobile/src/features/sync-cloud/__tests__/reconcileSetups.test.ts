import { createPlanStore, createProfileStore } from "@/entities/profile";
import { getSyncState } from "@/entities/sync";
import { createTargetsStore } from "@/entities/targets";

import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { keepSetup } from "../model/reconcileSetups";
import { startPhone, syncInOrder } from "./syncPhones";

const NEW_ACCOUNT = {
  profile: { heightCm: 190 },
  plan: { startDate: "2027-01-07", goalWeightKg: 60 },
  targets: { startDate: "2027-01-07", kcal: 1500 },
  weights: { "2027-01-07": 69 },
};

function listSetupItems(phone) {
  return phone.listItems(createProfileStore, createPlanStore, createTargetsStore);
}

function startSeparatePhones() {
  const server = createFakeSyncServer();
  return { oldPhone: startPhone(server, { weights: { "2027-01-05": 70 } }), newPhone: startPhone(server, NEW_ACCOUNT) };
}

async function enableSyncInOrder(...phones) {
  for (const phone of phones) await phone.setMode("on");
  await syncInOrder(...phones);
}

test("until the user chooses, each phone keeps its goal while the logs merge", async () => {
  const { oldPhone, newPhone } = startSeparatePhones();
  const expectedSetups = [oldPhone, newPhone].map(listSetupItems);
  await enableSyncInOrder(oldPhone, newPhone);
  expect([oldPhone, newPhone].map(listSetupItems)).toEqual(expectedSetups);
  expect(oldPhone.getWeights()).toEqual({ "2027-01-05": 70, "2027-01-07": 69 });
});

test.each([
  ["old", "other", ({ oldPhone, newPhone }) => [oldPhone, newPhone]],
  ["new", "phone", ({ oldPhone, newPhone }) => [newPhone, oldPhone]],
])("the old goal can be kept, after a restart, when the %s phone created the copy", async (_name, source, getOrder) => {
  const phones = startSeparatePhones();
  const expectedItems = listSetupItems(phones.oldPhone);
  const [first, second] = getOrder(phones);
  await enableSyncInOrder(first, second);
  second.restartApp();

  keepSetup(second, source);
  await syncInOrder(second, first);

  expect([first, second].map(listSetupItems)).toEqual([expectedItems, expectedItems]);
});

test("keeping the new goal leaves the old one as history", async () => {
  const { oldPhone, newPhone } = startSeparatePhones();
  await enableSyncInOrder(oldPhone, newPhone);
  keepSetup(newPhone, "phone");
  await syncInOrder(newPhone, oldPhone);
  expect(listSetupItems(oldPhone)).toMatchObject([
    { heightCm: 190 },
    { goalWeightKg: 65 },
    { goalWeightKg: 60 },
    { kcal: 2000 },
    { kcal: 1500 },
  ]);
});

test("a goal that continues the cloud's needs no choice", async () => {
  const { oldPhone, newPhone } = startSeparatePhones();
  newPhone.stores.getStore(createPlanStore).getState().saveItems(oldPhone.listItems(createPlanStore));
  await enableSyncInOrder(oldPhone, newPhone);
  expect(getSyncState(newPhone.stores).replica.setupStatus).toBe("merged");
});
