import { isStandardAmount } from "../../amounts/units";
import { findName, getHeadNoun, mentionsName } from "../names";
import { isEatenAmount } from "../phrases/attachFragments";
import { createPhrase, hasHead, mergePhrases } from "../phrases/phrase";
import { tokenizeDescription } from "../tokens/tokenizeDescription";
import type { FoodPhrase, NameToken, ParseContext, Phrase, Token } from "../types";
import { CLASS_NOUNS } from "../words/foodNouns";
import { findDatabaseName } from "./findDatabaseName";
import { isMealList, isOneName } from "./isOneName";
import { calculateLineAmount, type Measure, readMeasure } from "./readMeasure";
import { isProduct, selectMainPhrase } from "./selectMainPhrase";
import { type DiaryLine, splitDiaryLine } from "./splitDiaryLine";
import { type Field, hasUnknownWord, splitFields } from "./splitFields";

/** A plain amount is tokenized with its name, because rewrite rules span both: "3 Egg Omelet". */
function tokenizeLine({ measure, name }: DiaryLine, context: ParseContext): [measure: Token[], name: Token[]] {
  const measureTokens = tokenizeDescription(measure, context);
  if (measureTokens.length > 1 || /,| - /.test(name)) return [measureTokens, tokenizeDescription(name, context)];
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

/** True when the line has a sign that it was copied from a food database, whatever foods its name has. */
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
  return isCapitalized && phrases.every(({ head }) => head === null || !mainText.includes(` ${head.text}`));
}

/** Returns the words of `field` as modifiers of `main`. A maker's words select no variety. */
function listModifiers({ phrases, isMaker }: Field, main: NameToken): Phrase["modifiers"] {
  const tokens = phrases.flatMap(({ head, modifiers }) => [...modifiers, ...(head ? [head] : [])]);
  return tokens.flatMap((token): Phrase["modifiers"] => {
    if (token === main) return [];
    if (isMaker && !tokens.includes(main)) return [{ type: "company", text: token.text }];
    return token.type === "name" && (mentionsName(main.text, token) || token.food.name === main.food.name)
      ? []
      : [token];
  });
}

/**
 * Reads a line that is one amount and one name, as food diaries and databases write them: "2 slices Hovis - Bread,
 * Wholemeal". Returns null for any other line.
 */
export function readDiaryLine(text: string, context: ParseContext): Phrase[] | null {
  const line = splitDiaryLine(text.trim());
  if (line === null || (!line.isCapitalized && !line.name.includes(","))) return null;
  const [measureTokens, nameTokens] = tokenizeLine(line, context);
  const measure = readMeasure(measureTokens);
  if (measure === null) return null;

  const fields = splitFields(nameTokens, line.name);
  const phrases = fields.flatMap(field => field.phrases);
  const isCopied = line.isCapitalized && isCopiedName(line, measure, fields);
  if (phrases.some(needsFreeTextRules)) return null;
  if (!isCopied && (measure.nouns.length > 0 || phrases.filter(hasHead).slice(1).some(hasOwnQuantity))) return null;

  const databaseName = findDatabaseName(line, fields, context);
  const isName = isCopied || (isTitleCase(line, phrases) && isOneName(fields, context));
  const isPlain = phrases.length === 1 && measureTokens.length === 1 && !/,| - | \d/.test(line.name);
  if (!databaseName && (!isName || isPlain || isMealList(fields, context))) return null;

  const nouns = [...measure.nouns.map(noun => noun.text), measure.amount.unit ?? ""].map(getHeadNoun);
  const head =
    databaseName ??
    selectMainPhrase(fields, nouns)?.head ??
    measure.nouns[0] ??
    (measure.amount.unit === "bar" ? findName(context, "bar") : null);
  if (!head) return null;

  const isAddition = ({ link, foods }: Field): boolean =>
    link === "with" && !databaseName && !isStandardAmount(measure.amount) && foods.every(food => food.head !== head);
  const otherFields = fields.filter(field => field.link === "negation" || isAddition(field));
  const nameFields = fields.filter(field => !otherFields.includes(field));
  const amount = calculateLineAmount(measure, nameTokens, head);
  const measureText = measureTokens[0]?.text;
  const phrase: FoodPhrase = {
    ...nameFields.flatMap(field => field.phrases).reduce(mergePhrases, createPhrase("clause", { text: measureText })),
    head,
    amount,
    isTotalAmount: isStandardAmount(amount),
    modifiers: databaseName ? [] : [...measure.descriptors, ...nameFields.flatMap(field => listModifiers(field, head))],
  };
  return [phrase, ...otherFields.flatMap(field => field.phrases).filter(hasHead)];
}
