import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import { hasCategory, isCatalogFood, isDish, isDrink, isPlural, isProtein } from "../names";
import type { NameToken } from "../types";
import { isBiteSized, isLiquid } from "./foodForms";

interface Range {
  min: number;
  max: number;
}

const MAX_PLAUSIBLE_FOOD_GRAMS = 1_500;
const MAX_PLAUSIBLE_DRINK_GRAMS = 4_000;
const MAX_PLAUSIBLE_KCAL = 2_500;
/** A smaller number is not a weight in grams or a volume in millilitres. */
const MIN_METRIC_QUANTITY = 20;
const PIECE_COUNTS: Range = { min: 6, max: 50 };
const DRINK_OUNCES: Range = { min: 8, max: 44 };
const FOOD_OUNCES: Range = { min: 4, max: 16 };
/** The names of beers and wines often have no plural, so that "8 Bud Light" is a count. */
const ALCOHOL_OUNCES: Range = { min: 12, max: 40 };
const MIN_GRAM_COUNT = 10;
const MIN_LARGE_PORTION_GRAMS = 125;
const MAX_TRACE_GRAMS = 8;
const MIN_MEAL_PORTION_GRAMS = 60;

const METRIC_UNITS: Partial<Record<Unit, Unit>> = {
  kg: "g",
  lb: "g",
  oz: "g",
  l: "ml",
  cl: "ml",
  "fl oz": "ml",
  cup: "g",
};

function isInRange(quantity: number, { min, max }: Range): boolean {
  return quantity >= min && quantity <= max;
}

export function isExcessive(amount: FoodAmount, name: NameToken): boolean {
  const { grams } = resolvePortion(amount, name.food);
  const maxGrams = isDrink(name) || name.category === "dairy" ? MAX_PLAUSIBLE_DRINK_GRAMS : MAX_PLAUSIBLE_FOOD_GRAMS;
  return grams > maxGrams || (grams * name.food.per100g.kcal) / 100 > MAX_PLAUSIBLE_KCAL;
}

/** Returns the measure that "12 coke", "6 steak" and "15 butter" omit. The plural of "6 steaks" shows a count. */
function findOmittedUnit(amount: FoodAmount, name: NameToken): Unit | undefined {
  const { quantity, unit, size } = amount;
  const { text, food } = name;
  if (unit !== null || size !== undefined || amount.isApproximate || isPlural(text) || !isCatalogFood(food))
    return undefined;
  if (isLiquid(name))
    return isInRange(quantity, name.category === "alcohol" ? ALCOHOL_OUNCES : DRINK_OUNCES) ? "fl oz" : undefined;
  if (!isProtein(name) && food.countPortion !== null) return undefined;
  if (food.countPortion === null && resolvePortion(null, food).grams < MIN_MEAL_PORTION_GRAMS)
    return quantity >= MIN_GRAM_COUNT ? "g" : undefined;
  const countsPortions = resolvePortion(amount, food).grams >= quantity * MIN_LARGE_PORTION_GRAMS;
  return countsPortions && isInRange(quantity, FOOD_OUNCES) ? "oz" : undefined;
}

/** Returns the unit that an excessive amount meant: "200 kg rice", "3 pizza", "10 cup almonds". Null is a count. */
function findSmallerUnit({ quantity, unit, size }: FoodAmount, name: NameToken): Unit | null | undefined {
  const isMetric = quantity >= MIN_METRIC_QUANTITY;
  if (unit === null) {
    if (isPlural(name.text)) return quantity > PIECE_COUNTS.max ? "g" : undefined;
    return isMetric ? "g" : size === undefined && quantity >= 2 ? "slice" : undefined;
  }
  if (unit === "cup" && isInRange(quantity, DRINK_OUNCES) && isLiquid(name)) return "fl oz";
  if (unit === "cup" && isInRange(quantity, PIECE_COUNTS) && isBiteSized(name)) return null;
  if (unit === "lb" && isInRange(quantity, FOOD_OUNCES)) return "oz";
  return isMetric ? METRIC_UNITS[unit] : undefined;
}

/** Returns the unit that a few grams of a main food or drink meant: "0.2 g rice", "1 g banana", "6 g steak". */
function findLargerUnit({ quantity, unit, isApproximate }: FoodAmount, name: NameToken): Unit | null | undefined {
  const isTrace = (unit === "g" || unit === "ml") && quantity <= MAX_TRACE_GRAMS && !isApproximate;
  if (!isTrace || resolvePortion(null, name.food).grams < MIN_MEAL_PORTION_GRAMS) return undefined;
  if (!Number.isInteger(quantity)) return quantity > 2 ? undefined : unit === "g" ? "kg" : "l";
  if (isDrink(name) && isLiquid(name)) return quantity > 2 ? "fl oz" : unit === "ml" ? "l" : null;
  const isMainFood = isDish(name) || isProtein(name);
  if (quantity > 2) return isMainFood ? "oz" : undefined;
  return isMainFood || hasCategory(name, ["fruit", "bread"]) ? null : undefined;
}

/** Returns `amount` in the unit that was probably meant, or null when it is plausible or no other unit is. */
export function correctAmount(amount: FoodAmount, name: NameToken): FoodAmount | null {
  const unit =
    findOmittedUnit(amount, name) ??
    (isExcessive(amount, name) ? findSmallerUnit(amount, name) : findLargerUnit(amount, name));
  return unit === undefined || isExcessive({ ...amount, unit }, name) ? null : { ...amount, unit };
}
