import type { MatchType, QueryWord } from "../text/interpretQuery";
import { type CatalogData, getRow, type RankingRow } from "./catalogData";
import { type Candidate, findCandidates } from "./findCandidates";

interface RankedFood extends Candidate {
  score: number;
}

interface WordMatch {
  wordIndex: number;
  matchType: MatchType;
}

type WordMatchesByTerm = Map<string, WordMatch[]>;

const MATCH_PENALTIES: Record<MatchType, number> = {
  exact: 0,
  completion: 0.5,
  cookingMethod: 2,
  closeTypo: 5,
  distantTypo: 5,
  extension: 10.5,
};
const UNMATCHED_WORD_PENALTY = 9;
const UNMATCHED_ACCOMPANIMENT_PENALTY = 6;
const UNMATCHED_OPTIONAL_WORD_PENALTY = 1;
const NAME_WORD_BONUS = 2;
const EXTRA_NAME_TERM_PENALTY = 0.7;
const ALIAS_PENALTY = 0.7;
const CATEGORY_BONUS = 4;
const FULL_NAME_BONUS = 4;
const WORD_ORDER_BONUS = 1.5;

function indexWordMatches(words: QueryWord[]): WordMatchesByTerm {
  const wordMatchesByTerm: WordMatchesByTerm = new Map();
  words.forEach((word, wordIndex) =>
    word.matchTypesByTerm.forEach((matchType, term) =>
      wordMatchesByTerm.set(term, [...(wordMatchesByTerm.get(term) ?? []), { wordIndex, matchType }]),
    ),
  );
  return wordMatchesByTerm;
}

/** Bonuses count only for the match type that set the penalty, so an exact "milk" gets no bonus from "milkshake". */
function isScoredMatch({ wordIndex, matchType }: WordMatch, { matchTypes }: Candidate): boolean {
  return matchType === matchTypes[wordIndex] || matchType === "cookingMethod";
}

function scoreName(terms: string[], query: WordMatchesByTerm, candidate: Candidate, isCategoryMatch: boolean): number {
  const wordIndexes: number[] = [];
  let extraTermCount = 0;
  terms.forEach(term => {
    const previousCount = wordIndexes.length;
    query.get(term)?.forEach(match => {
      // One word cannot cover two terms: "ch" does not spell out "chocolate chips".
      if (isScoredMatch(match, candidate) && !wordIndexes.includes(match.wordIndex)) wordIndexes.push(match.wordIndex);
    });
    if (wordIndexes.length === previousCount) extraTermCount++;
  });

  const score = wordIndexes.length * NAME_WORD_BONUS - extraTermCount * EXTRA_NAME_TERM_PENALTY;
  if (extraTermCount > 0) return score + (isCategoryMatch ? CATEGORY_BONUS : 0);

  const wordCount = candidate.matchTypes.length;
  const fullNameBonus = (FULL_NAME_BONUS * wordIndexes.length) / wordCount;
  // The last word names the food, which separates "chocolate milk" from "milk chocolate".
  const endsWithLastWord = wordIndexes[wordIndexes.length - 1] === wordCount - 1;
  return score + CATEGORY_BONUS + fullNameBonus + (endsWithLastWord ? WORD_ORDER_BONUS : 0);
}

function scoreFood([prior, names, categories]: RankingRow, query: WordMatchesByTerm, candidate: Candidate): number {
  const isCategoryMatch = categories.some(terms =>
    terms.every(term => query.get(term)?.some(match => isScoredMatch(match, candidate))),
  );
  const nameScores = names.map(
    (terms, nameIndex) => scoreName(terms, query, candidate, isCategoryMatch) - (nameIndex > 0 ? ALIAS_PENALTY : 0),
  );
  return prior + Math.max(...nameScores);
}

function getMatchPenalty({ isOptional, isAccompaniment }: QueryWord, matchType: MatchType | undefined): number {
  if (isOptional) return matchType === "exact" ? 0 : UNMATCHED_OPTIONAL_WORD_PENALTY;
  if (matchType) return MATCH_PENALTIES[matchType];
  return isAccompaniment ? UNMATCHED_ACCOMPANIMENT_PENALTY : UNMATCHED_WORD_PENALTY;
}

/** Returns the foods that match `words`, best first. */
export function rankFoods(data: CatalogData, words: QueryWord[]): RankedFood[] {
  const query = indexWordMatches(words);
  return findCandidates(data, words)
    .map(candidate => {
      const { foodIndex, matchTypes } = candidate;
      const penalty = words.reduce((sum, word, index) => sum + getMatchPenalty(word, matchTypes[index]), 0);
      return { foodIndex, matchTypes, score: scoreFood(getRow(data.rankings, foodIndex), query, candidate) - penalty };
    })
    .sort((first, second) => second.score - first.score || first.foodIndex - second.foodIndex);
}
