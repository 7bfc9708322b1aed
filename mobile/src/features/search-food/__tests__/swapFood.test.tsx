import { screen } from "@testing-library/react-native";

import { getCalorieBar, openEntryEditor, readStoredEntries, typeFoodQuery } from "../../../../test/foodActions";
import { openTab, pressControl } from "../../../../test/renderApp";

test("150 g of white rice becomes brown rice, and the item, meal and day totals update", async () => {
  await openEntryEditor();

  await pressControl("Swap food");
  await typeFoodQuery("brown rice");
  await pressControl(/^Swap to Brown rice, Long-grain, cooked/);

  expect(screen.getByRole("button", { name: "Brown rice, Long-grain, cooked, 150 g, 185 kcal" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Lunch · 285 kcal" })).toBeOnTheScreen();
  expect(getCalorieBar("385")).toBeOnTheScreen();
  expect(screen.getByLabelText("Carbs: 38 of 247 g")).toBeOnTheScreen();
});

test("a swap updates Today", async () => {
  await openEntryEditor();

  await pressControl("Swap food");
  await typeFoodQuery("brown rice");
  await pressControl(/^Swap to Brown rice, Long-grain, cooked/);

  await openTab("Today");
  expect(screen.getByRole("button", { name: "1,615 kcal left" })).toBeOnTheScreen();
});

test("alternatives show their calories at the current grams and the difference before any typing", async () => {
  await openEntryEditor();

  await pressControl("Swap food");

  expect(screen.getByText("Keeps your 150 g · now 195 kcal")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Swap to Brown rice, Long-grain, cooked/ })).toHaveTextContent(
    /185kcal.*−10$/,
  );
});

test("an uncooked candidate is marked", async () => {
  await openEntryEditor();

  await pressControl("Swap food");
  await typeFoodQuery("raw brown rice");

  expect(screen.getAllByRole("button", { name: /^Swap to Brown rice/ })[0]).toHaveTextContent(/Uncooked.*\+3\d\d$/);
});

test("undo restores the old food", async () => {
  const { services, foodEntries } = await openEntryEditor();
  await pressControl("Swap food");
  await pressControl(/^Swap to Brown rice, Long-grain, cooked/);

  await pressControl("Undo");

  expect(readStoredEntries(services)).toEqual(foodEntries);
});
