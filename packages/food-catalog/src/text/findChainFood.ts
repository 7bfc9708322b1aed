import { createFoodLookup } from "./createFoodLookup";

const findFood = createFoodLookup(() => require("../../data/chainFoods.json"));

/** Returns the kind of food that the chain `name` is known for, or "" for any other name. */
export function findChainFood(name: string): string {
  return findFood(name) ?? "";
}
