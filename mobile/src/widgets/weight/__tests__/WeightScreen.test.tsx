import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { LineChart } from "react-native-gifted-charts";
import { Path } from "react-native-svg";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, openTab, pressControl, renderApp, selectSegment } from "../../../../test/renderApp";
import { setTimeZone } from "../../../../test/setTimeZone";
import { saveWeight } from "../../../../test/weighInActions";
import { createLinearWeights, createPlan, indexWeightsByDate } from "../../../../test/weightFixtures";

const FALLING_WEIGHTS = createLinearWeights(100, 69.7, -0.7);

/** The default plan's weight today is 70 kg. */
function openChart(weights, plan = {}, unit = "kg") {
  return renderApp(
    createTestAccount({ profile: { unit }, plan: createPlan(plan), weights: indexWeightsByDate(weights) }).services,
    "/weight",
  );
}

function listDotXCoordinates() {
  return [...screen.getByTestId("chart-dots").props.d.matchAll(/M(\S+)/g)].map(match => Number(match[1]));
}

async function dragToFirstDay() {
  act(() =>
    fireGestureHandler(getByGestureTestId("chart-drag"), [{ x: 200 }, { x: 100 }, { x: 50 }, { x: 0 }, { x: 0 }]),
  );
  await advanceTimers();
}

test("a chart without weigh-ins shows the empty state", async () => {
  await openChart([]);
  expect(screen.getByText("Your chart starts here")).toBeOnTheScreen();
});

test("the first weigh-in replaces the empty state with one dot", async () => {
  await openChart([]);
  await pressControl("Weigh in");
  await saveWeight("70");
  expect(listDotXCoordinates()).toHaveLength(1);
});

test.each([
  [[], 1],
  [[70], 1],
  [[70, 70], 0],
])("with the readings %j there are %i import rows", async (weights, rowCount) => {
  await openChart(weights);
  expect(screen.queryAllByRole("button", { name: /^Import/ })).toHaveLength(rowCount);
});

test("dots are spaced by date", async () => {
  await openChart({ 0: 69, 1: 70, 21: 71 });
  const [firstX, secondX, thirdX] = listDotXCoordinates();
  expect((secondX - firstX) / (thirdX - secondX)).toBeCloseTo(20);
});

test("two readings between gaps give two dots and numeric paths", async () => {
  await openChart({ 10: 69, 20: 70 });
  expect(listDotXCoordinates()).toHaveLength(2);
  expect(
    within(screen.getByTestId("chart-lines"))
      .UNSAFE_queryAllByType(Path)
      .map(path => path.props.d)
      .join(" "),
  ).toMatch(/^[ML\d. ]+$/);
});

test("a line without an estimated point is drawn once, through every day", async () => {
  await openChart(FALLING_WEIGHTS);
  const paths = within(screen.getByTestId("chart-lines")).UNSAFE_queryAllByType(Path);
  const solidPaths = paths.filter(({ props }) => props.strokeDasharray === undefined);
  expect(solidPaths.map(({ props }) => props.d.match(/[ML]/g).length)).toEqual([30]);
});

async function renderAfterSpringClockChange() {
  setTimeZone("Europe/Berlin");
  const weights = { "2026-03-28": 70, "2026-03-29": 71, "2026-03-30": 69 };
  await renderApp(createTestAccount({ time: "2026-03-30T07:00", plan: { startDate: "2026-03-28" }, weights }).services);
}

test("readings around the spring clock change give streak 3", async () => {
  await renderAfterSpringClockChange();
  expect(screen.getByLabelText("Weigh-in streak: 3 days")).toBeOnTheScreen();
});

test("readings around the spring clock change give trend 70.0 and three dots", async () => {
  await renderAfterSpringClockChange();
  await openTab("Weight");
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: /^Trend · Today: 70\.0 kg/ });
  expect(listDotXCoordinates()).toHaveLength(3);
});

test("the tiles describe the selected range", async () => {
  await openChart(FALLING_WEIGHTS);
  await selectSegment("90d");
  expect(screen.getByLabelText("Change in 90 days: −8.9 kg")).toBeOnTheScreen();
  expect(screen.getByLabelText("Current pace: −0.7 kg a week")).toBeOnTheScreen();
  expect(screen.getByLabelText("To goal (65.0 kg): 5.0 kg")).toBeOnTheScreen();
  expect(screen.getByLabelText("Arrival: Late February")).toBeOnTheScreen();
});

test("the chart opens on a range that includes the latest reading", async () => {
  await openChart({ 100: 70 });
  expect(screen.getByText("Change in a year")).toBeOnTheScreen();
});

test("a range without readings says so", async () => {
  await openChart({ 100: 70 });
  await selectSegment("30d");
  expect(screen.getByText("No weigh-ins in this range")).toBeOnTheScreen();
});

test("a weekly average is shown with the plan at its mean date", async () => {
  await openChart({ 0: 70, 7: 70.5, 14: 71 });
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
    text: "Average of last 3 · Today: 70.5 kg, Reading: 70.0 kg, Plan then: 70.5 kg",
  });
});

test("weekly readings give a pace and an arrival", async () => {
  await openChart({ 0: 70, 7: 70.5, 14: 71 });
  expect(screen.getByLabelText("Current pace: −0.5 kg a week")).toBeOnTheScreen();
  expect(screen.getByLabelText("Arrival: Mid March")).toBeOnTheScreen();
});

test("the bar shows the progress and the next milestone", async () => {
  await openChart([69, 69, 69]);
  expect(screen.getByRole("progressbar")).toHaveAccessibleName("2.0 of 6.0 kg lost. Next milestone 68.0 kg");
});

test("the weight axis is in stone and pounds", async () => {
  await openChart([70, 70, 70], {}, "st");
  expect(screen.getByText("11 st 1")).toBeOnTheScreen();
});

test("dates at a large text size are fewer and never truncated", async () => {
  await openChart(FALLING_WEIGHTS);
  const defaultLabels = screen.getAllByText(/^\d+ (Dec|Jan)$/);

  fireEvent(defaultLabels[0], "layout", { nativeEvent: { layout: { height: 64 } } });

  const labels = screen.getAllByText(/^\d+ (Dec|Jan)$/);
  expect(labels.length).toBeLessThan(defaultLabels.length);
  expect(labels[0]).not.toHaveProp("numberOfLines");
});

test("the legend names the monthly means of a long history", async () => {
  await openChart({ 0: 70, 1000: 80 });
  await selectSegment("All");
  expect(screen.getByText("Monthly averages")).toBeOnTheScreen();
});

test.each([
  [69, 1],
  [65, 0],
])("a goal of %i kg has %i lines on an axis from 69 kg", async (goalWeightKg, lineCount) => {
  await openChart([69.5, 70, 70], { goalWeightKg });
  expect(screen.queryAllByText(/^Goal \d/)).toHaveLength(lineCount);
});

describe("selection", () => {
  test("a drag shows the day's trend, reading and plan", async () => {
    await openChart(FALLING_WEIGHTS, { startDate: "2026-12-09", startWeightKg: 73 });
    await dragToFirstDay();
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
      text: "Trend · 9 Dec 2026: 72.9 kg, Reading: 72.6 kg, Plan: 73.0 kg",
    });
  });

  test("the marker of a weekly reading is under the cursor", async () => {
    await openChart({ 0: 70, 21: 71, 42: 71, 63: 73, 84: 73, 91: 74, 98: 74 });
    await dragToFirstDay();
    const { left } = StyleSheet.flatten(screen.getByTestId("chart-cursor").props.style);
    expect(screen.getByTestId("chart-marker")).toHaveStyle({ left });
  });

  test("a day before the first plan has no planned weight", async () => {
    await openChart(FALLING_WEIGHTS);
    await dragToFirstDay();
    expect(screen.queryByText(/^Plan \d/)).toBeNull();
  });

  test("a drag does not render the series again", async () => {
    await openChart(FALLING_WEIGHTS);
    const { props } = screen.UNSAFE_getByType(LineChart);
    await dragToFirstDay();
    expect(screen.getByText("Trend · 9 Dec 2026")).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(LineChart).props).toBe(props);
  });

  test("Back to latest clears the selection", async () => {
    await openChart(FALLING_WEIGHTS);
    await dragToFirstDay();
    await pressControl("Back to latest");
    expect(screen.getByText("Trend · Today")).toBeOnTheScreen();
  });
});

describe("screen readers", () => {
  test("get a summary", async () => {
    await openChart(FALLING_WEIGHTS);
    expect(screen.getByRole("adjustable")).toHaveAccessibleName(
      "Weight chart from 9 December 2026 to 7 January 2027. 30 weigh-ins. Your weight went from 72.9 kg to 70.0 kg.",
    );
  });

  test("step through the readings", async () => {
    await openChart(FALLING_WEIGHTS);
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
    expect(screen.getByText("Trend · Yesterday")).toBeOnTheScreen();
  });
});

test("a restart is offered while the user is behind, and moves the plan to the trend", async () => {
  await openChart([72, 72, 72]);
  await pressControl("Restart plan from my trend");
  expect(screen.getByText("Plan 72.0")).toBeOnTheScreen();
  expect(screen.queryByText("Restart plan from my trend")).toBeNull();
});

test.each([
  ["Goal", "/goal"],
  ["History", "/weight-history"],
])("%s opens %s", async (label, expectedPath) => {
  const app = await openChart([70]);
  await pressControl(label);
  expect(app.getPathname()).toBe(expectedPath);
});

test("a reading that is dated tomorrow after a change of time zone stays on the chart", async () => {
  const plan = { startDate: "2027-01-08" };
  await renderApp(createTestAccount({ plan, weights: { "2027-01-08": 70.2 } }).services, "/weight");

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: /^Reading · Tomorrow: 70\.2 kg/ });
});
