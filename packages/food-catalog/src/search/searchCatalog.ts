import type { CatalogData } from "../data/catalogData";
import type { FoodSearchResult, MatchLevel } from "../types";
import { orderCookedFirst, REORDERED_RESULT_COUNT } from "./orderCookedFirst";
import { parseCatalogQuery } from "./parseCatalogQuery";
import { rankFoodName } from "./rankFoodName";
import type { RankedFood } from "./rankFoods";

function getMatchLevel(
  { matchTypes, nameFit }: RankedFood,
  requiredIndexes: number[],
  omitsCompany: boolean,
): MatchLevel {
  const isInName = (index: number): boolean => (nameFit.fullNameWords & (1 << index)) !== 0;
  // A distant typo is often another word, unless it completes a name.
  const isMissing = (index: number): boolean =>
    !matchTypes[index] || (matchTypes[index] === "distantTypo" && !isInName(index));
  if (requiredIndexes.some(isMissing)) return "someWords";
  if (omitsCompany) return "withoutCompany";
  return requiredIndexes.every(index => matchTypes[index] === "exact" && isInName(index)) ? "exactName" : "allWords";
}

export function searchCatalog(data: CatalogData, query: string, limit: number, dialect: number): FoodSearchResult[] {
  const { words, rankedFoods, omitsCompany } = rankFoodName(data, parseCatalogQuery(query).foodName, dialect);
  const requiredIndexes = words.flatMap(({ role }, index) => (role === "optional" ? [] : index));
  const results = rankedFoods.slice(0, Math.max(limit, REORDERED_RESULT_COUNT)).map(rankedFood => ({
    ...data.getFood(rankedFood.foodIndex),
    matchLevel: getMatchLevel(rankedFood, requiredIndexes, omitsCompany),
  }));
  return orderCookedFirst(results).slice(0, limit);
}
