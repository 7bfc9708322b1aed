import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { resolvePortion } from "../../amounts/resolvePortion";
import { calculateKcal } from "../calculateKcal";
import { hasCategory, isDish, isDrink } from "../names";
import type { Phrase } from "../types";
import { hasTrailingAmount } from "./phrase";

const LABELED_CATEGORIES: FoodCategory[] = ["snack", "sweet", "dessert"];
/** A smaller number is a count. */
const MIN_KCAL = 60;

/** Reads the number after a prepared food as calories when it is nearer to them than to the weight: "Big Mac 550". */
export function readBareCalories(phrase: Phrase): Phrase {
  const { head, amount, statedNutrients } = phrase;
  if (!head || amount?.unit !== null || amount.quantity < MIN_KCAL || "kcal" in statedNutrients) return phrase;
  if (!hasTrailingAmount(phrase) || !(isDish(head) || isDrink(head) || hasCategory(head, LABELED_CATEGORIES)))
    return phrase;
  const { grams } = resolvePortion(null, head.food);
  const calculateError = (usualValue: number): number => Math.abs(Math.log(amount.quantity / usualValue));
  if (calculateError(grams) <= calculateError(calculateKcal(head.food, grams))) return phrase;
  return { ...phrase, amount: null, statedNutrients: { ...statedNutrients, kcal: amount.quantity } };
}
