import { findName, getHeadNoun } from "../names";
import { type Run, splitRuns } from "../splitRuns";
import type { Link, ParseContext, Phrase } from "../types";
import { ANIMALS } from "../words/foodNouns";
import { getTypedName, hasHead, hasLeadingAmount, isWeighed } from "./phrase";

const LIST_LINKS: Link[] = ["adjacent", "comma", "and", "contents"];

function getCount({ amount }: Phrase): number {
  return amount?.quantity ?? 0;
}

/** Returns `phrase` as a variety of the food of `first`, counted in the same unit. */
function createVariety(first: Phrase, phrase: Phrase, context: ParseContext): Phrase | null {
  const isCounted = hasLeadingAmount(phrase) && (phrase.amount?.unit ?? first.amount?.unit) === first.amount?.unit;
  if (!first.head || !first.amount || isWeighed(first) || !isCounted || !LIST_LINKS.includes(phrase.link)) return null;
  const name = getTypedName(phrase);
  const head = name === "" ? null : findName(context, `${name} ${getHeadNoun(first.head.text)}`);
  if (head?.category !== first.head.category) return null;
  const amount = { ...first.amount, quantity: getCount(phrase) };
  return { ...phrase, head, amount, modifiers: [], listDepth: first.listDepth, link: "comma" };
}

function readVarieties(run: Run<Phrase>, context: ParseContext): Phrase[] {
  const [first, ...others] = run;
  const varieties = others.flatMap(phrase => createVariety(first, phrase, context) ?? []);
  const totalCount = varieties.reduce((sum, variety) => sum + getCount(variety), 0);
  if (varieties.length > 1 && totalCount === getCount(first) && !("kcal" in first.statedNutrients)) return varieties;
  const lacksNoun = (phrase: Phrase): boolean => !hasHead(phrase) || ANIMALS.has(phrase.head.text);
  return getTypedName(first).includes(" ") && others.every(lacksNoun) ? [first, ...varieties] : run;
}

/** Completes counted varieties that omit their noun: "2 chicken tacos and 1 beef", "2 donuts (1 glazed, 1 jelly)". */
export function shareNouns(phrases: Phrase[], context: ParseContext): Phrase[] {
  return splitRuns(phrases, (phrase, [first]) => createVariety(first, phrase, context) !== null).flatMap(run =>
    readVarieties(run, context),
  );
}
