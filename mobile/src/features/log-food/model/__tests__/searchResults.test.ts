import { createFoodCatalog } from "@steadyplate/food-catalog";

import { convertCatalogFood, createCaloriesOnlyItem, MILLILITRE, overwriteNutrient } from "@/entities/food";

import { createTestEntry, createTestFood, createTestItem } from "../../../../../test/foodFixtures";
import { formatItemAmount } from "../formatFood";
import { createCandidate, listUserFoods, searchLocalFoods } from "../searchResults";

const catalog = createFoodCatalog();
const brownRiceEntry = createTestEntry({ ...convertCatalogFood(catalog.getFood("20037")), grams: 220 });

function searchFoods(query, { recentEntries = [], ownFoods = [], swappedItem } = {}) {
  const request = { catalog, query, swappedItem };
  const userFoods = listUserFoods(
    recentEntries.map(lastEntry => ({ lastEntry, useCount: 1 })),
    ownFoods,
  );
  return Object.values(searchLocalFoods(request, userFoods))
    .flat()
    .map(food => createCandidate(request, food).item);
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
  ["2 eggs", "2 × large · 100 g"],
  ["0,5 l beer", "0.5 l · 502 g"],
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

describe("swapping", () => {
  const swappedItem = createTestItem();

  test("suggests close alternatives before any typing", () => {
    expect(searchFoods("", { swappedItem }).map(({ name }) => name)).toContain("Brown rice");
  });

  test("gives every candidate the current grams", () => {
    const items = searchFoods("rice", { swappedItem, recentEntries: [brownRiceEntry] });

    expect(new Set(items.map(({ grams }) => grams))).toEqual(new Set([150]));
  });

  test("gives a typical serving when the item has no grams", () => {
    expect(searchFoods("banana", { swappedItem: createCaloriesOnlyItem("Quick add", 90) })[0].grams).toBe(118);
  });
});
