import type { MatchType, QueryWord } from "../text/interpretQuery";
import type { CatalogData } from "./catalogData";

export interface Candidate {
  foodIndex: number;
  /** The food's best match for each query word; undefined where it has none. */
  matchTypes: (MatchType | undefined)[];
}

/** Bounds the scoring work for a query such as "c". The foods that are cut have the lowest priors. */
const MAX_CANDIDATE_COUNT = 400;

/** Returns the foods that match every required word or, if there is none, the foods that match the most. */
export function findCandidates({ foods, foodIndexesByTerm }: CatalogData, words: QueryWord[]): Candidate[] {
  const requiredMatchCounts = new Uint8Array(foods.length);
  let maxMatchCount = 0;

  const matchTypesByWord = words.map(({ matchTypesByTerm, isOptional }) => {
    const matchTypesByFood = new Array<MatchType | undefined>(foods.length);
    // matchTypesByTerm is in order of match quality, so the first match of a food is its best.
    matchTypesByTerm.forEach((matchType, term) => {
      foodIndexesByTerm.get(term)?.forEach(foodIndex => {
        if (matchTypesByFood[foodIndex]) return;
        matchTypesByFood[foodIndex] = matchType;
        if (isOptional) return;
        const matchCount = (requiredMatchCounts[foodIndex] ?? 0) + 1;
        requiredMatchCounts[foodIndex] = matchCount;
        if (matchCount > maxMatchCount) maxMatchCount = matchCount;
      });
    });
    return matchTypesByFood;
  });

  const requiredCount = words.filter(word => !word.isOptional).length;
  const minMatchCount = Math.max(1, maxMatchCount === requiredCount ? requiredCount : maxMatchCount - 1);
  const candidates: Candidate[] = [];
  for (let foodIndex = 0; foodIndex < foods.length && candidates.length < MAX_CANDIDATE_COUNT; foodIndex++) {
    if ((requiredMatchCounts[foodIndex] ?? 0) < minMatchCount) continue;
    candidates.push({ foodIndex, matchTypes: matchTypesByWord.map(matchTypes => matchTypes[foodIndex]) });
  }
  return candidates;
}
