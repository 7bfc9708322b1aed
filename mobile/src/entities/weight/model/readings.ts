import { addDays, type CalendarDate, fromDayIndex, toDayIndex } from "@/shared/lib/calendarDate";
import { sumBy } from "@/shared/lib/numbers";

/** The fields of a weigh-in that the rules read. Every list of readings is oldest first, with one for each date. */
export interface Reading {
  date: CalendarDate;
  weightKg: number;
}

/** Absorbs floating-point error in threshold comparisons. */
export const TOLERANCE_KG = 1e-9;

/** Returns the number of readings on or before `date`, by binary search. */
function countReadingsThrough(readings: readonly Reading[], date: CalendarDate): number {
  let lowIndex = 0;
  let highIndex = readings.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const reading = readings[middleIndex];
    if (reading !== undefined && reading.date <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the readings of the `dayCount` calendar days that end on `endDate`. */
export function listReadingsInWindow(readings: readonly Reading[], endDate: CalendarDate, dayCount: number): Reading[] {
  const startIndex = countReadingsThrough(readings, addDays(endDate, -dayCount));
  return readings.slice(startIndex, countReadingsThrough(readings, endDate));
}

/** Returns the latest reading on or before `date`. */
export function findLatestReading(readings: readonly Reading[], date: CalendarDate): Reading | null {
  return readings[countReadingsThrough(readings, date) - 1] ?? null;
}

/** `readings` must not be empty. */
export function calculateMeanKg(readings: readonly Reading[]): number {
  return sumBy(readings, reading => reading.weightKg) / readings.length;
}

/** Returns the mean weight at the mean date. `readings` must not be empty. */
export function calculateMeanReading(readings: readonly Reading[]): Reading {
  const meanDayIndex = sumBy(readings, reading => toDayIndex(reading.date)) / readings.length;
  return { date: fromDayIndex(Math.round(meanDayIndex)), weightKg: calculateMeanKg(readings) };
}
