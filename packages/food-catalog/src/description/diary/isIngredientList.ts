import { GRAMS_BY_MASS_UNIT } from "../../amounts/units";
import { canBeVarietyOf } from "../../text/productKinds";
import { findName, isComposite, isPlural, isProtein } from "../names";
import type { NameToken, ParseContext } from "../types";
import type { ParsedLine } from "./parseLine";

/** False when the amount is that of `first`, served beside `dish`: "4 oz Salmon and Quinoa Salad". */
function canStartIngredients({ amount: { unit } }: ParsedLine, first: NameToken, dish: NameToken): boolean {
  if (first.text.includes(" ")) return false;
  if (isProtein(first)) return dish.category !== "salad" && !(unit !== null && unit in GRAMS_BY_MASS_UNIT);
  return first.category === "vegetable" || (first.category === "fruit" && unit !== null);
}

/** True when the foods of `line` are the ingredients that its last food is named after: "Kale and Quinoa Salad". */
export function isIngredientList(line: ParsedLine, context: ParseContext): boolean {
  const phrases = line.fields.flatMap(({ foods }) => foods);
  const [first, last] = [phrases[0], phrases.at(-1)];
  if (!first || !last || line.fields.some(({ link }) => link !== "clause")) return false;
  const [firstWord = "", secondWord] = last.text.split(" ");
  const followsIngredient =
    last.link === "adjacent" || (secondWord !== undefined && findName(context, firstWord) !== null);
  const isCompound = isComposite(last.head) && phrases.slice(1).every(({ link }) => link === "adjacent");
  return (
    (isCompound || (followsIngredient && canStartIngredients(line, first.head, last.head))) &&
    phrases.slice(0, -1).every(({ head }) => !isPlural(head.text) && canBeVarietyOf(head, last.head))
  );
}
