import { type ResolvedPortion, resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount } from "../../amounts/units";
import type { RegionOptions } from "../../types";
import { calculateKcal } from "../calculateKcal";
import { getHeadNoun, hasCategory, isPlural } from "../names";
import type { NameToken, Phrase } from "../types";
import { correctAmount, exceedsPlausibleAmount } from "./correctAmount";
import { isBiteSized, isPluralName } from "./foodForms";
import { interpretAmount } from "./interpretAmount";

export interface Weight extends ResolvedPortion {
  /** The amount that `grams` was calculated from. */
  amount: FoodAmount | null;
  /** A sentence for the user on why the amount may be wrong. */
  warning?: string;
}

const PIZZA_SLICES_PER_MEAL = 2;
const MAX_SMALL_ITEM_KCAL = 350;
const MIN_SINGLE_ITEM_GRAMS = 4;

/** True for "chicken wing", which is one although its serving is several. "Olive" is a serving, and "belVita" a packet. */
function namesOneItem(name: NameToken): boolean {
  if (isPlural(name.text) || !hasCategory(name, ["poultry", "sweet"]) || !isBiteSized(name)) return false;
  if (resolvePortion(null, name.food).serving?.label !== "serving") return false;
  const { grams, serving } = resolvePortion({ quantity: 1, unit: null }, name.food);
  return grams >= MIN_SINGLE_ITEM_GRAMS && name.food.name.endsWith(` ${serving?.label}`);
}

/** Without an amount, "egg" is one egg, "eggs" and "bacon" are a serving, and "onion" is a serving because that is less. */
function findUsualPortion(name: NameToken): ResolvedPortion {
  const { text, food, category } = name;
  if (namesOneItem(name)) return resolvePortion({ quantity: 1, unit: null }, food);
  const portion = resolvePortion(null, food);
  const serving = resolvePortion({ quantity: 1, unit: "serving" }, food);
  const isSliced = portion.serving?.label === "slice";
  if (category === "pizza" && isSliced)
    return { ...portion, grams: portion.grams * PIZZA_SLICES_PER_MEAL, isGuess: true };
  // "Biscuits and gravy" and "short stack" name several items.
  const namesSeveralItems = isPluralName(name) || text.endsWith("stack");
  if (!isPlural(text)) return isSliced || namesSeveralItems || serving.grams < portion.grams ? serving : portion;

  // A plural of a food whose serving is one small item is two of them: "tacos", but not "Snickers".
  const isOneSmallItem = !serving.isGuess && calculateKcal(food, serving.grams) < MAX_SMALL_ITEM_KCAL;
  const isCounted =
    category !== null && category !== "fruit" && getHeadNoun(text) === getHeadNoun(food.name) && !isPlural(food.name);
  return isOneSmallItem && isCounted ? { ...serving, grams: serving.grams * 2, isGuess: true } : serving;
}

/** Returns the weight of the food as served, with an implausible amount corrected or flagged. */
export function calculateFoodWeight(phrase: Phrase, name: NameToken, options: RegionOptions): Weight {
  if (phrase.impliedGrams) return { grams: phrase.impliedGrams, serving: null, isGuess: true, amount: null };

  const amount = interpretAmount(phrase, name, options);
  if (amount === null) return { ...findUsualPortion(name), amount };

  const correctedAmount = correctAmount(name, amount);
  if (correctedAmount) {
    const warning = `“${phrase.text}” seemed unlikely, so the unit was changed.`;
    return { ...resolvePortion(correctedAmount, name.food, options), amount: correctedAmount, warning };
  }
  const warning = exceedsPlausibleAmount(name, amount) ? "This is an unusual amount, so check it." : undefined;
  return { ...resolvePortion(amount, name.food, options), amount, warning };
}
