import { resolvePortion } from "../../amounts/resolvePortion";
import { isStandardAmount } from "../../amounts/units";
import { hasCategory, isCheese, isDish, isFlavor, isKindOf, isProtein } from "../names";
import type { NameToken, Phrase } from "../types";
import { COMPOUND_HEADS, SERVED_DAIRY, SLICED_DISHES, WEIGHED_MEATS, WHOLE_FRUITS } from "../words/foodNouns";
import { isIngredientOf, SWEET_INGREDIENTS } from "./describesNextFood";

const MIN_DISH_SERVING_COUNT = 0.2;
const MAX_MEAT_GRAMS = 230;

/** True when the amount of `phrase` suits `name` and not `food`: "30 g cheese and beef stew". */
function measuresIngredient({ amount, text }: Phrase, name: NameToken, food: NameToken): boolean {
  if (amount === null) return false;
  // Soup is not counted, so the count of "1 egg and tomato soup" is the egg's.
  if (amount.unit === null) return food.category === "soup" && name.category === "egg";
  if (amount.unit === "slice") return !isKindOf(food, SLICED_DISHES);
  if (amount.unit === "cup") return hasCategory(food, ["sandwich", "pizza"]);
  if (!isStandardAmount(amount) || /^an? | of /.test(text)) return false;
  const { grams } = resolvePortion(amount, food.food);
  if (WEIGHED_MEATS.has(name.text)) return grams <= MAX_MEAT_GRAMS;
  return grams < resolvePortion(null, food.food).grams * MIN_DISH_SERVING_COUNT;
}

/** True when foods of the kind of `food` are named after a list that has `name`: "leek and bacon soup". */
function canBeListedIn(name: NameToken, food: NameToken, { amount }: Phrase): boolean {
  if (food.category === "snack")
    return name.category === "dairy" && /(?<!(tortilla|corn|potato|pita) )(chips|crisps|popcorn)$/.test(food.text);
  const isNamedDish = isKindOf(food, COMPOUND_HEADS) || food.category === "sandwich";
  if (!isNamedDish || hasCategory(food, ["salad", "grain"]) || /rice$/.test(food.text)) return false;
  if (/juice$/.test(food.text)) return hasCategory(name, ["fruit", "vegetable"]) && Boolean(amount?.unit);
  if (/smoothie$/.test(food.text)) return hasCategory(name, [...SWEET_INGREDIENTS, "vegetable"]);
  // "Apple and cinnamon muffin" is one food; "apple and corn muffin" is two.
  if (WHOLE_FRUITS.has(name.text) && / .*(muffin|cake)$/.test(food.text))
    return /(nut|cinnamon|ginger|oat) /.test(food.text);
  if (/(crumble|pie|muffin|cake)$/.test(food.text) && hasCategory(name, SWEET_INGREDIENTS)) return true;
  if (food.category === "sandwich") return name.category !== "fruit";
  const isSavory = isProtein(name) || isCheese(name) || hasCategory(name, ["egg", "vegetable", "legume"]);
  return isSavory && (isDish(food) || food.category === "egg");
}

/** True when `name` starts a list of ingredients that ends in the name of `next`: "ham and cheese sandwich". */
export function sharesHeadNoun(name: NameToken, phrase: Phrase, next: Phrase, food: NameToken): boolean {
  const nameModifiers = next.modifiers.filter(modifier => modifier.type === "name");
  // "Ham, cheese and tomato sandwich" is one food; "salmon, miso soup" is two.
  const continuesList = next.link === "and" || next.text.includes(" and ");
  const namesIngredient = nameModifiers.length > 0 || (continuesList && food.text.includes(" "));
  const isWholeFood =
    (COMPOUND_HEADS.has(name.text) && hasCategory(name, ["sweet", "dessert", "egg", "fish"])) ||
    SERVED_DAIRY.has(name.text) ||
    phrase.text.startsWith("some ");
  if (!namesIngredient || phrase.link === "with" || hasCategory(food, ["condiment", "fat"])) return false;
  if (isWholeFood || !isIngredientOf(name, food)) return false;
  if (isFlavor(name) || nameModifiers.some(modifier => modifier.isFlavor)) return true;
  return canBeListedIn(name, food, phrase) && !measuresIngredient(phrase, name, food);
}
