import type { MealItem } from "@steadyplate/contracts/mealAnalysis";
import type { CatalogFood, FoodCatalog, Nutrients } from "@steadyplate/food-catalog";

export function scaleNutrients(per100g: Nutrients, grams: number): Pick<MealItem, "grams" | "kcal" | "p" | "c" | "f"> {
  const ratio = grams / 100;
  const { kcal, proteinG, carbsG, fatG } = per100g;
  return { grams, kcal: kcal * ratio, p: proteinG * ratio, c: carbsG * ratio, f: fatG * ratio };
}

export function describeNutritionSource({ name, detail }: CatalogFood): string {
  return `Nutrition from the USDA entry for ${name.toLowerCase()}${detail === "" ? "" : ` (${detail.toLowerCase()})`}.`;
}

export function requireFood(foodCatalog: FoodCatalog, foodId: string): CatalogFood {
  const food = foodCatalog.getFood(foodId);
  if (food === null) throw new Error(`The food catalog has no food with id ${foodId}`);
  return food;
}
