import { addDays, type CalendarDate, fromDayIndex, toDayIndex } from "@/shared/lib/calendarDate";
import { sumBy } from "@/shared/lib/numbers";

/** The fields of a weigh-in that the rules read. Every list of readings is oldest first, with one for each date. */
export interface Reading {
  date: CalendarDate;
  weightKg: number;
}

/** The tolerance for floating-point error in threshold comparisons. */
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

export function listReadingsSince(readings: readonly Reading[], startDate: CalendarDate): Reading[] {
  return readings.slice(countReadingsThrough(readings, addDays(startDate, -1)));
}

/** Returns the last `count` readings through `date`, and the first `count` after it. */
export function listSurroundingReadings(readings: readonly Reading[], date: CalendarDate, count: number): Reading[] {
  const nextIndex = countReadingsThrough(readings, date);
  return readings.slice(Math.max(nextIndex - count, 0), nextIndex + count);
}

/** Returns the latest reading on or before `date`. */
export function findLatestReading(readings: readonly Reading[], date: CalendarDate): Reading | null {
  return readings[countReadingsThrough(readings, date) - 1] ?? null;
}

/** `readings` must not be empty. */
export function calculateMeanKg(readings: readonly Reading[]): number {
  return sumBy(readings, reading => reading.weightKg) / readings.length;
}

function calculateMeanDayIndex(readings: readonly Reading[]): number {
  return sumBy(readings, reading => toDayIndex(reading.date)) / readings.length;
}

/** Returns the mean weight at the mean date. `readings` must not be empty. */
export function calculateMeanReading(readings: readonly Reading[]): Reading {
  return { date: fromDayIndex(Math.round(calculateMeanDayIndex(readings))), weightKg: calculateMeanKg(readings) };
}

interface FittedLine {
  dailySlopeKg: number;
  getWeightKg: (date: CalendarDate) => number;
}

/** Returns the least-squares line of two or more `readings`. */
export function fitLine(readings: readonly Reading[]): FittedLine {
  const meanKg = calculateMeanKg(readings);
  const meanDayIndex = calculateMeanDayIndex(readings);
  const getDayOffset = (date: CalendarDate): number => toDayIndex(date) - meanDayIndex;
  const dailySlopeKg =
    sumBy(readings, ({ date, weightKg }) => getDayOffset(date) * (weightKg - meanKg)) /
    sumBy(readings, ({ date }) => getDayOffset(date) ** 2);
  return { dailySlopeKg, getWeightKg: date => meanKg + dailySlopeKg * getDayOffset(date) };
}
