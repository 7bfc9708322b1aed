import { type AmountMatch, countMatchingWords, readSimpleAmount } from "./readSimpleAmount";
import { findUnit, type FoodAmount, isMeasuredAmount, isStandardAmount, type Unit } from "./units";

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
    "half (moons?|baked|smokes?|runners?|caf+|shell)",
    "sheet (pan|cakes?)",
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

const VAGUE_SERVING_COUNTS: [RegExp, number][] = [
  [/^some\b/, 1],
  [/^a (little |tiny )?(bit|touch) of\b/, 0.5],
  [/^(the )?rest of\b/, 0.5],
  [/^(lots|a lot|loads|plenty|tons|a ton) of\b/, 1.5],
];

/** Matches the "11/2" of "11/2 cups". */
const UNSPACED_MIXED_NUMBER_PATTERN = /\b([1-4])(1\/[24]|3\/4)(?= ?(cup|t[bs]|oz|lb))/gi;
/** Units whose count multiplies a measure after them, and those whose count multiplies a count. */
const MEASURED_PACKAGE_UNITS: (Unit | null)[] = [null, "can", "bottle"];
const ORDER_UNITS: (Unit | null)[] = [null, "serving", "bag", "container"];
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
    .replace(UNSPACED_MIXED_NUMBER_PATTERN, "$1 $2")
    .replace(/(\d)[-–](?=\d)/g, "$1 - ")
    .replace(/ty-(?=one|two|three|four|five|six|seven|eight|nine)/gi, "ty ")
    .replace(/([\d¼-¾]|half|quarter)-?([a-z]+)/gi, (match, number: string, suffix: string) =>
      findUnit(suffix) === null ? match : `${number} ${suffix}`,
    )
    .split(/[\s()~]+/)
    .map(word => word.replace(/[.,:;]$/, ""))
    .filter(word => word !== "");
}

/**
 * Combines two adjacent amounts: "2 x 150 g", "1 cup (240 ml)", "2 cans 12 oz", "1 order 6
 * wings". Returns null when they are not one amount.
 */
function combineAmounts(first: FoodAmount, second: FoodAmount, hasTimesSign: boolean): FoodAmount | null {
  const product = { ...second, quantity: first.quantity * second.quantity };
  if (isMeasuredAmount(second)) return MEASURED_PACKAGE_UNITS.includes(first.unit) ? product : second;
  if (second.quantity <= 1) return null;
  // A diary's amount column may repeat the count in the name: "2 2 eggs".
  if (first.unit === null && second.unit === null && !hasTimesSign)
    return first.quantity === second.quantity ? second : null;
  return ORDER_UNITS.includes(first.unit) && (second.unit ?? "piece") === "piece" ? product : null;
}

/** Reads `first` and the smaller unit that follows it: "1 lb 4 oz", "1 cup plus 2 tbsp". */
function readSubunitSum(words: string[], first: AmountMatch): AmountMatch | null {
  const { quantity, unit } = first.amount;
  if (!isStandardAmount(first.amount)) return null;
  const second = readSimpleAmount(words, first.endIndex + (/^(and|plus)$/.test(words[first.endIndex] ?? "") ? 1 : 0));
  const subunitsPerUnit = SUBUNIT_COUNTS[`${unit} ${second?.amount.unit}`];
  if (second === null || subunitsPerUnit === undefined) return null;
  const subunitCount = quantity * subunitsPerUnit;
  // A second amount of about the same size restates the first: "1 lb (16 oz)", "1/3 cup (5 tbsp)".
  if (second.amount.quantity >= (Number.isInteger(quantity) ? subunitsPerUnit : subunitCount / 2)) return null;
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
  const amount = second && combineAmounts(first.amount, second.amount, words[first.endIndex - 1] === "x");
  const match = amount ? { amount, startIndex, endIndex: second.endIndex } : first;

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
