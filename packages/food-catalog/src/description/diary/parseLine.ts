import { isDrink, isFlavoredBrand, mentionsName } from "../names";
import { isUsualAddition } from "../phrases/applyAdditionWeight";
import { isEatenAmount } from "../phrases/attachFragments";
import { hasHead } from "../phrases/phrase";
import type { NameToken, ParseContext, Phrase, Token } from "../types";
import { CLASS_NOUNS } from "../words/foodNouns";
import { type Measure, readMeasure } from "./readMeasure";
import { isProduct } from "./selectMainName";
import { type DiaryLine, splitDiaryLine } from "./splitDiaryLine";
import { type Field, hasUnknownWord, splitFields } from "./splitFields";
import { tokenizeLine } from "./tokenizeLine";

export interface ParsedLine extends DiaryLine, Measure {
  amountText: string;
  nameTokens: Token[];
  fields: Field[];
  /** True when the line's format indicates that it was copied from a food database, regardless of its foods. */
  isCopied: boolean;
  /** True for a bare amount and a single phrase. */
  isPlain: boolean;
}

/** True for a line that the free text rules read as well, so that it need not be tokenized twice. */
function isSimpleLine({ name, isCapitalized, hasNote }: DiaryLine): boolean {
  return isCapitalized ? !hasNote && /^[a-z]+$/i.test(name) : !name.includes(",");
}

/** True for an own food, "ate half", the "a Coke" of a list, and calories before a further food. */
function needsFreeTextRules(phrase: Phrase, index: number, phrases: Phrase[]): boolean {
  const { head, link, text } = phrase;
  if (/cal(ories|s)?$/.test(text) && phrases.slice(index + 1).some(hasHead)) return true;
  return head?.category === null || isEatenAmount(phrase) || link === "uneaten" || /^(an?|some) /.test(text);
}

/** True for the "2 Cookies" of "1 Latte, 2 Cookies". */
function hasOwnQuantity({ head, amount, text }: Phrase): boolean {
  return head !== null && amount !== null && (amount.quantity !== 1 || /^(1|one) /.test(text));
}

function isCopiedName({ name, maker }: DiaryLine, { amount, nouns }: Measure, fields: Field[]): boolean {
  const names = fields.flatMap(({ foods }) => foods.map(({ head }) => head));
  const isUnit = (noun: NameToken): boolean =>
    mentionsName(name, noun) ||
    (CLASS_NOUNS.has(noun.text) && names.some(({ category }) => category === noun.category)) ||
    (isProduct(noun) && !names.slice(-1).some(other => isDrink(other) || isUsualAddition(noun, other)));
  if (!nouns.every(isUnit)) return false;
  const isUnknownProduct = amount.unit !== null && /, [A-Z]/.test(name) && fields.slice(0, 1).some(hasUnknownWord);
  return maker !== "" || nouns.length > 0 || isUnknownProduct || fields.some(({ isMaker }) => isMaker);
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
  const isCopied = line.isCapitalized && isCopiedName(line, measure, fields);
  if (phrases.some(needsFreeTextRules)) return null;
  if (!isCopied && (measure.nouns.length > 0 || phrases.filter(hasHead).slice(1).some(hasOwnQuantity))) return null;

  const hasBrand =
    nameTokens[0]?.text === line.maker.toLowerCase() || phrases.some(({ head }) => head && isFlavoredBrand(head));
  const isPlain = phrases.length === 1 && measureTokens.length === 1 && !/,| - | \d/.test(line.name) && !hasBrand;
  return { ...line, ...measure, amountText: measureTokens[0]?.text ?? "", nameTokens, fields, isCopied, isPlain };
}
