import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";

import { listReadingsInWindow, type Reading } from "./readings";
import { calculateTrendKg } from "./trend";
import { calculateLinePoint } from "./trendLine";

/** A reading this recent replaces a missing trend at the start of a period. */
const START_WINDOW_DAY_COUNT = 7;

export interface WeightChange {
  startDate: CalendarDate;
  startKg: number;
  endKg: number;
}

/** Returns the trend on `date`, else the value of the chart's line at `fallbackReading`, else that reading. */
function findEndpoint(
  weighIns: readonly Reading[],
  date: CalendarDate,
  fallbackReading?: Reading,
): Reading | undefined {
  const trendKg = calculateTrendKg(weighIns, date);
  if (trendKg !== null) return { date, weightKg: trendKg };
  return fallbackReading && (calculateLinePoint(weighIns, fallbackReading.date) ?? fallbackReading);
}

/**
 * Returns the change since `dayCount` days before `endDate`, or null without weights on two dates. Unlike
 * `findChangeWithinRange`, it uses earlier readings, so a week with one weigh-in has a change.
 */
export function findWeightChange(
  weighIns: readonly Reading[],
  endDate: CalendarDate,
  dayCount: number,
): WeightChange | null {
  const startDate = addDays(endDate, -dayCount);
  const readings = listReadingsInWindow(weighIns, endDate, dayCount);
  const earlierReading = listReadingsInWindow(weighIns, startDate, START_WINDOW_DAY_COUNT).at(-1);
  const start = findEndpoint(weighIns, startDate, earlierReading ?? readings[0]);
  const end = findEndpoint(weighIns, endDate, readings.at(-1));
  if (!start || !end || start.date >= end.date) return null;
  return { startDate: start.date, startKg: start.weightKg, endKg: end.weightKg };
}

/**
 * Returns the change from the first reading of the `dayCount` days that end on `endDate`, or null without two readings.
 * Each end is the trend, else the reading.
 */
export function findChangeWithinRange(
  weighIns: readonly Reading[],
  endDate: CalendarDate,
  dayCount: number,
): WeightChange | null {
  const [firstReading, ...laterReadings] = listReadingsInWindow(weighIns, endDate, dayCount);
  const lastReading = laterReadings.at(-1);
  if (firstReading === undefined || lastReading === undefined) return null;
  return {
    startDate: firstReading.date,
    startKg: calculateTrendKg(weighIns, firstReading.date) ?? firstReading.weightKg,
    endKg: calculateTrendKg(weighIns, endDate) ?? lastReading.weightKg,
  };
}
