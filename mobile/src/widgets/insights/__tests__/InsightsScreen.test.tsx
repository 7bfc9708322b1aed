import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createIntakeEntries, createPlateauAccount, repeatIntake } from "../../../../test/insightsFixtures";
import { advanceTimers, pressControl, renderApp, selectSegment } from "../../../../test/renderApp";

function renderInsights(overrides?) {
  return renderApp(createPlateauAccount(overrides).services, "/insights");
}

test.each(["/", "/food", "/weight"])("Insights opens from %s", async path => {
  await renderApp(createPlateauAccount().services, path);

  await pressControl("Insights");

  expect(screen).toHavePathname("/insights");
});

test("today and future days stay out of the figures", async () => {
  await renderInsights({ foodEntries: createIntakeEntries({ "-1": 2400, 0: 1500, 1: 1900, 2: 2200 }) });

  expect(screen.getByText("2,050")).toBeOnTheScreen();
  expect(screen.getByLabelText("Within target: 1 of 2 days")).toBeOnTheScreen();
});

test("a longer range includes earlier days", async () => {
  await renderInsights();

  await selectSegment("1y");

  expect(screen.getAllByLabelText("Stew, 28 times, 100%")).toHaveLength(2);
});

test("the trend's change names its start when the weigh-ins begin within the range", async () => {
  await renderInsights();

  await selectSegment("1y");

  expect(screen.getByLabelText("Trend: 0.0 kg since 10 Dec")).toBeOnTheScreen();
});

describe("the first use with half a year of food", () => {
  const foodEntries = createIntakeEntries(repeatIntake(1950, 180));

  test("shows a loading state", async () => {
    await renderInsights({ foodEntries });

    expect(screen.getByText("Adding up your food log")).toBeOnTheScreen();
  });

  test("shows the figures once each month is read", async () => {
    await renderInsights({ foodEntries });

    for (let monthIndex = 0; monthIndex < 6; monthIndex++) await advanceTimers(1);

    expect(screen.getByLabelText("Within target: 14 of 14 days")).toBeOnTheScreen();
  });
});

test("a bar opens its day", async () => {
  await renderInsights({ foodEntries: createIntakeEntries({ 2: 2222 }) });

  await pressControl("Tuesday 5 January: 2,222 of 2,000 kcal, over target");

  expect(screen).toHavePathname("/food");
  expect(screen.getByText("222 over target")).toBeOnTheScreen();
});

test("a tap on the chart of a year opens the day under it", async () => {
  await renderInsights({ foodEntries: createIntakeEntries({ 1: 2000, 200: 2222 }) });
  await selectSegment("1y");

  act(() => fireGestureHandler(getByGestureTestId("intake-chart-tap"), [{ x: 0 }]));
  await advanceTimers();

  expect(screen.getByText("222 over target")).toBeOnTheScreen();
});

test("a partly logged day is left out", async () => {
  await renderInsights({ foodEntries: createIntakeEntries({ 1: 700, 2: 2000, 3: 2100 }) });
  expect(screen.getByText("One partly logged day is left out")).toBeOnTheScreen();
});

test("a partly logged day counts once it is marked complete", async () => {
  await renderInsights({ foodEntries: createIntakeEntries({ 1: 700, 2: 2000, 3: 2100 }) });

  await pressControl("All days");
  await pressControl("Yesterday is complete", "checkbox");

  expect(screen.getByText("1,600", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("without enough data it shows how close the user is", async () => {
  await renderInsights({ foodEntries: createIntakeEntries(repeatIntake(2000, 9)), weights: { "2027-01-05": 70 } });

  expect(screen.getByLabelText("Fully logged days: 9 of 14")).toBeOnTheScreen();
  expect(screen.getByLabelText("Weigh-ins while logging: 1 of 4")).toBeOnTheScreen();
  expect(screen.queryByText("You burn about")).toBeNull();
});

test("figures follow the user's units", async () => {
  await renderInsights({ profile: { unit: "st", energyUnit: "kJ" } });

  expect(screen.getByText("target 8,368")).toBeOnTheScreen();
  expect(screen.queryByText(/kcal|kg|calories/i)).toBeNull();
});

test("a free user sees the weight figures and the plans", async () => {
  await renderInsights({ isSubscriber: false, foodEntries: [] });

  expect(screen.getByText("kg in 2 weeks")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "See plans" })).toBeOnTheScreen();
});

test("a lapsed subscriber can read the history", async () => {
  await renderInsights({ isSubscriber: false });

  expect(screen.getByText("Average eaten")).toBeOnTheScreen();
  expect(screen.getByText("Measured from 28 logged days and 29 weigh-ins")).toBeOnTheScreen();
});
