import { extractTerms, getNameKey } from "../text/tokenize";
import type { FoodPortion } from "../types";
import {
  DRY_PORTIONS_BY_FOOD_GROUP,
  PORTIONS_BY_FOOD_GROUP,
  PORTIONS_BY_NOUNS,
  type TypicalPortions,
} from "./typicalPortions";

export interface PortionedFood {
  name: string;
  portions: FoodPortion[];
  foodGroupCode?: string;
  usdaDescription?: string;
}

const MAX_SMALL_SERVING_GRAMS = 40;
const FAST_FOOD_GROUP_CODE = "2100";
const DISH_FOOD_GROUP_CODES = ["2200", "3600"];

const PORTIONS_BY_NAME_KEY = new Map(
  Object.entries(PORTIONS_BY_NOUNS).flatMap(([nouns, portions]) =>
    nouns.split(", ").map((noun): [string, TypicalPortions] => [getNameKey(noun), portions]),
  ),
);

/** Looks up the whole name, then each ending of its main phrase, so that "Apple pie with cream" is a pie. */
function findByHeadNoun(name: string): TypicalPortions | undefined {
  const terms = extractTerms(name.split(/[,(]| (?:with|in) /)[0] ?? "");
  const nameKeys = [getNameKey(name), ...terms.map((_, index) => terms.slice(index).join(" "))];
  return nameKeys.map(nameKey => PORTIONS_BY_NAME_KEY.get(nameKey)).find(Boolean);
}

/** True for a powder, mix or grain that takes up water before it is eaten. */
export function isDryForm({ usdaDescription = "", foodGroupCode = "" }: PortionedFood): boolean {
  const isDry = /\b(powder|dry|dehydrated|raw|uncooked)\b/.test(usdaDescription);
  return isDry && foodGroupCode in DRY_PORTIONS_BY_FOOD_GROUP && !/\b(prepared|wine)\b/.test(usdaDescription);
}

function findKindPortions(food: PortionedFood): TypicalPortions {
  // A fast-food "Croissant" is a filled one, and USDA lists the weight of the whole item.
  if (food.foodGroupCode === FAST_FOOD_GROUP_CODE && food.portions.some(({ label }) => label === "item")) return {};

  const kind = findByHeadNoun(food.name) ?? findByHeadNoun(food.usdaDescription ?? "") ?? {};
  const isSmallServing = kind.serving !== undefined && kind.serving <= MAX_SMALL_SERVING_GRAMS;
  if (isDryForm(food) && !isSmallServing) return DRY_PORTIONS_BY_FOOD_GROUP[food.foodGroupCode ?? ""] ?? {};
  // "Chicken parmesan" is not served like parmesan.
  return isSmallServing && DISH_FOOD_GROUP_CODES.includes(food.foodGroupCode ?? "") ? {} : kind;
}

/** Returns the portions of this kind of food, and the less specific ones of its food group. */
export function findTypicalPortions(food: PortionedFood): { kind: TypicalPortions; group: TypicalPortions } {
  return { kind: findKindPortions(food), group: PORTIONS_BY_FOOD_GROUP[food.foodGroupCode ?? ""] ?? {} };
}
