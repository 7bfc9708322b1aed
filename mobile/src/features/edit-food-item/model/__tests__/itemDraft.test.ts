import { MAIN_NUTRIENT_KEYS, NUTRIENTS } from "@steadyplate/contracts/nutrients";
import fc from "fast-check";

import {
  createCaloriesOnlyItem,
  getShownNutrients,
  isValidItemGrams,
  MILLILITRE,
  OUNCE,
  UNWEIGHED_SERVING,
} from "@/entities/food";
import { METRIC_UNITS } from "@/shared/lib/units";

import { createTestItem, WHITE_RICE } from "../../../../../test/foodFixtures";
import {
  correctFood,
  createItemDraft,
  getDraftErrors,
  getNutrientText,
  isDraftValid,
  multiplyAmount,
  selectUnit,
  setNutrientText,
  setQuantityText,
} from "../itemDraft";

function createDraft(item, units = {}) {
  return createItemDraft(item, { ...METRIC_UNITS, ...units });
}

const [CUP] = WHITE_RICE.portions;
const riceDraft = createDraft(createTestItem());

test.each(["70,2", "70.2"])("reads the amount %s and keeps the typed text", text => {
  expect(setQuantityText(riceDraft, text)).toMatchObject({ quantityText: text, item: { grams: 70.2 } });
});

test("reads a nutrient with a decimal comma", () => {
  expect(setNutrientText(riceDraft, "proteinG", "13,5").item.per100g.proteinG).toBe(9);
});

test("a change of amount does not mark the item as edited", () => {
  expect(setQuantityText(riceDraft, "200").item.userEdited).toBe(false);
});

test("a change of amount rescales a typed nutrient", () => {
  expect(getNutrientText(setQuantityText(setNutrientText(riceDraft, "kcal", "300"), "50"), "kcal")).toBe("100");
});

test("selecting ounces converts the text and keeps the grams", () => {
  expect(selectUnit(riceDraft, OUNCE)).toMatchObject({ quantityText: "5.29", item: { grams: 150 } });
});

test("selecting a household serving gives one of it", () => {
  expect(selectUnit(riceDraft, CUP)).toMatchObject({ quantityText: "1", item: { grams: 158 } });
});

test("selecting the current unit keeps the typed quantity", () => {
  const draft = setQuantityText(selectUnit(riceDraft, CUP), "1,5");

  expect(selectUnit(draft, CUP).item.grams).toBe(237);
});

test("offers the item's own serving before grams, ounces and the food's portions", () => {
  const { units } = createDraft(createTestItem({ serving: { label: "bowl", grams: 227 } }));

  expect(units).toEqual([{ label: "bowl", grams: 227 }, null, OUNCE, CUP]);
});

test("a packaged liquid is edited in millilitres, without units of mass", () => {
  const draft = createDraft(createTestItem({ portions: [MILLILITRE] }));

  expect(draft).toMatchObject({ units: [MILLILITRE], item: { serving: MILLILITRE } });
});

describe("calories that are too high for the amount", () => {
  const refusedDraft = ["200", "2000"].reduce((draft, text) => setNutrientText(draft, "kcal", text), riceDraft);
  const correctedDraft = ["2", "25", "250", "2500"].reduce((draft, text) => setQuantityText(draft, text), refusedDraft);

  test("apply as typed once the amount is corrected", () => {
    expect(getShownNutrients(correctedDraft.item).kcal).toBe(2000);
  });

  test("scale when the corrected amount is halved", () => {
    expect(getNutrientText(multiplyAmount(correctedDraft, 0.5), "kcal")).toBe("1000");
  });
});

test.each([
  ["", "Enter a number, like 150 or 1.5."],
  ["-5", "Enter a number, like 150 or 1.5."],
  ["0", "Use an amount from 0.1 g to 5,000 g."],
  ["5001", "Use an amount from 0.1 g to 5,000 g."],
])("refuses the amount %j", (text, expectedError) => {
  expect(getDraftErrors(setQuantityText(riceDraft, text)).amount).toBe(expectedError);
});

test("refuses more protein than the food weighs", () => {
  expect(getDraftErrors(setNutrientText(riceDraft, "proteinG", "151")).proteinG).toMatch(/at most 150 g in 150 g/);
});

test("an emptied macro is unknown, not 0", () => {
  expect(setNutrientText(riceDraft, "fatG", "").item.per100g).not.toHaveProperty("fatG");
});

test("emptied calories are an error, not 0", () => {
  expect(isDraftValid(setNutrientText(riceDraft, "kcal", ""))).toBe(false);
});

test("a calories-only item is valid without an amount", () => {
  expect(isDraftValid(setNutrientText(createDraft(createCaloriesOnlyItem("Quick add", 1)), "kcal", "2100"))).toBe(true);
});

test("halving and then doubling restores the grams in any unit", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5_000 }), fc.constantFrom(null, OUNCE, CUP), (grams, serving) => {
      const draft = createDraft(createTestItem({ grams, serving }));
      expect(multiplyAmount(multiplyAmount(draft, 0.5), 2)).toEqual(draft);
    }),
    { seed: 1 },
  );
});

test("no sequence of edits gives a valid draft outside the limits", () => {
  const textArbitrary = fc.oneof(fc.string(), fc.nat(200).map(String), fc.nat(6_000).map(String));
  const editArbitrary = fc.oneof(
    textArbitrary.map(text => draft => setQuantityText(draft, text)),
    fc.tuple(fc.constantFrom(...MAIN_NUTRIENT_KEYS), textArbitrary).map(
      ([key, text]) =>
        draft =>
          setNutrientText(draft, key, text),
    ),
    fc.constantFrom(null, OUNCE, CUP).map(unit => draft => selectUnit(draft, unit)),
    fc.constantFrom(0.5, 2).map(factor => draft => multiplyAmount(draft, factor)),
  );
  fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      const draft = edits.reduce((currentDraft, applyEdit) => applyEdit(currentDraft), riceDraft);
      fc.pre(isDraftValid(draft));
      expect(isValidItemGrams(draft.item.grams)).toBe(true);
      for (const key of MAIN_NUTRIENT_KEYS)
        expect(draft.item.per100g[key] ?? 0).toBeLessThan(NUTRIENTS[key].maxPer100g + 0.001);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a user of ounces starts in ounces", () => {
  expect(createDraft(createTestItem(), { foodUnit: "oz" }).quantityText).toBe("5.29");
});

test("a user of kilojoules reads and types kilojoules", () => {
  const draft = createDraft(createTestItem(), { energyUnit: "kJ" });

  expect(getNutrientText(draft, "kcal")).toBe("816");
  expect(getShownNutrients(setNutrientText(draft, "kcal", "1046").item).kcal).toBe(250);
});

test("a food of unknown weight is offered in servings only", () => {
  const item = createTestItem({ isWeightUnknown: true, portions: [UNWEIGHED_SERVING], grams: 200 });

  expect(createDraft(item)).toMatchObject({ units: [UNWEIGHED_SERVING], quantityText: "2" });
});

test("an assumption stays true when 43 g becomes 300 g", () => {
  const assumptions = "1.5 × slice, about 43 g. Nutrition from the USDA entry for milk (2% fat).";

  const { item } = setQuantityText(createDraft(createTestItem({ grams: 43, assumptions })), "300");

  expect(item.assumptions).toBe("Amount as you set it. Nutrition from the USDA entry for milk (2% fat).");
});

test.each([
  ["usda:20045", false],
  ["name:street food", true],
])("after a new amount, the rough guess of %s is %s", (foodKey, expectedValue) => {
  const draft = createDraft(createTestItem({ foodKey, roughGuess: true }));

  expect(setQuantityText(draft, "300").item.roughGuess).toBe(expectedValue);
});

test("a change of unit keeps the assumptions", () => {
  const draft = createDraft(createTestItem({ assumptions: "About 150 g." }));

  expect(selectUnit(draft, OUNCE).item.assumptions).toBe("About 150 g.");
});

test("a scanned serving in grams follows its corrected size", () => {
  const item = createTestItem({ grams: 40, portions: [{ label: "serving", grams: 40 }] });

  const draft = correctFood(createDraft(item), { ...item, portions: [{ label: "serving", grams: 100 }] });

  expect(draft.item.grams).toBe(100);
});
