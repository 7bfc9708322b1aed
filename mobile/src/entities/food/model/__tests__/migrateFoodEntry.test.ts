import { openStores } from "../../../../../test/createTestAccount";
import { createTestEntry } from "../../../../../test/foodFixtures";
import { loadFormatVersion1 } from "../../../../../test/stored-data/storedDataFixtures";
import { createFoodEntryStore, createOwnFoodStore } from "../foodStores";
import { migrateFoodEntryToVersion2 } from "../migrateFoodEntry";

test("a version 1 day opens unchanged except for the macros of its quick add", () => {
  const { services, storage } = loadFormatVersion1();
  const storedEntries = JSON.parse(storage.getString("foodEntries/2027-01-07")).value;

  const entries = openStores(services).getStore(createFoodEntryStore).getState().getPartition("2027-01-07");

  expect(entries).toEqual(
    storedEntries.map(entry => (entry.name === "Quick add" ? { ...entry, per100g: { kcal: 100 } } : entry)),
  );
});

test("a version 1 own food opens unchanged", () => {
  const { services, storage } = loadFormatVersion1();
  const ownFoods = openStores(services).getStore(createOwnFoodStore).getState();
  const [foodKey] = ownFoods.listPartitionNames();

  expect(ownFoods.getPartition(foodKey)).toEqual(JSON.parse(storage.getString(`ownFoods/${foodKey}`)).value);
});

test("a quick add keeps 0 kcal and a macro that the user entered", () => {
  const entry = createTestEntry({ grams: null, per100g: { kcal: 0, proteinG: 20, carbsG: 0, fatG: 0 } });

  expect(migrateFoodEntryToVersion2(entry).per100g).toStrictEqual({ kcal: 0, proteinG: 20 });
});

test("a weighed entry keeps its macros of 0", () => {
  const entry = createTestEntry({ per100g: { kcal: 884, proteinG: 0, carbsG: 0, fatG: 100 } });

  expect(migrateFoodEntryToVersion2(entry)).toEqual(entry);
});
