import type { MatchType, QueryWord } from "../text/interpretQuery";
import type { CatalogData } from "./catalogData";

export interface Candidate {
  foodIndex: number;
  /** The food's best match for each query word; undefined where it has none. */
  matchTypes: (MatchType | undefined)[];
}

/** Bounds the scoring work for a query such as "c". The foods that are cut have the lowest priors. */
const MAX_CANDIDATE_COUNT = 400;

/** Returns the foods that match every required word or, if there is none, those within one word of the best count. */
export function findCandidates({ foods, foodIndexesByTerm }: CatalogData, words: QueryWord[]): Candidate[] {
  const requiredCount = words.filter(word => !word.isOptional).length;
  const matchCountsByFood = new Uint8Array(foods.length);
  const foodIndexesByMinMatchCount: number[][] = [];

  const matchTypesByWord = words.map(({ matchTypesByTerm, isOptional }) => {
    const matchTypesByFood = new Map<number, MatchType>();
    // matchTypesByTerm is in order of match quality, so the first match of a food is its best.
    matchTypesByTerm.forEach((matchType, term) => {
      foodIndexesByTerm.get(term)?.forEach(foodIndex => {
        if (matchTypesByFood.has(foodIndex)) return;
        matchTypesByFood.set(foodIndex, matchType);
        if (isOptional) return;
        const matchCount = (matchCountsByFood[foodIndex] ?? 0) + 1;
        matchCountsByFood[foodIndex] = matchCount;
        (foodIndexesByMinMatchCount[matchCount] ??= []).push(foodIndex);
      });
    });
    return matchTypesByFood;
  });

  const maxMatchCount = foodIndexesByMinMatchCount.length - 1;
  const minMatchCount = Math.max(1, maxMatchCount === requiredCount ? requiredCount : maxMatchCount - 1);
  // A typed array sorts numerically without a comparator, which is slow in an interpreter.
  const foodIndexes = new Uint16Array(foodIndexesByMinMatchCount[minMatchCount] ?? []).sort();
  return Array.from(foodIndexes.subarray(0, MAX_CANDIDATE_COUNT), foodIndex => ({
    foodIndex,
    matchTypes: matchTypesByWord.map(matchTypesByFood => matchTypesByFood.get(foodIndex)),
  }));
}
