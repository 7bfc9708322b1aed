import { createTestEntry } from "../../../../../test/foodFixtures";
import { createDailyIntake, createIntakeEntries, createTargets } from "../../../../../test/insightsFixtures";
import { getPastDate } from "../../../../../test/weightFixtures";
import { summarizeIntake } from "../dailyIntake";

function summarizeDays(kcalByDaysAgo, context?) {
  return summarizeIntake(createDailyIntake(createIntakeEntries(kcalByDaysAgo), context));
}

function createTotalsEntry(daysAgo, totals) {
  return createTestEntry({ date: getPastDate(daysAgo), grams: null, per100g: totals });
}

test("partly logged and unlogged days are left out of the average", () => {
  expect(summarizeDays({ 1: 1900, 2: 700, 5: 2300 })).toMatchObject({
    countedDayCount: 2,
    partialDayCount: 1,
    withinTargetDayCount: 1,
    averages: { totals: { kcal: 2100 } },
  });
});

test("the user's marks override the rule", () => {
  const dayMarks = [
    { date: getPastDate(2), isComplete: true },
    { date: getPastDate(5), isComplete: false },
  ];

  expect(summarizeDays({ 1: 1900, 2: 700, 5: 2300 }, { dayMarks }).averages.totals.kcal).toBe(1300);
});

test("each day is compared with the target of its date", () => {
  const targetsHistory = [createTargets(), createTargets({ startDate: getPastDate(1), kcal: 1800 })];

  expect(summarizeDays({ 1: 1900, 2: 1900 }, { targetsHistory })).toMatchObject({
    withinTargetDayCount: 1,
    averages: { targets: { kcal: 1900 } },
  });
});

test.each([
  ["kcal", 1],
  ["kJ", 0],
])("a day is compared with its target as displayed in %s", (energyUnit, expectedCount) => {
  expect(summarizeDays({ 1: 2000.4 }, { energyUnit }).withinTargetDayCount).toBe(expectedCount);
});

test("a day that lacks a nutrient does not lower its average", () => {
  const entries = [createTotalsEntry(1, { kcal: 2000, proteinG: 120 }), createTotalsEntry(2, { kcal: 2000 })];

  const { totals } = summarizeIntake(createDailyIntake(entries)).averages;

  expect(totals).toEqual({ kcal: 2000, proteinG: 120, incompleteKeys: [] });
});

test("a day with part of a nutrient makes its average a minimum", () => {
  const entries = [createTotalsEntry(1, { kcal: 1000, fiberG: 12 }), createTotalsEntry(1, { kcal: 1000 })];

  const { totals } = summarizeIntake(createDailyIntake(entries)).averages;

  expect(totals).toEqual({ kcal: 2000, fiberG: 12, incompleteKeys: ["fiberG"] });
});

test("there are no averages without a counted day", () => {
  expect(summarizeDays({ 1: 200 }).averages).toBeNull();
});
