import { convertToKg, isValidWeightKg, POUNDS_PER_STONE, type WeightUnit } from "@/shared/lib/units";

import { normalizeName, normalizeNumberCell } from "../table/table";

/** "st" reads 12.5 as twelve and a half stone, and "stPointLb" reads it as 12 st 5 lb. */
export type FileWeightUnit = WeightUnit | "stPointLb" | "g";

const UNIT_PATTERNS: [FileWeightUnit, RegExp][] = [
  ["kg", /\b(kgs?|kilos?|kilogram(me)?s?)\b/],
  ["st", /\b(st|stones?)\b/],
  ["lb", /\b(lbs?|pounds?)\b/],
  ["g", /\b(g|grams?)\b/],
];
const STONE_AND_POUNDS_PATTERN = /^(\d{1,2})\s*(?:st|stones?)[\s.,]*(\d{1,2}(?:[.,]\d+)?)\s*(?:lbs?|pounds?)?\.?$/i;
const BARE_STONE_AND_POUNDS_PATTERNS: Partial<Record<FileWeightUnit, RegExp>> = {
  st: /^(\d{1,2})[\s:'/-]+(\d{1,2}(?:[.,]\d+)?)$/,
  stPointLb: /^(\d{1,2})[\s:'/.,-]+(\d{1,2}(?:[.,]\d+)?)$/,
};

/** Returns the unit that `text` names, or null when it names none or several. */
export function findUnit(text: string): FileWeightUnit | null {
  const name = normalizeName(text);
  const units = UNIT_PATTERNS.filter(([, pattern]) => pattern.test(name)).map(([unit]) => unit);
  const isStoneAndPounds = units.join() === "st,lb";
  return units.length === 1 || isStoneAndPounds ? (units[0] ?? null) : null;
}

export function removeUnits(name: string): string {
  return UNIT_PATTERNS.reduce((text, [, pattern]) => text.replace(pattern, ""), name).trim();
}

function parseDecimal(numberText: string): number {
  return Number(numberText.replace(",", "."));
}

function convertNumberToKg(weight: number, unit: FileWeightUnit): number {
  if (unit === "g") return convertToKg(weight / 1000, "kg");
  if (unit === "kg" || unit === "lb") return convertToKg(weight, unit);
  return convertToKg(weight * POUNDS_PER_STONE, "lb");
}

function parseWeightKg(text: string, unit: FileWeightUnit): number | "invalidWeight" | "unknownUnit" {
  const [, stone, pounds] =
    STONE_AND_POUNDS_PATTERN.exec(text) ?? BARE_STONE_AND_POUNDS_PATTERNS[unit]?.exec(text) ?? [];
  if (stone && pounds) {
    if (parseDecimal(pounds) > POUNDS_PER_STONE) return "invalidWeight";
    return convertToKg(Number(stone) * POUNDS_PER_STONE + parseDecimal(pounds), "lb");
  }
  const [, numberText, suffix] = /^(-?\d+(?:[.,]\d+)?)\s*([a-z]*)\.?$/i.exec(text) ?? [];
  if (numberText === undefined) return "invalidWeight";
  const cellUnit = suffix ? findUnit(suffix) : unit;
  return cellUnit === null ? "unknownUnit" : convertNumberToKg(parseDecimal(numberText), cellUnit);
}

/** Returns kilograms, or the reason why `cellText` is no weight. A unit in the cell overrides `unit`. */
export function parseWeightCell(
  cellText: string,
  unit: FileWeightUnit,
): number | "invalidWeight" | "unknownUnit" | "weightOutOfRange" {
  const result = parseWeightKg(normalizeNumberCell(cellText), unit);
  return typeof result === "string" || isValidWeightKg(result) ? result : "weightOutOfRange";
}
