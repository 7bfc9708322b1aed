import { FOOD_CATEGORIES } from "@steadyplate/contracts/foodCategories";
import { NUTRIENT_KEYS } from "@steadyplate/contracts/nutrients";
import { encode } from "vlq";

import {
  type CatalogFile,
  FIELD_SEPARATOR,
  GRAM_SCALE,
  NUTRIENT_SCALE,
  ROW_SEPARATOR,
  UNKNOWN_AMOUNT,
} from "../../src/data/catalogFile";
import type { CatalogEntry } from "../catalogEntry";
import { readRegionalNames } from "../names/readRegionalNames";
import { createSearchDocument } from "./createSearchDocument";
import { encodeSearchIndex } from "./encodeSearchIndex";
import { findSimilarDishes } from "./findSimilarDishes";
import { createIndexGetter, type IndexGetter, sortByFrequency } from "./indexValues";

function scaleGrams(grams: number): number {
  return Math.max(1, Math.round(grams * GRAM_SCALE));
}

function scaleAmount(amount: number | undefined): number {
  return amount === undefined ? UNKNOWN_AMOUNT : Math.round(amount * NUTRIENT_SCALE);
}

function encodeFood(
  entry: CatalogEntry,
  similarIds: string[],
  getFoodIndex: IndexGetter,
  getLabelIndex: IndexGetter,
): string {
  const { name, detail, category, foodGroupCode, isUncooked, per100g, portions, countPortion, dish } = entry;
  const countPortionIndex = portions.findIndex(portion => portion === countPortion);
  const numberLists = [
    [FOOD_CATEGORIES.indexOf(category), Number(foodGroupCode.slice(0, 2)), Number(isUncooked), countPortionIndex],
    NUTRIENT_KEYS.map(key => scaleAmount(per100g[key])),
    portions.flatMap(({ label, grams }) => [getLabelIndex(label), scaleGrams(grams)]),
  ];
  if (dish) {
    const ingredients = dish.ingredients.flatMap(({ food, grams }) => [getFoodIndex(food.id), scaleGrams(grams)]);
    numberLists.push(
      dish.isApproximation ? [] : [scaleGrams(dish.finishedGrams), ...ingredients],
      similarIds.map(getFoodIndex),
    );
  }
  return [name, detail, ...numberLists.map(encode)].join(FIELD_SEPARATOR);
}

function createSwapGroups(entries: CatalogEntry[], getFoodIndex: IndexGetter): number[][] {
  const rows = entries
    .flatMap(({ everydayFood }) => everydayFood ?? [])
    .sort((first, second) => first.rowIndex - second.rowIndex);
  const groupNames = new Set(rows.map(({ swapGroup }) => swapGroup).filter(Boolean));
  return [...groupNames].map(groupName =>
    rows.filter(row => row.swapGroup === groupName).map(({ id }) => getFoodIndex(id)),
  );
}

/** `entries` must be sorted by descending prior. */
export function encodeCatalog(entries: CatalogEntry[]): CatalogFile {
  const ids = entries.map(({ id }) => id);
  const getFoodIndex = createIndexGetter(ids);
  const portionLabels = sortByFrequency(entries.flatMap(({ portions }) => portions.map(({ label }) => label)));
  const getLabelIndex = createIndexGetter(portionLabels);
  const similarIdsById = findSimilarDishes(entries);
  const regionalNames = readRegionalNames();
  return {
    ...encodeSearchIndex(entries.map(entry => createSearchDocument(entry, regionalNames))),
    ids: ids.join(ROW_SEPARATOR),
    foods: entries.map(entry => encodeFood(entry, similarIdsById.get(entry.id) ?? [], getFoodIndex, getLabelIndex)),
    portionLabels,
    swapGroups: createSwapGroups(entries, getFoodIndex),
  };
}
