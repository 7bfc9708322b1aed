import { isMeasuredAmount } from "../../amounts/units";
import { findCombinedDish } from "../compounds/findCombinedDish";
import {
  getHeadNoun,
  hasCategory,
  hasIngredient,
  isBaseOf,
  isComposite,
  isDish,
  isDrink,
  isKindOf,
  isSide,
  mentionsName,
} from "../names";
import type { Course, FoodPhrase, NameToken, ParseContext } from "../types";
import { FILLABLE_FOODS, INGREDIENT_CLASSES, INHERENT_PARTS, MIXED_IN_NOUNS, PLAIN_BASES } from "../words/foodNouns";
import { hasModifier, isArticle, isListedUnder, isWeighed } from "./phrase";

const MAX_GREEN_SALAD_KCAL_PER_100G = 40;
const MAX_UNDRESSED_SALAD_KCAL_PER_100G = 100;

/** A food with an amount of its own, or an extra one, is counted even if the dish has it too. */
function canBeIngredient(main: FoodPhrase, addition: FoodPhrase): boolean {
  const { amount, head } = addition;
  if (INGREDIENT_CLASSES.has(head.text)) return !isWeighed(addition);
  if (hasModifier(addition, /^extra$/)) return amount === null && isWeighed(main);
  // "Ice cream with mango" is not mango ice cream.
  const isServedBeside = hasCategory(main.head, ["dessert", "sweet"]) && hasCategory(head, ["fruit", "bread"]);
  if (isServedBeside && addition.link === "with" && !isWeighed(main)) return MIXED_IN_NOUNS.has(head.text);
  if (amount === null) return true;
  if (isBaseOf(main.head, head)) return isArticle(amount) || amount.unit === "slice";
  return isArticle(amount) && (head.category === "condiment" || INHERENT_PARTS.has(head.text));
}

function isAlwaysIncluded(dish: NameToken, name: NameToken): boolean {
  const [, namedParts = ""] = dish.food.name.split(" with ");
  const isFryingFat = name.category === "fat" && /\bfried\b/.test(dish.text);
  return isFryingFat || isBaseOf(dish, name) || INHERENT_PARTS.has(name.text) || mentionsName(namedParts, name);
}

function isNeverIncluded(main: FoodPhrase, addition: FoodPhrase): boolean {
  const dish = main.head;
  const { head, link } = addition;
  // The weight of a green salad does not include an addition such as chicken.
  const isGreenSalad = dish.category === "salad" && dish.food.per100g.kcal < MAX_GREEN_SALAD_KCAL_PER_100G;
  if (isGreenSalad && head.category !== "vegetable") return true;
  const isUndressed = dish.category === "salad" && dish.food.per100g.kcal < MAX_UNDRESSED_SALAD_KCAL_PER_100G;
  if (isUndressed && getHeadNoun(head.food.name) === "dressing") return true;
  const isTopping =
    PLAIN_BASES.has(dish.text) ||
    dish.category === "bread" ||
    (dish.category === "cereal" && head.category === "dairy");
  if (isListedUnder(main, addition) && isTopping) return true;
  if (isListedUnder(main, addition) && link === "contents" && isWeighed(main) && isDish(dish)) return false;
  const isOtherCourse = isDish(head)
    ? head.category !== dish.category || (link === "with" && isKindOf(head, FILLABLE_FOODS))
    : link === "with" && isDish(dish) && isComposite(head) && hasCategory(head, ["sweet", "dessert", "snack"]);
  return isSide(head) || isOtherCourse || (isDrink(head) && link !== "contents");
}

/** True when the catalog's figures for `main`, or its stated weight, already cover `addition`. */
function isIncluded(main: FoodPhrase, addition: FoodPhrase): boolean {
  const [dish, name] = [main.head, addition.head];
  if (isAlwaysIncluded(dish, name)) return true;
  if (isNeverIncluded(main, addition)) return false;

  const describesContents = addition.link === "contents" || INGREDIENT_CLASSES.has(name.text);
  const isMixture = (isComposite(dish) && !isDrink(dish)) || hasCategory(dish, ["sweet", "dessert"]);
  if (isWeighed(main) && (describesContents || isMixture)) return true;
  if (describesContents && isMixture && dish.category !== "salad") return true;

  // A spread is counted even when the recipe has the same ingredient: "cake with butter".
  const canRepeatRecipe =
    addition.link === "contents" || (isComposite(dish) && !hasCategory(dish, ["dessert", "sweet", "bread"]));
  const isCookedSide = hasCategory(dish, ["vegetable", "legume", "egg"]) && isWeighed(main);
  return (canRepeatRecipe || isCookedSide) && hasIngredient(dish, name);
}

/** True for the rice of "300 g curry with rice", which is in the weight but not in the recipe. */
function sharesWeight({ head: dish, amount }: FoodPhrase, addition: FoodPhrase): boolean {
  const { head, link } = addition;
  if (amount === null || !isMeasuredAmount(amount) || addition.amount !== null || link !== "with") return false;
  return dish.category === "mainDish" && head.category === "grain" && !hasIngredient(dish, head);
}

/** Removes the additions that only name an ingredient of the main food. */
export function removeIncludedAdditions(course: Course, context: ParseContext): Course {
  let { main } = course;
  const additions: FoodPhrase[] = [];
  for (const addition of course.additions) {
    const isIngredient = canBeIngredient(main, addition);
    const dish = isIngredient ? findCombinedDish(main, addition.head, context) : null;
    // "Whey protein shake" is the same food under a name that combines with no further addition.
    const isRestated = dish?.food === main.head.food && isBaseOf(main.head, addition.head);
    if (dish && !isRestated) main = { ...main, head: dish };
    else if (sharesWeight(main, addition)) {
      main = { ...main, isTotalAmount: true };
      additions.push(addition);
    } else if (!isIngredient || !isIncluded(main, addition)) additions.push(addition);
    else main = { ...main, includedNames: [...main.includedNames, addition.head.text] };
  }
  return { main, additions };
}
