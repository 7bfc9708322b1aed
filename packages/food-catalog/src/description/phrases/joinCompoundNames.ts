import { describesNextFood, namesVariant } from "../compounds/describesNextFood";
import { restatesName, selectMoreExactName } from "../compounds/restatesName";
import { sharesHeadNoun } from "../compounds/sharesHeadNoun";
import { isFlavor } from "../names";
import type { Phrase } from "../types";
import { endsName, mergeNames, mergeNeighbors, mergePhrases } from "./phrase";

const MAX_MODIFIER_COUNT = 8;

function joinPhrases(first: Phrase, second: Phrase): Phrase | null {
  const [name, food] = [first.head, second.head];
  if (!name || !food?.category || endsName(first) || second.modifiers.length >= MAX_MODIFIER_COUNT) return null;
  if (second.amount !== null && second.text.endsWith(food.text)) return null;

  if (second.link === "and" || second.link === "comma")
    return sharesHeadNoun(name, first, second, food) ? mergeNames([first, second], food) : null;
  if (second.link !== "adjacent") return null;
  if (restatesName(name, food)) return { ...mergePhrases(first, second), head: selectMoreExactName(name, food) };
  if (describesNextFood(name, first, food) || (first.link !== "adjacent" && namesVariant(name, food)))
    return mergeNames([first, second], food);
  return isFlavor(food) ? mergeNames([first, second], name) : null;
}

/** Joins consecutive names that are one food, from right to left. The other names of a list stay separate. */
export function joinCompoundNames(phrases: Phrase[]): Phrase[] {
  return mergeNeighbors([...phrases].reverse(), (second, first) => joinPhrases(first, second)).reverse();
}
