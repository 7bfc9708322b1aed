import type { CsvAnswers, CsvChoice } from "../CsvImportError";
import type { CsvRecord } from "./splitRecords";

export interface Column {
  index: number;
  /** The header as written, or "Column 2". It is unique within its table. */
  label: string;
  /** The header as lowercase words, for matching. Empty without a header. */
  name: string;
  /** The first cells that hold a value. */
  samples: string[];
}

export interface Table {
  /** Empty unless the table comes from an archive. */
  fileName: string;
  /** The text above the file's first header. */
  title: string;
  delimiter: string;
  columns: Column[];
  rows: CsvRecord[];
}

export const MAX_COLUMN_COUNT = 500;
const SHOWN_SAMPLE_COUNT = 3;
const MAX_SHOWN_SAMPLE_LENGTH = 30;

/** Turns "com.example.health.bodyWeight_(kg)" into "body weight kg". */
export function normalizeName(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/^([a-z_]+\.){2,}|^HKQuantityTypeIdentifier|[\u0300-\u036f]/gi, "")
    .replace(/([a-z]{2})([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replaceAll("%", " percent ")
    .replace(/100 ?(g|ml)/, " hundred ")
    .replace(/[^a-z]+/g, " ")
    .trim();
}

export function getCell({ cells }: CsvRecord, column: Column | undefined): string {
  return (column && cells[column.index]) ?? "";
}

export function isBlankCell(cellText: string): boolean {
  return /^([-–—?]*|null|none|nan|#?n\/?a)$/i.test(cellText);
}

/** Replaces full-width digits and special spaces, and expands a spreadsheet's "7.02E+01". */
export function normalizeNumberCell(cellText: string): string {
  const text = cellText.normalize("NFKC");
  return /^\d([.,]\d+)?e[+-]?\d+$/i.test(text) ? Number(text.replace(",", ".")).toFixed(4) : text;
}

/** True for a number with an optional unit, and for stone and pounds. */
export function isNumberCell(cellText: string): boolean {
  return /^\d[\d.,]*( ?[a-z]{1,10}\.?)?( ?\d[\d.,]{0,9}( ?[a-z]{1,10})?)?$/i.test(
    normalizeNumberCell(cellText.slice(0, 40)),
  );
}

/** True for an archive's file of goals, settings or saved foods, whose dates are those of creation. */
export function isReferenceTable({ fileName }: Table): boolean {
  return /goal|budget|profile|info|favou?rite|frequent|custom|recipe/i.test(fileName);
}

export function matchesMostSamples({ samples }: Column, isMatch: (cellText: string) => boolean): boolean {
  return samples.filter(isMatch).length > samples.length / 2;
}

export function findColumn({ columns }: Table, namePattern: RegExp): Column | undefined {
  return columns.find(({ name }) => namePattern.test(name));
}

/** Returns the columns that match, in the order of `namePatterns`. */
export function listMatchingColumns({ columns }: Table, namePatterns: RegExp[]): Column[] {
  return namePatterns.flatMap(pattern => columns.filter(({ name }) => pattern.test(name)));
}

export function formatSamples(samples: string[]): string {
  return [...new Set(samples)]
    .slice(0, SHOWN_SAMPLE_COUNT)
    .map(sample => sample.slice(0, MAX_SHOWN_SAMPLE_LENGTH))
    .join(" · ");
}

/** Returns one choice for each label, because an answer applies to every table that has the label. */
export function listColumnChoices(columns: Column[], answerKey: keyof CsvAnswers & `${string}Column`): CsvChoice[] {
  return columns
    .filter((column, index) => columns.findIndex(({ label }) => label === column.label) === index)
    .map(({ label, samples }) => ({ label, detail: formatSamples(samples), answers: { [answerKey]: label } }));
}
