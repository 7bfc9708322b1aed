import { inflectPortionLabel } from "@steadyplate/contracts/portionLabels";

import { formatDecimalInput, roundTo } from "@/shared/lib/numbers";

import type { Portion } from "./foodSchemas";

/** A parsed amount is rounded to 0.1 g. */
const MAX_ROUNDING_ERROR_GRAMS = 0.05;

/** Returns a whole count where `grams` is one after rounding, so that 1 tsp does not read as 0.99. */
export function countServings(grams: number, serving: Portion): number {
  const count = grams / serving.grams;
  const isWhole = count >= 0.5 && Math.abs(Math.round(count) * serving.grams - grams) <= MAX_ROUNDING_ERROR_GRAMS;
  return roundTo(count, isWhole ? 0 : 2);
}

/** Returns "0.5 cup", "6 oz", "2 large" or "2 slices". A label whose plural is not known gives "3 × leaf". */
export function formatServingCount(grams: number, serving: Portion): string {
  const count = countServings(grams, serving);
  return `${formatDecimalInput(count, 2)} ${inflectPortionLabel(serving.label, count)}`;
}
