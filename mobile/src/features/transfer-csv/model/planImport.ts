import type { Reading } from "@/entities/weight";

import { CsvImportError } from "./CsvImportError";
import { type CsvOptions, type ParsedWeightCsv, parseWeightCsv, type SkippedRow } from "./parseWeightCsv";

/** Moves each weigh-in whose date is in `storedWeighIns` to the skipped rows. */
export function skipStoredDates(
  { weighIns, skippedRows }: ParsedWeightCsv,
  storedWeighIns: readonly Reading[],
): ParsedWeightCsv {
  const storedDates = new Set(storedWeighIns.map(({ date }) => date));
  const existingRows = weighIns
    .filter(({ date }) => storedDates.has(date))
    .map(({ lineNumber }): SkippedRow => ({ lineNumber, reason: "existingDate" }));
  return {
    weighIns: weighIns.filter(({ date }) => !storedDates.has(date)),
    skippedRows: [...existingRows, ...skippedRows],
  };
}

/** Returns what importing `csvText` would add and skip, or why it cannot be read. A stored date is never replaced. */
export function planImport(
  csvText: string,
  options: CsvOptions,
  storedWeighIns: readonly Reading[],
): ParsedWeightCsv | CsvImportError {
  try {
    return skipStoredDates(parseWeightCsv(csvText, options), storedWeighIns);
  } catch (error) {
    if (error instanceof CsvImportError) return error;
    throw error;
  }
}
