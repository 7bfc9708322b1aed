import type { Portion } from "./foodSchemas";

export const OUNCE: Portion = { label: "oz", grams: 28.3495 };
/** The nutrients of a packaged liquid are per 100 ml, so 1 ml counts as 1 g whatever the density. */
export const MILLILITRE: Portion = { label: "ml", grams: 1 };
export const SERVING_LABEL = "serving";

const MEASURING_UNIT_LABELS = [OUNCE.label, MILLILITRE.label, "cl", "dl", "l", "fl oz"];

/** True for a unit of mass or volume, as opposed to a serving that is counted. */
export function isMeasuringUnit({ label }: Portion): boolean {
  return MEASURING_UNIT_LABELS.includes(label);
}

/** Returns the serving that the packet or the user states. */
export function findServing({ portions = [] }: { portions?: Portion[] }): Portion | undefined {
  return portions.find(portion => portion.label === SERVING_LABEL);
}

/** Returns null unless the food is a packaged liquid. */
export function findMillilitre({ portions }: { portions: Portion[] }): Portion | null {
  return portions.find(portion => portion.label === MILLILITRE.label) ?? null;
}
