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

/**
 * Moves the foods that match only parts of their aliases to the end, and removes those of another kind: "red wine"
 * does not list Italian dressing, alias "red wine vinaigrette".
 */
function demotePartialAliases(rankedFoods: RankedFood[]): RankedFood[] {
  const isPartialAlias = ({ nameFit }: RankedFood): boolean => nameFit.isAlias === true && nameFit.fullNameWords === 0;
  return [
    ...rankedFoods.filter(food => !isPartialAlias(food)),
    ...rankedFoods.filter(food => isPartialAlias(food) && food.nameFit.hasKind),
  ];
}

export function searchCatalog(data: CatalogData, query: string, limit: number, dialect: number): FoodSearchResult[] {
  const { words, rankedFoods, omitsCompany } = rankFoodName(data, parseCatalogQuery(query).foodName, dialect);
  const requiredIndexes = words.flatMap(({ role }, index) => (role === "optional" ? [] : index));
  const [best] = rankedFoods;
  const isExactName = words.length > 1 && best && getMatchLevel(best, requiredIndexes, omitsCompany) === "exactName";
  const orderedFoods = isExactName ? demotePartialAliases(rankedFoods) : rankedFoods;
  const results = orderedFoods.slice(0, Math.max(limit, REORDERED_RESULT_COUNT)).map(rankedFood => ({
    ...data.getFood(rankedFood.foodIndex),
    matchLevel: getMatchLevel(rankedFood, requiredIndexes, omitsCompany),
  }));
  return orderCookedFirst(results).slice(0, limit);
}
