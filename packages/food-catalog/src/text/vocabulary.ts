import SearchableMap from "minisearch/SearchableMap";

/** Maps each searchable word, as written or stemmed, to its term. */
export type Vocabulary = SearchableMap<string>;

const MIN_CLOSE_TYPO_LENGTH = 4;
const MIN_DISTANT_TYPO_LENGTH = 7;
const MIN_COMPOUND_PART_LENGTH = 3;

export function createVocabulary(termsByWord: Iterable<[string, string]>): Vocabulary {
  return SearchableMap.from(termsByWord);
}

export function findCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  return [...vocabulary.atPrefix(prefix).values()];
}

function findFuzzyTerms(vocabulary: Vocabulary, word: string, maxEditDistance: number): string[] {
  return [...vocabulary.fuzzyGet(word, maxEditDistance).values()].map(([term]) => term);
}

/** Returns the terms that are one transposition from `word`, or one other edit after its first letter. */
export function findCloseCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_CLOSE_TYPO_LENGTH) return [];
  const terms = findFuzzyTerms(vocabulary, word, 1).filter(term => term[0] === word[0]);
  // Levenshtein distance counts a transposition as two edits.
  for (let index = 1; index < word.length; index++) {
    const transposedWord = word.slice(0, index - 1) + word[index] + word[index - 1] + word.slice(index + 1);
    const term = vocabulary.get(transposedWord);
    if (term) terms.push(term);
  }
  return terms;
}

/** Returns the terms two edits from `word` or, if there is none, those that differ only in the first letter. */
export function findDistantCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_DISTANT_TYPO_LENGTH) return [];
  const terms = findFuzzyTerms(vocabulary, word, 2).filter(term => term[0] === word[0]);
  return terms.length > 0 ? terms : findFuzzyTerms(vocabulary, word, 1);
}

/** Splits a word that lacks a space, such as "peanutbutter". Returns null if no split gives two known words. */
export function splitCompound(vocabulary: Vocabulary, word: string): string[] | null {
  for (let index = word.length - MIN_COMPOUND_PART_LENGTH; index >= MIN_COMPOUND_PART_LENGTH; index--) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(part => vocabulary.has(part))) return parts;
  }
  return null;
}

/** Returns the word that two adjacent words form, if both are long enough: "egg s" is no way to write "eggs". */
export function joinCompound(first = "", second = ""): string[] {
  return Math.min(first.length, second.length) >= MIN_COMPOUND_PART_LENGTH ? [first + second] : [];
}
