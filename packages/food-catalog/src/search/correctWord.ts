import type { CatalogData } from "../data/catalogData";
import { MIN_COMMON_FOOD_PRIOR } from "../data/decodeRanking";
import { stemWord } from "../text/tokenize";
import { findCloseCorrections, findDistantCorrections, splitCompound } from "../text/vocabulary";

const MIN_DISTANT_TYPO_LENGTH = 8;

/** Returns `word` if a food has it, else the word or words of a common food that it misspells, else null. */
export function correctWord({ vocabulary, getPostings, getRanking }: CatalogData, word: string): string | null {
  if (vocabulary.has(stemWord(word))) return word;
  const isCommonTerm = (term: string): boolean => getRanking(getPostings(term)[0] ?? 0).prior >= MIN_COMMON_FOOD_PRIOR;
  const distantTerms = word.length >= MIN_DISTANT_TYPO_LENGTH ? findDistantCorrections(vocabulary, word) : [];
  return (
    findCloseCorrections(vocabulary, word).find(isCommonTerm) ??
    splitCompound(vocabulary, word)?.join(" ") ??
    distantTerms.find(isCommonTerm) ??
    null
  );
}
