import { createImportedFood, createTestFood } from "../../../../../test/foodFixtures";
import { findPreviousMeal, findUsualMeal } from "../mealSuggestions";
import { getShownNutrients } from "../nutrition";
import { listSavedMealItems } from "../savedMeals";
import { createEntry, createLunchQuery } from "./suggestionFixtures";

const GRANOLA = { ...createTestFood("Granola", { kcal: 45 }), foodKey: "manual:1" };
const CORRECTED_GRANOLA = { ...GRANOLA, per100g: { kcal: 450 } };

describe.each([
  ["the previous meal", findPreviousMeal],
  ["the usual meal", findUsualMeal],
  ["a saved meal", ({ ownFoods }, items) => listSavedMealItems({ id: "1", name: "Breakfast", items }, ownFoods)],
])("in %s", (_, listMealItems) => {
  test.each([
    ["a corrected own food has its current values", GRANOLA, [CORRECTED_GRANOLA], 450],
    ["an edited item keeps its values", { ...GRANOLA, userEdited: true }, [CORRECTED_GRANOLA], 45],
    ["a removed own food keeps its values", GRANOLA, [], 45],
    [
      "an imported item does not take the values of a later row with its name",
      createImportedFood("Sandwich", 400),
      [createImportedFood("Sandwich", 600)],
      400,
    ],
  ])("%s", (_name, food, ownFoods, expectedKcal) => {
    const slot = "breakfast";
    const entries = [createEntry(food.name, 1, { ...food, grams: 100, slot }), createEntry("Tea", 1, { slot })];

    const [item] = listMealItems({ ...createLunchQuery(entries, ownFoods), slot }, entries);

    expect(getShownNutrients(item).kcal).toBe(expectedKcal);
  });
});
