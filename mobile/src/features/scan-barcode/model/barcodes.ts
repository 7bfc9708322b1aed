/** The codes under which one printed barcode can be stored, most likely first. */
export type BarcodeCandidates = readonly [string, ...string[]];

type ParsedBarcode =
  | { candidates: BarcodeCandidates; error?: undefined }
  | { candidates?: undefined; error: "invalidLength" | "invalidCheckDigit" };

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that the 8 digits of a UPC-E omit from the 12 of its UPC-A. */
function expandUpcE(digits: string): string {
  const patternDigit = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (patternDigit <= 2) return `${digits.slice(0, 3)}${patternDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  if (patternDigit === 3) return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (patternDigit === 4) return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${patternDigit}${checkDigit}`;
}

/** Pads to 8 or 13 digits as Open Food Facts does, so that a UPC-A equals its EAN-13 form. */
function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, "");
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, "0");
}

function listValidCodes(digits: string, scannedType: string | undefined): string[] {
  const printedCodes = hasValidCheckDigit(digits) ? [digits] : [];
  const canBeUpcE = scannedType !== "ean8" && /^[01]\d{7}$/.test(digits) && hasValidCheckDigit(expandUpcE(digits));
  if (!canBeUpcE) return printedCodes;
  // Open Food Facts stores a UPC-E in either form. Typed digits can also be a valid EAN-8.
  const canBeEan8 = scannedType !== "upc_e" && printedCodes.length > 0;
  return canBeEan8 ? [digits, expandUpcE(digits)] : [expandUpcE(digits), digits];
}

/** Parses an EAN-13, EAN-8, UPC-A or UPC-E. `scannedType` is the camera's barcode type, absent for typed text. */
export function parseBarcode(text: string, scannedType?: string): ParsedBarcode {
  const digits = text.replace(/[\s-]/g, "");
  if (!/^(\d{8}|\d{12,13})$/.test(digits)) return { error: "invalidLength" };
  const [firstCode, ...otherCodes] = listValidCodes(digits, scannedType).map(normalizeBarcode);
  return firstCode === undefined ? { error: "invalidCheckDigit" } : { candidates: [firstCode, ...otherCodes] };
}
