import { createFoodEntryStore } from "@/entities/food";
import { createPlanStore, createProfileStore } from "@/entities/profile";
import { createTargetsStore } from "@/entities/targets";

import { createTestAccount } from "../../../../../test/createTestAccount";
import { createTestEntry } from "../../../../../test/foodFixtures";
import { startPhone, startSyncedPhones, syncInOrder } from "../../../sync-cloud/__tests__/syncPhones";
import { backUpAccount, restoreArchive } from "./backupFixtures";

const DATE = "2027-01-05";

let server, first, second, archive;
beforeEach(async () => {
  ({ server, first, second } = await startSyncedPhones({ weights: { [DATE]: 70 }, foodEntries: [createTestEntry()] }));
  archive = await backUpAccount(first);
});

function listWeights(...phones) {
  return phones.map(phone => phone.getWeights()[DATE]);
}

test("a restored item that was deleted comes back on both phones", async () => {
  await second.deleteWeight(DATE);
  await first.syncNow();
  await restoreArchive(first, archive);
  await syncInOrder(first, second);
  expect(listWeights(first, second)).toEqual([70, 70]);
});

test("a restored item whose deletion was never sent stays on both phones", async () => {
  await first.setOnline(false);
  await first.deleteWeight(DATE);
  await restoreArchive(first, archive);
  await syncInOrder(first, second);
  expect(listWeights(first, second)).toEqual([70, 70]);
});

test.each([
  ["offline", phone => phone.setOnline(false)],
  ["with sync off", phone => phone.setMode("off")],
])("a restore %s keeps a newer edit that the phone has not seen", async (_description, disconnectPhone) => {
  await first.deleteWeight(DATE);
  await second.syncNow();
  await disconnectPhone(first);
  await second.saveWeight(DATE, 68);
  first.services.clock.setTime("2027-01-08T12:00");
  await restoreArchive(first, archive);
  await first.setMode("on");
  await syncInOrder(first, second);
  expect(listWeights(first, second)).toEqual([68, 68]);
});

test("a new phone that restores and then turns sync on gets the newer edits, without duplicates", async () => {
  await second.saveWeight(DATE, 68);
  await second.editItem(createFoodEntryStore, { date: DATE });
  await second.editItem(createProfileStore, { heightCm: 170 });
  const expectedItems = second.listItems();
  const newPhone = startPhone(server);
  await restoreArchive(newPhone, archive);
  await newPhone.setMode("on");
  await syncInOrder(newPhone, second);
  expect([newPhone.listItems(), second.listItems()]).toEqual([expectedItems, expectedItems]);
});

test("a new phone that restores and then turns sync on keeps an item deleted since the backup", async () => {
  await second.deleteWeight(DATE);
  const newPhone = startPhone(server);
  await restoreArchive(newPhone, archive);
  await newPhone.setMode("on");
  await syncInOrder(newPhone, second);
  expect(listWeights(newPhone, second)).toEqual([70, 70]);
});

test("the goal chosen in a restore reaches the other phone", async () => {
  const startDate = "2026-03-01";
  const oldAccount = createTestAccount({ plan: { startDate }, targets: { startDate } });
  await restoreArchive(first, await backUpAccount(oldAccount), "other");
  await syncInOrder(first, second);
  expect(second.listItems(createPlanStore, createTargetsStore)).toMatchObject([{ startDate }, { startDate }]);
});

test("a version chosen from the backup reaches the other phone", async () => {
  await second.saveWeight(DATE, 68);
  await first.syncNow();
  await restoreArchive(first, archive, "phone", { replacesChangedItems: true });
  await syncInOrder(first, second);
  expect(listWeights(first, second)).toEqual([70, 70]);
});
