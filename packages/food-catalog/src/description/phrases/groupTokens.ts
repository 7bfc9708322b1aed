import { isMeasuredAmount } from "../../amounts/units";
import { isPlural, isProtein, suitsOnlyFirst } from "../names";
import type { Phrase, Token } from "../types";
import { WHOLE_FRUITS } from "../words/foodNouns";
import { createPhrase, isFragment, mergePhrases } from "./phrase";
import { type Segment, splitSegments } from "./splitSegments";

/** Bounds the work on text without punctuation or foods. */
const MAX_PHRASE_LENGTH = 160;

function readFields(token: Token, phrase: Phrase): Partial<Phrase> {
  switch (token.type) {
    case "name":
      return { head: token };
    case "amount":
      return { amount: token.amount, isEach: token.isEach };
    case "unit":
      return { amount: { quantity: 1, unit: token.unit } };
    case "nutrient": {
      // Between a count and its food, the calories are those of one item: "half a 600 calorie sandwich".
      const isPerItem = token.basis === "phrase" && phrase.amount?.unit === null && isFragment(phrase);
      return { statedNutrients: { [token.key]: token.value }, nutrientBasis: isPerItem ? "each" : token.basis };
    }
    case "share":
      return { share: token.share };
    case "separator":
      return {};
    default:
      return { modifiers: [token] };
  }
}

/** True when `token` belongs to the next food. `nextToken` is the first name or amount after it. */
function startsNextFood(
  phrase: Phrase,
  token: Token,
  nextToken: Token | undefined,
  hasTrailingAmounts: boolean,
): boolean {
  // Calories end a food, except in the singular of "a Quaker 90 calorie bar".
  const followsCalories = !isFragment(phrase) && /(cals?|calories)$/.test(phrase.text);
  if (token.type === "name") return phrase.head !== null || followsCalories;
  if (token.type === "nutrient") return token.key in phrase.statedNutrients;
  if (token.type !== "amount") {
    const completesCount = token.type === "unit" && phrase.amount?.unit === null;
    const followsNegatedFood = phrase.link === "negation" && phrase.head !== null;
    if (token.type === "word" && (followsCalories || followsNegatedFood)) return true;
    return phrase.head !== null && nextToken?.type === "name" && !completesCount;
  }
  // A company may precede the amount of its food: "Starbucks grande latte".
  const awaitsFood = isFragment({ ...phrase, modifiers: phrase.modifiers.filter(({ type }) => type !== "company") });
  if (awaitsFood || nextToken?.type !== "name" || token.text.startsWith("x ")) return false;

  // Each amount follows its food in "rice 100 g peas 50 g", but not in "toast 2 eggs milk 200 ml".
  const isCountOfNext = token.amount.unit === null && isPlural(nextToken.text);
  const canTrail = phrase.amount === null && !isCountOfNext && /^\d/.test(token.text) && !token.text.endsWith(" of");
  const suitsOnlyHead = phrase.head !== null && suitsOnlyFirst(token.amount, phrase.head, nextToken);
  return !(canTrail && (hasTrailingAmounts || suitsOnlyHead));
}

/** In "salmon 150 g rice" and "oats 50 g banana", the weight is that of the food that people more often weigh. */
function areAmountsTrailing(namesAndAmounts: Token[]): boolean {
  const [first, second] = namesAndAmounts;
  const last = namesAndAmounts.at(-1);
  if (last?.type !== "name") return true;
  if (first?.type !== "name" || second?.type !== "amount" || !isMeasuredAmount(second.amount)) return false;
  return isProtein(first) || (WHOLE_FRUITS.has(last.text) && first.category !== "fruit");
}

function groupSegment({ link, listDepth, tokens }: Segment): Phrase[] {
  const isNameOrAmount = ({ type }: Token): boolean => type === "name" || type === "amount";
  const namesAndAmounts = tokens.filter(isNameOrAmount);
  const hasTrailingAmounts = areAmountsTrailing(namesAndAmounts);

  const phrases: Phrase[] = [];
  let phrase = createPhrase(link, { listDepth });
  let lookaheadIndex = 0;
  for (const [index, token] of tokens.entries()) {
    const countsUnknownFood =
      phrase.head !== null && token.type === "amount" && /^\d+$/.test(token.text) && tokens[index + 1]?.type === "word";
    if (isNameOrAmount(token)) lookaheadIndex += 1;
    const nextToken = namesAndAmounts[lookaheadIndex];
    const isTooLong = phrase.text.length > MAX_PHRASE_LENGTH;
    if (isTooLong || countsUnknownFood || startsNextFood(phrase, token, nextToken, hasTrailingAmounts)) {
      phrases.push(phrase);
      phrase = createPhrase("adjacent", { listDepth });
    }
    // Without a count, "apple slices" says how the food was cut, not how much there was.
    const isShape = token.type === "unit" && isPlural(token.text) && !phrase.amount && nextToken?.type !== "amount";
    const fields = isShape ? {} : readFields(token, phrase);
    phrase = mergePhrases(phrase, createPhrase("adjacent", { text: token.text, ...fields }));
  }
  return [...phrases, phrase];
}

/** Groups `tokens` into phrases of at most one name, each with the amount and the words next to it. */
export function groupTokens(tokens: Token[]): Phrase[] {
  return splitSegments(tokens).flatMap(groupSegment);
}
