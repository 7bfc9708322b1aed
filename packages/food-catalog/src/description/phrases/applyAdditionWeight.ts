import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { resolvePortion } from "../../amounts/resolvePortion";
import { isMeasuredAmount } from "../../amounts/units";
import { hasCategory, isCatalogFood, isDrink, isKindOf, isProtein, isSide } from "../names";
import type { NameToken, Phrase } from "../types";
import {
  ADDITION_WEIGHTS,
  type AdditionWeights,
  BREWED_DRINKS,
  GARNISH_WEIGHT,
  STARCHY_SIDES,
} from "../words/additionWeights";

/** A larger count is of small items, such as crackers, that share one serving of a topping. */
const MAX_TOPPED_ITEM_COUNT = 4;
const MAX_FAT_GRAMS = 7;
const COOKING_FAT_RATIO = 0.03;
const LITTLE_FACTOR = 0.6;
const DRINK_SERVING_GRAMS = 237;
const MIN_SERVING_COUNT = 0.5;
const MAX_SERVING_COUNT = 2;
const MAX_POURED_GRAMS = 45;
const DRESSED_CATEGORIES: FoodCategory[] = ["salad", "cereal", "grain"];
const POURED_CATEGORIES: FoodCategory[] = ["dairy", "coldDrink", "condiment", "sweet"];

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
  if (addition.category === null || isSide(addition) || isKindOf(addition, STARCHY_SIDES)) return undefined;
  const { maxGramsByNoun = [], maxGramsByCategory } = findWeights(main) ?? {};
  const maxGrams =
    maxGramsByNoun.find(([nouns]) => isKindOf(addition, nouns))?.[1] ??
    { fat: MAX_FAT_GRAMS, ...maxGramsByCategory }[addition.category];
  // A filling of sliced meat is a serving, not one slice.
  const { grams } = resolvePortion(isProtein(addition) ? { quantity: 1, unit: "serving" } : null, addition.food);
  return maxGrams && Math.min(grams, maxGrams);
}

/** True for cream, sugar, milk or a sauce, but not for a cookie or a side of cottage cheese. */
function isPoured(main: NameToken, addition: NameToken): boolean {
  const { food, category } = addition;
  if (!isCatalogFood(food) || food.countPortion !== null || !hasCategory(addition, POURED_CATEGORIES)) return false;
  const isSmallServing = resolvePortion(null, food).grams <= MAX_POURED_GRAMS;
  return category === "condiment" || isUsualAddition(main, addition) || isSmallServing;
}

/** Returns the number of servings of `main` when it is a drink, or a dish with a size or a volume, or else 1. */
function countServings({ amount }: Phrase, main: NameToken): number {
  const { grams } = resolvePortion(amount, main.food);
  if (isKindOf(main, BREWED_DRINKS)) return Math.max(1, grams / DRINK_SERVING_GRAMS);
  if (!hasCategory(main, DRESSED_CATEGORIES) || (amount?.unit !== "cup" && amount?.size === undefined)) return 1;
  // Milk fills the volume of a cereal, whatever its density.
  const isCerealVolume = main.category === "cereal" && amount.unit === "cup";
  const servingCount = isCerealVolume ? amount.quantity : grams / resolvePortion(null, main.food).grams;
  return Math.min(Math.max(servingCount, MIN_SERVING_COUNT), MAX_SERVING_COUNT);
}

/** Returns the weight of the fat that a measured vegetable, egg, meat or fish was cooked in. */
function findCookingFatGrams({ head, amount }: Phrase, addition: NameToken): number | undefined {
  if (!head || !amount || !isMeasuredAmount(amount) || addition.category !== "fat") return undefined;
  if (!isProtein(head) && !hasCategory(head, ["vegetable", "legume", "egg"])) return undefined;
  return Math.min(MAX_FAT_GRAMS, resolvePortion(amount, head.food).grams * COOKING_FAT_RATIO);
}

/** "A little milk" and "lots of milk" in coffee are relative to the usual addition, not to a glass. */
function applyVagueAmount(main: NameToken, addition: Phrase): Phrase {
  const { head, amount, text } = addition;
  const usualGrams = head && findUsualGrams(main, head);
  if (!usualGrams || !amount) return addition;
  if (amount.unit === "serving" && amount.isApproximate)
    return { ...addition, amount: null, impliedGrams: usualGrams * amount.quantity };
  const isLittle = amount.unit === null && text.startsWith("a little ");
  return isLittle ? { ...addition, amount: null, impliedGrams: usualGrams * LITTLE_FACTOR } : addition;
}

/** Gives an addition without an amount the weight that is usual on or in `main`, for each item of `main`. */
export function applyAdditionWeight(main: Phrase, addition: Phrase): Phrase {
  const sharedAddition = { ...addition, share: Math.min(main.share, addition.share) };
  if (!main.head || !addition.head) return sharedAddition;
  if (addition.amount !== null) return applyVagueAmount(main.head, sharedAddition);

  const grams =
    findCookingFatGrams(main, addition.head) ??
    findUsualGrams(main.head, addition.head) ??
    findCappedGrams(main.head, addition.head);
  // More coffee takes more cream, and more salad more dressing.
  const servingCount = isPoured(main.head, addition.head) ? countServings(main, main.head) : 1;
  const servingGrams = grams ?? resolvePortion(null, addition.head.food).grams;
  if (servingCount !== 1) return { ...sharedAddition, impliedGrams: servingCount * servingGrams };

  const { quantity = 1, unit = null } = main.amount ?? {};
  if (unit === "serving" && grams === undefined) return { ...sharedAddition, amount: main.amount };
  const isItemUnit = [null, "slice", "mug", "bowl", "serving"].includes(unit) || (unit === "cup" && isDrink(main.head));
  // The slices of "2 slices of ham on bread" share the bread.
  const isCount =
    isItemUnit && quantity <= MAX_TOPPED_ITEM_COUNT && !(unit === "slice" && addition.head.category === "bread");
  const itemCount = isCount && !hasCategory(main.head, ["egg", "cereal"]) ? quantity : 1;
  return { ...sharedAddition, impliedGrams: grams && grams * itemCount };
}
