import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { isDryForm } from "../amounts/findTypicalPortions";
import { getLabelUnit } from "../amounts/listPortionSources";
import { resolvePortion } from "../amounts/resolvePortion";
import { type FoodAmount, isStandardAmount, type Unit } from "../amounts/units";
import { extractTerms } from "../text/tokenize";
import { extractMainTerms, type WordList } from "../text/wordList";
import type { CatalogFood } from "../types";
import type { NameToken, OwnFood, ParseContext } from "./types";
import { DISH_BASES } from "./words/dishParts";
import { COMPOUND_HEADS, FLAVORED_PRODUCTS, FLAVORS, SIDES } from "./words/foodNouns";

export const FLAVOR_CATEGORIES: FoodCategory[] = ["fruit", "nut", "condiment"];
const DISH_CATEGORIES: FoodCategory[] = ["soup", "salad", "sandwich", "pizza", "mainDish"];
const DRINK_CATEGORIES: FoodCategory[] = ["hotDrink", "coldDrink", "alcohol"];
const PROTEIN_CATEGORIES: FoodCategory[] = ["meat", "poultry", "fish"];
const FOOD_SPECIFIC_UNITS: (Unit | null)[] = ["slice", "scoop", "square"];
const MAX_SPIRIT_GRAMS = 90;
/** Milk, cream, butter and yogurt have less. */
const MIN_CHEESE_PROTEIN_PER_100G = 14;
const DRY_FORM_PATTERN = /\b(raw|dry|dried|uncooked|mix|powder|flour|bran|germ|bouillon|cubes?)\b/;

export function isCatalogFood(food: CatalogFood | OwnFood): food is CatalogFood {
  return "foodGroupCode" in food;
}

export function createName(text: string, food: CatalogFood): NameToken {
  return { type: "name", text, food, category: food.category };
}

/** Returns the catalog food whose name or alias is exactly `text`. */
export function findName({ catalog, region }: ParseContext, text: string): NameToken | null {
  const match = catalog.findFoodByName(text, { region });
  if (match === null) return null;
  // USDA lists some foods only unprepared, such as ramen noodle soup. A shorter name then finds the form that is eaten.
  if (!match.isCommon && text.includes(" ") && isDryForm(match.food) && !DRY_FORM_PATTERN.test(text)) return null;
  // Beside another food, the one-word name of a rare food is more often part of a brand: "Grey Goose vodka".
  const isRareWord =
    !match.isCommon && !text.includes(" ") && match.food.category !== "fish" && !COMPOUND_HEADS.has(text);
  return { ...createName(text, match.food), ...(isRareWord && { isFlavor: true }) };
}

export function hasCategory({ category }: NameToken, categories: FoodCategory[]): boolean {
  return category !== null && categories.includes(category);
}

export function isDish(name: NameToken): boolean {
  return hasCategory(name, DISH_CATEGORIES);
}

export function isDrink(name: NameToken): boolean {
  return hasCategory(name, DRINK_CATEGORIES);
}

export function isProtein(name: NameToken): boolean {
  return hasCategory(name, PROTEIN_CATEGORIES);
}

export function isCheese({ category, food }: NameToken): boolean {
  return category === "dairy" && (food.per100g.proteinG ?? 0) >= MIN_CHEESE_PROTEIN_PER_100G;
}

/** True when the typed name or the matched food's name is in `nouns`. */
export function isKindOf({ text, food }: NameToken, nouns: WordList): boolean {
  return nouns.has(text) || nouns.has(food.name);
}

export function isFlavor(name: NameToken): boolean {
  return name.isFlavor ?? FLAVORS.has(name.text);
}

/** True for a name with a word that is not in its food's name, as "Chobani" is not in "Fruit Greek yogurt". */
export function isBrand({ text, food }: NameToken): boolean {
  const foodTerms = extractTerms(food.name);
  return extractTerms(text).some(term => !foodTerms.includes(term));
}

/** True for a brand whose flavors are named after other foods: "Yoplait key lime pie". */
export function isFlavoredBrand(name: NameToken): boolean {
  return isKindOf(name, FLAVORED_PRODUCTS) && isBrand(name);
}

/** True for the amount of a spirit that a mixer is added to, which is less than that of a mixed drink. */
export function isSpiritMeasure({ category, food }: NameToken, amount: FoodAmount | null): boolean {
  if (category !== "alcohol" || amount === null || !isStandardAmount(amount)) return false;
  return amount.unit === "shot" || resolvePortion(amount, food).grams <= MAX_SPIRIT_GRAMS;
}

/** True when only `first` is served in the unit of `amount`: "pizza 2 slices salad". */
export function suitsOnlyFirst({ unit }: FoodAmount, first: NameToken, second: NameToken): boolean {
  const hasUnit = ({ food }: NameToken): boolean => food.portions.some(portion => getLabelUnit(portion) === unit);
  return FOOD_SPECIFIC_UNITS.includes(unit) && hasUnit(first) && !hasUnit(second);
}

export function isSide(name: NameToken): boolean {
  return name.category !== "sweet" && isKindOf(name, SIDES);
}

export function isComposite(name: NameToken): boolean {
  return isDish(name) || isKindOf(name, COMPOUND_HEADS);
}

export function isBaseOf(dish: NameToken, name: NameToken): boolean {
  return DISH_BASES.some(({ dishes, bases }) => isKindOf(dish, dishes) && isKindOf(name, bases));
}

export function isPlural(text: string): boolean {
  return /[^su]s$/.test(text);
}

/** Returns the head noun: "pie" for "Apple pies with cream". */
export function getHeadNoun(name: string): string {
  return extractMainTerms(name).at(-1) ?? "";
}

/** True when `text` has the head noun of `name`, as typed or as matched. */
export function mentionsName(text: string, name: NameToken): boolean {
  const terms = extractTerms(text);
  return terms.includes(getHeadNoun(name.text)) || terms.includes(getHeadNoun(name.food.name));
}

/** Returns the ingredients of `dish` that `name` refers to, with their grams in the recipe. */
export function findIngredients({ food }: NameToken, name: NameToken): { food: CatalogFood; grams: number }[] {
  const ingredients = (isCatalogFood(food) && food.recipe?.ingredients) || [];
  return ingredients.filter(
    part => mentionsName(part.food.name, name) || (name.text === "cheese" && isCheese(createName("", part.food))),
  );
}

/** True for a dish whose recipe has no meat, poultry or fish. */
export function isMeatless({ food }: NameToken): boolean {
  if (!isCatalogFood(food) || food.recipe === null) return false;
  return food.recipe.ingredients.every(part => !PROTEIN_CATEGORIES.includes(part.food.category));
}

/** True when the name or the recipe of `dish` has `name`. */
export function hasIngredient(dish: NameToken, name: NameToken): boolean {
  return isNamedAfter(dish, name) || findIngredients(dish, name).length > 0;
}

/** True when the name or detail of `dish` says that it has `name`. */
export function isNamedAfter({ text, food }: NameToken, name: NameToken): boolean {
  const description = isCatalogFood(food) ? food.detail.replace(/\b(without|no) [^,]+/gi, "") : "";
  return mentionsName(`${text} ${food.name} ${description}`, name);
}
