import type { CatalogData } from "../data/catalogData";
import { COOKING_METHODS, type MatchType, type QueryWord } from "../text/interpretQuery";
import { rankFoodName } from "./rankFoodName";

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
 * the food accounts for every required word. "Powder" therefore is no confident match for cocoa powder.
 */
export function findBestMatch(data: CatalogData, foodName: string, dialect: number): BestMatch | null {
  const { words, rankedFoods } = rankFoodName(data, foodName, dialect);
  if (!rankedFoods[0]) return null;

  const { foodIndex, matchTypes, nameFit } = rankedFoods[0];
  if (words.every((word, index) => !matchTypes[index] || COOKING_METHODS.has(word.text))) return null;

  const unmatchedWords = words
    .filter((word, index) => word.role !== "optional" && !isReliableMatch(word, matchTypes[index]))
    .map(word => word.text);
  return { foodIndex, isConfident: nameFit.fullNameWords !== 0 && unmatchedWords.length === 0, unmatchedWords };
}
