import type { CatalogData } from "../data/catalogData";
import { MATCH_TYPES, type MatchType, type QueryWord } from "../text/interpretQuery";

export interface Candidate {
  foodIndex: number;
  /** The food's best match for each query word; undefined where it has none. */
  matchTypes: (MatchType | undefined)[];
}

/** The foods that one query word matches. */
export interface WordPostings {
  isRequired: boolean;
  /** Ascending, and so in order of descending prior. */
  foodIndexes: Uint16Array;
  /** For each food of the catalog, an index in `MATCH_TYPES_BY_CODE`. */
  matchCodes: Uint8Array;
}

const MATCH_TYPES_BY_CODE = [undefined, ...MATCH_TYPES];
const EXACT_MATCH_CODE = MATCH_TYPES_BY_CODE.indexOf("exact");

/** These bound the scoring work for a query such as "c". The foods that are cut have the lowest priors. */
const MAX_FULL_MATCH_COUNT = 70;
/** Past this count, a food needs a positive prior, which excludes brands and further forms of one food. */
const MAX_UNLIKELY_MATCH_COUNT = 28;
/** Past this count, a food needs each word as typed, or cooked chicken would displace "barbecued chicken". */
const MAX_INEXACT_MATCH_COUNT = 55;
const MAX_PARTIAL_MATCH_COUNT_PER_WORD = 50;

export function findWordPostings(data: CatalogData, { matchTypesByTerm, role }: QueryWord): WordPostings {
  const matchCodes = new Uint8Array(data.ids.length);
  const foodIndexes: number[] = [];
  matchTypesByTerm.forEach((matchType, term) => {
    const matchCode = MATCH_TYPES_BY_CODE.indexOf(matchType);
    data.getPostings(term).forEach(foodIndex => {
      if (matchCodes[foodIndex]) return;
      matchCodes[foodIndex] = matchCode;
      foodIndexes.push(foodIndex);
    });
  });
  // A typed array sorts numerically without a comparator, which is slow in an interpreter.
  return { isRequired: role !== "optional", foodIndexes: new Uint16Array(foodIndexes).sort(), matchCodes };
}

function createCandidates(postings: WordPostings[], foodIndexes: number[]): Candidate[] {
  return foodIndexes.map(foodIndex => ({
    foodIndex,
    matchTypes: postings.map(({ matchCodes }) => MATCH_TYPES_BY_CODE[matchCodes[foodIndex] ?? 0]),
  }));
}

function selectLikelyFoods(data: CatalogData, postings: WordPostings[], foodIndexes: Uint16Array): number[] {
  const selectedIndexes: number[] = [];
  const isExact = (foodIndex: number): boolean =>
    postings.every(word => word.matchCodes[foodIndex] === EXACT_MATCH_CODE);
  for (const foodIndex of foodIndexes) {
    const count = selectedIndexes.length;
    if (count >= MAX_INEXACT_MATCH_COUNT && !isExact(foodIndex)) continue;
    if (count === MAX_FULL_MATCH_COUNT) break;
    if (count >= MAX_UNLIKELY_MATCH_COUNT && data.getRanking(foodIndex).prior <= 0) break;
    selectedIndexes.push(foodIndex);
  }
  return selectedIndexes;
}

/** Returns the foods that match every required word. */
export function findFullMatches(data: CatalogData, postings: WordPostings[]): Candidate[] {
  const [shortestPostings, ...others] = postings
    .filter(({ isRequired }) => isRequired)
    .sort((first, second) => first.foodIndexes.length - second.foodIndexes.length);
  if (!shortestPostings) return [];
  const foodIndexes = others.reduce(
    (indexes, { matchCodes }) => indexes.filter(foodIndex => matchCodes[foodIndex]),
    shortestPostings.foodIndexes,
  );
  return createCandidates(postings, selectLikelyFoods(data, postings, foodIndexes));
}

/** Returns foods that lack a required word: for each word its likeliest foods, and those that have most other words. */
export function findPartialMatches(data: CatalogData, postings: WordPostings[]): Candidate[] {
  const required = postings.filter(({ isRequired }) => isRequired);
  const matchCounts = new Uint8Array(data.ids.length);
  const foodIndexesByMinMatchCount: number[][] = [];
  for (const { foodIndexes } of required) {
    foodIndexes.forEach(foodIndex => {
      const matchCount = (matchCounts[foodIndex] = (matchCounts[foodIndex] ?? 0) + 1);
      if (matchCount > 1 && matchCount < required.length)
        (foodIndexesByMinMatchCount[matchCount] ??= []).push(foodIndex);
    });
  }
  const foodIndexes = [...foodIndexesByMinMatchCount.slice(2), ...required.map(word => word.foodIndexes)]
    .flatMap(indexes => Array.from(indexes.slice(0, MAX_PARTIAL_MATCH_COUNT_PER_WORD)))
    .filter(foodIndex => matchCounts[foodIndex] !== required.length);
  return createCandidates(postings, [...new Set(foodIndexes)]);
}
