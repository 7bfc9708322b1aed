const formatsByFractionDigits = new Map<number, Intl.NumberFormat>();

export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the upper of the two middle values for an even count, and NaN for an empty list. */
export function calculateMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? NaN;
}

/** Formats `value` with the separators of the phone's region. */
export function formatNumber(value: number, fractionDigits = 0): string {
  let numberFormat = formatsByFractionDigits.get(fractionDigits);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat(undefined, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatsByFractionDigits.set(fractionDigits, numberFormat);
  }
  return numberFormat.format(roundTo(value, fractionDigits));
}

/** Formats `value` with a plus or minus sign, unless it rounds to zero. */
export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const magnitude = roundTo(Math.abs(value), fractionDigits);
  const sign = value > 0 ? "+" : "−";
  return (magnitude === 0 ? "" : sign) + formatNumber(magnitude, fractionDigits);
}

export function getDecimalMark(): "." | "," {
  return formatNumber(0.5, 1).includes(",") ? "," : ".";
}

/** Formats `value` as the text of an input field, which `parseDecimalInput` reads back. */
export function formatDecimalInput(value: number, maxFractionDigits = 1): string {
  return String(roundTo(value, maxFractionDigits)).replace(".", getDecimalMark());
}

/**
 * Parses a non-negative number typed with either decimal mark, or returns null.
 * Three fraction digits need a zero integer part, because "1,200" can also mean 1200.
 */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".");
  return /^(\d+\.?\d{0,2}|0?\.\d{1,3})$/.test(normalizedText) ? Number(normalizedText) : null;
}
