import { DATE_NAME_PATTERNS } from "./findDateColumn";
import { isDateCell, isDateWithoutYear } from "./parseDateCell";
import type { CsvRecord } from "./splitRecords";
import { isNumberCell, normalizeName } from "./table";

export function isDataRecord({ cells }: CsvRecord): boolean {
  const dateIndex = cells.findIndex(
    cell => isDateCell(cell) || (!/^\d+[.,]\d+$/.test(cell) && isDateWithoutYear(cell.toLowerCase())),
  );
  return dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && isNumberCell(cell));
}

export function countValues({ cells }: CsvRecord): number {
  return cells.filter(Boolean).length;
}

export function isTextRecord(record: CsvRecord): boolean {
  return !record.cells.some(cell => /^\d[^a-z]*$/i.test(cell)) && countValues(record) > 1;
}

/** Removes the cells that an empty column separates from the table, such as a "Goal,65" beside its header. */
function removeSideCells(record: CsvRecord): CsvRecord {
  const { cells } = record;
  const gapIndex = cells.findIndex((cell, index) => cell === "" && cells[index - 1] && cells[index - 2]);
  return gapIndex === -1 ? record : { ...record, cells: cells.slice(0, gapIndex) };
}

export function isHeaderRecord(record: CsvRecord, dateNamePatterns = DATE_NAME_PATTERNS): boolean {
  const tableRecord = removeSideCells(record);
  if (!isTextRecord(tableRecord) || tableRecord.cells.some(isDateCell)) return false;
  const cells = isDataRecord(record) ? tableRecord.cells : record.cells;
  return cells.map(normalizeName).some(name => dateNamePatterns.some(pattern => pattern.test(name)));
}
