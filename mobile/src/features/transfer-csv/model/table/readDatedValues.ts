import { millisecondsInDay } from "date-fns/constants";

import { type CalendarDate, fromDayIndex, toCalendarDate } from "@/shared/lib/calendarDate";

import { mapInSteps, scaleSteps, type Steps } from "../steps";
import { detectDateOrder, isSwappedDate, type OrderedDate } from "./detectDateOrder";
import { createNumberJoiner } from "./joinSplitNumbers";
import {
  type DateCell,
  type DateOrder,
  isDateWithoutYear,
  parseDateText,
  parseOffsetCell,
  parseTimeCell,
  splitDateCell,
} from "./parseDateCell";
import type { CsvRecord } from "./splitRecords";
import { type Column, findColumn, getCell, type Table } from "./table";

export type SkipReason =
  | "invalidDate"
  | "missingYear"
  | "futureDate"
  | "swappedDate"
  | "deletedRow"
  | "splitNumber"
  | "invalidWeight"
  | "unknownUnit"
  | "weightOutOfRange"
  | "otherMeasurement"
  | "otherPerson"
  | "laterReading"
  | "existingDate"
  | "missingEnergy"
  | "invalidEnergy"
  | "energyOutOfRange"
  | "exerciseRow"
  | "totalRow"
  | "repeatedDay"
  | "existingDay";

export interface RowPosition {
  lineNumber: number;
  /** Present for a row from an archive. */
  fileName?: string;
}

export interface SkippedRow extends RowPosition {
  reason: SkipReason;
}

/** A table with the rule for reading one value, such as a weight or a food, from each row. */
export interface TableReader<Value> {
  table: Table;
  dateColumn: Column;
  valueColumn: Column;
  /** The further columns that `readValue` reads. */
  otherColumns: (Column | undefined)[];
  /** Whether a row without a date belongs to the date above it. A row with only a time always does. */
  fillsDatesDown?: boolean;
  /** Returns null for a row that records nothing, which is normal and is not reported. */
  readValue(row: CsvRecord): Value | SkipReason | null;
}

export interface DatedValue<Value> {
  value: Value;
  position: RowPosition;
  date: CalendarDate;
  /** Epoch milliseconds, taking a time without a zone as the phone's. Infinity without a time. */
  timeMs: number;
}

/** How the tables were read, for the user to check. */
export interface Layout<Reader = TableReader<unknown>> {
  readers: Reader[];
  dateOrder: DateOrder;
  orderedDates: OrderedDate[];
}

interface ParsedRow<Value> extends DateCell {
  /** The value of the offset column, if the row has one. */
  offsetMs: number | null;
  position: RowPosition;
  value: Value | SkipReason | null;
}

const TIME_NAME_PATTERN = /^time( of day)?$/;
/** Samsung Health writes UTC times without a zone, and the local offset in this column. */
const OFFSET_NAME_PATTERN = /^time offset$/;
const DELETED_NAME_PATTERN = /^(is )?deleted$/;
/** The columns that are read in every table. */
export const COMMON_NAME_PATTERNS = [TIME_NAME_PATTERN, OFFSET_NAME_PATTERN, DELETED_NAME_PATTERN];

function createRowParser<Value>(reader: TableReader<Value>): (row: CsvRecord) => ParsedRow<Value> {
  const { table, dateColumn, valueColumn, fillsDatesDown } = reader;
  const timeColumn = findColumn(table, TIME_NAME_PATTERN);
  const offsetColumn = findColumn(table, OFFSET_NAME_PATTERN);
  const deletedColumn = findColumn(table, DELETED_NAME_PATTERN);
  const joinNumber = createNumberJoiner(table, valueColumn);
  let previousDateText = "";

  function readValue(row: CsvRecord | null): Value | SkipReason | null {
    if (row === null) return "splitNumber";
    return /^(true|yes|1([.,]0+)?)$/i.test(getCell(row, deletedColumn)) ? "deletedRow" : reader.readValue(row);
  }

  return writtenRow => {
    const row = joinNumber(writtenRow);
    const cell = splitDateCell(getCell(row ?? writtenRow, dateColumn));
    previousDateText = cell.dateText || previousDateText;
    return {
      dateText: fillsDatesDown || cell.secondOfDay !== null ? previousDateText : cell.dateText,
      secondOfDay: cell.secondOfDay ?? (row && timeColumn ? parseTimeCell(getCell(row, timeColumn)) : null),
      isUtc: cell.isUtc,
      offsetMs: row && offsetColumn ? parseOffsetCell(getCell(row, offsetColumn)) : null,
      position: { lineNumber: writtenRow.lineNumber, ...(table.fileName && { fileName: table.fileName }) },
      value: readValue(row),
    };
  };
}

function* listOrderedDates(rows: ParsedRow<unknown>[], maxDate: CalendarDate): Steps<OrderedDate[]> {
  const rowsByDateText = new Map(rows.map(row => [row.dateText, row]));
  const numericRows = [...rowsByDateText.values()].filter(({ dateText }) =>
    /^\W*\d{1,2}\W+\d{1,2}\W+\d+\W*$/.test(dateText),
  );
  return yield* mapInSteps(numericRows, ({ dateText, position }) => {
    function parsePastDate(order: DateOrder): CalendarDate | null {
      const date = parseDateText(dateText, order);
      return date !== null && date <= maxDate ? date : null;
    }
    const datesByOrder = {
      dayFirst: parsePastDate("dayFirst"),
      monthFirst: parsePastDate("monthFirst"),
      yearFirst: parsePastDate("yearFirst"),
    };
    return { dateText, lineNumber: position.lineNumber, datesByOrder };
  });
}

/**
 * A UTC time is converted by `offsetMs`. Without that it is converted to the phone's zone, except midnight, which
 * programs write for a date without a time.
 */
function resolveLocalTime(
  writtenDate: CalendarDate,
  { secondOfDay, isUtc, offsetMs }: ParsedRow<unknown>,
): { date: CalendarDate; timeMs: number } {
  if (secondOfDay === null) return { date: writtenDate, timeMs: Infinity };
  const writtenTimeMs = Date.parse(writtenDate) + secondOfDay * 1000;
  if (offsetMs === null && isUtc && secondOfDay > 0)
    return { date: toCalendarDate(writtenTimeMs), timeMs: writtenTimeMs };
  const localTimeMs = writtenTimeMs + (offsetMs ?? 0);
  return {
    date: offsetMs === null ? writtenDate : fromDayIndex(Math.floor(localTimeMs / millisecondsInDay)),
    timeMs: localTimeMs + new Date(localTimeMs).getTimezoneOffset() * 60_000,
  };
}

/** Reads the value and date of every row, in file order. Throws a `CsvImportError` when the date order is ambiguous. */
export function* readDatedValues<Value extends object>(
  readers: TableReader<Value>[],
  options: { maxDate: CalendarDate; dateOrder?: DateOrder },
): Steps<{ datedValues: DatedValue<Value>[]; skippedRows: SkippedRow[]; layout: Layout }> {
  const sourceRows = readers.flatMap(reader => {
    const parseRow = createRowParser(reader);
    return reader.table.rows.map(row => ({ row, parseRow }));
  });
  const rows = yield* scaleSteps(
    mapInSteps(sourceRows, ({ row, parseRow }) => parseRow(row)),
    0,
    0.8,
  );
  const orderedDates = yield* scaleSteps(listOrderedDates(rows, options.maxDate), 0.8, 0.85);
  const dateOrder = options.dateOrder ?? detectDateOrder(orderedDates);

  function resolveRow(row: ParsedRow<Value>): DatedValue<Value> | SkippedRow | null {
    const { value, position, dateText } = row;
    if (value === null) return null;
    if (typeof value === "string") return { ...position, reason: value };
    const writtenDate = parseDateText(dateText, dateOrder);
    if (writtenDate === null)
      return { ...position, reason: isDateWithoutYear(dateText) ? "missingYear" : "invalidDate" };
    const { date, timeMs } = resolveLocalTime(writtenDate, row);
    return date > options.maxDate ? { ...position, reason: "futureDate" } : { value, position, date, timeMs };
  }

  const results = (yield* scaleSteps(mapInSteps(rows, resolveRow), 0.85, 1)).filter(result => result !== null);
  const datedValues = results.filter(result => "value" in result);
  const swappedValues = new Set(
    datedValues.filter(({ date }, index) =>
      isSwappedDate(date, datedValues[index - 1]?.date, datedValues[index + 1]?.date),
    ),
  );
  return {
    datedValues: datedValues.filter(value => !swappedValues.has(value)),
    skippedRows: [...results.filter(result => "reason" in result), ...skipValues([...swappedValues], "swappedDate")],
    layout: { readers, dateOrder, orderedDates },
  };
}

export function skipValues(values: { position: RowPosition }[], reason: SkipReason): SkippedRow[] {
  return values.map(({ position }) => ({ ...position, reason }));
}

export function sortByLine(skippedRows: SkippedRow[]): SkippedRow[] {
  return skippedRows.sort((first, second) => first.lineNumber - second.lineNumber);
}
