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
  isPlural,
  isProtein,
  isSide,
  mentionsName,
} from "../names";
import { isUsualAddition } from "../phrases/applyAdditionWeight";
import type { NameToken, ParseContext } from "../types";
import { AMBIGUOUS_FLAVORS, ANIMALS } from "../words/foodNouns";
import { isExcessiveAmount } from "./isExcessiveAmount";
import { isKindOfClass } from "./selectMainName";
import type { Field } from "./splitFields";

/** Foods of these categories are rarely named after another food. */
const PLAIN_CATEGORIES: FoodCategory[] = ["fruit", "vegetable", "grain", "egg", "fat", "hotDrink"];
/** Nouns that a food of their own category narrows: "Cheese, Brie". */
const GROUP_NOUNS = createWordList(`cheese, fish, nuts, seeds, soda, juice, soup, spice, candy, cereal, pastry, cookies,
  bread, crackers, greens, squash, beef, pork, lamb`);
/** Nouns that any ingredient narrows: "Sauce, Honey Mustard". */
const MIXTURE_NOUNS = createNounList("soup, sauce, dressing, gravy, dip, hummus, salsa, oil");
/** After another food, these are more often a second snack than its flavor. */
const SNACK_FRUITS = createWordList("apple, banana, pear");

/** False for two one-word names of which neither describes the other: "1 Bagel Bacon" counts only the bagel. */
function canShareCount(first: NameToken, second: NameToken): boolean {
  if ([first, second].some(({ text }) => text.includes(" "))) return true;
  return isComposite(second) || canBeVarietyOf(first, second) || isKindOfClass(second, first);
}

/** True for two foods of a list that lacks its comma: "Eggs Bacon", "Burger Fries", "Chicken Broccoli". */
function isListPair(first: NameToken, second: NameToken, amount: FoodAmount): boolean {
  if (isPlural(first.text) && !isBrand(first)) return first.category !== second.category;
  if (isKindOfClass(first, second) || isExcessiveAmount(amount, first)) return false;
  if (amount.unit === null && !canShareCount(first, second)) return true;
  const isSideDish = isSide(second) && (isDish(first) || isProtein(first));
  return isSideDish || hasCategory(second, PLAIN_CATEGORIES) || isDrink(first) !== isDrink(second);
}

/** True for the "Orange" of "Sherbet Orange". A dish's ingredients are left to the free text rules, which weigh them. */
function isProductVariety(name: NameToken, product: NameToken): boolean {
  const isSeparateFood = SNACK_FRUITS.has(name.text) || isUsualAddition(product, name);
  return !isDish(product) && !isSeparateFood && canBeVarietyOf(name, product);
}

function isCompound({ foods }: Field, amount: FoodAmount): boolean {
  return foods.every(({ head, link }, index) => {
    const [first, previous] = [foods[0]?.head, foods[index - 1]?.head];
    if (!first || !previous) return true;
    // "And" can join two varieties, but not a product and its variety.
    if (link === "and") return previous !== first && isProductVariety(head, first);
    return !isListPair(previous, head, amount) || isProductVariety(head, first);
  });
}

/** True for two names of one kind of food: "Chicken, Drumsticks", "Lager, Light Beer". */
function isSameKind(name: NameToken, noun: NameToken): boolean {
  if (mentionsName(name.text, noun) || mentionsName(noun.text, name)) return true;
  const isGroup = [name, noun].some(({ text }) => GROUP_NOUNS.has(text));
  return name.category === noun.category && (isGroup || mentionsName(name.food.name, noun));
}

function isSeparateCourse(name: NameToken): boolean {
  return isDish(name) || isDrink(name) || hasCategory(name, ["bread", "snack"]);
}

/** True when `name`, after a comma or dash, says which kind `noun` is: "Chips, Tortilla", but not "Coffee, Milk". */
export function isQualifier(name: NameToken, noun: NameToken, context: ParseContext): boolean {
  if (isSameKind(name, noun) || isFlavor(name)) return true;
  if (isPlural(name.text) || SNACK_FRUITS.has(name.text) || isUsualAddition(noun, name)) return false;
  const isCommonVariety = AMBIGUOUS_FLAVORS.has(name.text) || ANIMALS.has(name.text);
  return (
    isFlavor(noun) ||
    (isCommonVariety && canBeVarietyOf(name, noun)) ||
    (MIXTURE_NOUNS.has(noun.text) && !isSeparateCourse(name)) ||
    (noun.category === "snack" && hasCategory(name, ["condiment", "vegetable"])) ||
    (ANIMALS.has(name.text) && noun.category === "meat") ||
    findName(context, `${name.text} ${noun.text}`)?.category === noun.category
  );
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
