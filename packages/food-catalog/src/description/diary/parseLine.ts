import { isDrink, isFlavoredBrand, mentionsName } from "../names";
import { isUsualAddition } from "../phrases/applyAdditionWeight";
import { isEatenAmount } from "../phrases/attachFragments";
import { hasHead } from "../phrases/phrase";
import type { NameToken, ParseContext, Phrase, Token } from "../types";
import { type Measure, readMeasure } from "./readMeasure";
import { isProduct } from "./selectMainName";
import { type DiaryLine, splitDiaryLine } from "./splitDiaryLine";
import { type Field, splitFields } from "./splitFields";
import { tokenizeLine } from "./tokenizeLine";

export interface ParsedLine extends DiaryLine, Measure {
  amountText: string;
  nameTokens: Token[];
  fields: Field[];
  /** True when the line's format indicates that it was copied from a food database, regardless of its foods. */
  isCopied: boolean;
  /** True for a bare amount and a single phrase without a brand, which the free text rules read as well. */
  isPlain: boolean;
}

const CALORIES_PATTERN = /cal(ories|s)?$/;
const ARTICLE_PATTERN = /^(an?|some) /;
const FIELD_OR_NUMBER_PATTERN = /,| - | \d/;

/** True for a line that the free text rules read as well, so that it need not be tokenized twice. */
function isSimpleLine({ name, isCapitalized, hasNote }: DiaryLine): boolean {
  return isCapitalized ? !hasNote && /^[a-z]+$/i.test(name) : !name.includes(",") || /(,| and) an? /.test(name);
}

/** True for an own food, "ate half", the "a Coke" of a list, and calories before a further food. */
function needsFreeTextRules(phrase: Phrase, index: number, phrases: Phrase[]): boolean {
  const { head, link, text } = phrase;
  if (CALORIES_PATTERN.test(text) && phrases.slice(index + 1).some(hasHead)) return true;
  return head?.category === null || isEatenAmount(phrase) || link === "uneaten" || ARTICLE_PATTERN.test(text);
}

/** True for "1 Latte, 2 Cookies", and false for a count that restates the amount: "28 g Tortilla Chips, 19 Chips". */
function hasSecondQuantity(phrases: Phrase[]): boolean {
  const [first, ...others] = phrases.filter(hasHead);
  return others.some(
    ({ head, amount, text }) =>
      amount !== null && (amount.quantity !== 1 || /^(1|one) /.test(text)) && !first?.head.text.includes(head.text),
  );
}

/** True when `noun` counts the food of `line`, as in "2 cookies Oreo", and is no food itself, as in "2 tacos Coke". */
function isUnitNoun(noun: NameToken, { name }: DiaryLine, phrases: Phrase[]): boolean {
  const lastName = phrases.findLast(hasHead)?.head;
  const hasAddition = lastName !== undefined && (isDrink(lastName) || isUsualAddition(noun, lastName));
  return mentionsName(name, noun) || (isProduct(noun) && !hasAddition);
}

/** Returns null unless `text` is one amount and words that can be one name. */
export function parseLine(text: string, context: ParseContext): ParsedLine | null {
  const line = splitDiaryLine(text.trim());
  if (line === null || isSimpleLine(line)) return null;
  const [measureTokens, nameTokens] = tokenizeLine(line, context);
  const measure = readMeasure(measureTokens);
  if (measure === null) return null;

  const fields = splitFields(nameTokens, line.name);
  const phrases = fields.flatMap(field => field.phrases);
  const hasUnitNoun = measure.nouns.length > 0;
  if (hasUnitNoun && !measure.nouns.every(noun => isUnitNoun(noun, line, phrases))) return null;
  const isCopied = line.isCapitalized && (line.maker !== "" || hasUnitNoun || fields.some(({ isMaker }) => isMaker));
  if (phrases.some(needsFreeTextRules) || (!isCopied && hasSecondQuantity(phrases))) return null;

  const hasBrand =
    nameTokens[0]?.text === line.maker.toLowerCase() || phrases.some(({ head }) => head && isFlavoredBrand(head));
  const isPlain =
    phrases.length === 1 && measureTokens.length === 1 && !FIELD_OR_NUMBER_PATTERN.test(line.name) && !hasBrand;
  return { ...line, ...measure, amountText: measureTokens[0]?.text ?? "", nameTokens, fields, isCopied, isPlain };
}
