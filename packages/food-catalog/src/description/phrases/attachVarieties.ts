import { getHeadNoun, isFlavor, isKindOf } from "../names";
import type { FoodPhrase, NameToken, Phrase } from "../types";
import { GENERAL_NOUNS } from "../words/foodNouns";
import { PRODUCT_VARIETIES, VARIETY_ENDINGS } from "../words/productVarieties";
import { hasHead, mergePhrases } from "./phrase";

const MAX_VARIETY_NAME_COUNT = 6;

/** True when `second` says which kind the noun of `first` is: "1 oz cheese, cheddar", "2 tacos chicken tacos". */
function narrowsNoun({ head: noun, amount }: FoodPhrase, second: FoodPhrase): boolean {
  const { head, link } = second;
  if (amount === null || second.amount !== null || noun.text.includes(" ")) return false;
  const isSameCategory = noun.category === head.category;
  const hasNoun = (text: string): boolean => getHeadNoun(text) === getHeadNoun(noun.text);
  if (link === "comma") return isSameCategory && hasNoun(head.food.name) && !hasNoun(head.text);
  const isKind = isSameCategory && (hasNoun(head.food.name) || GENERAL_NOUNS.has(noun.text));
  return link === "adjacent" && (isKind || hasNoun(head.text));
}

function isVarietyName(product: NameToken, name: NameToken): boolean {
  return PRODUCT_VARIETIES.some(
    ({ products, varieties }) =>
      (isFlavor(name) || varieties.has(name.text) || varieties.has(name.category ?? "")) && isKindOf(product, products),
  );
}

/** Returns the rest of a cereal's name: "40 g Special K" and then "fruit and yogurt cereal". */
function listCerealNamePhrases({ head, amount }: FoodPhrase, nextPhrases: Phrase[]): FoodPhrase[] {
  const lastIndex = nextPhrases.findIndex(phrase => phrase.link === "adjacent" && phrase.head?.text === "cereal");
  const namePhrases = nextPhrases.slice(0, lastIndex + 1);
  const isUnmeasured = namePhrases.every(phrase => phrase.amount === null);
  return amount !== null && head.category === "cereal" && isUnmeasured && namePhrases.every(hasHead) ? namePhrases : [];
}

/** Returns the first of `nextPhrases` that name the variety of `product`. */
function listVarietyPhrases(product: FoodPhrase, nextPhrases: Phrase[], isFirstFood: boolean): FoodPhrase[] {
  const namePhrases = listCerealNamePhrases(product, nextPhrases);
  if (namePhrases.length > 0) return namePhrases;

  const varietyPhrases: FoodPhrase[] = [];
  for (const phrase of nextPhrases) {
    const isContinuation = varietyPhrases.length > 0;
    const isLinked = phrase.link === "adjacent" || phrase.link === "comma" || (isContinuation && phrase.link === "and");
    if (!isLinked || !hasHead(phrase) || phrase.amount !== null) break;
    if (!isVarietyName(product.head, phrase.head) && !(isContinuation && VARIETY_ENDINGS.has(phrase.head.text))) break;
    varietyPhrases.push(phrase);
  }

  // In a list of foods the names are foods too: "yogurt peach granola", "toast, 2 cookies, chocolate".
  const nextFood = nextPhrases[varietyPhrases.length];
  const isOnlyFood = isFirstFood && product.amount !== null && nextFood === undefined;
  const hasComma = varietyPhrases.some(({ link }) => link === "comma");
  return nextFood?.link === "adjacent" || (hasComma && !isOnlyFood) ? [] : varietyPhrases;
}

/** Joins a food and the names after it that only say which variety it is: "1 protein bar chocolate peanut butter". */
export function attachVarieties(phrases: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  let nextIndex = 0;
  for (const [index, phrase] of phrases.entries()) {
    if (index < nextIndex) continue;
    const previous = result.at(-1);
    if (!hasHead(phrase)) {
      result.push(phrase);
    } else if (previous && hasHead(previous) && narrowsNoun(previous, phrase)) {
      result.splice(-1, 1, { ...mergePhrases(previous, phrase), head: phrase.head });
    } else {
      const nextPhrases = phrases.slice(index + 1, index + 1 + MAX_VARIETY_NAME_COUNT);
      const varietyPhrases = listVarietyPhrases(phrase, nextPhrases, index === 0);
      const modifierPhrases = varietyPhrases.map(next => ({ ...next, modifiers: [...next.modifiers, next.head] }));
      result.push(modifierPhrases.reduce<Phrase>(mergePhrases, phrase));
      nextIndex = index + 1 + varietyPhrases.length;
    }
  }
  return result;
}
