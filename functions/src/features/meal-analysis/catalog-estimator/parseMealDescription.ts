import { type FoodAmount, isMeasuredAmount, parseFoodQuery } from "@steadyplate/food-catalog";

import { type Token, tokenizeDescription } from "./tokenizeDescription";
import { ACCOMPANIMENT_WORDS, NEGATION_PATTERN, PREPARATION_WORDS } from "./vocabulary";

export interface FoodPhrase {
  /** The phrase as written, in lowercase. */
  text: string;
  /** Empty for an amount that belongs to no food. */
  foodName: string;
  amount: FoodAmount | null;
  /** The words between the previous phrase and this one. */
  separators: string[];
}

const CONDIMENT_PATTERN = /^(milk|cream|sugar|butter|cheese|mayo|ketchup|sauce|dressing|onions?|pickles?)$/;

function createPhrase(tokens: Token[], separators: string[]): FoodPhrase {
  const text = tokens.map(token => token.text).join(" ");
  const foodName = tokens.find(token => token.type === "name")?.text ?? "";
  const amount = tokens.find(token => token.type === "amount")?.amount ?? null;
  // A count's unit may be implied or follow the name: "rice 150", "3 bacon slices".
  const query = amount?.unit === null && foodName !== "" ? parseFoodQuery(text) : null;
  return { text, separators, ...(query?.amount ? query : { foodName, amount }) };
}

/** True when the tokens up to the next separator have the form "yogurt 150 g cherries 100 g". */
function hasTrailingAmounts(tokens: Token[]): boolean {
  const separatorIndex = tokens.findIndex(token => token.type === "separator");
  return tokens.at(separatorIndex === -1 ? -1 : separatorIndex - 1)?.type === "amount";
}

/** Pairs each name with the amount next to it. */
function groupTokens(tokens: Token[]): FoodPhrase[] {
  const remainingTokens = [...tokens];
  const phrases: FoodPhrase[] = [];
  for (;;) {
    const separatorCount = remainingTokens.findIndex(token => token.type !== "separator");
    if (separatorCount === -1) return phrases;
    const separators = remainingTokens.splice(0, separatorCount).map(token => token.text);

    const [first, second] = remainingTokens;
    const isPair =
      first?.type === "amount"
        ? second?.type === "name"
        : second?.type === "amount" && hasTrailingAmounts(remainingTokens);
    phrases.push(createPhrase(remainingTokens.splice(0, isPair ? 2 : 1), separators));
  }
}

function removeNegatedPhrases(phrases: FoodPhrase[]): FoodPhrase[] {
  let isNegated = false;
  return phrases.flatMap(phrase => {
    const separatorText = phrase.separators.join(" ");
    // In "without milk and sugar" the negation covers both; in "without milk and toast" it does not.
    const continuesList =
      /^n?or$/.test(separatorText) || (separatorText === "and" && CONDIMENT_PATTERN.test(phrase.text));
    isNegated = NEGATION_PATTERN.test(separatorText) || (isNegated && continuesList);
    if (!isNegated) return [phrase];

    // The weight in "chicken without skin 200 g" is the chicken's.
    const hasTrailingAmount =
      phrase.amount !== null && phrase.foodName !== "" && phrase.text.startsWith(phrase.foodName);
    return hasTrailingAmount ? [{ ...phrase, foodName: "" }] : [];
  });
}

/** True for an amount that is only grammar when no food follows it, as in "a quick lunch" or "a bowl with". */
function isIndefiniteAmount({ text, amount }: FoodPhrase): boolean {
  return (
    amount !== null && !isMeasuredAmount(amount) && /^(an?|some|another|small|little|big|large)\b(?!.* of$)/.test(text)
  );
}

/** Returns `previous` completed by `fragment`, which names no food, or null when the two conflict. */
function mergeFragment(previous: FoodPhrase, fragment: FoodPhrase): FoodPhrase | null {
  const merged = {
    ...previous,
    text: `${previous.text} ${fragment.text}`,
    foodName: `${fragment.foodName} ${previous.foodName}`.trim(),
  };
  if (fragment.amount === null) return merged;
  const multiplier = fragment.separators.includes("each") ? (previous.amount?.quantity ?? 1) : 1;
  const amount = { ...fragment.amount, quantity: fragment.amount.quantity * multiplier };
  const isMorePrecise = !previous.amount || (isMeasuredAmount(amount) && !isMeasuredAmount(previous.amount));
  return isMorePrecise || previous.amount?.isApproximate ? { ...merged, amount } : null;
}

/** Attaches each lone amount or preparation to the food before it: "rice, cooked, about 200 g". */
function attachFragments(phrases: FoodPhrase[]): FoodPhrase[] {
  const result: FoodPhrase[] = [];
  for (const phrase of phrases) {
    const isFragment = phrase.foodName.split(" ").every(word => word === "" || PREPARATION_WORDS.has(word));
    const previous = result.at(-1);
    if (!isFragment) {
      // A lone amount that no earlier food took belongs to this one: "200 g, chicken".
      const loneAmount = previous?.foodName === "" && phrase.amount === null ? result.pop() : undefined;
      result.push((loneAmount && mergeFragment(phrase, loneAmount)) ?? phrase);
      continue;
    }
    if (isIndefiniteAmount(phrase) && phrase.amount?.unit === null) continue;

    const merged = previous ? mergeFragment(previous, phrase) : null;
    if (merged) result[result.length - 1] = merged;
    else if (phrase.amount && !isIndefiniteAmount(phrase)) result.push({ ...phrase, foodName: "" });
  }
  return result;
}

export function isAccompaniment({ separators }: FoodPhrase): boolean {
  return separators.some(word => ACCOMPANIMENT_WORDS.has(word));
}

/** Returns the phrases of `description` that may name an eaten food, each with its amount. */
export function parseMealDescription(description: string): FoodPhrase[] {
  return attachFragments(removeNegatedPhrases(groupTokens(tokenizeDescription(description))));
}
