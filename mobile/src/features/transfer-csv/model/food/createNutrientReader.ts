import {
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
  type Nutrients,
  SODIUM_MG_PER_SALT_GRAM,
} from "@steadyplate/contracts/nutrients";

import { convertToKcal, type EnergyUnit } from "@/shared/lib/units";

import type { CsvRecord } from "../table/splitRecords";
import { type Column, findColumn, getCell, isBlankCell, matchesMostSamples, type Table } from "../table/table";
import { NUTRIENT_NAME_PATTERNS } from "./findFoodColumns";
import { type DecimalMark, findDecimalMark, parseAmountCell } from "./parseAmountCell";

interface NutrientReader {
  columns: Column[];
  decimalMark: DecimalMark;
  readNutrients(row: CsvRecord): Nutrients | "missingEnergy" | "invalidEnergy" | "energyOutOfRange";
}

const MG_PER_G = 1000;
const MILLIGRAMS_BY_UNIT = new Map([
  ["g", MG_PER_G],
  ["grams", MG_PER_G],
  ["mg", 1],
]);
const SALT_PER_SODIUM = MG_PER_G / SODIUM_MG_PER_SALT_GRAM;

export function getEnergyUnit(table: Table, { name }: Column): EnergyUnit {
  const hasKilojouleCells = table.columns.some(column => matchesMostSamples(column, cell => /^kj$/i.test(cell)));
  return hasKilojouleCells || /\b(kj|kilojoules)\b/.test(name) ? "kJ" : "kcal";
}

function listNutrientColumns(table: Table): { key: NutrientKey; column: Column; unitText: string; divisor: number }[] {
  return NUTRIENT_KEYS.flatMap(key => {
    const column = key === "kcal" ? undefined : findColumn(table, NUTRIENT_NAME_PATTERNS[key]);
    if (column === undefined) return [];
    const isSalt = column.name.includes("salt");
    const unitText = /\b(m?g|grams)$/.exec(column.name)?.[0] ?? (isSalt ? "g" : NUTRIENTS[key].unit);
    const divisor = (MILLIGRAMS_BY_UNIT.get(NUTRIENTS[key].unit) ?? 1) * (isSalt ? SALT_PER_SODIUM : 1);
    return [{ key, column, unitText, divisor }];
  });
}

/** A nutrient whose cell is empty, unreadable or impossible is unknown. Only the energy is required. */
export function createNutrientReader(
  table: Table,
  energyColumn: Column,
  energyUnit = getEnergyUnit(table, energyColumn),
): NutrientReader {
  const nutrientColumns = listNutrientColumns(table);
  const columns = nutrientColumns.map(({ column }) => column);
  const decimalMark = findDecimalMark(table, [energyColumn, ...columns]);

  function readNutrients(row: CsvRecord): ReturnType<NutrientReader["readNutrients"]> {
    const energyText = getCell(row, energyColumn);
    if (isBlankCell(energyText)) return "missingEnergy";
    const energy = parseAmountCell(energyText, decimalMark);
    if (energy === null || !/^(k?cal(orie)?s?|kj)?\.?$/.test(energy.unitText)) return "invalidEnergy";
    const cellUnit = energy.unitText.startsWith("kj") ? "kJ" : "kcal";
    const kcal = convertToKcal(energy.amount, energy.unitText ? cellUnit : energyUnit);
    if (kcal < 0 || kcal > NUTRIENTS.kcal.maxWithoutGrams) return "energyOutOfRange";

    const nutrients: Nutrients = { kcal };
    for (const { key, column, unitText, divisor } of nutrientColumns) {
      const cell = parseAmountCell(getCell(row, column), decimalMark);
      if (cell === null) continue;
      const amount = cell.amount * ((MILLIGRAMS_BY_UNIT.get(cell.unitText || unitText) ?? NaN) / divisor);
      if (amount >= 0 && amount <= NUTRIENTS[key].maxWithoutGrams) nutrients[key] = amount;
    }
    return nutrients;
  }

  return { columns, decimalMark, readNutrients };
}
