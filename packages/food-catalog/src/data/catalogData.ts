import { decode } from "vlq";

import { createVocabulary, type Vocabulary } from "../text/vocabulary";
import type { CatalogFood } from "../types";
import { type CatalogFile, FIELD_SEPARATOR, LIST_SEPARATOR, ROW_SEPARATOR } from "./catalogFile";
import { decodeFood, decodeSimilarFoodIndexes } from "./decodeFood";
import { decodeRanking, type Ranking } from "./decodeRanking";

interface InvertedIndex {
  terms: string[];
  vocabulary: Vocabulary;
  /** All unknown terms share one index, which no food has. */
  getTermIndex(term: string): number;
  /** Returns the ascending food indexes of the foods that have `term`. */
  getPostings(term: string): number[];
  /** Returns a short list of food indexes that includes the best food whose name consists of `nameTerms`. */
  getNameCandidates(nameTerms: string[]): number[];
}

export interface CatalogData extends InvertedIndex, Pick<CatalogFile, "swapGroups"> {
  ids: string[];
  getFood(foodIndex: number): CatalogFood;
  getRanking(foodIndex: number): Ranking;
  getSimilarFoodIndexes(foodIndex: number): number[];
}

function cacheDecodedRows<Value>(
  rows: string[],
  decodeRow: (row: string, index: number) => Value,
): (index: number) => Value {
  const values = new Array<Value | undefined>(rows.length).fill(undefined);
  return index => (values[index] ??= decodeRow(rows[index] ?? "", index));
}

function decodeDifferences(text = ""): number[] {
  let sum = 0;
  return decode(text).map(difference => (sum += difference));
}

function indexTerms(rows: string[]): InvertedIndex {
  const vocabulary = createVocabulary();
  const termIndexes = new Map<string, number>();
  const terms = rows.map((row, termIndex) => {
    const words = row.slice(0, row.indexOf(FIELD_SEPARATOR)).split(LIST_SEPARATOR);
    const term = words[0] ?? "";
    termIndexes.set(term, termIndex);
    words.forEach(word => vocabulary.add(word, term));
    return term;
  });
  // An unknown term has the index after the last row, whose food lists are empty.
  const getTermIndex = (term: string): number => termIndexes.get(term) ?? rows.length;
  const getPostings = cacheDecodedRows(rows, row => decodeDifferences(row.split(FIELD_SEPARATOR)[1]));
  const getNameCandidates = cacheDecodedRows(rows, row => decodeDifferences(row.split(FIELD_SEPARATOR)[2]));
  return {
    terms,
    vocabulary,
    getTermIndex,
    getPostings: term => getPostings(getTermIndex(term)),
    getNameCandidates: nameTerms => getNameCandidates(Math.max(0, ...nameTerms.map(getTermIndex))),
  };
}

function createCatalogData(file: CatalogFile): CatalogData {
  const ids = file.ids.split(ROW_SEPARATOR);
  const getFood: CatalogData["getFood"] = cacheDecodedRows(file.foods, (row, foodIndex) =>
    decodeFood(ids[foodIndex] ?? "", row, file.portionLabels, getFood),
  );
  return {
    ...indexTerms(file.terms.split(ROW_SEPARATOR)),
    ids,
    swapGroups: file.swapGroups,
    getFood,
    getRanking: cacheDecodedRows(file.rankings.split(ROW_SEPARATOR), decodeRanking),
    getSimilarFoodIndexes: cacheDecodedRows(file.foods, decodeSimilarFoodIndexes),
  };
}

let catalogData: CatalogData | undefined;

/** Loads the generated catalog on the first call, so that importing the package adds nothing to start-up. */
export function loadCatalogData(): CatalogData {
  if (!catalogData) {
    catalogData = createCatalogData(require("../../generated/catalog.json"));
    // Nearly every search needs the everyday foods, as results or as their ingredients.
    for (const foodIndex of catalogData.swapGroups.flat()) {
      catalogData.getFood(foodIndex);
      catalogData.getRanking(foodIndex);
    }
  }
  return catalogData;
}
