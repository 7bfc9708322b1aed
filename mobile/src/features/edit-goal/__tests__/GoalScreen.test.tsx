import { screen } from "@testing-library/react-native";

import { createPlanStore, createProfileStore, selectHistory, selectProfile } from "@/entities/profile";
import { createTargetsStore } from "@/entities/targets";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { pressControl, renderApp, selectSegment, typeText } from "../../../../test/renderApp";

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

test("manual targets that the user keeps are not recalculated", async () => {
  const { services, readTargets } = await openGoalScreen({ targets: { source: "manual" } });
  services.dialogs.answer = false;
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

test("a new goal does not start from an imported reading that precedes the plan", async () => {
  const { readPlans } = await openGoalScreen({ weights: { "2025-03-10": 95 } });

  await typeText("Goal weight", "62");
  await pressControl("Save");

  expect(readPlans().at(-1).startWeightKg).toBe(70);
});

test("without a trend, the plan restarts from the last weigh-in", async () => {
  const { readPlans } = await openGoalScreen({ weights: { "2027-01-05": 69.4 } });

  await pressControl("Restart from last weigh-in");

  expect(readPlans().at(-1).startWeightKg).toBe(69.4);
});

test("returning to the stored goal type restores the stored rate", async () => {
  await openGoalScreen({ plan: { ratePerWeekKg: 0.25 } });

  await selectSegment("Maintain");
  await selectSegment("Lose");

  expect(screen.getByRole("radio", { name: "0.25 kg a week" })).toBeChecked();
});

test("a rate stored in another unit stays listed after a preset is selected", async () => {
  await openGoalScreen({ profile: { unit: "lb" } });

  await pressControl("0.5 lb a week", "radio");

  expect(screen.getByRole("radio", { name: "1.1 lb a week" })).toBeOnTheScreen();
});

test("saving in pounds keeps a height that was entered in centimetres", async () => {
  const { services } = await openGoalScreen({ profile: { unit: "lb", heightCm: 166 } });

  await pressControl("Very active", "radio");
  await pressControl("Save");

  expect(selectProfile(openStores(services).getStore(createProfileStore).getState()).heightCm).toBe(166);
});

describe("after a change of time zone moves the date before the latest plan", () => {
  async function openWithPlanDatedTomorrow() {
    const { services, stores } = createTestAccount({ weights: WEIGHTS });
    const planState = stores.getStore(createPlanStore).getState();
    planState.saveItems([{ ...selectHistory(planState)[0], startDate: "2027-01-08", goalWeightKg: 62 }]);
    return openGoalScreen({ services });
  }

  test("that plan stays current", async () => {
    await openWithPlanDatedTomorrow();

    expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("62");
  });

  test("a new goal replaces that plan", async () => {
    const { readPlans } = await openWithPlanDatedTomorrow();

    await typeText("Goal weight", "63");
    await pressControl("Save");

    expect(readPlans().map(plan => plan.goalWeightKg)).toEqual([65, 63]);
  });
});
