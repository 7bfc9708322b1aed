import { readDiaryLine } from "../diary/readDiaryLine";
import { tokenizeDescription } from "../tokens/tokenizeDescription";
import type { ParseContext, Phrase } from "../types";
import { attachFragments } from "./attachFragments";
import { attachVarieties } from "./attachVarieties";
import { expandHeadings } from "./expandHeadings";
import { groupTokens } from "./groupTokens";
import { joinCompoundNames } from "./joinCompoundNames";
import { joinIngredientNames } from "./joinIngredientNames";
import { joinInvertedNames } from "./joinInvertedNames";
import { joinProductNames } from "./joinProductNames";
import { mergeAppositions } from "./mergeAppositions";
import { mergeCountedCuts } from "./mergeCountedCuts";
import { readBareCalories } from "./readBareCalories";
import { isProse, resolveProse } from "./resolveProse";
import { selectEatenFoods } from "./selectEatenFoods";
import { shareNouns } from "./shareNouns";

function readFreeText(text: string, context: ParseContext): Phrase[] {
  if (text === "") return [];
  let phrases = groupTokens(tokenizeDescription(text, context));
  phrases = joinCompoundNames(phrases);
  phrases = joinInvertedNames(phrases, context);
  phrases = attachVarieties(phrases);
  phrases = joinProductNames(phrases);
  phrases = joinIngredientNames(phrases, context);
  phrases = shareNouns(phrases, context);
  phrases = attachFragments(phrases).map(readBareCalories);
  phrases = expandHeadings(phrases, context);
  phrases = mergeAppositions(phrases);
  return isProse(text) ? resolveProse(phrases) : phrases;
}

/** Returns one phrase for each food that `text` says was eaten. */
export function readPhrases(text: string, context: ParseContext): Phrase[] {
  const phrases: Phrase[] = [];
  const pendingLines: string[] = [];
  const readPendingLines = (): Phrase[] => readFreeText(pendingLines.splice(0).join("\n"), context);
  for (const line of text.split("\n")) {
    const linePhrases = readDiaryLine(line, context);
    if (linePhrases === null) pendingLines.push(line);
    else phrases.push(...readPendingLines(), ...linePhrases);
  }
  return mergeCountedCuts(selectEatenFoods([...phrases, ...readPendingLines()]));
}
