import type { CatalogData } from "../data/catalogData";
import { interpretQuery } from "../text/interpretQuery";
import { DIALECTS } from "../text/regions";
import { getNameKey } from "../text/tokenize";
import type { CatalogFood, CatalogNutrients } from "../types";
import { findBestMatch } from "./findBestMatch";
import { findFoodIndexByName } from "./findFoodIndexByName";
import { rankFoods } from "./rankFoods";

/** The dialect of the catalog's own names. */
const DIALECT = DIALECTS.american;
const MAX_FOODS_PER_KIND = 30;
const LEADING_SAME_KIND_COUNT = 2;
const MAX_KCAL_DIFFERENCE_PER_100G = 150;

/** Returns the foods of the same category that share a kind with the food, such as other cheeses. */
function findSameKindFoods(data: CatalogData, foodIndex: number): number[] {
  const { category } = data.getFood(foodIndex);
  return data
    .getRanking(foodIndex)
    .kinds.map(termIndexes => termIndexes.map(termIndex => data.terms[termIndex]).join(" "))
    .map(kind => rankFoods(data, interpretQuery(data.vocabulary, kind), DIALECT))
    .flatMap(results => results.slice(0, MAX_FOODS_PER_KIND).map(result => result.foodIndex))
    .filter(index => data.getFood(index).category === category);
}

function findSwapGroup({ swapGroups }: CatalogData, foodIndex: number | undefined): number[] | undefined {
  return foodIndex === undefined ? undefined : swapGroups.find(group => group.includes(foodIndex));
}

function getMacroDistance(first: CatalogNutrients, second: CatalogNutrients): number {
  return Math.hypot(first.proteinG - second.proteinG, first.carbsG - second.carbsG, first.fatG - second.fatG);
}

/** False for foods of very different water content, such as oatmeal and a dry oat cereal. */
function hasSimilarEnergy(first: CatalogNutrients, second: CatalogNutrients): boolean {
  return Math.abs(first.kcal - second.kcal) <= MAX_KCAL_DIFFERENCE_PER_100G;
}

function findGroupedFoodWithClosestMacros(data: CatalogData, source: CatalogFood): number | undefined {
  return data.swapGroups
    .flat()
    .filter(foodIndex => data.getFood(foodIndex).category === source.category)
    .map(foodIndex => ({ foodIndex, distance: getMacroDistance(data.getFood(foodIndex).per100g, source.per100g) }))
    .sort((first, second) => first.distance - second.distance)[0]?.foodIndex;
}

/** Returns the swap group of a food with the same name, else the same kind, else the closest macros. */
function findClosestSwapGroup(data: CatalogData, foodIndex: number): number[] {
  const source = data.getFood(foodIndex);
  const relatedGroup = [findFoodIndexByName(data, source.name, DIALECT), ...findSameKindFoods(data, foodIndex)]
    .map(index => findSwapGroup(data, index))
    .find(Boolean);
  return relatedGroup ?? findSwapGroup(data, findGroupedFoodWithClosestMacros(data, source)) ?? [];
}

function getHeadTermIndex(data: CatalogData, foodIndex: number): number | undefined {
  const [name] = data.getRanking(foodIndex).names;
  return name?.termIndexes[name.headIndex];
}

/** Yields likely replacements in the food's cooked state, best first. It is lazy because later steps run searches. */
function* generateCandidates(data: CatalogData, foodIndex: number): Generator<number> {
  yield foodIndex;
  const ownGroup = findSwapGroup(data, foodIndex);
  if (!ownGroup) yield* data.getSimilarFoodIndexes(foodIndex);

  const source = data.getFood(foodIndex);
  const hasSameState = (index: number): boolean => data.getFood(index).isUncooked === source.isUncooked;
  const group = ownGroup ?? findClosestSwapGroup(data, foodIndex);
  const sameKind = group.filter(
    index => index !== foodIndex && getHeadTermIndex(data, index) === getHeadTermIndex(data, foodIndex),
  );
  for (const index of [...sameKind.slice(0, LEADING_SAME_KIND_COUNT), ...group]) {
    // The members of one group are comparable by weight whatever their state, as rolled oats and corn flakes are.
    const candidateIndex =
      ownGroup || hasSameState(index) ? index : findFoodIndexByName(data, `raw ${data.getFood(index).name}`, DIALECT);
    if (candidateIndex !== undefined && (ownGroup || hasSameState(candidateIndex))) yield candidateIndex;
  }
  yield* findSameKindFoods(data, foodIndex).filter(
    index => hasSameState(index) && hasSimilarEnergy(data.getFood(index).per100g, source.per100g),
  );
}

/** Returns foods with distinct names that can replace `food` at equal grams. */
export function findAlternatives(data: CatalogData, food: { id?: string; name: string }, limit: number): CatalogFood[] {
  const catalogIndex = data.ids.indexOf(food.id ?? "");
  const foodIndex = catalogIndex === -1 ? findBestMatch(data, food.name, DIALECT)?.foodIndex : catalogIndex;
  if (foodIndex === undefined) return [];

  const seenNameKeys = new Set([getNameKey(catalogIndex === -1 ? food.name : data.getFood(foodIndex).name)]);
  const alternatives: CatalogFood[] = [];
  for (const candidateIndex of generateCandidates(data, foodIndex)) {
    const candidate = data.getFood(candidateIndex);
    const nameKey = getNameKey(candidate.name);
    if (!seenNameKeys.has(nameKey)) alternatives.push(candidate);
    seenNameKeys.add(nameKey);
    if (alternatives.length >= limit) break;
  }
  return alternatives.slice(0, limit);
}
