import fc from "fast-check";

import { addDays } from "@/shared/lib/calendarDate";

import { createTestFood } from "../../../../../test/foodFixtures";
import { MEAL_SLOTS } from "../foodSchemas";
import { listRecentFoods, listRelogSuggestions } from "../recentFoods";
import { createEntry, createLunchQuery, CURRENT_DATE } from "./suggestionFixtures";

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

  test("leaves out future days", () => {
    expect(listRecentFoods(createLunchQuery([createEntry("Soup", -1)]))).toEqual([]);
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

  test("leaves out future days, even the one that is logged to", () => {
    const query = { ...createLunchQuery([createEntry("Soup", -1), createEntry("Pie", -2)]), date: "2027-01-09" };

    expect(listRelogSuggestions(query)).toEqual([]);
  });

  test("logging a suggestion to any date never changes the order", () => {
    const daysAgoArbitrary = fc.integer({ min: -7, max: 20 });
    const useArbitrary = fc.tuple(fc.constantFrom("A", "B", "C", "D"), fc.nat(20), fc.constantFrom(...MEAL_SLOTS));
    const usesArbitrary = fc.array(useArbitrary, { minLength: 1, maxLength: 30, size: "max" });
    fc.assert(
      fc.property(usesArbitrary, daysAgoArbitrary, fc.nat(), (uses, targetDaysAgo, index) => {
        const date = addDays(CURRENT_DATE, -targetDaysAgo);
        const listNames = entries => getNames(listRelogSuggestions({ ...createLunchQuery(entries), date }));
        const entries = uses.map(([name, daysAgo, slot]) => createEntry(name, daysAgo, { slot }));
        const names = listNames(entries);
        expect(listNames([...entries, createEntry(names[index % names.length], targetDaysAgo)])).toEqual(names);
      }),
      { seed: 1 },
    );
  });
});
