import { t } from "@/shared/i18n";
import { ENERGY_UNITS } from "@/shared/lib/units";

import type { CsvAnswers, CsvChoice } from "./CsvImportError";
import { getEnergyUnit } from "./food/createNutrientReader";
import { listNumberColumns } from "./food/findFoodColumns";
import type { ImportPlan } from "./planImport";
import { listDateOrderChoices } from "./table/detectDateOrder";
import { listDateColumns } from "./table/findDateColumn";
import { COMMON_NAME_PATTERNS, type Layout } from "./table/readDatedValues";
import { formatSamples, listColumnChoices, type Table } from "./table/table";
import { listWeightUnitChoices } from "./weight/createWeightReader";

/** One decision about how to read the file, with its alternatives. */
export interface Guess {
  answerKey: Exclude<keyof CsvAnswers, "personName">;
  selectedChoice: CsvChoice;
  choices: CsvChoice[];
}

function createGuess(answerKey: Guess["answerKey"], answer: string | null | undefined, choices: CsvChoice[]): Guess[] {
  const selectedChoice = choices.find(({ answers }) => answers[answerKey] === answer);
  return selectedChoice ? [{ answerKey, selectedChoice, choices }] : [];
}

function listDateGuesses(layouts: Layout[]): Guess[] {
  const readers = layouts.flatMap(layout => layout.readers);
  const dateColumns = readers.flatMap(({ table, dateColumn }) => [dateColumn, ...listDateColumns(table)]);
  const orderedLayout = layouts.find(({ orderedDates }) => orderedDates.length > 0);
  return [
    ...createGuess("dateColumn", readers[0]?.dateColumn.label, listColumnChoices(dateColumns, "dateColumn")),
    ...createGuess("dateOrder", orderedLayout?.dateOrder, listDateOrderChoices(orderedLayout?.orderedDates ?? [])),
  ];
}

function listValueColumnGuesses(
  answerKey: "weightColumn" | "energyColumn",
  tables: Table[],
  { readers }: Layout,
): Guess[] {
  const columns = [...readers.map(({ valueColumn }) => valueColumn), ...tables.flatMap(listNumberColumns)];
  const noColumnChoice = { label: t("csv.notImported"), answers: { [answerKey]: null } };
  return createGuess(answerKey, readers[0]?.valueColumn.label ?? null, [
    ...listColumnChoices(columns, answerKey),
    noColumnChoice,
  ]);
}

export function listGuesses(tables: Table[], answers: CsvAnswers, { weights, food }: ImportPlan): Guess[] {
  const [weightReader] = weights.layout.readers;
  const weightUnitChoices = listWeightUnitChoices(weightReader?.valueColumn.samples ?? []).filter(
    ({ detail, answers }) => detail !== "" || answers.weightUnit === weightReader?.columnUnit,
  );
  const [foodReader] = food.layout.readers;
  const energySamples = foodReader?.valueColumn.samples.filter(sample => !/[a-z]/i.test(sample)) ?? [];
  const energyUnitChoices = ENERGY_UNITS.map(energyUnit => ({
    label: energyUnit,
    detail: formatSamples(energySamples.map(sample => `${sample} ${energyUnit}`)),
    answers: { energyUnit },
  })).filter(({ detail }) => detail !== "");

  return [
    ...listDateGuesses([weights.layout, food.layout]),
    ...listValueColumnGuesses("weightColumn", tables, weights.layout),
    ...createGuess("weightUnit", weightReader?.columnUnit, weightUnitChoices),
    ...listValueColumnGuesses("energyColumn", tables, food.layout),
    ...createGuess(
      "energyUnit",
      foodReader && (answers.energyUnit ?? getEnergyUnit(foodReader.table, foodReader.valueColumn)),
      energyUnitChoices,
    ),
  ];
}

/** Returns the labels of the columns, and the names of an archive's files, whose values are not imported. */
export function listUnusedParts(
  tables: Table[],
  { weights, food }: ImportPlan,
): { columns: string[]; files: string[] } {
  const readers = [...weights.layout.readers, ...food.layout.readers];
  const usedColumns = new Set(
    readers.flatMap(reader => [reader.dateColumn, reader.valueColumn, ...reader.otherColumns]),
  );
  const unusedColumns = readers
    .flatMap(({ table }) => table.columns)
    .filter(column => !usedColumns.has(column) && column.samples.length > 0)
    .filter(({ name }) => !COMMON_NAME_PATTERNS.some(pattern => pattern.test(name)));
  const usedFileNames = new Set(["", ...readers.map(({ table }) => table.fileName)]);
  return {
    columns: [...new Set(unusedColumns.map(({ label }) => label))],
    files: [...new Set(tables.map(({ fileName }) => fileName))].filter(fileName => !usedFileNames.has(fileName)),
  };
}
