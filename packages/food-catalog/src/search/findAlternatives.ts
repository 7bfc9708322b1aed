import { interpretQuery } from "../text/interpretQuery";
import { getNameKey } from "../text/tokenize";
import type { CatalogFood } from "../types";
import { decodeFood, findFoodIndex, getRow, type CatalogData } from "./catalogData";
import { findBestMatch } from "./findBestMatch";
import { rankFoods } from "./rankFoods";

const MAX_RELATIVE_COUNT = 60;

/** Returns the foods of the same USDA food group that share a category with the food, such as other cheeses. */
function findRelatives(data: CatalogData, foodIndex: number): number[] {
  const { name, foodGroupCode } = decodeFood(data, foodIndex);
  const [, , categories] = getRow(data.rankings, foodIndex);
  return [name, ...categories.map(terms => terms.join(" "))]
    .flatMap(query => rankFoods(data, interpretQuery(data.vocabulary, query)).slice(0, MAX_RELATIVE_COUNT))
    .map(result => result.foodIndex)
    .filter(index => decodeFood(data, index).foodGroupCode === foodGroupCode);
}

function findSwapGroup({ swapGroups }: CatalogData, foodIndex: number): number[] | undefined {
  return swapGroups.find(group => group.includes(foodIndex));
}

/** Returns the raw or dry form of a cooked food, if the catalog has one. */
function findUncookedForm(data: CatalogData, foodIndex: number): number | undefined {
  const match = findBestMatch(data, `uncooked ${decodeFood(data, foodIndex).name}`);
  return match?.unmatchedWords.length === 0 ? match.foodIndex : undefined;
}

/** Yields likely replacements, best first. It is lazy because each step after the first runs searches. */
function* generateCandidates(data: CatalogData, foodIndex: number, isUncooked: boolean): Generator<number> {
  yield foodIndex;
  const ownGroup = findSwapGroup(data, foodIndex);
  const relatives = ownGroup ? [] : findRelatives(data, foodIndex);
  const group = ownGroup ?? relatives.map(index => findSwapGroup(data, index)).find(Boolean) ?? [];
  for (const index of group) yield (isUncooked ? findUncookedForm(data, index) : undefined) ?? index;
  yield* ownGroup ? findRelatives(data, foodIndex) : relatives;
}

/** Returns foods with distinct names that can replace `food` at equal grams, so in the same cooked state. */
export function findAlternatives(data: CatalogData, food: { id?: string; name: string }, limit: number): CatalogFood[] {
  const foodIndex = findFoodIndex(data, food.id) ?? findBestMatch(data, food.name)?.foodIndex;
  if (foodIndex === undefined) return [];

  const source = decodeFood(data, foodIndex);
  const ownGroup = findSwapGroup(data, foodIndex);
  const seenNameKeys = new Set([getNameKey(food.name)]);
  if (source.id === food.id) seenNameKeys.add(getNameKey(source.name));

  const alternatives: CatalogFood[] = [];
  for (const index of generateCandidates(data, foodIndex, source.isUncooked)) {
    const candidate = decodeFood(data, index);
    const nameKey = getNameKey(candidate.name);
    // A swap group can hold dry foods that are comparable by weight, such as rolled oats and corn flakes.
    const isComparable = candidate.isUncooked === source.isUncooked || ownGroup?.includes(index);
    if (!isComparable || seenNameKeys.has(nameKey)) continue;
    seenNameKeys.add(nameKey);
    if (alternatives.push(candidate) >= limit) break;
  }
  return alternatives.slice(0, limit);
}
