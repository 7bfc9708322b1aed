import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { CsvImportError } from "../CsvImportError";
import { runSteps, type Steps } from "../steps";
import {
  type DatedValue,
  type Layout,
  readDatedValues,
  type RowPosition,
  type SkippedRow,
  skipValues,
  sortByLine,
} from "../table/readDatedValues";
import { assertNotEmpty, readTables } from "../table/readTables";
import { listColumnChoices, type Table } from "../table/table";
import { createWeightReader, type RowWeight, type WeightReader, type WeightReaderOptions } from "./createWeightReader";
import { listWeightCandidates } from "./findWeightColumn";

export interface WeightCsvOptions extends WeightReaderOptions {
  currentDate: CalendarDate;
}

export interface ParsedWeighIn extends RowWeight {
  date: CalendarDate;
  position: RowPosition;
}

export interface ParsedWeights {
  /** One for each date, oldest first. */
  weighIns: ParsedWeighIn[];
  skippedRows: SkippedRow[];
  layout: Layout<WeightReader>;
}

/** Reads every table that has a weight column, and keeps the earliest valid reading of each date. */
export function* readWeights(tables: Table[], options: WeightCsvOptions): Steps<ParsedWeights> {
  const readers = tables.flatMap(table => createWeightReader(table, options) ?? []);
  const { datedValues, skippedRows, layout } = yield* readDatedValues(readers, {
    maxDate: options.currentDate,
    dateOrder: options.dateOrder,
  });

  const earliestByDate = new Map<CalendarDate, DatedValue<RowWeight>>();
  for (const reading of datedValues) {
    const earliest = earliestByDate.get(reading.date);
    if (earliest === undefined || reading.timeMs < earliest.timeMs) earliestByDate.set(reading.date, reading);
  }
  const laterReadings = datedValues.filter(reading => earliestByDate.get(reading.date) !== reading);
  return {
    weighIns: [...earliestByDate.values()]
      .map(({ date, value, position }) => ({ date, ...value, position }))
      .sort((first, second) => (first.date < second.date ? -1 : 1)),
    skippedRows: sortByLine([...skippedRows, ...skipValues(laterReadings, "laterReading")]),
    layout: { ...layout, readers },
  };
}

/** Throws a `CsvImportError` that names the cause when the file is unreadable or ambiguous. */
export function parseWeightCsv(csvText: string, options: WeightCsvOptions): ParsedWeights {
  const tables = runSteps(readTables(csvText));
  assertNotEmpty(tables);
  const weights = runSteps(readWeights(tables, options));
  if (weights.layout.readers.length > 0) return weights;
  const choices = listColumnChoices(tables.flatMap(listWeightCandidates), "weightColumn");
  throw new CsvImportError(
    t(choices.length > 0 ? "csv.errors.whichWeightColumn" : "csv.errors.missingColumns"),
    choices,
  );
}
