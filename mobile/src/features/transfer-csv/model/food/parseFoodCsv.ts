import type { Nutrients } from "@steadyplate/contracts/nutrients";

import { getLastLoggableDate, getMealSlot, type MealSlot } from "@/entities/food";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";

import { type CsvAnswers, CsvImportError } from "../CsvImportError";
import { mapInSteps, runSteps, scaleSteps, type Steps } from "../steps";
import {
  type DatedValue,
  type Layout,
  readDatedValues,
  type RowPosition,
  type SkippedRow,
  sortByLine,
} from "../table/readDatedValues";
import { assertNotEmpty, readTables } from "../table/readTables";
import { listColumnChoices, type Table } from "../table/table";
import { createFoodReader, type RowFood } from "./createFoodReader";
import { findFoodNameColumn, findMealColumn, listNumberColumns } from "./findFoodColumns";
import { selectDayRows } from "./selectDayRows";

interface FoodCsvOptions extends CsvAnswers {
  currentDate: CalendarDate;
}

/** The nutrients are totals. */
export type ParsedFoodEntry = Nutrients &
  Pick<RowFood, "name" | "detail" | "amount" | "barcode" | "note"> & {
    date: CalendarDate;
    slot: MealSlot;
    position: RowPosition;
  };

export interface ParsedFood {
  entries: ParsedFoodEntry[];
  skippedRows: SkippedRow[];
  layout: Layout;
}

/** Foods rank above meal totals, and those above day totals. */
function getDetailRank(table: Table): number {
  if (findFoodNameColumn(table)) return 2;
  return findMealColumn(table) ? 1 : 0;
}

function createEntry({ value, date, position, timeMs }: DatedValue<RowFood>): ParsedFoodEntry {
  const { detail, amount, barcode, note, totals } = value;
  const name = value.name || t(`csv.totalNames.${value.slot ?? "other"}`);
  const slot = value.slot ?? (timeMs === Infinity ? "snack" : getMealSlot(timeMs));
  return { date, slot, name, detail, amount, barcode, note, position, ...totals };
}

function readDay(rows: DatedValue<RowFood>[]): Omit<ParsedFood, "layout"> {
  const { eatenRows, skippedRows } = selectDayRows(rows);
  return { entries: eatenRows.map(createEntry), skippedRows };
}

/** Reads every table that has an energy column. Each date comes from the most detailed table that has it. */
export function* readFood(tables: Table[], options: FoodCsvOptions): Steps<ParsedFood> {
  const readers = tables
    .flatMap(table => createFoodReader(table, options) ?? [])
    .sort((first, second) => getDetailRank(second.table) - getDetailRank(first.table));
  const dateOptions = { maxDate: getLastLoggableDate(options.currentDate), dateOrder: options.dateOrder };
  const { datedValues, skippedRows, layout } = yield* scaleSteps(readDatedValues(readers, dateOptions), 0, 0.9);
  const rowsByDate = groupItems(datedValues, ({ date }) => date);
  const days = yield* scaleSteps(mapInSteps([...rowsByDate.values()], readDay), 0.9, 1);
  return {
    entries: days.flatMap(day => day.entries),
    skippedRows: sortByLine([...skippedRows, ...days.flatMap(day => day.skippedRows)]),
    layout,
  };
}

/** Throws a `CsvImportError` that names the cause when the file is unreadable or ambiguous. */
export function parseFoodCsv(csvText: string, options: FoodCsvOptions): ParsedFood {
  const tables = runSteps(readTables(csvText));
  assertNotEmpty(tables);
  const food = runSteps(readFood(tables, options));
  if (food.layout.readers.length > 0) return food;
  const choices = listColumnChoices(tables.flatMap(listNumberColumns), "energyColumn");
  throw new CsvImportError(
    t(choices.length > 0 ? "csv.errors.whichEnergyColumn" : "csv.errors.missingColumns"),
    choices,
  );
}
