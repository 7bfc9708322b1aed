import { isBrand, isDish } from "../names";
import { groupTokens } from "../phrases/groupTokens";
import { joinCompoundNames } from "../phrases/joinCompoundNames";
import { hasHead, isFragment } from "../phrases/phrase";
import { splitRuns } from "../splitRuns";
import type { FoodPhrase, Link, Phrase, Token } from "../types";

/** A part of a copied name, such as each of the three in "Fage, Greek Yogurt, Honey". */
export interface Field {
  link: Link;
  phrases: Phrase[];
  foods: FoodPhrase[];
  isMaker: boolean;
}

const INNER_LINKS: Link[] = ["adjacent", "and", "filler"];
const PUNCTUATION_PATTERN = /^[,:()]$/;
/** Captures the maker and the separator of "Fage - Yogurt", "Fage, Yogurt" and "(Fage) Yogurt". */
const MAKER_PATTERN = /^(.+?)( - |, (?=[A-Z\d])|\) (?=[A-Z]))/;

export function hasUnknownWord({ phrases }: Field): boolean {
  return phrases.some(({ head, modifiers }) => head?.typedText ?? modifiers.some(({ type }) => type === "word"));
}

/** A maker's name can have a food in it only before a dash: "Alpen Light - Fudge Bar". */
function isMakerField(field: Field, name: string): boolean {
  const [, makerText = "", separator] = MAKER_PATTERN.exec(name) ?? [];
  if (field.foods.length === 0) return separator !== undefined && !field.phrases.every(isFragment);
  const lowercaseText = makerText.toLowerCase().replace(/['’]/g, "");
  const isInMaker = ({ head }: FoodPhrase): boolean =>
    lowercaseText.includes(head.typedText ?? head.text) && !isDish(head);
  const isUnusual = hasUnknownWord(field) || field.foods.some(({ head }) => isBrand(head));
  return separator !== ", " && field.foods.every(isInMaker) && isUnusual;
}

function createField(link: Link, phrases: Phrase[]): Field {
  return { link, phrases, foods: phrases.filter(hasHead), isMaker: false };
}

function splitAtPrepositions(tokens: Token[]): Field[] {
  const runs = splitRuns(joinCompoundNames(groupTokens(tokens)), ({ link }) => INNER_LINKS.includes(link));
  return runs.length === 0 ? [createField("comma", [])] : runs.map(run => createField(run[0].link, run));
}

/** Splits the `tokens` of `name` at punctuation and prepositions. A field of only ignored words has no phrases. */
export function splitFields(tokens: Token[], name: string): Field[] {
  const startToken: Token = { type: "separator", text: ".", link: "clause" };
  const parts = splitRuns([startToken, ...tokens], ({ text }) => !PUNCTUATION_PATTERN.test(text));
  const fields: Field[] = [];
  for (const [separator, ...partTokens] of parts) {
    // A comma continues the additions: "Burger with Mustard, Ketchup".
    const followsAddition = separator.text === "," && fields.at(-1)?.link === "with";
    for (const field of splitAtPrepositions(partTokens)) {
      const isAddition = followsAddition && field.link !== "negation" && field.foods.length > 0;
      fields.push(isAddition ? { ...field, link: "with" } : field);
    }
  }
  return fields.map((field, index) => ({ ...field, isMaker: index === 0 && isMakerField(field, name) }));
}
