export * from "./amounts";
export { createFoodCatalog } from "./createFoodCatalog";
export { searchOwnFoods } from "./searchOwnFoods";
export type * from "./types";
