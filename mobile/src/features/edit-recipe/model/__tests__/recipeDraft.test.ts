import { createFoodCatalog, parseIngredientList } from "@steadyplate/food-catalog";

import { readRecipeInput } from "@/entities/food";

import { RICE_BOWL } from "../../../../../test/recipeFixtures";
import { addParsedList, convertDraftToFood, createRecipeDraft, getRecipeErrors } from "../recipeDraft";

const DRAFT = createRecipeDraft(RICE_BOWL.foodKey, "g", readRecipeInput(RICE_BOWL));

function addList(text) {
  return addParsedList(createRecipeDraft("recipe:1", "g"), parseIngredientList(createFoodCatalog(), text));
}

test("an unchanged draft gives the same recipe", () => {
  expect(convertDraftToFood(DRAFT)).toEqual(RICE_BOWL);
});

test("a cooked weight is read in the draft's unit", () => {
  expect(convertDraftToFood({ ...DRAFT, cookedWeightText: "16", weightUnit: "oz" }).recipe.finishedGrams).toBeCloseTo(
    453.59,
  );
});

test.each([
  ["an empty name", "name", { name: " " }],
  ["neither portions nor a weight", "portions", { portionText: "" }],
  ["0 portions", "portions", { portionText: "0" }],
  ["a portion over 5,000 g", "portions", { cookedWeightText: "10001" }],
  ["a cooked weight of 0", "cookedWeight", { cookedWeightText: "0" }],
  ["a cooked weight typed in kilograms", "cookedWeight", { cookedWeightText: "0.5" }],
  ["no ingredients", "ingredients", { ingredients: [] }],
  ["101 ingredients", "ingredients", { ingredients: Array(101).fill({ ...DRAFT.ingredients[0], grams: 1 }) }],
  ["a list that was not added", "ingredients", { listText: "1 onion" }],
  ["an unmatched line", "ingredients", { unmatchedLines: ["xqzvw"] }],
])("%s is an error of %s", (_, expectedFieldName, changes) => {
  const errors = Object.entries(getRecipeErrors({ ...DRAFT, ...changes })).filter(([, message]) => message !== null);

  expect(errors.map(([fieldName]) => fieldName)).toEqual([expectedFieldName]);
});

test("an amount in a list is of the raw food", () => {
  expect(addList("300 g white rice").ingredients).toMatchObject([{ grams: 300, isUncooked: true }]);
});

test("a line with an amount over the limit is unmatched", () => {
  expect(addList("9 kg onions")).toMatchObject({
    ingredients: [],
    unmatchedLines: [expect.stringContaining("onions")],
  });
});

test.each([
  ["fill empty fields", { name: "", portionText: "" }, { name: "Dhal", portionText: "6" }],
  ["keep typed fields", { name: "My dhal", portionText: "4" }, { name: "My dhal", portionText: "4" }],
])("a pasted title and portion count %s", (_, fields, expectedFields) => {
  const draft = { ...DRAFT, ...fields, listText: "Dhal\nServes 6\n200 g lentils" };

  expect(addParsedList(draft, { items: [], unmatchedPhrases: [] })).toMatchObject(expectedFields);
});
