import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import {
  findName,
  getHeadNoun,
  hasCategory,
  isBrand,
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
import type { FoodPhrase, NameToken, ParseContext } from "../types";
import { AMBIGUOUS_FLAVORS, ANIMALS } from "../words/foodNouns";
import { isKindOfClass, isProduct } from "./selectMainPhrase";
import type { Field } from "./splitFields";

const FLAVORED_CATEGORIES: FoodCategory[] = ["dessert", "sweet", "snack", "coldDrink"];

/** True for two foods of a list that lacks its comma: "Eggs Bacon", "Burger Fries", "Chicken Broccoli". */
function isListPair(first: NameToken, second: NameToken): boolean {
  if (isPlural(first.text) && !isBrand(first)) return first.category !== second.category;
  if (isDish(first) || isProtein(first)) return isSide(second) || isDrink(second) || second.category === "vegetable";
  return isDrink(first) && !isDrink(second) && isUsualAddition(first, second);
}

function isCompound(foods: FoodPhrase[]): boolean {
  return foods.every(({ head, link }, index) => {
    const previous = foods[index - 1];
    return previous === undefined || (link !== "and" && !isListPair(previous.head, head));
  });
}

/** True when `name`, after a comma or dash, says which kind `noun` is: "Chips, Tortilla", but not "Coffee, Milk". */
function isQualifier(name: NameToken, noun: NameToken, context: ParseContext): boolean {
  if (isUsualAddition(noun, name) && !isFlavor(name)) return false;
  if (isFlavor(name) || isFlavor(noun) || mentionsName(name.text, noun) || mentionsName(noun.text, name)) return true;
  if (isKindOfClass(name, noun) || isKindOfClass(noun, name)) return true;
  if (isFlavoredBrand(noun) && (name.category === noun.category || name.category === "dessert")) return true;
  // A list of foods rarely starts with a condiment, and a snack's flavors are savory foods.
  if (hasCategory(noun, ["condiment", "fat"]) || noun.text === "soup") return !isSide(name) && !isDrink(name);
  if (noun.category === "snack" && hasCategory(name, ["condiment", "dairy"]))
    return !/(milk|yogh?urt)$/.test(name.text);
  if (hasCategory(noun, FLAVORED_CATEGORIES) && AMBIGUOUS_FLAVORS.has(name.text)) return true;
  if (ANIMALS.has(name.text) && (isProtein(noun) || noun.category === "mainDish")) return true;
  const variety = isPlural(name.text) ? null : findName(context, `${name.text} ${noun.text}`);
  return (
    variety !== null &&
    (variety.category === noun.category || getHeadNoun(variety.food.name) === getHeadNoun(noun.text)) &&
    !/ (and|with|on) /.test(variety.food.name)
  );
}

/** True when the foods of `fields` read as one name, in normal or inverted order, and not as a list. */
export function isOneName(fields: Field[], context: ParseContext): boolean {
  const foodFields = fields.filter(({ foods, link }) => foods.length > 0 && link !== "negation");
  const [first, qualifier, ...others] = foodFields;
  const noun = first?.foods.at(-1)?.head;
  if (first === undefined || noun === undefined || !isCompound(first.foods)) return false;
  if (qualifier === undefined) return true;

  const qualifiesNoun = ({ link, foods }: Field): boolean =>
    link === "or" || (link !== "with" && foods.some(({ head }) => isQualifier(head, noun, context)));
  const hasOnlyIngredients = ({ foods }: Field): boolean => !foods.some(({ head }) => isProduct(head) || isDrink(head));
  return qualifiesNoun(qualifier) && others.every(field => qualifiesNoun(field) || hasOnlyIngredients(field));
}
