import { isFlavor, isPlural } from "../names";
import { splitRuns } from "../splitRuns";
import type { FoodPhrase, NameToken, Phrase } from "../types";
import { LIST_NAMED_FOODS } from "../words/listNamedFoods";
import { hasHead, mergePhrases } from "./phrase";

/** With fewer ingredients, the comma more often separates two foods: "1 egg, ham sandwich". */
const MIN_INGREDIENT_COUNT = 3;
const MAX_PHRASE_COUNT = 5;

function listKinds(name: NameToken): string[] {
  return [name.text, name.category ?? "", isFlavor(name) ? "flavor" : ""];
}

/** True when `ingredients` are the start of the name of `food`. */
function isOneName(ingredients: FoodPhrase[], food: FoodPhrase): boolean {
  const [first] = ingredients;
  const namedCount = food.modifiers.filter(({ type }) => type === "name").length + Number(food.head.text.includes(" "));
  if (!first || isPlural(first.head.text) || namedCount === 0) return false;
  if (ingredients.length + namedCount < MIN_INGREDIENT_COUNT) return false;

  const unit = first.amount === null ? "none" : (first.amount.unit ?? "count");
  return LIST_NAMED_FOODS.some(
    ({ nouns, ingredientKinds, units }) =>
      units.has(unit) &&
      nouns.has(food.head.text) &&
      ingredients.every(({ head }) => listKinds(head).some(ingredientKinds.has)),
  );
}

function joinList(list: Phrase[]): Phrase[] {
  const foods = list.filter(hasHead);
  const [ingredients, food] = [foods.slice(0, -1), foods.at(-1)];
  if (!food || foods.length < list.length || list.length > MAX_PHRASE_COUNT || !isOneName(ingredients, food))
    return list;
  const phrase = list.reduce(mergePhrases);
  return [{ ...phrase, head: food.head, modifiers: [...ingredients.map(({ head }) => head), ...phrase.modifiers] }];
}

/** Joins a comma-separated list of ingredients and the noun that ends it: "16 oz mango, pineapple, kale smoothie". */
export function joinListedNames(phrases: Phrase[]): Phrase[] {
  return splitRuns(phrases, ({ link, amount }) => link === "comma" && amount === null).flatMap(joinList);
}
