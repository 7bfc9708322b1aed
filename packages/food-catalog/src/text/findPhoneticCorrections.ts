import type { Vocabulary } from "./vocabulary";

const MAX_LENGTH_DIFFERENCE = 2;

/** Applied in order. Each gives one symbol to the spellings of a sound. */
const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/([aeiou][^aeiouy])e(s?)$/, "$1$2"],
  [/ph/g, "f"],
  [/c(?=ae|[eiy])|z/g, "s"],
  [/c[hk]?|q/g, "k"],
  [/(.)\1/g, "$1"],
  [/[aeiouy]+h?/g, "a"],
];

/** Returns a key that spellings of one pronunciation share. Unlike Metaphone, it keeps the position of each vowel. */
function getPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word);
}

/** Returns the terms that have the first letter of `word` and sound like it: "caesar" for "ceaser". */
export function findPhoneticCorrections(vocabulary: Vocabulary, word: string): string[] {
  const key = getPhoneticKey(word);
  // No rule changes these consonants, so they exclude most words before the slower key comparison.
  const consonants = word.match(/[bdgjlmnrtvwx]/g) ?? [];
  const words = vocabulary
    .listWordsWithInitial(word)
    .filter(
      candidate =>
        Math.abs(candidate.length - word.length) <= MAX_LENGTH_DIFFERENCE &&
        consonants.every(consonant => candidate.includes(consonant)) &&
        getPhoneticKey(candidate) === key,
    );
  return vocabulary.getTerms(words);
}
