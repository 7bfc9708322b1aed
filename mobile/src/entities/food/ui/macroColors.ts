import type { NutrientKey } from "@steadyplate/contracts/nutrients";

import type { ColorRole } from "@/shared/ui";

/** The other nutrients have no colour. */
export const MACRO_COLORS: Partial<Record<NutrientKey, ColorRole>> = {
  proteinG: "protein",
  carbsG: "carbs",
  fatG: "fat",
};
