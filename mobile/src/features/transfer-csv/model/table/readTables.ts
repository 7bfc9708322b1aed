import { t } from "@/shared/i18n";

import { CsvImportError, NotTableError } from "../CsvImportError";
import { runSteps, type Steps } from "../steps";
import { countValues, isDataRecord, isHeaderRecord } from "./classifyRecords";
import { isDateCell } from "./parseDateCell";
import { type CsvRecord, splitRecords } from "./splitRecords";
import { splitSections } from "./splitSections";
import { type Column, isBlankCell, isNumberCell, MAX_COLUMN_COUNT, normalizeName, type Table } from "./table";

export const MAX_IMPORT_BYTE_COUNT = 50_000_000;
export const MAX_IMPORT_ROW_COUNT = 200_000;
/** A spreadsheet's own limit, which a sheet saved with all its empty rows reaches. */
const MAX_LINE_COUNT = 1_048_577;
const MAX_LINE_LENGTH = 100_000;
const MAX_LABEL_LENGTH = 60;
const DELIMITERS = [",", ";", "\t", "|", " "];
const LAYOUT_LINE_COUNT = 100;
const SAMPLE_COUNT = 20;

function splitLines(csvText: string): string[] {
  if (csvText.length > MAX_IMPORT_BYTE_COUNT) throw new CsvImportError(t("csv.errors.tooLarge"));
  if (csvText.includes("\0") || csvText.startsWith("%PDF")) throw new NotTableError(t("csv.errors.notText"));
  const lines = csvText.replace(/^\uFEFF/, "").split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  const headerRowCount = 1;
  const rowCount = lines.filter(line => /[^\s,;]/.test(line)).length - headerRowCount;
  if (lines.length > MAX_LINE_COUNT || rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new CsvImportError(t("csv.errors.tooManyRows"));
  }
  if (lines.some(line => line.length > MAX_LINE_LENGTH)) throw new NotTableError(t("csv.errors.notTable"));
  return lines;
}

/** Returns the delimiter that gives the most headers and rows with both a date and a number. */
function detectDelimiter(lines: string[]): string {
  const scores = DELIMITERS.map(delimiter => {
    const records = runSteps(splitRecords(lines.slice(0, LAYOUT_LINE_COUNT), delimiter));
    return records.filter(record => isDataRecord(record) || isHeaderRecord(record)).length;
  });
  // Spaces also separate the words of titles and notes, so that delimiter needs a higher score than the others.
  const weightedScores = scores.map((score, index) => (DELIMITERS[index] === " " ? score / 2 : score));
  return DELIMITERS[weightedScores.indexOf(Math.max(...weightedScores))] ?? ",";
}

/** Returns the index of the header, or of the first row when there is none. Titles and metadata precede it. */
function findTableStart(records: CsvRecord[]): { startIndex: number; hasHeader: boolean } {
  const firstRecords = records.slice(0, LAYOUT_LINE_COUNT);
  const [firstDataRecord, secondDataRecord] = firstRecords.filter(isDataRecord);
  // One line of metadata can look like data.
  const [header] = firstRecords
    .filter(record => record.lineNumber < (secondDataRecord?.lineNumber ?? Infinity) && isHeaderRecord(record))
    .filter(
      (record, _, candidates) => record === candidates.at(-1) || record.cells.length === firstDataRecord?.cells.length,
    )
    .sort((first, second) => countValues(second) - countValues(first));
  if (header) return { startIndex: records.indexOf(header), hasHeader: true };

  const dataIndex = firstDataRecord ? records.indexOf(firstDataRecord) : 0;
  const headerIndex = records
    .slice(0, dataIndex)
    .findLastIndex(record => !record.cells.some(isDateCell) && !record.cells.some(isNumberCell));
  const hasHeader = (records[headerIndex]?.cells ?? []).slice(1).some(Boolean);
  return { startIndex: hasHeader ? headerIndex : headerIndex + 1, hasHeader };
}

function listSamples(rows: CsvRecord[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell && !isBlankCell(cell) && samples.push(cell) === SAMPLE_COUNT) break;
  }
  return samples;
}

function createColumns(headers: string[], rows: CsvRecord[]): Column[] {
  const columnCount = headers.length || rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  if (columnCount > MAX_COLUMN_COUNT) throw new NotTableError(t("csv.errors.notTable"));
  return Array.from({ length: columnCount }, (_, index) => {
    const header = headers[index] ?? "";
    const positionLabel = t("csv.columnLabel", { columnNumber: index + 1 });
    const headerLabel =
      header.slice(0, MAX_LABEL_LENGTH) + (headers.indexOf(header) < index ? ` (${positionLabel})` : "");
    return {
      index,
      label: header ? headerLabel : positionLabel,
      name: normalizeName(header),
      samples: listSamples(rows, index),
    };
  });
}

/** Returns the tables of a file. Throws a `CsvImportError` for a file that is too large or not text. */
export function* readTables(csvText: string, fileName = ""): Steps<Table[]> {
  const lines = splitLines(csvText);
  const delimiter = detectDelimiter(lines);
  const records = yield* splitRecords(lines, delimiter);
  const { startIndex, hasHeader } = findTableStart(records);
  const title = records
    .slice(0, startIndex)
    .flatMap(({ cells }) => cells)
    .join(" ");
  const sections = hasHeader
    ? splitSections(records[startIndex]?.cells ?? [], records.slice(startIndex + 1))
    : splitSections([], records.slice(startIndex));
  return sections.map(({ headers, rows }) => ({
    fileName,
    title,
    delimiter,
    columns: createColumns(headers, rows),
    rows,
  }));
}

export function assertNotEmpty(tables: Table[]): void {
  if (tables.length === 0) throw new CsvImportError(t("csv.errors.empty"));
}
