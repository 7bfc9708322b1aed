import { findCombinedDish } from "../compounds/findCombinedDish";
import {
  findIngredients,
  findName,
  getHeadNoun,
  hasCategory,
  isComposite,
  isDrink,
  isPlural,
  isProtein,
  isSide,
} from "../names";
import type { FoodPhrase, NameToken, ParseContext, Phrase } from "../types";
import { DERIVED_PRODUCTS, GENERAL_NOUNS, WHOLE_FRUITS } from "../words/foodNouns";
import { endsName, hasHead, hasLeadingAmount, mergeNeighbors, mergePhrases } from "./phrase";

/** True when `second` says which kind the noun of `first` is: "1 oz cheese, cheddar", "steak ribeye". */
function narrowsNoun({ head: noun, amount }: FoodPhrase, second: FoodPhrase): boolean {
  const { head, link } = second;
  if (noun.text.includes(" ")) return false;
  const hasNoun = (text: string): boolean => getHeadNoun(text) === getHeadNoun(noun.text);
  // The noun is the unit in "2 tacos chicken tacos" and "2 biscuits Weetabix", but a food in "salad potato salad".
  const isUnit = hasNoun(head.text) || head.food.portions.some(({ label }) => label === getHeadNoun(noun.text));
  if (isUnit && link === "adjacent" && amount !== null) return true;
  if (hasNoun(head.text) || noun.category !== head.category) return false;
  const isLinked = link === "adjacent" || (link === "comma" && (amount ?? second.amount) !== null);
  return isLinked && (hasNoun(head.food.name) || (GENERAL_NOUNS.has(noun.text) && link === "adjacent"));
}

/** Returns the variety of the dish of `phrase` that has `filling`: "tacos fish", "pad see ew chicken". */
function findFilledDish(phrase: FoodPhrase, filling: NameToken, context: ParseContext): NameToken | null {
  const dish = phrase.head;
  const isSnack =
    WHOLE_FRUITS.has(filling.text) || (isPlural(filling.text) && hasCategory(filling, ["fruit", "nut", "snack"]));
  const isOtherFood = isDrink(filling) || isSide(filling) || (isSnack && !isDrink(dish));
  if (!isComposite(dish) || dish.category === "salad" || isOtherFood) return null;
  const isMainIngredient = isProtein(filling) && !isPlural(filling.text) && findIngredients(dish, filling).length > 0;
  return findCombinedDish(phrase, filling, context) ?? (dish.category === "mainDish" && isMainIngredient ? dish : null);
}

/** Returns apple juice for "1 cup juice, apple". */
function findDerivedProduct(product: FoodPhrase, { head, link }: FoodPhrase, context: ParseContext): NameToken | null {
  const isSource = DERIVED_PRODUCTS.has(product.head.text) && link === "comma" && !isPlural(head.text);
  return isSource && product.amount?.unit ? findName(context, `${head.text} ${product.head.text}`) : null;
}

/** Joins a noun and the name after it that belongs before it. The amount precedes or follows both. */
export function joinInvertedNames(phrases: Phrase[], context: ParseContext): Phrase[] {
  return mergeNeighbors(phrases, (first, second) => {
    if (!hasHead(first) || !hasHead(second) || first.head.category === null) return null;
    if (endsName(first) || hasLeadingAmount(second) || (first.amount && second.amount)) return null;
    const product = phrases.length === 2 ? findDerivedProduct(first, second, context) : null;
    const variety = second.link === "adjacent" ? findFilledDish(first, second.head, context) : product;
    const head = narrowsNoun(first, second) ? second.head : variety;
    return head && { ...mergePhrases(first, second), head };
  });
}
