import { getNameKey } from "../../text/tokenize";
import { getHeadNoun, hasCategory, isDish, isFlavor, isFlavoredBrand } from "../names";
import type { FoodPhrase, NameToken } from "../types";
import { AMBIGUOUS_FLAVORS, AMBIGUOUS_HEADS, ANIMALS, CLASS_NOUNS, COMPOUND_HEADS } from "../words/foodNouns";
import type { Field } from "./splitFields";

/** The score of each indicator that a name is the main food. */
const SCORES = {
  measureNoun: 3,
  flavoredBrand: 3,
  product: 2,
  lastInField: 1.5,
  eachWord: 0.25,
  eachEarlierField: -1,
  alternative: -2,
  misspelling: -2,
  maker: -3.5,
  flavor: -3,
  addition: -5,
};

export function isProduct(name: NameToken): boolean {
  return (
    isDish(name) ||
    [COMPOUND_HEADS, AMBIGUOUS_HEADS].some(nouns => nouns.has(name.text)) ||
    hasCategory(name, ["snack", "dessert"])
  );
}

function scoreName({ head, link }: FoodPhrase, field: Field, fieldIndex: number, nouns: string[]): number {
  const signs: Record<keyof typeof SCORES, boolean | number> = {
    measureNoun: [head.text, head.food.name].some(text => nouns.includes(getHeadNoun(text))),
    flavoredBrand: isFlavoredBrand(head),
    product: isProduct(head),
    lastInField: field.foods.at(-1)?.head === head,
    eachWord: head.text.split(" ").length,
    eachEarlierField: fieldIndex,
    alternative: link === "or",
    misspelling: head.typedText !== undefined,
    maker: field.isMaker,
    flavor: isFlavor(head) || AMBIGUOUS_FLAVORS.has(head.text),
    addition: field.link === "with",
  };
  return Object.entries(SCORES).reduce(
    (sum, [key, score]) => sum + score * Number(signs[key as keyof typeof SCORES]),
    0,
  );
}

/** True when `name` says which kind the class `noun` is: "provolone" for "cheese". */
export function isKindOfClass(name: NameToken, noun: NameToken): boolean {
  const isClass = (text: string): boolean => !text.includes(" ") && (CLASS_NOUNS.has(text) || ANIMALS.has(text));
  const isNounOf = getHeadNoun(name.food.name) === getNameKey(noun.text) && name.food.name !== noun.food.name;
  return isNounOf || (name.category === noun.category && isClass(noun.text) && !isClass(name.text));
}

/** Returns the phrase that names the main food. `nouns` are the head nouns of the line's measure. */
export function selectMainPhrase(fields: Field[], nouns: string[]): FoodPhrase | undefined {
  const [best, ...others] = fields
    .filter(({ link, foods }) => link !== "negation" && foods.length > 0)
    .flatMap((field, index) => field.foods.map(phrase => ({ phrase, score: scoreName(phrase, field, index, nouns) })))
    .sort((first, second) => second.score - first.score)
    .map(({ phrase }) => phrase);
  return (
    best &&
    (others.find(({ head, link }) => link !== "with" && !isFlavor(head) && isKindOfClass(head, best.head)) ?? best)
  );
}
