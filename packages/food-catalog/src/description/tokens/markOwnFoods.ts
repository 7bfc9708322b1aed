import { stemWord } from "../../text/tokenize";
import type { OwnFood, Token } from "../types";
import { replaceSpans } from "./replaceSpans";
import { splitDescription } from "./splitDescription";

const MAX_NAME_WORD_COUNT = 12;
const PUNCTUATION_PATTERN = /^[.,:()]$/;

const indexCache = new WeakMap<readonly OwnFood[], Map<string, OwnFood>>();

function createNameKey(words: string[]): string {
  return words
    .filter(word => !PUNCTUATION_PATTERN.test(word))
    .map(stemWord)
    .join(" ");
}

function getIndex(ownFoods: readonly OwnFood[]): Map<string, OwnFood> {
  const index =
    indexCache.get(ownFoods) ??
    new Map(ownFoods.map((food): [string, OwnFood] => [createNameKey(splitDescription(food.name)), food]).reverse());
  indexCache.set(ownFoods, index);
  return index;
}

/** Marks the names of `ownFoods`. Of two foods with one name, the first is used. */
export function markOwnFoods(tokens: Token[], ownFoods: readonly OwnFood[] = []): Token[] {
  if (ownFoods.length === 0) return tokens;
  const foodsByNameKey = getIndex(ownFoods);
  const terms = tokens.map(token => createNameKey([token.text]));
  return replaceSpans(tokens, MAX_NAME_WORD_COUNT, (text, startIndex, endIndex) => {
    if (!terms[startIndex] || !terms[endIndex - 1]) return null;
    const food = foodsByNameKey.get(terms.slice(startIndex, endIndex).filter(Boolean).join(" "));
    return food ? [{ type: "name", text, food, category: null }] : null;
  });
}
