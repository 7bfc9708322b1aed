import { describesNextFood, namesVariant } from "../compounds/describesNextFood";
import { restatesName, selectMoreExactName } from "../compounds/restatesName";
import { sharesHeadNoun } from "../compounds/sharesHeadNoun";
import { isFlavor } from "../names";
import type { NameToken, Phrase } from "../types";
import { mergePhrases } from "./phrase";

const MAX_MODIFIER_COUNT = 8;

function mergeNames(first: Phrase, second: Phrase, head: NameToken, modifier: NameToken | null): Phrase {
  const text = [first.text, second.link === "and" ? "and" : [], second.text].flat().join(" ");
  const modifiers = [first.modifiers, modifier ?? [], second.modifiers].flat();
  return { ...mergePhrases(first, second), text, head, modifiers };
}

function joinPhrases(first: Phrase, second: Phrase, third: Phrase | undefined): Phrase | null {
  const [name, food] = [first.head, second.head];
  const isComplete = first.link === "negation" || "kcal" in first.statedNutrients;
  if (!name || !food || isComplete || food.category === null || second.modifiers.length >= MAX_MODIFIER_COUNT)
    return null;
  const hasAmountBetween =
    (second.amount !== null && second.text.endsWith(food.text)) ||
    (first.amount !== null && first.text.startsWith(name.text));
  if (hasAmountBetween) return null;

  if (second.link === "and" || second.link === "comma") {
    return sharesHeadNoun(name, first, second, food) ? mergeNames(first, second, food, name) : null;
  }
  if (second.link !== "adjacent") return null;
  if (restatesName(name, food)) return mergeNames(first, second, selectMoreExactName(name, food), null);
  const isPair = first.link !== "adjacent" && third?.link !== "adjacent";
  if (describesNextFood(name, first, food) || (isPair && namesVariant(name, food)))
    return mergeNames(first, second, food, name);
  return isFlavor(food) ? mergeNames(first, second, name, food) : null;
}

/** Joins consecutive names that are one food. The other names of a list without punctuation stay separate. */
export function joinCompoundNames(phrases: Phrase[]): Phrase[] {
  const reversedPhrases: Phrase[] = [];
  for (const phrase of [...phrases].reverse()) {
    const next = reversedPhrases.at(-1);
    const joined = next && joinPhrases(phrase, next, reversedPhrases.at(-2));
    if (joined) reversedPhrases.pop();
    reversedPhrases.push(joined ?? phrase);
  }
  return reversedPhrases.reverse();
}
