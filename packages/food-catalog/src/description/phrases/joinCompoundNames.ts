import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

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
  if (isProtein(first) && second.text.endsWith("meat")) return true;
  if (
    /^bars?$/.test(second.text) &&
    first.category === "sweet" &&
    first.food.portions.some(({ label }) => label.endsWith("bar"))
  )
    return true;
  if (second.text === "bread" && first.category === "bread" && !isPlural(first.text)) return true;
  if (second.text === "cheese" && isCheese(first)) return true;
  // A plain food is listed before the next one, or is its ingredient: "apple orange", "milk cheese", "pork steak".
  const isPlainFood = hasCategory(first, ["fruit", "vegetable", "dairy", "meat", "grain", "bread"]) || isFlavor(first);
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
  if (hasCategory(food, SWEET_FOODS)) return hasCategory(ingredient, ["dairy", "cereal", "vegetable"]);
  return hasCategory(ingredient, SAVORY_INGREDIENTS);
}

/** True when the name of `phrase` describes `food`, which directly follows it: "tofu curry", "lemon chicken". */
function describesAdjacentFood(name: NameToken, { link, amount }: Phrase, food: NameToken): boolean {
  if (isFlavor(name)) return true;
  if (isFlavoredBrand(name)) return false;
  // A name such as "hot sauce" or "protein bar" is complete, so the food before it is a separate one.
  const isCompleteName = food.text.includes(" ") && !isDish(food) && food.category !== "egg";
  if (isCompleteName && (amount === null || hasCategory(food, ["condiment", "fat"]) || /syrup$/.test(food.text)))
    return link !== "adjacent" && AMBIGUOUS_FLAVORS.has(name.text);
  if (food.category === "condiment" && (isProtein(name) || hasCategory(name, ["salad", "grain", "mainDish"])))
    return false;

  if (COMPOUND_HEADS.has(food.text) || (isDish(food) && !food.text.includes(" ") && link !== "adjacent")) {
    const isFilling =
      hasCategory(food, ["sandwich", "pizza", "soup"]) && hasCategory(name, ["mainDish", "salad", "grain"]);
    const isOneProduct =
      (amount !== null || link === "or" || (name.category === food.category && !isDish(food))) &&
      !isPlural(name.text) &&
      !isDrink(food) &&
      name.category !== "pizza";
    return isIngredientOf(name, food) || isFilling || isOneProduct;
  }
  if (link === "adjacent" || isKindOf(name, AMBIGUOUS_HEADS)) return false;
  if (amount !== null && ANIMALS.has(name.text) && isProtein(food))
    return !ANIMALS.has(food.text) && food.category !== "fish";
  return AMBIGUOUS_FLAVORS.has(name.text) || (AMBIGUOUS_HEADS.has(food.text) && isIngredientOf(name, food));
}

/** True when `name` starts a list of ingredients that ends in the name of `next`: "ham and cheese sandwich". */
function sharesHeadNoun(name: NameToken, phrase: Phrase, next: Phrase, food: NameToken): boolean {
  const namesIngredient = food.text.includes(" ") || next.modifiers.some(({ type }) => type === "name");
  // "Ham, cheese and tomato sandwich" is one food; "salmon, miso soup" is two.
  const isListItem =
    next.link === "comma" &&
    (name.category !== "vegetable" || phrase.amount !== null) &&
    !next.text.includes(" and ") &&
    !next.modifiers.some(({ type }) => type === "name");
  if (isListItem || hasCategory(food, ["condiment", "fat"]) || /(yogh?urt|milk)$/.test(name.text)) return false;
  if (!namesIngredient || phrase.link === "with" || !isIngredientOf(name, food)) return false;
  if (isFlavor(name) || next.modifiers.some(modifier => modifier.type === "name" && modifier.isFlavor)) return true;

  // Soup is not counted, so the count of "1 egg and tomato soup" is the egg's.
  if (food.category === "soup" && name.category === "egg" && phrase.amount?.unit === null) return false;

  const isSweet = hasCategory(name, SWEET_INGREDIENTS);
  if (food.category === "snack")
    return hasCategory(name, ["dairy", "condiment"]) && /(chips|crisps|popcorn)$/.test(food.text);
  if (!isKindOf(food, COMPOUND_HEADS) || hasCategory(food, ["salad", "grain"])) return false;
  if (/juice$/.test(food.text)) return Boolean(phrase.amount?.unit);
  if (food.text.endsWith("smoothie")) return isSweet || name.category === "vegetable";
  if (/(crumble|pie|muffin|cake)$/.test(food.text) && isSweet) return true;
  return name.category !== "fruit" && (isDish(food) || food.category === "egg") && !/rice$/.test(food.text);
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
