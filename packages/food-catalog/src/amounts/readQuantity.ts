import { numericQuantity } from "numeric-quantity";

interface QuantityMatch {
  quantity: number;
  isApproximate: boolean;
  /** Index of the first word after the quantity. */
  endIndex: number;
}

/** A larger number is a product code. */
const MAX_QUANTITY = 99_999;

const ONE_TO_NINETEEN = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TWENTY_TO_NINETY = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

const CARDINALS = new Map([
  ...ONE_TO_NINETEEN.map((word, index): [string, number] => [word, index + 1]),
  ...TWENTY_TO_NINETY.map((word, index): [string, number] => [word, (index + 2) * 10]),
]);

/** Words that multiply the quantity before them, as in "three quarters" and "half a dozen". */
const MULTIPLIERS = new Map(
  Object.entries({
    a: 1,
    an: 1,
    another: 1,
    half: 1 / 2,
    most: 3 / 4,
    sixth: 1 / 6,
    eighth: 1 / 8,
    third: 1 / 3,
    thirds: 1 / 3,
    quarter: 1 / 4,
    quarters: 1 / 4,
    couple: 2,
    pair: 2,
    few: 3,
    several: 4,
    dozen: 12,
    hundred: 100,
  }),
);

function parseNumber(word = ""): number | null {
  if (!/^\.?[\d¼-¾⅐-⅞]/.test(word)) return CARDINALS.get(word) ?? null;
  // "80/20" is the lean-to-fat ratio of ground meat.
  if (/^\d\d\//.test(word)) return null;
  const hasDecimalComma = word.includes(",") && !/^[1-9]\d*,\d{3}/.test(word);
  const value = numericQuantity(word.replace(/\/$/, ""), { decimalSeparator: hasDecimalComma ? "," : "." });
  return value <= MAX_QUANTITY ? value : null;
}

/** Reads "and a half" or "and three quarters" at `index`. */
export function readAddedFraction(words: string[], index: number): { fraction: number; endIndex: number } | null {
  if (words[index] !== "and") return null;
  const [count = "", part = ""] = words.slice(index + 1, index + 3);
  if (!/^(half|thirds?|quarters?)$/.test(part) || words[index + 3]?.startsWith("pounder")) return null;
  const fraction = (count === "a" ? 1 : (CARDINALS.get(count) ?? 0)) * (MULTIPLIERS.get(part) ?? 0);
  return fraction > 0 && fraction < 1 ? { fraction, endIndex: index + 3 } : null;
}

/** Reads the dictated decimal "point five" at `index`. */
function readDecimal(words: string[], index: number): number | undefined {
  const digit = words[index] === "point" ? CARDINALS.get(words[index + 1] ?? "") : undefined;
  return digit && digit < 10 ? digit / 10 : undefined;
}

/** Returns `match` combined with the next words when they continue the same quantity, or null. */
function extendQuantity(words: string[], match: QuantityMatch): QuantityMatch | null {
  const { quantity, endIndex } = match;
  const word = words[endIndex] ?? "";
  const nextWord = words[endIndex + 1] ?? "";

  const added = readAddedFraction(words, endIndex);
  if (added !== null) return { ...match, quantity: quantity + added.fraction, endIndex: added.endIndex };
  const decimal = readDecimal(words, endIndex);
  if (decimal) return { ...match, quantity: quantity + decimal, endIndex: endIndex + 2 };
  if (word === "of" && /^(an?|the|my)$/.test(nextWord)) return { ...match, endIndex: endIndex + 2 };

  const multiplier = MULTIPLIERS.get(word);
  if (multiplier !== undefined && !nextWord.startsWith("pounder")) {
    const isApproximate = match.isApproximate || word === "few" || word === "several";
    return { quantity: quantity * multiplier, isApproximate, endIndex: endIndex + 1 };
  }

  const upperBound = /^(-|to|or)$/.test(word) ? parseNumber(nextWord) : null;
  if (upperBound !== null && upperBound > quantity) {
    return { quantity: (quantity + upperBound) / 2, isApproximate: true, endIndex: endIndex + 2 };
  }

  // A sum: "1 1/2", "twenty five", "a hundred and fifty".
  const addendIndex = word === "and" || word === "-" ? endIndex + 1 : endIndex;
  const addend = parseNumber(words[addendIndex]);
  if (addend === null) return null;
  const isSpelledSum = CARDINALS.has(words[addendIndex] ?? "") && quantity % 10 === 0 && addend < quantity;
  // A decimal starts a second quantity: "two 0.5 l beers".
  const isFraction = addend < 1 && !/[.,]/.test(words[addendIndex] ?? "");
  return isFraction || isSpelledSum ? { ...match, quantity: quantity + addend, endIndex: addendIndex + 1 } : null;
}

/** Reads a quantity in digits or words from the lowercase `words`, starting at `startIndex`. */
export function readQuantity(words: string[], startIndex: number): QuantityMatch | null {
  const word = words[startIndex] ?? "";
  const isArticleBeforeNumber = /^an?$/.test(word) && parseNumber(words[startIndex + 1]) !== null;
  if (isArticleBeforeNumber) return readQuantity(words, startIndex + 1);

  const decimal = readDecimal(words, startIndex);
  if (decimal) return { quantity: decimal, isApproximate: false, endIndex: startIndex + 2 };

  const number = parseNumber(word);
  if (number === null && !MULTIPLIERS.has(word)) return null;

  let match = { quantity: number ?? 1, isApproximate: false, endIndex: number === null ? startIndex : startIndex + 1 };
  for (
    let next = extendQuantity(words, match);
    next !== null && match.quantity <= MAX_QUANTITY;
    next = extendQuantity(words, match)
  )
    match = next;
  return match.endIndex > startIndex && match.quantity <= MAX_QUANTITY ? match : null;
}
