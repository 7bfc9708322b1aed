import { createPlan, createReadings, CURRENT_DATE, getPastDate } from "../../../../test/weightFixtures";
import { getCurrentWeight } from "../model/currentWeight";
import { findJumpReference } from "../model/findJumpReference";
import { calculateRecentAverage, calculateTrendKg, countMissingTrendReadings } from "../model/trend";
import { calculateLinePoint } from "../model/trendLine";

describe("calculateTrendKg", () => {
  test.each([
    ["is the mean of three readings", [69, 71, 70], 70],
    ["is null with two readings", [69, 71], null],
    ["includes the reading of 6 days ago", { 0: 69, 3: 71, 6: 73 }, 71],
    ["excludes the reading of 7 days ago", { 0: 69, 3: 71, 7: 73 }, null],
  ])("%s", (_, weights, expected) => {
    expect(calculateTrendKg(createReadings(weights), CURRENT_DATE)).toBe(expected);
  });

  test("ignores readings after the date", () => {
    expect(calculateTrendKg(createReadings([90, 69, 71, 70]), getPastDate(1))).toBe(70);
  });
});

describe("getCurrentWeight", () => {
  test.each([
    ["the trend", [69, 71, 70], 70],
    ["the average of three readings since the plan began", { 0: 69, 7: 70, 14: 71 }, 70],
    ["the latest reading when the third precedes the plan", { 0: 69, 7: 70, 15: 71 }, 69],
    ["the latest reading without a trend", { 10: 69, 20: 70 }, 69],
    ["the start weight when the latest reading precedes the plan", { 400: 95 }, 71],
    ["the start weight without readings", [], 71],
  ])("returns %s", (_, weights, expectedKg) => {
    expect(getCurrentWeight(createReadings(weights), createPlan(), CURRENT_DATE).weightKg).toBe(expectedKg);
  });
});

describe("countMissingTrendReadings", () => {
  test.each([
    [3, "without readings", []],
    [2, "after the first weigh-in", [70]],
    [1, "when today's weigh-in completes the trend", { 5: 70, 6: 70 }],
    [2, "when a reading leaves the window before the next weigh-in", { 0: 70, 6: 70 }],
    [0, "with a trend", [70, 70, 70]],
  ])("is %i %s", (expected, _, weights) => {
    expect(countMissingTrendReadings(createReadings(weights), CURRENT_DATE)).toBe(expected);
  });
});

describe("calculateRecentAverage", () => {
  test("averages the weights and dates of the last three readings", () => {
    const average = calculateRecentAverage(createReadings({ 0: 70, 7: 71, 14: 72, 21: 90 }), CURRENT_DATE);
    expect(average).toEqual({ date: getPastDate(7), weightKg: 71 });
  });

  test("is null when the third reading is 28 days old", () => {
    expect(calculateRecentAverage(createReadings({ 0: 70, 7: 71, 28: 72 }), CURRENT_DATE)).toBeNull();
  });
});

describe("calculateLinePoint", () => {
  test.each([
    ["is the trend where there is one", [69, 71, 70], 0, "trend", 70],
    ["is the average between evenly spaced readings", { 0: 70, 7: 72, 14: 71, 21: 90 }, 7, "estimate", 71],
    ["does not lag at the last reading", { 0: 70, 7: 71, 14: 72 }, 0, "estimate", 70],
    ["does not lead at the first reading", { 0: 70, 7: 71, 14: 72 }, 14, "estimate", 72],
    ["ignores a reading beyond a gap", { 0: 70, 7: 70, 14: 70, 43: 90 }, 14, "estimate", 70],
  ])("%s", (_, weights, daysAgo, kind, weightKg) => {
    const date = getPastDate(daysAgo);
    expect(calculateLinePoint(createReadings(weights), date)).toEqual({ kind, date, weightKg });
  });

  test("is null in a run of two readings", () => {
    expect(calculateLinePoint(createReadings({ 0: 70, 7: 71, 36: 72 }), CURRENT_DATE)).toBeNull();
  });
});

describe("findJumpReference", () => {
  const startWeight = { date: getPastDate(3), weightKg: 71 };

  test.each([
    ["accepts exactly 3 kg", { 1: 61.4 }, 64.4, undefined],
    ["reports a gain of 3.1 kg within a week", { 6: 70 }, 73.1, 70],
    ["accepts 4 kg after a week", { 7: 70 }, 74, undefined],
    ["reports 5.1 kg after two weeks", { 20: 70 }, 64.9, 70],
    ["reports 37 a week and a day after 73.5", { 8: 73.5 }, 37, 73.5],
    ["compares with the nearest reading only", { 1: 69, 6: 72 }, 68.5, undefined],
    ["compares a first reading with the start weight", [], 37, 71],
    ["ignores the reading that the entry replaces", { 0: 80 }, 70, undefined],
  ])("%s", (_, weights, weightKg, expectedKg) => {
    const entry = { date: CURRENT_DATE, weightKg };
    expect(findJumpReference(createReadings(weights), entry, startWeight)?.weightKg).toBe(expectedKg);
  });

  test("compares a past entry with a later reading when that is nearer", () => {
    const entry = { date: getPastDate(2), weightKg: 80 };
    expect(findJumpReference(createReadings({ 0: 70, 60: 80 }), entry, startWeight).weightKg).toBe(70);
  });
});
