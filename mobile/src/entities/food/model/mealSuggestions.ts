import { addDays, type CalendarDate, listDates } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";

import { applyFoodCorrection } from "./foodItems";
import type { FoodEntry, MealSlot } from "./foodSchemas";
import { selectOwnFood } from "./foodStores";
import { iterateLoggedDates } from "./logHistory";
import { applyOwnFood, refreshMealItem, type SuggestionQuery } from "./recentFoods";
import { isOwnRecipe } from "./recipes";

const PREVIOUS_MEAL_DAY_COUNT = 30;
const USUAL_MEAL_DAY_COUNT = 7;
const LEFTOVER_DAY_COUNT = 3;
const MAX_BATCH_DAY_COUNT = 14;
/** A smaller remainder of a recipe is treated as 0. */
const MIN_LEFTOVER_SHARE = 0.05;
const MAIN_MEAL_SLOTS: MealSlot[] = ["lunch", "dinner"];

/** An imported entry without an amount can hold a whole day's calories, so it is not a meal to repeat. */
function isImportedTotal({ origin, grams }: FoodEntry): boolean {
  return origin === "import" && grams === null;
}

/** Yields the slot's meals from `dayCount` logged days before `date`, latest first. Future dates are left out. */
function* iteratePreviousMeals(query: SuggestionQuery, dayCount: number): Generator<FoodEntry[], undefined> {
  const { log, ownFoods, date, slot, currentDate } = query;
  const endDate: CalendarDate = date > currentDate ? addDays(currentDate, 1) : date;
  for (const loggedDate of iterateLoggedDates(log, endDate, dayCount)) {
    const entries = log.getPartition(loggedDate).filter(entry => entry.slot === slot && !isImportedTotal(entry));
    if (entries.length > 0) yield entries.map(entry => refreshMealItem(entry, ownFoods));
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

/** Returns the entries of `date` and the `dayCount` days before it, oldest first. */
function listEntriesUntil({ log, date }: SuggestionQuery, dayCount: number): FoodEntry[] {
  return listDates(addDays(date, -dayCount), date).flatMap(log.getPartition);
}

/** A portion starts a new batch when the previous batch has no remainder, or its last entry is too old. */
function hasRemainder(query: SuggestionQuery, foodKey: string): boolean {
  const food = selectOwnFood(query.ownFoods, foodKey);
  if (food?.recipe === undefined) return false;

  let remainingShare = 0;
  let expiryDate = "";
  for (const entry of listEntriesUntil(query, MAX_BATCH_DAY_COUNT).filter(item => item.foodKey === foodKey)) {
    if (remainingShare < MIN_LEFTOVER_SHARE || entry.date > expiryDate) remainingShare = 1;
    // A portion counts at its current weight, which an edit of the entry or the recipe may have changed.
    remainingShare -= (applyFoodCorrection(entry, food).grams ?? 0) / food.recipe.finishedGrams;
    expiryDate = addDays(entry.date, LEFTOVER_DAY_COUNT);
  }
  return remainingShare >= MIN_LEFTOVER_SHARE;
}

/** Returns the latest entry of an own recipe from the three days before `date` of which some is left, or null. */
export function findLeftovers(query: SuggestionQuery): FoodEntry | null {
  const { ownFoods, date, slot } = query;
  const lastEntry = listEntriesUntil(query, LEFTOVER_DAY_COUNT)
    .filter(entry => isOwnRecipe(entry) && entry.date < date && areSlotsInterchangeable(entry.slot, slot))
    .findLast(entry => hasRemainder(query, entry.foodKey));
  return lastEntry ? applyOwnFood(lastEntry, ownFoods) : null;
}
