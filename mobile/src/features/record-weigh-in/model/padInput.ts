import { type AmountInput, formatCompactWeight, formatWeightInput, type WeightUnit } from "@/shared/lib/units";

export const DELETE_KEY = "delete";
/** Separates stone from pounds in the pad's text, as in "11 4.5". */
const STONE_SEPARATOR = " ";

/** Up to three digits without a leading zero, then at most one decimal. */
const DECIMAL_PREFIX_PATTERN = /^[1-9]\d{0,2}([.,]\d?)?$/;
const STONE_PREFIX_PATTERN = /^[1-9]\d?( (\d{1,2}([.,]\d?)?)?)?$/;
/** No valid weight has 70 stone or more, so a first digit from 7 on is the whole number. */
const COMPLETE_STONE_PATTERN = /^([7-9]|\d\d)$/;

export function formatPadText(weightKg: number, unit: WeightUnit): string {
  const { major, minor } = formatWeightInput(weightKg, unit);
  return unit === "st" ? major + STONE_SEPARATOR + minor : formatCompactWeight(weightKg, unit);
}

/** `minor` is undefined until the stone have been ended. */
export function splitPadText(text: string): AmountInput {
  const [major = "", minor] = text.split(STONE_SEPARATOR);
  return { major, minor };
}

/** The pounds begin after a decimal mark, or with the first digit that cannot belong to the stone. */
function appendStoneKey(text: string, key: string): string {
  if (text.includes(STONE_SEPARATOR)) return text + key;
  if (!/\d/.test(key)) return text + STONE_SEPARATOR;
  return COMPLETE_STONE_PATTERN.test(text) ? text + STONE_SEPARATOR + key : text + key;
}

/**
 * Returns the typed text after `key`, which is a digit, a decimal mark or `DELETE_KEY`.
 * While `typedText` is null, a character replaces `prefillText` and `DELETE_KEY` shortens it.
 */
export function applyPadKey(typedText: string | null, prefillText: string, key: string, unit: WeightUnit): string {
  if (key === DELETE_KEY) return (typedText ?? prefillText).slice(0, -1);
  const text = typedText ?? "";
  const nextText = unit === "st" ? appendStoneKey(text, key) : text + key;
  return (unit === "st" ? STONE_PREFIX_PATTERN : DECIMAL_PREFIX_PATTERN).test(nextText) ? nextText : text;
}
