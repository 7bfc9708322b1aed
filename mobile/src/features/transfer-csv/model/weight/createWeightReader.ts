import { t } from "@/shared/i18n";
import { formatWeight, POUNDS_PER_STONE, type WeightUnit } from "@/shared/lib/units";

import { type CsvAnswers, type CsvChoice, CsvImportError } from "../CsvImportError";
import { createPersonFilter } from "../table/createPersonFilter";
import { findDateColumn } from "../table/findDateColumn";
import type { TableReader } from "../table/readDatedValues";
import {
  type Column,
  findColumn,
  formatSamples,
  getCell,
  isBlankCell,
  matchesMostSamples,
  normalizeNumberCell,
  type Table,
} from "../table/table";
import { findMetricColumn, findWeightColumn, isWeightMetric } from "./findWeightColumn";
import { type FileWeightUnit, findUnit, parseWeightCell, removeUnits } from "./parseWeightCell";

export interface WeightReaderOptions extends CsvAnswers {
  /** Applies where the file names no unit. */
  defaultUnit: WeightUnit;
}

export interface RowWeight {
  weightKg: number;
  unit: FileWeightUnit;
}

export interface WeightReader extends TableReader<RowWeight> {
  /** The unit of the rows that name none. Undefined when the rows name their own. */
  columnUnit: FileWeightUnit | undefined;
  isUnitAssumed: boolean;
}

const FILE_WEIGHT_UNITS: FileWeightUnit[] = ["kg", "lb", "st", "stPointLb", "g"];

export function getDisplayUnit(unit: FileWeightUnit): WeightUnit {
  if (unit === "g") return "kg";
  return unit === "stPointLb" ? "st" : unit;
}

/** Returns a choice for each of `units`. Its detail shows those of `samples` that are valid weights in that unit. */
export function listWeightUnitChoices(samples: string[], units = FILE_WEIGHT_UNITS): CsvChoice[] {
  return units.map(weightUnit => {
    const weightsKg = samples
      .map(sample => parseWeightCell(sample, weightUnit))
      .filter(result => typeof result === "number");
    const detail = formatSamples(weightsKg.map(weightKg => formatWeight(weightKg, getDisplayUnit(weightUnit))));
    return { label: t(`csv.weightUnits.${weightUnit}`), detail, answers: { weightUnit } };
  });
}

/** Values such as 12.9 and 12.11 suggest that the digits after the point are pounds. */
function assertDecimalStone(table: Table, column: Column): void {
  const twoDigitCells = table.rows.map(row => getCell(row, column)).filter(cell => /^[1-3]?\d[.,]\d{2}$/.test(cell));
  if (twoDigitCells.length === 0 || twoDigitCells.some(cell => Number(cell.slice(-2)) >= POUNDS_PER_STONE)) return;
  const message = t("csv.errors.ambiguousStone", { cellText: twoDigitCells[0] ?? "" });
  throw new CsvImportError(message, listWeightUnitChoices(twoDigitCells.slice(0, 1), ["stPointLb", "st"]));
}

function hasUnitSuffix(cellText: string): boolean {
  return /^\d.*[a-z]/i.test(normalizeNumberCell(cellText));
}

function hasWeightsIn(column: Column, unit: FileWeightUnit): boolean {
  return matchesMostSamples(column, cellText => typeof parseWeightCell(cellText, unit) === "number");
}

/** A title can contain a unit's name by accident, as "1st March" does. */
function findTitleUnit({ title }: Table, valueColumn: Column): FileWeightUnit | null {
  const unit = findUnit(title);
  return unit && hasWeightsIn(valueColumn, unit) ? unit : null;
}

/** Apps that display stone export total pounds, and no number is a plausible weight in both. */
function getDefaultUnit(valueColumn: Column, defaultUnit: WeightUnit): WeightUnit {
  return defaultUnit === "st" && hasWeightsIn(valueColumn, "lb") ? "lb" : defaultUnit;
}

function findUnitColumn(table: Table): Column | undefined {
  const isUnit = (cellText: string): boolean => /^[a-z]+$/i.test(cellText) && findUnit(cellText) !== null;
  return (
    findColumn(table, /^(weight )?(units?( of measure(ment)?)?|uom|einheit)$/) ??
    table.columns.find(column => matchesMostSamples(column, isUnit))
  );
}

/** Returns the column of pounds beside a column of stone. */
function findPoundsColumn({ columns }: Table, { index, name }: Column): Column | undefined {
  const nextColumn = columns[index + 1];
  const nextName = nextColumn?.name ?? "";
  const isSameQuantity = ["", "and", "weight", removeUnits(name)].includes(removeUnits(nextName));
  return isSameQuantity && findUnit(name) === "st" && findUnit(nextName) === "lb" ? nextColumn : undefined;
}

function joinStoneAndPounds(stoneText: string, poundsText: string): string {
  if (isBlankCell(poundsText)) return stoneText;
  const isTotalPounds = parseFloat(poundsText) > POUNDS_PER_STONE;
  return isTotalPounds ? `${poundsText} lb` : `${parseInt(stoneText)} st ${poundsText}`;
}

/** Returns null for a table without a date column and a known or chosen weight column. */
export function createWeightReader(table: Table, options: WeightReaderOptions): WeightReader | null {
  const dateColumn = findDateColumn(table, options.dateColumn);
  if (dateColumn === undefined) return null;
  const valueColumn =
    options.weightColumn === undefined
      ? findWeightColumn(table)
      : table.columns.find(({ label }) => label === options.weightColumn);
  if (valueColumn === undefined) return null;

  const metricColumn = /^(amount|value)$/.test(valueColumn.name) ? findMetricColumn(table) : undefined;
  const unitColumn = findUnitColumn(table);
  const poundsColumn = findPoundsColumn(table, valueColumn);
  const personColumn = findColumn(table, /^((family )?members?|user( ?name)?|person|name|profile)$/);
  const tableUnit = options.weightUnit ?? findUnit(valueColumn.name) ?? findTitleUnit(table, valueColumn);
  const columnUnit = tableUnit ?? getDefaultUnit(valueColumn, options.defaultUnit);
  const hasRowUnits = unitColumn !== undefined || matchesMostSamples(valueColumn, hasUnitSuffix);
  const hasUnknownUnit = options.weightUnit === undefined && /\b(oz|jin)\b/.test(valueColumn.name);
  const isOwnRow = createPersonFilter(table, personColumn, options.personName);
  if (options.weightUnit === undefined && !hasRowUnits && columnUnit === "st") assertDecimalStone(table, valueColumn);

  return {
    columnUnit: hasRowUnits ? undefined : columnUnit,
    isUnitAssumed: !hasRowUnits && tableUnit === null,
    table,
    dateColumn,
    valueColumn,
    otherColumns: [metricColumn, unitColumn, poundsColumn, personColumn],
    readValue: row => {
      const cellText = joinStoneAndPounds(getCell(row, valueColumn), getCell(row, poundsColumn));
      if (isBlankCell(cellText) || /^0([.,]0*)?$/.test(cellText)) return null;
      if (!isOwnRow(row)) return "otherPerson";
      if (metricColumn && !isWeightMetric(getCell(row, metricColumn))) return "otherMeasurement";

      const unitText = hasUnitSuffix(cellText) ? cellText : getCell(row, unitColumn);
      const rowUnit = isBlankCell(unitText) ? undefined : findUnit(unitText);
      if (rowUnit === null || hasUnknownUnit) return "unknownUnit";
      const unit = rowUnit ?? columnUnit;
      const weightKg = parseWeightCell(cellText, unit);
      if (typeof weightKg === "string") return weightKg;
      return { weightKg, unit };
    },
  };
}
