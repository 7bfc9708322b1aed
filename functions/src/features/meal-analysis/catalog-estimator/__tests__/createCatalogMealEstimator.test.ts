import { analyzeMealContract, MAX_MEAL_ITEM_COUNT } from "@steadyplate/contracts/mealAnalysis";
import { createFoodCatalog } from "@steadyplate/food-catalog";
import fc from "fast-check";

import { createCatalogMealEstimator } from "../createCatalogMealEstimator";
import { FILLED_DISH_RECIPES, NAMED_DISH_RECIPES } from "../recipes";

const foodCatalog = createFoodCatalog();
const estimator = createCatalogMealEstimator(foodCatalog);

function estimateMeal(description) {
  return estimator.estimateMeal({ description });
}

test("returns one item with catalog nutrition and a stated portion for each food", async () => {
  expect(await estimateMeal("Two eggs, a slice of toast with butter and 200 ml orange juice")).toMatchObject({
    items: [
      { name: "Egg", catalogFoodId: "01129", grams: 100, kcal: 155, assumptions: expect.stringContaining("2 × large") },
      { name: expect.stringMatching(/toast/i), assumptions: expect.stringContaining("1 × slice") },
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

test("splits a list without punctuation", async () => {
  expect((await estimateMeal("salmon quinoa kale")).items).toHaveLength(3);
});

test("keeps a weighed food with a flavour in its name as one item", async () => {
  expect((await estimateMeal("200 g lemon garlic chicken")).items).toMatchObject([{ grams: 200 }]);
});

test.each([
  ["200 g cottage cheese with fruit", 1],
  ["200 g chicken with rice", 2],
  ["100 g bread with cheese", 2],
  ["a cup of tea with lemon", 2],
])("reads %j as %i of the catalog's foods", async (description, itemCount) => {
  expect((await estimateMeal(description)).items).toHaveLength(itemCount);
});

test("reads the note as part of the description", async () => {
  const { items } = await estimator.estimateMeal({ description: "rice", note: "about 300 g" });
  expect(items).toMatchObject([{ grams: 300 }]);
});

test("builds a dish that the catalog lacks from a recipe with the named filling", async () => {
  const { items } = await estimateMeal("300 g tofu curry");
  expect(items).toMatchObject([
    { name: "Tofu curry", grams: 300, roughGuess: true, assumptions: expect.stringMatching(/typical recipe: .*tofu/) },
  ]);
});

test("every recipe ingredient is in the catalog", () => {
  const foodIds = [...NAMED_DISH_RECIPES, ...FILLED_DISH_RECIPES].flatMap(({ ingredients, defaultFillingId = [] }) =>
    ingredients.map(([foodId]) => foodId).concat(defaultFillingId),
  );
  expect(foodIds.filter(foodId => foodCatalog.getFood(foodId) === null)).toEqual([]);
});

test("any description gives a result that satisfies the contract", async () => {
  const mealWords = "a half of no and with , 0 2 99999 g kg cup pinch rice eggs milk sandwich curry constructor";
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
