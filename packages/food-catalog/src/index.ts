import MiniSearch from "minisearch";
import type { CatalogFood, FoodCatalog } from "./types";

export type * from "./types";
export { searchOwnFoods } from "./searchOwnFoods";

export function createFoodCatalog(): FoodCatalog {
  let index: MiniSearch | undefined;
  const loadFoods = (): CatalogFood[] => require("../generated/foods.json");
  const getFood = (id: string): CatalogFood | null => loadFoods().find(food => food.id === id) ?? null;

  function searchFoods(query: string, limit = 25): CatalogFood[] {
    if (!index) {
      index = new MiniSearch({ fields: ["name", "usdaDescription"] });
      index.addAll(loadFoods());
    }
    return index
      .search(query, { prefix: true, combineWith: "AND" })
      .slice(0, limit)
      .flatMap(result => getFood(result.id) ?? []);
  }

  return {
    searchFoods,
    getFood,
    matchFood(foodName) {
      const [food] = searchFoods(foodName, 1);
      return food ? { food, isConfident: false, unmatchedWords: [] } : null;
    },
    getAlternatives: (food, limit) => searchFoods(food.name, limit).filter(({ id }) => id !== food.id),
  };
}
