import { addDays, type CalendarDate, countDaysBetween, getIsoWeekStart } from "@/shared/lib/calendarDate";
import { clamp } from "@/shared/lib/numbers";

import { calculateMeanKg, calculateMeanReading, listReadingsInWindow, type Reading } from "./readings";

const TREND_DAY_COUNT = 7;
const RECENT_AVERAGE_DAY_COUNT = 28;
export const MIN_READING_COUNT = 3;
/** Limits the effect of a mistyped reading. */
const MAX_TREND_LAG_KG = 0.5;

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

/** Returns the signed change, at the last week's pace, from the mean date of the trend's readings to `date`. */
export function calculateTrendLagKg(weighIns: readonly Reading[], date: CalendarDate): number {
  const weeklyChangeKg = calculateTrendChangeKg(weighIns, date, 7);
  if (weeklyChangeKg === null) return 0;
  const meanDate = calculateMeanReading(listReadingsInWindow(weighIns, date, TREND_DAY_COUNT)).date;
  return clamp((weeklyChangeKg * countDaysBetween(meanDate, date)) / 7, -MAX_TREND_LAG_KG, MAX_TREND_LAG_KG);
}

/**
 * Returns how many weigh-ins, `intervalDays` apart from `nextDate` on, bring a window of `windowDays` to 3 readings.
 * It allows for readings that leave the window meanwhile.
 */
function countMissingReadings(
  weighIns: readonly Reading[],
  nextDate: CalendarDate,
  { intervalDays, windowDays }: { intervalDays: number; windowDays: number },
): number {
  for (let addedCount = 1; addedCount < MIN_READING_COUNT; addedCount++) {
    const lastDate = addDays(nextDate, (addedCount - 1) * intervalDays);
    if (listReadingsInWindow(weighIns, lastDate, windowDays).length + addedCount >= MIN_READING_COUNT)
      return addedCount;
  }
  return MIN_READING_COUNT;
}

/** Returns how many daily weigh-ins from `date` on complete a trend. */
export function countMissingTrendReadings(weighIns: readonly Reading[], date: CalendarDate): number {
  const readings = listReadingsInWindow(weighIns, date, TREND_DAY_COUNT);
  if (readings.length >= MIN_READING_COUNT) return 0;
  const nextDate = readings.at(-1)?.date === date ? addDays(date, 1) : date;
  return countMissingReadings(readings, nextDate, { intervalDays: 1, windowDays: TREND_DAY_COUNT });
}

/** Returns how many weigh-ins, one in each ISO week from `date` on, complete a recent average. */
export function countMissingAverageReadings(weighIns: readonly Reading[], date: CalendarDate): number {
  const readings = listReadingsInWindow(weighIns, date, RECENT_AVERAGE_DAY_COUNT);
  if (readings.length >= MIN_READING_COUNT) return 0;
  const weekReading = readings.findLast(reading => reading.date >= getIsoWeekStart(date));
  const nextDate = weekReading === undefined ? date : addDays(weekReading.date, 7);
  return countMissingReadings(readings, nextDate, { intervalDays: 7, windowDays: RECENT_AVERAGE_DAY_COUNT });
}

/**
 * Returns the mean weight and mean date of the last 3 readings in the 28 days that end on `date`, or null.
 * It replaces the trend for a user who weighs in once a week.
 */
export function calculateRecentAverage(weighIns: readonly Reading[], date: CalendarDate): Reading | null {
  const readings = listReadingsInWindow(weighIns, date, RECENT_AVERAGE_DAY_COUNT).slice(-MIN_READING_COUNT);
  return readings.length < MIN_READING_COUNT ? null : calculateMeanReading(readings);
}
