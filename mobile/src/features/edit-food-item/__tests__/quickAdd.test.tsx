import { screen } from "@testing-library/react-native";

import { mockFullStorage, readStoredEntries, startFoodApp, submitQuickAdd } from "../../../../test/foodActions";
import { createTestEntry } from "../../../../test/foodFixtures";
import { pressControl, typeText } from "../../../../test/renderApp";

test("refuses calories over the limit", async () => {
  await startFoodApp("/food");

  await pressControl("Quick add");
  await submitQuickAdd("10001");

  expect(screen.getByRole("alert")).toHaveTextContent("Calories can be at most 10,000 kcal.");
});

test("a failed save is shown and keeps the typed number", async () => {
  const { services } = await startFoodApp("/food");
  await pressControl("Quick add");
  mockFullStorage(services);

  await submitQuickAdd("500");

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("500");
});

test("makes the day's macros minimums", async () => {
  await startFoodApp("/food", { foodEntries: [createTestEntry()] });

  await pressControl("Quick add");
  await submitQuickAdd("500");

  expect(screen.getByLabelText("Carbs: at least 42 g of 247 g")).toHaveTextContent(/42\+/);
});

test("takes a name and some macros, and leaves the others unknown", async () => {
  const { services } = await startFoodApp("/food");
  await pressControl("Quick add");

  await typeText("Name", "Office cake");
  await typeText("Protein", "5");
  await submitQuickAdd("350");

  const [{ name, per100g }] = readStoredEntries(services);
  expect([name, per100g]).toEqual(["Office cake", { kcal: 350, proteinG: 5 }]);
});

test("reads kilojoules for a user of kilojoules", async () => {
  const { services } = await startFoodApp("/food", { profile: { energyUnit: "kJ" } });
  await pressControl("Quick add");

  await typeText("Energy", "2092");
  await pressControl("Add");

  expect(readStoredEntries(services)).toMatchObject([{ per100g: { kcal: 500 } }]);
});
