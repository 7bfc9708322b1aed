import { getHeadNoun, mentionsName } from "../names";
import type { Link, NameToken, Phrase, WordToken } from "../types";
import { ANIMALS } from "../words/foodNouns";
import { mergeNeighbors, mergePhrases } from "./phrase";

const CUT_LINKS: Link[] = ["adjacent", "comma", "contents"];

/** Returns the "fried" of "fried chicken". */
function listPreparations({ text }: NameToken): WordToken[] {
  return text
    .split(" ")
    .slice(0, -1)
    .map(word => ({ type: "descriptor", text: word }));
}

/** Merges an animal without an amount and the counted cut after it: "chicken (no skin) 2 thighs". */
export function mergeCountedCuts(phrases: Phrase[]): Phrase[] {
  return mergeNeighbors(phrases, (first, second) => {
    const [animal, cut] = [first.head, second.head];
    if (!animal || !cut || first.amount || !second.amount || !CUT_LINKS.includes(second.link)) return null;
    const isAnimal = ANIMALS.has(getHeadNoun(animal.text));
    if (!isAnimal || cut.category !== animal.category || !mentionsName(cut.food.name, animal)) return null;
    const phrase = mergePhrases(first, second);
    return { ...phrase, head: cut, modifiers: [...listPreparations(animal), ...phrase.modifiers] };
  });
}
