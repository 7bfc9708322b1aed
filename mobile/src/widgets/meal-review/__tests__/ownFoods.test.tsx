import { screen } from "@testing-library/react-native";

import { createOwnFoodStore } from "@/entities/food";

import { openStores } from "../../../../test/createTestAccount";
import { readStoredEntries } from "../../../../test/foodActions";
import { listAnalysisRequests, startMealScan, submitDescription } from "../../../../test/mealScanActions";
import { RICE_BOWL } from "../../../../test/recipeFixtures";
import { pressControl, restartApp, selectSegment, touchControl, typeText } from "../../../../test/renderApp";

async function startWithOwnRecipe() {
  const { services, app } = await startMealScan();
  openStores(services).getStore(createOwnFoodStore).getState().saveItems([RICE_BOWL]);
  await restartApp(app, services, "/scan-meal");
  return services;
}

async function describeWithOwnRecipe(description) {
  const services = await startWithOwnRecipe();
  await submitDescription(description);
  return services;
}

test("a description logs a portion of the own recipe that it names", async () => {
  const services = await describeWithOwnRecipe("rice bowl and a banana");

  await pressControl(/^Save/);

  expect(readStoredEntries(services)).toMatchObject([{ foodKey: RICE_BOWL.foodKey, grams: 250 }, { name: "Banana" }]);
});

test.each([
  ["rice bowl and a banana", 0],
  ["a banana", 1],
  ["rice bowl and zorvik", 1],
])("%j uses %d scans", async (description, expectedCount) => {
  const services = await describeWithOwnRecipe(description);

  expect(listAnalysisRequests(services)).toHaveLength(expectedCount);
});

test("Save is guarded against the second tap of a double tap on Estimate", async () => {
  await startWithOwnRecipe();
  await selectSegment("Describe");
  await typeText("What did you eat?", "rice bowl");

  await touchControl("Estimate meal");

  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});
