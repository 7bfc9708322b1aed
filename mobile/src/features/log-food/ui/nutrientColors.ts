import type { NutrientKey } from "@/entities/food";
import type { ColorRole } from "@/shared/ui";

export const NUTRIENT_COLORS: Record<NutrientKey, ColorRole> = {
  kcal: "text",
  proteinG: "protein",
  carbsG: "carbs",
  fatG: "fat",
};
