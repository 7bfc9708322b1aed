import { extractTerms } from "../../text/tokenize";
import { createName, isFlavoredBrand } from "../names";
import { hasUnrequestedForm } from "../phrases/refineFood";
import type { NameToken, ParseContext } from "../types";
import type { ParsedLine } from "./parseLine";

const LINK_PATTERN = /[,:&+]|\b(and|with|w|on|no|or)\b/i;

/** True for "whole wheat" and "Whole wheat bread". */
function isShortFormOf(text: string, name: string): boolean {
  const [typedTerms, nameTerms] = [extractTerms(text), extractTerms(name)];
  return typedTerms[0] === nameTerms[0] && typedTerms.every(term => nameTerms.includes(term));
}

/**
 * Returns the common food whose name has the words of `line` in another order, or has a word that is otherwise
 * grammar: "Quesadilla Chicken", "Pork Chop Smothered".
 */
export function findReorderedName(line: ParsedLine, context: ParseContext): NameToken | null {
  const tokens = line.nameTokens;
  const names = tokens.filter(token => token.type === "name");
  const text = (names.length === 0 ? line.name.replace(`(${line.maker})`, "") : line.name).toLowerCase();
  const isPlainName = names.length === 1 && tokens.every(({ type }) => type !== "separator" && type !== "word");
  if (!line.isCapitalized || isPlainName || names.some(isFlavoredBrand) || LINK_PATTERN.test(text)) return null;

  const match = context.catalog.matchFood(text, context);
  if (match === null || match.unmatchedWords.length > 0 || hasUnrequestedForm(match.food, text)) return null;
  const { name } = match.food;
  // A dish can have every food of a list: "Eggs Bacon".
  const isOneFood = !LINK_PATTERN.test(name) && context.catalog.findFoodByName(name)?.isCommon;
  const isCertain = match.isConfident || (names.length === 0 && isShortFormOf(text, name));
  return isOneFood && isCertain ? createName(name.toLowerCase(), match.food) : null;
}
