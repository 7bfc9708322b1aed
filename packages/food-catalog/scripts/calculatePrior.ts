import { MIN_COMMON_FOOD_PRIOR } from "../src/data/decodeRanking";
import { isUncooked } from "./cookedState";
import type { Dish } from "./dishes/types";
import { FOOD_GROUPS } from "./foodGroups";
import { hasBrand } from "./names/nameBrandedFood";
import type { EverydayFood } from "./readEverydayFoods";
import type { UsdaFood } from "./readUsdaFoods";

const STAPLE_PRIOR = 6;
const EVERYDAY_PRIOR = 5;
/** Ranks raw egg above the egg dishes. */
const MIN_EVERYDAY_PRIOR = 3.8;
const DISH_PRIOR = 3.2;
/** The alias count is a proxy for a dish's popularity. */
const DISH_BONUS_PER_ALIAS = 0.1;
const MAX_DISH_BONUS = 0.5;
const SURVEY_FOOD_BONUS = 0.7;
const UNCOOKED_PENALTY = 2;
const BRAND_PENALTY = 2;
const REGIONAL_FOOD_PENALTY = 3;
const PENALTY_PER_WORD = 0.04;

/** Forms of a food that a query rarely refers to without naming them. */
const DESCRIPTION_PENALTIES: [pattern: RegExp, penalty: number][] = [
  [/industrial|USDA Commodity|school lunch|mechanically|manufacturing|carcass|human/i, 3],
  [/separable fat|(external|seam|subcutaneous|intermuscular) fat|skin only|, skin\b/i, 3],
  [/imitation|substitute|meatless|condensed$|undiluted|powder$|dehydrated|^egg, .*dried/i, 1.5],
  [/imported|australian|new zealand|added solution|giblets|ultraviolet|sprouted|leaves|leafy tips/i, 1],
  [/\b(dried|dehydrated|dry$|concentrate)/i, 0.8],
  [/\b(low|reduced|less|lower)[ -](sodium|salt|fat|calorie|sugar)|(fat|sugar|gluten)[ -]free|dietary|no sugar/i, 0.8],
  [/\b(canned|frozen|pickled|smoked|syrup|breaded)\b/i, 0.6],
  [/with salt|unenriched|\b(select|choice|prime)\b/i, 0.3],
];

function getEverydayPrior({ isStaple }: EverydayFood): number {
  return isStaple ? STAPLE_PRIOR : EVERYDAY_PRIOR;
}

export function calculateDishPrior({ aliases }: Dish, everydayFood: EverydayFood | undefined): number {
  if (everydayFood) return getEverydayPrior(everydayFood);
  return DISH_PRIOR + Math.min(aliases.length * DISH_BONUS_PER_ALIAS, MAX_DISH_BONUS);
}

/** Returns the query-independent part of the search score of `food`. */
export function calculatePrior(food: UsdaFood, everydayFood: EverydayFood | undefined, isIngredient: boolean): number {
  const uncookedPenalty = isUncooked(food) ? UNCOOKED_PENALTY : 0;
  if (everydayFood?.isVariety) return MIN_COMMON_FOOD_PRIOR - uncookedPenalty;
  if (everydayFood) return Math.max(getEverydayPrior(everydayFood) - uncookedPenalty, MIN_EVERYDAY_PRIOR);
  if (isIngredient && !isUncooked(food)) return MIN_COMMON_FOOD_PRIOR;

  let prior = -food.description.replace(/\(.*?\)/g, "").split(" ").length * PENALTY_PER_WORD - uncookedPenalty;
  if (food.isSurveyFood) prior += SURVEY_FOOD_BONUS;
  if (food.manufacturer !== "" || hasBrand(food.description)) prior -= BRAND_PENALTY;
  if (food.foodGroupCode === FOOD_GROUPS.nativeFoods) prior -= REGIONAL_FOOD_PENALTY;
  for (const [pattern, penalty] of DESCRIPTION_PENALTIES) if (pattern.test(food.description)) prior -= penalty;
  return prior;
}
