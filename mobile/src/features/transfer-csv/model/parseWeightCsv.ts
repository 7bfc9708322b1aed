import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import type { WeightUnit } from "@/shared/lib/weightUnits";

import { type CsvAnswers, CsvImportError } from "./CsvImportError";
import { detectDateOrder } from "./detectDateOrder";
import { type DateCell, type DateOrder, parseDateText, resolveReadingTime, splitDateCell } from "./parseDateCell";
import { parseRowWeight, type RowWeight, type WeightSkipReason } from "./parseRowWeight";
import { type CsvRow, readCsvRows } from "./readCsvRows";

export const MAX_CSV_BYTE_COUNT = 5_000_000;
const MAX_PERSON_CHOICE_COUNT = 10;

export interface SkippedRow {
  lineNumber: number;
  reason: WeightSkipReason | "otherPerson" | "invalidDate" | "futureDate" | "laterReading" | "existingDate";
}

export interface CsvOptions extends CsvAnswers {
  defaultUnit: WeightUnit;
  currentDate: CalendarDate;
}

export interface ParsedWeightCsv {
  /** One for each date, oldest first. */
  weighIns: (RowWeight & { date: CalendarDate; lineNumber: number })[];
  skippedRows: SkippedRow[];
}

type Reading = RowWeight & DateCell & { lineNumber: number };

function assertReadableText(csvText: string): void {
  if (csvText.length > MAX_CSV_BYTE_COUNT) throw new CsvImportError(t("csv.errors.tooLarge"));
  const isBinary = csvText.includes("\0") || csvText.startsWith("PK\x03\x04") || csvText.startsWith("%PDF");
  if (isBinary) throw new CsvImportError(t("csv.errors.notText"));
  if (csvText.trim() === "") throw new CsvImportError(t("csv.errors.empty"));
}

function getPersonName({ cells, columns }: CsvRow): string {
  return cells[columns.person] ?? "";
}

function assertSinglePerson(rows: CsvRow[]): void {
  const personNames = [...groupItems(rows.filter(getPersonName), getPersonName)]
    .sort(([, firstRows], [, secondRows]) => secondRows.length - firstRows.length)
    .slice(0, MAX_PERSON_CHOICE_COUNT)
    .map(([personName]) => personName);
  if (personNames.length < 2) return;
  throw new CsvImportError(
    t("csv.errors.severalPeople", { names: personNames.join(", ") }),
    personNames.map(personName => ({ label: personName, answers: { personName } })),
  );
}

function parseReadings(
  rows: CsvRow[],
  { defaultUnit, personName }: CsvOptions,
): { readings: Reading[]; skippedRows: SkippedRow[] } {
  const readings: Reading[] = [];
  const skippedRows: SkippedRow[] = [];
  // Some exports put a date on a row of its own, above rows that have only a time.
  let heading: { dateText: string; lineNumber: number } | null = null;

  for (const row of rows) {
    const { cells, columns, lineNumber } = row;
    const dateCell = splitDateCell(cells[columns.date] ?? "");
    if (dateCell.dateText !== "") {
      heading = { dateText: dateCell.dateText, lineNumber };
    } else if (dateCell.secondOfDay !== null && heading !== null) {
      dateCell.dateText = heading.dateText;
      const lastSkippedRow = skippedRows.at(-1);
      if (lastSkippedRow?.lineNumber === heading.lineNumber && lastSkippedRow.reason === "missingWeight")
        skippedRows.pop();
    }
    if (columns.time !== -1) dateCell.secondOfDay ??= splitDateCell(cells[columns.time] ?? "").secondOfDay;

    const weight =
      personName !== undefined && getPersonName(row) !== personName ? "otherPerson" : parseRowWeight(row, defaultUnit);
    if (typeof weight === "string") skippedRows.push({ lineNumber, reason: weight });
    else readings.push({ lineNumber, ...dateCell, ...weight });
  }
  return { readings, skippedRows };
}

function selectEarliestReadings(readings: Reading[], dateOrder: DateOrder, currentDate: CalendarDate): ParsedWeightCsv {
  const skippedRows: SkippedRow[] = [];
  const earliestByDate = new Map<CalendarDate, { reading: Reading; sortTimeMs: number }>();

  for (const reading of readings) {
    const writtenDate = parseDateText(reading.dateText, dateOrder);
    const time = writtenDate === null ? null : resolveReadingTime(writtenDate, reading);
    if (time === null || time.date > currentDate) {
      skippedRows.push({ lineNumber: reading.lineNumber, reason: time === null ? "invalidDate" : "futureDate" });
      continue;
    }
    const earliest = earliestByDate.get(time.date);
    const isEarlier = earliest === undefined || time.sortTimeMs < earliest.sortTimeMs;
    if (isEarlier) earliestByDate.set(time.date, { reading, sortTimeMs: time.sortTimeMs });
    if (earliest)
      skippedRows.push({ lineNumber: (isEarlier ? earliest.reading : reading).lineNumber, reason: "laterReading" });
  }

  const weighIns = [...earliestByDate]
    .map(([date, { reading }]) => ({
      date,
      weightKg: reading.weightKg,
      statedUnit: reading.statedUnit,
      lineNumber: reading.lineNumber,
    }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
  return { weighIns, skippedRows };
}

/** Throws a `CsvImportError` that names the cause when the file is unreadable or ambiguous. */
export function parseWeightCsv(csvText: string, options: CsvOptions): ParsedWeightCsv {
  assertReadableText(csvText);
  const rows = readCsvRows(csvText);
  if (options.personName === undefined) assertSinglePerson(rows);

  const { readings, skippedRows: rowsWithoutWeight } = parseReadings(rows, options);
  const dateOrder = options.dateOrder ?? detectDateOrder(readings, options.currentDate);
  const { weighIns, skippedRows } = selectEarliestReadings(readings, dateOrder, options.currentDate);
  return {
    weighIns,
    skippedRows: [...rowsWithoutWeight, ...skippedRows].sort((first, second) => first.lineNumber - second.lineNumber),
  };
}
