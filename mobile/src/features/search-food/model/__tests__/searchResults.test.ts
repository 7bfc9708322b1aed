import { createFoodCatalog } from "@steadyplate/food-catalog";

import {
  convertCatalogFood,
  createCaloriesOnlyItem,
  formatItemAmount,
  MILLILITRE,
  overwriteNutrient,
} from "@/entities/food";

import { createImportedFood, createTestEntry, createTestFood, createTestItem } from "../../../../../test/foodFixtures";
import { createCandidate } from "../createCandidate";
import { listUserFoods, searchLocalFoods } from "../searchResults";

const catalog = createFoodCatalog();
const brownRiceEntry = createTestEntry({ ...convertCatalogFood(catalog.getFood("20037")), grams: 220 });

function searchFoods(query, { recentEntries = [], ownFoods = [], ...options } = {}) {
  const request = { catalog, query, foodUnit: "g", ...options };
  const userFoods = listUserFoods(
    recentEntries.map(lastEntry => ({ lastEntry, useCount: 1 })),
    ownFoods,
  );
  return Object.values(searchLocalFoods(request, userFoods))
    .flat()
    .flatMap(food => createCandidate(request, food)?.item ?? []);
}

test("lists recent foods, then other own foods, then the catalog", () => {
  const items = searchFoods("rice", { recentEntries: [brownRiceEntry], ownFoods: [createTestFood("Rice salad")] });

  expect(items.slice(0, 3).map(({ name }) => name)).toEqual(["Brown rice", "Rice salad", "White rice"]);
});

test("lists a recent catalog food once", () => {
  const items = searchFoods("brown rice", { recentEntries: [brownRiceEntry] });

  expect(items.filter(({ foodKey }) => foodKey === "usda:20037")).toHaveLength(1);
});

test("lists a catalog food from a meal estimate once, despite floating-point error", () => {
  const per100g = { ...brownRiceEntry.per100g, kcal: brownRiceEntry.per100g.kcal + 1e-13 };
  const items = searchFoods("brown rice", { recentEntries: [{ ...brownRiceEntry, per100g }] });

  expect(items.filter(({ foodKey }) => foodKey === "usda:20037")).toHaveLength(1);
});

test("still offers the catalog's values when the recent food's numbers were overwritten", () => {
  const items = searchFoods("brown rice", { recentEntries: [overwriteNutrient(brownRiceEntry, "kcal", 440)] });

  expect(items.filter(({ foodKey }) => foodKey === "usda:20037").map(({ per100g }) => per100g.kcal)).toEqual([
    200, 123,
  ]);
});

test.each([
  ["150g chicken", "150 g"],
  ["2 eggs", "2 large · 100 g"],
  ["0,5 l beer", "0.5 l · 502 g"],
  ["6 oz salmon", "6 oz · 170 g"],
  ["banana", "1 medium · 118 g"],
])("the query %j gives the amount %s", (query, expectedAmount) => {
  expect(formatItemAmount(searchFoods(query)[0])).toBe(expectedAmount);
});

test("an own food without a serving is offered by weight", () => {
  expect(formatItemAmount(searchFoods("zorvik", { ownFoods: [createTestFood("Zorvik")] })[0])).toBe("100 g");
});

test.each([
  ["zorvik", "1 serving · 250 ml"],
  ["330 ml zorvik", "330 ml"],
])("the query %j gives a packaged liquid the amount %s", (query, expectedAmount) => {
  const drink = { ...createTestFood("Zorvik"), portions: [MILLILITRE, { label: "serving", grams: 250 }] };

  expect(formatItemAmount(searchFoods(query, { ownFoods: [drink] })[0])).toBe(expectedAmount);
});

test("a recent food has its last amount", () => {
  expect(searchFoods("rice", { recentEntries: [brownRiceEntry] })[0]).toMatchObject({ grams: 220, origin: "recent" });
});

test("an amount in the query replaces the last amount", () => {
  expect(searchFoods("90g rice", { recentEntries: [brownRiceEntry] })[0].grams).toBe(90);
});

test("typed grams stay in grams for a user of ounces", () => {
  expect(formatItemAmount(searchFoods("150g rice", { foodUnit: "oz" })[0], "oz")).toBe("150 g · 5.3 oz");
});

describe("an exact name", () => {
  function createRecentEntry(query) {
    return createTestEntry(convertCatalogFood(catalog.searchFoods(query)[0]));
  }

  test.each([
    ["water", "oatmeal"],
    ["water", "coconut water"],
    ["cheese", "cheese pizza"],
    ["butter", "peanut butter"],
    ["2 eggs", "egg salad"],
  ])("%j comes before the recent food %j", (query, recentQuery) => {
    const recentEntry = createRecentEntry(recentQuery);

    const names = searchFoods(query, { recentEntries: [recentEntry] }).map(({ name }) => name);

    expect(names.slice(0, 2)).toEqual([catalog.searchFoods(query)[0].name, recentEntry.name]);
  });

  test("of an own food comes before a recent food and the catalog", () => {
    const options = { recentEntries: [createRecentEntry("cheese pizza")], ownFoods: [createTestFood("Cheese")] };

    expect(searchFoods("cheese", options)[0].foodKey).toBe("name:cheese");
  });

  test("of a typical recipe follows the user's own recipe of that dish", () => {
    const ownFoods = [{ ...createTestFood("Sunday chili"), foodKey: "recipe:1" }];

    expect(searchFoods("chili", { ownFoods })[0].name).toBe("Sunday chili");
  });

  test("of a food of unknown weight follows the catalog's when the query has a mass", () => {
    const [item] = searchFoods("150g banana", { ownFoods: [createImportedFood("Banana", 90)] });

    expect(item).toMatchObject({ foodKey: "usda:09040", grams: 150 });
  });
});

test.each([
  ["2 protein cookies", "Protein cookie", [{ label: "serving", grams: 60 }], 120],
  ["1 stonebaked pizza", "Stonebaked pizza", [{ label: "pack", grams: 335 }], 335],
  ["1 stonebaked pizza", "Stonebaked pizza", [{ label: "serving", grams: 335 }], 335],
  ["five guys burger", "Five Guys burger", [{ label: "serving", grams: 300 }], 300],
  ["2 five guys burgers", "Five Guys burger", [{ label: "serving", grams: 300 }], 600],
  ["large zorvik", "Large zorvik", [{ label: "serving", grams: 400 }], 400],
])("the query %j counts the own food %j in its portions %j", (query, name, portions, expectedGrams) => {
  const [item] = searchFoods(query, { ownFoods: [{ ...createTestFood(name), portions }] });

  expect(item).toMatchObject({ name, grams: expectedGrams });
});

test("a food of unknown weight is counted in servings", () => {
  const [item] = searchFoods("2 zorviks", { ownFoods: [createImportedFood("Zorvik", 90)] });

  expect(formatItemAmount(item)).toBe("2 servings");
});

test.each(["7 up", "three bean salad"])("the number in the catalog name %j is no amount", query => {
  const [{ grams, serving }] = searchFoods(query);

  expect(grams).toBe(serving.grams);
});

test.each([
  ["latte", "everydayFoods"],
  ["Starbucks latte", "genericFoods"],
  ["zorblat soup", "partialMatches"],
  ["salmon rice", "partialMatches"],
])("the results of %j are in the section %s", (query, expectedSection) => {
  const results = searchLocalFoods({ catalog, query, foodUnit: "g" }, []);

  expect(Object.keys(results).filter(section => results[section].length > 0)).toEqual([expectedSection]);
});

describe("swapping", () => {
  const swappedItem = createTestItem();

  test("suggests close alternatives before any typing", () => {
    expect(searchFoods("", { swappedItem }).map(({ name }) => name)).toContain("Brown rice");
  });

  test("gives every candidate the current grams", () => {
    const items = searchFoods("rice", { swappedItem, recentEntries: [brownRiceEntry] });

    expect(new Set(items.map(({ grams }) => grams))).toEqual(new Set([150]));
  });

  test.each([
    ["the user", overwriteNutrient(brownRiceEntry, "kcal", 440)],
    ["an estimate", { ...brownRiceEntry, per100g: { kcal: 200 } }],
  ])("marks a food whose numbers %s overwrote, and offers the catalog's too", (_source, recentEntry) => {
    const items = searchFoods("brown rice", { swappedItem, recentEntries: [recentEntry] });

    expect(items.slice(0, 2)).toMatchObject([
      { per100g: { kcal: 200 }, userEdited: true },
      { per100g: { kcal: 123 }, userEdited: false },
    ]);
  });

  test.each([
    ["brown rice", true],
    ["cooked brown rice", false],
    ["halloumi", false],
  ])("an uncooked food for %j gives isUncooked %s", (query, expectedValue) => {
    const [item] = searchFoods(query, { swappedItem: createTestItem({ isUncooked: true }) });

    expect(Boolean(item.isUncooked)).toBe(expectedValue);
  });

  test("suggests no alternatives for a quick add", () => {
    expect(searchFoods("", { swappedItem: createCaloriesOnlyItem("Quick add", 90) })).toEqual([]);
  });

  test("gives a typical serving when the item has no grams", () => {
    expect(searchFoods("banana", { swappedItem: createCaloriesOnlyItem("Quick add", 90) })[0].grams).toBe(118);
  });
});
