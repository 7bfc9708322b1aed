import { formatFigure } from "@/shared/lib/units";

import { createPlan, createReadings, CURRENT_DATE, getPastDate } from "../../../../test/weightFixtures";
import { formatPlanDistance, getGoalDistanceFigure } from "../model/planDistance";
import { summarizeProgress } from "../model/summarizeProgress";

const GAIN = { goalType: "gain", startWeightKg: 69, goalWeightKg: 80 };
const MAINTAIN = { goalType: "maintain", goalWeightKg: 70, ratePerWeekKg: 0 };

/** The default plan loses 0.5 kg a week, from 71 kg 14 days ago to 70 kg today. */
function summarizeWeights(weights, plan = {}) {
  return summarizeProgress(createReadings(weights), createPlan(plan), CURRENT_DATE);
}

describe("the distance to the goal", () => {
  test("is 10 kg for a gain from 70 to 80 kg", () => {
    expect(summarizeWeights([70, 70, 70], GAIN)).toMatchObject({ status: "onPace", goalDistanceKg: 10 });
  });

  test("is zero past the goal", () => {
    expect(summarizeWeights([64, 64, 64]).goalDistanceKg).toBe(0);
  });

  test("is measured from the start weight instead of an older reading", () => {
    expect(summarizeWeights({ 400: 90 }).estimate).toMatchObject({ kind: "startWeight", weightKg: 71 });
  });

  test("ignores the readings of an earlier plan", () => {
    const plan = { startDate: CURRENT_DATE, startWeightKg: 73, goalWeightKg: 71 };
    expect(summarizeWeights({ 0: 73, 15: 70, 16: 70 }, plan)).toMatchObject({
      goalDistanceKg: 2,
      arrival: { kind: "notAtCurrentPace" },
    });
  });

  test("ignores imported readings that precede the plan", () => {
    const plan = { ...GAIN, startDate: CURRENT_DATE, startWeightKg: 70 };
    expect(summarizeWeights({ 24: 74, 25: 74, 26: 74 }, plan).goalDistanceKg).toBe(10);
  });
});

describe("without a trend", () => {
  test("the average is compared with the plan at its mean date", () => {
    const progress = summarizeWeights({ 0: 70, 7: 70.5, 14: 71 });
    expect(progress).toMatchObject({ estimate: { kind: "average" }, planDifferenceKg: 0 });
  });

  test.each([
    [71, "onPace", {}],
    [71.1, "behindPlan", {}],
    [65, "goalReached", {}],
    [69, "onPace", GAIN],
    [68.9, "behindPlan", GAIN],
    [71, "onPace", MAINTAIN],
    [71.1, "outOfRange", MAINTAIN],
    [75, "insufficientData", { startDate: getPastDate(13) }],
  ])("three weekly readings of %p kg are %s under the plan %j", (weightKg, expected, plan) => {
    expect(summarizeWeights({ 0: weightKg, 7: weightKg, 14: weightKg }, plan).status).toBe(expected);
  });

  test("the pace is the least-squares slope of the last 42 days", () => {
    expect(summarizeWeights({ 0: 70, 7: 71, 14: 71, 21: 72, 42: 90 }).weeklyPaceKg).toBeCloseTo(-0.6);
  });

  test.each([
    ["two readings", { 0: 70, 21: 71 }],
    ["readings that span 13 days", { 0: 70, 7: 70.5, 13: 71 }],
  ])("%s give no pace", (_, weights) => {
    expect(summarizeWeights(weights).weeklyPaceKg).toBeNull();
  });

  test("weekly readings on the plan arrive with the plan", () => {
    expect(summarizeWeights({ 0: 70, 7: 70.5, 14: 71 }).arrival).toEqual({ kind: "date", date: "2027-03-18" });
  });

  test.each([
    [2, "after the first reading", { 0: 70 }, 14],
    [1, "after two readings", { 0: 70, 7: 70 }, 14],
    [2, "when a reading precedes the plan", { 0: 70, 7: 70 }, 6],
    [2, "when a reading leaves the window before next week", { 0: 70, 25: 70 }, 30],
  ])("%i weekly weigh-ins are missing %s", (expected, _, weights, planAgeDays) => {
    expect(summarizeWeights(weights, { startDate: getPastDate(planAgeDays) }).missingReadingCounts.weekly).toBe(
      expected,
    );
  });
});

describe("a distance near the margin", () => {
  test.each([
    [70.53, "kg", "just over 0.5 kg", {}],
    [70.51, "lb", "just over 1.1 lb", {}],
    [70.6, "kg", "0.6 kg", {}],
    [70.54, "kg", "just over 0.5 kg", { startWeightKg: 70.96 }],
    [71.03, "kg", "just over 1.0 kg", MAINTAIN],
    [68.97, "kg", "just over 1.0 kg", MAINTAIN],
    [71, "kg", "1.0 kg", MAINTAIN],
  ])("for a trend of %p kg reads in %s as %p from the plan %j", (trendKg, unit, expected, plan) => {
    expect(formatPlanDistance(summarizeWeights([trendKg, trendKg, trendKg], plan), unit)).toBe(expected);
  });

  test("of a maintain range reads as just over it from the goal", () => {
    const figure = getGoalDistanceFigure(summarizeWeights([71, 71, 71.1], MAINTAIN), "kg");
    expect(formatFigure(figure)).toBe("Just over 1.0 kg");
  });
});

test.each([
  ["190.4 lb to 180.0 lb", 86.342, 81.647, "10.4 lb"],
  ["180.03 lb to 180.0 lb", 81.66, 81.647, "Under 0.1 lb"],
  ["179.0 lb, past 180.0 lb,", 81.193, 81.647, "0.0 lb"],
])("the goal distance from %s agrees with the displayed weights", (_name, trendKg, goalWeightKg, expected) => {
  const progress = summarizeWeights([trendKg, trendKg, trendKg], { startWeightKg: 87, goalWeightKg });
  expect(formatFigure(getGoalDistanceFigure(progress, "lb"))).toBe(expected);
});
