import { screen } from "@testing-library/react-native";

import { MILLILITRE } from "@/entities/food";

import { getCalorieBar, openEntryEditor, readStoredEntries, startFoodApp } from "../../../../test/foodActions";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import { pressControl, typeText } from "../../../../test/renderApp";

test("changing 200 g and 300 kcal to 100 g shows 150 kcal for the item, the meal and the day", async () => {
  await startFoodApp("/food", {
    foodEntries: [createTestEntry({ ...createTestFood("Stew", { kcal: 150 }), grams: 200 })],
  });

  await pressControl("Stew, 200 g, 300 kcal");
  await typeText("Amount", "100");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: "Stew, 100 g, 150 kcal" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Lunch · 150 kcal" })).toBeOnTheScreen();
  expect(getCalorieBar("150")).toBeOnTheScreen();
});

test("the meal and day totals follow the amount before it is saved", async () => {
  await openEntryEditor();

  await pressControl("Double the amount");

  expect(screen.getByText("Lunch: 490 kcal")).toBeOnTheScreen();
  expect(screen.getByText("Day: 1,410 kcal left")).toBeOnTheScreen();
});

test("a household serving can be halved", async () => {
  await openEntryEditor();

  await pressControl("cup · 158 g", "radio");
  await pressControl("Halve the amount");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: /^White rice.*0\.5 cup · 79 g, 103 kcal$/ })).toBeOnTheScreen();
});

test("an overwritten number is stored and marks the entry as edited", async () => {
  const { services } = await openEntryEditor();

  await pressControl("Change the numbers");
  await typeText("Protein", "13,5");
  await pressControl("Save");

  expect(readStoredEntries(services)[0]).toMatchObject({ per100g: { kcal: 130, proteinG: 9 }, userEdited: true });
});

test("saving an unedited entry does not store the unit that the editor shows", async () => {
  const { services } = await openEntryEditor(createTestEntry({ portions: [MILLILITRE], serving: null }));

  await pressControl("Save");

  expect(readStoredEntries(services)[0].serving).toBeNull();
});

test("an amount over the limit shows an error and is not saved", async () => {
  const { services, foodEntries } = await openEntryEditor();

  await typeText("Amount", "9000");
  await pressControl("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Use an amount from 0.1 g to 5,000 g.");
  expect(readStoredEntries(services)).toEqual(foodEntries);
});

test("closing with unsaved changes asks first", async () => {
  const { services } = await openEntryEditor();
  services.dialogs.answer = false;

  await typeText("Amount", "90");
  await pressControl("Close");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("90");
});

test("the details list a nutrient that the entry lacks as unknown", async () => {
  await openEntryEditor(createTestEntry({ per100g: { kcal: 130, sugarG: 0, sodiumMg: 400 } }));

  await pressControl("Fibre, sugar, salt and more");

  for (const label of ["Fibre: unknown", "Sugar: 0 g", "Sodium: 600 mg", "Salt: 1.5 g"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});
