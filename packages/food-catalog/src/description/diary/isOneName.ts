import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import type { FoodAmount } from "../../amounts/units";
import { canBeVarietyOf } from "../../text/productKinds";
import { createNounList, createWordList } from "../../text/wordList";
import {
  findName,
  hasCategory,
  isBrand,
  isComposite,
  isDish,
  isDrink,
  isFlavor,
  isFlavoredBrand,
  isPlural,
  isProtein,
  isSide,
  mentionsName,
} from "../names";
import { isUsualAddition } from "../phrases/applyAdditionWeight";
import type { NameToken, ParseContext } from "../types";
import { AMBIGUOUS_FLAVORS, ANIMALS } from "../words/foodNouns";
import { isExcessiveAmount } from "./isExcessiveAmount";
import { isKindOfClass, isProduct } from "./selectMainName";
import type { Field } from "./splitFields";

const FLAVORED_CATEGORIES: FoodCategory[] = ["dessert", "sweet", "snack", "coldDrink", "nut", "dairy", "cereal"];
/** Foods of these categories are rarely named after another food. */
const PLAIN_CATEGORIES: FoodCategory[] = ["fruit", "vegetable", "grain", "egg", "fat", "hotDrink"];
/** Nouns that a food of their own category narrows: "Cheese, Brie". */
const GROUP_NOUNS = createWordList(`cheese, fish, nuts, seeds, soda, juice, soup, spice, candy, cereal, pastry, cookies,
  bread, crackers, greens, squash, beef, pork, lamb`);
/** Nouns that any ingredient narrows: "Sauce, Honey Mustard". */
const MIXTURE_NOUNS = createNounList("soup, sauce, dressing, gravy, dip, hummus, salsa, oil");

/** After another food, these are more often a second snack than its flavor. */
const WHOLE_FRUITS = createWordList("apple, banana, pear");

/** True for two foods of a list that lacks its comma: "Eggs Bacon", "Burger Fries", "Chicken Broccoli". */
function isListPair(first: NameToken, second: NameToken): boolean {
  if (isFlavoredBrand(first) || isKindOfClass(first, second)) return false;
  if (isPlural(first.text) && !isBrand(first)) return first.category !== second.category;
  if (isSide(second) && (isDish(first) || isProtein(first) || first.category === "egg")) return true;
  return (
    (hasCategory(second, PLAIN_CATEGORIES) && first.category !== "condiment") || isDrink(first) !== isDrink(second)
  );
}

function isCompound({ foods }: Field, amount: FoodAmount): boolean {
  return foods.every(({ head, link }, index) => {
    const previous = foods[index - 1];
    if (previous === undefined || (link !== "and" && !isListPair(previous.head, head))) return true;
    if (link !== "and" && !isPlural(previous.head.text) && isExcessiveAmount(amount, previous.head)) return true;
    const product = foods[0]?.head ?? head;
    const followsProduct = link !== "and" || index > 1;
    return (
      followsProduct &&
      !WHOLE_FRUITS.has(head.text) &&
      !isDish(product) &&
      canBeVarietyOf(head, product) &&
      !isUsualAddition(product, head)
    );
  });
}

/** True when the catalog has a variety of `noun` that is named after `name`. */
function hasCatalogVariety(noun: NameToken, name: NameToken, context: ParseContext): boolean {
  const variety = findName(context, `${name.text} ${noun.text}`);
  return variety?.category === noun.category && !/ (and|with|on) /.test(variety.food.name);
}

/** True for two names of one kind of food: "Chicken, Drumsticks", "Lager, Light Beer". */
export function isSameKind(name: NameToken, noun: NameToken): boolean {
  if (mentionsName(name.text, noun) || mentionsName(noun.text, name)) return true;
  const isGroup = [name, noun].some(({ text }) => GROUP_NOUNS.has(text)) || isFlavoredBrand(noun);
  const hasNoun = mentionsName(name.food.name, noun);
  return name.category === noun.category && (isGroup || hasNoun);
}

/** True when `name`, after a comma or dash, says which kind `noun` is: "Chips, Tortilla", but not "Coffee, Milk". */
export function isQualifier(name: NameToken, noun: NameToken, context: ParseContext): boolean {
  if (isSameKind(name, noun)) return true;
  if (!isFlavor(name) && (isPlural(name.text) || isUsualAddition(noun, name))) return false;
  if (WHOLE_FRUITS.has(name.text) && (!isComposite(noun) || noun.text.includes(" "))) return false;
  if (MIXTURE_NOUNS.has(noun.text) && !isSeparateCourse(name)) return true;
  if (name.category === "condiment" && noun.category === "condiment") return false;
  return (
    isFlavor(name) ||
    isFlavor(noun) ||
    (noun.category === "snack" && (hasCategory(name, ["condiment", "vegetable"]) || name.text === "sour cream")) ||
    (ANIMALS.has(name.text) && (isProduct(noun) || noun.category === "meat") && noun.category !== "salad") ||
    (AMBIGUOUS_FLAVORS.has(name.text) &&
      (hasCategory(noun, FLAVORED_CATEGORIES) || (noun.category === "bread" && isComposite(noun)))) ||
    (name.category === "dessert" && isFlavoredBrand(noun)) ||
    (name.category !== "grain" && hasCatalogVariety(noun, name, context))
  );
}

function isSeparateCourse(name: NameToken): boolean {
  return isDish(name) || isDrink(name) || isSide(name) || hasCategory(name, ["bread", "snack"]);
}

export function listFoodFields(fields: Field[]): Field[] {
  return fields.filter(({ foods, link, isMaker }) => foods.length > 0 && link !== "negation" && !isMaker);
}

function qualifiesNoun({ link, foods }: Field, noun: NameToken, context: ParseContext): boolean {
  return link === "or" || (link !== "with" && foods.some(({ head }) => isQualifier(head, noun, context)));
}

/** True when the foods of `fields` start as one name does, in normal or inverted order. */
export function isOneName(fields: Field[], amount: FoodAmount, context: ParseContext): boolean {
  const [first, second] = listFoodFields(fields);
  const noun = first?.foods.at(-1)?.head;
  if (first === undefined || noun === undefined || !isCompound(first, amount)) return false;
  return second === undefined || qualifiesNoun(second, noun, context);
}
