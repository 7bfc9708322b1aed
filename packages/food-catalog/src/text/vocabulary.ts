import SearchableMap from "minisearch/SearchableMap";

/** Maps each searchable word, as written or stemmed, to its term. */
export interface Vocabulary {
  has(word: string): boolean;
  add(word: string, term: string): void;
  /** Returns the terms of those of `words` that are known. */
  getTerms(words: string[]): string[];
  /** Returns the words that have the first letter of `text`. */
  listWordsWithInitial(text: string): string[];
  listWordsWithPrefix(prefix: string): string[];
}

const MIN_CLOSE_TYPO_LENGTH = 4;
const MIN_DISTANT_TYPO_LENGTH = 7;
const MIN_COMPOUND_PART_LENGTH = 3;
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** Each of `initialTerms` is its own word. */
export function createVocabulary(initialTerms: string[] = []): Vocabulary {
  const termsByWord = new Map<string, string>();
  const wordsByInitial: Record<string, string[]> = {};
  const wordsByTrigram: Record<string, string[]> = {};
  const vocabulary: Vocabulary = {
    has: word => termsByWord.has(word),
    add(word, term) {
      if (!termsByWord.has(word)) {
        (wordsByInitial[word.charAt(0)] ??= []).push(word);
        (wordsByTrigram[word.slice(0, 3)] ??= []).push(word);
      }
      termsByWord.set(word, term);
    },
    getTerms: words => words.flatMap(word => termsByWord.get(word) ?? []),
    listWordsWithInitial: text => wordsByInitial[text.charAt(0)] ?? [],
    listWordsWithPrefix(prefix) {
      if (prefix.length < 2) return wordsByInitial[prefix] ?? [];
      const words = prefix.length === 2 ? wordsByInitial[prefix.charAt(0)] : wordsByTrigram[prefix.slice(0, 3)];
      return words?.filter(word => word.startsWith(prefix)) ?? [];
    },
  };
  for (const term of initialTerms) vocabulary.add(term, term);
  return vocabulary;
}

export function findCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  return vocabulary.getTerms(vocabulary.listWordsWithPrefix(prefix));
}

/** Returns those of `candidates` within `maxEditDistance` of `word`. */
function selectSimilarWords(candidates: string[], word: string, maxEditDistance: number): string[] {
  const entries = candidates
    .filter(candidate => Math.abs(candidate.length - word.length) <= maxEditDistance)
    .map((candidate): [string, null] => [candidate, null]);
  return [...SearchableMap.from(entries).fuzzyGet(word, maxEditDistance).keys()];
}

/** Returns the terms that are one transposition from `word`, or one other edit after its first letter. */
export function findCloseCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_CLOSE_TYPO_LENGTH) return [];
  // One edit leaves one half of the word intact.
  const firstHalf = word.slice(0, word.length / 2);
  const secondHalf = word.slice(word.length / 2);
  const candidates = vocabulary
    .listWordsWithInitial(word)
    .filter(candidate => candidate.startsWith(firstHalf) || candidate.endsWith(secondHalf));
  const words = selectSimilarWords(candidates, word, 1);
  // Levenshtein distance counts a transposition as two edits.
  for (let index = 1; index < word.length; index++) {
    words.push(word.slice(0, index - 1) + word[index] + word[index - 1] + word.slice(index + 1));
  }
  return vocabulary.getTerms(words);
}

/** Returns the terms two edits from `word` or, if there is none, those with a wrong, missing or extra first letter. */
export function findDistantCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_DISTANT_TYPO_LENGTH) return [];
  const words = selectSimilarWords(vocabulary.listWordsWithInitial(word), word, 2);
  if (words.length > 0) return vocabulary.getTerms(words);
  return vocabulary.getTerms(["", ...LETTERS].flatMap(letter => [letter + word, letter + word.slice(1)]));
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
