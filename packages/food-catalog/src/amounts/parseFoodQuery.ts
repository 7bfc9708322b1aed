import { removeCompanyNames } from "../text/removeCompanyNames";
import { findAmounts, splitAmountWords } from "./findAmounts";
import type { AmountMatch } from "./readSimpleAmount";
import { findUnit, type FoodAmount, isMeasuredAmount, isUnitPrefix, type Unit } from "./units";

interface FoodQuery {
  foodName: string;
  amount: FoodAmount | null;
}

/** From this value up, a number after the name with no unit is a mass in grams: "chicken 150". */
const MIN_IMPLIED_GRAMS = 20;
const UNITS_AFTER_NAME: (Unit | null)[] = ["slice", "fillet", "square", "half"];
/** These units also select the food: "fish sticks". */
const UNITS_IN_NAME: (Unit | null)[] = ["stick", "link"];
/** Any other size after a company is part of a product's name: "McDonald's Big Breakfast". */
const MENU_SIZE_PATTERN = /^(small|medium|large|tall|grande|venti)$/i;

/** True for the size in "Starbucks grande latte". */
function isMenuSize(words: string[], { startIndex, endIndex }: AmountMatch): boolean {
  const isSize = endIndex < words.length && MENU_SIZE_PATTERN.test(words.slice(startIndex, endIndex).join(" "));
  return isSize && removeCompanyNames(words.slice(0, startIndex).join(" ")) === "";
}

function startsWithNumeral(words: string[], { startIndex }: AmountMatch): boolean {
  return /^(x |\.)?[\d¼-¾⅐-⅞]/.test(words.slice(startIndex, startIndex + 2).join(" "));
}

function isTrailingAmount(words: string[], match: AmountMatch): boolean {
  const [nextWord, ...laterWords] = words.slice(match.endIndex);
  if (match.amount.unit !== null) return nextWord === undefined;
  // "Burger at 12" ends in a time of day.
  if (words[match.startIndex - 1]?.toLowerCase() === "at") return false;
  // The unit may be half-typed: "chicken 150 gra".
  return startsWithNumeral(words, match) && laterWords.length === 0 && isUnitPrefix(nextWord ?? "");
}

function selectAmount(leading: FoodAmount | undefined, trailing: FoodAmount | undefined): FoodAmount | null {
  if (trailing === undefined) return leading ?? null;
  if (trailing.unit === null && trailing.quantity >= MIN_IMPLIED_GRAMS) return { ...trailing, unit: "g" };
  return isMeasuredAmount(trailing) ? trailing : (leading ?? trailing);
}

/**
 * Separates a leading or trailing amount from the food's name. `foodName` is empty while `text` is only an amount,
 * as in "150 g".
 */
export function parseFoodQuery(text: string): FoodQuery {
  const words = splitAmountWords(text);
  const matches = findAmounts(words);
  const trailing = matches.find(match => match.startIndex > 0 && isTrailingAmount(words, match));
  // A lone word such as "a" or "ten" is the start of "apple" or "tenderloin".
  const leading = matches.find(match =>
    match.startIndex === 0 ? words.length > 1 || startsWithNumeral(words, match) : isMenuSize(words, match),
  );

  const companyWords = words.slice(0, leading?.startIndex ?? 0);
  const nameWords = [...companyWords, ...words.slice(leading?.endIndex, trailing?.startIndex)].filter(
    word => !/^[-–=]$/.test(word),
  );
  const amount = selectAmount(leading?.amount, trailing?.amount);
  // As the head noun, the shape in "peach halves" would match half and half.
  const foodName = nameWords.join(" ").replace(/ halves$/i, "");
  if (amount === null || amount.quantity === 0) return { foodName, amount: null };

  // The unit of a count may follow the name: "3 bacon slices".
  const lastUnit = findUnit(nameWords[nameWords.length - 1] ?? "");
  if (amount.unit !== null || nameWords.length < 2) return { foodName, amount };
  if (UNITS_AFTER_NAME.includes(lastUnit))
    return { foodName: nameWords.slice(0, -1).join(" "), amount: { ...amount, unit: lastUnit } };
  return { foodName, amount: UNITS_IN_NAME.includes(lastUnit) ? { ...amount, unit: lastUnit } : amount };
}
