import { extractTerms } from "../../text/tokenize";
import { createName, isDish } from "../names";
import { isFragment } from "../phrases/phrase";
import { hasUnrequestedForm } from "../phrases/refineFood";
import type { NameToken, ParseContext } from "../types";
import type { ParsedLine } from "./parseLine";
import { hasUnknownWord } from "./splitFields";

/** Words of USDA's names that the catalog does not index. */
const UNINDEXED_PATTERN = /\b(without|no|not) (added )?[a-z]+( added)?|\bdry heat\b|\b100%|\(?\bincludes .*/gi;
/** A list of this many parts does not match one food by chance. */
const MIN_UNMISTAKABLE_FIELD_COUNT = 5;

/** In lowercase, parts that each name a food more often form a list: "60 g bread, cheese". */
function canBeInverted({ name, isCapitalized, fields }: ParsedLine): boolean {
  if (!name.includes(",")) return false;
  const hasFieldWithoutFood = fields.some(({ foods }) => foods.length === 0);
  const hasOnlyDescriptors = fields.slice(1).every(({ phrases }) => phrases.every(isFragment));
  return isCapitalized || (hasFieldWithoutFood && !hasOnlyDescriptors);
}

/** Returns the food that has every word of a name in a food database's order: "Pork, loin, chop, lean". */
export function findDatabaseName(line: ParsedLine, context: ParseContext): NameToken | null {
  if (!canBeInverted(line)) return null;
  const { fields } = line;
  const text = line.name.replace(UNINDEXED_PATTERN, "").toLowerCase();
  const match = context.catalog.matchFood(text, context);
  if (match === null || match.unmatchedWords.length > 0 || hasUnrequestedForm(match.food, text)) return null;

  const name = createName(match.food.name.toLowerCase(), match.food);
  const firstName = fields[0]?.foods.at(-1)?.head;
  // A dish can have every food of a list: "Egg, Bacon, Biscuit".
  if (match.food.recipe !== null && (!line.isCapitalized || / (and|with|on) /.test(name.text))) return null;
  const typedTerms = extractTerms(text);
  const isSpelledOut = extractTerms(name.text).every(term => typedTerms.includes(term));
  const isSameKind = firstName === undefined || firstName.category === name.category;
  if (!isSameKind) return isSpelledOut && !isDish(name) ? name : null;
  return isSpelledOut || fields.some(hasUnknownWord) || fields.length >= MIN_UNMISTAKABLE_FIELD_COUNT ? name : null;
}
