import { findName, FLAVOR_CATEGORIES, getHeadNoun, hasCategory, mentionsName } from "../names";
import { isEatenAmount } from "../phrases/attachFragments";
import { createPhrase, hasHead } from "../phrases/phrase";
import { tokenizeDescription } from "../tokens/tokenizeDescription";
import type { NameToken, ParseContext, Phrase, Token } from "../types";
import { CLASS_NOUNS } from "../words/foodNouns";
import { findDatabaseName } from "./findDatabaseName";
import { isMealList, isOneName } from "./isOneName";
import { mergeFields } from "./mergeFields";
import { calculateLineAmount, type Measure, readMeasure } from "./readMeasure";
import { isProduct, selectMainPhrase } from "./selectMainPhrase";
import { type DiaryLine, splitDiaryLine } from "./splitDiaryLine";
import { type Field, hasUnknownWord, splitFields } from "./splitFields";

/** Matches "with" anywhere, and "and" or "on" before the first comma: "Toast and Eggs", but not "Dip, Kale and Feta". */
const LINKED_FOODS_PATTERN = /\b(with|w)\b|^[^,]*(\b(and|on)\b|[&+])/i;

/** True for a line that the free text rules read as well, so that it need not be tokenized twice. */
function isSimpleLine({ name, isCapitalized, hasNote }: DiaryLine): boolean {
  return isCapitalized ? !hasNote && /^[a-z]+$/i.test(name) : !name.includes(",");
}

/** A plain amount is tokenized with its name, because rewrite rules span both: "3 Egg Omelet". */
function tokenizeLine({ measure, name, hasNote }: DiaryLine, context: ParseContext): [measure: Token[], name: Token[]] {
  if (hasNote || /,| - /.test(name)) return [tokenizeDescription(measure, context), tokenizeDescription(name, context)];
  const tokens = tokenizeDescription(measure + name, context);
  return [tokens.slice(0, 1), tokens.slice(1)];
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
function isCopiedName({ name }: DiaryLine, { amount, nouns }: Measure, fields: Field[]): boolean {
  const categories = fields.flatMap(({ foods }) => foods.map(({ head }) => head.category));
  const isRepeated = (noun: NameToken): boolean =>
    mentionsName(name, noun) || (CLASS_NOUNS.has(noun.text) && categories.includes(noun.category));
  if (!nouns.every(noun => isRepeated(noun) || isProduct(noun))) return false;
  const repeatsNouns = nouns.length > 0 && nouns.every(isRepeated);
  const isUnknownProduct = amount.unit !== null && /, [A-Z]/.test(name) && fields.slice(0, 1).some(hasUnknownWord);
  return repeatsNouns || isUnknownProduct || fields.some(({ isMaker }) => isMaker);
}

/** One capital letter may be only that of a brand in a typed list: "2 Weetabix banana coffee". */
function isTitleCase({ name, isCapitalized }: DiaryLine, phrases: Phrase[]): boolean {
  const mainText = name.replace(/\(.*?\)/g, "");
  return (
    isCapitalized &&
    phrases.every(({ head }) => head === null || /^\d/.test(head.text) || !mainText.includes(` ${head.text}`))
  );
}

/** The unit names the food when the name gives only its flavor: "1 bar Caramel Sea Salt". */
function selectHead({ amount, nouns }: Measure, fields: Field[], context: ParseContext): NameToken | null {
  const headNouns = [...nouns.map(({ text }) => text), amount.unit ?? ""].map(getHeadNoun);
  const head = selectMainPhrase(fields, headNouns)?.head ?? null;
  const unitName = nouns[0] ?? (amount.unit === "bar" ? findName(context, "bar") : null);
  const isFlavorOnly =
    head === null || (unitName !== null && isProduct(unitName) && hasCategory(head, FLAVOR_CATEGORIES));
  return isFlavorOnly ? unitName : head;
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

  const databaseName = findDatabaseName(line, fields, context);
  const isExportedName = line.isExported && !LINKED_FOODS_PATTERN.test(line.name);
  const isName = isCopied || (isTitleCase(line, phrases) && (isExportedName || isOneName(fields, context)));
  const isPlain = phrases.length === 1 && measureTokens.length === 1 && !/,| - | \d/.test(line.name);
  if (!databaseName && (!isName || isPlain || isMealList(fields, context))) return null;

  const head = databaseName ?? selectHead(measure, fields, context);
  if (head === null) return null;
  const amount = calculateLineAmount(measure, nameTokens, head);
  const main = createPhrase("clause", { text: measureTokens[0]?.text, modifiers: measure.descriptors });
  return mergeFields({ ...main, head, amount }, fields, databaseName !== null);
}
