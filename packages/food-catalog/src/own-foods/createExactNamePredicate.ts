import { parseFoodQuery } from "../amounts";
import { extractTerms } from "../text/tokenize";

/**
 * Creates a predicate that is true when `query`, with or without its amount, is a food's whole name. It is false for a
 * food that merely contains the words, as "Cheese pizza" does for "cheese".
 */
export function createExactNamePredicate(query: string): (food: { name: string }) => boolean {
  const queryTerms = extractTerms(query);
  const requiredTerms = extractTerms(parseFoodQuery(query).foodName);
  return ({ name }) => {
    const nameTerms = extractTerms(name);
    return nameTerms.every(term => queryTerms.includes(term)) && requiredTerms.every(term => nameTerms.includes(term));
  };
}
