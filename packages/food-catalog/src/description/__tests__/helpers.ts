import { createFoodCatalog } from "../../createFoodCatalog";
import { parseDescription } from "../parseDescription";

export const catalog = createFoodCatalog();

export function parseText(description, options = {}) {
  return parseDescription(catalog, description, options);
}

export function parseItems(description, options = {}) {
  return parseText(description, options).items;
}

export function sumKcal(description) {
  return parseItems(description).reduce((sum, item) => sum + item.nutrients.kcal, 0);
}

/** Returns a matcher for items whose names match `patterns`, in order. */
export function matchNames(patterns) {
  return patterns.map(pattern => ({ name: expect.stringMatching(new RegExp(pattern, "i")) }));
}
