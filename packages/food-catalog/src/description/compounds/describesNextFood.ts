import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import {
  hasCategory,
  isCatalogFood,
  isDish,
  isDrink,
  isFlavor,
  isFlavoredBrand,
  isKindOf,
  isMeatless,
  isPlural,
  isProtein,
  isSide,
} from "../names";
import type { NameToken, Phrase } from "../types";
import {
  AMBIGUOUS_FLAVORS,
  AMBIGUOUS_HEADS,
  ANIMALS,
  COMPOUND_HEADS,
  FLAVORING_DRINKS,
  MIXED_DISHES,
  SERVED_DAIRY,
  WHOLE_FRUITS,
} from "../words/foodNouns";

export const SWEET_INGREDIENTS: FoodCategory[] = ["fruit", "nut", "sweet"];
const SAVORY_INGREDIENTS: FoodCategory[] = ["meat", "poultry", "fish", "egg", "vegetable", "legume", "condiment"];
const SPICED_FOODS: FoodCategory[] = ["meat", "poultry", "fish", "condiment", "fat", "nut"];
const SWEET_FOODS: FoodCategory[] = ["sweet", "dessert", "coldDrink", "hotDrink", "alcohol", "dairy", "cereal"];

function hasSeveralWords({ text }: NameToken): boolean {
  return text.includes(" ");
}

export function isIngredientOf(ingredient: NameToken, food: NameToken): boolean {
  if (isPlural(ingredient.text)) return false;
  if (isFlavor(ingredient) || hasCategory(ingredient, SWEET_INGREDIENTS)) return true;
  if (FLAVORING_DRINKS.has(ingredient.text)) return !isDish(food) && food.category !== "alcohol";
  if (hasCategory(food, SWEET_FOODS) && !/^(pie|tart)s?$/.test(food.text))
    return hasCategory(ingredient, ["dairy", "cereal", "vegetable"]);
  if (ingredient.category === "dairy") return !SERVED_DAIRY.has(ingredient.text) || !(isDish(food) || isProtein(food));
  return hasCategory(ingredient, SAVORY_INGREDIENTS);
}

/** Chili is a flavor in "chili prawns", and a dish in "chili crackers". */
function canFlavor(name: NameToken, food: NameToken): boolean {
  return AMBIGUOUS_FLAVORS.has(name.text) && (!isDish(name) || hasCategory(food, SPICED_FOODS));
}

/** True for a dish inside another: "meatloaf sandwich" and "lasagna soup", but not "beef stew soup". */
function isFillingOf(name: NameToken, food: NameToken): boolean {
  if (MIXED_DISHES.has(food.text)) return !isDrink(name);
  const canHoldDish = hasCategory(food, ["sandwich", "pizza"]) || (food.category === "soup" && !hasSeveralWords(name));
  return canHoldDish && hasCategory(name, hasSeveralWords(food) ? ["grain"] : ["mainDish", "salad", "grain"]);
}

/** True when the wording makes one product of any two names, except rice or bread before a main dish. */
function isOneProduct(name: NameToken, { link, amount }: Phrase, food: NameToken): boolean {
  const isStaple = hasCategory(name, ["grain", "bread"]) && food.category === "mainDish" && hasSeveralWords(food);
  if (isStaple || isDrink(food) || name.category === "pizza") return false;
  return amount !== null || link === "or" || (name.category === food.category && !isDish(food));
}

/** True when the name of `phrase` describes `food`, which directly follows it: "tofu curry", "lemon chicken". */
export function describesNextFood(name: NameToken, phrase: Phrase, food: NameToken): boolean {
  const { amount } = phrase;
  const startsList = phrase.link !== "adjacent";
  if (isFlavor(name) || (isDish(food) && !isDish(name) && food.text.endsWith(` ${name.text}`))) return true;
  if (isFlavoredBrand(name)) return false;
  // A name such as "hot sauce" or "protein bar" is complete, so the food before it is a separate one.
  const isCompleteName = hasSeveralWords(food) && !isDish(food);
  if (isCompleteName && (amount === null || hasCategory(food, ["condiment", "fat"])))
    return startsList && canFlavor(name, food);
  if (food.category === "condiment" && (isProtein(name) || hasCategory(name, ["salad", "grain", "mainDish"])))
    return false;

  if (isPlural(name.text)) return startsList && canFlavor(name, food);
  const isPlainDish = isDish(food) && !isSide(food) && !hasSeveralWords(food);
  if (COMPOUND_HEADS.has(food.text) || (startsList && isPlainDish))
    return isIngredientOf(name, food) || isFillingOf(name, food) || isOneProduct(name, phrase, food);
  if (!startsList || canFlavor(name, food)) return startsList;
  if (amount !== null && ANIMALS.has(name.text) && isProtein(food))
    return !ANIMALS.has(food.text) && food.category !== "fish";
  return AMBIGUOUS_HEADS.has(food.text) && !isKindOf(name, AMBIGUOUS_HEADS) && isIngredientOf(name, food);
}

/** True when two names that stand alone name a variant of a dish: "turkey sloppy joe", but not "chicken rice and beans". */
export function namesVariant(name: NameToken, dish: NameToken): boolean {
  if (isPlural(name.text) || !isCatalogFood(dish.food) || dish.food.recipe === null || isSide(dish)) return false;
  if (name.category === "fruit") return hasCategory(dish, ["dessert", "cereal"]) && !WHOLE_FRUITS.has(name.text);
  if (!hasCategory(dish, ["mainDish", "sandwich", "egg"])) return false;
  if (hasCategory(name, ["vegetable", "legume"])) return !isSide(name) && !name.text.endsWith("potato");
  return isProtein(name) && !hasSeveralWords(name) && !isMeatless(dish) && !/(rice|beans)$/.test(dish.text);
}
