import { resolvePortion } from "../../amounts/resolvePortion";
import { isMeasuredAmount } from "../../amounts/units";
import { hasCategory, isDrink, isKindOf, isProtein, isSide } from "../names";
import type { NameToken, Phrase } from "../types";
import { ADDITION_WEIGHTS, type AdditionWeights, GARNISH_WEIGHT } from "../words/additionWeights";

/** A larger count is of small items, such as crackers, that share one serving of a topping. */
const MAX_TOPPED_ITEM_COUNT = 4;
const MAX_FAT_GRAMS = 7;
const COOKING_FAT_RATIO = 0.03;

function findWeights(main: NameToken): AdditionWeights | undefined {
  return ADDITION_WEIGHTS.find(({ mainFoods }) => isKindOf(main, mainFoods) || mainFoods.has(main.category ?? ""));
}

function findUsualGrams(main: NameToken, addition: NameToken): number | undefined {
  return [...(findWeights(main)?.gramsByNoun ?? []), GARNISH_WEIGHT].find(([nouns]) => isKindOf(addition, nouns))?.[1];
}

export function isUsualAddition(main: NameToken, addition: NameToken): boolean {
  return findUsualGrams(main, addition) !== undefined;
}

function findCappedGrams(main: NameToken, addition: NameToken): number | undefined {
  const maxGrams =
    addition.category && { fat: MAX_FAT_GRAMS, ...findWeights(main)?.maxGramsByCategory }[addition.category];
  if (!maxGrams || isSide(addition)) return undefined;
  return Math.min(resolvePortion(null, addition.food).grams, maxGrams);
}

/** Returns the weight of the fat that a measured vegetable, egg, meat or fish was cooked in. */
function findCookingFatGrams({ head, amount }: Phrase, addition: NameToken): number | undefined {
  if (!head || !amount || !isMeasuredAmount(amount) || addition.category !== "fat") return undefined;
  if (!isProtein(head) && !hasCategory(head, ["vegetable", "legume", "egg"])) return undefined;
  return Math.min(MAX_FAT_GRAMS, resolvePortion(amount, head.food).grams * COOKING_FAT_RATIO);
}

/** Gives an addition without an amount the weight that is usual on or in `main`, for each item of `main`. */
export function applyAdditionWeight(main: Phrase, addition: Phrase): Phrase {
  const sharedAddition = { ...addition, share: Math.min(main.share, addition.share) };
  if (!main.head || !addition.head || addition.amount !== null) return sharedAddition;

  const grams =
    findCookingFatGrams(main, addition.head) ??
    findUsualGrams(main.head, addition.head) ??
    findCappedGrams(main.head, addition.head);
  const { quantity = 1, unit = null } = main.amount ?? {};
  if (unit === "serving" && grams === undefined) return { ...sharedAddition, amount: main.amount };
  const isItemUnit = [null, "slice", "mug", "bowl", "serving"].includes(unit) || (unit === "cup" && isDrink(main.head));
  // The slices of "2 slices of ham on bread" share the bread.
  const isCount =
    isItemUnit && quantity <= MAX_TOPPED_ITEM_COUNT && !(unit === "slice" && addition.head.category === "bread");
  const itemCount = isCount && !hasCategory(main.head, ["egg", "cereal"]) ? quantity : 1;
  return { ...sharedAddition, impliedGrams: grams && grams * itemCount };
}
