import { createFoodCatalog } from "@steadyplate/food-catalog";
import fc from "fast-check";

import { formatItemAmount, getShownNutrients, OUNCE } from "@/entities/food";

import { convertMealItem } from "../convertMealItem";

const catalog = createFoodCatalog();
const MEAL_ITEM = {
  name: "Steamed rice",
  grams: 150,
  kcal: 195,
  p: 4,
  c: 42,
  f: 0,
  assumptions: "",
  roughGuess: false,
};

test("a catalog match keeps the server's name and gains household portions", () => {
  const item = convertMealItem(catalog, { ...MEAL_ITEM, catalogFoodId: "20045" }, "scan");

  expect(item).toMatchObject({ name: "Steamed rice", foodKey: "usda:20045" });
  expect(item.portions).toContainEqual({ label: "cup", grams: 158 });
});

test("a described amount keeps its unit", () => {
  const item = convertMealItem(catalog, { ...MEAL_ITEM, grams: 170.1, serving: OUNCE }, "text");

  expect(formatItemAmount(item)).toBe("6 oz · 170 g");
});

test("an id that the phone's catalog lacks is treated as no match", () => {
  const item = convertMealItem(catalog, { ...MEAL_ITEM, catalogFoodId: "00000" }, "scan");

  expect(item).toMatchObject({ foodKey: "name:steamed rice", portions: [] });
});

test("an item shows the server's totals for any amount", () => {
  const totalsArbitrary = fc.record({ kcal: fc.nat(9000), p: fc.nat(500), c: fc.nat(500), f: fc.nat(500) });
  const property = fc.property(totalsArbitrary, fc.double({ min: 0.1, max: 5000, noNaN: true }), (totals, grams) => {
    const item = convertMealItem(catalog, { ...MEAL_ITEM, ...totals, grams }, "text");

    expect(getShownNutrients(item)).toEqual({
      kcal: totals.kcal,
      proteinG: totals.p,
      carbsG: totals.c,
      fatG: totals.f,
    });
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  { kcal: 130, expectedFiberG: 0.4 },
  { kcal: 200, expectedFiberG: undefined },
])("rice estimated at $kcal kcal per 100 g has fiberG $expectedFiberG", ({ kcal, expectedFiberG }) => {
  const { proteinG, carbsG, fatG } = catalog.getFood("20045").per100g;
  const mealItem = { ...MEAL_ITEM, catalogFoodId: "20045", grams: 100, kcal, p: proteinG, c: carbsG, f: fatG };

  expect(convertMealItem(catalog, mealItem, "text").per100g.fiberG).toBe(expectedFiberG);
});
