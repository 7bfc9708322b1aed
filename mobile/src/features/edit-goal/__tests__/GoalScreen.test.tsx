import { screen } from "@testing-library/react-native";

import { createPlanStore, createTargetsStore, selectHistory } from "@/entities/profile";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { pressControl, renderApp, typeText } from "../../../../test/renderApp";

const WEIGHTS = { "2027-01-05": 69, "2027-01-06": 68, "2027-01-07": 70 };

async function openGoalScreen(account = {}) {
  const { services } = createTestAccount({ weights: WEIGHTS, ...account });
  const app = await renderApp(services, "/goal");
  const readHistory = createStore => selectHistory(openStores(services).getStore(createStore).getState());
  return {
    app,
    services,
    readPlans: () => readHistory(createPlanStore),
    readTargets: () => readHistory(createTargetsStore),
  };
}

test("a new goal starts a plan from today's trend and keeps the earlier plan", async () => {
  const { readPlans } = await openGoalScreen();
  await typeText("Goal weight", "62");
  await pressControl("Save");
  expect(readPlans()).toMatchObject([
    { startDate: "2027-01-04", goalWeightKg: 65 },
    { startDate: "2027-01-07", goalWeightKg: 62, startWeightKg: 69 },
  ]);
});

test.each(["kg", "lb"])("a new activity level keeps the plan of a %s user", async unit => {
  const { readPlans } = await openGoalScreen({ profile: { unit } });
  await pressControl("Very active", "radio");
  await pressControl("Save");
  expect(readPlans()).toHaveLength(1);
});

test("formula targets are recalculated from today only", async () => {
  const { readTargets } = await openGoalScreen({ targets: { source: "formula" } });
  await pressControl("0.25 kg a week", "radio");
  await pressControl("Save");
  expect(readTargets()).toMatchObject([
    { startDate: "2027-01-04", kcal: 2000 },
    { startDate: "2027-01-07", kcal: 1664 },
  ]);
});

test("manual targets are not recalculated", async () => {
  const { readTargets } = await openGoalScreen({ targets: { source: "manual" } });
  await pressControl("0.25 kg a week", "radio");
  await pressControl("Save");
  expect(readTargets()).toMatchObject([{ kcal: 2000, source: "manual" }]);
});

test("the plan stores the rate that the calorie floor allows", async () => {
  const { readPlans } = await openGoalScreen();
  await pressControl("1 kg a week", "radio");
  await pressControl("Save");
  expect(readPlans().at(-1).ratePerWeekKg).toBe(0.672);
});

test("a mistyped start weight can be corrected before the first weigh-in", async () => {
  const { readPlans } = await openGoalScreen({ weights: {} });
  await typeText("Current weight", "80");
  await pressControl("Save");
  expect(readPlans().at(-1).startWeightKg).toBe(80);
});

test("restarting starts the same goal from the trend", async () => {
  const { readPlans } = await openGoalScreen();
  await pressControl("Restart plan from my trend");
  expect(readPlans().at(-1)).toMatchObject({ startDate: "2027-01-07", startWeightKg: 69, goalWeightKg: 65 });
});

test("undo removes a restarted plan", async () => {
  const { readPlans } = await openGoalScreen();
  await pressControl("Restart plan from my trend");
  await pressControl("Undo");
  expect(readPlans()).toMatchObject([{ startDate: "2027-01-04" }]);
});

test("declining to discard keeps the typed goal", async () => {
  const { services } = await openGoalScreen();
  services.dialogs.answer = false;
  await typeText("Goal weight", "62");
  await pressControl("Back");
  expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("62");
});
