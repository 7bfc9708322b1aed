import { countValues, isHeaderRecord, isTextRecord } from "./classifyRecords";
import type { CsvRecord } from "./splitRecords";
import { MAX_COLUMN_COUNT } from "./table";

const UNIT_CELL_PATTERN = /^[([]?(kgs?|kilograms|lbs?|pounds|st|stones?|kcal|kj|m?g)[)\]]?$/i;

interface Section {
  headers: string[];
  rows: CsvRecord[];
}

/** Moves a row of units, such as ",(lb)", into the headers above it. */
function mergeUnitRow({ headers, rows }: Section): Section {
  const cells = rows[0]?.cells ?? [];
  const isUnit = (index: number): boolean =>
    UNIT_CELL_PATTERN.test(cells[index] ?? "") && !/unit/i.test(headers[index] ?? "");
  if (cells.some(cell => /\d/.test(cell)) || !headers.some((_, index) => isUnit(index))) return { headers, rows };
  return {
    headers: headers.map((header, index) => (isUnit(index) ? `${header} ${cells[index]}` : header)),
    rows: rows.slice(1),
  };
}

/** Separates tables that lie side by side, each with its own "Date" column. */
function splitAdjacentTables({ headers, rows }: Section): Section[] {
  const isDateHeader = (index: number): boolean => /^(date|datum)$/i.test(headers[index] ?? "");
  const [, ...laterIndexes] = [...headers.keys()].filter(index => isDateHeader(index) && !isDateHeader(index - 1));
  if (laterIndexes.length === 0 || headers.length > MAX_COLUMN_COUNT) return [{ headers, rows }];
  return [0, ...laterIndexes].map((startIndex, tableIndex) => ({
    headers: headers.slice(startIndex, laterIndexes[tableIndex]),
    rows: rows
      .map(row => ({ ...row, cells: row.cells.slice(startIndex, laterIndexes[tableIndex]) }))
      .filter(row => countValues(row) > 0),
  }));
}

/** Starts a section at each new header, and drops the title above it. A repeated header continues its section. */
export function splitSections(headers: string[], records: CsvRecord[]): Section[] {
  let section: Section = { headers, rows: [] };
  const sectionsByHeaders = new Map([[headers.join(), section]]);
  for (const record of records) {
    const isHeader =
      isTextRecord(record) &&
      (sectionsByHeaders.has(record.cells.join()) || isHeaderRecord(record, [/^((start )?(date|time)|day|datum)$/]));
    if (!isHeader) {
      section.rows.push(record);
      continue;
    }
    const previousRecord = section.rows.at(-1);
    if (previousRecord && countValues(previousRecord) === 1) section.rows.pop();
    section = sectionsByHeaders.get(record.cells.join()) ?? { headers: record.cells, rows: [] };
    sectionsByHeaders.set(record.cells.join(), section);
  }
  return [...sectionsByHeaders.values()]
    .map(mergeUnitRow)
    .flatMap(splitAdjacentTables)
    .filter(({ headers, rows }) => headers.length + rows.length > 0);
}
