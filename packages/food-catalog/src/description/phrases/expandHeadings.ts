import type { FoodAmount } from "../../amounts/units";
import { findName, isComposite, mentionsName } from "../names";
import type { FoodPhrase, ParseContext, Phrase } from "../types";
import { GROUP_NAMES } from "../words/foodNouns";
import { isUsualAddition } from "./applyAdditionWeight";
import { hasHead, isListedUnder, isWeighed, mergePhrases } from "./phrase";

const MAX_ITEM_COUNT = 12;

/** Returns the first of `nextPhrases` that a colon, dash or parenthesis lists under `heading`. */
function listItems(heading: FoodPhrase, nextPhrases: Phrase[]): FoodPhrase[] {
  if (nextPhrases[0]?.link !== "contents") return [];
  const endIndex = nextPhrases.findIndex(
    phrase =>
      !hasHead(phrase) || !isListedUnder(heading, phrase) || !["contents", "comma", "and"].includes(phrase.link),
  );
  return nextPhrases.slice(0, endIndex === -1 ? undefined : endIndex).filter(hasHead);
}

/** Reads "1 cup milk - almond" as almond milk. */
function readVariety(heading: FoodPhrase, [item, ...others]: FoodPhrase[], context: ParseContext): Phrase[] | null {
  if (!item || others.length > 0 || item.amount !== null) return null;
  if (isComposite(heading.head) || isUsualAddition(heading.head, item.head)) return null;
  const head = findName(context, `${item.head.text} ${heading.head.text}`);
  return head && [{ ...mergePhrases(heading, item), head }];
}

/** Returns the more exact of the amount of `item` and its equal part of the amount of `heading`. */
function selectItemAmount(heading: FoodPhrase, item: FoodPhrase, itemCount: number): FoodAmount | null {
  if (isWeighed(item)) return itemCount === 1 ? mergePhrases(heading, item).amount : item.amount;
  if (item.amount !== null && !isWeighed(heading)) return item.amount;
  return heading.amount && { ...heading.amount, quantity: heading.amount.quantity / itemCount };
}

/** Reads "2 oz nuts - almonds, cashews" as 1 oz of each. */
function readGroupMembers(heading: FoodPhrase, items: FoodPhrase[]): Phrase[] | null {
  const { head, modifiers } = heading;
  const isMember = (item: FoodPhrase): boolean =>
    item.head.category === head.category || mentionsName(item.head.food.name, head);
  if (!GROUP_NAMES.has(head.text) || !items.every(isMember)) return null;
  return items.map(item => ({
    ...item,
    modifiers: [...modifiers, ...item.modifiers],
    amount: selectItemAmount(heading, item, items.length),
  }));
}

/** True when `heading` only introduces a list that starts with one of its kind: "tacos: 2 fish tacos and rice". */
function isTitle({ head, amount }: FoodPhrase, [first]: FoodPhrase[]): boolean {
  if (amount !== null || !first?.amount || !isComposite(head)) return false;
  return mentionsName(first.head.food.name, head) || (head.text === "sushi" && mentionsName("roll", first.head));
}

function readItems(heading: FoodPhrase, items: FoodPhrase[], context: ParseContext): Phrase[] | undefined {
  if (items.length === 0 || heading.head.category === null || "kcal" in heading.statedNutrients) return undefined;
  const { link, listDepth, share } = heading;
  const foods = isTitle(heading, items)
    ? items
    : (readVariety(heading, items, context) ?? readGroupMembers(heading, items));
  return foods?.map((food, index) => ({ ...food, link: index === 0 ? link : "comma", listDepth, share }));
}

/** Replaces a food by the list after it when that list says which kinds were eaten: "2 beers: a lager and a stout". */
export function expandHeadings(phrases: Phrase[], context: ParseContext): Phrase[] {
  let nextIndex = 0;
  return phrases.flatMap((phrase, index) => {
    if (index < nextIndex) return [];
    if (!hasHead(phrase)) return [phrase];
    const items = listItems(phrase, phrases.slice(index + 1, index + 1 + MAX_ITEM_COUNT));
    const foods = readItems(phrase, items, context);
    if (foods) nextIndex = index + 1 + items.length;
    return foods ?? [phrase];
  });
}
