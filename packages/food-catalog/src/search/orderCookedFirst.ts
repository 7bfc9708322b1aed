import type { CatalogFood } from "../types";

/**
 * Reorders the results that share the first result's name, so that its cooked forms precede its uncooked ones.
 * An uncooked first result means that the query asked for one, and keeps the order.
 */
export function orderCookedFirst(foods: CatalogFood[]): CatalogFood[] {
  const [firstFood] = foods;
  if (firstFood === undefined || firstFood.isUncooked) return foods;
  const variants = foods.filter(food => food.name === firstFood.name);
  const orderedVariants = [...variants.filter(food => !food.isUncooked), ...variants.filter(food => food.isUncooked)];
  return foods.map(food => (food.name === firstFood.name ? (orderedVariants.shift() ?? food) : food));
}
