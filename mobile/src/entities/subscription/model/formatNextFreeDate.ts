import { formatDate } from "@/shared/i18n";
import { addDays, type CalendarDate, getIsoWeekStart } from "@/shared/lib/calendarDate";

/** Returns the start of the ISO week after `currentDate`, with its date: "Monday" alone is ambiguous on a Monday. */
export function formatNextFreeDate(currentDate: CalendarDate): string {
  return formatDate(addDays(getIsoWeekStart(currentDate), 7), "weekdayDayMonth");
}
