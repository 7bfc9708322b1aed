import { extractTerms } from "../text/tokenize";
import type { CatalogFood } from "../types";

/** Limits how far an uncooked food moves, so that a user who weighs food before cooking still finds it. */
export const REORDERED_RESULT_COUNT = 6;

/** True for "Egg" and "Scrambled eggs", and false for "Egg" and "Egg noodles". */
function isSameKind(first: CatalogFood, second: CatalogFood): boolean {
  return (
    first.foodGroupCode === second.foodGroupCode && extractTerms(first.name).pop() === extractTerms(second.name).pop()
  );
}

/**
 * Reorders the leading results of the first result's kind, so that its cooked forms precede its uncooked ones.
 * An uncooked first result means that the query asked for one, and keeps the order.
 */
export function orderCookedFirst<Food extends CatalogFood>(foods: Food[]): Food[] {
  const [firstFood] = foods;
  if (firstFood === undefined || firstFood.isUncooked) return foods;
  const leadingFoods = foods.slice(0, REORDERED_RESULT_COUNT);
  if (!leadingFoods.some(food => food.isUncooked)) return foods;
  const variants = leadingFoods.filter(food => isSameKind(food, firstFood));
  const orderedVariants = [...variants.filter(food => !food.isUncooked), ...variants.filter(food => food.isUncooked)];
  return foods.map(food => (variants.includes(food) ? (orderedVariants.shift() ?? food) : food));
}
