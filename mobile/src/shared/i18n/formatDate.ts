import { format } from "date-fns/format";

import { addDays, type CalendarDate, getYear, toCalendarDate, toLocalInstant } from "../lib/calendarDate";
import type { Region } from "../services/system";
import { t } from "./translate";

const DAY_FIRST_PATTERNS = {
  day: "d",
  weekdayInitial: "EEEEE",
  shortWeekday: "EEE",
  weekday: "EEEE",
  shortMonth: "MMM",
  month: "MMMM",
  year: "yyyy",
  shortMonthYear: "MMM yyyy",
  monthYear: "MMMM yyyy",
  shortDayMonth: "d MMM",
  dayMonth: "d MMMM",
  shortDate: "d MMM yyyy",
  longDate: "d MMMM yyyy",
  shortWeekdayDayMonth: "EEE d MMM",
  weekdayDayMonth: "EEEE d MMMM",
};
type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

const MONTH_FIRST_PATTERNS: Record<DateStyle, string> = {
  ...DAY_FIRST_PATTERNS,
  shortDayMonth: "MMM d",
  dayMonth: "MMMM d",
  shortDate: "MMM d, yyyy",
  longDate: "MMMM d, yyyy",
  shortWeekdayDayMonth: "EEE, MMM d",
  weekdayDayMonth: "EEEE, MMMM d",
};

/** The United States and its territories, Canada, the Philippines and East Asia. */
const MONTH_FIRST_REGION_CODES = ["US", "AS", "GU", "MP", "PR", "VI", "CA", "PH", "CN", "JP", "KR", "TW"];

let currentRegion: Region = { getRegionCode: () => null, uses24HourClock: () => true };

/** Sets the region of every formatted date and time. Like the language of `t`, it applies to the whole app. */
export function setDateRegion(region: Region): void {
  currentRegion = region;
}

/** Returns English names in the order of the phone's region: "7 January" in Britain, "January 7" in the US. */
export function formatDate(date: CalendarDate, style: DateStyle): string {
  const isMonthFirst = MONTH_FIRST_REGION_CODES.includes(currentRegion.getRegionCode() ?? "");
  return format(toLocalInstant(date), (isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS)[style]);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon 4 Jan" or, in another year, "4 Jan 2025". */
export function formatDayLabel(date: CalendarDate, currentDate: CalendarDate): string {
  if (date === currentDate) return t("common.today");
  if (date === addDays(currentDate, -1)) return t("common.yesterday");
  if (date === addDays(currentDate, 1)) return t("common.tomorrow");
  return formatDate(date, getYear(date) === getYear(currentDate) ? "shortWeekdayDayMonth" : "shortDate");
}

/** Returns "19:05" or "7:05 PM", following the phone's clock setting. */
export function formatTime(instant: Date | number): string {
  return format(instant, currentRegion.uses24HourClock() ? "HH:mm" : "h:mm a");
}

/** Returns the local date and time of `instant`, such as "4 Jan, 19:05". */
export function formatDateTime(instant: Date | number, style: DateStyle): string {
  return `${formatDate(toCalendarDate(instant), style)}, ${formatTime(instant)}`;
}
