import { formatDate, t } from "@/shared/i18n";
import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";

import { type CsvChoice, CsvImportError } from "../CsvImportError";
import { DATE_ORDERS, type DateOrder } from "./parseDateCell";

/** A distinct date text whose meaning depends on the order. */
export interface OrderedDate {
  dateText: string;
  lineNumber: number;
  /** Null for an order that gives an impossible or a future date. */
  datesByOrder: Record<DateOrder, CalendarDate | null>;
}

/** The distance between the neighbours of a weekly entry. */
const MAX_NEIGHBOUR_DAY_COUNT = 14;

function calculateSpanDayCount(orderedDates: OrderedDate[], order: DateOrder): number {
  const dates = orderedDates.flatMap(({ datesByOrder }) => datesByOrder[order] ?? []).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? countDaysBetween(firstDate, lastDate) : 0;
}

function listReadableDates(orderedDates: OrderedDate[], order: DateOrder): OrderedDate[] {
  return orderedDates.filter(({ datesByOrder }) => datesByOrder[order] !== null);
}

/** Returns whether `order` could be the file's order although `bestOrder` reads at least as many dates. */
function isPlausibleAlternative(orderedDates: OrderedDate[], order: DateOrder, bestOrder: DateOrder): boolean {
  const readableDates = listReadableDates(orderedDates, order);
  const bestCount = listReadableDates(orderedDates, bestOrder).length;
  if (readableDates.every(({ datesByOrder }) => datesByOrder[order] === datesByOrder[bestOrder])) return false;
  // Nearly every date with a two-digit year is also valid year first, so that tie alone is not an ambiguity.
  if (readableDates.length === bestCount && order !== "yearFirst") return true;

  // A mistyped row can favour the wrong order, which then spreads consecutive days over months or years.
  const sharedDates = listReadableDates(readableDates, bestOrder);
  const extraDayCount = calculateSpanDayCount(sharedDates, order) - calculateSpanDayCount(sharedDates, bestOrder);
  return readableDates.length === bestCount
    ? extraDayCount <= 0
    : extraDayCount < 0 && readableDates.length > bestCount / 2;
}

/** Returns the date that has the most different readings in `orders`. */
function findExample(orderedDates: OrderedDate[], orders: readonly DateOrder[]): OrderedDate | undefined {
  const readingCounts = orderedDates.map(
    ({ datesByOrder }) => new Set(orders.flatMap(order => datesByOrder[order] ?? [])).size,
  );
  return orderedDates[readingCounts.indexOf(Math.max(...new Set(readingCounts)))];
}

/** Returns a choice for each of `orders` that reads a date. Its label is that date. */
export function listDateOrderChoices(
  orderedDates: OrderedDate[],
  orders: readonly DateOrder[] = DATE_ORDERS,
): CsvChoice[] {
  return orders.flatMap(dateOrder => {
    const example = findExample(listReadableDates(orderedDates, dateOrder), orders);
    const date = example?.datesByOrder[dateOrder];
    if (!example || !date) return [];
    const detail = `${t(`csv.dateOrders.${dateOrder}`)} · ${example.dateText}`;
    return [{ label: formatDate(date, "longDate"), detail, answers: { dateOrder } }];
  });
}

/** Returns the order that reads the most dates, or throws an error with the choices when another is plausible. */
export function detectDateOrder(orderedDates: OrderedDate[]): DateOrder {
  const countReadable = (order: DateOrder): number => listReadableDates(orderedDates, order).length;
  const bestOrder = DATE_ORDERS.reduce((best, order) => (countReadable(order) > countReadable(best) ? order : best));
  const orders = DATE_ORDERS.filter(
    order => order === bestOrder || isPlausibleAlternative(orderedDates, order, bestOrder),
  );
  const example = orders.length > 1 ? findExample(orderedDates, orders) : undefined;
  if (example === undefined) return bestOrder;
  const { dateText, lineNumber } = example;
  throw new CsvImportError(
    t("csv.errors.ambiguousDateOrder", { dateText, lineNumber }),
    listDateOrderChoices(orderedDates, orders),
  );
}

/** Returns whether `date` lies between the dates of the adjacent rows only with its day and month exchanged. */
export function isSwappedDate(date: CalendarDate, previousDate = date, nextDate = date): boolean {
  const [startDate, endDate] = previousDate < nextDate ? [previousDate, nextDate] : [nextDate, previousDate];
  if (date >= startDate && date <= endDate) return false;
  const [year, month, day] = date.split("-");
  const swappedDate = `${year}-${day}-${month}`;
  return (
    swappedDate >= startDate &&
    swappedDate <= endDate &&
    Number(day) <= 12 &&
    countDaysBetween(startDate, endDate) <= MAX_NEIGHBOUR_DAY_COUNT
  );
}
