import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import type { FoodAmount } from "../../amounts/units";
import { canBeVarietyOf } from "../../text/productKinds";
import { createNounList } from "../../text/wordList";
import { hasCategory, isComposite, isDish, isDrink, isFlavor, isKindOf, isProtein, isSide } from "../names";
import { isUsualAddition } from "../phrases/applyAdditionWeight";
import type { NameToken, ParseContext } from "../types";
import { isQualifier, listFoodFields } from "./isOneName";
import type { ParsedLine } from "./parseLine";
import type { Field } from "./splitFields";

const COUNTED_BASE_CATEGORIES: FoodCategory[] = ["fruit", "vegetable", "dairy", "salad"];
const TOPPINGS = createNounList("butter, dressing, gravy, granola");

/** True when `name` is eaten beside `main`, never as a part of it. */
function isAccompaniment(name: NameToken, main: NameToken): boolean {
  const isMainCourse = isDish(main) || isProtein(main) || main.category === "egg";
  return (
    isDrink(name) ||
    (hasCategory(name, ["egg", "cereal"]) && !isComposite(main)) ||
    (isSide(name) && (isMainCourse || isDrink(main))) ||
    (hasCategory(name, ["grain", "vegetable"]) && isMainCourse) ||
    (name.category === "fruit" && main.category === "nut") ||
    (isProtein(name) && hasCategory(main, ["grain", "vegetable", "egg"]))
  );
}

/** True when `amount` is that of `food`, and `name` after it is put on it: "1 cup Rice Gravy", "1 Apple Peanut Butter". */
function isTopping(name: NameToken, food: NameToken, { unit }: FoodAmount): boolean {
  if (unit === "tbsp" || unit === "tsp") return false;
  const isBase = hasCategory(food, unit === null ? COUNTED_BASE_CATEGORIES : ["grain", "salad"]);
  return isUsualAddition(food, name) || (isBase && isKindOf(name, TOPPINGS));
}

/** True for "Latte and Lemon Cake", and false for "Garlic and Onion Pistachios", whose "and" joins two varieties. */
function isJoinedByAnd(head: NameToken, { foods }: Field): boolean {
  return foods.some(({ head: name, link, text }, index) => {
    const previous = foods[index - 1]?.head;
    if (link !== "and" || previous === undefined || [previous, name].some(isFlavor)) return false;
    return previous === head || (name === head && !(text.includes(" ") && canBeVarietyOf(previous, head)));
  });
}

/** True when a line in the form of one name has a food that is no part of `head`: "Wendy's - Burger, Fries". */
export function isMealList(head: NameToken, { amount, fields }: ParsedLine, context: ParseContext): boolean {
  const foodFields = listFoodFields(fields).filter(({ link }) => link !== "with" && link !== "or");
  const headField = foodFields.find(({ foods }) => foods.some(phrase => phrase.head === head));
  const names = foodFields.flatMap(({ foods }) => foods.map(phrase => phrase.head));
  const isPartOfHead = (name: NameToken): boolean => name === head || isFlavor(name) || canBeVarietyOf(name, head);
  /** Pairs `head` with each name of `field` that is no part of it, in the order of the line. */
  const listPairs = ({ foods }: Field): [NameToken, NameToken][] =>
    foods
      .filter(phrase => !isPartOfHead(phrase.head))
      .map(({ head: name }) => (names.indexOf(name) < names.indexOf(head) ? [name, head] : [head, name]));

  if (headField && isJoinedByAnd(head, headField)) return true;
  if (headField && listPairs(headField).some(([food, next]) => isTopping(next, food, amount))) return true;

  const pairs = foodFields
    .filter(field => field !== headField)
    .flatMap(field => listPairs(field).slice(-1))
    .filter(([first, second]) => first.category !== second.category && !isQualifier(second, first, context));
  const hasFoodInEachField = pairs.length > 1 && pairs.length === foodFields.length - 1;
  return hasFoodInEachField || pairs.some(([food, next]) => isAccompaniment(next, food) || isUsualAddition(food, next));
}
