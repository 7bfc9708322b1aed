import { addDays, type CalendarDate, toDayIndex } from "@/shared/lib/calendarDate";
import { splitIntoRuns } from "@/shared/lib/splitIntoRuns";
import { type CollectionState, memoizeSelector } from "@/shared/storage";

import { findLatestReading, type Reading } from "./readings";
import { listWeighInsBetween, type WeighIn } from "./weighInStore";

type Period = "day" | "week";

export interface Streak {
  period: Period;
  count: number;
}

const PERIOD_DAY_COUNTS = { day: 1, week: 7 };
const MONDAY_DAY_INDEX = toDayIndex("1970-01-05");
/** A shorter streak does not show how often the user weighs in. */
const MIN_STREAK_COUNT = 3;
const FREQUENCY_WINDOW_DAYS = 14;
const MAX_NON_DAILY_READING_COUNT = 8;

/** Consecutive days or ISO weeks have consecutive indexes. */
function getPeriodIndex(date: CalendarDate, period: Period): number {
  return Math.floor((toDayIndex(date) - MONDAY_DAY_INDEX) / PERIOD_DAY_COUNTS[period]);
}

/** Returns the runs of consecutive periods with a weigh-in, latest first. */
function listPeriodRuns(weighIns: readonly Reading[], period: Period): { firstIndex: number; lastIndex: number }[] {
  const periodIndexes = weighIns.map(({ date }) => getPeriodIndex(date, period));
  return splitIntoRuns(periodIndexes, (previous, next) => next - previous <= 1)
    .map(run => ({ firstIndex: Math.min(...run), lastIndex: Math.max(...run) }))
    .reverse();
}

/** A stored year keeps its identity until it changes, so a save scans one year. */
const PERIOD_RUN_SELECTORS = {
  day: memoizeSelector((weighIns: readonly Reading[]) => listPeriodRuns(weighIns, "day")),
  week: memoizeSelector((weighIns: readonly Reading[]) => listPeriodRuns(weighIns, "week")),
};

/**
 * Returns the number of consecutive days or ISO weeks with a weigh-in. The period of `date` cannot break it yet.
 * `weighInsByYear` is latest first, and is consumed only as far as the streak reaches.
 */
export function calculateStreak(
  weighInsByYear: Iterable<readonly Reading[]>,
  date: CalendarDate,
  period: Period = "day",
): number {
  const currentIndex = getPeriodIndex(date, period);
  let firstIndex = currentIndex;
  let lastIndex = currentIndex - 1;
  for (const weighIns of weighInsByYear) {
    const latestReading = findLatestReading(weighIns, date);
    if (latestReading !== null) lastIndex = Math.max(lastIndex, getPeriodIndex(latestReading.date, period));
    for (const run of PERIOD_RUN_SELECTORS[period](weighIns)) {
      if (run.lastIndex < firstIndex - 1) return lastIndex - firstIndex + 1;
      firstIndex = Math.min(firstIndex, run.firstIndex);
    }
  }
  return lastIndex - firstIndex + 1;
}

function* iterateYears(state: CollectionState<WeighIn>): Generator<readonly WeighIn[]> {
  for (const year of [...state.listPartitionNames()].reverse()) yield state.getPartition(year);
}

function calculateStoredStreak(state: CollectionState<WeighIn>, date: CalendarDate, period: Period): Streak {
  return { period, count: calculateStreak(iterateYears(state), date, period) };
}

/** Counts weeks for a free user and for a subscriber who weighs in up to four times a week, and otherwise days. */
export function selectStreak(state: CollectionState<WeighIn>, date: CalendarDate, isSubscriber: boolean): Streak {
  if (!isSubscriber) return calculateStoredStreak(state, date, "week");
  const dayStreak = calculateStoredStreak(state, date, "day");
  const recentCount = listWeighInsBetween(state, addDays(date, 1 - FREQUENCY_WINDOW_DAYS), date).length;
  if (dayStreak.count >= MIN_STREAK_COUNT || recentCount > MAX_NON_DAILY_READING_COUNT) return dayStreak;
  const weekStreak = calculateStoredStreak(state, date, "week");
  return weekStreak.count >= MIN_STREAK_COUNT ? weekStreak : dayStreak;
}
