import { screen } from "@testing-library/react-native";

import { createOwnFoodStore } from "@/entities/food";

import { createTestAccount } from "../../../../test/createTestAccount";
import {
  mockFullStorage,
  pressControls,
  readStoredEntries,
  startFoodApp,
  typeFoodQuery,
} from "../../../../test/foodActions";
import { createRiceBowlEntry, readOwnFoods, RICE_BOWL } from "../../../../test/recipeFixtures";
import { advanceTimers, pressControl, renderApp, typeText } from "../../../../test/renderApp";

async function writeRecipe(listText) {
  const { services, app } = await startFoodApp("/recipe");
  await typeText("Name", "Zorvik");
  await typeText("Portions", "4");
  await typeText(/paste a list/, listText);
  await pressControl("Add this list");
  return { services, app };
}

async function startWithRiceBowl(url) {
  const foodEntries = [createRiceBowlEntry()];
  const { services, stores } = createTestAccount({ foodEntries });
  stores.getStore(createOwnFoodStore).getState().saveItems([RICE_BOWL]);
  await renderApp(services, url);
  return { services, foodEntries };
}

test("a pasted recipe is one row in search, as one portion", async () => {
  await writeRecipe("400 g bananas\n100 g olive oil");
  await pressControls("Save recipe", "Search foods");

  await typeFoodQuery("zorvik");

  expect(screen.getByRole("button", { name: /^Add Zorvik, .*1 portion · 125 g, 310 kcal/ })).toBeOnTheScreen();
});

test("an unmatched line blocks the save", async () => {
  const { services } = await writeRecipe("400 g bananas\nxqzvw");
  await pressControl("Save recipe");
  expect(readOwnFoods(services)).toEqual([]);
});

test("a recipe is saved once its unmatched line is left out", async () => {
  const { services } = await writeRecipe("400 g bananas\nxqzvw");
  await pressControl("Save recipe");

  await pressControls("Leave out “xqzvw”", "Save recipe");

  expect(readOwnFoods(services)).toMatchObject([{ name: "Zorvik" }]);
});

test("a search replaces an unmatched line", async () => {
  const { services } = await writeRecipe("xqzvw");

  await pressControl("Search for “xqzvw”");
  await typeFoodQuery("100 g banana");
  await pressControls(/^Add Banana, .*100 g, 89 kcal/, "Done", "Save recipe");

  expect(readOwnFoods(services)[0].recipe.ingredients).toMatchObject([{ name: "Banana", grams: 100 }]);
});

test("a half-written recipe survives a restart", async () => {
  const { services, app } = await writeRecipe("400 g bananas\nxqzvw");
  app.unmount();

  await renderApp(services, "/your-foods");
  await pressControl("Continue “Zorvik”");

  expect(screen.getByRole("button", { name: /^Banana, .*400 g/ })).toBeOnTheScreen();
  expect(screen.getByText("xqzvw")).toBeOnTheScreen();
});

test("a failed save is shown and keeps the recipe on screen", async () => {
  const { services } = await writeRecipe("400 g bananas");
  mockFullStorage(services);

  await typeText("Name", "Banana bake");
  await pressControl("Save recipe");

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Banana bake");
});

test("an edit applies to the next portion and leaves the logged one", async () => {
  const { services, foodEntries } = await startWithRiceBowl("/");
  await pressControl("Search foods");
  await typeFoodQuery("rice bowl");
  await pressControls(/^Rice bowl, Your recipe/, "Edit this recipe");

  await typeText("Portions", "4");
  await pressControls("Save recipe", "Add");

  expect(readStoredEntries(services)).toEqual([...foodEntries, expect.objectContaining({ grams: 125 })]);
});

test("undo restores a removed ingredient and keeps later changes", async () => {
  const { services } = await startWithRiceBowl(`/recipe?foodKey=${RICE_BOWL.foodKey}`);
  await pressControls(/^White rice, /, "Remove");
  await typeText("Name", "Tofu bowl");

  await pressControls("Undo", "Save recipe");

  expect(readOwnFoods(services)).toEqual([{ ...RICE_BOWL, name: "Tofu bowl" }]);
});

test.each([
  ["300g rice", /^Add White rice, Raw.*1,095 kcal$/],
  ["300g cooked rice", /^Add White rice, .*cooked, 300 g, 390 kcal$/],
  ["100g rice and 100g lentils", /^Add 2 foods · 717 kcal$/],
])("an ingredient search reads %j as a pasted list does", async (query, expectedLabel) => {
  await startFoodApp("/recipe");
  await pressControl("Add an ingredient");

  await typeFoodQuery(query);

  expect(screen.getAllByRole("button", { name: /^Add .* kcal$/ })[0]).toHaveAccessibleName(expectedLabel);
});

test("the line that replaces a dismissed one ignores the second tap of a double tap", async () => {
  await writeRecipe("xqzvw\nwvzqx");
  await advanceTimers(500);

  await pressControl("Leave out “xqzvw”");

  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});
