import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { resolvePortion } from "../../amounts/resolvePortion";
import { isStandardAmount } from "../../amounts/units";
import { extractTerms } from "../../text/tokenize";
import {
  getHeadNoun,
  hasCategory,
  isBrand,
  isDish,
  isDrink,
  isFlavor,
  isFlavoredBrand,
  isKindOf,
  isPlural,
  isProtein,
} from "../names";
import type { NameToken, Phrase } from "../types";
import {
  AMBIGUOUS_FLAVORS,
  AMBIGUOUS_HEADS,
  ANIMALS,
  CLASS_NOUNS,
  COMPOUND_HEADS,
  FLAVORING_DRINKS,
  FLAVORS,
  SLICED_DISHES,
  WEIGHED_MEATS,
  WHOLE_FRUITS,
} from "../words/foodNouns";
import { mergePhrases } from "./phrase";

const SAVORY_INGREDIENTS: FoodCategory[] = [
  "meat",
  "poultry",
  "fish",
  "egg",
  "vegetable",
  "legume",
  "condiment",
  "dairy",
];
const SWEET_INGREDIENTS: FoodCategory[] = ["fruit", "nut", "sweet"];
const SWEET_FOODS: FoodCategory[] = ["sweet", "dessert", "coldDrink", "hotDrink", "alcohol", "dairy", "cereal"];
const MAX_MODIFIER_COUNT = 8;
const MIN_DISH_SERVING_COUNT = 0.2;
const MAX_MEAT_GRAMS = 230;
/** Milk, cream, butter and yogurt have less. */
const MIN_CHEESE_PROTEIN_PER_100G = 14;

function isCheese({ category, food }: NameToken): boolean {
  return category === "dairy" && (food.per100g.proteinG ?? 0) >= MIN_CHEESE_PROTEIN_PER_100G;
}

/** True when `second` only repeats what `first` is, as in "Cheerios cereal". */
function restatesName(first: NameToken, second: NameToken): boolean {
  if (first.food.name === second.food.name || getHeadNoun(first.food.name) === second.text) return true;
  const hasSameNoun = [second.food.name, second.text].map(getHeadNoun).includes(getHeadNoun(first.food.name));
  if (hasSameNoun && isBrand(first) && (second.text.includes(" ") || !isBrand(second))) return true;
  if (
    /^bars?$/.test(second.text) &&
    first.category === "sweet" &&
    first.food.portions.some(({ label }) => label.endsWith("bar"))
  )
    return true;
  const isFilling = first.category === "sandwich" && !COMPOUND_HEADS.has(first.text) && !isPlural(first.text);
  if (isFilling && /^(wrap|melt|sub|panini|burrito)$/.test(second.text)) return true;
  if (second.text === "bread" && first.category === "bread" && !isPlural(first.text)) return true;
  if (/^(low fat |reduced fat )?cheese$/.test(second.text) && isCheese(first)) return true;
  // A plain food is listed before the next one, or is its ingredient: "apple orange", "milk cheese", "pork steak".
  const isPlainFood =
    hasCategory(first, ["fruit", "vegetable", "dairy", "meat", "grain", "bread"]) ||
    isFlavor(first) ||
    first.text === "honey";
  const isSameKind = first.category === null || first.category === second.category;
  return isSameKind && CLASS_NOUNS.has(second.text) && !CLASS_NOUNS.has(first.text) && !isPlainFood;
}

/** Of a brand and its class, the class is the more exact only when it names a variety: "Ritz cheese crackers". */
function selectMoreExactName(brand: NameToken, foodClass: NameToken): NameToken {
  // An own food or a branded sweet is counted in its own pieces.
  if (brand.category === null || brand.category === "sweet" || isProtein(foodClass)) return brand;
  if (isFlavoredBrand(brand) && isDish(foodClass)) return brand;
  if (!extractTerms(foodClass.food.name).includes(getHeadNoun(foodClass.text))) return brand;
  const brandTerms = extractTerms(brand.food.name);
  const varietyTerms = extractTerms(foodClass.text).slice(0, -1);
  return varietyTerms.every(term => brandTerms.includes(term) || (brand.category === "bread" && FLAVORS.has(term)))
    ? brand
    : foodClass;
}

function isIngredientOf(ingredient: NameToken, food: NameToken): boolean {
  if (isPlural(ingredient.text)) return false;
  if (isFlavor(ingredient) || hasCategory(ingredient, SWEET_INGREDIENTS)) return true;
  if (FLAVORING_DRINKS.has(ingredient.text)) return !isDish(food) && food.category !== "alcohol";
  if (hasCategory(food, SWEET_FOODS) && !/^(pie|tart)s?$/.test(food.text))
    return hasCategory(ingredient, ["dairy", "cereal", "vegetable"]);
  return hasCategory(ingredient, SAVORY_INGREDIENTS);
}

/** True when the name of `phrase` describes `food`, which directly follows it: "tofu curry", "lemon chicken". */
function describesAdjacentFood(name: NameToken, { link, amount }: Phrase, food: NameToken): boolean {
  if (isFlavor(name) || (isDish(food) && food.text.endsWith(` ${name.text}`) && !isDish(name))) return true;
  if (isFlavoredBrand(name)) return false;
  // A name such as "hot sauce" or "protein bar" is complete, so the food before it is a separate one.
  const isCompleteName = food.text.includes(" ") && !isDish(food) && food.category !== "egg";
  if (isCompleteName && (amount === null || hasCategory(food, ["condiment", "fat"]) || /syrup$/.test(food.text)))
    return link !== "adjacent" && AMBIGUOUS_FLAVORS.has(name.text);
  if (food.category === "condiment" && (isProtein(name) || hasCategory(name, ["salad", "grain", "mainDish"])))
    return false;

  if (COMPOUND_HEADS.has(food.text) || (isDish(food) && !/ (?!bowl)/.test(food.text) && link !== "adjacent")) {
    const isFilling =
      hasCategory(food, name.text.includes(" ") ? ["sandwich", "pizza"] : ["sandwich", "pizza", "soup"]) &&
      hasCategory(name, food.text.includes(" ") ? ["grain"] : ["mainDish", "salad", "grain"]) &&
      !isPlural(name.text);
    const isOneProduct =
      (amount !== null || link === "or" || (name.category === food.category && !isDish(food))) &&
      !isPlural(name.text) &&
      !isDrink(food) &&
      name.category !== "pizza";
    return isIngredientOf(name, food) || isFilling || isOneProduct;
  }
  if (link === "adjacent" || (isKindOf(name, AMBIGUOUS_HEADS) && !AMBIGUOUS_FLAVORS.has(name.text))) return false;
  if (amount !== null && ANIMALS.has(name.text) && isProtein(food))
    return !ANIMALS.has(food.text) && food.category !== "fish";
  // Chili is a flavor in "chili prawns", and a dish in "chili crackers".
  const isMeat = isProtein(food) || ANIMALS.has(food.text.replace(/ .*/, ""));
  if (isDish(name) && !isMeat && !hasCategory(food, ["condiment", "fat", "nut"])) return false;
  return AMBIGUOUS_FLAVORS.has(name.text) || (AMBIGUOUS_HEADS.has(food.text) && isIngredientOf(name, food));
}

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
  if (WHOLE_FRUITS.has(name.text) && /(berry|chocolate|chip|carrot|bran) (muffin|cake)$/.test(food.text)) return false;
  if (/(crumble|pie|muffin|cake)$/.test(food.text) && hasCategory(name, SWEET_INGREDIENTS)) return true;
  if (food.category === "sandwich") return name.category !== "fruit";
  const isSavory = isProtein(name) || isCheese(name) || hasCategory(name, ["egg", "vegetable", "legume"]);
  return isSavory && (isDish(food) || food.category === "egg");
}

/** True when `name` starts a list of ingredients that ends in the name of `next`: "ham and cheese sandwich". */
function sharesHeadNoun(name: NameToken, phrase: Phrase, next: Phrase, food: NameToken): boolean {
  const nameModifiers = next.modifiers.filter(modifier => modifier.type === "name");
  // "Ham, cheese and tomato sandwich" is one food; "salmon, miso soup" is two.
  const continuesList = next.link === "and" || next.text.includes(" and ");
  const namesIngredient = nameModifiers.length > 0 || (continuesList && food.text.includes(" "));
  const isWholeFood =
    (COMPOUND_HEADS.has(name.text) && hasCategory(name, ["sweet", "dessert", "egg"])) ||
    /^some |(yogh?urt|milk)$/.test(phrase.text);
  if (!namesIngredient || phrase.link === "with" || hasCategory(food, ["condiment", "fat"])) return false;
  if (isWholeFood || !isIngredientOf(name, food)) return false;
  if (isFlavor(name) || nameModifiers.some(modifier => modifier.isFlavor)) return true;
  return canBeListedIn(name, food, phrase) && !measuresIngredient(phrase, name, food);
}

function mergeNames(first: Phrase, second: Phrase, head: NameToken, modifier: NameToken | null): Phrase {
  const text = [first.text, second.link === "and" ? "and" : [], second.text].flat().join(" ");
  const modifiers = [first.modifiers, modifier ?? [], second.modifiers].flat();
  return { ...mergePhrases(first, second), text, head, modifiers };
}

function joinPhrases(first: Phrase, second: Phrase): Phrase | null {
  const [name, food] = [first.head, second.head];
  const isComplete = first.link === "negation" || "kcal" in first.statedNutrients;
  if (!name || !food || isComplete || food.category === null || second.modifiers.length >= MAX_MODIFIER_COUNT)
    return null;
  const hasAmountBetween =
    (second.amount !== null && second.text.endsWith(food.text)) ||
    (first.amount !== null && first.text.startsWith(name.text));
  if (hasAmountBetween) return null;

  if (second.link === "and" || second.link === "comma") {
    return sharesHeadNoun(name, first, second, food) ? mergeNames(first, second, food, name) : null;
  }
  if (second.link !== "adjacent") return null;
  if (restatesName(name, food)) return mergeNames(first, second, selectMoreExactName(name, food), null);
  if (describesAdjacentFood(name, first, food)) return mergeNames(first, second, food, name);
  return isFlavor(food) ? mergeNames(first, second, name, food) : null;
}

/** Joins consecutive names that are one food. The other names of a list without punctuation stay separate. */
export function joinCompoundNames(phrases: Phrase[]): Phrase[] {
  const reversedPhrases: Phrase[] = [];
  for (const phrase of [...phrases].reverse()) {
    const next = reversedPhrases.at(-1);
    const joined = next && joinPhrases(phrase, next);
    if (joined) reversedPhrases.pop();
    reversedPhrases.push(joined ?? phrase);
  }
  return reversedPhrases.reverse();
}
