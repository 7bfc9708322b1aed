import { formatDecimalInput, parseDecimalInput, roundTo } from "../numbers";
import { type AmountInput, parseCompoundInput } from "./amount";

/** "ft" is feet and inches. */
export const HEIGHT_UNITS = ["cm", "ft"] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** Rounds to whole inches. */
export function formatHeightInput(heightCm: number, unit: HeightUnit): Required<AmountInput> {
  if (unit === "cm") return { major: formatDecimalInput(heightCm), minor: "" };
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { major: String(Math.floor(totalInches / INCHES_PER_FOOT)), minor: String(totalInches % INCHES_PER_FOOT) };
}

/** Returns centimetres with one decimal, or null when `input` is malformed. */
export function parseHeightInput(input: AmountInput, unit: HeightUnit): number | null {
  const height = unit === "cm" ? parseDecimalInput(input.major) : parseCompoundInput(input, INCHES_PER_FOOT);
  if (height === null) return null;
  return roundTo(unit === "cm" ? height : height * CM_PER_INCH, 1);
}

/** Returns "165 cm" or "5 ft 5 in". */
export function formatHeight(heightCm: number, unit: HeightUnit): string {
  const { major, minor } = formatHeightInput(heightCm, unit);
  return unit === "cm" ? `${major} cm` : `${major} ft ${minor} in`;
}
