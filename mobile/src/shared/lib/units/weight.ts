import { formatDecimalInput, formatNumber, formatSignedNumber, parseDecimalInput, roundTo } from "../numbers";
import { type AmountFigure, type AmountInput, formatFigure, formatFigureValue, parseCompoundInput } from "./amount";

export const DECIMAL_WEIGHT_UNITS = ["kg", "lb"] as const;
/** A unit in which a weight is one number. */
export type DecimalWeightUnit = (typeof DECIMAL_WEIGHT_UNITS)[number];

/** "st" is stone and pounds. */
export const WEIGHT_UNITS = [...DECIMAL_WEIGHT_UNITS, "st"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_UNIT: Record<DecimalWeightUnit, number> = { kg: 1, lb: 0.45359237 };
export const POUNDS_PER_STONE = 14;

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;

export function isValidWeightKg(weightKg: number): boolean {
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG;
}

/** Returns the unit of differences, rates and arithmetic, which is pounds for stone. */
export function getDecimalWeightUnit(unit: WeightUnit): DecimalWeightUnit {
  return unit === "st" ? "lb" : unit;
}

/** Keeps three decimals, so that every pound value with one decimal converts back unchanged. */
export function convertToKg(weight: number, unit: DecimalWeightUnit): number {
  return roundTo(weight * KG_PER_UNIT[unit], 3);
}

export function convertFromKg(weightKg: number, unit: DecimalWeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

/** Returns the displayed number of kilograms, or of total pounds. */
export function getDisplayedWeight(weightKg: number, unit: WeightUnit): number {
  return roundTo(convertFromKg(weightKg, getDecimalWeightUnit(unit)), 1);
}

/** Returns the text that `parseWeightInput` reads back. */
export function formatWeightInput(weightKg: number, unit: WeightUnit): Required<AmountInput> {
  // Rounding precedes the division, so that the pounds never round up to 14.
  const weight = getDisplayedWeight(weightKg, unit);
  if (unit !== "st") return { major: formatDecimalInput(weight), minor: "" };
  return { major: String(Math.floor(weight / POUNDS_PER_STONE)), minor: formatDecimalInput(weight % POUNDS_PER_STONE) };
}

/** Returns kilograms, or null when `input` is malformed or outside the valid weight range. */
export function parseWeightInput(input: AmountInput, unit: WeightUnit): number | null {
  const weight = unit === "st" ? parseCompoundInput(input, POUNDS_PER_STONE) : parseDecimalInput(input.major);
  if (weight === null) return null;
  const weightKg = convertToKg(roundTo(weight, 1), getDecimalWeightUnit(unit));
  return isValidWeightKg(weightKg) ? weightKg : null;
}

export function getWeightFigure(weightKg: number, unit: WeightUnit): AmountFigure {
  if (unit !== "st") return { value: formatNumber(convertFromKg(weightKg, unit), 1), unit };
  const { major, minor } = formatWeightInput(weightKg, unit);
  return { leading: { value: major, unit }, value: minor, unit: "lb" };
}

/** Formats a body weight, such as "75.3 kg" or "11 st 12 lb". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return formatFigure(getWeightFigure(weightKg, unit));
}

/** Omits a unit that adjacent text gives, as in "75.3". Stone and pounds keep theirs. */
export function formatCompactWeight(weightKg: number, unit: WeightUnit): string {
  return unit === "st" ? formatWeight(weightKg, unit) : getWeightFigure(weightKg, unit).value;
}

/** Writes a part that both ends share once: "69.0–71.0 kg", "11 st 9–13.4 lb" or "11 st 12–12 st 2.4 lb". */
export function formatWeightRange(minimumKg: number, maximumKg: number, unit: WeightUnit): string {
  const minimum = getWeightFigure(minimumKg, unit);
  const maximum = getWeightFigure(maximumKg, unit);
  const leading = maximum.leading?.value === minimum.leading?.value ? undefined : maximum.leading;
  return `${formatFigureValue(minimum)}–${formatFigure({ ...maximum, leading })}`;
}

/** Returns the magnitude of `differenceKg`. */
export function getWeightDifferenceFigure(differenceKg: number, unit: WeightUnit): AmountFigure {
  return getWeightFigure(Math.abs(differenceKg), getDecimalWeightUnit(unit));
}

export function formatWeightDifference(differenceKg: number, unit: WeightUnit): string {
  return formatFigure(getWeightDifferenceFigure(differenceKg, unit));
}

export function getSignedWeightFigure(differenceKg: number, unit: WeightUnit, fractionDigits = 1): AmountFigure {
  const decimalUnit = getDecimalWeightUnit(unit);
  return { value: formatSignedNumber(convertFromKg(differenceKg, decimalUnit), fractionDigits), unit: decimalUnit };
}

/** Returns a signed figure. It subtracts the displayed weights, so that it agrees with them on screen. */
export function getWeightChangeFigure(startKg: number, endKg: number, unit: WeightUnit): AmountFigure {
  const change = getDisplayedWeight(endKg, unit) - getDisplayedWeight(startKg, unit);
  return { value: formatSignedNumber(change, 1), unit: getDecimalWeightUnit(unit) };
}

/** Returns a weekly rate with up to two decimals, such as "0.25 kg". */
export function formatRate(rateKg: number, unit: WeightUnit): string {
  const decimalUnit = getDecimalWeightUnit(unit);
  return `${formatDecimalInput(convertFromKg(rateKg, decimalUnit), 2)} ${decimalUnit}`;
}
