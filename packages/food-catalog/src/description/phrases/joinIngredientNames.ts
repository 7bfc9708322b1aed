import { findName, isFlavor, isKindOf, isPlural } from "../names";
import { type Run, splitRuns } from "../splitRuns";
import type { FoodPhrase, Link, NameToken, ParseContext, Phrase } from "../types";
import { LIST_NAME_PATTERNS, PLAIN_NAME_PATTERNS } from "../words/ingredientNamedFoods";
import { endsName, hasHead, mergeNames } from "./phrase";

/** With fewer ingredients, a comma more often separates two foods: "1 egg, ham sandwich". */
const MIN_LISTED_INGREDIENT_COUNT = 3;
const MAX_PHRASE_COUNT = 5;

function listKinds(name: NameToken): string[] {
  return [name.text, name.category ?? "", isFlavor(name) ? "flavor" : ""];
}

/** Returns the kinds of the words before the noun of `food`, which end a list of ingredients: "beef and pork bologna". */
function listLeadingKinds({ text }: FoodPhrase, context: ParseContext): string[] {
  const words = text.split(" ").slice(0, -1);
  const names = [words.join(" "), ...words.slice(0, 1)].flatMap(name => findName(context, name) ?? []);
  return [...words, ...names.flatMap(listKinds)];
}

/** True when the amount before `ingredients` measures `food`, which is named after them. */
function isOneFood(ingredients: FoodPhrase[], food: FoodPhrase, context: ParseContext): boolean {
  const [first] = ingredients;
  if (!first || ingredients.some(endsName)) return false;
  const isList = food.link === "comma";
  const ownIngredientCount =
    food.modifiers.filter(({ type }) => type === "name").length + Number(food.head.text.includes(" "));
  if (isList && (ownIngredientCount === 0 || ingredients.length + ownIngredientCount < MIN_LISTED_INGREDIENT_COUNT))
    return false;

  const unit = first.amount === null ? "none" : (first.amount.unit ?? "count");
  return (isList ? LIST_NAME_PATTERNS : PLAIN_NAME_PATTERNS).some(
    ({ nouns, categories, ingredientKinds, units }) =>
      units.has(unit) &&
      (isKindOf(food.head, nouns) || categories.has(food.head.category ?? "")) &&
      (food.link === "adjacent" || listLeadingKinds(food, context).some(ingredientKinds.has)) &&
      ingredients.every(
        ({ head }, index) =>
          (!isPlural(head.text) || (isList && index > 0)) && listKinds(head).some(ingredientKinds.has),
      ),
  );
}

function joinRun(run: Phrase[], context: ParseContext): Phrase[] {
  const ingredients = run.filter(hasHead);
  const food = ingredients.pop();
  if (!food || run.length > MAX_PHRASE_COUNT || !isOneFood(ingredients, food, context)) return run;
  return [mergeNames(run, food.head)];
}

function joinRuns(phrases: Phrase[], links: Link[], context: ParseContext): Phrase[] {
  const continuesRun = ({ head, link, amount }: Phrase, [first]: Run<Phrase>): boolean =>
    hasHead(first) && Boolean(head?.category) && amount === null && links.includes(link);
  return splitRuns(phrases, continuesRun).flatMap(run => joinRun(run, context));
}

/** Joins the ingredients after an amount and the food that is named after them: "1 cup broccoli cheddar rice". */
export function joinIngredientNames(phrases: Phrase[], context: ParseContext): Phrase[] {
  return joinRuns(joinRuns(phrases, ["comma"], context), ["adjacent", "and"], context);
}
