import { isMeasuredAmount } from "@steadyplate/food-catalog";

import { isAccompaniment, type FoodPhrase } from "./parseMealDescription";

/** A dish and its main ingredient, which must not both be counted. */
const DISH_BASES: [dish: string, base: RegExp][] = [
  ["sandwich|sub", /\b(bread|toast|roll|rye|wheat|sourdough|white)$/],
  ["wrap|burrito|taco|quesadilla", /\b(tortilla|shell)s?$/],
  ["burger|hamburger|cheeseburger|hot dog", /\b(bun|roll)s?$/],
  ["omelet|omelette", /\beggs?\b/],
  ["oatmeal|porridge", /\boats$/],
  ["salad", /\b(lettuce|greens|romaine)$/],
  ["shake", /\b(whey|powder)\b/],
];

/** Dishes that are nothing but the ingredients listed after them. */
const MIXTURE_PATTERN = /^(smoothie|shake|stir[- ]fry)$/;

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
  if (MIXTURE_PATTERN.test(dish.foodName)) return isAccompaniment(next);
  const namesFilling = /burger| /.test(dish.foodName) && dish.foodName !== "protein shake";
  return !namesFilling && next.amount !== null && isBaseOf(dish, next);
}

/** True when `dish` already includes `ingredient`: "a turkey sandwich on rye". */
function isIncluded(dish: FoodPhrase, ingredient: FoodPhrase): boolean {
  return isBaseOf(dish, ingredient) && !isHeading(dish, ingredient) && !(isMeasured(dish) && isMeasured(ingredient));
}

function isMilkInHotDrink(phrase: FoodPhrase, earlierPhrases: FoodPhrase[]): boolean {
  if (phrase.amount !== null || !/milk$/.test(phrase.foodName)) return false;
  const drinkIndex = earlierPhrases.findLastIndex(({ foodName }) => !/(sugars?|honey|sweetener)$/.test(foodName));
  const isHotDrink = /\b(coffee|tea|americano|espresso)s?$/.test(earlierPhrases[drinkIndex]?.foodName ?? "");
  return isHotDrink && isAccompaniment(earlierPhrases[drinkIndex + 1] ?? phrase);
}

/** Corrects the phrases whose meaning depends on their neighbours. */
export function applyMealContext(phrases: FoodPhrase[]): FoodPhrase[] {
  return phrases.flatMap((phrase, index): FoodPhrase[] => {
    const previous = phrases[index - 1];
    const next = phrases[index + 1];
    if ((next && isHeading(phrase, next)) || (previous && isIncluded(previous, phrase))) return [];
    if (isMilkInHotDrink(phrase, phrases.slice(0, index)))
      return [{ ...phrase, amount: { quantity: 1, unit: "splash" } }];
    return [phrase];
  });
}
