import { isStopWord, splitWords, stemWord } from "../text/tokenize";

/**
 * Creates a predicate that is true when each word of `query` starts a word of `name`, or is its singular or plural.
 * A stop word is required only if `query` has no other word.
 */
export function createWordPrefixPredicate(query: string): (food: { name: string }) => boolean {
  const words = splitWords(query);
  const requiredWords = words.every(isStopWord) ? words : words.filter(word => !isStopWord(word));
  return ({ name }) => {
    const nameWords = splitWords(name);
    return requiredWords.every(word =>
      nameWords.some(nameWord => nameWord.startsWith(word) || stemWord(nameWord) === stemWord(word)),
    );
  };
}
