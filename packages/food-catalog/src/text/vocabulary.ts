import SearchableMap from "minisearch/SearchableMap";

/** Maps each searchable word, as written or stemmed, to its term. */
export type Vocabulary = SearchableMap<string>;

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MIN_COMPOUND_PART_LENGTH = 3;

export function createVocabulary(termsByWord: Iterable<[string, string]>): Vocabulary {
  return SearchableMap.from(termsByWord);
}

export function findCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  return [...vocabulary.atPrefix(prefix).values()];
}

/** Returns the terms that are one insertion, deletion, substitution or transposition from `word`. */
export function findOneEditCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const terms = [...vocabulary.fuzzyGet(word, 1).values()].map(([term]) => term);
  // Levenshtein distance counts a transposition as two edits.
  for (let index = 1; index < word.length; index++) {
    const transposedWord = word.slice(0, index - 1) + word[index] + word[index - 1] + word.slice(index + 1);
    const term = vocabulary.get(transposedWord);
    if (term) terms.push(term);
  }
  return terms;
}

export function findTwoEditCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_TWO_EDITS) return [];
  return [...vocabulary.fuzzyGet(word, 2).values()].map(([term]) => term).filter(term => term[0] === word[0]);
}

/** Splits a word that lacks a space, such as "peanutbutter". Returns null if no split gives two known words. */
export function splitCompound(vocabulary: Vocabulary, word: string): string[] | null {
  for (let index = word.length - MIN_COMPOUND_PART_LENGTH; index >= MIN_COMPOUND_PART_LENGTH; index--) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(part => vocabulary.has(part))) return parts;
  }
  return null;
}
