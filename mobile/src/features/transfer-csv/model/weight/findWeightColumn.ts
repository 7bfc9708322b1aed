import { t } from "@/shared/i18n";
import { WEIGHT_UNITS } from "@/shared/lib/units";

import { CsvImportError } from "../CsvImportError";
import { hasFoodRows } from "../food/findFoodColumns";
import { findDateColumn } from "../table/findDateColumn";
import {
  type Column,
  findColumn,
  getCell,
  isReferenceTable,
  listColumnChoices,
  matchesMostSamples,
  normalizeName,
  type Table,
} from "../table/table";
import { findUnit, parseWeightCell, removeUnits } from "./parseWeightCell";

/** In order of preference. They apply to a name without its unit. */
const WEIGHT_NAME_PATTERNS = [
  /^((body|scale) ?)?(weight|mass|gewicht|poids|peso)( in)?( +and)?$/,
  /^(?!.*\b(trend|average|avg|mean|min|max|goal|target|plan|planned|expected|predicted|projected|optimal|ideal|change|diff|difference|remaining|left|to|lost|loss|gain|fat|muscle|bone|lean|water|units?|start|starting|date|percent)\b).*\bweight\b/,
  /^recorded$/,
  /^(average|avg) weight$/,
];
const OTHER_QUANTITY_PATTERN =
  /\b(height|bmi|fat|protein|carbs?|carbohydrates?|fib(er|re)|sugars?|sodium|cholesterol|potassium|calcium|iron|magnesium|zinc|vitamin|caffeine|calories|kcal|energy|steps|minutes|bpm|percent|cm|m?g|mcg)\b/;

export function isWeightMetric(text: string): boolean {
  const name = removeUnits(normalizeName(text));
  return WEIGHT_NAME_PATTERNS.some(pattern => pattern.test(name));
}

/** Returns the column that names each row's measurement, in a table with one measurement on each row. */
export function findMetricColumn(table: Table): Column | undefined {
  const column = findColumn(table, /^(metric|measurement|type)$/);
  if (column === undefined) return undefined;
  return [...new Set(table.rows.map(row => getCell(row, column)))].some(isWeightMetric) ? column : undefined;
}

function hasBodyWeightUnit(name: string): boolean {
  return (findUnit(name) ?? "g") !== "g";
}

/** In a workout log or a food diary, "weight" is the weight lifted or eaten. */
function listPossibleColumns(table: Table): Column[] {
  const isWorkoutLog = findColumn(table, /^(sets|reps)\b/) !== undefined;
  if (!isWorkoutLog && !hasFoodRows(table)) return table.columns;
  return table.columns.filter(({ name }) => /^body ?weight/.test(name) || (!isWorkoutLog && hasBodyWeightUnit(name)));
}

/** Returns the columns whose values could be body weights. */
export function listWeightCandidates(table: Table): Column[] {
  const dateColumn = findDateColumn(table);
  if (dateColumn === undefined) return [];
  // A whole number under 20 is valid as stone, but is far more often a count.
  const isWeight = (cellText: string): boolean =>
    !/^1?\d$/.test(cellText) && WEIGHT_UNITS.some(unit => typeof parseWeightCell(cellText, unit) === "number");
  return listPossibleColumns(table).filter(
    column =>
      column !== dateColumn && !OTHER_QUANTITY_PATTERN.test(column.name) && matchesMostSamples(column, isWeight),
  );
}

function listNamedColumns(table: Table): Column[] {
  const columns = listPossibleColumns(table).filter(({ samples }) => samples.length > 0 || table.rows.length === 0);
  const matchesByPattern = WEIGHT_NAME_PATTERNS.map(pattern =>
    columns.filter(({ name }) => pattern.test(removeUnits(name))),
  );
  const unitColumns = columns.filter(({ name }) => removeUnits(name) === "" && hasBodyWeightUnit(name));
  return matchesByPattern.find(matches => matches.length > 0) ?? unitColumns;
}

/** Returns the column that certainly holds the weight. Throws an error with the choices when several do. */
export function findWeightColumn(table: Table): Column | undefined {
  if (isReferenceTable(table)) return undefined;
  const namedColumns = listNamedColumns(table);
  // The same weight in two units is not a conflict.
  const unitCount = new Set(namedColumns.flatMap(({ name }) => findUnit(name) ?? [])).size;
  const nameCount = new Set(namedColumns.map(({ name }) => removeUnits(name))).size;
  if (namedColumns.length > Math.max(unitCount, 1) || nameCount > 1) {
    throw new CsvImportError(t("csv.errors.severalWeightColumns"), listColumnChoices(namedColumns, "weightColumn"));
  }
  if (namedColumns.length > 0) return namedColumns[0];

  const valueColumn = findColumn(table, /^(amount|value)$/);
  if (valueColumn && findMetricColumn(table)) return valueColumn;
  const candidates = table.columns.every(({ name }) => name === "") ? listWeightCandidates(table) : [];
  return candidates.length === 1 ? candidates[0] : undefined;
}
