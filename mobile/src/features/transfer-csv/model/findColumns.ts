import { t } from "@/shared/i18n";
import type { WeightUnit } from "@/shared/lib/weightUnits";

import { CsvImportError } from "./CsvImportError";

/** Column indexes. An optional column that is absent has the index -1. */
export interface Columns {
  date: number;
  weight: number;
  time: number;
  unit: number;
  /** Names the measurement, in files with one measurement on each row. */
  metric: number;
  person: number;
  deleted: number;
  columnCount: number;
  headerUnit: WeightUnit | null;
}

const KG_PATTERN = /\b(kgs?|kilos?|kilogram(me)?s?)\b/;
const LB_PATTERN = /\b(lbs?|pounds?)\b/;
const OTHER_UNIT_PATTERN = /\b(st|stones?|g|grams?|oz|jin)\b/;

// Each list is in order of preference.
const DATE_PATTERNS = [
  /^(date|datum|fecha|data)$/,
  /^(?!.*(birth|updated|modified|goal|target|end)).*\b(date|datetime|timestamp)\b/,
  /^(day|time|time of measurement|measurement time|(measured|recorded|created) at)$/,
];
const WEIGHT_PATTERNS = [
  /^((body|scale) ?)?(weight|mass|gewicht|poids|peso)( in)?$/,
  /^(?!.*\b(trend|average|avg|goal|target|optimal|ideal|change|lost|loss|fat|muscle|bone|lean|water|units?|start|starting|date)\b).*\bweight\b/,
  /^recorded$/,
];

function normalizeName(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ")
    .trim();
}

/** Returns the unit that `text` names, or null when it names neither or both. */
export function findUnit(text: string): WeightUnit | null {
  const name = normalizeName(text);
  const isKg = KG_PATTERN.test(name);
  if (isKg === LB_PATTERN.test(name) || OTHER_UNIT_PATTERN.test(name)) return null;
  return isKg ? "kg" : "lb";
}

/** Returns the indexes of the names that match the first pattern with any match. */
function findIndexes(names: string[], patterns: RegExp[]): number[] {
  const pattern = patterns.find(candidate => names.some(name => candidate.test(name)));
  return names.flatMap((name, index) => (pattern?.test(name) ? [index] : []));
}

function findWeightIndexes(texts: string[]): number[] {
  return findIndexes(
    texts.map(text => normalizeName(text).replace(KG_PATTERN, "").replace(LB_PATTERN, "").trim()),
    WEIGHT_PATTERNS,
  );
}

export function isWeightMetric(text: string): boolean {
  return findWeightIndexes([text]).length > 0;
}

export function isDateHeader(text: string): boolean {
  return /^#?((start )?(date|time)|day|datum)$/i.test(text);
}

function assertSingleWeightColumn(weightHeaders: string[]): void {
  // The same weight in kilograms and in pounds is not a conflict.
  const units = new Set(weightHeaders.map(findUnit).filter(Boolean));
  if (weightHeaders.length > Math.max(units.size, 1)) {
    throw new CsvImportError(t("csv.errors.severalWeightColumns", { headers: weightHeaders.join(", ") }));
  }
  const [header = ""] = weightHeaders;
  if (OTHER_UNIT_PATTERN.test(normalizeName(header)))
    throw new CsvImportError(t("csv.errors.unsupportedUnit", { header }));
}

/** Returns the columns that a header row names, or null when it lacks a date or a weight. */
export function findColumns(headers: string[]): Columns | null {
  const names = headers.map(normalizeName);
  const [date] = findIndexes(names, DATE_PATTERNS);
  const findIndex = (pattern: RegExp): number => names.findIndex((name, index) => index !== date && pattern.test(name));
  const namedWeightIndexes = findWeightIndexes(headers).filter(index => index !== date);
  const metric = namedWeightIndexes.length === 0 ? findIndex(/^(metric|measurement|type)$/) : -1;
  const weight = namedWeightIndexes[0] ?? findIndex(metric === -1 ? /^(kg|lbs?)$/ : /^(amount|value)$/);
  if (date === undefined || weight === -1) return null;

  assertSingleWeightColumn(namedWeightIndexes.map(index => headers[index] ?? ""));
  return {
    date,
    weight,
    metric,
    time: findIndex(/^time( of day)?$/),
    unit: findIndex(/^(weight )?(units?( of measure(ment)?)?|uom|einheit)$/),
    person: findIndex(/^((family )?members?|user( ?name)?|person|name|profile)$/),
    deleted: findIndex(/^(is )?deleted$/),
    columnCount: headers.findLastIndex(Boolean) + 1,
    headerUnit: findUnit(headers[weight] ?? ""),
  };
}
