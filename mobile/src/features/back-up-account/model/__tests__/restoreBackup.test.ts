import { createFoodEntryStore, createOwnFoodStore, createSavedMealStore } from "@/entities/food";
import { createPlanStore, createProfileStore } from "@/entities/profile";
import { createProgressPhotoStore } from "@/entities/progress-photo";
import { createTargetsStore, saveCalculatedTargets } from "@/entities/targets";
import { createRestartAnsweredStore, createWeighInStore } from "@/entities/weight";
import { addDays } from "@/shared/lib/calendarDate";
import { listAllItems } from "@/shared/storage";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { createTestServices } from "../../../../../test/createTestServices";
import { createTestEntry } from "../../../../../test/foodFixtures";
import { readStoredPhotos, saveTestPhotos } from "../../../../../test/progressPhotos";
import { RICE_BOWL, USUAL_BREAKFAST } from "../../../../../test/recipeFixtures";
import { restoreBackup } from "../restoreBackup";
import { backUpAccount, createJob, editEntry, previewArchive, restoreArchive } from "./backupFixtures";

const DATE = "2027-01-05";
const GOAL_STORES = [createProfileStore, createPlanStore, createTargetsStore];
const LOG_STORES = [...GOAL_STORES, createWeighInStore, createFoodEntryStore];

let account;
let archive;
beforeEach(async () => {
  account = createTestAccount({ weights: { "2026-12-31": 71, [DATE]: 70 }, foodEntries: [createTestEntry()] });
  await saveTestPhotos(account, ["2026-12-01", DATE], { alignment: { scale: 1.2 } });
  archive = await backUpAccount(account);
});

function createEmptyAccount() {
  const services = createTestServices();
  return { services, stores: openStores(services) };
}

function getState({ stores }, createStore) {
  return stores.getStore(createStore).getState();
}

function readItems({ services }, ...storeFactories) {
  return storeFactories.flatMap(createStore => listAllItems(openStores(services).getStore(createStore).getState()));
}

async function readPhotos({ services }) {
  const photos = readStoredPhotos(services).map(async ({ id, localPath, ...fields }) => ({
    ...fields,
    contents: await services.photoStore.getPhoto("user-1", localPath),
  }));
  return Promise.all(photos);
}

function saveWeighIn(targetAccount, weightKg, source = "manual") {
  getState(targetAccount, createWeighInStore).saveItems([{ date: DATE, weightKg, source, createdAt: 1 }]);
}

describe("on a new phone", () => {
  test("a restore brings back the log", async () => {
    const newAccount = createEmptyAccount();
    await restoreArchive(newAccount, archive);
    expect(readItems(newAccount, ...LOG_STORES)).toEqual(readItems(account, ...LOG_STORES));
  });

  test("a restore brings back the photos with their alignment", async () => {
    const newAccount = createEmptyAccount();
    await restoreArchive(newAccount, archive);
    expect(await readPhotos(newAccount)).toEqual(await readPhotos(account));
  });

  test("a photo that contains ZIP signatures is restored whole", async () => {
    account.services.temporaryFiles.files.set("side-2027-01-06", "\xff\xd8PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06");
    await saveTestPhotos(account, ["2027-01-06"], { pose: "side" });
    const newAccount = createEmptyAccount();
    await restoreArchive(newAccount, await backUpAccount(account));
    expect(await readPhotos(newAccount)).toEqual(await readPhotos(account));
  });

  test("a log of many chunks keeps its non-ASCII names", async () => {
    const foodEntries = Array.from({ length: 3000 }, (_, index) =>
      createTestEntry({ date: addDays(DATE, -index), name: `🍜 拉麺\u2028${index * 7919}` }),
    );
    const oldAccount = createTestAccount({ foodEntries });
    const newAccount = createEmptyAccount();
    await restoreArchive(newAccount, await backUpAccount(oldAccount));
    expect(readItems(newAccount, createFoodEntryStore)).toEqual(readItems(oldAccount, createFoodEntryStore));
  });

  test("a typed weigh-in replaces the health sample that filled its day", async () => {
    const newAccount = createEmptyAccount();
    saveWeighIn(newAccount, 73.4, "health");
    await restoreArchive(newAccount, archive);
    expect(readItems(newAccount, createWeighInStore).at(-1).weightKg).toBe(70);
  });

  async function restoreOnFullDisk() {
    const newAccount = createEmptyAccount();
    newAccount.services.temporaryFiles.remainingWriteCount = 9;
    return { newAccount, restoreError: await restoreArchive(newAccount, archive).catch(error => error) };
  }

  test("a restore fails on a full disk", async () => {
    const { restoreError } = await restoreOnFullDisk();
    expect(restoreError.message).toContain("ENOSPC");
  });

  test("a restore that stopped on a full disk is completed by a second one", async () => {
    const { newAccount } = await restoreOnFullDisk();
    newAccount.services.temporaryFiles.remainingWriteCount = Infinity;
    await restoreArchive(newAccount, archive);
    expect(await readPhotos(newAccount)).toEqual(await readPhotos(account));
    expect(await newAccount.services.photoStore.listPhotos("user-1")).toHaveLength(4);
  });

  test("the items of an older store version are migrated", async () => {
    const olderArchive = editEntry(archive, "manifest.json", text => text.replace(/"profile":\d+/, '"profile":1'));
    const profileLine = '{"unit":"lb","sex":"f","birthYear":1997,"heightCm":165,"activity":2}\n';
    const newAccount = createEmptyAccount();
    await restoreArchive(
      newAccount,
      editEntry(olderArchive, "stores/profile.jsonl", () => profileLine),
    );
    expect(readItems(newAccount, createProfileStore)).toMatchObject([{ unit: "lb", heightUnit: "ft" }]);
  });

  test("a backup that predates a store restores the other stores", async () => {
    const olderArchive = editEntry(archive, "manifest.json", text => text.replace(/"ownFoods":\d+,/, ""));
    const newAccount = createEmptyAccount();
    await restoreArchive(
      newAccount,
      editEntry(olderArchive, "stores/ownFoods.jsonl", () => null),
    );
    expect(readItems(newAccount, ...LOG_STORES)).toEqual(readItems(account, ...LOG_STORES));
  });
});

describe("on the same phone", () => {
  test("a restore duplicates nothing", async () => {
    const expected = [readItems(account, ...LOG_STORES), readStoredPhotos(account.services)];
    await restoreArchive(account, archive);
    expect([readItems(account, ...LOG_STORES), readStoredPhotos(account.services)]).toEqual(expected);
  });

  test("a restore brings back a deleted item", async () => {
    const entries = readItems(account, createFoodEntryStore);
    getState(account, createFoodEntryStore).deleteItems(entries);
    await restoreArchive(account, archive);
    expect(readItems(account, createFoodEntryStore)).toEqual(entries);
  });

  test("a restore keeps a newer edit", async () => {
    saveWeighIn(account, 69);
    await restoreArchive(account, archive);
    expect(readItems(account, createWeighInStore).at(-1).weightKg).toBe(69);
  });

  test("a restore keeps an item that was saved after the preview", async () => {
    getState(account, createWeighInStore).deleteItems(readItems(account, createWeighInStore));
    const preview = await previewArchive(account, archive);
    saveWeighIn(account, 69);
    await restoreBackup(createJob(account), preview, { goalSource: "phone", replacesChangedItems: false });
    expect(readItems(account, createWeighInStore).map(weighIn => weighIn.weightKg)).toEqual([71, 69]);
  });

  test("a moved food does not come back on its old day", async () => {
    const [entry] = readItems(account, createFoodEntryStore);
    const movedEntry = { ...entry, date: DATE };
    getState(account, createFoodEntryStore).changeItems({ savedItems: [movedEntry], deletedItems: [entry] });
    await restoreArchive(account, archive);
    expect(readItems(account, createFoodEntryStore)).toEqual([movedEntry]);
  });

  test("with the backup's versions chosen, a moved food is on the backup's day only", async () => {
    const [entry] = readItems(account, createFoodEntryStore);
    getState(account, createFoodEntryStore).changeItems({
      savedItems: [{ ...entry, date: DATE }],
      deletedItems: [entry],
    });
    await restoreArchive(account, archive, "phone", { replacesChangedItems: true });
    expect(readItems(account, createFoodEntryStore)).toEqual([entry]);
  });

  test("with the backup's versions chosen, its health sample does not replace a typed weigh-in", async () => {
    saveWeighIn(account, 73.4, "health");
    const sampleArchive = await backUpAccount(account);
    saveWeighIn(account, 69);
    await restoreArchive(account, sampleArchive, "phone", { replacesChangedItems: true });
    expect(readItems(account, createWeighInStore).at(-1).weightKg).toBe(69);
  });

  test("a restore fills an unreadable partition", async () => {
    const expectedWeighIns = readItems(account, createWeighInStore);
    const { services } = account;
    services.storageProvider.openStorage("account-user-1").set("weighIns/2026", "{");
    await restoreArchive({ services, stores: openStores(services) }, archive);
    expect(readItems(account, createWeighInStore)).toEqual(expectedWeighIns);
  });
});

test.each([
  ["fills a setting that was never saved", undefined, true],
  ["keeps a saved setting", false, false],
])("a restore %s", async (_description, savedValue, expectedValue) => {
  getState(account, createRestartAnsweredStore).setValue(true);
  const newAccount = createEmptyAccount();
  if (savedValue !== undefined) getState(newAccount, createRestartAnsweredStore).setValue(savedValue);
  await restoreArchive(newAccount, await backUpAccount(account));
  expect(getState(newAccount, createRestartAnsweredStore).value).toBe(expectedValue);
});

describe("after a second onboarding", () => {
  function createOnboardedAccount() {
    const startDate = "2027-01-07";
    return createTestAccount({ profile: { heightCm: 170 }, plan: { startDate }, targets: { startDate, kcal: 1500 } });
  }

  test("choosing the backup's goal restores its profile, plan and targets", async () => {
    const newAccount = createOnboardedAccount();
    await restoreArchive(newAccount, archive, "other");
    expect(readItems(newAccount, ...GOAL_STORES)).toEqual(readItems(account, ...GOAL_STORES));
  });

  test("choosing this phone's goal keeps its profile and its current targets", async () => {
    const newAccount = createOnboardedAccount();
    await restoreArchive(newAccount, archive, "phone");
    const items = readItems(newAccount, createProfileStore, createTargetsStore);
    expect(items).toMatchObject([{ heightCm: 170 }, { kcal: 2000 }, { kcal: 1500 }]);
  });
});

test("recipes and saved meals are restored", async () => {
  getState(account, createOwnFoodStore).saveItems([RICE_BOWL]);
  getState(account, createSavedMealStore).saveItems([USUAL_BREAKFAST]);
  const emptyAccount = createEmptyAccount();

  await restoreArchive(emptyAccount, await backUpAccount(account));

  expect(readItems(emptyAccount, createOwnFoodStore, createSavedMealStore)).toEqual([RICE_BOWL, USUAL_BREAKFAST]);
});

describe("a photo whose pose was corrected after the backup", () => {
  let photo;
  let expectedPhotos;
  beforeEach(async () => {
    [photo] = readStoredPhotos(account.services);
    const change = { deletedItems: [photo], savedItems: [{ ...photo, pose: "side" }] };
    getState(account, createProgressPhotoStore).changeItems(change);
    expectedPhotos = await readPhotos(account);
  });

  test("is not duplicated", async () => {
    await restoreArchive(account, archive);
    expect(await readPhotos(account)).toEqual(expectedPhotos);
  });

  test("gets its missing file back", async () => {
    await account.services.photoStore.deletePhoto("user-1", photo.localPath);
    await restoreArchive(account, archive);
    expect(await readPhotos(account)).toEqual(expectedPhotos);
  });
});

test("the backup's later targets are recalculated for the goal that this phone has set since", async () => {
  const body = { sex: "f", age: 30, heightCm: 165, activity: 2, weightKg: 70 };
  saveCalculatedTargets(account.stores, { ...body, goalType: "lose", ratePerWeekKg: 0.5 }, "2027-01-06");
  const newAccount = createTestAccount();
  const [plan] = readItems(newAccount, createPlanStore);
  getState(newAccount, createPlanStore).saveItems([{ ...plan, startDate: DATE, goalType: "gain", goalWeightKg: 75 }]);

  await restoreArchive(newAccount, await backUpAccount(account));

  expect(readItems(newAccount, createTargetsStore).at(-1).kcal).toBe(2503);
});
