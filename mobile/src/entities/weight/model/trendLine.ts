import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { clamp } from "@/shared/lib/numbers";
import { splitIntoRuns } from "@/shared/lib/splitIntoRuns";

import { fitLine, listSurroundingReadings, type Reading } from "./readings";
import { calculateTrendKg, MIN_READING_COUNT } from "./trend";

export const MAX_LINE_GAP_DAYS = 28;

export interface LinePoint extends Reading {
  kind: "trend" | "estimate";
}

export function isWithinLineGap(previous: Reading, next: Reading): boolean {
  return countDaysBetween(previous.date, next.date) <= MAX_LINE_GAP_DAYS;
}

/**
 * Returns the trend on `readingDate`, else an estimate from the line fitted to that reading and its two neighbours.
 * Between evenly spaced neighbours the estimate is their average, and at the end of a run it does not lag behind them.
 * Returns null in a run of fewer than 3 readings.
 */
export function calculateLinePoint(weighIns: readonly Reading[], readingDate: CalendarDate): LinePoint | null {
  const trendKg = calculateTrendKg(weighIns, readingDate);
  if (trendKg !== null) return { kind: "trend", date: readingDate, weightKg: trendKg };

  const isOnDate = ({ date }: Reading): boolean => date === readingDate;
  const runs = splitIntoRuns(listSurroundingReadings(weighIns, readingDate, MIN_READING_COUNT), isWithinLineGap);
  const run = runs.find(readings => readings.some(isOnDate)) ?? [];
  if (run.length < MIN_READING_COUNT) return null;
  const startIndex = clamp(run.findIndex(isOnDate) - 1, 0, run.length - MIN_READING_COUNT);
  const line = fitLine(run.slice(startIndex, startIndex + MIN_READING_COUNT));
  return { kind: "estimate", date: readingDate, weightKg: line.getWeightKg(readingDate) };
}
