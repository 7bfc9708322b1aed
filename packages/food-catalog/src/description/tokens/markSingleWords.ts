import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { findUnit } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { findName, hasCategory, isKindOf, isPlural, isSide } from "../names";
import type { NameToken, ParseContext, Token, WordToken } from "../types";
import { CONTEXT_SENSES } from "../words/contextSenses";
import { COMPOUND_HEADS } from "../words/foodNouns";
import { ADJECTIVE_PATTERN, findWordRole, VERB_OR_ABSTRACT_PATTERN } from "../words/grammarWords";
import { addTypedText, readGrammar } from "./createTokens";

const CONTEXT_TOKEN_COUNT = 4;
const PUNCTUATION_PATTERN = /^[ -/:-@]*$/;
const WEDGE_CATEGORIES: FoodCategory[] = ["bread", "dairy", "dessert", "egg", "pizza", "salad"];
const WEDGE_NOUNS = createNounList("pie, quesadilla, quiche, sandwich");

function findNameInContext(context: ParseContext, tokens: Token[], index: number): NameToken | null {
  const text = tokens[index]?.text ?? "";
  const nearbyTokens = tokens.slice(Math.max(0, index - CONTEXT_TOKEN_COUNT), index + CONTEXT_TOKEN_COUNT + 1);
  const sense = CONTEXT_SENSES.find(
    ({ words, contextWords }) =>
      words.has(text) && nearbyTokens.some(token => token.text.split(" ").some(contextWords.has)),
  );
  const name = sense && findName({ ...context, region: sense.region }, sense.catalogName);
  return name ?? findName(context, text);
}

/** An English ending shows that a word names no food, so that no list needs to have it. */
function readUnknownWord(token: WordToken, previousToken: Token | undefined): Token[] {
  // The spelling correction may have split one typed word in two.
  if (token.typedText && previousToken?.type === "word" && previousToken.typedText === token.typedText) return [];
  const text = token.typedText ?? token.text;
  if (ADJECTIVE_PATTERN.test(text)) return [];
  return [VERB_OR_ABSTRACT_PATTERN.test(text) ? { type: "separator", text, link: "filler" } : { ...token, text }];
}

/** True when `name`, which is also a unit, is that unit: "lemon wedges", but not "chicken wedges" or "no cheese wedges". */
function isPieceOfAdjacentFood(name: NameToken, tokens: Token[], index: number, context: ParseContext): boolean {
  const isFood = (token?: Token): boolean =>
    token?.type === "name" || (token?.type === "word" && !findWordRole(token.text));
  const previous = tokens[index - 1];
  if (!isSide(name)) return isFood(previous) || isFood(tokens[index + 1]);

  const food = previous?.type === "word" ? findName(context, previous.text) : previous;
  if (food?.type === "name" && hasCategory(food, ["fruit", "vegetable"])) return !isPlural(food.text);
  if (findWordRole(tokens[index - 2]?.text ?? "") === "negation") return false;
  if (food?.type !== "name" || food.category === null) return isFood(previous);
  return hasCategory(food, WEDGE_CATEGORIES) || isKindOf(food, WEDGE_NOUNS);
}

/** Classifies each remaining word as grammar, a unit or a food. An unknown word keeps the type `word`. */
export function markSingleWords(tokens: Token[], context: ParseContext): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (token.type !== "word") return [token];
    const { text } = token;
    const unit = findUnit(text);
    const grammarTokens = unit === null ? readGrammar(text, tokens[index - 1]) : null;
    if (grammarTokens !== null) return grammarTokens;
    if (PUNCTUATION_PATTERN.test(text)) return [];

    const name = findNameInContext(context, tokens, index);
    const canBeUnit = unit !== null && !COMPOUND_HEADS.has(unit);
    if (canBeUnit && (name === null || isPieceOfAdjacentFood(name, tokens, index, context)))
      return [{ type: "unit", text, unit }];
    return name ? [addTypedText(name, [token])] : readUnknownWord(token, tokens[index - 1]);
  });
}
