import fc from "fast-check";

import { createDefaultItem, createRecipeFood, getShownNutrients } from "@/entities/food";
import { sumBy } from "@/shared/lib/numbers";
import { getDisplayedEnergy } from "@/shared/lib/units";

import { createTestFood } from "../../../../../test/foodFixtures";
import { apportionEnergy } from "../ingredientEnergy";

function createIngredient(kcal, grams = 100) {
  return { ...createTestFood("Food", { kcal }), grams };
}

test("the row with the largest remainder takes the rounding difference", () => {
  expect(
    apportionEnergy(
      [10.3, 20.4, 0].map(kcal => createIngredient(kcal)),
      "kcal",
    ),
  ).toEqual([10, 21, 0]);
});

test.each(["kcal", "kJ"])("the rows add up to the dish in %s", energyUnit => {
  const ingredientArbitrary = fc
    .tuple(fc.nat(900), fc.integer({ min: 1, max: 300 }))
    .map(([kcal, grams]) => createIngredient(kcal, grams));
  fc.assert(
    fc.property(fc.array(ingredientArbitrary, { minLength: 1 }), ingredients => {
      const dish = createDefaultItem(
        createRecipeFood("recipe:1", { name: "Dish", ingredients, portionCount: 1, cookedGrams: null }),
      );
      const expectedEnergy = getDisplayedEnergy(getShownNutrients(dish, energyUnit).kcal, energyUnit);
      expect(sumBy(apportionEnergy(ingredients, energyUnit), energy => energy)).toBe(expectedEnergy);
    }),
    { seed: 1 },
  );
});
