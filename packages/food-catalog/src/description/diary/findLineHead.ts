import { canBeVarietyOf } from "../../text/productKinds";
import { findName, FLAVOR_CATEGORIES, hasCategory, isDish } from "../names";
import type { NameToken, ParseContext } from "../types";
import { findDatabaseName } from "./findDatabaseName";
import { findImpliedHead } from "./findImpliedHead";
import { findReorderedName } from "./findReorderedName";
import { isExcessiveAmount } from "./isExcessiveAmount";
import { isFoodPair } from "./isFoodPair";
import { isIngredientList } from "./isIngredientList";
import { isMealList } from "./isMealList";
import { isOneName } from "./isOneName";
import type { ParsedLine } from "./parseLine";
import { isProduct, selectMainName } from "./selectMainName";

interface LineHead {
  head: NameToken;
  /** True when the food of `head` accounts for every word of the line. */
  isFullMatch: boolean;
}

/** Matches "with" anywhere, and "and" or "on" before the first comma: "Toast and Eggs", but not "Dip, Kale and Feta". */
const LINKED_FOODS_PATTERN = /\b(with|w)\b|^[^,]*(\b(and|on)\b|[&+])/i;

function hasFormOfOneName(line: ParsedLine, context: ParseContext): boolean {
  if (line.isCopied) return true;
  if (!line.isCapitalized) return false;
  if (line.isExported && !LINKED_FOODS_PATTERN.test(line.name)) return true;
  return isIngredientList(line, context) || isOneName(line.fields, line.amount, context);
}

/** The unit names the food when the name gives only its flavor or filling: "1 bar Caramel Sea Salt". */
function selectHead(line: ParsedLine, context: ParseContext): NameToken | null {
  const head = selectMainName(line);
  const unitName = line.nouns[0] ?? (line.amount.unit === "bar" ? findName(context, "bar") : null);
  if (head === null || unitName === null) return head ?? unitName;
  const isFilling = isDish(unitName) && !isProduct(head);
  return (isFilling || hasCategory(head, FLAVOR_CATEGORIES)) && canBeVarietyOf(head, unitName) ? unitName : head;
}

function findFullMatch(line: ParsedLine, context: ParseContext): NameToken | null {
  const databaseName = findDatabaseName(line, context);
  const reorderedName = databaseName ? null : findReorderedName(line, context);
  // "1 cup Salad Ranch" is not a cup of ranch salad dressing.
  const isTopping = reorderedName?.category === "condiment" && isExcessiveAmount(line.amount, reorderedName);
  return databaseName ?? (isTopping ? null : reorderedName);
}

/** Returns the one food that `line` names, or null when it lists several or the free text rules read it as well. */
export function findLineHead(line: ParsedLine, context: ParseContext): LineHead | null {
  if (isFoodPair(line)) return null;
  const impliedHead = line.isCapitalized ? findImpliedHead(line, context) : null;
  const fullMatch = impliedHead ? null : findFullMatch(line, context);
  if (fullMatch) return { head: fullMatch, isFullMatch: true };

  const head = impliedHead ?? (!line.isPlain && hasFormOfOneName(line, context) ? selectHead(line, context) : null);
  return head && !isMealList(head, line, context) ? { head, isFullMatch: false } : null;
}
