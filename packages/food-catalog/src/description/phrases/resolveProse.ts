import { isMeasuredAmount } from "../../amounts/units";
import { hasCategory, isBrand, isProtein } from "../names";
import type { FoodPhrase, Phrase } from "../types";
import { hasHead, mergePhrases } from "./phrase";

const MIN_PROSE_WORD_COUNT = 8;

/** True for full sentences, whose writer puts a comma or a word between two foods. */
export function isProse(text: string): boolean {
  const words = text.trim().split(/\s+/);
  return words.length >= MIN_PROSE_WORD_COUNT && /^[A-Z]/.test(text) && /[.!]$/.test(words.at(-1) ?? "");
}

/** True for "chicken rice", which is a list without its comma even in prose. */
function isMeatWithSide(first: FoodPhrase, second: FoodPhrase): boolean {
  return isProtein(first.head) && hasCategory(second.head, ["grain", "vegetable", "legume"]);
}

/** The last name says what the food is, unless it is the class of a brand. */
function mergeAdjacentNames(first: FoodPhrase, second: FoodPhrase): Phrase {
  const phrase = mergePhrases(first, second);
  if (isBrand(first.head) && first.head.category === second.head.category) return phrase;
  return { ...phrase, head: second.head, modifiers: [...phrase.modifiers, first.head] };
}

/**
 * Resolves each name that no conjunction or comma joins to the measured food before it. An adjacent name is part of
 * that food's, as in "76 g cassava roll". Any other is a remark, as in "to soak up the sauce", and stays unmatched.
 */
export function resolveProse(phrases: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = result.at(-1);
    const followsMeasuredFood = previous?.amount && isMeasuredAmount(previous.amount) && hasHead(previous);
    const isBareName = hasHead(phrase) && phrase.amount === null && !("kcal" in phrase.statedNutrients);

    if (!followsMeasuredFood || !isBareName) result.push(phrase);
    else if (phrase.link === "filler") result.push({ ...phrase, head: null, modifiers: [phrase.head] });
    else if (phrase.link !== "adjacent" || isMeatWithSide(previous, phrase)) result.push(phrase);
    else result.splice(-1, 1, mergeAdjacentNames(previous, phrase));
  }
  return result;
}
