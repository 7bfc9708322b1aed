import { type EnergyUnit, subtractEnergy } from "@/shared/lib/units";

import type { FoodItem } from "./foodSchemas";
import { type NutrientTotals, sumShownNutrients } from "./nutrition";

export interface DaySummary {
  totals: NutrientTotals;
  /** Negative when over target. */
  remainingKcal: number;
  isOverTarget: boolean;
  hasEntries: boolean;
}

/** Compares the total and the target as they are displayed in `energyUnit`. */
export function summarizeDay(entries: readonly FoodItem[], targetKcal: number, energyUnit: EnergyUnit): DaySummary {
  const totals = sumShownNutrients(entries, energyUnit);
  const remainingKcal = subtractEnergy(targetKcal, totals.kcal, energyUnit);
  return { totals, remainingKcal, isOverTarget: remainingKcal < 0, hasEntries: entries.length > 0 };
}
