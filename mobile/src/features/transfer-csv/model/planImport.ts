import type { CalendarDate } from "@/shared/lib/calendarDate";

import { CsvImportError } from "./CsvImportError";
import { type CsvOptions, type ParsedWeightCsv, parseWeightCsv, type SkippedRow } from "./parseWeightCsv";

/** Returns what importing `csvText` would add and skip, or why it cannot be read. A stored date is never replaced. */
export function planImport(
  csvText: string,
  options: CsvOptions,
  storedWeighIns: readonly { date: CalendarDate }[],
): ParsedWeightCsv | CsvImportError {
  try {
    const { weighIns, skippedRows } = parseWeightCsv(csvText, options);
    const storedDates = new Set(storedWeighIns.map(({ date }) => date));
    const existingRows = weighIns
      .filter(({ date }) => storedDates.has(date))
      .map(({ lineNumber }): SkippedRow => ({ lineNumber, reason: "existingDate" }));
    return {
      weighIns: weighIns.filter(({ date }) => !storedDates.has(date)),
      skippedRows: [...existingRows, ...skippedRows],
    };
  } catch (error) {
    if (error instanceof CsvImportError) return error;
    throw error;
  }
}
