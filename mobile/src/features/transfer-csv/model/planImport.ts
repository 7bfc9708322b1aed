import { createFoodEntryStore } from "@/entities/food";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { type CsvAnswers, CsvImportError } from "./CsvImportError";
import { listNumberColumns } from "./food/findFoodColumns";
import { type ParsedFood, type ParsedFoodEntry, readFood } from "./food/parseFoodCsv";
import { mapInSteps, scaleSteps, type Steps } from "./steps";
import { type SkippedRow, skipValues } from "./table/readDatedValues";
import { listColumnChoices, type Table } from "./table/table";
import { listWeightCandidates } from "./weight/findWeightColumn";
import { type ParsedWeighIn, type ParsedWeights, readWeights, type WeightCsvOptions } from "./weight/parseWeightCsv";

export interface ImportItems {
  weighIns: ParsedWeighIn[];
  entries: ParsedFoodEntry[];
  skippedRows: SkippedRow[];
}

/** What importing would add and skip. `weights` and `food` hold all that the file has. */
export interface ImportPlan extends ImportItems {
  weights: ParsedWeights;
  food: ParsedFood;
}

export function listWeighInDates({ getStore }: AccountStores): Set<CalendarDate> {
  return new Set(selectAllWeighIns(getStore(createWeighInStore).getState()).map(({ date }) => date));
}

export function hasLoggedFood({ getStore }: AccountStores, date: CalendarDate): boolean {
  return getStore(createFoodEntryStore).getState().peekPartition(date).length > 0;
}

/** Asks about columns with unknown names. Of several tables most are unrelated, so those ask only when nothing is known. */
function assertColumnsDecided(tables: Table[], answers: CsvAnswers, weights: ParsedWeights, food: ParsedFood): void {
  if (weights.layout.readers.length > 0) return;
  const hasFood = food.layout.readers.length > 0;
  const weightChoices = listColumnChoices(tables.flatMap(listWeightCandidates), "weightColumn");
  if (answers.weightColumn === undefined && weightChoices.length > 0 && (!hasFood || tables.length === 1)) {
    const noWeightChoice = { label: t("csv.noneOfThese"), answers: { weightColumn: null } };
    throw new CsvImportError(t("csv.errors.whichWeightColumn"), [...weightChoices, noWeightChoice]);
  }
  if (hasFood || answers.energyColumn === null) return;
  const energyChoices = listColumnChoices(tables.flatMap(listNumberColumns), "energyColumn");
  if (energyChoices.length === 0) throw new CsvImportError(t("csv.errors.missingColumns"));
  const noEnergyChoice = { label: t("csv.noneOfThese"), answers: { energyColumn: null } };
  throw new CsvImportError(t("csv.errors.whichEnergyColumn"), [...energyChoices, noEnergyChoice]);
}

/** A stored weigh-in or a day with food is never changed. Throws a `CsvImportError` for a question or a refusal. */
export function* planImport(tables: Table[], options: WeightCsvOptions, stores: AccountStores): Steps<ImportPlan> {
  const weights = yield* scaleSteps(readWeights(tables, options), 0, 0.1);
  const food = yield* scaleSteps(readFood(tables, options), 0.1, 0.9);
  assertColumnsDecided(tables, options, weights, food);

  const weighInDates = listWeighInDates(stores);
  const findLoggedDates = mapInSteps([...new Set(food.entries.map(({ date }) => date))], date =>
    hasLoggedFood(stores, date) ? date : null,
  );
  const loggedDates = new Set(yield* scaleSteps(findLoggedDates, 0.9, 1));
  return {
    weights,
    food,
    weighIns: weights.weighIns.filter(({ date }) => !weighInDates.has(date)),
    entries: food.entries.filter(({ date }) => !loggedDates.has(date)),
    skippedRows: [
      ...skipValues(
        weights.weighIns.filter(({ date }) => weighInDates.has(date)),
        "existingDate",
      ),
      ...skipValues(
        food.entries.filter(({ date }) => loggedDates.has(date)),
        "existingDay",
      ),
      ...weights.skippedRows,
      ...food.skippedRows,
    ],
  };
}
