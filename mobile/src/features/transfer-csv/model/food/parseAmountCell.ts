import { type Column, getCell, normalizeNumberCell, type Table } from "../table/table";

export interface CellAmount {
  amount: number;
  /** The lowercase text after the number. */
  unitText: string;
}

export type DecimalMark = "." | "," | null;

const DECIMAL_MARK_ROW_COUNT = 1000;
const AMOUNT_PATTERN = /^[~≈]?\s*(-?(?:\d{1,3}(?:[ '’]\d{3})+|\d*)(?:[.,]\d+)*)\s*(.*)$/;
/** "1,204" and "1.204" parse as 1204 or 1.204, depending on the file's decimal mark. */
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d?[.,]\d{3}$/;

/** Returns the decimal mark that most unambiguous numbers of `columns` use. */
export function findDecimalMark({ rows }: Table, columns: Column[]): DecimalMark {
  const cells = rows.slice(0, DECIMAL_MARK_ROW_COUNT).flatMap(row => columns.map(column => getCell(row, column)));
  const pointCount = cells.filter(cell => /^(0|\d{3,})\.\d|\.(\d{1,2}|\d{4,})\D*$/.test(cell)).length;
  const commaCount = cells.filter(cell => /^(0|\d{3,}),\d|,(\d{1,2}|\d{4,})\D*$/.test(cell)).length;
  if (commaCount > pointCount) return ",";
  return pointCount > 0 ? "." : null;
}

function parseNumber(numberText: string, decimalMark: DecimalMark): number {
  const digitGroups = numberText.replace(/[ '’]/g, "").split(/[.,]/);
  const isThousands = AMBIGUOUS_NUMBER_PATTERN.test(numberText) && !(decimalMark && numberText.includes(decimalMark));
  const fraction = digitGroups.length > 1 && !isThousands ? digitGroups.pop() : "0";
  return digitGroups.slice(1).every(group => group.length === 3) ? Number(`${digitGroups.join("")}.${fraction}`) : NaN;
}

/** Reads cells such as "1,204mg", "45.00 g" and "1.034,5". Returns null for a cell that starts with no number. */
export function parseAmountCell(cellText: string, decimalMark: DecimalMark): CellAmount | null {
  if (cellText === "") return null;
  // Fast path for plain numbers: ten years of food entries have about 500,000 such cells.
  if (/^\d+(\.\d{1,2})?$/.test(cellText)) return { amount: Number(cellText), unitText: "" };
  const [, numberText = "", unitText = ""] = AMOUNT_PATTERN.exec(normalizeNumberCell(cellText)) ?? [];
  const amount = /\d/.test(numberText) ? parseNumber(numberText, decimalMark) : NaN;
  return Number.isNaN(amount) ? null : { amount, unitText: unitText.toLowerCase() };
}
