import { listReadingsInWindow, type Reading } from "@/entities/weight";
import { addDays, type CalendarDate, toDayIndex } from "@/shared/lib/calendarDate";

import { EXPENDITURE_WINDOW_DAY_COUNT } from "./estimateExpenditure";

export interface DataCounts {
  loggedDays: number;
  weighIns: number;
  /** The days from the first to the last of `weighIns`. */
  spanDays: number;
}

export interface DataCoverage {
  /** A "stale" estimate can be read, but is too old for a new target. */
  status: "insufficient" | "stale" | "current";
  totalCounts: DataCounts;
  /** The counts of the last `RECENT_DAY_COUNT` days. */
  recentCounts: DataCounts;
}

export const REQUIRED_COUNTS: DataCounts = { loggedDays: 14, weighIns: 4, spanDays: 10 };
const RECENT_DAY_COUNT = 56;
const MIN_LAST_WEEK_LOGGED_DAYS = 3;
const MAX_WEIGH_IN_GAP_DAYS = 10;
/** A weigh-in counts when one of these numbers of days earlier is a complete day. */
const PAIRING_DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7];

interface CoverageInputs {
  weighIns: readonly Reading[];
  /** The complete days before `date`. */
  countedDates: readonly CalendarDate[];
  date: CalendarDate;
}

/** Counts the data of the last `dayCount` days. Weigh-ins from a period without food do not count. */
function countData({ weighIns, countedDates, date }: CoverageInputs, dayCount: number): DataCounts {
  const startDate = addDays(date, -dayCount);
  const loggedIndexes = new Set(countedDates.filter(countedDate => countedDate >= startDate).map(toDayIndex));
  const weighInIndexes = listReadingsInWindow(weighIns, date, dayCount)
    .map(reading => toDayIndex(reading.date))
    .filter(dayIndex => PAIRING_DAY_OFFSETS.some(offset => loggedIndexes.has(dayIndex - offset)));
  return {
    loggedDays: loggedIndexes.size,
    weighIns: weighInIndexes.length,
    spanDays: (weighInIndexes.at(-1) ?? 0) - (weighInIndexes[0] ?? 0),
  };
}

export function hasRequiredCounts(counts: DataCounts): boolean {
  return (
    counts.loggedDays >= REQUIRED_COUNTS.loggedDays &&
    counts.weighIns >= REQUIRED_COUNTS.weighIns &&
    counts.spanDays >= REQUIRED_COUNTS.spanDays
  );
}

/** Decides whether there is enough data to show the estimate, and whether it is recent enough to act on. */
export function assessCoverage(inputs: CoverageInputs): DataCoverage {
  const totalCounts = countData(inputs, EXPENDITURE_WINDOW_DAY_COUNT);
  const recentCounts = countData(inputs, RECENT_DAY_COUNT);
  if (!hasRequiredCounts(totalCounts)) return { status: "insufficient", totalCounts, recentCounts };
  const isCurrent =
    hasRequiredCounts(recentCounts) &&
    countData(inputs, 7).loggedDays >= MIN_LAST_WEEK_LOGGED_DAYS &&
    countData(inputs, MAX_WEIGH_IN_GAP_DAYS).weighIns > 0;
  return { status: isCurrent ? "current" : "stale", totalCounts, recentCounts };
}
