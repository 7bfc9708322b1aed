import type { SharedDayDocument } from "@steadyplate/contracts/groups";

import { type CalendarDate, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { clamp } from "@/shared/lib/numbers";

export const MAX_PACE_POINTS = 100;
export const POINTS_PER_CHECK_IN = 5;
export const MAX_CHECK_IN_POINTS = 7 * POINTS_PER_CHECK_IN;
export const MAX_TOTAL_POINTS = MAX_PACE_POINTS + MAX_CHECK_IN_POINTS;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export interface MemberWeek {
  /** The member's own current date, which also decides their ISO week. */
  localDate: CalendarDate;
  checkInDates: CalendarDate[];
  isCheckedInToday: boolean;
  /** Distinguishes 0 pace points from a week without both trends. */
  hasPace: boolean;
  pacePoints: number;
  checkInPoints: number;
  totalPoints: number;
}

/** Returns the date of the instant `timeMs` in the IANA zone `timeZone`. */
export function getDateInTimeZone(timeMs: number, timeZone: string): CalendarDate {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  const [month, day, year] = dateFormat.format(timeMs).split("/");
  return `${year}-${month}-${day}`;
}

/** `sharedDays` belong to one member. The latest day of the week holds the week's score. */
export function summarizeMemberWeek(sharedDays: SharedDayDocument[], localDate: CalendarDate): MemberWeek {
  const weekDays = listIsoWeekDates(localDate).flatMap(date => sharedDays.find(day => day.date === date) ?? []);
  const checkInDates = weekDays.filter(day => day.checkedIn).map(day => day.date);
  const checkInPoints = checkInDates.length * POINTS_PER_CHECK_IN;
  // A phone writes its days one at a time, so the score can briefly disagree with the check-ins.
  const pacePoints = clamp(Math.round(weekDays.at(-1)?.scorePoints ?? 0) - checkInPoints, 0, MAX_PACE_POINTS);
  return {
    localDate,
    checkInDates,
    isCheckedInToday: checkInDates.includes(localDate),
    hasPace: weekDays.at(-1)?.hasPace ?? pacePoints > 0,
    pacePoints,
    checkInPoints,
    totalPoints: pacePoints + checkInPoints,
  };
}
