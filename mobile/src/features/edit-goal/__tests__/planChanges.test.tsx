import { screen } from "@testing-library/react-native";

import { createProfileStore, selectProfile } from "@/entities/profile";
import { readGoalHistory } from "@/entities/targets";
import { summarizeProgress } from "@/entities/weight";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import {
  doublePressControl,
  pressControl,
  renderApp,
  restartApp,
  selectSegment,
  typeText,
} from "../../../../test/renderApp";
import { createLinearWeights, createReadings, indexWeightsByDate } from "../../../../test/weightFixtures";

function createTrendWeights(weightKg) {
  return { "2027-01-05": weightKg, "2027-01-06": weightKg, "2027-01-07": weightKg };
}

async function openRoute(route, { trendKg = 70, ...account } = {}) {
  const { services } = createTestAccount({
    weights: createTrendWeights(trendKg),
    targets: { source: "formula" },
    ...account,
  });
  await renderApp(services, route);
  return {
    dialogs: services.dialogs,
    readPlans: () => readGoalHistory(openStores(services)).plans,
    readTargets: () => readGoalHistory(openStores(services)).targets.at(-1),
    readProfile: () => selectProfile(openStores(services).getStore(createProfileStore).getState()),
  };
}

async function saveChoice(radioName) {
  await pressControl(radioName, "radio");
  await pressControl("Save");
}

test("an activity level that brings the calorie floor keeps the plan and its chosen rate", async () => {
  const { readPlans, readTargets } = await openRoute("/goal");

  await saveChoice("Mostly sitting");

  expect(readPlans()).toMatchObject([{ startDate: "2027-01-04", chosenRatePerWeekKg: 0.5, ratePerWeekKg: 0.458 }]);
  expect(readTargets().kcal).toBe(1200);
});

test("the chosen rate is selected while the floor allows a lower one", async () => {
  await openRoute("/goal", { plan: { chosenRatePerWeekKg: 1, ratePerWeekKg: 0.684 } });

  expect(screen.getByRole("radio", { name: "1 kg a week" })).toBeChecked();
});

test("a restart takes the rate that the floor allows at the current weight", async () => {
  const { readPlans } = await openRoute("/goal", {
    trendKg: 61.9,
    profile: { activity: 1 },
    plan: { goalWeightKg: 55 },
  });

  await pressControl("Restart plan from my trend");

  expect(readPlans().at(-1)).toMatchObject({ startWeightKg: 61.9, chosenRatePerWeekKg: 0.5, ratePerWeekKg: 0.37 });
});

describe("with manual targets of 1,300 kcal", () => {
  const targets = { source: "manual", kcal: 1300 };

  test("a gain goal asks once which calories to use", async () => {
    const { dialogs } = await openRoute("/goal", { targets });
    await selectSegment("Gain");
    await typeText("Goal weight", "75");

    await doublePressControl("Save");

    expect(dialogs.confirmations).toMatchObject([{ confirmLabel: "Use 2,228 kcal", cancelLabel: "Keep 1,300 kcal" }]);
  });

  test.each([
    [true, { kcal: 1884, source: "formula" }],
    [false, { kcal: 1300, source: "manual" }],
  ])("Switch to maintain follows the answer %p", async (answer, expectedTargets) => {
    const { dialogs, readPlans, readTargets } = await openRoute("/", { targets, trendKg: 65 });
    dialogs.answer = answer;

    await pressControl("Switch to maintain");

    expect([readPlans().at(-1), readTargets()]).toMatchObject([{ goalType: "maintain" }, expectedTargets]);
  });

  test.each([
    [true, "m", 1631],
    [false, "f", 1300],
  ])("the answer %p leaves no target under the male floor", async (answer, expectedSex, expectedKcal) => {
    const { dialogs, readProfile, readTargets } = await openRoute("/goal", { targets });
    dialogs.answer = answer;

    await saveChoice("Male");

    expect([readProfile().sex, readTargets().kcal]).toEqual([expectedSex, expectedKcal]);
  });
});

describe("past the goal", () => {
  test("a change of activity is saved with the same plan", async () => {
    const { readPlans, readProfile } = await openRoute("/goal", { trendKg: 64 });

    await saveChoice("Very active");

    expect([readProfile().activity, readPlans().length]).toEqual([4, 1]);
  });

  test("a restart from the latest reading is refused while the average is still behind plan", async () => {
    const weights = { "2026-12-24": 71, "2026-12-31": 71, "2027-01-07": 68.9 };
    const { readPlans } = await openRoute("/weight", { weights, plan: { startDate: "2026-12-01", goalWeightKg: 69 } });

    await pressControl("Restart from last weigh-in");

    expect(screen.getByText(/nothing to restart/)).toBeOnTheScreen();
    expect(readPlans()).toHaveLength(1);
  });

  test("a restart is not offered", async () => {
    await openRoute("/goal", { trendKg: 64 });

    expect(screen.queryByRole("button", { name: /^Restart plan/ })).toBeNull();
  });
});

describe("after losing 1 kg a week down to 70 kg", () => {
  const weights = indexWeightsByDate(createLinearWeights(15, 70, -1));

  test("a gain of exactly the chosen rate is on pace on each of its first 21 days", async () => {
    const { readPlans } = await openRoute("/goal", { weights });
    await selectSegment("Gain");
    await typeText("Goal weight", "75");
    const gainReadings = createReadings(createLinearWeights(21, 71.5, 0.5), "2027-01-28");
    const readings = [...createReadings(createLinearWeights(15, 70, -1)), ...gainReadings];

    await saveChoice("0.5 kg a week");

    const statuses = gainReadings.map(({ date }) => summarizeProgress(readings, readPlans().at(-1), date).status);
    expect(new Set(statuses)).toEqual(new Set(["onPace"]));
  });

  test("a gain goal names its start weight", async () => {
    await openRoute("/goal", { weights });

    await selectSegment("Gain");

    expect(screen.getByText(/^Your trend of 70.4 kg .* starts today from 70.0 kg/)).toBeOnTheScreen();
  });

  test("another loss rate starts from the trend", async () => {
    const { readPlans } = await openRoute("/goal", { weights });

    await saveChoice("0.25 kg a week");

    expect(readPlans().at(-1).startWeightKg).toBe(70.4);
  });

  test("a change of activity keeps a gain plan", async () => {
    const { readPlans } = await openRoute("/goal", { weights, plan: { goalType: "gain", goalWeightKg: 75 } });

    await saveChoice("Very active");

    expect(readPlans()).toHaveLength(1);
  });
});

test("maintaining 60 kg at 71 kg offers to lose to it instead", async () => {
  const { readPlans } = await openRoute("/goal", { trendKg: 71 });
  await selectSegment("Maintain");
  await typeText("Weight to hold", "60");
  await pressControl("Save");

  await pressControl("Lose to 60.0 kg instead");
  await pressControl("Save");

  expect(readPlans()).toMatchObject([{ goalWeightKg: 65 }, { goalType: "lose", goalWeightKg: 60 }]);
});

test.each([
  ["a height stored in centimetres and shown in feet", { profile: { heightUnit: "ft", heightCm: 166 } }, 1686],
  ["macro settings", { targets: { source: "formula", proteinGPerKg: 2.2 } }, 1678],
  ["a measured expenditure", { targets: { source: "measured", expenditureKcal: 2400, kcal: 1850 } }, 2125],
])("with %s, Save applies the calories of the rate's label", async (_description, account, expectedKcal) => {
  const { readTargets } = await openRoute("/goal", account);
  const label = screen.getByRole("radio", { name: "0.25 kg a week" }).props.accessibilityHint;

  await saveChoice("0.25 kg a week");

  expect(label).toContain(`${expectedKcal.toLocaleString()} kcal`);
  expect(readTargets()).toMatchObject({ ...account.targets, kcal: expectedKcal });
});

test("a rate's label does not call a partial step towards the calorie floor the minimum", async () => {
  await openRoute("/goal", { targets: { source: "measured", expenditureKcal: 1600, kcal: 1350 } });

  expect(screen.getByText("1,350 kcal a day · about 14 weeks")).toBeOnTheScreen();
});

test("a goal is typed in stone and pounds", async () => {
  const { readPlans } = await openRoute("/goal", { profile: { unit: "st" } });

  await typeText("Goal weight, stone", "9");
  await typeText("Goal weight, pounds", "7");
  await pressControl("Save");

  expect(readPlans().at(-1).goalWeightKg).toBe(60.328);
});

test("the height unit changes apart from the weight unit and keeps the height", async () => {
  const { readProfile } = await openRoute("/goal", { profile: { heightCm: 166 } });

  await selectSegment("Feet and inches");
  await pressControl("Save");

  expect(readProfile()).toMatchObject({ unit: "kg", heightUnit: "ft", heightCm: 166 });
});

test("an unsaved goal is restored on the next morning, when the trend has changed", async () => {
  const { services } = createTestAccount({ weights: indexWeightsByDate(createLinearWeights(15, 70, -2)) });
  const app = await renderApp(services, "/goal");
  await typeText("Goal weight", "62");
  services.clock.setTime("2027-01-08T06:00");

  await restartApp(app, services, "/goal");

  expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("62");
});
