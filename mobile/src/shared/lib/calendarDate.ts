import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A `YYYY-MM-DD` date, taken from the phone's local day at entry. String order is date order. */
export type CalendarDate = string;

const MS_PER_DAY = 86_400_000;

/** Returns the days since 1970-01-01. Arithmetic on this index is independent of time zones and clock changes. */
export function toDayIndex(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): CalendarDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayIndex(endDate) - toDayIndex(startDate);
}

/** Returns `startDate` to `endDate` inclusive. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const startIndex = toDayIndex(startDate);
  return Array.from({ length: toDayIndex(endDate) - startIndex + 1 }, (_, offset) => fromDayIndex(startIndex + offset));
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns the distinct months of `dates`. */
export function listMonthKeys(dates: readonly CalendarDate[]): string[] {
  return [...new Set(dates.map(getMonthKey))];
}

/** Returns the Monday of the ISO week of `date`, which identifies that week across year boundaries. */
export function getIsoWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Returns Monday to Sunday of the ISO week of `date`. */
export function listIsoWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getIsoWeekStart(date);
  return listDates(weekStart, addDays(weekStart, 6));
}

/** Returns the date of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the phone's time zone. */
export function toLocalInstant(date: CalendarDate, time = "12:00"): Date {
  return parseISO(`${date}T${time}`);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}
