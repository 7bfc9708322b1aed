import { parseDecimalInput } from "@/shared/lib/numbers";
import { convertToKg, isValidWeightKg, type WeightUnit } from "@/shared/lib/weightUnits";

export const DELETE_KEY = "delete";

/** Up to three digits without a leading zero, then at most one decimal. */
const WEIGHT_PREFIX_PATTERN = /^[1-9]\d{0,2}([.,]\d?)?$/;

/**
 * Returns the typed text after `key`, which is a digit, a decimal mark or `DELETE_KEY`.
 * While `typedText` is null, a character replaces `prefillText` and `DELETE_KEY` shortens it.
 */
export function applyPadKey(typedText: string | null, prefillText: string, key: string): string {
  if (key === DELETE_KEY) return (typedText ?? prefillText).slice(0, -1);
  const text = typedText ?? "";
  return WEIGHT_PREFIX_PATTERN.test(text + key) ? text + key : text;
}

/** Returns null when `text` is empty or outside the valid weight range. */
export function parsePadWeightKg(text: string, unit: WeightUnit): number | null {
  const weight = parseDecimalInput(text);
  if (weight === null) return null;
  const weightKg = convertToKg(weight, unit);
  return isValidWeightKg(weightKg) ? weightKg : null;
}
