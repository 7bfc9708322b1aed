import type { MealItem } from "@steadyplate/contracts/mealAnalysis";
import type { Nutrients } from "@steadyplate/contracts/nutrients";

export function convertNutrients(nutrients: Nutrients): Pick<MealItem, "kcal" | "p" | "c" | "f" | "otherNutrients"> {
  const { kcal, proteinG = null, carbsG = null, fatG = null, ...otherNutrients } = nutrients;
  return { kcal, p: proteinG, c: carbsG, f: fatG, otherNutrients };
}
