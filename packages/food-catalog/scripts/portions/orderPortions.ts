import type { CatalogFood, FoodPortion } from "../../src/types";

export type FoodPortions = Pick<CatalogFood, "portions" | "countPortion">;

const UNCOUNTED_LABEL =
  /\b(serving|order|side|bowl|plate|platter|cup|mug|glass|pint|tbsp|tsp|fl oz|shot|pump|scoop|ladle|handful|can|bottle|jar|carton|container|tub|tube|pot|package|packet|pack|envelope|pouch|bag|box|bunch)\b/;
const BITE_SIZES = [
  { maxGrams: 12, minCountPerServing: 2.5 },
  { maxGrams: 45, minCountPerServing: 4 },
];
const MIN_SHARED_GRAMS = 240;
const MIN_SERVING_COUNT_PER_SHARED_ITEM = 2.5;

export function isCountable({ label }: FoodPortion): boolean {
  return !UNCOUNTED_LABEL.test(label);
}

/** True for an almond, a sandwich cookie or a nugget. */
export function isBiteSized({ grams }: FoodPortion, servingGrams: number): boolean {
  return BITE_SIZES.some(
    ({ maxGrams, minCountPerServing }) => grams <= maxGrams && grams * minCountPerServing <= servingGrams,
  );
}

/** True for a watermelon or a pizza. */
function isShared({ grams }: FoodPortion, servingGrams: number): boolean {
  return grams >= MIN_SHARED_GRAMS && grams >= servingGrams * MIN_SERVING_COUNT_PER_SHARED_ITEM;
}

/** Puts the default portion first: one `item` where that is a portion, so that "egg" equals "1 egg", else `serving`. */
export function orderPortions(
  serving: FoodPortion,
  item: FoodPortion | undefined,
  others: FoodPortion[],
): FoodPortions {
  const defaultPortion = item && !isBiteSized(item, serving.grams) && !isShared(item, serving.grams) ? item : serving;
  const portions = [defaultPortion, serving, item ?? serving, ...others]
    .filter((portion, index, all) => index === all.findIndex(({ label }) => label === portion.label))
    .map(({ label, grams }) => ({ label, grams: Math.max(0.1, Number(grams.toFixed(1))) }));
  return { portions, countPortion: portions.find(({ label }) => label === item?.label) ?? null };
}
