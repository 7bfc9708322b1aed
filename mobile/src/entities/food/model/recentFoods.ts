import { addDays, type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import { sumBy } from "@/shared/lib/numbers";
import type { CollectionState } from "@/shared/storage";

import { applyFoodCorrection, isImportedFood } from "./foodItems";
import type { Food, FoodEntry, FoodItem, MealSlot } from "./foodSchemas";
import { isOwnFoodKey, selectOwnFood } from "./foodStores";
import { iterateLoggedDates, listRecentEntries } from "./logHistory";

export interface RecentFood {
  /** The latest entry in the requested slot, or else in any slot. It supplies the amount. */
  lastEntry: FoodEntry;
  useCount: number;
}

interface RecentFoodQuery {
  log: CollectionState<FoodEntry>;
  ownFoods: CollectionState<Food>;
  currentDate: CalendarDate;
  slot: MealSlot;
}

export interface SuggestionQuery extends RecentFoodQuery {
  /** The date that a suggestion would be logged to. */
  date: CalendarDate;
}

const SEARCH_DAY_COUNT = 28;
const SUGGESTION_DAY_COUNT = 7;
/** A use this many days ago counts half as much as a use today. */
const HALF_WEIGHT_AGE_DAYS = 7;
const SAME_SLOT_FACTOR = 8;

function calculateEntryWeight(entry: FoodEntry, { currentDate, slot }: RecentFoodQuery): number {
  const recencyWeight = 1 / (1 + countDaysBetween(entry.date, currentDate) / HALF_WEIGHT_AGE_DAYS);
  return entry.slot === slot ? recencyWeight * SAME_SLOT_FACTOR : recencyWeight;
}

/** Applies later corrections of an own food to `entry`. Returns null when that food was removed. */
export function applyOwnFood(entry: FoodEntry, ownFoods: CollectionState<Food>): FoodEntry | null {
  if (!isOwnFoodKey(entry.foodKey)) return entry;
  const ownFood = selectOwnFood(ownFoods, entry.foodKey);
  return ownFood && applyFoodCorrection(entry, ownFood);
}

/**
 * Gives an item of a saved or repeated meal the current values of its own food, unless the item was edited or the food
 * removed. An imported item also keeps its values, because its own food holds those of the last row with that name.
 */
export function refreshMealItem<Item extends FoodItem>(item: Item, ownFoods: CollectionState<Food>): Item {
  const ownFood = item.userEdited || isImportedFood(item) ? null : selectOwnFood(ownFoods, item.foodKey);
  return ownFood === null ? item : applyFoodCorrection(item, ownFood);
}

/** Foods of equal weight stay in the order of their first use. Calories-only entries are left out. */
function rankFoods(
  query: RecentFoodQuery,
  loggedEntries: FoodEntry[],
  getWeight: (entry: FoodEntry) => number,
): RecentFood[] {
  const weighedEntries = loggedEntries.filter(({ grams }) => grams !== null);
  return [...groupItems(weighedEntries, entry => entry.foodKey).values()]
    .map(entries => ({ entries, weight: sumBy(entries, getWeight) }))
    .sort((first, second) => second.weight - first.weight)
    .flatMap(({ entries }) => {
      const loggedEntry = entries.findLast(entry => entry.slot === query.slot) ?? entries.at(-1);
      const lastEntry = loggedEntry && applyOwnFood(loggedEntry, query.ownFoods);
      return lastEntry ? [{ lastEntry, useCount: entries.length }] : [];
    });
}

/** Returns the foods of the latest logged days, ranked by use, recency and slot. */
export function listRecentFoods(query: RecentFoodQuery): RecentFood[] {
  const entries = listRecentEntries(query.log, query.currentDate, SEARCH_DAY_COUNT);
  return rankFoods(query, entries, entry => calculateEntryWeight(entry, query));
}

/** Returns foods for one-tap logging. The entries of `date` come last and have no weight, so logging never reorders them. */
export function listRelogSuggestions(query: SuggestionQuery): RecentFood[] {
  const { log, date, currentDate } = query;
  const weightedDates = [...iterateLoggedDates(log, addDays(currentDate, 1), SUGGESTION_DAY_COUNT + 1)]
    .filter(loggedDate => loggedDate !== date)
    .slice(0, SUGGESTION_DAY_COUNT)
    .reverse();
  const entries = (date > currentDate ? weightedDates : [...weightedDates, date]).flatMap(log.getPartition);
  return rankFoods(query, entries, entry => (entry.date === date ? 0 : calculateEntryWeight(entry, query)));
}
