import { readQuantity, skipAddedHalf } from "./readQuantity";
import {
  findCountedUnit,
  findUnit,
  type FoodAmount,
  isMeasuredAmount,
  isStandardAmount,
  type PortionSize,
} from "./units";

export interface AmountMatch {
  amount: FoodAmount;
  startIndex: number;
  /** Index of the first word after the amount. */
  endIndex: number;
}

/** Food names that start with a number, a size or a unit. */
const NAME_PATTERN = new RegExp(
  `^(${[
    "(7|seven) up",
    "(3|three) (musketeers|bean salad)",
    "(3|4|three|four) cheese (pizza|ravioli|lasagna|sauce)",
    "(5|five) spice",
    "100 grand",
    "1000 island",
    "omega 3",
    "(\\d+|seven|nine|twelve) ((whole )?grains?(?! of)|layer)",
    "([\\d.]+|one|two|six|twelve) (%|percent|inch|proof)",
    "half (and|&|n) half",
    "big macs?",
    "pan (fried|seared|roasted|grilled|pizzas?|dulce|de|crust|cakes?)",
    "ring (pop|ding|dough?nut|donut|bologna)s?",
    "kid'?s? (meals?|cuisine)",
    "(7|seven) (and|&) (7|seven)",
    "french 75",
    "finger (sandwich(es)?|rolls?|buns?)",
    "three cup chicken",
    "little (debbie|caesar'?s|gem)",
    "mini (cheddars|rolls?|wheats|babybels?)",
    "thin mints?",
    "pound cakes?",
    "cubed? steaks?",
    "over medium",
    "honey bunches",
    "spoon size",
    "pot (pies?|roast|stickers?)",
    "(small|medium|large) (curd|grain|rare)",
    "(thin|thick|medium) crust",
    "whole (milk|wheat|grain|meal|fat|foods)",
  ].join("|")})(?= |$)`,
);

const SIZE_PATTERNS: [PortionSize, RegExp][] = [
  ["mini", /^(minis?|miniatures?|tiny|personal|(bite|fun|snack)-sized?)$/],
  ["small", /^(small|sm|little|lil|wee|thin|scant|tall|junior|jr)$/],
  ["medium", /^(medium|med|md|grande|average|normal|standard|level|(medium|average|regular|palm|fist)-sized?)$/],
  ["large", /^(large|lg|lge|lrg|venti|big|thick|generous|heaped|heaping|rounded)$/],
  ["jumbo", /^(jumbo|xl|trenta|king-size|huge|massive|giant|extra-large)$/],
];

/**
 * Sizes only at the start of the text or after a quantity: "a kids fries", but not "fries with the kids". Each pattern
 * is tested on the word and those after it.
 */
const LEADING_SIZE_PATTERNS: [PortionSize, RegExp][] = [
  ["small", /^(kid'?s?|kiddie|child'?s?|petite)\b/],
  // The exceptions are the starts of "ribs", "grain", "stack", "loin", "bread", "cake" and "crust".
  ["mini", /^short (?!r|gr|st|loi|bre|cak|cru)/],
];
/** Words between a quantity and its unit that do not change the amount: "1 dry cup", "half of cup". */
const UNIT_QUALIFIER_PATTERN = /^(of|dry|full|whole|entire|packed|measuring|individual)$/;

const VAGUE_SERVING_COUNTS: [RegExp, number][] = [
  [/^some\b/, 1],
  [/^a (little |tiny )?(bit|touch) of\b/, 0.5],
  [/^(the )?rest of\b/, 0.5],
  [/^(lots|a lot|loads|plenty|tons|a ton) of\b/, 1.5],
];

const SUBUNIT_COUNTS: Record<string, number> = {
  "lb oz": 16,
  "kg g": 1000,
  "l ml": 1000,
  "cup tbsp": 16,
  "tbsp tsp": 3,
};

/** Splits `text` into words, with a number apart from its unit or range: "(150g)" gives "150" and "g". */
export function splitAmountWords(text: string): string[] {
  return text
    .replace(/(\d)[x×](?=\d|\s|$)/gi, "$1 x ")
    .replace(/(^|\s)[x×](?=\d|\s)/gi, " x ")
    .replace(/(\d)[-–](?=\d)/g, "$1 - ")
    .replace(/ty-(?=one|two|three|four|five|six|seven|eight|nine)/gi, "ty ")
    .replace(/([\d¼-¾]|half|quarter)-?([a-z]+)/gi, (match, number: string, suffix: string) =>
      findUnit(suffix) === null ? match : `${number} ${suffix}`,
    )
    .split(/[\s()~]+/)
    .map(word => word.replace(/[.,:;]$/, ""))
    .filter(word => word !== "");
}

function countMatchingWords(pattern: RegExp, words: string[], startIndex: number): number {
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

/** Reads `[quantity] [x] [size] [unit] [and a half] [of]`. */
function readSimpleAmount(words: string[], startIndex: number): AmountMatch | null {
  const quantityMatch = readQuantity(words, words[startIndex] === "x" ? startIndex + 1 : startIndex);
  const amount: FoodAmount = { quantity: quantityMatch?.quantity ?? 1, unit: null };
  if (quantityMatch?.isApproximate) amount.isApproximate = true;

  let index = quantityMatch?.endIndex ?? startIndex;
  if (quantityMatch && words[index] === "x") index += 1;
  const sizeMatch = readSize(words, index, quantityMatch !== null || startIndex === 0);
  if (sizeMatch) amount.size = sizeMatch.size;
  index = sizeMatch?.endIndex ?? index;
  if (quantityMatch && UNIT_QUALIFIER_PATTERN.test(words[index] ?? "") && findUnit(words[index + 1] ?? "")) index += 1;

  const twoWordUnit = findUnit(`${words[index]} ${words[index + 1]}`);
  const unit = twoWordUnit ?? (quantityMatch ? findCountedUnit : findUnit)(words[index] ?? "");
  const unitEndIndex = index + (twoWordUnit === null ? 1 : 2);
  // Without a quantity, a size or "of", the word belongs to a name such as "pound cake" or "pot roast".
  const halfEndIndex = skipAddedHalf(words, unitEndIndex);
  const hasQuantity = index > startIndex || halfEndIndex !== null;
  if (unit !== null && (hasQuantity || words[unitEndIndex] === "of" || /^(tsp|tbsp|.*ful)$/.test(unit))) {
    amount.unit = unit;
    // "Tall" is a coffee shop's small size, but a tall glass is large.
    if (words[index - 1] === "tall") amount.size = "large";
    if (/^slivers?$/.test(words[index] ?? "")) amount.size = "mini";
    if (halfEndIndex !== null) amount.quantity += 0.5;
    index = halfEndIndex ?? unitEndIndex;
  }

  if (index === startIndex) return null;
  return { amount, startIndex, endIndex: words[index] === "of" ? index + 1 : index };
}

/** Combines two adjacent amounts of which the second is measured: "2 x 150 g", "1 cup (240 ml)". */
function combineAmounts(first: FoodAmount, second: FoodAmount): FoodAmount {
  return first.unit === null ? { ...second, quantity: first.quantity * second.quantity } : second;
}

/** Reads `first` and the smaller unit that follows it: "1 lb 4 oz", "1 cup plus 2 tbsp". */
function readSubunitSum(words: string[], first: AmountMatch): AmountMatch | null {
  const { quantity, unit } = first.amount;
  if (!isStandardAmount(first.amount)) return null;
  const second = readSimpleAmount(words, first.endIndex + (/^(and|plus)$/.test(words[first.endIndex] ?? "") ? 1 : 0));
  const subunitCount = quantity * (SUBUNIT_COUNTS[`${unit} ${second?.amount.unit}`] ?? 0);
  // A second amount of about the same size restates the first: "1 lb (16 oz)", "1/3 cup (5 tbsp)".
  const maxAddend = Number.isInteger(quantity) ? subunitCount / quantity : subunitCount / 2;
  if (second === null || !(second.amount.quantity < maxAddend)) return null;
  const amount = { ...second.amount, quantity: subunitCount + second.amount.quantity };
  return { amount, startIndex: first.startIndex, endIndex: second.endIndex };
}

function readAmount(words: string[], startIndex: number): AmountMatch | null {
  for (const [pattern, quantity] of VAGUE_SERVING_COUNTS) {
    const endIndex = startIndex + countMatchingWords(pattern, words, startIndex);
    if (endIndex > startIndex)
      return { amount: { quantity, unit: "serving", isApproximate: true }, startIndex, endIndex };
  }

  const first = readSimpleAmount(words, startIndex);
  if (first === null) return null;
  const sum = readSubunitSum(words, first);
  if (sum !== null) return sum;
  const second = readSimpleAmount(words, first.endIndex);
  // In "3 slices of a large pizza" the second amount describes the whole; in "a pack of 2 bars" it is the count.
  if (first.amount.unit !== null && second?.amount.unit === null && words[first.endIndex - 1] === "of") {
    return { ...(second.amount.quantity > 1 ? second : first), startIndex, endIndex: second.endIndex };
  }
  const match =
    second !== null && isMeasuredAmount(second.amount)
      ? { amount: combineAmounts(first.amount, second.amount), startIndex, endIndex: second.endIndex }
      : first;

  // The container in "a 330 ml can of cola" adds nothing to the measurement.
  const hasContainer = findUnit(words[match.endIndex] ?? "") !== null && words[match.endIndex + 1] === "of";
  return hasContainer ? { ...match, endIndex: match.endIndex + 2 } : match;
}

/** Returns `words` in lowercase, with each word of a name such as "7 up" replaced by an empty string. */
function maskNames(words: string[]): string[] {
  const maskedWords = words.map(word => word.toLowerCase());
  for (let index = 0; index < maskedWords.length; index += 1) {
    maskedWords.fill("", index, index + countMatchingWords(NAME_PATTERN, maskedWords, index));
  }
  return maskedWords;
}

/** Returns every amount in the result of `splitAmountWords`, in order. */
export function findAmounts(words: string[]): AmountMatch[] {
  const maskedWords = maskNames(words);
  const matches: AmountMatch[] = [];
  let index = 0;
  while (index < words.length) {
    const match = readAmount(maskedWords, index);
    if (match !== null) matches.push(match);
    index = match?.endIndex ?? index + 1;
  }
  return matches;
}
