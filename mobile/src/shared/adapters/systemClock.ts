import { toCalendarDate } from "../lib/calendarDate";
import type { Clock } from "../services/system";

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getCurrentDate: () => toCalendarDate(Date.now()),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
