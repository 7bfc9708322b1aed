import { canBeVarietyOf } from "../../text/productKinds";
import {
  findName,
  FLAVOR_CATEGORIES,
 
  hasCategory,
  isBrand,
  isDish,
  isDrink,
  mentionsName,
} from "../names";
import { isUsualAddition } from "../phrases/applyAdditionWeight";
import { isEatenAmount } from "../phrases/attachFragments";
import { createPhrase, hasHead } from "../phrases/phrase";
import type { NameToken, ParseContext, Phrase } from "../types";
import { CLASS_NOUNS } from "../words/foodNouns";
import { findDatabaseName } from "./findDatabaseName";
import { findImpliedHead } from "./findImpliedHead";
import { findReorderedName } from "./findReorderedName";
import { isMealList } from "./isMealList";
import { isOneName } from "./isOneName";
import { mergeFields } from "./mergeFields";
import { calculateLineAmount, type Measure, readMeasure } from "./readMeasure";
import { isProduct, selectMainName } from "./selectMainName";
import { type DiaryLine, splitDiaryLine } from "./splitDiaryLine";
import { type Field, hasUnknownWord, splitFields } from "./splitFields";
import { tokenizeLine } from "./tokenizeLine";

/** Matches "with" anywhere, and "and" or "on" before the first comma: "Toast and Eggs", but not "Dip, Kale and Feta". */
const LINKED_FOODS_PATTERN = /\b(with|w)\b|^[^,]*(\b(and|on)\b|[&+])/i;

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

/** True when the line's format indicates that it was copied from a food database, regardless of its foods. */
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

/** One capital letter may be only that of a brand in a typed list: "2 Weetabix banana coffee". */
function isTitleCase({ name, isCapitalized }: DiaryLine, phrases: Phrase[]): boolean {
  const mainText = name.replace(/\(.*?\)/g, "");
  const [first, ...others] = phrases.flatMap(({ head }) => head ?? []);
  const isBrandInList =
    first !== undefined &&
    isBrand(first) &&
    !name.includes(",") &&
    others.some(({ text }) => mainText.includes(` ${text}`));
  return isCapitalized && !isBrandInList;
}

/** The unit names the food when the name gives only its flavor or filling: "1 bar Caramel Sea Salt". */
function selectHead(measure: Measure, fields: Field[], context: ParseContext): NameToken | null {
  const { amount, nouns } = measure;
  const head = selectMainName(fields, measure);
  const unitName = nouns[0] ?? (amount.unit === "bar" ? findName(context, "bar") : null);
  if (head === null || unitName === null || !isProduct(unitName)) return head ?? unitName;
  const isFilling = isDish(unitName) && !isProduct(head);
  return (isFilling || hasCategory(head, FLAVOR_CATEGORIES)) && canBeVarietyOf(head, unitName) ? unitName : head;
}

/**
 * Reads a line that is one amount and one name, as food diaries and databases write them: "2 slices Hovis - Bread,
 * Wholemeal". Returns null for any other line.
 */
export function readDiaryLine(text: string, context: ParseContext): Phrase[] | null {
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

  const databaseName = findDatabaseName(line, fields, context) ?? findReorderedName(line, nameTokens, context);
  const isExportedName = line.isExported && !LINKED_FOODS_PATTERN.test(line.name);
  const isName = isCopied || (isTitleCase(line, phrases) && (isExportedName || isOneName(fields, measure.amount, context)));
  const isPlain =
    phrases.length === 1 &&
    measureTokens.length === 1 &&
    !/,| - | \d/.test(line.name) &&
    nameTokens[0]?.text !== line.maker.toLowerCase();
  const impliedHead = line.isCapitalized ? findImpliedHead(line, nameTokens, context) : null;
  const head = impliedHead ?? databaseName ?? (isName && !isPlain ? selectHead(measure, fields, context) : null);
  if (head === null || (head !== databaseName && isMealList(head, measure.amount, fields, context))) return null;

  const amount = calculateLineAmount(measure, nameTokens, head);
  const main = createPhrase("clause", { text: measureTokens[0]?.text, modifiers: measure.descriptors });
  return mergeFields({ ...main, head, amount }, fields, head === databaseName);
}
