import { isMeasuredAmount, isStandardAmount } from "../../amounts/units";
import type { Link, Phrase } from "../types";
import { isArticle, isFragment, mergePhrases } from "./phrase";

/** Links after which a fragment is about the previous food, if that food can take it. */
const BACKWARD_LINKS: Link[] = ["comma", "contents", "filler", "adjacent", "negation"];
const FORWARD_LINKS: Link[] = ["comma", "contents", "filler", "adjacent", "and", "or"];

/** True for an article that is only grammar, as in "a quick lunch". */
function isBareArticle({ amount, text }: Phrase): boolean {
  return (
    (isArticle(amount) && /^(an?|another)\b(?! (tall|grande|venti|small|medium|large)$)/.test(text)) ||
    text.startsWith("some")
  );
}

/** True for "ate half" and "had 3 slices", which `selectEatenFoods` applies. */
export function isEatenAmount(phrase: Phrase): boolean {
  const { link, amount } = phrase;
  return (
    ["eaten", "uneaten", "correction", "repetition"].includes(link) &&
    isFragment(phrase) &&
    amount !== null &&
    (link === "repetition" || !isBareArticle(phrase))
  );
}

function canCompletePrevious(previous: Phrase, fragment: Phrase): boolean {
  const { amount, link, text } = fragment;
  if (amount === null) return true;
  if (previous.amount !== null && isMeasuredAmount(previous.amount)) return false;
  if (isMeasuredAmount(amount)) return true;
  // "Soup in a mug" gives the amount; "fries off his plate" does not.
  const isLinked =
    link === "filler"
      ? /\d/.test(text) || amount.quantity > 1 || amount.size !== undefined
      : link !== "and" && link !== "clause";
  const hasUnit = previous.amount?.unit && !previous.amount.isApproximate;
  return isLinked && !isBareArticle(fragment) && !hasUnit && !/ of\b/.test(text);
}

/** True for the start of a phrase that a comma or another word interrupts: "a cup of cooked, diced beef". */
function canStartNext(fragment: Phrase, next: Phrase): boolean {
  if (fragment.link === "negation" || !FORWARD_LINKS.includes(next.link)) return false;
  if (/^an?$/.test(fragment.text) && next.link === "contents") return false;
  const hasOwnQuantity = next.amount !== null && /^(an?\b|\d|some\b)/.test(next.text);
  return fragment.amount === null || !hasOwnQuantity || isFragment(next);
}

function findDirection(fragment: Phrase, previous?: Phrase, next?: Phrase): "previous" | "next" | null {
  const canStart = next !== undefined && canStartNext(fragment, next);
  if (previous === undefined || !canCompletePrevious(previous, fragment)) return canStart ? "next" : null;
  const refersBack =
    fragment.amount === null || (BACKWARD_LINKS.includes(fragment.link) && !/ of\b/.test(fragment.text));
  return canStart && !refersBack ? "next" : "previous";
}

/** A trailing ", shared" says the same as ", ate half". */
function convertLoneShare(phrase: Phrase): Phrase {
  const isLoneShare = isFragment(phrase) && phrase.text === "shared" && phrase.link === "comma";
  return isLoneShare ? { ...phrase, link: "eaten", amount: { quantity: phrase.share, unit: null }, share: 1 } : phrase;
}

/** Attaches each lone amount, number or preparation to its food: "rice, cooked, about 200 g". */
export function attachFragments(phrases: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  let prefix: Phrase | null = null;
  for (const [index, current] of phrases.entries()) {
    const phrase: Phrase = prefix ? mergePhrases(prefix, current) : convertLoneShare(current);
    const previous = result.at(-1);
    const direction = isFragment(phrase) ? findDirection(phrase, previous, phrases[index + 1]) : null;
    const startsWeighedFood = direction === "next" && phrase.amount !== null && isStandardAmount(phrase.amount);
    prefix = null;

    if (!isFragment(phrase) || (previous && isEatenAmount(phrase) && !startsWeighedFood)) result.push(phrase);
    else if (direction === "next") prefix = phrase;
    else if (previous && direction === "previous") {
      // The words of "without crust 200 g" and "for a sweet treat" do not describe the food.
      const modifiers = ["negation", "filler", "clause", "eaten"].includes(phrase.link) ? [] : phrase.modifiers;
      result.splice(-1, 1, mergePhrases(previous, { ...phrase, modifiers }));
    } else if (/\d/.test(phrase.text)) result.push(phrase);
  }
  return result;
}
