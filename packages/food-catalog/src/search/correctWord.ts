import type { CatalogData } from "../data/catalogData";
import { MIN_COMMON_FOOD_PRIOR } from "../data/decodeRanking";
import { findPhoneticCorrections } from "../text/findPhoneticCorrections";
import { stemWord } from "../text/tokenize";
import { findCloseCorrections, findDistantCorrections, splitCompound, type Vocabulary } from "../text/vocabulary";

const MIN_DISTANT_TYPO_LENGTH = 8;
/** A shorter word shares its phonetic key with unrelated words. */
const MIN_PHONETIC_TYPO_LENGTH = 7;

function isCommonTerm({ getPostings, getRanking }: CatalogData, term: string): boolean {
  const [foodIndex] = getPostings(term);
  return foodIndex !== undefined && getRanking(foodIndex).prior >= MIN_COMMON_FOOD_PRIOR;
}

/** Returns the terms that look or sound like `word`. Empty when a common food has `word` itself. */
export function findSimilarTerms(data: CatalogData, word: string): string[] {
  if (isCommonTerm(data, stemWord(word))) return [];
  return [...findCloseCorrections(data.vocabulary, word), ...findPhoneticCorrections(data.vocabulary, word)];
}

/** A transposed or doubled letter is likelier than a wrong one: "bagle" is "bagel", not "bugle". */
function rankCloseCorrections(vocabulary: Vocabulary, word: string): string[] {
  const getLetters = (text: string): string => [...text.replace(/(.)\1/g, "$1")].sort().join("");
  const terms = findCloseCorrections(vocabulary, word);
  return [...terms.filter(term => getLetters(term) === getLetters(stemWord(word))), ...terms];
}

/** Without a neighbor to confirm it, a correction must keep the first vowel: "reasons" is not "raisins". */
function findReliablePhoneticCorrections(vocabulary: Vocabulary, word: string): string[] {
  const getFirstVowel = (text: string): string | undefined => /[aeiouy]/.exec(text)?.[0];
  const terms = word.length >= MIN_PHONETIC_TYPO_LENGTH ? findPhoneticCorrections(vocabulary, word) : [];
  return terms.filter(term => getFirstVowel(term) === getFirstVowel(word));
}

/** Returns `word` if a food has it, else the word or words of a common food that it misspells, else null. */
export function correctWord(data: CatalogData, word: string): string | null {
  const { vocabulary } = data;
  if (vocabulary.has(stemWord(word))) return word;
  const isCommon = (term: string): boolean => isCommonTerm(data, term);
  return (
    rankCloseCorrections(vocabulary, word).find(isCommon) ??
    splitCompound(vocabulary, word)?.join(" ") ??
    findReliablePhoneticCorrections(vocabulary, word).find(isCommon) ??
    (word.length >= MIN_DISTANT_TYPO_LENGTH ? findDistantCorrections(vocabulary, word) : []).find(isCommon) ??
    null
  );
}
