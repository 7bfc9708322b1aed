import { listDailyIntake } from "@/entities/expenditure/model/dailyIntake";
import { createDayDigests } from "@/entities/food";

import { createTestAccount } from "./createTestAccount";
import { createTestEntry, createTestFood } from "./foodFixtures";
import { createLinearWeights, getPastDate, indexWeightsByDate } from "./weightFixtures";

export function createTargets(overrides = {}) {
  return { startDate: "2020-01-01", kcal: 2000, proteinG: 128, carbsG: 247, fatG: 56, source: "formula", ...overrides };
}

/** Returns one entry for each day. The keys of `kcalByDaysAgo` count the days before the test clock's date. */
export function createIntakeEntries(kcalByDaysAgo) {
  const food = createTestFood("Stew", { kcal: 100, proteinG: 5 });
  return Object.entries(kcalByDaysAgo).map(([daysAgo, kcal]) =>
    createTestEntry({ ...food, grams: kcal, date: getPastDate(Number(daysAgo)) }),
  );
}

/** Returns a `kcalByDaysAgo` object with `kcal` on `dayCount` days, from `firstDaysAgo` back. */
export function repeatIntake(kcal: number, dayCount: number, firstDaysAgo = 1) {
  return Object.fromEntries(Array.from({ length: dayCount }, (_, index) => [firstDaysAgo + index, kcal]));
}

export function createDailyIntake(entries, context = {}) {
  const dates = [...new Set(entries.map(entry => entry.date))].sort();
  const digests = createDayDigests(dates, date => entries.filter(entry => entry.date === date));
  return listDailyIntake(digests, { dayMarks: [], targetsHistory: [createTargets()], energyUnit: "kcal", ...context });
}

/** Four weeks at the 2,000 kcal target with a constant weight, on a plan to lose 0.5 kg a week. */
export function createPlateauAccount(overrides = {}) {
  return createTestAccount({
    plan: { startDate: getPastDate(28) },
    targets: createTargets(),
    weights: indexWeightsByDate(createLinearWeights(29, 70)),
    foodEntries: createIntakeEntries(repeatIntake(2000, 28)),
    ...overrides,
  });
}
