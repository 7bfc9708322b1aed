import {
  collectNutrients,
  MAIN_NUTRIENT_KEYS,
  mapNutrients,
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
  type Nutrients,
} from "@steadyplate/contracts/nutrients";

import { roundTo, sumBy } from "@/shared/lib/numbers";
import { convertToKcal, type EnergyUnit, getDisplayedEnergy } from "@/shared/lib/units";

import type { FoodItem } from "./foodSchemas";

/** Values that were computed from an item's totals have floating-point error. */
const NUTRIENT_TOLERANCE = 1e-6;

type MeasuredFood = Pick<FoodItem, "per100g" | "grams" | "recipe">;

export interface NutrientTotals extends Nutrients {
  /** The nutrients that some item or ingredient lacks. Their totals are minimums, or absent when all lack them. */
  incompleteKeys?: readonly NutrientKey[];
}

/** Returns the total in `grams` of food. For null `grams`, `amountPer100g` already is the total. */
export function convertToTotal(amountPer100g: number, grams: number | null): number {
  // Six decimals remove floating-point error, so that a typed 13.5 never rounds as 13.4999….
  return roundTo((amountPer100g * (grams ?? 100)) / 100, 6);
}

export function convertToPer100g(total: number, grams: number | null): number {
  return (total * 100) / (grams ?? 100);
}

/** Returns an item's unrounded totals. */
export function calculateNutrients({ per100g, grams }: MeasuredFood): Nutrients {
  return mapNutrients(per100g, amount => convertToTotal(amount, grams));
}

function roundNutrients(nutrients: Nutrients, energyUnit: EnergyUnit): Nutrients {
  return mapNutrients(nutrients, (amount, key) =>
    key === "kcal"
      ? convertToKcal(getDisplayedEnergy(amount, energyUnit), energyUnit)
      : roundTo(amount, NUTRIENTS[key].precision),
  );
}

/** Returns an item's totals, rounded as the screens show them. `kcal` equals a whole number of `energyUnit`. */
export function getShownNutrients(item: MeasuredFood, energyUnit: EnergyUnit = "kcal"): Nutrients {
  return roundNutrients(calculateNutrients(item), energyUnit);
}

/** Adds the known amounts. A nutrient that every part lacks stays absent, and an empty list adds up to 0. */
export function sumNutrients(parts: readonly Nutrients[]): Nutrients {
  const totals = collectNutrients(key => {
    const isUnknown = parts.length > 0 && parts.every(part => part[key] === undefined);
    return isUnknown ? undefined : sumBy(parts, part => part[key] ?? 0);
  });
  return { ...totals, kcal: sumBy(parts, part => part.kcal) };
}

function hasUnknownPart({ per100g, recipe }: MeasuredFood, key: NutrientKey): boolean {
  return per100g[key] === undefined || (recipe?.ingredients ?? []).some(ingredient => hasUnknownPart(ingredient, key));
}

/** Adds the rounded totals, so that items, meals and the day add up on screen. */
export function sumShownNutrients(items: readonly MeasuredFood[], energyUnit: EnergyUnit = "kcal"): NutrientTotals {
  return {
    ...roundNutrients(sumNutrients(items.map(item => getShownNutrients(item, energyUnit))), energyUnit),
    incompleteKeys: NUTRIENT_KEYS.filter(key => items.some(item => hasUnknownPart(item, key))),
  };
}

/** Compares calories and macros only, because an entry of format version 1 has no other nutrient. */
export function hasSameMainNutrients(first: Nutrients, second: Nutrients): boolean {
  return MAIN_NUTRIENT_KEYS.every(key => {
    const [firstAmount, secondAmount] = [first[key], second[key]];
    if (firstAmount === undefined || secondAmount === undefined) return firstAmount === secondAmount;
    return Math.abs(firstAmount - secondAmount) < NUTRIENT_TOLERANCE;
  });
}
