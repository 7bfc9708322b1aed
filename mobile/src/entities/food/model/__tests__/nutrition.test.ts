import fc from "fast-check";

import { createTestFood, createTestItem } from "../../../../../test/foodFixtures";
import { createCaloriesOnlyItem } from "../foodItems";
import { getShownNutrients, mapNutrients, sumShownNutrients } from "../nutrition";

const itemArbitrary = fc.record({
  per100g: fc.record(mapNutrients(() => fc.double({ min: 0, max: 100, noNaN: true }))),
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

test("a calories-only item shows its calories and has no grams", () => {
  const item = createCaloriesOnlyItem("Quick add", 500);

  expect(item.grams).toBeNull();
  expect(getShownNutrients(item)).toEqual({ kcal: 500, proteinG: 0, carbsG: 0, fatG: 0 });
});

test("a total adds the rounded items, not the unrounded ones", () => {
  const item = createTestItem({ ...createTestFood("Food", { kcal: 10.4 }), grams: 100 });

  expect(sumShownNutrients([item, item, item]).kcal).toBe(30);
});

test("the totals of any two meals add up to the total of the day", () => {
  fc.assert(
    fc.property(fc.array(itemArbitrary), fc.array(itemArbitrary), (lunch, dinner) => {
      const expectedTotals = mapNutrients(key => sumShownNutrients(lunch)[key] + sumShownNutrients(dinner)[key]);
      expect(sumShownNutrients([...dinner, ...lunch])).toEqual(expectedTotals);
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
