import type { NutrientKey } from "@steadyplate/contracts/nutrients";

import {
  formatGrams,
  formatNutrient,
  getNutrientLimit,
  getNutrientName,
  isValidItemGrams,
  MAX_ITEM_GRAMS,
  MIN_ITEM_GRAMS,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";
import { type FoodUnit, formatFoodWeight, type Units } from "@/shared/lib/units";

import { parseNutrientInput } from "./nutrientFields";

export function formatAmountRangeError(foodUnit: FoodUnit = "g"): string {
  return t("foodEditor.errors.amountOutOfRange", {
    minimum: formatGrams(MIN_ITEM_GRAMS),
    maximum: formatFoodWeight(MAX_ITEM_GRAMS, foodUnit),
  });
}

/** Returns the message for a typed quantity of a unit that weighs `unitGrams`, or null when it is valid. */
export function getAmountError(quantityText: string, unitGrams: number, foodUnit: FoodUnit): string | null {
  const quantity = parseDecimalInput(quantityText);
  if (quantity === null) return t("foodEditor.errors.amountInvalid");
  return isValidItemGrams(quantity * unitGrams) ? null : formatAmountRangeError(foodUnit);
}

/** Like `getAmountError`, with a message that counts servings and names no weight. */
export function getServingCountError(countText: string, servingGrams: number): string | null {
  if (getAmountError(countText, servingGrams, "g") === null) return null;
  const maximum = formatDecimalInput(Math.floor((10 * MAX_ITEM_GRAMS) / servingGrams) / 10);
  return t("foodEditor.errors.servingCountInvalid", { maximum });
}

/** Returns the message for a typed nutrient total of `grams` of food, or null when it is valid. Only `kcal` is required. */
export function getNutrientError(
  key: NutrientKey,
  text: string,
  grams: number | null,
  { energyUnit, foodUnit }: Units,
): string | null {
  const nutrient = getNutrientName(key, energyUnit);
  if (text.trim() === "") return key === "kcal" ? t("foodEditor.errors.nutrientRequired", { nutrient }) : null;
  const total = parseNutrientInput(key, text, energyUnit);
  if (total === null)
    return t(`foodEditor.errors.${key === "sodiumMg" ? "saltInvalid" : "nutrientInvalid"}`, { nutrient });

  const maxTotal = getNutrientLimit(key, grams);
  if (total <= maxTotal) return null;
  const limit = formatNutrient(key, key === "kcal" ? Math.floor(maxTotal) : maxTotal, energyUnit);
  return grams === null
    ? t("foodEditor.errors.nutrientTooLarge", { nutrient, limit })
    : t("foodEditor.errors.nutrientTooDense", { nutrient, limit, amount: formatFoodWeight(grams, foodUnit) });
}
