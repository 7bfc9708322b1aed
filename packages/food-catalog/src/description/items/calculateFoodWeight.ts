import { isDryForm } from "../../amounts/findTypicalPortions";
import { hasSmallItems, listPortionSources } from "../../amounts/listPortionSources";
import { type ResolvedPortion, resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import { usesBritishNames } from "../../text/regions";
import type { RegionOptions } from "../../types";
import { getHeadNoun, hasCategory, isDrink, isKindOf, isPlural, isSide } from "../names";
import { hasModifier, isArticle } from "../phrases/phrase";
import type { NameToken, Phrase } from "../types";
import { DRAUGHT_DRINKS, MASS_NOUNS } from "../words/foodNouns";

export interface Weight extends ResolvedPortion {
  /** The amount that `grams` was calculated from. */
  amount: FoodAmount | null;
  /** A sentence for the user on why the amount may be wrong. */
  warning?: string;
}

const MAX_PLAUSIBLE_FOOD_GRAMS = 1_500;
const MAX_PLAUSIBLE_DRINK_GRAMS = 4_000;
const MAX_PLAUSIBLE_KCAL = 2_500;
/** A smaller number is not a weight in grams or a volume in millilitres. */
const MIN_METRIC_QUANTITY = 20;
const MAX_SMALL_ITEM_KCAL = 350;
const MAX_TRACE_GRAMS = 2;
const MAX_BITE_GRAMS = 70;
const BITE_PATTERN = /\b(balls|bites|poppers|pearls|minis|tips|toothpicks?)\b/;

const SMALLER_UNITS: Partial<Record<Unit, Unit>> = {
  kg: "g",
  lb: "g",
  oz: "g",
  l: "ml",
  cl: "ml",
  "fl oz": "ml",
  cup: "g",
};
const LARGER_UNITS: Partial<Record<Unit, Unit>> = { g: "kg", ml: "l" };

function isBiteSized({ food }: NameToken): boolean {
  return hasSmallItems(listPortionSources(food, 1));
}

/** True for "10 mozzarella balls" and "3 salmon bites", which are smaller than the food's usual item. */
function countsBites({ text }: Phrase, amount: FoodAmount, { food }: NameToken): boolean {
  if ((amount.unit ?? "piece") !== "piece" || amount.quantity < 3 || !BITE_PATTERN.test(text)) return false;
  return resolvePortion(amount, food).grams > amount.quantity * MAX_BITE_GRAMS;
}

/** Returns the amount that the wording implies: "a fries" is a serving, "double vodka" is two. */
function interpretAmount(phrase: Phrase, name: NameToken, { region }: RegionOptions): FoodAmount | null {
  const { amount } = phrase;
  const multiplier = hasModifier(phrase, /^triple$/) ? 3 : hasModifier(phrase, /^double$/) ? 2 : 1;
  if (multiplier > 1 && hasCategory(name, ["alcohol", "meat", "poultry"]) && !amount?.unit) {
    return { quantity: (amount?.quantity ?? 1) * multiplier, unit: "serving" };
  }
  if (amount === null) return hasModifier(phrase, /^whole$/) ? { quantity: 1, unit: "whole" } : null;
  if (
    usesBritishNames(region) &&
    /^half (of )?an? /.test(phrase.text) &&
    amount.unit === null &&
    isKindOf(name, DRAUGHT_DRINKS)
  )
    return { ...amount, unit: "pint" };
  if (countsBites(phrase, amount, name)) return { ...amount, unit: "bite" };
  // "Half a cake" is of the whole cake, but a diary's "0.5 cake" counts servings.
  if (amount.unit === null && name.category === "dessert" && /^0?\.[2-9]/.test(phrase.text))
    return { ...amount, unit: "serving" };
  // In "2 Reese's cups" and "a yogurt cup" the cup is the product, not a measure.
  if (amount.unit === "cup" && (phrase.text.includes(`${name.text} cup`) || getHeadNoun(name.text) === "cup"))
    return { ...amount, unit: null };
  if (getHeadNoun(name.food.name) === "sandwich" && /\b(triangle|square|wedge)s?\b/.test(phrase.text))
    return { ...amount, quantity: amount.quantity / 4, unit: null };
  if (amount.unit === "square" && hasCategory(name, ["pizza", "mainDish", "dessert", "bread"]))
    return { ...amount, unit: "piece", size: amount.size ?? "small" };
  if (amount.unit === null && name.category === "vegetable" && hasModifier(phrase, /^(baby|pearl|cocktail|cherry)$/))
    return { ...amount, size: "mini" };
  // "6 California roll" counts pieces, whereas "6 California rolls" counts rolls.
  const isCutRoll = name.text.endsWith(" roll") && name.food.portions.some(({ label }) => label === "piece");
  if (amount.unit === null && amount.quantity > 3 && isCutRoll) return { ...amount, unit: "piece" };
  // A scoop of a shake is the powder for one serving.
  if (amount.unit === "scoop" && name.text.endsWith("shake")) return { ...amount, unit: "serving" };
  if (isArticle(amount) && isPlural(name.text) && (!/^(1|one)\b/.test(phrase.text) || isBiteSized(name)))
    return { ...amount, unit: "serving" };
  // "1 orange chicken" is an order of the dish, not one of its pieces.
  if (isArticle(amount) && MASS_NOUNS.has(name.text) && isBiteSized(name)) return { ...amount, unit: "serving" };
  // "1 large meatball" is one piece, whereas "1 large fry" is a serving.
  if (isArticle(amount) && amount.size && isBiteSized(name) && !isSide(name)) return { ...amount, unit: "piece" };
  const isLiquid = (isDrink(name) && !isDryForm(name.food)) || name.text.endsWith("milk");
  return amount.unit === "oz" && isLiquid ? { ...amount, unit: "fl oz" } : amount;
}

/** Without an amount, "egg" is one egg, "eggs" and "bacon" are a serving, and "onion" is a serving because that is less. */
function findUsualPortion({ text, food, category }: NameToken): ResolvedPortion {
  const portion = resolvePortion(null, food);
  const serving = resolvePortion({ quantity: 1, unit: "serving" }, food);
  const isSliced = portion.serving?.label === "slice";
  if (category === "pizza" && isSliced) return { ...portion, grams: portion.grams * 2, isGuess: true };
  if (!isPlural(text)) return isSliced || serving.grams < portion.grams ? serving : portion;

  // A plural of a food whose serving is one small item is two of them: "tacos", but not "Snickers".
  const isOneSmallItem = !serving.isGuess && serving.grams * food.per100g.kcal < MAX_SMALL_ITEM_KCAL * 100;
  const isCounted =
    category !== null && category !== "fruit" && getHeadNoun(text) === getHeadNoun(food.name) && !isPlural(food.name);
  return isOneSmallItem && isCounted ? { ...serving, grams: serving.grams * 2, isGuess: true } : serving;
}

function isExcessive({ grams }: ResolvedPortion, name: NameToken): boolean {
  const maxGrams = isDrink(name) || name.category === "dairy" ? MAX_PLAUSIBLE_DRINK_GRAMS : MAX_PLAUSIBLE_FOOD_GRAMS;
  return grams > maxGrams || (grams * name.food.per100g.kcal) / 100 > MAX_PLAUSIBLE_KCAL;
}

/** Returns the unit that was probably meant when `amount` is far too much or too little of the food. */
function findLikelierUnit(
  { quantity, unit, size }: FoodAmount,
  portion: ResolvedPortion,
  name: NameToken,
): Unit | undefined {
  if (isExcessive(portion, name)) {
    if (unit === null && quantity >= MIN_METRIC_QUANTITY) return "g";
    // "3 pizza" omits a unit, whereas "3 pizzas" says what it means.
    if (unit === null && size === undefined && quantity >= 2 && !isPlural(name.text)) return "slice";
    return unit && quantity >= MIN_METRIC_QUANTITY ? SMALLER_UNITS[unit] : undefined;
  }
  const isTrace = portion.grams <= MAX_TRACE_GRAMS && resolvePortion(null, name.food).grams >= 80;
  return unit && isTrace ? LARGER_UNITS[unit] : undefined;
}

/** Returns the weight of the food as served, with an implausible amount corrected or flagged. */
export function calculateFoodWeight(phrase: Phrase, name: NameToken, options: RegionOptions): Weight {
  if (phrase.impliedGrams) return { grams: phrase.impliedGrams, serving: null, isGuess: true, amount: null };

  const amount = interpretAmount(phrase, name, options);
  if (amount === null) return { ...findUsualPortion(name), amount };

  const portion = resolvePortion(amount, name.food, options);
  const unit = findLikelierUnit(amount, portion, name);
  const correctedPortion = unit && resolvePortion({ ...amount, unit }, name.food);
  if (unit && correctedPortion && !isExcessive(correctedPortion, name)) {
    return {
      ...correctedPortion,
      amount: { ...amount, unit },
      warning: `“${phrase.text}” seemed unlikely, so the unit was changed.`,
    };
  }
  const isImplausible = unit !== undefined || isExcessive(portion, name);
  return { ...portion, amount, warning: isImplausible ? "This is an unusual amount, so check it." : undefined };
}
