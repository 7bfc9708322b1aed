import { roundTo, sumBy } from "@/shared/lib/numbers";

import type { FoodItem, NutrientKey, Nutrients } from "./foodSchemas";

type MeasuredFood = Pick<FoodItem, "per100g" | "grams">;

export function mapNutrients<Value>(getValue: (key: NutrientKey) => Value): Record<NutrientKey, Value> {
  return { kcal: getValue("kcal"), proteinG: getValue("proteinG"), carbsG: getValue("carbsG"), fatG: getValue("fatG") };
}

/** Returns the unrounded total of one nutrient. */
export function calculateNutrient({ per100g, grams }: MeasuredFood, key: NutrientKey): number {
  // Six decimals remove floating-point error, so that a typed 13.5 never rounds as 13.4999….
  return roundTo((per100g[key] * (grams ?? 100)) / 100, 6);
}

export function convertToPer100g(total: number, grams: number | null): number {
  return (total * 100) / (grams ?? 100);
}

/** Returns an item's totals as the screens show them: whole numbers. */
export function getShownNutrients(item: MeasuredFood): Nutrients {
  return mapNutrients(key => Math.round(calculateNutrient(item, key)));
}

/** Adds the rounded totals, so that items, meals and the day add up on screen. */
export function sumShownNutrients(items: readonly MeasuredFood[]): Nutrients {
  const itemTotals = items.map(getShownNutrients);
  return mapNutrients(key => sumBy(itemTotals, totals => totals[key]));
}
