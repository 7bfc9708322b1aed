import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { isMeasuredAmount } from "../../amounts/units";
import { hasCategory, isCatalogFood, isDrink, isKindOf, isPlural, isProtein, isSide } from "../names";
import { hasHead, isArticle, isListedUnder, isWeighed } from "../phrases/phrase";
import type { FoodPhrase, Link, ParseContext, Phrase } from "../types";
import { ANIMALS, MIXTURE_BASES, PLAIN_BASES, SANDWICH_BREADS, SANDWICH_FILLINGS, SAUCES } from "../words/foodNouns";
import { formatNumber } from "./assumptions";
import { calculateFoodWeight } from "./calculateFoodWeight";

type FoodList = [main: FoodPhrase, ...parts: FoodPhrase[]];

const MAX_MIXTURE_SERVING_GRAMS = 320;
/** The least share of "sausage with apple, 75 g" that is sausage. */
const MIN_MAIN_FOOD_RATIO = 0.6;
const PART_LINKS: Link[] = ["and", "comma", "with", "contents"];
const LOOSE_CATEGORIES: FoodCategory[] = ["vegetable", "legume", "fruit", "grain", "mainDish", "condiment"];

function continuesList([main]: FoodList, phrase: FoodPhrase): boolean {
  const { head, link, amount } = phrase;
  if (main.isTotalAmount && link !== "with" && link !== "contents" && !isListedUnder(main, phrase)) return false;
  const isUnmeasured =
    amount === null || (isArticle(amount) && [SANDWICH_BREADS, SAUCES].some(nouns => isKindOf(head, nouns)));
  return isUnmeasured && PART_LINKS.includes(link) && isDrink(head) === isDrink(main.head);
}

/** Groups each measured food with the foods that follow it without an amount. */
function groupFoodLists(phrases: Phrase[]): (FoodList | Phrase)[] {
  const groups: (FoodList | Phrase)[] = [];
  for (const phrase of phrases) {
    const group = groups.at(-1);
    if (!hasHead(phrase) || "kcal" in phrase.statedNutrients) groups.push(phrase);
    else if (Array.isArray(group) && continuesList(group, phrase)) group.push(phrase);
    else groups.push(isWeighed(phrase) ? [phrase] : phrase);
  }
  return groups;
}

/** True for "a 150 g biscuit with sausage" and "150 g of egg, cheese and ham on a bagel". */
function isSandwich(foods: FoodList): boolean {
  const [{ text, head: mainName }] = foods;
  // Sliced bread and counted foods are often weighed alone: "100 g of bread with ham and cheese".
  const isWeighedAlone = isPlural(mainName.text) || foods.some(({ head }) => head.text.endsWith("bread"));
  const isWeighedWhole = / of /.test(text) && foods.length > 2 && !isWeighedAlone;
  return (
    (/^an? /.test(text) || isWeighedWhole) &&
    foods.every(({ head }) => isKindOf(head, SANDWICH_BREADS) || isKindOf(head, SANDWICH_FILLINGS)) &&
    foods.some(({ head }) => isKindOf(head, SANDWICH_BREADS)) &&
    foods.some(({ link }, index) => index > 0 && link === "with")
  );
}

/** True for foods that are served as one, so that they cannot be weighed apart. */
function isMixture(foods: FoodList): boolean {
  const [{ head, amount }, ...parts] = foods;
  const [firstPart] = parts;
  if (amount === null || !isMeasuredAmount(amount)) return false;
  if (firstPart === undefined || !isCatalogFood(head.food) || head.food.isUncooked) return false;
  if (head.category === "alcohol") return firstPart.head.category === "coldDrink";
  if (isSandwich(foods)) return true;
  if (parts.some(part => isSide(part.head))) return false;
  const isAdded = firstPart.link === "with" || firstPart.link === "contents";
  const isSaucedMeat = ANIMALS.has(head.text) && parts.some(part => isKindOf(part.head, SAUCES));
  return isAdded ? isKindOf(head, MIXTURE_BASES) || (isSaucedMeat && parts.length > 1) : isSaucedMeat;
}

/** True for foods that are mixed before they are measured: "1 cup peas and corn", "200 g of beef and vegetables". */
function isMeasuredTogether([main, ...parts]: FoodList): boolean {
  const [firstPart] = parts;
  const isLooseFood = ({ head }: FoodPhrase): boolean =>
    (isProtein(head) || hasCategory(head, LOOSE_CATEGORIES)) && !isSide(head);
  if (firstPart?.link !== "and" || ![main, ...parts].every(isLooseFood)) return false;
  if (isCatalogFood(main.head.food) && main.head.food.isUncooked) return false;
  // Rice and pasta are usually measured alone, and so is a vegetable before meat or a dish.
  const mixedCategories: FoodCategory[] = main.head.category === "fruit" ? ["fruit"] : ["vegetable", "legume", "grain"];
  if (main.amount?.unit === "cup")
    return (
      main.head.category !== "grain" &&
      parts.every(({ head }) => hasCategory(head, mixedCategories) || SAUCES.has(head.text))
    );
  const isMixedDish = parts.some(({ head }) => head.text === "vegetables" || isKindOf(head, SAUCES));
  return isMixedDish && / of /.test(main.text);
}

/** True when the wording gives one amount for all the foods: "400 g bowl: rice, beans", "1 oz almonds and pecans". */
function hasTotalAmount(foods: FoodList): boolean {
  const [main, ...parts] = foods;
  if (parts.length === 0) return false;
  if (main.isTotalAmount) return true;
  // In "rice - 200 g, chicken" the amount follows its food, and the dash starts no list.
  if (main.text.startsWith(main.head.text)) return false;
  const isBase = PLAIN_BASES.has(main.head.text) || main.head.category === "salad";
  return (
    isMeasuredTogether(foods) ||
    (isBase && parts.every(part => part.link === "contents" && isListedUnder(main, part))) ||
    foods.every(({ head }) => head.category === "nut" && isPlural(head.text))
  );
}

function divideWeight(foods: FoodList, context: ParseContext): Phrase[] {
  const isTotal = hasTotalAmount(foods);
  if (!isTotal && !isMixture(foods)) return foods;
  const [main] = foods;
  const getUsualGrams = (phrase: FoodPhrase): number =>
    calculateFoodWeight({ ...phrase, amount: null }, phrase.head, context).grams;
  const statedGrams = calculateFoodWeight(main, main.head, context).grams;
  const usualGrams = foods.reduce((sum, phrase) => sum + getUsualGrams(phrase), 0);
  // Below the geometric mean, the stated weight is nearer to a serving of `main` than to one of the mixture.
  if (!isTotal && statedGrams < Math.sqrt(getUsualGrams(main) * Math.min(usualGrams, MAX_MIXTURE_SERVING_GRAMS)))
    return foods;

  const usualMainRatio = getUsualGrams(main) / usualGrams;
  const mainRatio = Math.max(usualMainRatio, isTotal && foods[1]?.link === "with" ? MIN_MAIN_FOOD_RATIO : 0);
  const calculateRatio = (phrase: FoodPhrase): number =>
    phrase === main ? mainRatio : ((getUsualGrams(phrase) / usualGrams) * (1 - mainRatio)) / (1 - usualMainRatio);
  return foods.map(phrase => ({
    ...phrase,
    amount: {
      quantity: Math.max(1, Math.round(statedGrams * calculateRatio(phrase))),
      unit: "g",
      isApproximate: true,
    },
    impliedGrams: undefined,
    warning: `Counted as a part of the ${formatNumber(statedGrams)} g.`,
  }));
}

/** Divides the weight of a mixture among its foods: "225 g of rum and cola" is not 225 g of rum. */
export function divideMixtureWeights(phrases: Phrase[], context: ParseContext): Phrase[] {
  return groupFoodLists(phrases).flatMap(group => (Array.isArray(group) ? divideWeight(group, context) : group));
}
