import { getNameKey } from "./tokenize";

/** Returns the kind of food that the chain `name` is known for, or "" for any other name. */
export function findChainFood(name: string): string {
  const chainsByFood: Record<string, string[]> = require("../../data/chainFoods.json");
  const nameKey = getNameKey(name);
  const entry = Object.entries(chainsByFood).find(([, chains]) => chains.some(chain => getNameKey(chain) === nameKey));
  return entry?.[0] ?? "";
}
