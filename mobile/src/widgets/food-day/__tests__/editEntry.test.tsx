import { fireEvent, screen } from "@testing-library/react-native";

import { createCaloriesOnlyItem, getShownNutrients } from "@/entities/food";

import { getCalorieBar, readStoredEntries, startFoodApp, typeFoodQuery } from "../../../../test/foodActions";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import { advanceTimers, openTab, pressControl, typeText } from "../../../../test/renderApp";

const SOUP = { ...createTestFood("Soup", { kcal: 100 }), grams: 100 };

/** Opens the editor on a day that also has 100 kcal for breakfast and 100 kcal more for lunch. */
async function openEditor(entry = createTestEntry()) {
  const foodEntries = [entry, createTestEntry(SOUP), createTestEntry({ ...SOUP, slot: "breakfast" })];
  const { services } = await startFoodApp("/food", { foodEntries });
  await pressControl(new RegExp(`^${entry.name}, `));
  return { services, foodEntries };
}

async function moveToYesterday() {
  await pressControl("Day: Today");
  fireEvent(screen.getByTestId("date-time-picker"), "select", new Date(2027, 0, 6));
  await pressControl("Save");
}

describe("swap", () => {
  test("150 g of white rice becomes brown rice, and the item, meal, day and Today totals update", async () => {
    await openEditor();

    await pressControl("Swap food");
    await typeFoodQuery("brown rice");
    await pressControl(/^Swap to Brown rice, Long-grain, cooked/);

    expect(screen.getByRole("button", { name: "Brown rice, Long-grain, cooked, 150 g, 185 kcal" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Lunch · 285 kcal" })).toBeOnTheScreen();
    expect(getCalorieBar("385")).toBeOnTheScreen();
    expect(screen.getByLabelText("Carbs: 38 of 247 g")).toBeOnTheScreen();
    await openTab("Today");
    expect(screen.getByRole("button", { name: "1,615 kcal left" })).toBeOnTheScreen();
  });

  test("alternatives show their calories at the current grams and the difference before any typing", async () => {
    await openEditor();

    await pressControl("Swap food");

    expect(screen.getByText("Keeps your 150 g · now 195 kcal")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Swap to Brown rice, Long-grain, cooked/ })).toHaveTextContent(
      /185kcal.*−10$/,
    );
  });

  test("an uncooked candidate is marked", async () => {
    await openEditor();

    await pressControl("Swap food");
    await typeFoodQuery("raw brown rice");

    expect(screen.getAllByRole("button", { name: /^Swap to Brown rice/ })[0]).toHaveTextContent(/Uncooked.*\+3\d\d$/);
  });

  test("undo restores the old food", async () => {
    const { services, foodEntries } = await openEditor();
    await pressControl("Swap food");
    await pressControl(/^Swap to Brown rice, Long-grain, cooked/);

    await pressControl("Undo");

    expect(readStoredEntries(services)).toEqual(foodEntries);
  });
});

describe("amount and numbers", () => {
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
    await openEditor();

    await pressControl("Double the amount");

    expect(screen.getByText("Lunch: 490 kcal")).toBeOnTheScreen();
    expect(screen.getByText("Day: 1,410 kcal left")).toBeOnTheScreen();
  });

  test("a household serving can be halved", async () => {
    await openEditor();

    await pressControl("cup · 158 g", "radio");
    await pressControl("Halve the amount");
    await pressControl("Save");

    expect(screen.getByRole("button", { name: /^White rice.*0\.5 × cup · 79 g, 103 kcal$/ })).toBeOnTheScreen();
  });

  test("an overwritten number is stored and marks the entry as edited", async () => {
    const { services } = await openEditor();

    await typeText("Protein", "13,5");
    await pressControl("Save");

    expect(readStoredEntries(services)[0]).toMatchObject({ per100g: { kcal: 130, proteinG: 9 }, userEdited: true });
  });

  test("an amount over the limit shows an error and is not saved", async () => {
    const { services, foodEntries } = await openEditor();

    await typeText("Amount", "9000");
    await pressControl("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Use an amount from 0.1 g to 5,000 g.");
    expect(readStoredEntries(services)).toEqual(foodEntries);
  });

  test("closing with unsaved changes asks first", async () => {
    const { services } = await openEditor();
    services.dialogs.answer = false;

    await typeText("Amount", "90");
    await pressControl("Close");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("90");
  });
});

describe("move", () => {
  test("an entry moves to another slot", async () => {
    await openEditor();

    await pressControl("Dinner", "radio");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Lunch · 100 kcal" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Dinner · 195 kcal" })).toBeOnTheScreen();
  });

  test("an entry moves to another day", async () => {
    const { services } = await openEditor();

    await moveToYesterday();

    expect(getCalorieBar("200")).toBeOnTheScreen();
    expect(readStoredEntries(services, "2027-01-06")).toMatchObject([{ name: "White rice", slot: "lunch" }]);
  });

  test("undo moves it back", async () => {
    const { services, foodEntries } = await openEditor();
    await moveToYesterday();

    await pressControl("Undo");

    expect(readStoredEntries(services)).toEqual(foodEntries);
    expect(readStoredEntries(services, "2027-01-06")).toEqual([]);
  });
});

describe("delete", () => {
  test("the editor's button deletes the entry", async () => {
    await openEditor();

    await pressControl("Delete");

    expect(getCalorieBar("200")).toBeOnTheScreen();
  });

  test("a swipe deletes the entry until it is undone", async () => {
    const entry = createTestEntry();
    const { services } = await startFoodApp("/food", { foodEntries: [entry] });

    fireEvent(screen.getByRole("button", { name: /^White rice, / }), "swipeableOpen");
    await advanceTimers();
    expect(readStoredEntries(services)).toEqual([]);

    await pressControl("Undo");
    expect(readStoredEntries(services)).toEqual([entry]);
  });
});

describe("whole meal", () => {
  async function openMealEditor() {
    const foodEntries = [
      createTestEntry(SOUP),
      createTestEntry(createCaloriesOnlyItem("Quick add", 300)),
      createTestEntry({ ...SOUP, slot: "dinner" }),
    ];
    const { services } = await startFoodApp("/food", { foodEntries });
    await pressControl("Edit lunch");
    return { services, foodEntries };
  }

  test("eating half halves each of its entries, with or without grams", async () => {
    const { services } = await openMealEditor();

    await pressControl("½", "radio");
    await pressControl("Save");

    expect(readStoredEntries(services).map(entry => getShownNutrients(entry).kcal)).toEqual([50, 150, 100]);
  });

  test("it moves into a slot that already has entries", async () => {
    await openMealEditor();

    await pressControl("Dinner", "radio");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Dinner · 500 kcal" })).toBeOnTheScreen();
  });

  test("deleting it leaves the other meals", async () => {
    const { services } = await openMealEditor();

    await pressControl("Delete");

    expect(readStoredEntries(services)).toMatchObject([{ slot: "dinner" }]);
  });

  test("one undo restores every entry", async () => {
    const { services, foodEntries } = await openMealEditor();
    await pressControl("¼", "radio");
    await moveToYesterday();

    await pressControl("Undo");

    expect(readStoredEntries(services)).toEqual(foodEntries);
    expect(readStoredEntries(services, "2027-01-06")).toEqual([]);
  });
});
