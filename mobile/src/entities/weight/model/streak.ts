import { addDays, type CalendarDate, getIsoWeekStart, toDayIndex } from "@/shared/lib/calendarDate";
import type { CollectionState } from "@/shared/storage";

import type { Reading } from "./readings";
import { listWeighInsBetween, type WeighIn } from "./weighInStore";

export interface Streak {
  period: "day" | "week";
  count: number;
}

const PERIOD_DAY_COUNTS = { day: 1, week: 7 };
const INITIAL_WINDOW_DAYS = 64;
/** A shorter streak does not show how often the user weighs in. */
const MIN_HABIT_COUNT = 3;
const HABIT_WINDOW_DAYS = 14;
const MAX_NON_DAILY_READING_COUNT = 8;

/** Returns the number of consecutive days or ISO weeks with a weigh-in. The period of `date` cannot break it yet. */
export function calculateStreak(
  weighIns: readonly Reading[],
  date: CalendarDate,
  period: Streak["period"] = "day",
): number {
  const periodStartIndex = toDayIndex(period === "week" ? getIsoWeekStart(date) : date);
  const periodAges = new Set(
    weighIns
      .filter(weighIn => weighIn.date <= date)
      .map(weighIn => Math.ceil((periodStartIndex - toDayIndex(weighIn.date)) / PERIOD_DAY_COUNTS[period])),
  );
  let missedAge = 1;
  while (periodAges.has(missedAge)) missedAge++;
  return periodAges.has(0) ? missedAge : missedAge - 1;
}

/** Widens its window until the streak ends inside it, so that older years are not read from storage. */
function calculateStoredStreak(state: CollectionState<WeighIn>, date: CalendarDate, period: Streak["period"]): Streak {
  for (let windowDays = INITIAL_WINDOW_DAYS; ; windowDays *= 4) {
    const count = calculateStreak(listWeighInsBetween(state, addDays(date, -windowDays), date), date, period);
    if ((count + 2) * PERIOD_DAY_COUNTS[period] < windowDays) return { period, count };
  }
}

/** Counts weeks for a free user and for a subscriber who weighs in up to four times a week, and otherwise days. */
export function selectStreak(state: CollectionState<WeighIn>, date: CalendarDate, isSubscriber: boolean): Streak {
  if (!isSubscriber) return calculateStoredStreak(state, date, "week");
  const dayStreak = calculateStoredStreak(state, date, "day");
  const recentCount = listWeighInsBetween(state, addDays(date, 1 - HABIT_WINDOW_DAYS), date).length;
  if (dayStreak.count >= MIN_HABIT_COUNT || recentCount > MAX_NON_DAILY_READING_COUNT) return dayStreak;
  const weekStreak = calculateStoredStreak(state, date, "week");
  return weekStreak.count >= MIN_HABIT_COUNT ? weekStreak : dayStreak;
}
