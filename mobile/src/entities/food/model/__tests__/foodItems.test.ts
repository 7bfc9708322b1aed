import fc from "fast-check";

import { createTestEntry, createTestFood, createTestItem, WHITE_RICE } from "../../../../../test/foodFixtures";
import { applyFoodCorrection, copyLoggedItem, overwriteNutrient, scaleItem, swapFood } from "../foodItems";
import { isValidItemGrams } from "../foodLimits";
import { calculateNutrients, getShownNutrients } from "../nutrition";
import { OUNCE } from "../portions";

const BROWN_RICE = createTestFood("Brown rice", { kcal: 123 });
const gramsArbitrary = fc.integer({ min: 1, max: 50_000 }).map(tenths => tenths / 10);

describe("swapFood", () => {
  test("keeps the grams and takes the new food's values", () => {
    expect(swapFood(createTestItem(), BROWN_RICE)).toMatchObject({ ...BROWN_RICE, grams: 150 });
  });

  test("drops the old food's assumptions, badge, barcode and edits", () => {
    const item = createTestItem({ assumptions: "Boiled", roughGuess: true, userEdited: true, barcode: "96385074" });

    const { assumptions, roughGuess, userEdited, barcode } = swapFood(item, BROWN_RICE);

    expect([assumptions, roughGuess, userEdited, barcode]).toEqual([undefined, false, false, undefined]);
  });

  test("drops a household serving", () => {
    expect(swapFood(createTestItem({ serving: WHITE_RICE.portions[0] }), BROWN_RICE).serving).toBeNull();
  });

  test("keeps ounces as the unit", () => {
    expect(swapFood(createTestItem({ serving: OUNCE }), BROWN_RICE).serving).toEqual(OUNCE);
  });

  test("swapping back restores the item", () => {
    fc.assert(
      fc.property(gramsArbitrary, grams => {
        const item = createTestItem({ grams });
        expect(swapFood(swapFood(item, BROWN_RICE), WHITE_RICE)).toEqual(item);
      }),
      { seed: 1 },
    );
  });
});

describe("overwriteNutrient", () => {
  test("resets one value of the basis and marks the item as edited", () => {
    expect(overwriteNutrient(createTestItem(), "kcal", 300)).toMatchObject({
      per100g: { ...WHITE_RICE.per100g, kcal: 200 },
      userEdited: true,
    });
  });

  test("a later change of grams scales from the new value", () => {
    const item = overwriteNutrient(createTestItem(), "kcal", 300);

    expect(getShownNutrients({ ...item, grams: 75 }).kcal).toBe(150);
  });

  test("any typed value reads back unchanged", () => {
    fc.assert(
      fc.property(gramsArbitrary, fc.nat(1_000_000), (grams, hundredths) => {
        const item = overwriteNutrient(createTestItem({ grams }), "proteinG", hundredths / 100);
        expect(calculateNutrients(item).proteinG).toBe(hundredths / 100);
      }),
      { seed: 1 },
    );
  });
});

test("copyLoggedItem leaves out the id, date, slot and note", () => {
  expect(copyLoggedItem(createTestEntry({ note: "No oil" }))).toStrictEqual(createTestItem({ origin: "recent" }));
});

describe("applyFoodCorrection", () => {
  const correctedFood = { ...WHITE_RICE, portions: [{ label: "cup", grams: 200 }] };

  test("keeps the number of servings", () => {
    const item = createTestItem({ grams: 316, serving: WHITE_RICE.portions[0] });

    expect(applyFoodCorrection(item, correctedFood).grams).toBeCloseTo(400);
  });

  test("keeps an amount in grams", () => {
    expect(applyFoodCorrection(createTestItem(), correctedFood).grams).toBe(150);
  });
});

test("a fraction of any valid amount is a valid amount", () => {
  fc.assert(
    fc.property(gramsArbitrary, fc.constantFrom(0.25, 0.5, 0.75, 1), (grams, fraction) => {
      expect(isValidItemGrams(scaleItem(createTestItem({ grams }), fraction).grams)).toBe(true);
    }),
    { seed: 1, examples: [[0.1, 0.25]] },
  );
});
