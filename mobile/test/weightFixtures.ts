import fc from "fast-check";

import { addDays } from "@/shared/lib/calendarDate";

/** The date of the default test clock. */
export const CURRENT_DATE = "2027-01-07";

/** Each entry is a time zone and a date on which its clocks change. */
export const CLOCK_CHANGES = [
  ["Europe/Berlin", "2026-03-29"],
  ["Europe/Berlin", "2026-10-25"],
  ["America/Los_Angeles", "2026-03-08"],
  ["America/Los_Angeles", "2026-11-01"],
  ["Pacific/Auckland", "2026-04-05"],
  ["Pacific/Auckland", "2026-09-27"],
];

export function getPastDate(daysAgo: number) {
  return addDays(CURRENT_DATE, -daysAgo);
}

/** `weightsByDaysAgo` is an array or object whose keys count the days before `endDate`. Oldest first. */
export function createReadings(weightsByDaysAgo, endDate = CURRENT_DATE) {
  return Object.entries(weightsByDaysAgo)
    .map(([daysAgo, weightKg]) => ({ date: addDays(endDate, -Number(daysAgo)), weightKg }))
    .reverse();
}

/** Returns `dayCount` daily weights, newest first, that change by `weeklyChangeKg` and end at `endKg`. */
export function createLinearWeights(dayCount: number, endKg: number, weeklyChangeKg = 0) {
  return Array.from({ length: dayCount }, (_, daysAgo) => endKg - (weeklyChangeKg * daysAgo) / 7);
}

/** Returns a `weightsByDaysAgo` object of `readingCount` equal weights, `intervalDays` apart, that ends today. */
export function createSpacedWeights(readingCount: number, intervalDays: number) {
  return Object.fromEntries(Array.from({ length: readingCount }, (_, index) => [index * intervalDays, 70]));
}

/** Returns the `weights` option of `createTestAccount`. */
export function indexWeightsByDate(weightsByDaysAgo, endDate = CURRENT_DATE) {
  return Object.fromEntries(createReadings(weightsByDaysAgo, endDate).map(({ date, weightKg }) => [date, weightKg]));
}

export function createPlan(overrides = {}) {
  const plan = { goalType: "lose", goalWeightKg: 65, ratePerWeekKg: 0.5, startWeightKg: 71, ...overrides };
  return { startDate: getPastDate(14), chosenRatePerWeekKg: plan.ratePerWeekKg, ...plan };
}

/** Generates a `weightsByDaysAgo` object with gaps. */
export function createWeightsArbitrary(maxDaysAgo: number, minKg = 60, maxKg = 80) {
  const weightKg = fc.integer({ min: minKg * 10, max: maxKg * 10 }).map(tenths => tenths / 10);
  return fc.dictionary(fc.nat(maxDaysAgo).map(String), weightKg, { maxKeys: 30, size: "max" });
}

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 20_270_107 });
}
