import "react-native-gesture-handler/jestSetup";

import { act, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createOwnFoodStore } from "@/entities/food";
import { createTargetsStore } from "@/entities/targets";

import { createTestAccount } from "../../../../test/createTestAccount";
import { getCalorieBar, pressControls, readStoredEntries, startFoodApp } from "../../../../test/foodActions";
import {
  createPieEntry,
  createTestEntry,
  createTestFood,
  SOUP,
  YESTERDAY,
  YESTERDAY_LABEL,
} from "../../../../test/foodFixtures";
import { advanceTimers, openTab, pressControl, renderApp } from "../../../../test/renderApp";

async function swipeWeekStrip(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId("week-strip"), events));
  await advanceTimers(300);
}

describe("selecting a day", () => {
  test("the week strip gives each day's calories", async () => {
    await startFoodApp("/food", { foodEntries: [createPieEntry(YESTERDAY, { grams: 420 })] });

    expect(screen.getByRole("button", { name: "Wednesday 6 January, 2,100 kcal, 100 over target" })).toBeEnabled();
  });

  test("days can be opened up to a week ahead", async () => {
    await startFoodApp("/food");

    await pressControl("January 2027, choose a day");

    expect(screen.getByLabelText(/^Thursday 14 January/)).toBeEnabled();
    expect(screen.getByLabelText(/^Friday 15 January/)).toBeDisabled();
  });

  test.each([
    ["right selects the previous week", 100, /^Thursday 31 December/],
    ["left selects the next week", -100, /^Thursday 14 January/],
  ])("a swipe to the %s", async (_, translationX, expectedName) => {
    await startFoodApp("/food");

    await swipeWeekStrip(translationX);

    expect(screen.getByRole("button", { name: expectedName })).toBeSelected();
  });

  test("swipes stop at the last day that can be logged", async () => {
    await startFoodApp("/food");
    await pressControl(/^Sunday 10 January/);

    await swipeWeekStrip(-100);
    await swipeWeekStrip(-100);

    expect(screen.getByRole("button", { name: /^Thursday 14 January/ })).toBeSelected();
  });

  test("the month sheet opens a day of an earlier month", async () => {
    await startFoodApp("/food", { foodEntries: [createPieEntry("2026-12-09")] });

    await pressControls("January 2027, choose a day", "Previous month", "Wednesday 9 December, 500 kcal");

    expect(getCalorieBar("500")).toBeOnTheScreen();
  });

  test("a new target applies from its start date", async () => {
    const { services, stores } = createTestAccount();
    const newTargets = { startDate: "2027-01-07", kcal: 1600, proteinG: 100, carbsG: 200, fatG: 44, source: "manual" };
    stores.getStore(createTargetsStore).getState().saveItems([newTargets]);
    await renderApp(services, "/food");
    expect(screen.getByText("/ 1,600 kcal")).toBeOnTheScreen();
  });

  test("a past day keeps its own target", async () => {
    const { services, stores } = createTestAccount();
    const newTargets = { startDate: "2027-01-07", kcal: 1600, proteinG: 100, carbsG: 200, fatG: 44, source: "manual" };
    stores.getStore(createTargetsStore).getState().saveItems([newTargets]);
    await renderApp(services, "/food");

    await pressControl(YESTERDAY_LABEL);

    expect(screen.getByText("/ 2,000 kcal")).toBeOnTheScreen();
  });

  test("Today's card opens the current day after a past day was viewed", async () => {
    await startFoodApp("/food");
    await pressControl(YESTERDAY_LABEL);
    await openTab("Today");

    await pressControl("2,000 kcal left");

    expect(screen.getByRole("button", { name: /^Thursday 7 January/ })).toBeSelected();
  });
});

describe("one-tap logging", () => {
  const foodEntries = [createPieEntry(YESTERDAY), createTestEntry({ date: YESTERDAY })];

  test("repeating a meal copies its foods in order", async () => {
    const { services } = await startFoodApp("/food", { foodEntries });

    await pressControl("Repeat yesterday’s lunch");

    expect(readStoredEntries(services)).toMatchObject([{ name: "Pie" }, { name: "White rice", grams: 150 }]);
  });

  test("the chips are outside the list that grows when one is tapped", async () => {
    await startFoodApp("/food", { foodEntries });

    const [dayList] = screen.UNSAFE_getAllByType(ScrollView).filter(list => within(list).queryByText("Breakfast"));

    expect(screen.getByLabelText(/^Log Pie again/)).toBeOnTheScreen();
    expect(within(dayList).queryByLabelText(/^Log Pie again/)).toBeNull();
  });

  test("yesterday's leftovers take one tap", async () => {
    const recipe = { ingredients: [SOUP], finishedGrams: 1800 };
    const chilli = { ...createTestFood("Chilli"), foodKey: "recipe:1", recipe };
    const { services, stores } = createTestAccount({
      foodEntries: [createTestEntry({ ...chilli, date: YESTERDAY, slot: "dinner", grams: 300 })],
    });
    stores.getStore(createOwnFoodStore).getState().saveItems([chilli]);
    await renderApp(services, "/food");

    await pressControl("Add leftover Chilli to lunch");

    expect(readStoredEntries(services)).toMatchObject([{ name: "Chilli", slot: "lunch", grams: 300 }]);
  });

  test("the usual breakfast takes one tap from Today", async () => {
    const breakfast = foodEntries.map(entry => ({ ...entry, slot: "breakfast" }));
    const { services } = await startFoodApp("/", { time: "2027-01-07T07:30", foodEntries: breakfast });

    await pressControl("Usual breakfast");

    expect(readStoredEntries(services)).toMatchObject([{ name: "Pie", slot: "breakfast" }, { name: "White rice" }]);
  });

  test("Describe opens for the selected day", async () => {
    const { app } = await startFoodApp("/food");

    await pressControls(/^Friday 8 January/, "Describe a meal");

    expect(app.getPathname()).toBe("/scan-meal");
    expect(app.getSearchParams()).toMatchObject({ date: "2027-01-08", mode: "description" });
  });

  test.each(["Repeat yesterday’s lunch", "Log Pie again, 100 g"])("%j can be undone", async controlName => {
    const { services } = await startFoodApp("/food", { foodEntries });

    await pressControls(controlName, "Undo");

    expect(readStoredEntries(services)).toEqual([]);
    expect(readStoredEntries(services, YESTERDAY)).toEqual(foodEntries);
  });
});

test.each([
  { log: "an empty log", foodEntries: [], expectedCount: 1 },
  { log: "a log with an old entry", foodEntries: [createPieEntry("2026-03-01")], expectedCount: 0 },
])("$log shows $expectedCount import offers", async ({ foodEntries, expectedCount }) => {
  await startFoodApp("/food", { isSubscriber: false, foodEntries });

  expect(screen.queryAllByLabelText(/^Import/)).toHaveLength(expectedCount);
});

describe("free user", () => {
  const accountOptions = {
    isSubscriber: false,
    foodEntries: [createPieEntry("2027-01-07"), createPieEntry(YESTERDAY, { slot: "dinner" })],
  };

  test("sees existing entries without the one-tap actions", async () => {
    await startFoodApp("/food", accountOptions);

    expect(screen.getByRole("button", { name: "Pie, 100 g, 500 kcal" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Repeat|Log|Add to) / })).toBeNull();
  });

  test("a tap on an entry shows its numbers, read-only", async () => {
    const { app } = await startFoodApp("/food", accountOptions);

    await pressControl("Pie, 100 g, 500 kcal");

    expect(app.getPathname()).toBe("/food");
    expect(screen.getByLabelText("Calories: 500 kcal")).toBeOnTheScreen();
    expect(screen.queryByText("Save")).toBeNull();
  });

  test("reaches their own foods from the day menu", async () => {
    const { app } = await startFoodApp("/food", accountOptions);

    await pressControls("Day options", "Your foods");

    expect(app.getPathname()).toBe("/your-foods");
  });

  test.each(["Search foods", "Scan barcode", "Scan meal", "Describe a meal", "Quick add", "Manual entry", "See plans"])(
    "%j opens the paywall",
    async controlName => {
      const { app } = await startFoodApp("/food", accountOptions);

      await pressControl(controlName);

      expect(app.getPathname()).toBe("/paywall");
    },
  );
});
