export * from "./amounts";
export { createFoodCatalog } from "./createFoodCatalog";
export * from "./description";
export { createExactNamePredicate } from "./own-foods/createExactNamePredicate";
export { createWordPrefixPredicate } from "./own-foods/createWordPrefixPredicate";
export { parseQueryForFood } from "./own-foods/parseQueryForFood";
export { searchOwnFoods } from "./own-foods/searchOwnFoods";
export type * from "./types";
