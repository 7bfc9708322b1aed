import { isFlavor, isKindOf, isPlural } from "../names";
import type { FoodPhrase, NameToken, Phrase } from "../types";
import { PRODUCT_VARIETIES, VARIETY_ENDINGS } from "../words/productVarieties";
import { hasHead, hasLeadingAmount, mergeNames } from "./phrase";

const MAX_VARIETY_NAME_COUNT = 6;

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
    const hasOwnAmount = product.amount === null ? hasLeadingAmount(phrase) : phrase.amount !== null;
    if (!isLinked || !hasHead(phrase) || hasOwnAmount) break;
    // Without an amount, "veg potatoes" is a list.
    if (product.amount === null && !isContinuation && isPlural(phrase.head.text)) break;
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
  let nextIndex = 0;
  return phrases.flatMap((phrase, index) => {
    if (index < nextIndex) return [];
    if (!hasHead(phrase)) return phrase;
    const nextPhrases = phrases.slice(index + 1, index + 1 + MAX_VARIETY_NAME_COUNT);
    const varietyPhrases = listVarietyPhrases(phrase, nextPhrases, index === 0);
    nextIndex = index + 1 + varietyPhrases.length;
    return mergeNames([phrase, ...varietyPhrases], phrase.head);
  });
}
