import { formatDecimalInput, formatNumber, roundTo } from "./numbers";

export const WEIGHT_UNITS = ["kg", "lb"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;

export function isValidWeightKg(weightKg: number): boolean {
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG;
}

/** Keeps three decimals, so that every pound value with one decimal converts back unchanged. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundTo(weight * KG_PER_UNIT[unit], 3);
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

/** Returns the number alone, such as "75.3". */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return formatNumber(convertFromKg(weightKg, unit), 1);
}

/** Returns the number with its unit, such as "75.3 kg". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatWeightValue(weightKg, unit)} ${unit}`;
}

/** Returns a weekly rate with up to two decimals, such as "0.25 kg". */
export function formatRate(rateKg: number, unit: WeightUnit): string {
  return `${formatDecimalInput(convertFromKg(rateKg, unit), 2)} ${unit}`;
}
