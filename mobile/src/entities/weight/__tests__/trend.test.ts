import { createPlan, createReadings, CURRENT_DATE, getPastDate } from "../../../../test/weightFixtures";
import { calculateStreak } from "../model/calculateStreak";
import { getCurrentWeight } from "../model/currentWeight";
import { findJumpReference } from "../model/findJumpReference";
import { calculateRecentAverage, calculateTrendKg, countMissingTrendReadings } from "../model/trend";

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

describe("calculateStreak", () => {
  test.each([
    [0, "without readings", []],
    [2, "back to the first missed day", { 0: 70, 1: 70, 3: 70 }],
    [2, "through yesterday before today's weigh-in", { 1: 70, 2: 70 }],
    [0, "once yesterday is missed", { 2: 70, 3: 70 }],
  ])("counts %i days %s", (expected, _, weights) => {
    expect(calculateStreak(createReadings(weights), CURRENT_DATE)).toBe(expected);
  });

  test("ignores readings after the date", () => {
    expect(calculateStreak(createReadings([70, 70, 70]), getPastDate(1))).toBe(2);
  });
});

describe("findJumpReference", () => {
  test.each([
    ["accepts exactly 3 kg", { 1: 61.4 }, 64.4, undefined],
    ["reports a gain of 3.1 kg", { 1: 70 }, 73.1, 70],
    ["reports a loss from the reading of 7 days ago", { 1: 69, 7: 72 }, 68.5, 72],
    ["ignores the reading of 8 days ago", { 8: 80 }, 70, undefined],
    ["ignores the reading that the entry replaces", { 0: 80 }, 70, undefined],
  ])("%s", (_, weights, weightKg, expectedKg) => {
    expect(findJumpReference(createReadings(weights), { date: CURRENT_DATE, weightKg })?.weightKg).toBe(expectedKg);
  });
});
