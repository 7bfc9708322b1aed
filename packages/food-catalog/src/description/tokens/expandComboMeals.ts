import type { FoodAmount, PortionSize } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { findName, isDrink, isKindOf, isSide } from "../names";
import type { ParseContext, Token } from "../types";

interface MealParts {
  side: string;
  drink: string;
  size?: PortionSize;
}

/** Entrees, and what a fast-food meal adds to them. The first match applies. */
const COMBO_MEALS = (
  [
    ["mcmuffin, mcgriddle, biscuit, croissanwich, breakfast sandwich, breakfast burrito", "hash brown", "coffee"],
    ["sub", "potato chips", "cola"],
    ["burrito, crunchwrap, chalupa, quesadilla", "taco", "cola"],
    [
      "sandwich, burger, cheeseburger, filet o fish, fried chicken, tenders, nuggets, mcnuggets, wings",
      "fries",
      "cola",
    ],
  ] as const
).map(([entrees, side, drink]) => ({ entrees: createNounList(entrees), side, drink }));

const KIDS_MEAL: MealParts = { side: "fries", drink: "apple juice", size: "mini" };
const COMMA: Token = { type: "separator", text: ",", link: "comma" };
/** A side or drink within this many tokens after "meal" replaces the usual one. */
const CHOICE_TOKEN_COUNT = 7;

export function isComboWord(tokens: Token[], index: number): boolean {
  return /^(meal|combo)s?$/.test(tokens[index]?.text ?? "") && !/^(deal|prep)/.test(tokens[index + 1]?.text ?? "");
}

/** Returns the parts of the meal that the token at `index` and the entree before it name. */
function findMealParts(tokens: Token[], index: number): MealParts | undefined {
  const entree = tokens[index - 1];
  if (entree?.type !== "name" || !/(meal|combo)s?$/.test(tokens[index]?.text ?? "")) return undefined;
  const isKidsMeal = /^(happy|kids) /.test(tokens[index]?.text ?? "");
  if (!isKidsMeal && !isComboWord(tokens, index)) return undefined;
  const meal = COMBO_MEALS.find(({ entrees }) => isKindOf(entree, entrees) || entrees.has(entree.category ?? ""));
  return meal && isKidsMeal ? KIDS_MEAL : meal;
}

function getCount(token: Token | undefined): FoodAmount | undefined {
  return token?.type === "amount" && token.amount.unit === null ? token.amount : undefined;
}

/** Returns the usual side and drink, except those that `nextTokens` replace. Stated calories replace both. */
function listUsualParts({ side, drink }: MealParts, nextTokens: Token[]): string[] {
  if (nextTokens.find(({ type }) => type !== "separator")?.type === "nutrient") return [];
  const hasSide = nextTokens.some(token => token.type === "name" && (isSide(token) || token.text.startsWith(side)));
  const hasDrink = nextTokens.some(token =>
    token.type === "name" ? isDrink(token) || token.text.endsWith("milk") : token.text.endsWith("drink"),
  );
  return [hasSide ? [] : side, hasDrink ? [] : drink].flat();
}

/** Adds the side and drink of "2 large Big Mac meals". The size is theirs, not the entree's. */
export function expandComboMeals(tokens: Token[], context: ParseContext): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (token.type === "amount" && findMealParts(tokens, index + 2))
      return [{ ...token, amount: { ...token.amount, size: undefined } }];
    const parts = findMealParts(tokens, index);
    if (parts === undefined) return [token];

    const count = getCount(tokens[index - 2]);
    // The count of "10 nugget meal" is not that of meals.
    const quantity = token.text.endsWith("s") ? (count?.quantity ?? 1) : 1;
    const size = parts.size ?? count?.size ?? getCount(tokens[index + 1])?.size;
    const amountToken: Token = { type: "amount", text: `${quantity}`, amount: { quantity, unit: "serving", size } };
    const names = listUsualParts(parts, tokens.slice(index + 1, index + 1 + CHOICE_TOKEN_COUNT)).flatMap(
      text => findName(context, text) ?? [],
    );
    return [...names.flatMap(name => [COMMA, amountToken, name]), COMMA];
  });
}
