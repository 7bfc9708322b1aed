import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import type { Arrival } from "./arrival";

function getMonthPart(date: CalendarDate): "early" | "mid" | "late" {
  const dayOfMonth = Number(date.slice(8));
  if (dayOfMonth <= 10) return "early";
  return dayOfMonth <= 20 ? "mid" : "late";
}

/** Returns "Late February", in another year "Early Jan 2028", or the reason that there is no date. */
export function formatArrival(arrival: Arrival, currentDate: CalendarDate): string {
  if (arrival.kind !== "date") return t(`weight.arrival.${arrival.kind}`);
  const isCurrentYear = arrival.date.slice(0, 4) === currentDate.slice(0, 4);
  const month = formatDate(arrival.date, isCurrentYear ? "month" : "shortMonthYear");
  return t(`weight.arrival.${getMonthPart(arrival.date)}`, { month });
}
