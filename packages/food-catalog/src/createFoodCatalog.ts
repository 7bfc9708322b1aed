import { loadCatalogData } from "./data/catalogData";
import { MIN_COMMON_FOOD_PRIOR } from "./data/decodeRanking";
import { correctWord, findSimilarTerms } from "./search/correctWord";
import { findAlternatives } from "./search/findAlternatives";
import { findBestMatch } from "./search/findBestMatch";
import { findFoodIndexByName } from "./search/findFoodIndexByName";
import { searchCatalog } from "./search/searchCatalog";
import { getDialect } from "./text/regions";
import type { FoodCatalog } from "./types";

const DEFAULT_RESULT_LIMIT = 25;
const DEFAULT_ALTERNATIVE_LIMIT = 8;

/** Creates the catalog of USDA foods and dishes. Its data loads on the first call that needs it. */
export function createFoodCatalog(): FoodCatalog {
  return {
    searchFoods: (query, limit = DEFAULT_RESULT_LIMIT, { region } = {}) =>
      query.trim() === "" ? [] : searchCatalog(loadCatalogData(), query, limit, getDialect(region)),

    matchFood(foodName, { region } = {}) {
      const data = loadCatalogData();
      const match = findBestMatch(data, foodName, getDialect(region));
      if (!match) return null;
      const { foodIndex, isConfident, unmatchedWords } = match;
      return { food: data.getFood(foodIndex), isConfident, unmatchedWords };
    },

    findFoodByName(name, { region } = {}) {
      const data = loadCatalogData();
      const foodIndex = findFoodIndexByName(data, name, getDialect(region));
      if (foodIndex === undefined) return null;
      return { food: data.getFood(foodIndex), isCommon: data.getRanking(foodIndex).prior >= MIN_COMMON_FOOD_PRIOR };
    },

    correctWord: word => correctWord(loadCatalogData(), word),

    findSimilarTerms: word => findSimilarTerms(loadCatalogData(), word),

    getFood(id) {
      const data = loadCatalogData();
      const foodIndex = data.ids.indexOf(id);
      return foodIndex === -1 ? null : data.getFood(foodIndex);
    },

    getAlternatives: (food, limit = DEFAULT_ALTERNATIVE_LIMIT) => findAlternatives(loadCatalogData(), food, limit),
  };
}
