import { createTestAccount } from "../../../../test/createTestAccount";
import {
  createLinearWeights,
  createReadings,
  createSpacedWeights,
  CURRENT_DATE,
  getPastDate,
  indexWeightsByDate,
} from "../../../../test/weightFixtures";
import { calculateStreak, selectStreak } from "../model/streak";
import { createWeighInStore } from "../model/weighInStore";

describe("calculateStreak", () => {
  test.each([
    [0, "without readings", []],
    [2, "back to the first missed day", { 0: 70, 1: 70, 3: 70 }],
    [2, "through yesterday before today's weigh-in", { 1: 70, 2: 70 }],
    [0, "once yesterday is missed", { 2: 70, 3: 70 }],
  ])("counts %i days %s", (expected, _, weights) => {
    expect(calculateStreak([createReadings(weights)], CURRENT_DATE)).toBe(expected);
  });

  // CURRENT_DATE is a Thursday.
  test.each([
    [3, "across the new year", { 0: 70, 7: 70, 14: 70 }],
    [2, "for a Sunday and the next Monday", { 3: 70, 4: 70 }],
    [1, "for two readings in one week", { 0: 70, 3: 70 }],
    [2, "through last week before this week's weigh-in", { 10: 70, 11: 70 }],
    [0, "once last week is missed", { 11: 70 }],
  ])("counts %i weeks %s", (expected, _, weights) => {
    expect(calculateStreak([createReadings(weights)], CURRENT_DATE, "week")).toBe(expected);
  });

  test("ignores readings after the date", () => {
    expect(calculateStreak([createReadings([70, 70, 70])], getPastDate(1))).toBe(2);
  });
});

describe("selectStreak", () => {
  test.each([
    ["a free user", false, [70], "week", 1],
    ["a free user with six years of readings", false, createSpacedWeights(312, 7), "week", 312],
    ["a weekly subscriber", true, createSpacedWeights(4, 7), "week", 4],
    ["a new subscriber", true, [70, 70], "day", 2],
    ["a daily subscriber with three years of readings", true, createLinearWeights(1100, 70), "day", 1100],
  ])("counts for %s", (_, isSubscriber, weights, period, count) => {
    const { stores } = createTestAccount({ weights: indexWeightsByDate(weights) });
    expect(selectStreak(stores.getStore(createWeighInStore).getState(), CURRENT_DATE, isSubscriber)).toEqual({
      period,
      count,
    });
  });

  test("a weigh-in that fills a gap joins the two streaks", () => {
    const { stores } = createTestAccount({ weights: indexWeightsByDate({ 0: 70, 7: 70, 21: 70 }) });
    const store = stores.getStore(createWeighInStore);
    selectStreak(store.getState(), CURRENT_DATE, false);
    store.getState().saveItems([{ date: getPastDate(14), weightKg: 70, source: "manual", createdAt: 0 }]);
    expect(selectStreak(store.getState(), CURRENT_DATE, false).count).toBe(4);
  });

  test("reads no year before the one in which the streak is broken", () => {
    const { stores } = createTestAccount({ weights: indexWeightsByDate({ 0: 70, 7: 70, 100: 70, 1000: 70 }) });
    const state = stores.getStore(createWeighInStore).getState();
    const getPartition = jest.fn(state.getPartition);
    selectStreak({ ...state, getPartition }, CURRENT_DATE, false);
    expect(getPartition.mock.calls).toEqual([["2027"], ["2026"]]);
  });

  test("keeps days for a daily subscriber who missed one", () => {
    const { stores } = createTestAccount({ weights: indexWeightsByDate(createLinearWeights(60, 70), getPastDate(2)) });
    expect(selectStreak(stores.getStore(createWeighInStore).getState(), CURRENT_DATE, true)).toEqual({
      period: "day",
      count: 0,
    });
  });
});
