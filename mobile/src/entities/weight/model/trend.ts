import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";

import { calculateMeanKg, calculateMeanReading, listReadingsInWindow, type Reading } from "./readings";

const TREND_DAY_COUNT = 7;
export const RECENT_AVERAGE_DAY_COUNT = 28;
const MIN_READING_COUNT = 3;

/** Returns the mean of the 7 calendar days that end on `date`, or null when they hold fewer than 3 readings. */
export function calculateTrendKg(weighIns: readonly Reading[], date: CalendarDate): number | null {
  const readings = listReadingsInWindow(weighIns, date, TREND_DAY_COUNT);
  return readings.length < MIN_READING_COUNT ? null : calculateMeanKg(readings);
}

/** Returns the trend on `date` minus the trend `dayCount` days earlier, or null when either is undefined. */
export function calculateTrendChangeKg(
  weighIns: readonly Reading[],
  date: CalendarDate,
  dayCount: number,
): number | null {
  const trendKg = calculateTrendKg(weighIns, date);
  const earlierTrendKg = calculateTrendKg(weighIns, addDays(date, -dayCount));
  return trendKg === null || earlierTrendKg === null ? null : trendKg - earlierTrendKg;
}

/** Returns how many daily weigh-ins from `date` on complete a trend, allowing for readings that leave the window. */
export function countMissingTrendReadings(weighIns: readonly Reading[], date: CalendarDate): number {
  const readings = listReadingsInWindow(weighIns, date, TREND_DAY_COUNT);
  if (readings.length >= MIN_READING_COUNT) return 0;
  const nextWeighInDate = readings.at(-1)?.date === date ? addDays(date, 1) : date;
  for (let addedCount = 1; addedCount < MIN_READING_COUNT; addedCount++) {
    const remainingReadings = listReadingsInWindow(readings, addDays(nextWeighInDate, addedCount - 1), TREND_DAY_COUNT);
    if (remainingReadings.length + addedCount >= MIN_READING_COUNT) return addedCount;
  }
  return MIN_READING_COUNT;
}

/**
 * Returns the mean weight and mean date of the last 3 readings in the 28 days that end on `date`, or null.
 * It replaces the trend for a user who weighs in once a week.
 */
export function calculateRecentAverage(weighIns: readonly Reading[], date: CalendarDate): Reading | null {
  const readings = listReadingsInWindow(weighIns, date, RECENT_AVERAGE_DAY_COUNT).slice(-MIN_READING_COUNT);
  return readings.length < MIN_READING_COUNT ? null : calculateMeanReading(readings);
}

/** Returns the trend on `date`, else the recent average, else null. */
export function calculateSmoothedWeight(
  weighIns: readonly Reading[],
  date: CalendarDate,
): (Reading & { kind: "trend" | "average" }) | null {
  const trendKg = calculateTrendKg(weighIns, date);
  if (trendKg !== null) return { kind: "trend", date, weightKg: trendKg };
  const average = calculateRecentAverage(weighIns, date);
  return average === null ? null : { kind: "average", ...average };
}
