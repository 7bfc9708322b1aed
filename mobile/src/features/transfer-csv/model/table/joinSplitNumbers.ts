import type { CsvRecord } from "./splitRecords";
import { type Column, isBlankCell, isNumberCell, matchesMostSamples, type Table } from "./table";

const TEXT_NAME_PATTERN = /^$|\b(notes?|comments?|remarks?|units?|date|day|time|meal|food|name)\b/;
const MAX_STEADY_DEVIATION = 0.25;

function isWord(cellText: string): boolean {
  return /^(?!trace)[a-z]{2}/i.test(cellText);
}

function isSplitNumber(cells: string[], index: number): boolean {
  return (
    /^\d{1,3}$/.test(cells[index] ?? "") && /^(\d{1,3}|\d{3}\.\d+) ?(kg|lbs?|kcal)?$/i.test(cells[index + 1] ?? "")
  );
}

/** The returned function tells whether the extra cell of a row can come from a comma before `valueIndex`. */
function createShiftDetector({ columns }: Table, valueIndex: number): (cells: string[]) => boolean {
  const numberColumns = columns.filter(column => matchesMostSamples(column, isNumberCell));
  const earlierColumns = numberColumns.filter(({ index }) => index < valueIndex);
  const laterTextColumn = columns.find(column => column.index > valueIndex && !numberColumns.includes(column));
  return cells =>
    !(laterTextColumn && isWord(cells[laterTextColumn.index] ?? "")) &&
    earlierColumns.some(({ index }) => isSplitNumber(cells, index) || isWord(cells[index] ?? ""));
}

/**
 * A row that omits its empty last cell hides the extra cell of a split number. The returned function tells whether the
 * values after `valueIndex` have moved one column on: a number into a note, or a steady measurement out of its column.
 */
function createHiddenShiftDetector(
  { columns, rows }: Table,
  valueIndex: number,
  intactRows: CsvRecord[],
): (cells: string[]) => boolean {
  const noteColumn = columns.find(({ index, name }) => index > valueIndex && /^(note|comment)s?$/.test(name));
  const nextNumbers = intactRows.map(({ cells }) => parseFloat(cells[valueIndex + 1] ?? "")).filter(Boolean);
  const isTypical = (value: number): boolean => Math.abs(value / (nextNumbers[0] ?? NaN) - 1) < MAX_STEADY_DEVIATION;
  const isSteady = nextNumbers.length > rows.length / 2 && nextNumbers.every(isTypical);
  return cells =>
    (noteColumn !== undefined && /^[\d.]+$/.test(cells[noteColumn.index] ?? "")) ||
    (isSteady &&
      /^\d$/.test(cells[valueIndex + 1] ?? "") &&
      !isTypical(Number(cells[valueIndex + 1])) &&
      isTypical(Number(cells[valueIndex + 2])));
}

/**
 * Handles an unquoted "71,2" or "1,204" in `column` of a comma-separated table. The returned function joins the two
 * cells where the next column holds no numbers, and returns null for a row whose cells are shifted in an unknown way.
 */
export function createNumberJoiner(table: Table, { index }: Column): (row: CsvRecord) => CsvRecord | null {
  if (table.delimiter !== ",") return row => row;

  const isCandidate = ({ cells }: CsvRecord): boolean => isSplitNumber(cells, index);
  const otherRows = table.rows.filter(row => !isCandidate(row));
  const nextValues = otherRows.map(({ cells }) => cells[index + 1] ?? "").filter(value => !isBlankCell(value));
  const hasTextName = TEXT_NAME_PATTERN.test(table.columns[index + 1]?.name ?? "");
  const isNextColumnText =
    !nextValues.some(isNumberCell) && (hasTextName || nextValues.filter(isWord).length >= table.rows.length / 2);
  const isNextColumnUnused = nextValues.length === 0 && otherRows.some(({ cells }) => cells[index]?.includes("."));
  const columnCount = table.columns.length;
  const hasNumericNotes = table.columns.some(
    column => /^(note|comment)s?$/.test(column.name) && matchesMostSamples(column, isNumberCell),
  );
  // Some programs end every row, but not the header, with a delimiter.
  const hasTrailingDelimiters =
    !hasNumericNotes && table.rows.every(({ cells }) => cells.length === columnCount + 1 && cells.at(-1) === "");
  const isShifted = createShiftDetector(table, index);
  const hasHiddenShift = createHiddenShiftDetector(table, index, otherRows);

  return row => {
    const { cells } = row;
    const hasExtraCell = cells.length > columnCount && !hasTrailingDelimiters;
    if (hasExtraCell && isShifted(cells)) return null;
    if (!isCandidate(row)) return row;
    if (!isNextColumnText) return hasExtraCell || isNextColumnUnused || hasHiddenShift(cells) ? null : row;
    return {
      ...row,
      cells: [...cells.slice(0, index), `${cells[index]},${cells[index + 1]}`, ...cells.slice(index + 2)],
    };
  };
}
