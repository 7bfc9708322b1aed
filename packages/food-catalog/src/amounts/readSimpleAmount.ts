import { readAddedFraction, readQuantity } from "./readQuantity";
import { findCountedUnit, findUnit, type FoodAmount, type PortionSize, type Unit } from "./units";

export interface AmountMatch {
  amount: FoodAmount;
  startIndex: number;
  /** Index of the first word after the amount. */
  endIndex: number;
}

const SIZE_PATTERNS: [PortionSize, RegExp][] = [
  ["mini", /^(minis?|miniatures?|tiny|personal|(bite|fun|snack)-sized?)$/],
  ["small", /^(small|sm|sml|little|lil|wee|petite|thin|scant|tall|junior|jr)$/],
  ["medium", /^(medium|med|md|grande|average|normal|standard|level|(medium|average|regular|palm|fist)-sized?)$/],
  ["large", /^(large|lg|lge|lrg|venti|big|thick|generous|heaped|heaping|rounded)$/],
  ["jumbo", /^(jumbo|xl|x-large|trenta|king-size|huge|massive|extra-large)$/],
];

/**
 * Sizes only at the start of the text or after a quantity: "a kids fries", but not "fries with the kids". Each pattern
 * is tested on the word and those after it.
 */
const LEADING_SIZE_PATTERNS: [PortionSize, RegExp][] = [
  ["small", /^(kid'?s?|kiddie|child'?s?)\b/],
  // Before other foods, "Giant" is a supermarket.
  ["jumbo", /^giant (bowl|plate|slice|piece|scoop|cookie|pretzel|muffin|burrito|burger|salad|sub)/],
  // The exceptions are the starts of "ribs", "grain", "stack", "loin", "bread", "cake" and "crust".
  ["mini", /^short (?!r|gr|st|loi|bre|cak|cru)/],
];
/** Words between a quantity and its unit that do not change the amount: "1 dry cup", "half of cup". */
const UNIT_QUALIFIER_PATTERN = /^(of|dry|full|whole|entire|packed|measuring|individual)$/;
const MEASURE_ONLY_UNITS: (Unit | undefined)[] = ["tsp", "tbsp", "spoonful", "handful"];

export function countMatchingWords(pattern: RegExp, words: string[], startIndex: number): number {
  return pattern.exec(words.slice(startIndex, startIndex + 4).join(" "))?.[0].split(" ").length ?? 0;
}

function readSize(words: string[], index: number, isLeading: boolean): { size: PortionSize; endIndex: number } | null {
  const wordCount = words[index] === "extra" && words[index + 1] === "large" ? 2 : 1;
  const word = wordCount === 2 ? "extra-large" : (words[index] ?? "");
  const [size] =
    SIZE_PATTERNS.find(([, pattern]) => pattern.test(word)) ??
    LEADING_SIZE_PATTERNS.find(([, pattern]) => isLeading && countMatchingWords(pattern, words, index) > 0) ??
    [];
  if (size === undefined) return null;
  return { size, endIndex: index + wordCount + (/^sized?$/.test(words[index + wordCount] ?? "") ? 1 : 0) };
}

/** Reads the unit at `startIndex`, which may be two words or follow a qualifier. */
function readUnit(words: string[], startIndex: number, hasQuantity: boolean): { unit: Unit; endIndex: number } | null {
  const [word = "", nextWord = ""] = words.slice(startIndex, startIndex + 2);
  const isQualifier = hasQuantity && UNIT_QUALIFIER_PATTERN.test(word);
  const twoWordUnit = findUnit(isQualifier ? nextWord : `${word} ${nextWord}`);
  if (twoWordUnit !== null) return { unit: twoWordUnit, endIndex: startIndex + 2 };
  const unit = hasQuantity ? findCountedUnit(word) : findUnit(word);
  return unit && { unit, endIndex: startIndex + 1 };
}

/** Reads `[quantity] [x] [size] [unit] [and a half] [of]`. */
export function readSimpleAmount(words: string[], startIndex: number): AmountMatch | null {
  const quantityMatch = readQuantity(words, words[startIndex] === "x" ? startIndex + 1 : startIndex);
  const amount: FoodAmount = { quantity: quantityMatch?.quantity ?? 1, unit: null };
  if (quantityMatch?.isApproximate) amount.isApproximate = true;

  let index = quantityMatch?.endIndex ?? startIndex;
  if (quantityMatch && words[index] === "x") index += 1;
  const sizeMatch = readSize(words, index, quantityMatch !== null || startIndex === 0);
  if (sizeMatch) amount.size = sizeMatch.size;
  index = sizeMatch?.endIndex ?? index;

  const unitMatch = readUnit(words, index, quantityMatch !== null);
  const added = unitMatch && readAddedFraction(words, unitMatch.endIndex);
  // Without a quantity, a size or "of", most units belong to a name such as "pound cake" or "pot roast".
  const isLeadingSide = index === 0 && unitMatch?.unit === "side";
  const isMeasure =
    index > startIndex || added !== null || isLeadingSide || MEASURE_ONLY_UNITS.includes(unitMatch?.unit);
  if (unitMatch && (isMeasure || words[unitMatch.endIndex] === "of")) {
    amount.unit = unitMatch.unit;
    // "Tall" is a coffee shop's small size, but a tall glass is large.
    if (words[index - 1] === "tall") amount.size = "large";
    if (/^slivers?$/.test(words[index] ?? "")) amount.size = "mini";
    amount.quantity += added?.fraction ?? 0;
    index = added?.endIndex ?? unitMatch.endIndex;
  }

  if (index === startIndex) return null;
  return { amount, startIndex, endIndex: words[index] === "of" ? index + 1 : index };
}
