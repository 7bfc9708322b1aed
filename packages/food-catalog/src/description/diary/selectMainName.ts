import { isStandardAmount } from "../../amounts/units";
import { canBeVarietyOf, isTrailingVariety } from "../../text/productKinds";
import { getNameKey } from "../../text/tokenize";
import { getHeadNoun, hasCategory, isBrand, isDish, isDrink, isFlavor, isFlavoredBrand, isProtein } from "../names";
import type { NameToken } from "../types";
import { AMBIGUOUS_FLAVORS, AMBIGUOUS_HEADS, ANIMALS, CLASS_NOUNS, COMPOUND_HEADS } from "../words/foodNouns";
import { isExcessiveAmount } from "./isExcessiveAmount";
import type { ParsedLine } from "./parseLine";
import type { Field } from "./splitFields";

interface Candidate {
  name: NameToken;
  field: Field;
}

export function isProduct(name: NameToken): boolean {
  return (
    isDish(name) ||
    [COMPOUND_HEADS, AMBIGUOUS_HEADS].some(nouns => nouns.has(name.text)) ||
    hasCategory(name, ["snack", "dessert"])
  );
}

/** True when `name` says which kind the class `noun` is: "provolone" for "cheese". */
export function isKindOfClass(name: NameToken, noun: NameToken): boolean {
  const isClass = (text: string): boolean => !text.includes(" ") && (CLASS_NOUNS.has(text) || ANIMALS.has(text));
  const isNounOf = getHeadNoun(name.food.name) === getNameKey(noun.text) && name.food.name !== noun.food.name;
  return isNounOf || (name.category === noun.category && isClass(noun.text) && !isClass(name.text));
}

function hasVariety({ name, field }: Candidate, other: Candidate): boolean {
  return field === other.field ? isTrailingVariety(other.name, name) : canBeVarietyOf(other.name, name);
}

/** True when a name of several foods can be about `name`, as it can about a soup or a shrimp but not a cheese. */
function canBeNoun({ name, field }: Candidate, other: Candidate): boolean {
  if (field !== other.field) return isProduct(name);
  return isProduct(name) || isProtein(name) || isDrink(name) || canBeVarietyOf(other.name, name);
}

/** Returns the name of the main food. */
export function selectMainName({ fields, amount, nouns }: ParsedLine): NameToken | null {
  const unit = isStandardAmount(amount) ? null : amount.unit;
  const measureNouns = [...nouns.map(({ text }) => text), unit ?? ""].map(getHeadNoun);
  // In order of precedence. The first rule that holds for only one of two candidates selects it.
  const rules: ((candidate: Candidate, other: Candidate) => boolean)[] = [
    ({ field }) => field.link !== "with" && field.link !== "contents",
    ({ name }) => isFlavoredBrand(name),
    ({ name }) => !isFlavor(name),
    ({ name }, other) => isKindOfClass(name, other.name),
    ({ name }) => [name.text, name.food.name].some(text => measureNouns.includes(getHeadNoun(text))),
    hasVariety,
    ({ field }) => !field.isMaker && field.link !== "or",
    ({ name }, other) => name.category === "coldDrink" && isBrand(name) && isDrink(other.name),
    ({ name }) => !AMBIGUOUS_FLAVORS.has(name.text) && name.typedText === undefined,
    canBeNoun,
    ({ name }) => !isExcessiveAmount(amount, name),
  ];

  function selectCandidate(first: Candidate, second: Candidate): Candidate {
    const rule = rules.find(holds => holds(first, second) !== holds(second, first));
    // A compound ends with its noun, whereas an inverted name starts with it.
    return (rule ? rule(first, second) : first.field !== second.field) ? first : second;
  }

  const fieldCandidates = fields
    .filter(({ link, foods }) => link !== "negation" && foods.length > 0)
    .map(field => field.foods.map(({ head }) => ({ name: head, field })).reduce(selectCandidate));
  return fieldCandidates.length === 0 ? null : fieldCandidates.reduce(selectCandidate).name;
}
