import { addDays, type CalendarDate, toCalendarDate } from "@/shared/lib/calendarDate";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

export interface DateCell {
  /** The cell without its time and weekday. Empty when the cell holds only a time. */
  dateText: string;
  secondOfDay: number | null;
  isUtc: boolean;
}

const TIME_PATTERN =
  /t?(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?\s*([+-]\d{2}(?::?\d{2})?)?/;
const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?|\bat\b/g;
const MONTH_PREFIXES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
/** Days since `SPREADSHEET_EPOCH`, which a spreadsheet writes for a date cell without a date format. */
const SERIAL_DATE_PATTERN = /^([2-6]\d{4})(?:[.,](\d+))?$/;
const SECONDS_PER_DAY = 86_400;
const SPREADSHEET_EPOCH = "1899-12-30";
const MIN_YEAR = 1900;

export function splitDateCell(cellText: string): DateCell {
  const [, serialDay, fractionDigits] = SERIAL_DATE_PATTERN.exec(cellText) ?? [];
  if (serialDay) {
    const secondOfDay = fractionDigits ? Number(`0.${fractionDigits}`) * SECONDS_PER_DAY : null;
    return { dateText: addDays(SPREADSHEET_EPOCH, Number(serialDay)), secondOfDay, isUtc: false };
  }

  const text = cellText.toLowerCase();
  const [timeText = "", hours, minutes, seconds = "0", meridiem, utcName, offset] = TIME_PATTERN.exec(text) ?? [];
  const hourOfDay = meridiem ? (Number(hours) % 12) + (meridiem === "p" ? 12 : 0) : Number(hours);
  return {
    dateText: text.replace(timeText, " ").replace(WEEKDAY_PATTERN, "").trim(),
    secondOfDay: timeText ? hourOfDay * 3600 + Number(minutes) * 60 + Number(seconds) : null,
    isUtc: offset ? !/[1-9]/.test(offset) : utcName !== undefined,
  };
}

function createDate(yearText = "", monthText = "", dayText = ""): CalendarDate | null {
  const century = Number(yearText) < 70 ? "20" : "19";
  const year = yearText.length === 2 ? century + yearText : yearText;
  if (year.length !== 4 || Number(year) < MIN_YEAR || monthText.length > 2 || dayText.length > 2) return null;
  // Date.UTC moves an impossible day, such as 30 February, into another month.
  const monthIndex = Number(monthText) - 1;
  if (new Date(Date.UTC(Number(year), monthIndex, Number(dayText))).getUTCMonth() !== monthIndex) return null;
  return `${year}-${monthText.padStart(2, "0")}-${dayText.padStart(2, "0")}`;
}

/** Returns the orders in which `dateText` could be written, or none when its form fixes the order. */
export function listPossibleOrders(dateText: string): DateOrder[] {
  if (/^\d{2}-\d{1,2}-\d{2}\W*$/.test(dateText)) return ["dayFirst", "monthFirst", "yearFirst"];
  return /^\W*\d{1,2}\W+\d{1,2}\W+\d{2,4}\W*$/.test(dateText) ? ["dayFirst", "monthFirst"] : [];
}

/** Reads numeric dates and English month names. Returns null for any other text. */
export function parseDateText(dateText: string, order: DateOrder): CalendarDate | null {
  if (/^\d{8}$/.test(dateText)) return createDate(dateText.slice(0, 4), dateText.slice(4, 6), dateText.slice(6));

  const parts: string[] = dateText.replace(/(\d)(st|nd|rd|th)\b/, "$1").match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return null;
  const [first = "", second = "", third] = parts;
  const findMonth = (name: string): number => MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
  const secondAsMonth = String(findMonth(second) || second);

  if (findMonth(first)) return createDate(third, String(findMonth(first)), second);
  if (first.length === 4) return createDate(first, secondAsMonth, third);
  if (findMonth(second) || order === "dayFirst") return createDate(third, secondAsMonth, first);
  return order === "monthFirst" ? createDate(third, first, second) : createDate(first, second, third);
}

/**
 * Returns the local date of a reading, and a number that orders the readings of one date.
 * A UTC time is converted to the phone's zone, except midnight, which programs write for a date without a time.
 */
export function resolveReadingTime(
  writtenDate: CalendarDate,
  { secondOfDay, isUtc }: DateCell,
): { date: CalendarDate; sortTimeMs: number } {
  if (secondOfDay === null) return { date: writtenDate, sortTimeMs: Infinity };
  const timeMs = Date.parse(writtenDate) + secondOfDay * 1000;
  return { date: isUtc && secondOfDay > 0 ? toCalendarDate(timeMs) : writtenDate, sortTimeMs: timeMs };
}
