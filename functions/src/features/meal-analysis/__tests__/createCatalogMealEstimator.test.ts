import { analyzeMealContract, MAX_MEAL_ITEM_COUNT } from "@steadyplate/contracts/mealAnalysis";
import { createFoodCatalog } from "@steadyplate/food-catalog";
import fc from "fast-check";

import { createCatalogMealEstimator } from "../createCatalogMealEstimator";

const foodCatalog = createFoodCatalog();
const estimator = createCatalogMealEstimator(foodCatalog);

function estimateMeal(description) {
  return estimator.estimateMeal({ description });
}

test("returns one item with catalog nutrition and a stated portion for each food", async () => {
  expect(await estimateMeal("Two eggs, a slice of toast with butter and 200 ml orange juice")).toMatchObject({
    items: [
      { name: "Egg", catalogFoodId: "01129", grams: 100, kcal: 155, assumptions: expect.stringContaining("2 large") },
      { name: expect.stringMatching(/toast/i), assumptions: expect.stringContaining("1 slice") },
      { name: "Butter", assumptions: expect.stringContaining("No amount given") },
      { name: "Orange juice", assumptions: expect.stringContaining("200 ml") },
    ],
    unmatchedPhrases: [],
  });
});

test.each([
  ["150 g rice", false],
  ["a cup of rice", false],
  ["a bowl of rice", true],
  ["rice", true],
  ["150 g xqzv rice", true],
])("roughGuess of %j is %s", async (description, roughGuess) => {
  expect((await estimateMeal(description)).items).toMatchObject([{ catalogFoodId: "20045", roughGuess }]);
});

test.each([
  ["an unknown food", "200 g xqzv and an apple", "200 g xqzv"],
  ["an unknown word of a known food", "a xqzv apple", "xqzv"],
  ["text in another script", "米饭 and an apple", "米饭"],
  ["an amount over the limit", "9 kg of rice and an apple", "9 kg of rice"],
  ["an amount without a food", "100 g apple, 50 g", "50 g"],
])("returns %s as unmatched", async (_, description, phrase) => {
  expect(await estimateMeal(description)).toMatchObject({ items: [{ name: "Apple" }], unmatchedPhrases: [phrase] });
});

test("returns the foods past the item limit as unmatched", async () => {
  const { items, unmatchedPhrases } = await estimateMeal(`${"apple, ".repeat(MAX_MEAL_ITEM_COUNT)}a pear`);
  expect([items.length, unmatchedPhrases]).toEqual([MAX_MEAL_ITEM_COUNT, ["a pear"]]);
});

test("finds no food in text that is not about food", async () => {
  expect((await estimateMeal("Hello, how are you today?")).items).toEqual([]);
});

test("reads the note as part of the description", async () => {
  const { items } = await estimator.estimateMeal({ description: "rice", note: "about 300 g" });
  expect(items).toMatchObject([{ grams: 300 }]);
});

test("says that the nutrition of a dish is that of a typical recipe", async () => {
  const { items } = await estimateMeal("300 g chicken curry");
  expect(items).toMatchObject([
    { name: "Chicken curry", grams: 300, assumptions: expect.stringContaining("typical recipe") },
  ]);
});

test("returns null for the weight and macros of an unknown food with stated calories", async () => {
  const { items } = await estimateMeal("xqzv 320 kcal");
  expect(items).toMatchObject([{ name: "Xqzv", kcal: 320, grams: null, p: null, c: null, f: null }]);
});

test.each([
  ["6 oz salmon", "oz"],
  ["2 eggs", "large"],
  ["150 g rice", undefined],
])("returns the unit of %j as the serving %s", async (description, label) => {
  expect((await estimateMeal(description)).items[0].serving?.label).toBe(label);
});

test("passes the region to the parser", async () => {
  const { items } = await estimator.estimateMeal({ description: "a pint of water", region: "GB" });
  expect(items).toMatchObject([{ grams: expect.closeTo(568, -1) }]);
});

test("any description gives a result that satisfies the contract", async () => {
  const mealWords =
    "a half of no and with , 0 2 99999 g kg cup pinch rice eggs milk sandwich curry constructor cal ate or";
  const word = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...mealWords.split(" ")) },
    fc.string({ unit: "grapheme" }),
  );
  const quota = { date: "2026-05-02", count: 1, resetsAt: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(word), async words => {
      const estimate = await estimateMeal(words.join(" "));
      return analyzeMealContract.responseSchema.safeParse({ ...estimate, quota }).success;
    }),
    { seed: 1, numRuns: 300 },
  );
});
