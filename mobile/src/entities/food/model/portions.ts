import { GRAMS_PER_FOOD_UNIT } from "@/shared/lib/units";

import type { FoodItem, Portion } from "./foodSchemas";

/** Grams that a user of ounces chose. A null serving is shown in the user's unit. */
export const GRAM: Portion = { label: "g", grams: 1 };
export const OUNCE: Portion = { label: "oz", grams: GRAMS_PER_FOOD_UNIT.oz };
/** The nutrients of a packaged liquid are per 100 ml, so 1 ml counts as 1 g whatever the density. */
export const MILLILITRE: Portion = { label: "ml", grams: 1 };
export const SERVING_LABEL = "serving";
/** The serving of a food of unknown weight. The nominal 100 g make its `per100g` the values of one serving. */
export const UNWEIGHED_SERVING: Portion = { label: SERVING_LABEL, grams: 100 };

const MEASURING_UNIT_LABELS = [GRAM.label, OUNCE.label, MILLILITRE.label, "cl", "dl", "l", "fl oz"];

/** True for a unit of mass or volume, as opposed to a serving that is counted. */
export function isMeasuringUnit({ label }: Portion): boolean {
  return MEASURING_UNIT_LABELS.includes(label);
}

/** Returns the serving that the packet or the user states. */
export function findServing({ portions = [] }: { portions?: Portion[] }): Portion | undefined {
  return portions.find(portion => portion.label === SERVING_LABEL);
}

/** Returns null unless the food is a packaged liquid. The millilitre of any other food weighs its density. */
export function findMillilitre({ portions }: { portions: Portion[] }): Portion | null {
  return portions.find(({ label, grams }) => label === MILLILITRE.label && grams === MILLILITRE.grams) ?? null;
}

/** Returns null for a calories-only item and for a food of unknown weight. */
export function getKnownGrams({ grams, isWeightUnknown }: Pick<FoodItem, "grams" | "isWeightUnknown">): number | null {
  return isWeightUnknown ? null : grams;
}
