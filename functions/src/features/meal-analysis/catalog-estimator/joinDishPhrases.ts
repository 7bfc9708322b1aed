import { type FoodCatalog, isDryForm, isMeasuredAmount } from "@steadyplate/food-catalog";

import type { FoodPhrase } from "./parseMealDescription";

function getLastWordStem(name: string): string {
  return name.toLowerCase().replace(/^.* |(ies|y|e?s|e)$/g, "");
}

/** Returns the two phrases as one when the catalog lists them as one food, or null. */
function joinPhrases(foodCatalog: FoodCatalog, first: FoodPhrase, second: FoodPhrase): FoodPhrase | null {
  const link = second.separators.join(" ");
  const measuresWholeDish = first.amount !== null && (isMeasuredAmount(first.amount) || first.amount.unit === "cup");
  if (!measuresWholeDish || second.amount !== null || !/^(with|in|and)$/.test(link)) return null;

  const foodName = `${first.foodName} ${link} ${second.foodName}`;
  const match = foodCatalog.matchFood(foodName);
  if (match === null || match.unmatchedWords.length > 0 || isDryForm(match.food)) return null;

  // Search ignores word order and linking words, so it also finds cheese bread for "bread with cheese".
  const description = match.food.usdaDescription.toLowerCase();
  const statesLink =
    description.includes(`${link} ${second.foodName}`) || description.includes(`${second.foodName} pack`);
  const isSameKind =
    getLastWordStem(first.foodName) === getLastWordStem(match.food.name.replace(/ (with|in|and) \w+$/, ""));
  if (!statesLink || !isSameKind) return null;
  return { ...first, foodName, text: `${first.text} ${link} ${second.text}` };
}

/** Joins phrases that name one food between them, as in "200 g cottage cheese with fruit". */
export function joinDishPhrases(foodCatalog: FoodCatalog, phrases: FoodPhrase[]): FoodPhrase[] {
  const result: FoodPhrase[] = [];
  for (const phrase of phrases) {
    const previous = result.at(-1);
    const joined = previous && joinPhrases(foodCatalog, previous, phrase);
    if (joined) result[result.length - 1] = joined;
    else result.push(phrase);
  }
  return result;
}
