import { formatEnergy } from "@/shared/lib/units";

import { createTestItem } from "../../../../../test/foodFixtures";
import { formatIngredientAmount, formatItemAmount } from "../formatFood";
import { formatServingCount } from "../formatServingCount";
import { sumShownNutrients } from "../nutrition";
import { GRAM, OUNCE } from "../portions";

test.each([
  [{ grams: 170.097, serving: OUNCE }, "g", "6 oz · 170 g"],
  [{ grams: 170.097, serving: OUNCE }, "oz", "6 oz"],
  [{ grams: 170.097, serving: null }, "oz", "6 oz"],
  [{ grams: 150, serving: GRAM }, "oz", "150 g · 5.3 oz"],
  [{ grams: 150, serving: GRAM }, "g", "150 g"],
])("%j reads in %s as %s", (amount, foodUnit, expectedText) => {
  expect(formatItemAmount(createTestItem(amount), foodUnit)).toBe(expectedText);
});

test.each([
  [2, "slice", "2 slices"],
  [1.5, "cup, chopped", "1.5 cups, chopped"],
  [2, "glass", "2 glasses"],
  [2, "sandwich", "2 sandwiches"],
  [2, "large egg", "2 large eggs"],
  [0.5, "cup", "0.5 cup"],
  [2, "tbsp", "2 tbsp"],
  [3, "leaf", "3 × leaf"],
  [2, "6-inch sub", "2 × 6-inch sub"],
])("%d of the serving %j reads as %s", (count, label, expectedText) => {
  expect(formatServingCount(count * 10, { label, grams: 10 })).toBe(expectedText);
});

test.each([
  [3.6, { label: "tsp", grams: 3.645 }, "1 tsp"],
  [507.2, { label: "ml", grams: 1.01442 }, "500 ml"],
  [3.5, { label: "tsp", grams: 3.645 }, "0.96 tsp"],
])("%d g, rounded from the serving %j, reads as %s", (grams, serving, expectedText) => {
  expect(formatServingCount(grams, serving)).toBe(expectedText);
});

test.each([
  [25, "25 g"],
  [75, "0.5 large · 75 g"],
])("%d g of an ingredient of 150 g reads as %s", (grams, expectedText) => {
  const item = createTestItem({ grams, serving: { label: "large", grams: 150 } });

  expect(formatIngredientAmount(item, "g")).toBe(expectedText);
});

test("three items of 44 kJ add up to 132 kJ", () => {
  const item = createTestItem({ per100g: { kcal: 10.4 }, grams: 100 });

  expect(formatEnergy(sumShownNutrients([item, item, item], "kJ").kcal, "kJ")).toBe("132 kJ");
});
