import { getNameKey } from "../../src/text/tokenize";
import type { Dish } from "../dishes/types";
import { type FoodPortions, isCountable, orderPortions } from "./orderPortions";

const SIZE_LABEL = /^(mini|small|medium|regular|large|tall|grande|venti|single|double|half|whole)$/;
const MIN_PART_COUNT_PER_SERVING = 2.5;

export function createDishPortions({ name, portions }: Dish): FoodPortions {
  const [serving] = portions;
  if (!serving) throw new RangeError(`${name}: portions is empty`);
  const item = portions.find(
    portion => isCountable(portion) && (portion === serving || !SIZE_LABEL.test(portion.label)),
  );
  // A piece is a part of "Korean fried chicken", whereas a pancake is one of "Blueberry pancakes".
  const isPart =
    item &&
    !getNameKey(name).endsWith(getNameKey(item.label)) &&
    item.grams * MIN_PART_COUNT_PER_SERVING <= serving.grams;
  return isPart ? { portions, countPortion: item } : orderPortions(serving, item, portions);
}
