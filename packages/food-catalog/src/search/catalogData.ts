import { createVocabulary, type Vocabulary } from "../text/vocabulary";
import type { CatalogFood } from "../types";

export type FoodRow = [
  id: string,
  name: string,
  detail: string,
  usdaDescription: string,
  foodGroupCode: string,
  isUncooked: 0 | 1,
  per100g: [kcal: number, proteinG: number, carbsG: number, fatG: number],
  portions: [label: string, grams: number][],
];

export type RankingRow = [
  /** The part of a food's score that does not depend on the query. */
  prior: number,
  /** Terms of the display name, then of its aliases and synonyms. */
  names: string[][],
  /** Terms of what the food is a kind of: "cheese" for Brie, "chicken" and "breast" for chicken breast. */
  categories: string[][],
];

/** The generated file. A food index is a position in `foods` and `rankings`, which are sorted by descending prior. */
export interface CatalogFile {
  foods: FoodRow[];
  rankings: RankingRow[];
  foodIndexesByTerm: [term: string, foodIndexes: number[]][];
  termsByWord: [word: string, term: string][];
  /** Food indexes of foods that replace each other, most likely replacement first. */
  swapGroups: number[][];
}

export interface CatalogData extends Pick<CatalogFile, "foods" | "rankings" | "swapGroups"> {
  foodIndexesByTerm: Map<string, number[]>;
  vocabulary: Vocabulary;
}

let catalogData: CatalogData | undefined;

/** Loads the generated catalog on the first call, so that importing the package adds nothing to start-up. */
export function loadCatalogData(): CatalogData {
  if (!catalogData) {
    const { foodIndexesByTerm, termsByWord, ...tables }: CatalogFile = require("../../generated/catalog.json");
    catalogData = {
      ...tables,
      foodIndexesByTerm: new Map(foodIndexesByTerm),
      vocabulary: createVocabulary(termsByWord),
    };
  }
  return catalogData;
}

export function getRow<Row>(rows: Row[], foodIndex: number): Row {
  const row = rows[foodIndex];
  if (!row) throw new RangeError(`foodIndex ${foodIndex} is outside the catalog's ${rows.length} rows`);
  return row;
}

export function findFoodIndex({ foods }: CatalogData, id: string | undefined): number | undefined {
  const foodIndex = foods.findIndex(row => row[0] === id);
  return foodIndex === -1 ? undefined : foodIndex;
}

export function decodeFood({ foods }: CatalogData, foodIndex: number): CatalogFood {
  const [id, name, detail, usdaDescription, foodGroupCode, isUncooked, nutrients, portions] = getRow(foods, foodIndex);
  const [kcal, proteinG, carbsG, fatG] = nutrients;
  return {
    id,
    name,
    detail,
    usdaDescription,
    foodGroupCode,
    isUncooked: isUncooked === 1,
    per100g: { kcal, proteinG, carbsG, fatG },
    portions: portions.map(([label, grams]) => ({ label, grams })),
  };
}
