import { addDays, type CalendarDate, formatDate } from "../lib/calendarDate";
import { t } from "./translate";

/** Returns "Today", "Yesterday", "Mon 4 Jan" or, in another year, "4 Jan 2025". */
export function formatDayLabel(date: CalendarDate, currentDate: CalendarDate): string {
  if (date === currentDate) return t("common.today");
  if (date === addDays(currentDate, -1)) return t("common.yesterday");
  return formatDate(date, date.slice(0, 4) === currentDate.slice(0, 4) ? "EEE d MMM" : "d MMM yyyy");
}
