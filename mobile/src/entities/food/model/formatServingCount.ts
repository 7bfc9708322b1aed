import { formatDecimalInput, roundTo } from "@/shared/lib/numbers";

import type { Portion } from "./foodSchemas";
import { isMeasuringUnit } from "./portions";

const INVARIANT_LABEL_PATTERN = /^(tsp|tbsp|mini|small|medium|large|whole|tall|grande|venti)$/;
/** The common labels whose plural adds "s", with or without a qualifier such as ", chopped". */
const REGULAR_NOUN_PATTERN =
  /^(serving|portion|cup|slice|piece|item|bowl|plate|mug|can|bottle|pint|shot|scoop|handful|pack|packet|package|container|bar|cookie|biscuit|cracker|roll|fillet|steak|sausage|wing|thigh|clove|egg|pancake|burger|taco)(?=,|$)/;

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
  const { label } = serving;
  const count = countServings(grams, serving);
  const quantity = formatDecimalInput(count, 2);
  if (REGULAR_NOUN_PATTERN.test(label)) {
    return `${quantity} ${count > 1 ? label.replace(REGULAR_NOUN_PATTERN, "$&s") : label}`;
  }
  const isInvariant = count === 1 || isMeasuringUnit(serving) || INVARIANT_LABEL_PATTERN.test(label);
  return isInvariant ? `${quantity} ${label}` : `${quantity} × ${label}`;
}
