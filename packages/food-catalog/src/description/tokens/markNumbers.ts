import type { NutrientKey } from "@steadyplate/contracts/nutrients";

import { findAmounts } from "../../amounts/findAmounts";
import { readQuantity } from "../../amounts/readQuantity";
import { OUNCE_GRAMS } from "../../amounts/units";
import { findName } from "../names";
import type { NutrientBasis, ParseContext, Token } from "../types";
import { findWordRole } from "../words/grammarWords";
import { listUnclassifiedWords, replaceSpans } from "./replaceSpans";

const KJ_PER_KCAL = 4.184;
const MAX_NUTRIENT_WORD_COUNT = 6;

const NUTRIENT_PATTERN =
  /^(\d[\d.,]*|[a-z]+ hundred[a-z ]*?) ?(k?cals?|(?:kilo)?calories?|kj|(?:g|grams) (?:of )?(?:protein|carbs?|fat))(?: (each|apiece|per [a-z]+|per \d+ (?:g|ml)|(?:in )?total|altogether))?$/;

const MACRO_KEYS: [RegExp, NutrientKey][] = [
  [/protein$/, "proteinG"],
  [/carbs?$/, "carbsG"],
  [/fat$/, "fatG"],
];

/** True when "30 g protein" or "100 g fat" is the start of a weighed food, such as protein powder. */
function startsFoodName(unitText: string, nextWord: string, context: ParseContext): boolean {
  const name = `${unitText.split(" ").at(-1)} ${nextWord}`;
  return (
    name === "fat free" || (/^[a-z]{3,}$/.test(nextWord) && !findWordRole(nextWord) && findName(context, name) !== null)
  );
}

function parseBasis(text: string | undefined): NutrientBasis {
  if (text === undefined) return "phrase";
  if (/total|altogether/.test(text)) return "total";
  if (/ (oz|ounce)$/.test(text)) return OUNCE_GRAMS;
  return Number(/\d+/.exec(text)?.[0]) || "each";
}

/** Marks calories and macros that the text states, such as "140 cal each" and "20 g protein". */
export function markNutrients(tokens: Token[], context: ParseContext): Token[] {
  return replaceSpans(tokens, MAX_NUTRIENT_WORD_COUNT, (text, _, endIndex) => {
    const [, number = "", unit = "", basis] = NUTRIENT_PATTERN.exec(text) ?? [];
    const numberWords = number.split(" ");
    const { quantity, endIndex: numberWordCount } = readQuantity(numberWords, 0) ?? {};
    if (quantity === undefined || numberWordCount !== numberWords.length) return null;

    const key = MACRO_KEYS.find(([pattern]) => pattern.test(unit))?.[1] ?? "kcal";
    const nextWord = tokens[endIndex]?.text ?? "";
    if (key !== "kcal" && startsFoodName(unit, nextWord, context)) return null;
    const value = unit === "kj" ? quantity / KJ_PER_KCAL : quantity;
    // The singular before a name describes one item: "2 slices of 45 calorie bread".
    const isAdjective = text.endsWith("calorie") && tokens[endIndex]?.type === "word" && nextWord !== "and";
    return [{ type: "nutrient", text, key, value, basis: isAdjective ? "each" : parseBasis(basis) }];
  });
}

/** Marks the rewrite rules' "÷3" (three people shared) and "÷+3" (shared with three others). */
export function markShares(tokens: Token[]): Token[] {
  return tokens.map(token => {
    const [, plusSign, count] = /^÷(\+?)(.+)/.exec(token.text) ?? [];
    if (count === undefined) return token;
    const personCount = (readQuantity([count], 0)?.quantity ?? 1) + (plusSign ? 1 : 0);
    return { type: "share", text: "shared", share: 1 / Math.max(1, personCount) };
  });
}

export function markAmounts(tokens: Token[]): Token[] {
  const words = listUnclassifiedWords(tokens);
  const result: Token[] = [];
  let index = 0;
  for (const { amount, startIndex, endIndex } of findAmounts(words)) {
    const text = words.slice(startIndex, endIndex).join(" ");
    const isEach =
      /^([a-z]+ ){0,3}each\b/.test(words.slice(endIndex, endIndex + 4).join(" ")) ||
      /\beach( with)?$/.test(words.slice(Math.max(0, startIndex - 2), startIndex).join(" "));
    result.push(...tokens.slice(index, startIndex), { type: "amount", text, amount, isEach });
    index = endIndex;
  }
  return result.concat(tokens.slice(index));
}
