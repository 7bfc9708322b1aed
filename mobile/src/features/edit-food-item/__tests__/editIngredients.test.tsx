import { screen } from "@testing-library/react-native";

import { getShownNutrients } from "@/entities/food";

import { openEntryEditor, pressControls, readStoredEntries, typeFoodQuery } from "../../../../test/foodActions";
import { createRiceBowlEntry, readOwnFoods } from "../../../../test/recipeFixtures";
import { pressControl, typeText } from "../../../../test/renderApp";

let services;

beforeEach(async () => {
  ({ services } = await openEntryEditor(createRiceBowlEntry()));
});

function swapToBrownRice() {
  return pressControls("Swap White rice", /^Swap to Brown rice, Long-grain, cooked/);
}

function readDishKcal() {
  return getShownNutrients(readStoredEntries(services)[0]).kcal;
}

test("a swap names the old ingredient and the difference, and the meal follows before it is saved", async () => {
  await swapToBrownRice();

  expect(screen.getByText("was white rice, −10")).toBeOnTheScreen();
  expect(screen.getByText(/Lunch: 405 kcal/)).toBeOnTheScreen();
});

test("an ingredient is resized", async () => {
  await pressControl(/^Tofu, /);
  await typeText("Ingredient amount", "150");
  await pressControls("Done", "Save");

  expect(readDishKcal()).toBe(375);
});

test("an ingredient is removed", async () => {
  await pressControls(/^Tofu, /, "Remove", "Save");

  expect(readDishKcal()).toBe(195);
});

test("the last ingredient cannot be removed", async () => {
  await pressControls(/^Tofu, /, "Remove", /^White rice, /);

  expect(screen.queryByRole("button", { name: "Remove" })).toBeNull();
});

test("an ingredient is added", async () => {
  await pressControl("Add an ingredient");
  await typeFoodQuery("100 g banana");
  await pressControls(/^Add Banana, .*100 g, 89 kcal/, "Save");

  expect(readDishKcal()).toBe(404);
});

test("a changed dish is saved as a recipe of one portion", async () => {
  await swapToBrownRice();

  await pressControls("Save as recipe", "Save recipe");

  expect(readOwnFoods(services)).toMatchObject([
    {
      name: "My rice bowl",
      portions: [{ label: "portion", grams: 250 }],
      recipe: {
        ingredients: [
          { name: "Brown rice", grams: 150 },
          { name: "Tofu", grams: 100 },
        ],
      },
    },
  ]);
});
