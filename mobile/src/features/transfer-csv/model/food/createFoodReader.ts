import type { Nutrients } from "@steadyplate/contracts/nutrients";

import { MAX_FOOD_NAME_LENGTH, type MealSlot } from "@/entities/food";

import type { CsvAnswers } from "../CsvImportError";
import { createPersonFilter } from "../table/createPersonFilter";
import { findDateColumn } from "../table/findDateColumn";
import type { TableReader } from "../table/readDatedValues";
import type { CsvRecord } from "../table/splitRecords";
import { type Column, findColumn, getCell, type Table } from "../table/table";
import { createNutrientReader } from "./createNutrientReader";
import { findEnergyColumn, findFoodNameColumn, findMealColumn, isExerciseName, isMealName } from "./findFoodColumns";
import { findSummaryRole, type RowRole } from "./findSummaryRole";
import { type FoodAmount, parseFoodAmount } from "./parseFoodAmount";

export interface RowFood {
  /** Empty for the total of a meal or a day. */
  name: string;
  detail: string;
  slot: MealSlot | undefined;
  totals: Nutrients;
  /** Null for a calories-only entry. */
  amount: FoodAmount | null;
  barcode: string | undefined;
  note: string | undefined;
  role: RowRole;
  table: Table;
}

const SLOT_PATTERNS: [MealSlot, RegExp][] = [
  ["snack", /snack/i],
  ["breakfast", /breakfast|brunch/i],
  ["lunch", /lunch/i],
  ["dinner", /dinner|supper|evening meal/i],
];
const MAX_TEXT_LENGTH = 1000;

/** Removes the apostrophe with which an export keeps a spreadsheet from running text as a formula. */
function readText(row: CsvRecord, column: Column | undefined, maxLength = MAX_TEXT_LENGTH): string {
  // `slice` can split a surrogate pair, and a key with a lone surrogate cannot be percent-encoded for sync.
  return getCell(row, column)
    .replace(/^'(?=\s*[=+\-@])/, "")
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, "");
}

/** A day's total of one digit before further digits is part of a number with an unquoted comma. */
function isNumberFragment({ cells }: CsvRecord, { index }: Column): boolean {
  return cells[index]?.length === 1 && /^\d/.test(cells[index + 1] ?? "");
}

/** Returns null for a table without a date column and a known or chosen energy column. */
export function createFoodReader(table: Table, answers: CsvAnswers): TableReader<RowFood> | null {
  const dateColumn = findDateColumn(table, answers.dateColumn);
  const valueColumn =
    answers.energyColumn === undefined
      ? findEnergyColumn(table)
      : table.columns.find(({ label }) => label === answers.energyColumn);
  if (dateColumn === undefined || valueColumn === undefined) return null;

  const { readNutrients, decimalMark, ...nutrientReader } = createNutrientReader(
    table,
    valueColumn,
    answers.energyUnit,
  );
  const columns = {
    name: findFoodNameColumn(table),
    meal: findMealColumn(table),
    detail: findColumn(table, /^(detail|brand)$/),
    grams: findColumn(table, /^(grams|(weight|amount|quantity) (g|grams))$/),
    amount: findColumn(table, /^(amount|quantity|qty|portion|serving( size)?)$/),
    unit: findColumn(table, /^units?$/),
    barcode: findColumn(table, /^barcode$/),
    note: findColumn(table, /^(notes?|comments?)$/),
  };
  // An unquoted comma in a final note adds a cell without shifting any number.
  const maxCellCount = columns.note === table.columns.at(-1) ? Infinity : table.columns.length;
  const undatedRowCount = table.rows.filter(row => getCell(row, dateColumn) === "").length;
  const datedRowCount = table.rows.filter(row => /\d/.test(getCell(row, dateColumn))).length;
  const personColumn = findColumn(table, /^(person|member|user( ?name)?|who)$/);
  const isOwnRow = createPersonFilter(table, personColumn, answers.personName);
  const typeColumn = findColumn(table, /^(type|category)$/);
  const labelColumn = columns.name ?? columns.meal;
  let previousMealText = "";

  /** A meal that is written once, also as a heading among the foods, applies to the undated rows below it. */
  function readMealText(row: CsvRecord, name: string): string {
    const mealText = getCell(row, columns.meal).normalize("NFKC") || (isMealName(name) ? name : "");
    if (mealText !== "" || getCell(row, dateColumn) !== "") previousMealText = mealText;
    return previousMealText;
  }

  function getRole(row: CsvRecord, name: string, hasAmount: boolean): RowRole {
    const summaryRole = findSummaryRole(name || getCell(row, columns.meal));
    const isLoggedLikeFood = hasAmount || isMealName(getCell(row, columns.meal));
    if (summaryRole) return isLoggedLikeFood ? "foodOrTotal" : summaryRole;
    const isMealHeading = columns.meal === undefined && isMealName(name);
    return isMealHeading || getCell(row, labelColumn) === "" ? "foodOrTotal" : "food";
  }

  return {
    table,
    dateColumn,
    valueColumn,
    otherColumns: [...nutrientReader.columns, ...Object.values(columns), personColumn],
    // Diaries often date only the first row of a day. An empty date in few rows is treated as an error instead.
    fillsDatesDown: labelColumn !== undefined && undatedRowCount > datedRowCount / 2,
    readValue: row => {
      const name = readText(row, columns.name, MAX_FOOD_NAME_LENGTH);
      const mealText = readMealText(row, name);
      if (!isOwnRow(row)) return "otherPerson";
      if (isExerciseName(mealText) || isExerciseName(getCell(row, typeColumn))) return "exerciseRow";
      if (row.cells.findLastIndex(Boolean) >= maxCellCount) return "splitNumber";
      const totals = readNutrients(row);
      if (typeof totals === "string")
        return totals === "missingEnergy" && (name === "" || isMealName(name)) ? null : totals;
      if (totals.kcal === 0 && name === "") return null;
      if (labelColumn === undefined && isNumberFragment(row, valueColumn)) return "splitNumber";

      const amountText = `${getCell(row, columns.amount)} ${getCell(row, columns.unit)}`.trim();
      const gramsText = getCell(row, columns.grams);
      const hasAmount = gramsText !== "" || amountText !== "";
      const isCaloriesOnly = name === "" || (columns.grams !== undefined && !hasAmount);
      return {
        name,
        detail: readText(row, columns.detail),
        slot: SLOT_PATTERNS.find(([, pattern]) => pattern.test(mealText))?.[0],
        totals,
        amount: isCaloriesOnly ? null : parseFoodAmount({ gramsText, amountText, kcal: totals.kcal, decimalMark }),
        barcode: /^\d{8,14}$/.exec(getCell(row, columns.barcode))?.[0],
        note: readText(row, columns.note) || undefined,
        role: getRole(row, name, hasAmount),
        table,
      };
    },
  };
}
