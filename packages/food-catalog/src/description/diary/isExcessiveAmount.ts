import { resolvePortion } from "../../amounts/resolvePortion";
import { type FoodAmount, isStandardAmount } from "../../amounts/units";
import { calculateKcal } from "../calculateKcal";
import type { NameToken } from "../types";

const MAX_SERVING_COUNT = 3;
const MAX_KCAL = 350;

/** True when `amount` of `name` is so much that it more likely measures another food: "1 cup Parmesan Broccoli". */
export function isExcessiveAmount(amount: FoodAmount, { food }: NameToken): boolean {
  if (!isStandardAmount(amount)) return false;
  const { grams } = resolvePortion(amount, food);
  return grams > resolvePortion(null, food).grams * MAX_SERVING_COUNT && calculateKcal(food, grams) > MAX_KCAL;
}
