import { type FoodAmount, isMeasuredAmount } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { getHeadNoun } from "../names";
import type { Phrase } from "../types";
import { INHERENT_PARTS } from "../words/foodNouns";
import { isEatenAmount } from "./attachFragments";
import { getTypedName, hasLeadingAmount, isArticle, isFragment, mergeNeighbors, mergePhrases } from "./phrase";

const CONDIMENTS = createNounList("milk, cream, sugar, butter, cheese, mayo, ketchup, sauce, dressing, onion, pickle");

/** In "without milk and sugar" the negation covers both foods; in "without milk and toast" it does not. */
function continuesNegation({ link, head, amount }: Phrase): boolean {
  return link === "or" || (link === "and" && amount === null && head !== null && CONDIMENTS.has(head.text));
}

/** True for "no bake cheesecake" and "no foam latte", in which the food itself is not negated. */
function negatesModifier({ head, text, modifiers: [modifier] }: Phrase): boolean {
  if (head === null || modifier === undefined || !text.startsWith(modifier.text)) return false;
  return modifier.type === "word" || /^(crust|skin|foam|pulp|coating|breading|spread)$/.test(modifier.text);
}

/** The "skin" of "no skin thighs" must not select the variety with skin. */
function removeNegatedPart(phrase: Phrase): Phrase {
  const [modifier, ...modifiers] = phrase.modifiers;
  const isPart = modifier !== undefined && (modifier.type === "descriptor" || INHERENT_PARTS.has(modifier.text));
  return phrase.link === "negation" && isPart ? { ...phrase, modifiers } : phrase;
}

function removeNegatedFoods(phrases: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  let isNegated = false;
  for (const [index, phrase] of phrases.entries()) {
    const { head, link, text } = phrase;
    // With no food before it, a negated food is left out of the next one: "no bun burger".
    const leadingName = result.length === 0 && link === "adjacent" ? phrases[index - 1]?.head : null;

    isNegated = (link === "negation" && !negatesModifier(phrase)) || (isNegated && continuesNegation(phrase));
    const previous = result.at(-1);
    if (!isNegated) result.push(leadingName ? { ...phrase, omittedNames: [leadingName] } : removeNegatedPart(phrase));
    else if (previous) {
      // The numbers that follow "burger no cheese" are the burger's.
      const amount = head && text.startsWith(head.text) ? phrase.amount : null;
      const merged = mergePhrases(previous, { ...phrase, text: "", head: null, modifiers: [], amount });
      result.splice(-1, 1, { ...merged, omittedNames: previous.omittedNames.concat(head ?? []) });
    }
  }
  return result;
}

/** Keeps one food of "chicken or turkey". In "chicken or turkey soup" the second has the noun that both share. */
function selectAlternative(first: Phrase, second: Phrase): Phrase | null {
  if (second.link !== "or" || !first.head || !second.head) return null;
  const hasSharedNoun =
    !hasLeadingAmount(second) && getTypedName(second).includes(" ") && !first.head.text.includes(" ");
  const { amount, statedNutrients } = mergePhrases(first, { ...second, amount: first.amount ? null : second.amount });
  const warning = `Counted one of “${first.head.text}” and “${second.head.text}”.`;
  return { ...(hasSharedNoun ? second : first), link: first.link, amount, statedNutrients, warning };
}

/** Replaces the food that a speaker takes back: "a tea, no wait, a latte". */
function applyCorrection(first: Phrase, second: Phrase): Phrase | null {
  if (second.link !== "correction" || isFragment(second)) return null;
  return { ...second, link: first.link, amount: second.amount ?? first.amount };
}

/** Returns the fraction that "ate half" or "left the fries" says was eaten, or null for any other amount. */
function readShare({ link, amount }: Phrase): number | null {
  const isFraction = amount !== null && (amount.unit === null || amount.unit === "serving") && amount.quantity < 1;
  if (link === "uneaten") return isFraction ? 1 - amount.quantity : amount === null ? 0 : 0.75;
  return isFraction ? amount.quantity : null;
}

/** Returns the amount of `served` after "I mean 3" or "then 2 more", which count in its unit, or after "ate 3". */
function reviseAmount({ amount }: Phrase, { link, amount: count }: Phrase): FoodAmount | null {
  if (link === "eaten" || count === null || count.unit !== null) return count;
  const served = amount ?? { quantity: 1, unit: null };
  const itemQuantity = isMeasuredAmount(served) && link === "repetition" ? served.quantity : 1;
  return { ...served, quantity: count.quantity * itemQuantity + (link === "repetition" ? served.quantity : 0) };
}

function applyEatenAmount(served: Phrase, eaten: Phrase): Phrase {
  const share = readShare(eaten);
  return share === null ? { ...served, amount: reviseAmount(served, eaten), share: 1 } : { ...served, share };
}

/** True when `eaten` says how much of `served` was eaten: "ordered a pizza and had 2 slices of pizza". */
function revisesAmount(served: Phrase, eaten: Phrase): boolean {
  if (eaten.link === "uneaten") return true;
  if (eaten.link !== "eaten" || eaten.amount === null) return false;
  const countsParts = isArticle(served.amount) && eaten.amount.unit !== null;
  return served.amount === null || readShare(eaten) !== null || countsParts;
}

/** Applies each later statement of how much was eaten. A fraction that names no food covers the meal so far. */
function applyEatenAmounts(phrases: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  const indexesByNoun = new Map<string, number>();
  let mealStartIndex = 0;
  let mainIndex = 0;
  for (const phrase of phrases) {
    const noun = getHeadNoun(phrase.head?.text ?? phrase.text);
    const servedIndex = isEatenAmount(phrase) ? mainIndex : (indexesByNoun.get(noun) ?? -1);
    const [served, main] = [result[servedIndex], result[mainIndex]];

    if (isEatenAmount(phrase) && readShare(phrase) !== null) {
      if (mealStartIndex === result.length) mealStartIndex = mainIndex;
      result.push(...result.splice(mealStartIndex).map(food => applyEatenAmount(food, phrase)));
      mealStartIndex = result.length;
    } else if (served && (isEatenAmount(phrase) || revisesAmount(served, phrase))) {
      result[servedIndex] = applyEatenAmount(served, phrase);
    } else if (phrase.link !== "uneaten" || phrase.amount !== null) {
      if (phrase.link !== "with") mainIndex = result.length;
      indexesByNoun.set(noun, result.length);
      result.push(phrase);
    } else if (main && phrase.head) {
      result[mainIndex] = { ...main, omittedNames: [...main.omittedNames, phrase.head] };
    }
  }
  return result.filter(({ share, amount }) => share > 0 && amount?.quantity !== 0);
}

/** Removes the foods that were not eaten, and sets the share of those that were partly eaten. */
export function selectEatenFoods(phrases: Phrase[]): Phrase[] {
  const servedFoods = removeNegatedFoods(mergeNeighbors(phrases, applyCorrection));
  return applyEatenAmounts(mergeNeighbors(servedFoods, selectAlternative));
}
