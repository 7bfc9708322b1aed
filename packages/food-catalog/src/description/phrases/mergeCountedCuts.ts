import { getHeadNoun, mentionsName } from "../names";
import { splitRuns } from "../splitRuns";
import type { Link, NameToken, Phrase, WordToken } from "../types";
import { ANIMALS } from "../words/foodNouns";
import { findWordRole } from "../words/grammarWords";
import { mergePhrases } from "./phrase";

/** An eaten food has the link `negation` after a negated modifier: "chicken no skin 2 thighs". */
const CUT_LINKS: Link[] = ["adjacent", "comma", "contents", "negation"];

/** Returns the "fried" of "fried chicken". */
function listPreparations({ text }: NameToken): WordToken[] {
  return text
    .split(" ")
    .slice(0, -1)
    .map(word => ({ type: "descriptor", text: word }));
}

function isAnimal(name: NameToken): boolean {
  const isPlain = listPreparations(name).every(({ text }) => findWordRole(text) === "descriptor");
  return isPlain && ANIMALS.has(getHeadNoun(name.text));
}

function countsCut({ head: cut, link, amount }: Phrase, [first, ...others]: [Phrase, ...Phrase[]]): boolean {
  const animal = first.head;
  if (!animal || !cut || others.length > 0 || first.amount !== null || amount === null) return false;
  const isCut = isAnimal(animal) && cut.category === animal.category && mentionsName(cut.food.name, animal);
  return isCut && CUT_LINKS.includes(link);
}

/** Merges an animal without an amount and the counted cut after it: "chicken (no skin) 2 thighs". */
export function mergeCountedCuts(phrases: Phrase[]): Phrase[] {
  return splitRuns(phrases, countsCut).map(([first, cut]) => {
    if (!cut || !first.head) return first;
    const phrase = mergePhrases(first, cut);
    return { ...phrase, head: cut.head, modifiers: [...listPreparations(first.head), ...phrase.modifiers] };
  });
}
