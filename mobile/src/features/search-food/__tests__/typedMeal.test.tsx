import { act, fireEvent, screen } from "@testing-library/react-native";

import { createSavedMealStore } from "@/entities/food";

import { createTestAccount } from "../../../../test/createTestAccount";
import { readStoredEntries, startFoodApp, typeFoodQuery } from "../../../../test/foodActions";
import { createTestItem, SOUP } from "../../../../test/foodFixtures";
import { listAnalysisRequests } from "../../../../test/mealScanActions";
import { pressControl, renderApp } from "../../../../test/renderApp";

async function typeMeal(text = "2 eggs, 150g rice and a latte") {
  const { services } = await startFoodApp("/");
  act(() => services.network.setOnline(false));
  await pressControl("Search foods");
  await typeFoodQuery(text);
  return services;
}

test("one press logs several foods, offline and without a scan", async () => {
  const services = await typeMeal();

  await pressControl(/^Add 3 foods · \d+ kcal/);

  expect(readStoredEntries(services)).toMatchObject([
    { grams: 100 },
    { name: "White rice", grams: 150 },
    { name: "Latte", recipe: expect.anything() },
  ]);
  expect(listAnalysisRequests(services)).toEqual([]);
});

test("one undo removes them all", async () => {
  const services = await typeMeal();
  await pressControl(/^Add 3 foods/);

  await pressControl("Undo");

  expect(readStoredEntries(services)).toEqual([]);
});

test("the return key does not send the meal to packaged search", async () => {
  await typeMeal();

  fireEvent(screen.getByLabelText("Food to search for"), "submitEditing");

  expect(screen.getByRole("button", { name: "Search brands and packets" })).toBeOnTheScreen();
});

test("a food can be swapped before the meal is added", async () => {
  const services = await typeMeal();

  await pressControl(/^Check or change/);
  await pressControl("Swap White rice");
  await pressControl(/^Swap to Brown rice, Long-grain, cooked/);
  await pressControl("Add 3 foods");

  expect(readStoredEntries(services)[1]).toMatchObject({ name: "Brown rice", grams: 150 });
});

test("an unmatched word is named", async () => {
  await typeMeal("2 eggs, zorvik and a banana");

  expect(screen.getByText("Not matched, so not counted: “zorvik”")).toBeOnTheScreen();
});

test("a food can be chosen for an unmatched word", async () => {
  const services = await typeMeal("2 eggs, zorvik and a banana");

  await pressControl(/^Check or change/);
  await pressControl("Find “zorvik”");
  fireEvent.changeText(screen.getByDisplayValue("zorvik"), "80g white rice");
  await pressControl(/^Add White rice, Long-grain, cooked, 80 g/);
  await pressControl("Add 3 foods");

  expect(readStoredEntries(services)[2]).toMatchObject({ name: "White rice", grams: 80 });
});

test("a saved meal is found by name and logs its foods as separate entries", async () => {
  const { services, stores } = createTestAccount();
  const savedMeal = { id: "meal-1", name: "Desk lunch", items: [createTestItem(), createTestItem(SOUP)] };
  stores.getStore(createSavedMealStore).getState().saveItems([savedMeal]);
  await renderApp(services);
  await pressControl("Search foods");

  await typeFoodQuery("desk");
  await pressControl("Add Desk lunch, 2 foods, 295 kcal");

  expect(readStoredEntries(services)).toMatchObject([{ name: "White rice" }, { name: "Soup" }]);
});
