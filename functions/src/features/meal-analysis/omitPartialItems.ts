import type { MealItem } from "@steadyplate/contracts/mealAnalysis";

import type { MealEstimate } from "./mealEstimator";

function isPartialItem({ grams, p, c, f }: MealItem): boolean {
  return [grams, p, c, f].includes(null);
}

/** Lists each item with an unknown weight or macro as unmatched, for a phone that would reject the whole response. */
export function omitPartialItems({ items, unmatchedPhrases }: MealEstimate): MealEstimate {
  return {
    items: items.filter(item => !isPartialItem(item)),
    unmatchedPhrases: [...unmatchedPhrases, ...items.filter(isPartialItem).map(item => item.name)],
  };
}
