import { act, screen } from "@testing-library/react-native";

import {
  pressControls,
  readStoredEntries,
  startFoodApp,
  submitManualFood,
  submitQuickAdd,
} from "../../../../test/foodActions";
import { createPieEntry, YESTERDAY, YESTERDAY_LABEL } from "../../../../test/foodFixtures";
import { advanceTimers, pressControl, renderApp, typeText } from "../../../../test/renderApp";
import { setTimeZone } from "../../../../test/setTimeZone";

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

  async function resumeAppAfterMidnight(services) {
    await advanceToMidnight(services);
    await act(async () => services.appLifecycle.setState("background"));
    await act(async () => services.appLifecycle.setState("active"));
  }

  test("dinner opened at 23:56 stays that dinner when the app is left briefly after midnight", async () => {
    const foodEntries = [createPieEntry(YESTERDAY)];
    const { services } = await startFoodApp("/food", { time: "2027-01-07T23:56", foodEntries });
    await pressControl("Add to dinner");
    await resumeAppAfterMidnight(services);

    await pressControl(/^Add Pie/);

    expect(readStoredEntries(services, "2027-01-07")).toMatchObject([{ name: "Pie", slot: "dinner" }]);
  });

  test.each([
    { day: "a chosen past day", dayLabel: YESTERDAY_LABEL, leaveApp: resumeAppAfterMidnight, date: YESTERDAY },
    { day: "a chosen past day", dayLabel: YESTERDAY_LABEL, leaveApp: resumeNextMorning, date: YESTERDAY },
    { day: "the current day", dayLabel: /^Thursday 7/, leaveApp: resumeNextMorning, date: "2027-01-07" },
  ])("a filled form keeps $day through $leaveApp.name", async ({ dayLabel, leaveApp, date }) => {
    const { services } = await startFoodApp("/food", { time: "2027-01-07T23:56" });
    await pressControls(dayLabel, "Quick add");
    await pressControl("Dinner", "radio");
    await typeText("Calories", "500");
    await leaveApp(services);

    await pressControl("Add");

    expect(readStoredEntries(services, date)).toMatchObject([{ slot: "dinner", per100g: { kcal: 500 } }]);
  });

  test("a chosen past day stays on screen through midnight", async () => {
    const { services } = await startFoodApp("/food", { time: "2027-01-07T23:56" });
    await pressControl(YESTERDAY_LABEL);

    await resumeAppAfterMidnight(services);

    expect(screen.getByRole("button", { name: YESTERDAY_LABEL })).toBeSelected();
  });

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
