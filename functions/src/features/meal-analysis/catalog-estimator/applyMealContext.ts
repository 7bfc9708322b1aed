import { type FoodAmount, isMeasuredAmount } from "@steadyplate/food-catalog";

import { type FoodPhrase, isAccompaniment } from "./parseMealDescription";

/** A dish and its main ingredient, which must not both be counted. */
const DISH_BASES: [dish: string, base: RegExp][] = [
  ["sandwich|sub", /\b(bread|toast|roll|rye|wheat|sourdough|white)$/],
  ["wrap|burrito|taco|quesadilla", /\b(tortilla|shell)s?$/],
  ["burger|hamburger|cheeseburger|hot dog", /\b(bun|roll)s?$/],
  ["omelet|omelette", /\beggs?\b/],
  ["oatmeal|porridge", /\boats$/],
  ["salad", /\b(lettuce|greens|romaine)$/],
];

const SMOOTHIE_INGREDIENT_PATTERN = /(bananas?|berries|mango|pineapple|spinach|kale|milk|yogh?urt|juice|whey|powder)$/;

const MILK_AMOUNTS: [mainFood: RegExp, amount: FoodAmount][] = [
  [/\b(coffee|tea|americano|espresso)s?$/, { quantity: 1, unit: "splash" }],
  [/(cereal|flakes|cheerios|granola|muesli|oats)$/, { quantity: 0.75, unit: "cup", isApproximate: true }],
];

function isMeasured({ amount }: FoodPhrase): boolean {
  return amount !== null && isMeasuredAmount(amount);
}

function isBaseOf(dish: FoodPhrase, ingredient: FoodPhrase): boolean {
  return (
    isAccompaniment(ingredient) &&
    DISH_BASES.some(
      ([name, base]) => new RegExp(`\\b(${name})(e?s)?$`).test(dish.foodName) && base.test(ingredient.foodName),
    )
  );
}

/** True when `dish` only introduces its ingredients: "an omelette with 3 eggs", "a smoothie made of a banana". */
function isHeading(dish: FoodPhrase, next: FoodPhrase): boolean {
  if (isMeasured(dish)) return false;
  // "We ordered pizza and I had two slices of pepperoni pizza."
  if (dish.amount === null && next.separators.includes("i"))
    return next.foodName.includes(dish.foodName.replace(/s$/, ""));
  if (dish.foodName === "protein shake") return /\b(whey|powder)\b/.test(next.foodName);
  if (/\b(smoothie|shake)$/.test(dish.foodName)) {
    const listsIngredients = isAccompaniment(next) && SMOOTHIE_INGREDIENT_PATTERN.test(next.foodName);
    return listsIngredients && (next.amount !== null || !dish.foodName.includes(" "));
  }
  const namesFilling = /burger| /.test(dish.foodName);
  return !namesFilling && next.amount !== null && isBaseOf(dish, next);
}

/** True when `dish` already includes `ingredient`: "a turkey sandwich on rye". */
function isIncluded(dish: FoodPhrase, ingredient: FoodPhrase): boolean {
  return isBaseOf(dish, ingredient) && !isHeading(dish, ingredient) && !(isMeasured(dish) && isMeasured(ingredient));
}

/** Returns the usual amount of milk for the food that it is poured into. */
function inferMilkAmount(milk: FoodPhrase, earlierPhrases: FoodPhrase[]): FoodAmount | null {
  const mainIndex = earlierPhrases.findLastIndex(({ foodName }) => !/(sugars?|honey|sweetener)$/.test(foodName));
  if (!isAccompaniment(earlierPhrases[mainIndex + 1] ?? milk)) return null;
  return MILK_AMOUNTS.find(([pattern]) => pattern.test(earlierPhrases[mainIndex]?.foodName ?? ""))?.[1] ?? null;
}

/** Replaces a dish by its base, for use when its other ingredients are listed after it. */
function reduceToBase(dish: FoodPhrase): FoodPhrase {
  if (dish.foodName === "protein shake") return { ...dish, foodName: "protein powder" };
  if (/^wraps?$/.test(dish.foodName)) return { ...dish, foodName: "flour tortilla" };
  if (!/^sandwich(es)?$/.test(dish.foodName)) return dish;
  const amount: FoodAmount = { quantity: (dish.amount?.quantity ?? 1) * 2, unit: "slice", isApproximate: true };
  return { ...dish, foodName: "bread", amount };
}

/** Corrects the phrases whose meaning depends on their neighbours. */
export function applyMealContext(phrases: FoodPhrase[]): FoodPhrase[] {
  return phrases.flatMap((phrase, index): FoodPhrase[] => {
    const previous = phrases[index - 1];
    const next = phrases[index + 1];
    if ((next && isHeading(phrase, next)) || (previous && isIncluded(previous, phrase))) return [];
    if (phrase.amount === null && phrase.foodName.endsWith("milk")) {
      return [{ ...phrase, amount: inferMilkAmount(phrase, phrases.slice(0, index)) }];
    }
    return [next && isAccompaniment(next) && !isMeasured(phrase) ? reduceToBase(phrase) : phrase];
  });
}
