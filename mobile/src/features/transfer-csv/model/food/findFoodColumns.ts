import type { NutrientKey } from "@steadyplate/contracts/nutrients";

import { t } from "@/shared/i18n";

import { CsvImportError } from "../CsvImportError";
import { findDateColumn } from "../table/findDateColumn";
import {
  type Column,
  findColumn,
  isNumberCell,
  isReferenceTable,
  listColumnChoices,
  listMatchingColumns,
  matchesMostSamples,
  type Table,
} from "../table/table";

/** Matches one of `names`, alone or with a unit, as in "Total fat (g)". */
function createNutrientPattern(names: string): RegExp {
  return new RegExp(`^(total |dietary )?(${names})( total)?( in)?( (m?g|grams))?$`);
}

export const NUTRIENT_NAME_PATTERNS: Record<Exclude<NutrientKey, "kcal">, RegExp> = {
  proteinG: createNutrientPattern("proteins?|prot"),
  carbsG: createNutrientPattern("carbs?|carbohydrates?"),
  fatG: createNutrientPattern("fats?"),
  fiberG: createNutrientPattern("fiber|fibre"),
  sugarG: createNutrientPattern("sugars?"),
  saturatedFatG: createNutrientPattern("saturated( fats?)?|saturates|sat( fat)?"),
  sodiumMg: createNutrientPattern("sodium|sod|salt"),
};

const FOOD_NAME_PATTERNS = [
  /^(food|product|dish)s?( (name|item|description|eaten))?$/,
  /^(item( name)?|name|description)$/,
];
const EATEN_ENERGY_PATTERN =
  /^((food|dietary|eaten|consumed) (calories|k?cals?|energy)|(calories?|k?cals?|energy) (in|eaten|consumed|intake)|intake)( (k?cals?|kj))?$/;
/** In order of preference, which puts kilocalories before kilojoules. */
const ENERGY_NAME_PATTERNS = [
  /^(total |daily )?(calories?|k?cals?|kilocalories|kalorien|calorias|energ(y|ie|ia))( total)?( k?cals?)?$/,
  /^(total |daily )?((calories|energ(y|ie|ia)) )?(kj|kilojoules)$/,
];
/** In exports of fitness trackers and scales, "Calories" is energy expenditure instead of intake. */
const BURNED_ENERGY_TABLE_PATTERN =
  /\b(distance|duration|minutes|heart|reps|bone|muscle|visceral)\b|^(activity|exercise|workout) (name|type)$/;
const BURNED_ENERGY_FILE_PATTERN = /exercise|activit|workout|sport|step|burn/i;

export function findFoodNameColumn(table: Table): Column | undefined {
  return listMatchingColumns(table, FOOD_NAME_PATTERNS).find(
    column => !matchesMostSamples(column, cell => /^[\d.,]+$/.test(cell)),
  );
}

export function isMealName(text: string): boolean {
  return /^(breakfast|lunch|dinner|snacks?)$/i.test(text);
}

export function isExerciseName(text: string): boolean {
  return /^exercises?$/i.test(text);
}

export function findMealColumn(table: Table): Column | undefined {
  return (
    findColumn(table, /^(meal( (name|type))?|group)$/) ??
    table.columns.find(column => matchesMostSamples(column, cell => isMealName(cell) || isExerciseName(cell)))
  );
}

function recordsBurnedEnergy(table: Table): boolean {
  if (findColumn(table, /^(food|meal)\b/) ?? findColumn(table, NUTRIENT_NAME_PATTERNS.carbsG)) return false;
  return (
    BURNED_ENERGY_FILE_PATTERN.test(table.fileName) ||
    /^(activity|exercise|workout)$/.test(table.columns[1]?.name ?? "") ||
    findColumn(table, BURNED_ENERGY_TABLE_PATTERN) !== undefined
  );
}

/** Returns the columns that match the most preferred name of the energy eaten. */
function listEnergyColumns(table: Table): Column[] {
  if (isReferenceTable(table)) return [];
  const patterns = recordsBurnedEnergy(table)
    ? [EATEN_ENERGY_PATTERN]
    : [EATEN_ENERGY_PATTERN, ...ENERGY_NAME_PATTERNS];
  return patterns.map(pattern => listMatchingColumns(table, [pattern])).find(columns => columns.length > 0) ?? [];
}

/** Returns the column of the energy eaten. Throws an error with the choices when the first of several is doubtful. */
export function findEnergyColumn(table: Table): Column | undefined {
  const columns = listEnergyColumns(table);
  const canBePerServing = findColumn(table, /^(servings|portions|quantity|qty|grams)$/) !== undefined;
  const canBeDayTotal = /total|daily/.test(columns[0]?.name ?? "");
  if (columns.length > 1 && (canBePerServing || canBeDayTotal)) {
    throw new CsvImportError(t("csv.errors.severalEnergyColumns"), listColumnChoices(columns, "energyColumn"));
  }
  return columns[0];
}

/** True for a diary with one food on each row. */
export function hasFoodRows(table: Table): boolean {
  return findFoodNameColumn(table) !== undefined && listEnergyColumns(table).length > 0;
}

/** Returns the columns of numbers in a table that has dates. */
export function listNumberColumns(table: Table): Column[] {
  const dateColumn = findDateColumn(table);
  return dateColumn
    ? table.columns.filter(column => column !== dateColumn && matchesMostSamples(column, isNumberCell))
    : [];
}
