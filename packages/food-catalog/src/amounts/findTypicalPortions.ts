import type { FoodPortion } from "../types";
import { PORTIONS_BY_FOOD_GROUP, PORTIONS_BY_NOUNS, type TypicalPortions } from "./typicalPortions";

export interface PortionedFood {
  name: string;
  portions: FoodPortion[];
  foodGroupCode?: string;
  usdaDescription?: string;
}

/** Returns the words of `text`, each cut to a stem that its singular and plural share. */
export function getWordStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]+/g) ?? []).map(word => word.replace(/(ies|ie|y|es|e|s)$/, ""));
}

const PORTIONS_BY_STEMS = new Map(
  Object.entries(PORTIONS_BY_NOUNS).flatMap(([nouns, portions]) =>
    nouns.split(", ").map((noun): [string, TypicalPortions] => [getWordStems(noun).join(" "), portions]),
  ),
);

/** Looks up the longest ending of the main phrase, so that "Apple pie with cream" is a pie. */
function findByHeadNoun(name: string): TypicalPortions | undefined {
  const stems = getWordStems(name.split(/[,(]| (?:with|in|on) /)[0] ?? "");
  return stems.map((_, index) => PORTIONS_BY_STEMS.get(stems.slice(index).join(" "))).find(Boolean);
}

/** Returns the portions of this kind of food, and the less specific ones of its food group. */
export function findTypicalPortions(food: PortionedFood): { kind: TypicalPortions; group: TypicalPortions } {
  return {
    kind: findByHeadNoun(food.name) ?? findByHeadNoun(food.usdaDescription ?? "") ?? {},
    group: PORTIONS_BY_FOOD_GROUP[food.foodGroupCode ?? ""] ?? {},
  };
}
