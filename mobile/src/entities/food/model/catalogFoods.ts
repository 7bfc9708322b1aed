import type { CatalogFood } from "@steadyplate/food-catalog";

import type { Food } from "./foodSchemas";

const CATALOG_KEY_PREFIX = "usda:";

export function convertCatalogFood({ id, name, detail, per100g, portions, isUncooked }: CatalogFood): Food {
  return { foodKey: CATALOG_KEY_PREFIX + id, name, detail, per100g, portions, isUncooked };
}

/** Returns undefined for a food from outside the catalog. */
export function getCatalogFoodId({ foodKey }: Food): string | undefined {
  return foodKey.startsWith(CATALOG_KEY_PREFIX) ? foodKey.slice(CATALOG_KEY_PREFIX.length) : undefined;
}
