import {
  findName,
  getHeadNoun,
  hasCategory,
  isComposite,
  isDish,
  isPlural,
  isProtein,
  isSide,
  isSpiritMeasure,
} from "../names";
import type { FoodPhrase, NameToken, ParseContext } from "../types";
import { MIXED_IN_NOUNS, SERVED_DAIRY } from "../words/foodNouns";
import { isGrammarWord } from "../words/grammarWords";

/** Without its descriptor, "protein bar with chocolate" would be a chocolate bar. */
const DEFINING_DESCRIPTORS = ["protein", "energy", "fried"];

/** Returns `text` and then `text` without each leading descriptor in turn: "nonfat greek yogurt", "greek yogurt", "yogurt". */
function listNameSuffixes(text: string): string[] {
  const [firstWord = "", ...otherWords] = text.split(" ");
  const isOptional = otherWords.length > 0 && isGrammarWord(firstWord) && !DEFINING_DESCRIPTORS.includes(firstWord);
  return isOptional ? [text, ...listNameSuffixes(otherWords.join(" "))] : [text];
}

/** Returns the dish that is `main` with `addition`, such as pepperoni pizza for "pizza with pepperoni". */
export function findCombinedDish(
  { head, amount }: FoodPhrase,
  addition: NameToken,
  context: ParseContext,
): NameToken | null {
  // The amount of "2 eggs with toast" or "8 oz steak with fries" is not that of a combined dish.
  const measuresMainOnly =
    isPlural(head.text) || isProtein(head) || amount?.unit === "slice" || isSpiritMeasure(head, amount);
  const linkedName = measuresMainOnly ? null : findName(context, `${head.text} with ${addition.text}`);
  const hasNamedVarieties =
    isComposite(head) || (hasCategory(head, ["dairy", "bread"]) && MIXED_IN_NOUNS.has(addition.text));
  // A salad with chicken is not chicken salad, powder in milk is not milk powder, and cake with ice cream is two foods.
  const isRenamedByAddition =
    head.category !== "salad" && getHeadNoun(head.text) !== "powder" && !addition.text.endsWith("ice cream");
  const isSideDish =
    isSide(addition) ||
    (isDish(addition) && addition.text.includes(" and ")) ||
    (SERVED_DAIRY.has(addition.text) && hasCategory(head, ["dessert", "sweet"]));
  if (linkedName || !hasNamedVarieties || !isRenamedByAddition || isSideDish) return linkedName;

  const filledTexts = listNameSuffixes(addition.text).flatMap(filling =>
    listNameSuffixes(head.text).map(text => `${filling} ${text}`),
  );
  return filledTexts.map(text => findName(context, text)).find(name => name && (isDish(name) || !isDish(head))) ?? null;
}
