import {
  type FoodAmount,
  GRAMS_BY_MASS_UNIT,
  isMeasuredAmount,
  isStandardAmount,
  type Unit,
} from "../../amounts/units";
import type { FoodPhrase, Link, NameToken, Phrase } from "../types";

const PACKAGE_UNITS: (Unit | null)[] = ["can", "bottle", "container", "bag", "glass", "bar"];

export function createPhrase(link: Link, fields: Partial<Phrase> = {}): Phrase {
  return {
    text: "",
    link,
    listDepth: 0,
    head: null,
    modifiers: [],
    amount: null,
    statedNutrients: {},
    nutrientBasis: "phrase",
    share: 1,
    omittedNames: [],
    includedNames: [],
    ...fields,
  };
}

export function hasHead(phrase: Phrase): phrase is FoodPhrase {
  return phrase.head !== null;
}

/** True for a phrase that names no food, known or unknown. */
export function isFragment({ head, modifiers }: Phrase): boolean {
  return head === null && modifiers.every(({ type }) => type === "descriptor");
}

/** True for the amount of "a" or "one". */
export function isArticle(amount: FoodAmount | null): boolean {
  return amount?.unit === null && amount.quantity === 1;
}

/** Returns the unknown words and food names that the food of `phrase` does not account for. */
export function listUnusedWords({ modifiers }: Phrase): string[] {
  return [...new Set(modifiers.filter(({ type }) => type === "word" || type === "name").map(({ text }) => text))];
}

/** Returns the text of `phrase` without its amount and numbers. */
export function getTypedName({ text, head, modifiers }: Phrase): string {
  const nameWords = new Set([...modifiers, head].flatMap(token => token?.text.split(" ") ?? []));
  return text
    .split(" ")
    .filter(word => nameWords.has(word))
    .join(" ");
}

/** True when the amount follows the name: "rice 200 g". */
export function hasTrailingAmount({ amount, head, modifiers, text }: Phrase): boolean {
  return (
    amount !== null &&
    head !== null &&
    [head, ...modifiers.filter(({ type }) => type !== "company")].some(token => text.startsWith(token.text)) &&
    !text.endsWith(head.text)
  );
}

export function hasLeadingAmount(phrase: Phrase): boolean {
  return phrase.amount !== null && !hasTrailingAmount(phrase);
}

/** True when a negation, stated calories or a trailing amount separates the name of `phrase` from the next one. */
export function endsName(phrase: Phrase): boolean {
  return phrase.link === "negation" || "kcal" in phrase.statedNutrients || hasTrailingAmount(phrase);
}

export function isWeighed({ amount }: Phrase): boolean {
  return amount !== null && isStandardAmount(amount);
}

/** True when a colon, dash or parenthesis between them puts `item` in a list under `heading`. */
export function isListedUnder(heading: Phrase, item: Phrase): boolean {
  return item.listDepth > heading.listDepth;
}

export function hasModifier({ modifiers }: Phrase, pattern: RegExp): boolean {
  return modifiers.some(({ text }) => pattern.test(text));
}

/** True when `measure` is that of one item of `count`: "2 cans, 330 ml", but not "2 slices, 60 g". */
function isMeasurePerItem(count: FoodAmount, measure: FoodAmount): boolean {
  const isVolume = measure.unit !== null && !(measure.unit in GRAMS_BY_MASS_UNIT);
  return count.quantity > 1 && (PACKAGE_UNITS.includes(count.unit) || (count.unit === null && isVolume));
}

/** Combines two amounts of one food into the more exact one. */
function mergeAmounts({ amount: first, head }: Phrase, { amount: second, isEach, text }: Phrase): FoodAmount | null {
  if (first === null || second === null) return first ?? second;
  if (isMeasuredAmount(first))
    return /^x \d+$/.test(text) ? { ...first, quantity: first.quantity * second.quantity } : first;
  if (isMeasuredAmount(second)) {
    return isEach || isMeasurePerItem(first, second)
      ? { ...second, quantity: first.quantity * second.quantity }
      : second;
  }
  // The second count of "3 coffees, 2 with milk" is a part of the first.
  if (head !== null && /^\d+$/.test(text) && second.quantity <= first.quantity) return first;
  // A size after a measure is that of the food's pieces: "1 cup mini marshmallows".
  const size = isStandardAmount(first) ? first.size : (first.size ?? second.size);
  const unit = first.unit === null || first.unit === "serving" ? (second.unit ?? first.unit) : first.unit;
  const quantity = first.quantity * second.quantity;
  if (isStandardAmount(second) || (second.quantity !== 1 && second.unit !== null)) return { ...second, quantity };
  return { ...first, quantity, unit, ...(size && { size }) };
}

/** Joins two consecutive phrases about one food. */
export function mergePhrases(first: Phrase, second: Phrase): Phrase {
  return {
    ...first,
    text: `${first.text} ${second.text}`.trim(),
    head: first.head ?? second.head,
    modifiers: [...first.modifiers, ...second.modifiers],
    amount: mergeAmounts(first, second),
    isTotalAmount:
      first.isTotalAmount || (first.head === null && first.amount !== null && isListedUnder(first, second)),
    isEach: first.isEach ?? second.isEach,
    statedNutrients: { ...first.statedNutrients, ...second.statedNutrients },
    nutrientBasis: first.nutrientBasis === "phrase" ? second.nutrientBasis : first.nutrientBasis,
    share: Math.min(first.share, second.share),
  };
}

/** Joins the phrases of one name. The names other than `head` become its modifiers. */
export function mergeNames(phrases: Phrase[], head: NameToken): Phrase {
  const text = phrases.map(({ link, text }, index) => (link === "and" && index > 0 ? `and ${text}` : text)).join(" ");
  const tokens = phrases.flatMap(phrase => phrase.modifiers.concat(phrase.head ?? []));
  return { ...phrases.reduce(mergePhrases), text, head, modifiers: tokens.filter(token => token !== head) };
}

/** Replaces two consecutive phrases by the result of `merge`, from left to right. A null result keeps both. */
export function mergeNeighbors(phrases: Phrase[], merge: (first: Phrase, second: Phrase) => Phrase | null): Phrase[] {
  const result: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = result.at(-1);
    const merged = previous && merge(previous, phrase);
    if (merged) result.pop();
    result.push(merged ?? phrase);
  }
  return result;
}
