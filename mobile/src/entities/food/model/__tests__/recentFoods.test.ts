import fc from "fast-check";

import { addDays } from "@/shared/lib/calendarDate";
import { createRecordStorage } from "@/shared/storage";

import { createMemoryStorageProvider } from "../../../../../test/fakes/createMemoryStorageProvider";
import { createTestEntry, createTestFood } from "../../../../../test/foodFixtures";
import { MEAL_SLOTS } from "../foodSchemas";
import { createFoodEntryStore, createOwnFoodStore } from "../foodStores";
import { findPreviousMeal } from "../logHistory";
import { listRecentFoods, listRelogSuggestions } from "../recentFoods";

const CURRENT_DATE = "2027-01-07";

function createEntry(name, daysAgo, overrides = {}) {
  return createTestEntry({ ...createTestFood(name), date: addDays(CURRENT_DATE, -daysAgo), ...overrides });
}

function createLunchQuery(entries, ownFoods = []) {
  const storage = createRecordStorage(createMemoryStorageProvider().openStorage("test"), jest.fn());
  createFoodEntryStore(storage).getState().saveItems(entries);
  createOwnFoodStore(storage).getState().saveItems(ownFoods);
  const log = createFoodEntryStore(storage).getState();
  return { storage, log, ownFoods: createOwnFoodStore(storage).getState(), currentDate: CURRENT_DATE, slot: "lunch" };
}

function getNames(recentFoods) {
  return recentFoods.map(({ lastEntry }) => lastEntry.name);
}

describe("listRecentFoods", () => {
  test.each([
    ["more often", [createEntry("Other", 2), createEntry("Expected", 2), createEntry("Expected", 3)]],
    ["more recently", [createEntry("Other", 9), createEntry("Expected", 2)]],
    [
      "in the same slot",
      [
        createEntry("Other", 3, { slot: "dinner" }),
        createEntry("Other", 1, { slot: "dinner" }),
        createEntry("Expected", 2),
      ],
    ],
  ])("ranks first the food that was logged %s", (_, entries) => {
    expect(getNames(listRecentFoods(createLunchQuery(entries)))).toEqual(["Expected", "Other"]);
  });

  test("takes the amount from the latest entry in the slot, and counts every use", () => {
    const entries = [
      createEntry("Soup", 3, { grams: 100 }),
      createEntry("Soup", 2, { grams: 200 }),
      createEntry("Soup", 1, { grams: 300, slot: "dinner" }),
    ];

    expect(listRecentFoods(createLunchQuery(entries))).toMatchObject([{ lastEntry: { grams: 200 }, useCount: 3 }]);
  });

  test("keeps foods after a break of a year", () => {
    expect(getNames(listRecentFoods(createLunchQuery([createEntry("Soup", 365)])))).toEqual(["Soup"]);
  });

  test("leaves out calories-only entries", () => {
    expect(listRecentFoods(createLunchQuery([createEntry("Quick add", 1, { grams: null })]))).toEqual([]);
  });

  test("uses the corrected values of an own food", () => {
    const ownFood = { ...createTestFood("Lentil soup", { kcal: 60 }), foodKey: "manual:1" };
    const query = createLunchQuery([createEntry("Soup", 1, { foodKey: "manual:1" })], [ownFood]);

    expect(listRecentFoods(query)).toMatchObject([{ lastEntry: ownFood }]);
  });

  test("leaves out a removed own food", () => {
    expect(listRecentFoods(createLunchQuery([createEntry("Soup", 1, { foodKey: "manual:1" })]))).toEqual([]);
  });

  test("makes as many storage reads for years of history as for months", () => {
    function countReads(loggedDayCount) {
      const query = createLunchQuery(
        Array.from({ length: loggedDayCount }, (_, index) => createEntry("Soup", index * 3)),
      );
      const spies = [jest.spyOn(query.storage, "readList"), jest.spyOn(query.storage, "listKeys")];
      listRecentFoods(query);
      return spies.map(spy => spy.mock.calls.length);
    }

    expect(countReads(1_000)).toEqual([countReads(30)[0], 0]);
  });
});

describe("listRelogSuggestions", () => {
  test("includes a food that was first logged today", () => {
    expect(getNames(listRelogSuggestions(createLunchQuery([createEntry("Soup", 0)])))).toEqual(["Soup"]);
  });

  test("logging a suggestion never changes the order", () => {
    const useArbitrary = fc.tuple(fc.constantFrom("A", "B", "C", "D"), fc.nat(20), fc.constantFrom(...MEAL_SLOTS));
    fc.assert(
      fc.property(fc.array(useArbitrary, { minLength: 1 }), fc.nat(), (uses, index) => {
        const entries = uses.map(([name, daysAgo, slot]) => createEntry(name, daysAgo, { slot }));
        const names = getNames(listRelogSuggestions(createLunchQuery(entries)));
        const loggedEntry = createEntry(names[index % names.length], 0);
        expect(getNames(listRelogSuggestions(createLunchQuery([...entries, loggedEntry])))).toEqual(names);
      }),
      { seed: 1 },
    );
  });
});

describe("findPreviousMeal", () => {
  const { log } = createLunchQuery([
    createEntry("Salad", 40),
    createEntry("Soup", 20),
    createEntry("Bread", 20),
    createEntry("Stew", 1, { slot: "dinner" }),
    createEntry("Wrap", 0),
  ]);

  test("returns the slot's entries from the last earlier day that had it", () => {
    expect(findPreviousMeal(log, { date: CURRENT_DATE, slot: "lunch" }).map(({ name }) => name)).toEqual([
      "Soup",
      "Bread",
    ]);
  });

  test("returns nothing for a slot that was never logged", () => {
    expect(findPreviousMeal(log, { date: CURRENT_DATE, slot: "snack" })).toEqual([]);
  });
});
