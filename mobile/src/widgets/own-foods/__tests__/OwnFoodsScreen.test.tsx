import { fireEvent, screen } from "@testing-library/react-native";

import { createOwnFoodStore, createSavedMealStore } from "@/entities/food";

import { createTestAccount } from "../../../../test/createTestAccount";
import { pressControls, readStoredEntries } from "../../../../test/foodActions";
import { createTestFood } from "../../../../test/foodFixtures";
import { RICE_BOWL, USUAL_BREAKFAST } from "../../../../test/recipeFixtures";
import { advanceTimers, pressControl, renderApp, selectSegment, typeText } from "../../../../test/renderApp";

const FLAPJACK = { ...createTestFood("Flapjack", { kcal: 450 }), foodKey: "manual:flapjack" };
const NAMES = ["Flapjack", "Rice bowl", "Usual breakfast"];

async function openOwnFoods(accountOptions) {
  const { services, stores } = createTestAccount(accountOptions);
  stores.getStore(createOwnFoodStore).getState().saveItems([RICE_BOWL, FLAPJACK]);
  stores.getStore(createSavedMealStore).getState().saveItems([USUAL_BREAKFAST]);
  await renderApp(services, "/your-foods");
  return services;
}

/** Sorted, because the list recycles its views in any order. */
function listRowNames() {
  return screen
    .queryAllByRole("button", { name: / kcal$/ })
    .map(row => row.props.accessibilityLabel.split(",")[0])
    .sort();
}

test("search finds a saved meal by one of its foods", async () => {
  await openOwnFoods();

  await typeText("Search your foods", "porr");

  expect(listRowNames()).toEqual(["Usual breakfast"]);
});

test("the list can be limited to recipes", async () => {
  await openOwnFoods();

  await selectSegment("Recipes");

  expect(listRowNames()).toEqual(["Rice bowl"]);
});

test.each(NAMES)("a swipe deletes %s", async name => {
  await openOwnFoods();

  fireEvent(screen.getByRole("button", { name: new RegExp(`^${name}, `) }), "swipeableOpen");
  await advanceTimers();
  expect(listRowNames()).not.toContain(name);
});

test.each(NAMES)("undo restores %s", async name => {
  await openOwnFoods();

  fireEvent(screen.getByRole("button", { name: new RegExp(`^${name}, `) }), "swipeableOpen");
  await advanceTimers();

  await pressControl("Undo");
  expect(listRowNames()).toEqual(NAMES);
});

test("a new food is saved without being logged", async () => {
  const services = await openOwnFoods();
  await pressControl("New food");

  await typeText("Name", "Katsu curry");
  await typeText("Calories", "950");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: "Katsu curry, 1 serving, 950 kcal" })).toBeOnTheScreen();
  expect(readStoredEntries(services)).toEqual([]);
});

test("a saved meal is renamed and loses a food", async () => {
  await openOwnFoods();
  await pressControl(/^Usual breakfast, /);

  await typeText("Name", "Weekday");
  await pressControls(/^Latte, /, "Delete", "Save meal");

  expect(screen.getByRole("button", { name: "Weekday, Saved meal · Porridge, 210 kcal" })).toBeOnTheScreen();
});

test("a lapsed subscriber sees a recipe's numbers and ingredients, read-only", async () => {
  await openOwnFoods({ isSubscriber: false });

  await pressControl(/^Rice bowl, /);

  expect(screen.getByLabelText("Calories: 315 kcal")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tofu, 100 g, 120 kcal")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Tofu/ })).toBeNull();
});
