import { findAmounts } from "../../amounts/findAmounts";
import { findUnit } from "../../amounts/units";
import { isStopWord } from "../../text/tokenize";
import { createVocabulary, findCloseCorrections, type Vocabulary } from "../../text/vocabulary";
import type { FoodCatalog } from "../../types";
import type { Token } from "../types";
import { isCompanyWord, isGrammarWord, VERB_OR_ABSTRACT_PATTERN } from "../words/grammarWords";

const OFTEN_MISSPELLED_WORDS = `with without slice slices piece pieces tablespoon tablespoons teaspoon teaspoons grams
  ounces handful bottle glass serving servings large small medium half breakfast lunch dinner calories scrambled`;

/** In a word this short, a changed letter usually gives another real word: "meet" and "meat". */
const MAX_SHORT_WORD_LENGTH = 4;
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;

type Neighbors = [previous: Token | undefined, next: Token | undefined];

let grammarVocabulary: Vocabulary | undefined;

function isKnownWord(word: string): boolean {
  return isGrammarWord(word) || isCompanyWord(word) || findUnit(word) !== null || findAmounts([word, "of"]).length > 0;
}

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function isReliable(word: string, correction: string): boolean {
  // An inflected word is not a misspelling: "refreshed" must not become "refresher".
  if (VERB_OR_ABSTRACT_PATTERN.test(word) && !VERB_OR_ABSTRACT_PATTERN.test(correction)) return false;
  // A derived adjective is not a misspelling: "peppery" must not become "pepper".
  if (word === `${correction}y`) return false;
  const changesConsonant =
    word.length === correction.length && word.replace(/[aeiou]/g, "") !== correction.replace(/[aeiou]/g, "");
  return Math.max(word.length, correction.length) > MAX_SHORT_WORD_LENGTH + (changesConsonant ? 1 : 0);
}

/** Returns the correction of `word` that forms a name with a neighbor: "sauce" for the "sause" of "meat sause". */
function findNameCorrection(catalog: FoodCatalog, word: string, [previous, next]: Neighbors): string | undefined {
  const terms = catalog.findSimilarTerms(word);
  const isName = (first = "", second = ""): boolean =>
    [first, second].every(text => /^[a-z]/.test(text) && !isStopWord(text)) &&
    catalog.findFoodByName(`${first} ${second}`) !== null;
  const formsName = (text: string): boolean => isName(previous?.text, text) || isName(text, next?.text);
  return terms.length === 0 ? undefined : [word, ...terms].find(formsName);
}

/** Returns `word` if it is known, else its correction, else null. */
function findCorrection(catalog: FoodCatalog, word: string, neighbors: Neighbors): string | null {
  if (word.length > MAX_WORD_LENGTH) return null;
  if (!/^[a-z]+$/.test(word) || isKnownWord(word)) return word;
  const nameWord = findNameCorrection(catalog, word, neighbors);
  if (nameWord !== undefined) return nameWord;
  const foodWord = catalog.correctWord(word);
  if (foodWord === word) return word;

  grammarVocabulary ??= createVocabulary(OFTEN_MISSPELLED_WORDS.split(/\s+/));
  const corrections = [findCloseCorrections(grammarVocabulary, word), foodWord ?? []].flat();
  const transposition = corrections.find(correction => sortLetters(correction) === sortLetters(word));
  return transposition ?? corrections.find(correction => isReliable(word, correction)) ?? null;
}

export function correctSpelling(tokens: Token[], catalog: FoodCatalog): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (token.type !== "word") return [token];
    const neighbors: Neighbors = [tokens[index - 1], tokens[index + 1]];
    const correction = token.text.length < MIN_WORD_LENGTH ? null : findCorrection(catalog, token.text, neighbors);
    if (correction === null) return [{ ...token, isUnsearchable: !token.text.endsWith("%") }];
    if (correction === token.text) return [token];
    return correction.split(" ").map(text => ({ type: "word", text, typedText: token.text }));
  });
}
