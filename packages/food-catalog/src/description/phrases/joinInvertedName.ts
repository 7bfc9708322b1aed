import { extractTerms } from "../../text/tokenize";
import { createWordList } from "../../text/wordList";
import { createName } from "../names";
import type { NameToken, ParseContext, Phrase } from "../types";
import { getTypedName, isFragment, isWeighed, mergePhrases } from "./phrase";

/** Nouns that start an inverted name. "Bread" and "yogurt" more often start a list: "60 g bread, cheese". */
const LEADING_NOUNS = createWordList(`cheese, fish, nuts, seeds, oil, soup, sauce, gravy, salad dressing, candies,
  syrups, cookies, pie, strudel, puddings, beans, peppers, squash, pickles, sausage, bologna, frankfurter`);
const MAX_PHRASE_COUNT = 6;

function isQualifier({ link, amount, head }: Phrase): boolean {
  const isSeparateFood = head !== null && (head.category === null || head.text === "milk");
  return amount === null && ["comma", "adjacent", "negation"].includes(link) && !isSeparateFood;
}

/** Returns the food that matches every word of `text`, unless its name has a term that `text` lacks. */
function findFullMatch(text: string, context: ParseContext): NameToken | null {
  const match = context.catalog.matchFood(text, context);
  if (match === null || match.unmatchedWords.length > 0) return null;
  const typedTerms = extractTerms(text);
  return extractTerms(match.food.name).every(term => typedTerms.includes(term)) ? createName(text, match.food) : null;
}

/** Reads a description that is one amount and one name in a food database's word order: "4 oz fish, tilapia, raw". */
export function joinInvertedName(phrases: Phrase[], context: ParseContext): Phrase[] {
  const [first, ...qualifiers] = phrases;
  if (!first?.head || !isWeighed(first) || !LEADING_NOUNS.has(first.head.text)) return phrases;
  const hasOnlyQualifiers = qualifiers[0]?.link === "comma" && qualifiers.every(isQualifier);
  if (!hasOnlyQualifiers || qualifiers.every(isFragment) || phrases.length > MAX_PHRASE_COUNT) return phrases;

  const namePhrases = phrases.filter(({ link }) => link !== "negation");
  const negatedPhrases = phrases.filter(({ link }) => link === "negation");
  const head = findFullMatch(namePhrases.map(getTypedName).reverse().join(" "), context);
  if (head === null || head.category !== first.head.category) return phrases;
  return [{ ...namePhrases.reduce(mergePhrases), head, modifiers: [] }, ...negatedPhrases];
}
