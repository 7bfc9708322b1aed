import { COOKING_METHODS, interpretQuery, type MatchType, type QueryWord } from "../text/interpretQuery";
import { type CatalogData, getRow } from "./catalogData";
import { rankFoods } from "./rankFoods";

interface BestMatch {
  foodIndex: number;
  isConfident: boolean;
  unmatchedWords: string[];
}

/** In a shorter word, one edit often gives another real word: "latte" and "late". */
const MIN_RELIABLE_TYPO_LENGTH = 6;

function isReliableMatch({ text }: QueryWord, matchType: MatchType | undefined): boolean {
  if (matchType === "exact" || matchType === "cookingMethod") return true;
  return (matchType === "closeTypo" || matchType === "completion") && text.length >= MIN_RELIABLE_TYPO_LENGTH;
}

/**
 * Returns the best food for `foodName`. The match is confident when `foodName` spells out one of the food's names and
 * the food accounts for every required word. "Caesar salad" therefore is no confident match for Caesar salad dressing.
 */
export function findBestMatch(data: CatalogData, foodName: string): BestMatch | null {
  const words = interpretQuery(data.vocabulary, foodName);
  const [best] = rankFoods(data, words);
  if (!best) return null;

  const { foodIndex, matchTypes } = best;
  if (words.every((word, index) => !matchTypes[index] || COOKING_METHODS.has(word.text))) return null;

  const unmatchedWords = words
    .filter((word, index) => !word.isOptional && !isReliableMatch(word, matchTypes[index]))
    .map(word => word.text);
  const [, names] = getRow(data.rankings, foodIndex);
  const hasFullName = names.some(terms => terms.every(term => words.some(word => word.matchTypesByTerm.has(term))));
  return { foodIndex, isConfident: hasFullName && unmatchedWords.length === 0, unmatchedWords };
}
