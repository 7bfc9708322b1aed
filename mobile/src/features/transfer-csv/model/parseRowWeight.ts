import { convertToKg, isValidWeightKg, type WeightUnit } from "@/shared/lib/weightUnits";

import { findUnit, isWeightMetric } from "./findColumns";
import type { CsvRow } from "./readCsvRows";

export type WeightSkipReason =
  | "deletedReading"
  | "otherMeasurement"
  | "missingWeight"
  | "invalidWeight"
  | "splitWeight"
  | "unknownUnit"
  | "weightOutOfRange";

export interface RowWeight {
  weightKg: number;
  /** Null when `defaultUnit` was applied. */
  statedUnit: WeightUnit | null;
}

/** Returns the row's weight, or the reason to skip the row. */
export function parseRowWeight({ cells, columns }: CsvRow, defaultUnit: WeightUnit): RowWeight | WeightSkipReason {
  if (/^(true|yes|1)$/i.test(cells[columns.deleted] ?? "")) return "deletedReading";
  if (columns.metric !== -1 && !isWeightMetric(cells[columns.metric] ?? "")) return "otherMeasurement";

  const weightText = cells[columns.weight] ?? "";
  if (/^(-*|null|n\/?a)$/i.test(weightText)) return "missingWeight";
  const [, numberText, suffix] = /^(-?\d+(?:[.,]\d+)?)\s*([a-z.]*)$/i.exec(weightText) ?? [];
  if (numberText === undefined) return "invalidWeight";

  // An unquoted decimal comma in a comma-separated file shifts the later cells.
  const hasExtraCell = cells.findLastIndex(Boolean) >= columns.columnCount;
  if (hasExtraCell && /^\d+$/.test(weightText) && /^\d/.test(cells[columns.weight + 1] ?? "")) return "splitWeight";

  const unitText = suffix || cells[columns.unit];
  const statedUnit = unitText ? findUnit(unitText) : columns.headerUnit;
  if (unitText && statedUnit === null) return "unknownUnit";

  const weightKg = convertToKg(Number(numberText.replace(",", ".")), statedUnit ?? defaultUnit);
  return isValidWeightKg(weightKg) ? { weightKg, statedUnit } : "weightOutOfRange";
}
