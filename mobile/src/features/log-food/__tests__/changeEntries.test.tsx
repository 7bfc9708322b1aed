import { fireEvent, screen } from "@testing-library/react-native";

import { createCaloriesOnlyItem, createOwnFoodStore, createSavedMealStore, getShownNutrients } from "@/entities/food";
import { listAllItems } from "@/shared/storage";

import { openStores } from "../../../../test/createTestAccount";
import { getCalorieBar, openEntryEditor, readStoredEntries, startFoodApp } from "../../../../test/foodActions";
import { createTestEntry, SOUP } from "../../../../test/foodFixtures";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";

async function moveToYesterday() {
  await pressControl("Day: Today");
  fireEvent(screen.getByTestId("date-time-picker"), "select", new Date(2027, 0, 6));
  await pressControl("Save");
}

describe("move", () => {
  async function openMoveFields() {
    const context = await openEntryEditor();
    await pressControl("Lunch · Today");
    return context;
  }

  test("an entry moves to another slot", async () => {
    await openMoveFields();

    await pressControl("Dinner", "radio");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Lunch · 100 kcal" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Dinner · 195 kcal" })).toBeOnTheScreen();
  });

  test("an entry moves to another day", async () => {
    const { services } = await openMoveFields();

    await moveToYesterday();

    expect(getCalorieBar("200")).toBeOnTheScreen();
    expect(readStoredEntries(services, "2027-01-06")).toMatchObject([{ name: "White rice", slot: "lunch" }]);
  });

  test("undo moves it back", async () => {
    const { services, foodEntries } = await openMoveFields();
    await moveToYesterday();

    await pressControl("Undo");

    expect(readStoredEntries(services)).toEqual(foodEntries);
    expect(readStoredEntries(services, "2027-01-06")).toEqual([]);
  });
});

describe("delete", () => {
  test("the editor's button deletes the entry", async () => {
    await openEntryEditor();

    await pressControl("Delete");

    expect(getCalorieBar("200")).toBeOnTheScreen();
  });

  test("a swipe deletes the entry", async () => {
    const entry = createTestEntry();
    const { services } = await startFoodApp("/food", { foodEntries: [entry] });

    fireEvent(screen.getByRole("button", { name: /^White rice, / }), "swipeableOpen");
    await advanceTimers();
    expect(readStoredEntries(services)).toEqual([]);
  });

  test("undo restores a swiped entry", async () => {
    const entry = createTestEntry();
    const { services } = await startFoodApp("/food", { foodEntries: [entry] });

    fireEvent(screen.getByRole("button", { name: /^White rice, / }), "swipeableOpen");
    await advanceTimers();

    await pressControl("Undo");
    expect(readStoredEntries(services)).toEqual([entry]);
  });
});

describe("whole meal", () => {
  async function selectMealAction(actionName = "Reduce or move") {
    const foodEntries = [
      createTestEntry(SOUP),
      createTestEntry(createCaloriesOnlyItem("Quick add", 300)),
      createTestEntry({ ...SOUP, slot: "dinner" }),
    ];
    const { services } = await startFoodApp("/food", { foodEntries });
    await pressControl("Lunch options");
    await pressControl(actionName);
    return { services, foodEntries };
  }

  test("eating half halves each of its entries, with or without grams", async () => {
    const { services } = await selectMealAction();

    await pressControl("½", "radio");
    await pressControl("Save");

    expect(readStoredEntries(services).map(entry => getShownNutrients(entry).kcal)).toEqual([50, 150, 100]);
  });

  test("it moves into a slot that already has entries", async () => {
    await selectMealAction();

    await pressControl("Dinner", "radio");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Dinner · 500 kcal" })).toBeOnTheScreen();
  });

  test("deleting it leaves the other meals", async () => {
    const { services } = await selectMealAction("Delete");

    expect(readStoredEntries(services)).toMatchObject([{ slot: "dinner" }]);
  });

  test.each([
    ["Save as meal", createSavedMealStore, { items: [{ name: "Soup" }, { name: "Quick add" }] }],
    ["Save as recipe", createOwnFoodStore, { recipe: { ingredients: [{ name: "Soup" }, { name: "Quick add" }] } }],
  ])("%j stores its foods under a name", async (actionName, createStore, expectedFields) => {
    const { services } = await selectMealAction(actionName);

    await typeText("Name", "Desk lunch");
    await pressControl(/^Save/);

    const savedItems = listAllItems(openStores(services).getStore(createStore).getState());
    expect(savedItems).toMatchObject([{ name: "Desk lunch", ...expectedFields }]);
  });

  test("one undo restores every entry", async () => {
    const { services, foodEntries } = await selectMealAction();
    await pressControl("¼", "radio");
    await moveToYesterday();

    await pressControl("Undo");

    expect(readStoredEntries(services)).toEqual(foodEntries);
    expect(readStoredEntries(services, "2027-01-06")).toEqual([]);
  });
});
