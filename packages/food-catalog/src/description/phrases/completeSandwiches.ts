import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { createWordList, type WordList } from "../../text/wordList";
import { findName, hasCategory } from "../names";
import type { ParseContext, Phrase } from "../types";
import { hasModifier, isWeighed } from "./phrase";

/** Names for both a sandwich and a part of it, and the categories of its other parts. */
const SANDWICH_PARTS: { names: WordList; otherCategories: FoodCategory[]; catalogName: string }[] = [
  {
    names: createWordList("wrap, wraps"),
    otherCategories: ["meat", "poultry", "fish", "egg", "dairy", "legume", "nut", "mainDish"],
    catalogName: "wrap sandwich",
  },
  {
    names: createWordList("veggie burger, veggie burgers"),
    otherCategories: ["bread"],
    catalogName: "veggie burger sandwich",
  },
];
const PART_MODIFIER_PATTERN = /wheat|wholemeal|grain|white|plain|seeded|carb|gluten|fib|keto|protein|frozen/;

/** Reads "wrap" as a filled wrap and "veggie burger" as one in a bun, unless the text lists the other parts. */
export function completeSandwiches(phrases: Phrase[], context: ParseContext): Phrase[] {
  return phrases.map(phrase => {
    const { head, link, modifiers } = phrase;
    const part = head?.category ? SANDWICH_PARTS.find(({ names }) => names.has(head.text)) : undefined;
    if (!part || link === "with" || isWeighed(phrase) || hasModifier(phrase, PART_MODIFIER_PATTERN)) return phrase;
    const listsOtherParts =
      phrase.omittedNames.some(({ category }) => category === "bread") ||
      modifiers.some(({ type }) => type === "name" || type === "company") ||
      phrases.some(other => other !== phrase && other.head && hasCategory(other.head, part.otherCategories));
    return listsOtherParts ? phrase : { ...phrase, head: findName(context, part.catalogName) };
  });
}
