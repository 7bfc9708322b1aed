import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Dimensions } from "react-native";

import { createPlanStore, selectHistory } from "@/entities/profile";
import { colorsByScheme } from "@/shared/ui/theme/colors";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp, selectSegment, typeText } from "../../../../test/renderApp";
import { createLinearWeights, createPlan, CURRENT_DATE, indexWeightsByDate } from "../../../../test/weightFixtures";

const MAINTAIN = { goalType: "maintain", goalWeightKg: 70, ratePerWeekKg: 0 };
const RISING_WEIGHTS = createLinearWeights(14, 69, 0.3);

/** The default plan's weight today is 70 kg. */
async function openToday(weights, plan = {}, isSubscriber = true) {
  const { services } = createTestAccount({
    isSubscriber,
    plan: createPlan(plan),
    weights: indexWeightsByDate(weights),
  });
  return { services, app: await renderApp(services) };
}

test.each([
  ["On pace", "0.4 kg ahead of plan", "positiveBanner", [69.6, 69.6, 69.6], {}],
  ["On pace", "within 0.5 kg of plan", "positiveBanner", [70.5, 70.5, 70.5], {}],
  ["On pace", "within 1.0 kg of your goal", "positiveBanner", [71, 71, 71], MAINTAIN],
  ["Goal reached", "your goal was 65.0 kg", "positiveBanner", [65, 65, 65], {}],
  ["Behind plan", "0.7 kg behind plan", "negativeBanner", [70.7, 70.7, 70.7], {}],
  ["Behind plan", "just over 0.5 kg behind plan", "negativeBanner", [70.5, 70.5, 70.6], {}],
  ["Outside your range", "just over 1.0 kg above your goal", "negativeBanner", [71, 71, 71.1], MAINTAIN],
  ["On pace", "Average of last 3 · within 0.5 kg of plan", "positiveBanner", { 0: 70.2, 7: 70.7, 14: 71.2 }, {}],
  ["Behind plan", "Average of last 3 · 6.0 kg behind plan", "negativeBanner", { 0: 76, 7: 76.5, 14: 77 }, {}],
  ["Moving the wrong way", "up 0.3 kg in the last 7 days", "negativeBanner", RISING_WEIGHTS, {}],
  ["Outside your range", "1.5 kg below your goal", "negativeBanner", [68.5, 68.5, 68.5], MAINTAIN],
])("the banner reads %s, %s", async (title, reason, colorRole, weights, plan) => {
  await openToday(weights, plan);
  expect(screen.getByRole("button", { name: title })).toHaveTextContent(reason, { exact: false });
  expect(screen.getByTestId("status-banner")).toHaveStyle({ backgroundColor: colorsByScheme.dark[colorRole] });
});

test("a new user is told to weigh in", async () => {
  await openToday([]);
  expect(screen.getByText(/^Tap Weigh in/)).toBeOnTheScreen();
});

test("Building trend counts the missing weigh-ins", async () => {
  await openToday([70]);
  expect(screen.getByRole("button", { name: "Building trend" })).toHaveTextContent(/2 more daily weigh-ins/);
});

test("a weekly average has Building trend as its caption and asks for no weigh-in", async () => {
  await openToday({ 0: 70.2, 7: 70.7, 14: 71.2 }, {}, false);

  expect(screen.getByRole("button", { name: "On pace" })).toHaveTextContent(/Building trend.*70\.7kg/);
  expect(screen.getByTestId("status-banner")).not.toHaveTextContent(/weigh-in/);
});

test("readings that precede the plan give no average", async () => {
  await openToday({ 0: 70, 7: 70.5, 14: 71 }, { startDate: CURRENT_DATE, startWeightKg: 70 }, false);

  expect(screen.getByText("Latest weigh-in · Today")).toBeOnTheScreen();
});

test("a new goal after a pause is measured from the latest reading", async () => {
  await openToday({ 0: 73, 15: 70, 16: 70 }, { ...MAINTAIN, startDate: "2026-12-01" });
  act(() => router.navigate("/goal"));

  await selectSegment("Lose");
  await typeText("Goal weight", "71");
  await pressControl("Save");

  expect(screen.getByLabelText("To goal: 2.0 kg")).toBeOnTheScreen();
});

test("a weekly average at the goal offers maintain", async () => {
  await openToday({ 0: 64.6, 7: 65, 14: 65.2 }, {}, false);

  await pressControl("Switch to maintain");

  expect(screen.getByLabelText("Your range: 64.0–66.0 kg")).toBeOnTheScreen();
});

describe("once the free check-in is used", () => {
  const weights = { 2: 70.2, 9: 70.7, 16: 71.2 };

  test("the banner shows the week's reading", async () => {
    await openToday(weights, {}, false);

    expect(screen.getByLabelText("Tue 5 Jan: 70.2 kg")).toBeOnTheScreen();
  });

  test("the banner names the day of the next one", async () => {
    await openToday({ 2: 70.2 }, {}, false);

    expect(
      screen.getByText("2 more weekly weigh-ins show your pace. Your next free one is on Monday 11 January."),
    ).toBeOnTheScreen();
  });
});

test("the banner lists today's weight, the distance and the arrival", async () => {
  await openToday(createLinearWeights(21, 69.7, -0.7));
  for (const label of ["Today: 69.7 kg", "To goal: 5.0 kg", "Arrival: Late February"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("the next morning clears today's weight and keeps the streak", async () => {
  const { services } = await openToday([70, 70]);
  act(() => services.appLifecycle.setState("background"));
  services.clock.setTime("2027-01-08T07:00");
  act(() => services.appLifecycle.setState("active"));
  await advanceTimers();
  expect(screen.getByLabelText("Today: Not yet")).toBeOnTheScreen();
  expect(screen.getByLabelText("Weigh-in streak: 2 days")).toBeOnTheScreen();
});

test("a free user has a streak in weeks", async () => {
  await openToday({ 2: 70, 9: 70, 16: 70 }, {}, false);
  expect(screen.getByLabelText("Weigh-in streak: 3 weeks")).toBeOnTheScreen();
});

describe("the note for a reached milestone", () => {
  const weights = { 0: 69, 7: 69.6, 14: 69.6 };

  test("names the progress", async () => {
    await openToday(weights);
    expect(screen.getByText("Milestone 1 of 4, with 1.6 kg lost.")).toBeOnTheScreen();
  });

  test("stays closed at the next start", async () => {
    const { services, app } = await openToday(weights);
    await pressControl("Close milestone note");
    app.unmount();
    await renderApp(services);
    expect(screen.queryByText(/^Milestone 1/)).toBeNull();
  });
});

test("Switch to maintain replaces the reached goal", async () => {
  await openToday([65, 65, 65]);
  await pressControl("Switch to maintain");
  expect(screen.getByLabelText("Your range: 64.0–66.0 kg")).toBeOnTheScreen();
});

test("the restart offer adds a plan from the trend", async () => {
  const { services } = await openToday([71, 72, 73]);
  await pressControl("Restart plan from my trend");
  const plans = selectHistory(openStores(services).getStore(createPlanStore).getState());
  expect(plans).toEqual([createPlan(), createPlan({ startDate: CURRENT_DATE, startWeightKg: 72 })]);
});

test("a dismissed restart offer stays hidden at the next start", async () => {
  const { services, app } = await openToday([72, 72, 72]);
  await pressControl("Keep my plan");
  app.unmount();
  await renderApp(services);
  expect(screen.getByText("Behind plan")).toBeOnTheScreen();
  expect(screen.queryByText("Restart plan from my trend")).toBeNull();
});

test.each([
  ["Settings", "/settings", true, { 1: 70 }],
  ["Building trend", "/weight", true, { 1: 70 }],
  ["Take photos", "/check-in", true, { 1: 70 }],
  ["Scan meal", "/scan-meal", true, { 1: 70 }],
  ["Take photos", "/check-in", false, { 0: 70 }],
  ["Take photos", "/paywall", false, { 1: 70 }],
  ["Scan meal", "/paywall", false, {}],
])("%s opens %s when isSubscriber is %p", async (label, expectedPath, isSubscriber, weights) => {
  const { app } = await openToday(weights, {}, isSubscriber);
  await pressControl(label);
  expect(app.getPathname()).toBe(expectedPath);
});

describe("in a short window", () => {
  const defaultWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 568, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([
    ["a subscriber's calories precede the actions", true, [70], /kcal left/],
    ["a free user's due weigh-in precedes the target", false, { 7: 70 }, /Weigh in/],
    ["a free user's target precedes a locked weigh-in", false, { 1: 70 }, /See plans/],
  ])("%s", async (_, isSubscriber, weights, expectedText) => {
    await openToday(weights, {}, isSubscriber);
    const [firstButton] = screen.getAllByRole("button", { name: /^Weigh in$|kcal left|See plans/ });
    expect(firstButton).toHaveTextContent(expectedText);
  });
});
