import { createPhrase } from "../phrases/phrase";
import type { ParseContext, Phrase } from "../types";
import { findLineHead } from "./findLineHead";
import { mergeFields } from "./mergeFields";
import { parseLine } from "./parseLine";
import { calculateLineAmount } from "./readMeasure";

/**
 * Reads a line that is one amount and one name, as food diaries and databases write them: "2 slices Hovis - Bread,
 * Wholemeal". Returns null for any other line.
 */
export function readDiaryLine(text: string, context: ParseContext): Phrase[] | null {
  const line = parseLine(text, context);
  const lineHead = line && findLineHead(line, context);
  if (!line || !lineHead) return null;

  const { head, isFullMatch } = lineHead;
  const amount = calculateLineAmount(line, line.nameTokens, head);
  const main = createPhrase("clause", { text: line.amountText, modifiers: line.descriptors });
  return mergeFields({ ...main, head, amount }, line, isFullMatch);
}
