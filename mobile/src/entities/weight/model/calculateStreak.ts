import { type CalendarDate, toDayIndex } from "@/shared/lib/calendarDate";

import type { Reading } from "./readings";

/** Returns the number of consecutive days with a weigh-in. It counts through yesterday until `date` has one. */
export function calculateStreak(weighIns: readonly Reading[], date: CalendarDate): number {
  const lastIndex = weighIns.findLastIndex(weighIn => weighIn.date <= date);
  const lastDayIndex = toDayIndex(date) - (weighIns[lastIndex]?.date === date ? 0 : 1);
  const breakIndex = weighIns.findLastIndex(
    (weighIn, index) => index <= lastIndex && lastDayIndex - toDayIndex(weighIn.date) !== lastIndex - index,
  );
  return lastIndex - breakIndex;
}
