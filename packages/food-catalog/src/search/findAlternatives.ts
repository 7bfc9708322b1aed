import { interpretQuery } from "../text/interpretQuery";
import { getNameKey } from "../text/tokenize";
import type { CatalogFood, Nutrients } from "../types";
import { type CatalogData, decodeFood, findFoodIndex, getRow } from "./catalogData";
import { findBestMatch } from "./findBestMatch";
import { rankFoods } from "./rankFoods";

const MAX_RELATIVES_PER_CATEGORY = 30;
const LEADING_SAME_KIND_COUNT = 2;
const MAX_KCAL_DIFFERENCE_PER_100G = 150;

/** Returns the foods of the same USDA food group that share a category with the food, such as other cheeses. */
function findRelatives(data: CatalogData, foodIndex: number): number[] {
  const { foodGroupCode } = decodeFood(data, foodIndex);
  const [, , categories] = getRow(data.rankings, foodIndex);
  return categories
    .map(terms => rankFoods(data, interpretQuery(data.vocabulary, terms.join(" "))))
    .flatMap(results => results.slice(0, MAX_RELATIVES_PER_CATEGORY).map(result => result.foodIndex))
    .filter(index => decodeFood(data, index).foodGroupCode === foodGroupCode);
}

function findSwapGroup({ swapGroups }: CatalogData, foodIndex: number): number[] | undefined {
  return swapGroups.find(group => group.includes(foodIndex));
}

function getMacroDistance(first: Nutrients, second: Nutrients): number {
  return Math.hypot(first.proteinG - second.proteinG, first.carbsG - second.carbsG, first.fatG - second.fatG);
}

/** False for foods of very different water content, such as oatmeal and a dry oat cereal. */
function hasSimilarEnergy(first: Nutrients, second: Nutrients): boolean {
  return Math.abs(first.kcal - second.kcal) <= MAX_KCAL_DIFFERENCE_PER_100G;
}

/** Returns the swap group of the generic food of the same name, of a relative, or of the food with closest macros. */
function findClosestSwapGroup(data: CatalogData, source: CatalogFood, relatives: number[]): number[] {
  const similarFoodIndexes = data.swapGroups
    .flat()
    .map(foodIndex => ({ foodIndex, food: decodeFood(data, foodIndex) }))
    .filter(({ food }) => food.foodGroupCode === source.foodGroupCode)
    .map(({ foodIndex, food }) => ({ foodIndex, distance: getMacroDistance(food.per100g, source.per100g) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ foodIndex }) => foodIndex);
  const nameMatch = findBestMatch(data, source.name);
  const sameNameIndexes = nameMatch?.isConfident ? [nameMatch.foodIndex] : [];
  return (
    [...sameNameIndexes, ...relatives, ...similarFoodIndexes]
      .map(foodIndex => findSwapGroup(data, foodIndex))
      .find(Boolean) ?? []
  );
}

function getHeadTerm(data: CatalogData, foodIndex: number): string | undefined {
  const [, [nameTerms = []]] = getRow(data.rankings, foodIndex);
  return nameTerms[nameTerms.length - 1];
}

/** Returns the raw or dry form of a cooked food, if the catalog has one. */
function findUncookedForm(data: CatalogData, foodIndex: number): number | undefined {
  const match = findBestMatch(data, `raw ${decodeFood(data, foodIndex).name}`);
  return match?.isConfident ? match.foodIndex : undefined;
}

/** Yields likely replacements in the food's cooked state, best first. It is lazy because later steps run searches. */
function* generateCandidates(data: CatalogData, foodIndex: number): Generator<number> {
  const source = decodeFood(data, foodIndex);
  const hasSameState = (index: number): boolean => decodeFood(data, index).isUncooked === source.isUncooked;
  const ownGroup = findSwapGroup(data, foodIndex);
  const group = ownGroup ?? findClosestSwapGroup(data, source, findRelatives(data, foodIndex));
  const sameKind = group.filter(
    index => index !== foodIndex && getHeadTerm(data, index) === getHeadTerm(data, foodIndex),
  );

  yield foodIndex;
  for (const index of [...sameKind.slice(0, LEADING_SAME_KIND_COUNT), ...group]) {
    // The members of one group are comparable by weight whatever their state, as rolled oats and corn flakes are.
    const candidateIndex = ownGroup || hasSameState(index) ? index : findUncookedForm(data, index);
    if (candidateIndex !== undefined && (ownGroup || hasSameState(candidateIndex))) yield candidateIndex;
  }
  yield* findRelatives(data, foodIndex).filter(
    index => hasSameState(index) && hasSimilarEnergy(decodeFood(data, index).per100g, source.per100g),
  );
}

/** Returns foods with distinct names that can replace `food` at equal grams. */
export function findAlternatives(data: CatalogData, food: { id?: string; name: string }, limit: number): CatalogFood[] {
  const catalogIndex = findFoodIndex(data, food.id);
  const foodIndex = catalogIndex ?? findBestMatch(data, food.name)?.foodIndex;
  if (foodIndex === undefined) return [];

  const seenNameKeys = new Set([getNameKey(catalogIndex === undefined ? food.name : decodeFood(data, foodIndex).name)]);
  const alternatives: CatalogFood[] = [];
  for (const candidateIndex of generateCandidates(data, foodIndex)) {
    if (alternatives.length >= limit) break;
    const candidate = decodeFood(data, candidateIndex);
    const nameKey = getNameKey(candidate.name);
    if (!seenNameKeys.has(nameKey)) alternatives.push(candidate);
    seenNameKeys.add(nameKey);
  }
  return alternatives;
}
