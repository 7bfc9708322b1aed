import "react-native-gesture-handler/jestSetup";

import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createTargetsStore } from "@/entities/profile";

import { createTestAccount } from "../../../../test/createTestAccount";
import {
  getCalorieBar,
  readStoredEntries,
  startFoodApp,
  submitManualFood,
  submitQuickAdd,
} from "../../../../test/foodActions";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import { advanceTimers, openTab, pressControl, renderApp } from "../../../../test/renderApp";
import { setTimeZone } from "../../../../test/setTimeZone";

const YESTERDAY = "2027-01-06";
const YESTERDAY_LABEL = /^Wednesday 6 January/;

function createPieEntry(date, overrides) {
  return createTestEntry({ ...createTestFood("Pie", { kcal: 500 }), grams: 100, date, ...overrides });
}

async function pressControls(...names) {
  for (const name of names) await pressControl(name, /button|radio/);
}

async function swipeWeekStrip(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId("week-strip"), events));
  await advanceTimers(300);
}

describe("selecting a day", () => {
  test("the week strip gives each day's calories and disables future days", async () => {
    await startFoodApp("/food", { foodEntries: [createPieEntry(YESTERDAY, { grams: 420 })] });

    expect(screen.getByRole("button", { name: "Wednesday 6 January, 2,100 kcal, 100 over target" })).toBeEnabled();
    expect(screen.getByRole("button", { name: /^Friday 8 January/ })).toBeDisabled();
  });

  test.each([
    ["right selects the previous week", 100, /^Thursday 31 December/],
    ["left never selects a future week", -100, /^Thursday 7 January/],
  ])("a swipe to the %s", async (_, translationX, expectedName) => {
    await startFoodApp("/food");

    await swipeWeekStrip(translationX);

    expect(screen.getByRole("button", { name: expectedName })).toBeSelected();
  });

  test("the month sheet opens a day of an earlier month", async () => {
    await startFoodApp("/food", { foodEntries: [createPieEntry("2026-12-09")] });

    await pressControls("January 2027, choose a day", "Previous month", "Wednesday 9 December, 500 kcal");

    expect(getCalorieBar("500")).toBeOnTheScreen();
  });

  test("a past day keeps its own target", async () => {
    const { services, stores } = createTestAccount();
    const newTargets = { startDate: "2027-01-07", kcal: 1600, proteinG: 100, carbsG: 200, fatG: 44, source: "manual" };
    stores.getStore(createTargetsStore).getState().saveItems([newTargets]);
    await renderApp(services, "/food");
    expect(screen.getByText("/ 1,600 kcal")).toBeOnTheScreen();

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

describe("logging while viewing yesterday", () => {
  const submit500Kcal = () => submitQuickAdd("500");

  test.each([
    { route: "search", controlNames: ["Search foods", /^Add Pie/] },
    { route: "quick add", controlNames: ["Quick add"], completeForm: submit500Kcal },
    { route: "manual entry", controlNames: ["Manual entry"], completeForm: submitManualFood },
    { route: "a recent food", controlNames: [/^Log Pie again/] },
    { route: "a changed meal", controlNames: ["Change meal", "Snack", /^Log Pie again/], expectedSlot: "snack" },
    { route: "a repeated meal", controlNames: ["Repeat dinner from Mon 4 Jan"], expectedSlot: "dinner" },
    { route: "a slot's search", controlNames: ["Add to dinner", /^Add Pie/], expectedSlot: "dinner" },
    {
      route: "a slot's quick add",
      controlNames: ["Add to dinner", "Quick add"],
      completeForm: submit500Kcal,
      expectedSlot: "dinner",
    },
    {
      route: "a slot's manual entry",
      controlNames: ["Add to dinner", "Manual entry"],
      completeForm: submitManualFood,
      expectedSlot: "dinner",
    },
  ])("$route logs to yesterday", async ({ controlNames, completeForm, expectedSlot = "lunch" }) => {
    const { services } = await startFoodApp("/food", {
      foodEntries: [createPieEntry("2027-01-04", { slot: "dinner" })],
    });

    await pressControls(YESTERDAY_LABEL, ...controlNames);
    await completeForm?.();

    expect(readStoredEntries(services, YESTERDAY)).toMatchObject([{ slot: expectedSlot, per100g: { kcal: 500 } }]);
    expect(readStoredEntries(services)).toEqual([]);
  });

  test.each([
    [["Scan meal"], "/scan-meal", "lunch"],
    [["Scan barcode"], "/scan-barcode", "lunch"],
    [["Add to dinner", "Scan meal"], "/scan-meal", "dinner"],
  ])("%j opens %s for yesterday’s %s", async (controlNames, expectedPath, expectedSlot) => {
    const { app } = await startFoodApp("/food");

    await pressControls(YESTERDAY_LABEL, ...controlNames);

    expect(app.getPathnameWithParams()).toBe(`${expectedPath}?date=${YESTERDAY}&slot=${expectedSlot}`);
  });
});

describe("one-tap logging", () => {
  const foodEntries = [createPieEntry(YESTERDAY), createTestEntry({ date: YESTERDAY })];

  test("repeating a meal copies its foods in order", async () => {
    const { services } = await startFoodApp("/food", { foodEntries });

    await pressControl("Repeat yesterday’s lunch");

    expect(readStoredEntries(services)).toMatchObject([{ name: "Pie" }, { name: "White rice", grams: 150 }]);
  });

  test.each(["Repeat yesterday’s lunch", "Log Pie again, 100 g"])("%j can be undone", async controlName => {
    const { services } = await startFoodApp("/food", { foodEntries });

    await pressControls(controlName, "Undo");

    expect(readStoredEntries(services)).toEqual([]);
    expect(readStoredEntries(services, YESTERDAY)).toEqual(foodEntries);
  });
});

describe("date changes", () => {
  async function advanceToMidnight(services) {
    services.clock.setTime("2027-01-08T00:00");
    await advanceTimers(60_000);
  }

  async function resumeNextMorning(services) {
    await act(async () => services.appLifecycle.setState("background"));
    services.clock.setTime("2027-01-08T07:00");
    await act(async () => services.appLifecycle.setState("active"));
  }

  test("the day rolls over at midnight", async () => {
    const { services } = await startFoodApp("/food", { time: "2027-01-07T23:59" });

    await advanceToMidnight(services);

    expect(screen.getByRole("button", { name: /^Friday 8 January/ })).toBeSelected();
  });

  test("after resuming the next morning, a food is logged to the new day's breakfast", async () => {
    const { services } = await startFoodApp("/food", {
      time: "2027-01-07T23:50",
      foodEntries: [createPieEntry(YESTERDAY)],
    });
    await pressControl(YESTERDAY_LABEL);
    await resumeNextMorning(services);

    await pressControl(/^Log Pie again/);

    expect(readStoredEntries(services, "2027-01-08")).toMatchObject([{ name: "Pie", slot: "breakfast" }]);
  });

  test("a meal begun before midnight keeps its date while the search sheet is open", async () => {
    const foodEntries = [createPieEntry(YESTERDAY)];
    const { services } = await startFoodApp("/food", { time: "2027-01-07T23:59", foodEntries });
    await pressControl("Add to dinner");
    await advanceToMidnight(services);

    await pressControl(/^Add Pie/);

    expect(readStoredEntries(services, "2027-01-07")).toMatchObject([{ name: "Pie", slot: "dinner" }]);
  });

  test("a form that is open at midnight names the day that it logs to", async () => {
    const { services } = await startFoodApp("/food", { time: "2027-01-07T23:59" });
    await pressControl("Quick add");

    await advanceToMidnight(services);

    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  });

  test("a search sheet left open overnight logs to the new day's breakfast", async () => {
    const foodEntries = [createPieEntry(YESTERDAY)];
    const { services } = await startFoodApp("/food", { time: "2027-01-07T20:00", foodEntries });
    await pressControl("Add to dinner");
    await resumeNextMorning(services);

    await pressControl(/^Add Pie/);

    expect(readStoredEntries(services, "2027-01-08")).toMatchObject([{ name: "Pie", slot: "breakfast" }]);
  });

  test("a lunch logged in Berlin stays on its date in Los Angeles", async () => {
    setTimeZone("Europe/Berlin");
    const { services, app } = await startFoodApp("/food", { time: "2027-05-02T12:30" });
    await pressControl("Quick add");
    await submitQuickAdd("500");
    app.unmount();

    setTimeZone("America/Los_Angeles");
    await renderApp(services, "/food");

    expect(screen.getByRole("button", { name: "Sunday 2 May, 500 kcal" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Lunch · 500 kcal" })).toBeOnTheScreen();
  });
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

  test.each([
    "Search foods",
    "Scan barcode",
    "Scan meal",
    "Quick add",
    "Manual entry",
    "Pie, 100 g, 500 kcal",
    "See plans",
  ])("%j opens the paywall", async controlName => {
    const { app } = await startFoodApp("/food", accountOptions);

    await pressControl(controlName);

    expect(app.getPathname()).toBe("/paywall");
  });
});
