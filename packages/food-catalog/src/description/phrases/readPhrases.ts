import { tokenizeDescription } from "../tokens/tokenizeDescription";
import type { ParseContext, Phrase } from "../types";
import { attachFragments } from "./attachFragments";
import { attachVarieties } from "./attachVarieties";
import { expandHeadings } from "./expandHeadings";
import { groupTokens } from "./groupTokens";
import { joinCompoundNames } from "./joinCompoundNames";
import { joinIngredientNames } from "./joinIngredientNames";
import { joinInvertedName } from "./joinInvertedName";
import { joinListedNames } from "./joinListedNames";
import { joinProductNames } from "./joinProductNames";
import { mergeAppositions } from "./mergeAppositions";
import { isProse, resolveProse } from "./resolveProse";
import { selectEatenFoods } from "./selectEatenFoods";

/** Returns one phrase for each food that `text` says was eaten. */
export function readPhrases(text: string, context: ParseContext): Phrase[] {
  let phrases = groupTokens(tokenizeDescription(text, context));
  phrases = joinListedNames(joinCompoundNames(joinInvertedName(phrases, context)));
  phrases = joinIngredientNames(joinProductNames(attachVarieties(phrases)), context);
  phrases = mergeAppositions(expandHeadings(attachFragments(phrases), context));
  return selectEatenFoods(isProse(text) ? resolveProse(phrases) : phrases);
}
