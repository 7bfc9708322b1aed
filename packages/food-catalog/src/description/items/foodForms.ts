import { isDryForm } from "../../amounts/findTypicalPortions";
import { hasSmallItems, listPortionSources } from "../../amounts/listPortionSources";
import { createNounList } from "../../text/wordList";
import { isCatalogFood, isDrink, isKindOf, isPlural } from "../names";
import type { NameToken } from "../types";

const DAIRY_DRINKS = createNounList("milk, buttermilk, soymilk, kefir, eggnog, hot chocolate, milkshake");

/** True for a food whose serving is several of its items. */
export function isBiteSized({ food }: NameToken): boolean {
  return hasSmallItems(listPortionSources(food, 1));
}

/** True when the main noun is plural: "meatballs in sauce", "biscuits and gravy". */
export function isPluralName({ text }: NameToken): boolean {
  return isPlural(text) || /[^su]s (and|with|on|in) /.test(text);
}

/** True for a catalog food without items, such as rice. */
export function isUncounted({ food }: NameToken): boolean {
  return isCatalogFood(food) && food.countPortion === null;
}

export function isLiquid(name: NameToken): boolean {
  return (isDrink(name) && !isDryForm(name.food)) || (name.category === "dairy" && isKindOf(name, DAIRY_DRINKS));
}
