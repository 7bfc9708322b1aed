import { summarizeProgress } from "@/entities/weight";

import {
  createDailyIntake,
  createIntakeEntries,
  createTargets,
  repeatIntake,
} from "../../../../../test/insightsFixtures";
import {
  createLinearWeights,
  createPlan,
  createReadings,
  CURRENT_DATE,
  getPastDate,
} from "../../../../../test/weightFixtures";
import { reviewWeek } from "../reviewWeek";
import { summarizeLastWeek } from "../weekFigures";
import { TARGET_INPUTS } from "./reviewFixtures";

const GAIN_GOAL = { goalType: "gain", goalWeightKg: 75, ratePerWeekKg: 0.25 };

/** Defaults to four weeks at the target with a constant weight, on a plan to lose 0.5 kg a week. */
function createReview({
  goal = {},
  weeklyChangeKg = 0,
  targetKcal = 2000,
  eatenKcal = targetKcal,
  loggedDayCount = 28,
  expenditureKcal = null,
}) {
  const plan = createPlan({ startDate: getPastDate(28), startWeightKg: 70 - 4 * weeklyChangeKg, ...goal });
  const weighIns = createReadings(createLinearWeights(29, 70, weeklyChangeKg));
  const targetsHistory = [createTargets({ kcal: targetKcal })];
  const days = createDailyIntake(createIntakeEntries(repeatIntake(eatenKcal, loggedDayCount)), { targetsHistory });
  return reviewWeek({
    week: summarizeLastWeek({ days, weighIns, plans: [plan] }, CURRENT_DATE),
    progress: summarizeProgress(weighIns, plan, CURRENT_DATE),
    targetInputs: { ...TARGET_INPUTS, ...goal },
    targetsHistory,
    expenditureKcal,
  });
}

test("a week on pace with a fitting target needs no advice or change", () => {
  expect(createReview({ weeklyChangeKg: -0.5, expenditureKcal: 2550 })).toEqual({
    advice: null,
    decision: { kind: "fits" },
  });
});

test.each([
  ["eating over the target", { eatenKcal: 2550, expenditureKcal: 2550 }, { kind: "overTarget", kcal: 550 }],
  ["a target that is too high", { expenditureKcal: 2000 }, { kind: "targetTooHigh", kcal: 550 }],
  ["both causes", { eatenKcal: 2300, expenditureKcal: 2300 }, { kind: "overHighTarget", kcal: 300 }],
  ["neither cause", { expenditureKcal: 2550 }, { kind: "onTarget" }],
  ["a target at the floor", { targetKcal: 1200, expenditureKcal: 1400 }, { kind: "atFloor" }],
  ["no estimate", {}, { kind: "unmeasured" }],
  ["no food", { loggedDayCount: 0 }, { kind: "unknownIntake" }],
  ["a gap too large for water", { loggedDayCount: 0, weeklyChangeKg: 0.5 }, { kind: "largeGap" }],
  ["a gain target that is too low", { goal: GAIN_GOAL, expenditureKcal: 2000 }, { kind: "targetTooLow", kcal: 275 }],
  ["eating under a gain target", { goal: GAIN_GOAL, eatenKcal: 1700 }, { kind: "underTarget", kcal: 300 }],
  [
    "eating over the target above a maintain range",
    { goal: { goalType: "maintain", goalWeightKg: 68, ratePerWeekKg: 0 }, eatenKcal: 2200 },
    { kind: "overTarget", kcal: 200 },
  ],
])("behind plan, the advice identifies %s", (_, scenario, expectedAdvice) => {
  expect(createReview(scenario).advice).toEqual(expectedAdvice);
});

test("a loss over 1% a week leads to a caution and a higher target", () => {
  expect(createReview({ weeklyChangeKg: -0.9, expenditureKcal: 2990 })).toMatchObject({
    advice: { kind: "fastLoss" },
    decision: { suggestion: { kcal: 2200 } },
  });
});

test("a loss just under 1% a week leads to no caution", () => {
  expect(createReview({ weeklyChangeKg: -0.69 }).advice).toBeNull();
});

test.each([1100, 450])("%d kcal a day leads to the floor's caution, also behind plan", eatenKcal => {
  expect(createReview({ eatenKcal }).advice).toEqual({ kind: "underFloor", kcal: 1200 });
});

test.each([
  ["with a caution", { eatenKcal: 1100, expenditureKcal: 1800 }],
  ["without a current estimate", {}],
  ["at the goal", { goal: { goalWeightKg: 70.5 }, weeklyChangeKg: -0.4, expenditureKcal: 2440 }],
])("no lower target is suggested %s", (_, scenario) => {
  expect(createReview(scenario).decision).toEqual({ kind: "withheld" });
});
