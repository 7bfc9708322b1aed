import { getHeadNoun, hasCategory, isBaseOf, isDish, isProtein } from "../names";
import type { Phrase } from "../types";
import { hasModifier, isArticle, isFragment, isWeighed, mergeNeighbors, mergePhrases } from "./phrase";

/** True when `second` says what the unknown food of `first` is: "100 g casabe, which is bread". */
function explainsUnknownFood(first: Phrase, { link, amount }: Phrase): boolean {
  const isUnknown = first.head === null && !isFragment(first) && !("kcal" in first.statedNutrients);
  return isUnknown && amount === null && (link === "filler" || link === "contents");
}

/** True when `second` names the food of `first` again: "a thigh of baked chicken", "a Kool-Aid pouch of fruit drink". */
function renamesFood(first: Phrase, second: Phrase): boolean {
  const { link, amount, text, head } = second;
  if (!first.head || !head) return false;
  if (head.text === "meat" && amount === null && isProtein(first.head)) return true;
  if (first.head.category !== head.category || hasModifier(second, /^extra$/)) return false;
  if (isBaseOf(first.head, head)) return false;
  // "28 g of cheese puffs, Cheetos" is one food, but "a beer, a beer" is two.
  const isUnmeasuredRepeat = link === "comma" && isWeighed(first) && (amount === null || /^an? /.test(text));
  if (isUnmeasuredRepeat && !amount?.unit && first.head.food.name === head.food.name) return true;

  const isContainer =
    link === "adjacent" && /^(pouch|bag|box|carton|can|bottle) of /.test(text) && isArticle(first.amount);
  const isAtMostOne = amount === null || (amount.unit === null && amount.quantity <= 1);
  // In "a coffee (latte)" the second drink is the one to count.
  const isExplanation = link === "contents" && head.category !== "hotDrink" && isAtMostOne;
  const hasSameNoun = getHeadNoun(first.head.food.name) === getHeadNoun(head.food.name);
  const isSameKind = hasSameNoun || (!isDish(head) && !hasCategory(head, ["fruit", "vegetable"]));
  return (isContainer || isExplanation) && isSameKind;
}

/** Merges each phrase that only renames or explains the measured food before it. */
export function mergeAppositions(phrases: Phrase[]): Phrase[] {
  return mergeNeighbors(phrases, (first, second) => {
    if (!first.amount || !second.head || ["negation", "uneaten", "or"].includes(second.link)) return null;
    if (!explainsUnknownFood(first, second) && !renamesFood(first, second)) return null;
    return mergePhrases(first, first.amount.unit ? { ...second, amount: null } : second);
  });
}
