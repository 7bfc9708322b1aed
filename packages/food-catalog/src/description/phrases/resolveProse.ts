import { isMeasuredAmount } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { getHeadNoun, hasCategory, isDish, isDrink, isKindOf, isPlural, isProtein } from "../names";
import type { FoodPhrase, Phrase } from "../types";
import { CLASS_NOUNS, GROUP_NAMES } from "../words/foodNouns";
import { hasHead, isArticle, mergeNames, mergePhrases } from "./phrase";

const SIDE_DISHES = createNounList("rice, soup, garden salad, greek salad, potato salad, macaroni and cheese");
const MIN_PROSE_WORD_COUNT = 8;

/** True for full sentences, whose writer puts a comma or a word between two foods. */
export function isProse(text: string): boolean {
  const words = text.trim().split(/\s+/);
  return words.length >= MIN_PROSE_WORD_COUNT && /^[A-Z]/.test(text) && /[.!]$/.test(words.at(-1) ?? "");
}

/** True when the two names are one: "76 g cassava roll", "280 g of cheese and bean nachos". */
function continuesName(first: FoodPhrase, second: FoodPhrase): boolean {
  const { head, link, text } = second;
  // "Chicken rice" is a list without its comma, even in prose.
  if (link === "adjacent") return !isProtein(first.head) || !hasCategory(head, ["grain", "vegetable", "legume"]);
  const isIngredient =
    !isPlural(first.head.text) && (isProtein(first.head) || hasCategory(first.head, ["dairy", "nut"]));
  const isNamedDish = text.includes(" ") && (isDish(head) || head.category === "sweet") && !isKindOf(head, SIDE_DISHES);
  return link === "and" && isIngredient && isNamedDish && first.modifiers.length === 0;
}

/** The last name is the head, unless it is the class of the first: "kombucha tea". */
function joinNames(first: FoodPhrase, second: FoodPhrase): Phrase {
  const isDrinkOfClass = isDrink(first.head) && isDrink(second.head) && CLASS_NOUNS.has(second.head.text);
  return isDrinkOfClass ? mergePhrases(first, second) : mergeNames([first, second], second.head);
}

/** True when `remark` only comments on `food`: "to soak up the sauce", "brie, a soft cheese". */
function isRemark(food: FoodPhrase, remark: FoodPhrase): boolean {
  const { head, link, amount } = remark;
  if (amount === null) return link === "filler";
  if (!isArticle(amount) || link !== "comma") return false;
  return GROUP_NAMES.has(getHeadNoun(head.text)) && head.category === food.head.category;
}

/** Joins each name that continues that of the measured food before it, and leaves each remark unmatched. */
export function resolveProse(phrases: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = result.at(-1);
    const followsMeasuredFood = previous?.amount && isMeasuredAmount(previous.amount) && hasHead(previous);

    if (!followsMeasuredFood || !hasHead(phrase) || "kcal" in phrase.statedNutrients) result.push(phrase);
    else if (isRemark(previous, phrase)) result.push({ ...phrase, head: null, amount: null, modifiers: [phrase.head] });
    else if (phrase.amount === null && continuesName(previous, phrase))
      result.splice(-1, 1, joinNames(previous, phrase));
    else result.push(phrase);
  }
  return result;
}
