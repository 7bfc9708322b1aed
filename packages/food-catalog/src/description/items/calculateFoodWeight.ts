import { type ResolvedPortion, resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import type { RegionOptions } from "../../types";
import { getHeadNoun, isDrink, isPlural } from "../names";
import type { NameToken, Phrase } from "../types";
import { interpretAmount } from "./interpretAmount";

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
    // "3 pizza" omits a unit, whereas "3 pizzas" counts whole items.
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
