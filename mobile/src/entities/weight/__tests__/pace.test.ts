import { changePlanRate } from "@/entities/profile";

import {
  createLinearWeights,
  createPlan,
  createReadings,
  CURRENT_DATE,
  getPastDate,
} from "../../../../test/weightFixtures";
import { estimateArrival } from "../model/arrival";
import { formatArrival } from "../model/formatArrival";
import { calculatePlannedWeightKg, getPaceStatus } from "../model/pace";
import { isRestartOfferDue } from "../model/restartOffer";

// Each plan's weight on CURRENT_DATE is 70 kg.
const PLANS = {
  lose: createPlan(),
  gain: createPlan({ goalType: "gain", startWeightKg: 69, goalWeightKg: 80 }),
  maintain: createPlan({ goalType: "maintain", goalWeightKg: 70, ratePerWeekKg: 0 }),
};

function createTrendReadings(trendKg, previousTrendKg) {
  const previousWeek = previousTrendKg ? createLinearWeights(7, previousTrendKg) : [];
  return createReadings([...createLinearWeights(7, trendKg), ...previousWeek]);
}

describe("calculatePlannedWeightKg", () => {
  test.each(Object.keys(PLANS))("takes its sign from the %s goal", goalType => {
    expect(calculatePlannedWeightKg(PLANS[goalType], CURRENT_DATE)).toBe(70);
  });

  test.each(["lose", "gain"])("stops at the %s goal", goalType => {
    expect(calculatePlannedWeightKg(PLANS[goalType], "2030-01-01")).toBe(PLANS[goalType].goalWeightKg);
  });

  test.each([
    ["2027-01-11", 69.5],
    ["2027-02-01", 68.5],
  ])("with a rate halved on 18 January, is on %s %p kg", (date, expectedKg) => {
    const plan = changePlanRate(createPlan({ startDate: "2027-01-04", startWeightKg: 70 }), 0.25, "2027-01-18");
    expect(calculatePlannedWeightKg(plan, date)).toBe(expectedKg);
  });

  test("is the start weight before the start date", () => {
    expect(calculatePlannedWeightKg(PLANS.lose, "2026-01-01")).toBe(71);
  });
});

describe("getPaceStatus", () => {
  test("is insufficientData without a trend", () => {
    expect(getPaceStatus(createReadings([60, 60]), PLANS.lose, CURRENT_DATE)).toBe("insufficientData");
  });

  test.each([
    ["lose", 70.5, null, "onPace"],
    ["lose", 70.6, null, "behindPlan"],
    ["lose", 67, null, "onPace"],
    ["lose", 69.04, 69, "onPace"],
    ["lose", 69.05, 69, "wrongDirection"],
    ["lose", 71, 70, "behindPlan"],
    ["lose", 65, 64, "goalReached"],
    ["gain", 69.5, null, "onPace"],
    ["gain", 69.4, null, "behindPlan"],
    ["gain", 71, 71.2, "wrongDirection"],
    ["gain", 80.1, null, "goalReached"],
    ["maintain", 71, 69, "onPace"],
    ["maintain", 69, null, "onPace"],
    ["maintain", 71.1, null, "outOfRange"],
    ["maintain", 68.9, null, "outOfRange"],
  ])("%s with trend %p and previous trend %p is %s", (goalType, trendKg, previousTrendKg, expected) => {
    expect(getPaceStatus(createTrendReadings(trendKg, previousTrendKg), PLANS[goalType], CURRENT_DATE)).toBe(expected);
  });

  test.each([0, 3, 6])("is onPace %i days after a loss on pace is switched to a gain", planAgeDays => {
    const gainWeights = createLinearWeights(planAgeDays, 70 + (0.25 * planAgeDays) / 7, 0.25);
    const readings = createReadings([...gainWeights, ...createLinearWeights(30, 70, -0.5)]);
    const plan = { ...PLANS.gain, startDate: getPastDate(planAgeDays), startWeightKg: 70.2, ratePerWeekKg: 0.25 };
    expect(getPaceStatus(readings, plan, CURRENT_DATE)).toBe("onPace");
  });

  test("exactly 0.5 kg behind is on pace at every weight", () => {
    const statuses = Array.from({ length: 3000 }, (_, index) => {
      const plan = createPlan({ startWeightKg: (700 + index) / 10 });
      return getPaceStatus(createTrendReadings((695 + index) / 10), plan, CURRENT_DATE);
    });
    expect(new Set(statuses)).toEqual(new Set(["onPace"]));
  });
});

describe("arrival", () => {
  test("divides the remaining distance by the 14-day slope", () => {
    const readings = createReadings(createLinearWeights(21, 69.7, -0.7));
    expect(estimateArrival(readings, PLANS.lose, CURRENT_DATE)).toEqual({ kind: "date", date: "2027-02-26" });
  });

  test.each([
    ["Mid April", "gain", createLinearWeights(21, 70.3, 0.7)],
    ["More weigh-ins needed", "lose", createLinearWeights(14, 70, -0.7)],
    ["Not at current pace", "lose", createLinearWeights(21, 70.1)],
    ["Not at current pace", "gain", createLinearWeights(21, 70, -0.7)],
    ["More than a year away", "lose", createLinearWeights(21, 70, -0.07)],
    ["You’re there", "lose", [64, 64, 64]],
    ["Maintaining", "maintain", []],
  ])("reads %p for a %s goal", (expected, goalType, weights) => {
    const arrival = estimateArrival(createReadings(weights), PLANS[goalType], CURRENT_DATE);
    expect(formatArrival(arrival, CURRENT_DATE)).toBe(expected);
  });

  test.each([
    ["2027-03-10", "Early March"],
    ["2027-03-11", "Mid March"],
    ["2027-03-21", "Late March"],
    ["2028-01-02", "Early Jan 2028"],
  ])("formats %s as %s", (date, expected) => {
    expect(formatArrival({ kind: "date", date }, CURRENT_DATE)).toBe(expected);
  });
});

describe("isRestartOfferDue", () => {
  const earlierPlan = createPlan({ startDate: getPastDate(60) });

  test.each([
    [true, "on day 7", [createPlan({ startDate: getPastDate(7) })], createLinearWeights(8, 72)],
    [true, "ahead of plan", [PLANS.lose], [69, 69, 69]],
    [true, "for a later plan that began without a trend", [earlierPlan, PLANS.lose], [72, 72, 72]],
    [false, "on day 6", [createPlan({ startDate: getPastDate(6) })], createLinearWeights(7, 72)],
    [false, "without a trend", [PLANS.lose], [72, 72]],
    [false, "exactly on plan", [PLANS.lose], [70, 70, 70]],
    [false, "at the goal", [PLANS.lose], [65, 65, 65]],
    [false, "for a maintain plan", [PLANS.maintain], [72, 72, 72]],
    [false, "for a plan that began at the trend", [earlierPlan, PLANS.lose], createLinearWeights(30, 72)],
  ])("is %p %s", (expected, _, plans, weights) => {
    expect(isRestartOfferDue(createReadings(weights), plans, CURRENT_DATE)).toBe(expected);
  });
});
