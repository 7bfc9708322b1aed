import { canBeVarietyOf } from "../../text/productKinds";
import { isDish, isFlavoredBrand, mentionsName } from "../names";
import { hasHead, isWeighed, mergePhrases } from "../phrases/phrase";
import type { FoodPhrase, NameToken, Phrase } from "../types";
import type { ParsedLine } from "./parseLine";
import type { Field } from "./splitFields";

type Modifier = Phrase["modifiers"][number];

/** Returns the words of `field` as modifiers of `main`. A maker's words select no variety. */
function listModifiers({ phrases, isMaker }: Field, main: NameToken): Modifier[] {
  const tokens = phrases.flatMap(({ head, modifiers }) => [...modifiers, ...(head ? [head] : [])]);
  if (isMaker && !tokens.includes(main)) return tokens.map(({ text }) => ({ type: "company", text }));
  return tokens.filter(
    token => token.type !== "name" || !(mentionsName(main.text, token) || token.food.name === main.food.name),
  );
}

/** Counts the foods that name a brand's variety as part of it, so that they are neither toppings nor unmatched. */
function includeVarieties(phrase: Phrase, product: NameToken): Phrase {
  const isVariety = (token: Modifier): boolean =>
    isFlavoredBrand(product)
      ? token.type === "name" || token.type === "word"
      : token.type === "name" && !isDish(product) && canBeVarietyOf(token, product);
  return {
    ...phrase,
    modifiers: phrase.modifiers.map(token => (isVariety(token) ? { type: "descriptor", text: token.text } : token)),
    includedNames: phrase.modifiers.flatMap(token => (token.type === "name" && isVariety(token) ? token.text : [])),
  };
}

/**
 * Returns `main` with the text and stated numbers of `fields`, then the foods that are negated or added to a counted
 * item. `isFullMatch` says that the food of `main` accounts for every word.
 */
export function mergeFields(main: FoodPhrase, { fields, maker }: ParsedLine, isFullMatch: boolean): Phrase[] {
  const { head, amount } = main;
  const isAddition = ({ link, foods }: Field): boolean =>
    link === "with" && !isFullMatch && !isWeighed(main) && foods.every(food => food.head !== head);
  const otherFields = fields.filter(field => field.link === "negation" || isAddition(field));
  const nameFields = fields.filter(field => !otherFields.includes(field));
  const modifiers = isFullMatch ? [] : [...main.modifiers, ...nameFields.flatMap(field => listModifiers(field, head))];
  const phrase = nameFields.flatMap(field => field.phrases).reduce(mergePhrases, main);
  const merged = { ...phrase, amount, modifiers, isTotalAmount: isWeighed(main) };
  const otherPhrases = otherFields.flatMap(field => field.phrases).filter(hasHead);
  return [maker !== "" || isFlavoredBrand(head) ? includeVarieties(merged, head) : merged, ...otherPhrases];
}
