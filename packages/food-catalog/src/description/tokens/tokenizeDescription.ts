import { findName, isPlural, isProtein } from "../names";
import type { ParseContext, Token } from "../types";
import { findWordRole, FLAVOR_SUFFIXES, MEAL_HEADINGS, MEAL_NOUNS, NON_FOOD_SUFFIXES } from "../words/grammarWords";
import { correctSpelling } from "./correctSpelling";
import { expandComboMeals } from "./expandComboMeals";
import { markCompaniesAsFoods } from "./markCompaniesAsFoods";
import { markLongNames } from "./markLongNames";
import { markAmounts, markNutrients, markShares } from "./markNumbers";
import { markOwnFoods } from "./markOwnFoods";
import { markSingleWords } from "./markSingleWords";
import { markSources } from "./markSources";
import { splitDescription } from "./splitDescription";

function markPunctuation(token: Token): Token {
  if (token.text === "®") return { type: "company", text: "" };
  const link = /^[.,:()]$/.test(token.text) ? findWordRole(token.text) : undefined;
  return link === "comma" || link === "clause" || link === "contents"
    ? { type: "separator", text: token.text, link }
    : token;
}

function endsPhrase(token: Token | undefined): boolean {
  if (token?.type !== "word") return token === undefined || token.type === "separator";
  return ["filler", "clause"].includes(findWordRole(token.text) ?? "");
}

/** Turns the food in "cheese flavored" into a flavor, and removes the one in "burger van". */
function applySuffixes(tokens: Token[], context: ParseContext): Token[] {
  const result: Token[] = [];
  tokens.forEach((token, index) => {
    const hasSuffix = FLAVOR_SUFFIXES.has(token.text) && !/^(with|in)$/.test(tokens[index + 1]?.text ?? "");
    // At the end of a clause the flavor describes no following food: "for its chocolate flavor".
    const isFlavor = hasSuffix && !endsPhrase(tokens[index + 1]);
    // A participle there describes the food before it: "donut glazed".
    const hidesFood = hasSuffix && (isFlavor || /^(flavo|style|based)/.test(token.text));
    const isNonFood = NON_FOOD_SUFFIXES.has(token.text) && tokens[index + 1]?.text !== "like";
    const previous = hidesFood || isNonFood ? result.at(-1) : undefined;
    const isOpenWord = previous?.type === "word" && !findWordRole(previous.text);
    const name = isOpenWord ? findName(context, previous.text) : previous;
    if (name?.type !== "name") result.push(token);
    else
      result.splice(-1, 1, isFlavor ? { ...name, isFlavor } : { type: "separator", text: name.text, link: "filler" });
  });
  return result;
}

function isIgnored({ type, text }: Token): boolean {
  return type === "word" && findWordRole(text) === "ignored";
}

/** In "lunch 600 cal", the meal is the unknown food that the calories belong to. */
function markMealAsFood(token: Token, index: number, tokens: Token[]): Token {
  if (!MEAL_NOUNS.has(token.text) || tokens[index - 1]?.text === "for" || tokens[index - 1]?.type === "name")
    return token;
  const nextToken = tokens.slice(index + 1, index + 4).find(({ type }) => type !== "separator");
  const hasCalories = tokens[index - 1]?.type === "nutrient" || nextToken?.type === "nutrient";
  return hasCalories ? { type: "word", text: token.text } : token;
}

/** A "pork bowl" is a dish on rice, not a bowl of pork. */
function markRiceBowls(tokens: Token[], context: ParseContext): Token[] {
  return tokens.map((token, index) => {
    const previous = tokens[index - 1];
    const isBowl = token.type === "unit" && token.unit === "bowl";
    const followsProtein = previous?.type === "name" && (isProtein(previous) || previous.category === "legume");
    return (isBowl && followsProtein && !isPlural(previous.text) && findName(context, "rice bowl")) || token;
  });
}

function removeMealHeadings(tokens: Token[]): Token[] {
  if (tokens.filter(({ type }) => type === "name").length <= 2) return tokens;
  return tokens.map(token =>
    token.type === "name" && token.category === "mainDish" && MEAL_HEADINGS.has(token.text)
      ? { type: "separator", text: token.text, link: "clause" }
      : token,
  );
}

/** Splits `description` into tokens. Each step classifies only words that the earlier steps left. */
export function tokenizeDescription(description: string, context: ParseContext): Token[] {
  let tokens = splitDescription(description).map((text): Token => ({ type: "word", text }));
  tokens = markOwnFoods(tokens, context.ownFoods).map(markPunctuation);
  tokens = markSources(markShares(markNutrients(tokens, context)));
  tokens = correctSpelling(tokens, context.catalog);
  tokens = markLongNames(tokens, context);
  tokens = applySuffixes(tokens, context).filter(token => !isIgnored(token));
  tokens = markAmounts(tokens);
  tokens = markRiceBowls(markSingleWords(tokens, context), context);
  tokens = expandComboMeals(markCompaniesAsFoods(tokens, context), context);
  return removeMealHeadings(tokens).map(markMealAsFood);
}
