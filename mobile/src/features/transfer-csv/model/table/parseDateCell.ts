import { addDays, type CalendarDate, fromDayIndex } from "@/shared/lib/calendarDate";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  /** The cell without its time and weekday. Empty when the cell holds only a time. */
  dateText: string;
  secondOfDay: number | null;
  isUtc: boolean;
}

const MAX_DATE_CELL_LENGTH = 80;
const TIME_PATTERN =
  /t?(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?\s*([+-]\d{2}(?::?\d{2})?)?(?:\s*(?:\(.*\)|[a-z]{2,3}t)$)?/;
/** A time such as 7.12.40 looks like a date, so it counts as a time only after one. */
const DOTTED_TIME_PATTERN = /(?<=\d[\s,t]+)\d{1,2}\.\d{2}(\.\d{2})?(?=\s*([ap]\.?m\.?)?$)/;
const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?|\bat\b/g;
export const MONTH_PREFIXES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
/** Days since `SPREADSHEET_EPOCH`, which a spreadsheet writes for a date cell without a date format. */
const SERIAL_DATE_PATTERN = /^([2-6]\d{4})(?:[.,](\d+))?$/;
/** Seconds since 1970, optionally followed by milliseconds, microseconds or nanoseconds. */
const UNIX_TIME_PATTERN = /^(1\d{9}|9\d{8})(?:\d{3}){0,3}(?:[.,]\d+)?$/;
const SECONDS_PER_DAY = 86_400;
const SPREADSHEET_EPOCH = "1899-12-30";
const MIN_YEAR = 1900;

export function splitDateCell(cellText: string): DateCell {
  const text = cellText.slice(0, MAX_DATE_CELL_LENGTH).normalize("NFKC").toLowerCase();
  const [, serialDay, fractionDigits] = SERIAL_DATE_PATTERN.exec(text) ?? [];
  if (serialDay) {
    const secondOfDay = fractionDigits ? Number(`0.${fractionDigits}`) * SECONDS_PER_DAY : null;
    return { dateText: addDays(SPREADSHEET_EPOCH, Number(serialDay)), secondOfDay, isUtc: false };
  }
  const unixSeconds = Number(UNIX_TIME_PATTERN.exec(text)?.[1]);
  if (unixSeconds) {
    const dateText = fromDayIndex(Math.floor(unixSeconds / SECONDS_PER_DAY));
    return { dateText, secondOfDay: unixSeconds % SECONDS_PER_DAY, isUtc: true };
  }
  return splitWrittenTime(text.replace(DOTTED_TIME_PATTERN, time => time.replaceAll(".", ":")));
}

function splitWrittenTime(text: string): DateCell {
  const [timeText = "", hours, minutes, seconds = "0", meridiem, utcName, offset] = TIME_PATTERN.exec(text) ?? [];
  const hourOfDay = meridiem ? (Number(hours) % 12) + (meridiem === "p" ? 12 : 0) : Number(hours);
  return {
    dateText: text.replace(timeText, " ").replace(WEEKDAY_PATTERN, "").trim(),
    secondOfDay: timeText ? hourOfDay * 3600 + Number(minutes) * 60 + Number(seconds) : null,
    isUtc: offset ? !/[1-9]/.test(offset) : utcName !== undefined,
  };
}

/** Returns the second of the day in a cell of a time column. */
export function parseTimeCell(cellText: string): number | null {
  return splitDateCell(cellText.replace(/^\d{1,2}(\.\d{2}){1,2}/, time => time.replaceAll(".", ":"))).secondOfDay;
}

/** Returns the milliseconds in an offset such as "UTC+0530", or null. */
export function parseOffsetCell(cellText: string): number | null {
  const [, sign, hours, minutes] = /^UTC([+-])(\d{2})(\d{2})$/.exec(cellText) ?? [];
  return sign ? (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000 : null;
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

function splitDateParts(dateText: string): string[] {
  if (/[;|\t]/.test(dateText)) return [];
  return dateText.replace(/(\d)(st|nd|rd|th)\b( of)?/, "$1").match(/\d+|[a-z]+/g) ?? [];
}

/** Returns the number of an English month name, or 0. */
function findMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** Reads numeric dates and English month names. `order` applies only where the form of `dateText` leaves it open. */
export function parseDateText(dateText: string, order: DateOrder): CalendarDate | null {
  if (/^\d{8}$/.test(dateText)) return createDate(dateText.slice(0, 4), dateText.slice(4, 6), dateText.slice(6));

  const parts = splitDateParts(dateText);
  if (parts.length !== 3) return null;
  const [first = "", second = "", third] = parts;
  const secondAsMonth = String(findMonth(second) || second);

  if (findMonth(first)) return createDate(third, String(findMonth(first)), second);
  if (first.length === 4) return createDate(first, secondAsMonth, third);
  if (findMonth(second) || order === "dayFirst") return createDate(third, secondAsMonth, first);
  return order === "monthFirst" ? createDate(third, first, second) : createDate(first, second, third);
}

function isValidInAnyOrder(dateText: string): boolean {
  return DATE_ORDERS.some(order => parseDateText(dateText, order) !== null);
}

export function isDateCell(cellText: string): boolean {
  return isValidInAnyOrder(splitDateCell(cellText).dateText);
}

export function isDateWithoutYear(dateText: string): boolean {
  const leapYear = 2000;
  return isValidInAnyOrder(`${dateText} ${leapYear}`);
}
