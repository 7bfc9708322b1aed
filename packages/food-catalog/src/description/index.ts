export { describeNutritionSource } from "./items/assumptions";
export { scaleNutrients } from "./items/scaleItem";
export { isCatalogFood } from "./names";
export { parseDescription } from "./parseDescription";
export { parseIngredientList } from "./parseIngredientList";
export { readRecipeText } from "./readRecipeText";
export type { DescribedItem } from "./types";
