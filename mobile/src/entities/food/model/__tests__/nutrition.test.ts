import { collectNutrients, NUTRIENT_KEYS } from "@steadyplate/contracts/nutrients";
import fc from "fast-check";

import { roundTo } from "@/shared/lib/numbers";

import { createTestFood, createTestItem } from "../../../../../test/foodFixtures";
import { createCaloriesOnlyItem } from "../foodItems";
import { describeMacros, formatTotal } from "../formatFood";
import { getShownNutrients, sumShownNutrients } from "../nutrition";

const itemArbitrary = fc.record({
  per100g: fc.record(Object.fromEntries(NUTRIENT_KEYS.map(key => [key, fc.double({ min: 0, max: 100, noNaN: true })]))),
  grams: fc.integer({ min: 1, max: 50_000 }).map(tenths => tenths / 10),
});

test.each([
  { kcalPer100g: 100, grams: 250, expectedKcal: 250 },
  { kcalPer100g: 539, grams: 15, expectedKcal: 81 },
  { kcalPer100g: 123, grams: 150, expectedKcal: 185 },
])("$grams g at $kcalPer100g kcal per 100 g shows $expectedKcal kcal", ({ kcalPer100g, grams, expectedKcal }) => {
  const item = createTestItem({ ...createTestFood("Food", { kcal: kcalPer100g }), grams });

  expect(getShownNutrients(item).kcal).toBe(expectedKcal);
});

test("a calories-only item has no grams and no other nutrient", () => {
  const item = createCaloriesOnlyItem("Quick add", 500);

  expect(item.grams).toBeNull();
  expect(getShownNutrients(item)).toStrictEqual({ kcal: 500 });
});

test("a total adds the rounded items, not the unrounded ones", () => {
  const item = createTestItem({ ...createTestFood("Food", { kcal: 10.4 }), grams: 100 });

  expect(sumShownNutrients([item, item, item]).kcal).toBe(30);
});

test("the totals of any two meals add up to the total of the day", () => {
  fc.assert(
    fc.property(fc.array(itemArbitrary), fc.array(itemArbitrary), (lunch, dinner) => {
      const expectedTotals = collectNutrients(key =>
        roundTo(sumShownNutrients(lunch)[key] + sumShownNutrients(dinner)[key], 6),
      );
      expect(sumShownNutrients([...dinner, ...lunch])).toEqual({ ...expectedTotals, incompleteKeys: [] });
    }),
    { seed: 1 },
  );
});

test("a shown value is within 0.5 of the exact one", () => {
  fc.assert(
    fc.property(itemArbitrary, item => {
      const exactFatG = (item.per100g.fatG / 100) * item.grams;
      expect(Math.abs(getShownNutrients(item).fatG - exactFatG)).toBeLessThan(0.50001);
    }),
    { seed: 1 },
  );
});

describe("unknown nutrients", () => {
  const quickAdd = createCaloriesOnlyItem("Quick add", 500);

  test.each([
    { description: "no item", items: [], expectedText: "0" },
    { description: "known parts", items: [createTestItem()], expectedText: "42" },
    { description: "known and unknown parts", items: [createTestItem(), quickAdd], expectedText: "42+" },
    { description: "unknown parts", items: [quickAdd], expectedText: "–" },
  ])("a total of $description is shown as $expectedText", ({ items, expectedText }) => {
    expect(formatTotal(sumShownNutrients(items), "carbsG")).toBe(expectedText);
  });

  test("a screen reader tells a minimum, an unknown amount and 0 apart", () => {
    const totals = { kcal: 100, proteinG: 4, fatG: 0, incompleteKeys: ["proteinG", "carbsG"] };

    expect(describeMacros(totals)).toBe("Protein at least 4 g, Carbs unknown, Fat 0 g");
  });
});
