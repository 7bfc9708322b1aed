import { isDateCell } from "./parseDateCell";
import { type Column, listMatchingColumns, matchesMostSamples, type Table } from "./table";

/** In order of preference. */
export const DATE_NAME_PATTERNS = [
  /^(date|datum|fecha|data)$/,
  /^(?!.*\b(birth|updated?|modified|goal|target|end)\b).*\b(date|datetime|timestamp)\b/,
  /^(day|(start |measurement )?time|time of measurement|(measured|recorded|logged) at)$/,
  /^created at$/,
];

export function listDateColumns({ columns }: Table): Column[] {
  return columns.filter(column => matchesMostSamples(column, isDateCell));
}

/** Prefers the user's choice, then a column whose name and values are both dates, then the values, then the name. */
export function findDateColumn(table: Table, chosenLabel?: string): Column | undefined {
  const namedColumns = listMatchingColumns(table, DATE_NAME_PATTERNS);
  return (
    table.columns.find(({ label }) => label === chosenLabel) ??
    namedColumns.find(({ samples }) => samples.some(isDateCell)) ??
    listDateColumns(table).find(({ name }) => !/birth|dob|update|modified|goal|target|steps|\bid\b/.test(name)) ??
    namedColumns[0]
  );
}
