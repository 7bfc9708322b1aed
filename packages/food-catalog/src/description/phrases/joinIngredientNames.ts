import { findName, isKindOf, isPlural } from "../names";
import { splitRuns } from "../splitRuns";
import type { FoodPhrase, NameToken, ParseContext, Phrase } from "../types";
import { INGREDIENT_NAMED_FOODS } from "../words/ingredientNamedFoods";
import { hasHead, mergePhrases } from "./phrase";

const MAX_PHRASE_COUNT = 4;

/** Returns the names that must be ingredients. After "and", so must the first word of `food`: "beef and pork bologna". */
function listIngredientNames(ingredients: FoodPhrase[], food: FoodPhrase, context: ParseContext): (NameToken | null)[] {
  const names = ingredients.map(({ head }) => head);
  if (food.link !== "and") return names;
  const [firstWord = "", ...otherWords] = food.text.split(" ");
  return [...names, otherWords.length > 0 ? findName(context, firstWord) : null];
}

/** True when the amount before `ingredients` measures `food`, which is named after them. */
function isOneFood(ingredients: FoodPhrase[], food: FoodPhrase, context: ParseContext): boolean {
  const [first] = ingredients;
  if (!first?.amount || first.link === "negation" || first.text.startsWith(first.head.text)) return false;

  const unit = first.amount.unit ?? "count";
  const names = listIngredientNames(ingredients, food, context);
  return INGREDIENT_NAMED_FOODS.some(
    ({ nouns, categories, ingredientKinds, units }) =>
      units.has(unit) &&
      (isKindOf(food.head, nouns) || categories.has(food.head.category ?? "")) &&
      names.every(name => name && !isPlural(name.text) && [name.text, name.category ?? ""].some(ingredientKinds.has)),
  );
}

function joinRun(run: Phrase[], context: ParseContext): Phrase[] {
  const ingredients = run.filter(hasHead);
  const food = ingredients.pop();
  if (!food || run.length > MAX_PHRASE_COUNT || !isOneFood(ingredients, food, context)) return run;
  const modifierPhrases = ingredients.map((phrase): Phrase => ({
    ...phrase,
    head: null,
    modifiers: [...phrase.modifiers, phrase.head],
  }));
  return [[...modifierPhrases, food].reduce(mergePhrases)];
}

function continuesRun({ head, link, amount }: Phrase, run: Phrase[]): boolean {
  const isOpen = run.slice(-1).every(previous => hasHead(previous) && !("kcal" in previous.statedNutrients));
  return isOpen && Boolean(head?.category) && amount === null && (link === "adjacent" || link === "and");
}

/** Joins the ingredients after an amount and the food that is named after them: "1 cup broccoli cheddar rice". */
export function joinIngredientNames(phrases: Phrase[], context: ParseContext): Phrase[] {
  return splitRuns(phrases, continuesRun).flatMap(run => joinRun(run, context));
}
