import { sumBy } from "@/shared/lib/numbers";

import { type DatedValue, type SkippedRow, skipValues } from "../table/readDatedValues";
import type { RowFood } from "./createFoodReader";

type FoodRow = DatedValue<RowFood>;

/** Returns the whole numbers that can be the sum of `values` before each was rounded. */
function listRoundedSums(values: number[]): number[] {
  const margin = Math.ceil(values.length / 2);
  const minSum = Math.round(sumBy(values, value => value)) - margin;
  return Array.from({ length: 2 * margin + 1 }, (_, index) => minSum + index);
}

/** Returns the possible totals of all foods and of each run of adjacent foods. */
function listFoodSumsKcal(rows: FoodRow[]): Set<number> {
  const runs: number[][] = [[]];
  for (const { value } of rows) {
    if (value.role === "food") runs.at(-1)?.push(value.totals.kcal);
    else runs.push([]);
  }
  return new Set([...runs, runs.flat()].filter(run => run.length > 0).flatMap(listRoundedSums));
}

function selectEatenRows(rows: FoodRow[]): FoodRow[] {
  const sumsKcal = listFoodSumsKcal(rows);
  const foodRows = rows.filter(
    ({ value: { role, totals } }) =>
      role === "food" || (role === "foodOrTotal" && !sumsKcal.has(Math.round(totals.kcal))),
  );
  return foodRows.length > 0 ? foodRows : rows.filter(({ value }) => value.role === "total").slice(0, 1);
}

/** Keeps the rows of the day's first table, and its total only when it has nothing else, so that nothing counts twice. */
export function selectDayRows(rows: FoodRow[]): { eatenRows: FoodRow[]; skippedRows: SkippedRow[] } {
  const isFirstTable = ({ value }: FoodRow): boolean => value.table === rows[0]?.value.table;
  const eatenRows = new Set(selectEatenRows(rows.filter(isFirstTable)));
  const totalRows = rows.filter(row => isFirstTable(row) && !eatenRows.has(row));
  const repeatedRows = rows.filter(row => !isFirstTable(row));
  return {
    eatenRows: [...eatenRows],
    skippedRows: [...skipValues(totalRows, "totalRow"), ...skipValues(repeatedRows, "repeatedDay")],
  };
}
