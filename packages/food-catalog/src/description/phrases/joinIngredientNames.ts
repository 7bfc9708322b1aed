import { findName, isKindOf, isPlural } from "../names";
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

function continuesRun(previous: Phrase, { head, link, amount }: Phrase): boolean {
  const isOpen = hasHead(previous) && !("kcal" in previous.statedNutrients);
  return isOpen && Boolean(head?.category) && amount === null && (link === "adjacent" || link === "and");
}

/** Joins the ingredients after an amount and the food that is named after them: "1 cup broccoli cheddar rice". */
export function joinIngredientNames(phrases: Phrase[], context: ParseContext): Phrase[] {
  const runs: Phrase[][] = [];
  for (const [index, phrase] of phrases.entries()) {
    const previous = phrases[index - 1];
    if (previous && continuesRun(previous, phrase)) runs.at(-1)?.push(phrase);
    else runs.push([phrase]);
  }
  return runs.flatMap(run => joinRun(run, context));
}
