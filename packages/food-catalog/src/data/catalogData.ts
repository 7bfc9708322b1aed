import { decode } from "vlq";

import { createVocabulary, type Vocabulary } from "../text/vocabulary";
import type { CatalogFood } from "../types";
import { type CatalogFile, FIELD_SEPARATOR, LIST_SEPARATOR, ROW_SEPARATOR } from "./catalogFile";
import { decodeFood, decodeSimilarFoodIndexes } from "./decodeFood";
import { decodeRanking, MIN_COMMON_FOOD_PRIOR, type Ranking } from "./decodeRanking";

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

/** The most frequent terms have the longest postings. */
const FREQUENT_TERM_COUNT = 100;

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

/** Decodes the rows that most searches read, which would otherwise delay the first search for each word. */
function decodeCommonRows(data: CatalogData): void {
  // The everyday foods are results, or ingredients of results.
  data.swapGroups.flat().forEach(data.getFood);
  data.terms.slice(0, FREQUENT_TERM_COUNT).forEach(data.getPostings);
  let foodIndex = 0;
  while (data.getRanking(foodIndex).prior >= MIN_COMMON_FOOD_PRIOR) foodIndex++;
}

let catalogData: CatalogData | undefined;

/** Loads the generated catalog on the first call, so that importing the package adds nothing to start-up. */
export function loadCatalogData(): CatalogData {
  if (!catalogData) {
    catalogData = createCatalogData(require("../../generated/catalog.json"));
    decodeCommonRows(catalogData);
  }
  return catalogData;
}
