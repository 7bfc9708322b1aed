import type { CatalogData } from "../data/catalogData";
import { MIN_COMMON_FOOD_PRIOR } from "../data/decodeRanking";
import type { QueryWord } from "../text/interpretQuery";
import { isTrailingVariety, type TypedName } from "../text/productKinds";
import { findFoodIndexByName } from "./findFoodIndexByName";

interface QueryName extends TypedName {
  words: QueryWord[];
}

const MAX_NAME_WORD_COUNT = 3;
/** At the end of a query, these are as often a topping as its noun: "grits butter cheese". */
const TOPPING_CATEGORIES: TypedName["category"][] = ["fruit", "vegetable", "dairy", "fat", "condiment", "sweet"];

/** Returns the common food with the longest name that ends `words`. */
function findLastName(data: CatalogData, words: QueryWord[], dialect: number): QueryName | undefined {
  if (words.length === 0) return undefined;
  const text = words.map(word => word.text).join(" ");
  const foodIndex = findFoodIndexByName(data, text, dialect);
  if (foodIndex === undefined || data.getRanking(foodIndex).prior < MIN_COMMON_FOOD_PRIOR)
    return findLastName(data, words.slice(1), dialect);
  const food = data.getFood(foodIndex);
  return { text, words, food, category: food.category };
}

function splitNames(data: CatalogData, words: QueryWord[], dialect: number): QueryName[] {
  if (words.length === 0) return [];
  const name = findLastName(data, words.slice(-MAX_NAME_WORD_COUNT), dialect);
  return [...splitNames(data, words.slice(0, -(name?.words.length ?? 1)), dialect), ...(name ? [name] : [])];
}

/**
 * Returns the words of the main food in a query that names several: the last name, as in "apple pie moonshine", or a
 * product that only its varieties follow, as in "powerade orange". Empty when that is unclear.
 */
export function findMainWords(data: CatalogData, words: QueryWord[], dialect: number): QueryWord[] {
  const mainWords = words.filter(({ role }) => role !== "accompaniment");
  const names = splitNames(data, mainWords, dialect);
  const hasHead = names.some(name => name.words.some(({ role }) => role === "head"));
  if (names.length < 2 || !hasHead) return [];
  const mainName = names.find((name, index) => names.slice(index + 1).every(other => isTrailingVariety(other, name)));
  const isTopping = mainName === names.at(-1) && TOPPING_CATEGORIES.includes(mainName?.category ?? null);
  return mainName && !isTopping ? mainName.words : [];
}
