import { parseFoodQuery } from "./amounts";
import { decodeFood, findFoodIndex, loadCatalogData } from "./search/catalogData";
import { findAlternatives } from "./search/findAlternatives";
import { findBestMatch } from "./search/findBestMatch";
import { orderCookedFirst, REORDERED_RESULT_COUNT } from "./search/orderCookedFirst";
import { rankFoods } from "./search/rankFoods";
import { interpretQuery } from "./text/interpretQuery";
import type { FoodCatalog } from "./types";

const DEFAULT_RESULT_LIMIT = 25;
const DEFAULT_ALTERNATIVE_LIMIT = 8;

/** Creates the catalog of USDA foods. Its data loads on the first call of a method. */
export function createFoodCatalog(): FoodCatalog {
  return {
    searchFoods(query, limit = DEFAULT_RESULT_LIMIT) {
      const { foodName } = parseFoodQuery(query);
      if (foodName === "") return [];
      const data = loadCatalogData();
      const foods = rankFoods(data, interpretQuery(data.vocabulary, foodName))
        .slice(0, Math.max(limit, REORDERED_RESULT_COUNT))
        .map(({ foodIndex }) => decodeFood(data, foodIndex));
      return orderCookedFirst(foods).slice(0, limit);
    },

    matchFood(foodName) {
      const data = loadCatalogData();
      const match = findBestMatch(data, foodName);
      if (!match) return null;
      const { foodIndex, isConfident, unmatchedWords } = match;
      return { food: decodeFood(data, foodIndex), isConfident, unmatchedWords };
    },

    getFood(id) {
      const data = loadCatalogData();
      const foodIndex = findFoodIndex(data, id);
      return foodIndex === undefined ? null : decodeFood(data, foodIndex);
    },

    getAlternatives: (food, limit = DEFAULT_ALTERNATIVE_LIMIT) => findAlternatives(loadCatalogData(), food, limit),
  };
}
