import type { FoodAmount } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { findName, isDrink, isKindOf, isSide } from "../names";
import type { NameToken, ParseContext, Token } from "../types";

/** Entrees, and the side and drink that a fast-food meal adds to them. The first match applies. */
const COMBO_MEALS = (
  [
    ["mcmuffin, mcgriddle, biscuit, croissanwich, breakfast sandwich", "hash brown", "coffee"],
    ["sub", "potato chips", "cola"],
    ["burrito, crunchwrap, chalupa, quesadilla", "taco", "cola"],
    ["sandwich, burger, cheeseburger, filet o fish, fried chicken, tenders, nuggets, wings", "fries", "cola"],
  ] as const
).map(([entrees, side, drink]) => ({ entrees: createNounList(entrees), side, drink }));

const KIDS_MEALS = createNounList("happy meal, kids meal");
const COMMA: Token = { type: "separator", text: ",", link: "comma" };
/** A side or drink within this many tokens after "meal" replaces the usual one. */
const CHOICE_TOKEN_COUNT = 7;

function findComboMeal(entree: Token | undefined): (typeof COMBO_MEALS)[number] | undefined {
  if (entree?.type !== "name") return undefined;
  return COMBO_MEALS.find(({ entrees }) => isKindOf(entree, entrees) || entrees.has(entree.category ?? ""));
}

export function isComboWord(tokens: Token[], index: number): boolean {
  return /^(meal|combo)s?$/.test(tokens[index]?.text ?? "") && !/^(deal|prep)/.test(tokens[index + 1]?.text ?? "");
}

function getCount(token: Token | undefined): FoodAmount | undefined {
  return token?.type === "amount" && token.amount.unit === null ? token.amount : undefined;
}

/** Returns the side and drink of the meal whose last word is at `index`, except those that the text chooses. */
function listMealParts(tokens: Token[], index: number, context: ParseContext): NameToken[] | null {
  const meal = isComboWord(tokens, index) && findComboMeal(tokens[index - 1]);
  if (!meal) return null;
  const choices = tokens.slice(index + 1, index + 1 + CHOICE_TOKEN_COUNT);
  const hasSide = choices.some(token => token.type === "name" && (isSide(token) || token.text.startsWith(meal.side)));
  const hasDrink = choices.some(token => (token.type === "name" ? isDrink(token) : token.text === "drink"));
  return [hasSide ? [] : meal.side, hasDrink ? [] : meal.drink].flat().flatMap(text => findName(context, text) ?? []);
}

/** Adds the side and drink of "2 large Big Mac meals". Its size is theirs, and a kids' meal includes its entree. */
export function expandComboMeals(tokens: Token[], context: ParseContext): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (KIDS_MEALS.has(tokens[index + 1]?.text ?? "") && findComboMeal(token)) return [];
    if (token.type === "amount" && listMealParts(tokens, index + 2, context))
      return [{ ...token, amount: { ...token.amount, size: undefined } }];
    const parts = listMealParts(tokens, index, context);
    if (parts === null) return [token];

    const count = getCount(tokens[index - 2]);
    // The count of "10 nugget meal" is not that of meals.
    const quantity = token.text.endsWith("s") ? (count?.quantity ?? 1) : 1;
    const size = count?.size ?? getCount(tokens[index + 1])?.size;
    const amount: FoodAmount = { quantity, unit: "serving", size };
    return [...parts.flatMap((name): Token[] => [COMMA, { type: "amount", text: `${quantity}`, amount }, name]), COMMA];
  });
}
