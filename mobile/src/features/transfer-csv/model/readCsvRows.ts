import Papa from "papaparse";

import { t } from "@/shared/i18n";

import { CsvImportError } from "./CsvImportError";
import { type Columns, findColumns, findUnit, isDateHeader } from "./findColumns";

export interface CsvRow {
  lineNumber: number;
  cells: string[];
  columns: Columns;
}

type CsvLine = Omit<CsvRow, "columns">;

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 100;
const DEFAULT_HEADERS = ["date", "weight", "unit"];

/** Returns the rows that are not empty. A `rowLimit` of 0 reads all rows. */
function splitLines(text: string, delimiter: string, rowLimit = 0): CsvLine[] {
  let nextLineNumber = 1;
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowLimit }).data.flatMap(cells => {
    const line = { lineNumber: nextLineNumber, cells: cells.map(cell => cell.trim()) };
    // A quoted cell can span several lines.
    nextLineNumber += cells.join("").split("\n").length;
    return line.cells.some(Boolean) ? [line] : [];
  });
}

function isHeaderlessReading([date = "", weight = "", unit = "", ...otherCells]: string[]): boolean {
  return (
    /^[\d./-]{6,10}$/.test(date) &&
    /^[\d.,]+$/.test(weight) &&
    (!unit || findUnit(unit) !== null) &&
    !otherCells.some(Boolean)
  );
}

function findLayout(text: string): { delimiter: string; columns: Columns; firstRowIndex: number } {
  for (const delimiter of DELIMITERS) {
    const lines = splitLines(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    for (const [index, { cells }] of lines.entries()) {
      const isHeaderless = index === 0 && isHeaderlessReading(cells);
      const columns = findColumns(isHeaderless ? DEFAULT_HEADERS : cells);
      if (columns === null) continue;
      const titleUnit = findUnit(
        lines
          .slice(0, index)
          .flatMap(line => line.cells)
          .join(" "),
      );
      const cellBelowHeader = lines[index + 1]?.cells[columns.weight] ?? "";
      const subheaderUnit = /\d/.test(cellBelowHeader) ? null : findUnit(cellBelowHeader);
      const headerUnit = subheaderUnit ?? columns.headerUnit ?? titleUnit;
      const headerRowCount = subheaderUnit ? 2 : 1;
      return {
        delimiter,
        columns: { ...columns, headerUnit },
        firstRowIndex: isHeaderless ? 0 : index + headerRowCount,
      };
    }
  }
  throw new CsvImportError(t("csv.errors.missingColumns"));
}

/** Returns the data rows of the file's weight tables, without titles, headers and other tables. */
export function readCsvRows(csvText: string): CsvRow[] {
  const text = csvText.normalize("NFKC").replace(/\r\n?/g, "\n");
  const layout = findLayout(text);
  const lines = splitLines(text, layout.delimiter).slice(layout.firstRowIndex);
  const isHeader = (line?: CsvLine): boolean =>
    line !== undefined &&
    isDateHeader(line.cells[layout.columns.date] ?? "") &&
    !line.cells.some(cell => /^\d/.test(cell));

  let columns: Columns | null = layout.columns;
  return lines.flatMap((line, index) => {
    if (isHeader(line) && line.cells.filter(Boolean).length > 1) {
      const nextColumns = findColumns(line.cells);
      columns = nextColumns && { ...nextColumns, headerUnit: nextColumns.headerUnit ?? layout.columns.headerUnit };
      return [];
    }
    const isTitle = !line.cells.slice(1).some(Boolean) && isHeader(lines[index + 1]);
    return columns === null || isTitle ? [] : [{ ...line, columns }];
  });
}
