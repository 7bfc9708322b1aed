import { createTestFood, SOUP } from "../../../../../test/foodFixtures";
import { findLeftovers, findPreviousMeal, findUsualMeal } from "../mealSuggestions";
import { createEntry, createLunchQuery } from "./suggestionFixtures";

function createMeal(names, daysAgo, slot = "lunch") {
  return names.map(name => createEntry(name, daysAgo, { slot }));
}

function getNames(entries) {
  return entries.map(({ name }) => name);
}

describe("findPreviousMeal", () => {
  const query = createLunchQuery([
    createEntry("Salad", 40),
    ...createMeal(["Soup", "Bread"], 20),
    createEntry("Stew", 1, { slot: "dinner" }),
    createEntry("Wrap", 0),
    createEntry("Planned pie", -1),
  ]);

  test("returns the slot's entries from the last earlier day that had it", () => {
    expect(getNames(findPreviousMeal(query))).toEqual(["Soup", "Bread"]);
  });

  test("returns nothing for a slot that was never logged", () => {
    expect(findPreviousMeal({ ...query, slot: "snack" })).toEqual([]);
  });

  test("skips an imported total, but not an imported food", () => {
    const importedQuery = createLunchQuery([
      createEntry("Soup", 2, { origin: "import" }),
      createEntry("Imported food", 1, { origin: "import", grams: null }),
    ]);

    expect(getNames(findPreviousMeal(importedQuery))).toEqual(["Soup"]);
  });

  test("skips future days", () => {
    expect(getNames(findPreviousMeal({ ...query, date: "2027-01-10" }))).toEqual(["Wrap"]);
  });
});

describe("findUsualMeal", () => {
  test("prefers the most frequent set of foods, in any order, to the latest", () => {
    const entries = [
      ...createMeal(["Bread", "Soup"], 4),
      ...createMeal(["Soup", "Bread"], 2),
      ...createMeal(["Burger", "Chips"], 1),
    ];

    expect(getNames(findUsualMeal(createLunchQuery(entries)))).toEqual(["Soup", "Bread"]);
  });

  test.each([
    ["breakfast", ["Oats", "Latte"]],
    ["lunch", []],
  ])("with two different meals, the usual %s is %j", (slot, expectedNames) => {
    const entries = [...createMeal(["Eggs", "Toast"], 2, slot), ...createMeal(["Oats", "Latte"], 1, slot)];

    expect(getNames(findUsualMeal({ ...createLunchQuery(entries), slot }))).toEqual(expectedNames);
  });
});

describe("findLeftovers", () => {
  const recipe = { ingredients: [SOUP], finishedGrams: 900 };
  const chilli = { ...createTestFood("Chilli"), foodKey: "recipe:1", recipe };
  const createPortion = daysAgo => createEntry("Chilli", daysAgo, { ...chilli, slot: "dinner", grams: 300 });

  test("offers yesterday's dinner for lunch, in the same amount", () => {
    expect(findLeftovers(createLunchQuery([createPortion(1)], [chilli]))).toMatchObject({ name: "Chilli", grams: 300 });
  });

  test("offers the recipe after the ingredients of yesterday's portion were edited", () => {
    const editedPortion = { ...createPortion(1), recipe: { ...recipe, finishedGrams: 300 } };

    expect(findLeftovers(createLunchQuery([editedPortion], [chilli]))).toMatchObject({ name: "Chilli" });
  });

  test.each([
    ["a used-up batch", [4, 3, 2, 1]],
    ["an abandoned batch", [9, 8, 1]],
  ])("offers a new batch that follows %s", (_, agesInDays) => {
    expect(findLeftovers(createLunchQuery(agesInDays.map(createPortion), [chilli]))).toMatchObject({ name: "Chilli" });
  });

  test("does not offer a dinner for breakfast", () => {
    expect(findLeftovers({ ...createLunchQuery([createPortion(1)], [chilli]), slot: "breakfast" })).toBeNull();
  });

  test.each([
    ["every portion was logged", [createPortion(3), createPortion(2), createPortion(1)], [chilli]],
    ["its portions were logged over a week", [createPortion(7), createPortion(4), createPortion(1)], [chilli]],
    ["it was last logged four days ago", [createPortion(4)], [chilli]],
    ["the recipe was deleted", [createPortion(1)], []],
    ["the dish is from the catalog", [{ ...createPortion(1), foodKey: "catalog:1" }], []],
  ])("offers nothing when %s", (_, entries, ownFoods) => {
    expect(findLeftovers(createLunchQuery(entries, ownFoods))).toBeNull();
  });
});
