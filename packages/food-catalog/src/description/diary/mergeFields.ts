import { canBeVarietyOf } from "../../text/productKinds";
import { isDish, mentionsName } from "../names";
import { hasHead, isWeighed, mergePhrases } from "../phrases/phrase";
import type { FoodPhrase, NameToken, Phrase } from "../types";
import type { ParsedLine } from "./parseLine";
import type { Field } from "./splitFields";

/** Returns the words of `field` as modifiers of `main`. A maker's words select no variety. */
function listModifiers({ phrases, isMaker }: Field, main: NameToken, isBranded: boolean): Phrase["modifiers"] {
  const tokens = phrases.flatMap(({ head, modifiers }) => [...modifiers, ...(head ? [head] : [])]);
  return tokens.flatMap((token): Phrase["modifiers"] => {
    if (token === main) return [];
    if (isMaker && !tokens.includes(main)) return [{ type: "company", text: token.text }];
    if (token.type !== "name") return [token];
    if (mentionsName(main.text, token) || token.food.name === main.food.name) return [];
    // The variety of "(Eggo) Buttermilk" is no topping.
    return isBranded && !isDish(main) && canBeVarietyOf(token, main) ? [{ ...token, isFlavor: true }] : [token];
  });
}

/**
 * Returns `main` with the text and stated numbers of `fields`, then the foods that are negated or added to a counted
 * item. `isFullMatch` says that the food of `main` accounts for every word.
 */
export function mergeFields(main: FoodPhrase, { fields, maker }: ParsedLine, isFullMatch: boolean): Phrase[] {
  const { head, amount } = main;
  const isAddition = ({ link, foods }: Field): boolean =>
    link === "with" && !isFullMatch && !isWeighed(main) && foods.every(food => food.head !== head);
  const otherFields = fields.filter(field => field.link === "negation" || isAddition(field));
  const nameFields = fields.filter(field => !otherFields.includes(field));
  const modifiers = isFullMatch
    ? []
    : [...main.modifiers, ...nameFields.flatMap(field => listModifiers(field, head, maker !== ""))];
  const phrase = nameFields.flatMap(field => field.phrases).reduce(mergePhrases, main);
  return [
    { ...phrase, amount, modifiers, isTotalAmount: isWeighed(main) },
    ...otherFields.flatMap(field => field.phrases).filter(hasHead),
  ];
}
