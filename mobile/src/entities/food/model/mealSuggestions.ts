import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import { sumBy } from "@/shared/lib/numbers";

import type { FoodEntry, MealSlot } from "./foodSchemas";
import { selectOwnFood } from "./foodStores";
import { iterateLoggedDates } from "./logHistory";
import { applyOwnFood, type SuggestionQuery } from "./recentFoods";
import { isOwnRecipe } from "./recipes";

const PREVIOUS_MEAL_DAY_COUNT = 30;
const USUAL_MEAL_DAY_COUNT = 7;
const LEFTOVER_DAY_OFFSETS = [-3, -2, -1, 0];
/** A smaller remainder of a recipe is rounding error or scraps. */
const MIN_LEFTOVER_SHARE = 0.05;
const MAIN_MEAL_SLOTS: MealSlot[] = ["lunch", "dinner"];

/** An imported entry without an amount can hold a whole day's calories, so it is not a meal to repeat. */
function isImportedTotal({ origin, grams }: FoodEntry): boolean {
  return origin === "import" && grams === null;
}

/** Yields the slot's meals from `dayCount` logged days before `date`, latest first. Future dates are left out. */
function* iteratePreviousMeals(query: SuggestionQuery, dayCount: number): Generator<FoodEntry[], undefined> {
  const { log, date, slot, currentDate } = query;
  const endDate: CalendarDate = date > currentDate ? addDays(currentDate, 1) : date;
  for (const loggedDate of iterateLoggedDates(log, endDate, dayCount)) {
    const entries = log.getPartition(loggedDate).filter(entry => entry.slot === slot && !isImportedTotal(entry));
    if (entries.length > 0) yield entries;
  }
}

/** Returns the entries of the slot's latest earlier meal, or an empty list. */
export function findPreviousMeal(query: SuggestionQuery): FoodEntry[] {
  return iteratePreviousMeals(query, PREVIOUS_MEAL_DAY_COUNT).next().value ?? [];
}

function createFoodSetKey(entries: readonly FoodEntry[]): string {
  return JSON.stringify(entries.map(entry => entry.foodKey).sort());
}

/**
 * Returns the latest meal with the slot's most frequent set of several foods, or an empty list. The set must have
 * occurred twice, except at breakfast, which most people repeat.
 */
export function findUsualMeal(query: SuggestionQuery): FoodEntry[] {
  const meals = [...iteratePreviousMeals(query, USUAL_MEAL_DAY_COUNT)].filter(entries => entries.length > 1);
  const [equalMeals = []] = [...groupItems(meals, createFoodSetKey).values()].sort(
    (first, second) => second.length - first.length,
  );
  const [latestMeal = []] = equalMeals;
  return equalMeals.length > 1 || query.slot === "breakfast" ? latestMeal : [];
}

function areSlotsInterchangeable(first: MealSlot, second: MealSlot): boolean {
  return first === second || (MAIN_MEAL_SLOTS.includes(first) && MAIN_MEAL_SLOTS.includes(second));
}

/** Returns the latest entry of an own recipe from the three days before `date` of which some is left, or null. */
export function findLeftovers({ log, ownFoods, date, slot }: SuggestionQuery): FoodEntry | null {
  const entries = LEFTOVER_DAY_OFFSETS.flatMap(offset => log.getPartition(addDays(date, offset))).filter(isOwnRecipe);

  function hasRemainder({ foodKey }: FoodEntry): boolean {
    // An entry whose ingredients were edited holds only its own portion of the recipe.
    const recipe = selectOwnFood(ownFoods, foodKey)?.recipe;
    const eatenGrams = sumBy(entries, entry => (entry.foodKey === foodKey ? (entry.grams ?? 0) : 0));
    return recipe !== undefined && 1 - eatenGrams / recipe.finishedGrams >= MIN_LEFTOVER_SHARE;
  }

  const lastEntry = entries.findLast(
    entry => entry.date < date && areSlotsInterchangeable(entry.slot, slot) && hasRemainder(entry),
  );
  return lastEntry ? applyOwnFood(lastEntry, ownFoods) : null;
}
