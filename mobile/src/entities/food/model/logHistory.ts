import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import type { CollectionState } from "@/shared/storage";

import type { FoodEntry } from "./foodSchemas";

type FoodLog = CollectionState<FoodEntry>;

const PROBED_DAY_COUNT = 7;

/** Tries the nearest dates first, because the cost of listing all logged dates grows with the history. */
function findPreviousLoggedDate(log: FoodLog, date: CalendarDate): CalendarDate | undefined {
  for (let dayOffset = 1; dayOffset <= PROBED_DAY_COUNT; dayOffset++) {
    const earlierDate = addDays(date, -dayOffset);
    if (log.getPartition(earlierDate).length > 0) return earlierDate;
  }
  return log.listPartitionNames().findLast(loggedDate => loggedDate < date);
}

/** Yields up to `dayCount` dates before `date` that have entries, latest first. */
export function* iterateLoggedDates(log: FoodLog, date: CalendarDate, dayCount: number): Generator<CalendarDate> {
  let loggedDate: CalendarDate | undefined = date;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    loggedDate = findPreviousLoggedDate(log, loggedDate);
    if (loggedDate === undefined) return;
    yield loggedDate;
  }
}

/** Returns the entries of `date` and of the `dayCount` logged days before it, oldest first. */
export function listRecentEntries(log: FoodLog, date: CalendarDate, dayCount: number): FoodEntry[] {
  return [date, ...iterateLoggedDates(log, date, dayCount)].reverse().flatMap(log.getPartition);
}

export function hasEntriesUntil(log: FoodLog, date: CalendarDate): boolean {
  return findPreviousLoggedDate(log, addDays(date, 1)) !== undefined;
}
