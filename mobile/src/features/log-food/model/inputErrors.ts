import { getNutrientLimit, isValidItemGrams, MAX_ITEM_GRAMS, MIN_ITEM_GRAMS, type NutrientKey } from "@/entities/food";
import { t } from "@/shared/i18n";
import { parseDecimalInput } from "@/shared/lib/numbers";

import { formatGrams, formatNutrient } from "./formatFood";

export function formatAmountRangeError(): string {
  return t("food.errors.amountOutOfRange", {
    minimum: formatGrams(MIN_ITEM_GRAMS),
    maximum: formatGrams(MAX_ITEM_GRAMS),
  });
}

/** Returns the message for a typed quantity of a unit that weighs `unitGrams`, or null when it is valid. */
export function getAmountError(quantityText: string, unitGrams = 1): string | null {
  const quantity = parseDecimalInput(quantityText);
  if (quantity === null) return t("food.errors.amountInvalid");
  return isValidItemGrams(quantity * unitGrams) ? null : formatAmountRangeError();
}

/** Returns the message for a typed nutrient total of `grams` of food, or null when it is valid. */
export function getNutrientError(key: NutrientKey, text: string, grams: number | null): string | null {
  const nutrient = t(`food.nutrients.${key}`);
  if (text.trim() === "") return t("food.errors.nutrientRequired", { nutrient });
  const total = parseDecimalInput(text);
  if (total === null) return t("food.errors.nutrientInvalid", { nutrient });

  const maxTotal = getNutrientLimit(key, grams);
  if (total <= maxTotal) return null;
  const limit = formatNutrient(key, key === "kcal" ? Math.floor(maxTotal) : maxTotal);
  return grams === null
    ? t("food.errors.nutrientTooLarge", { nutrient, limit })
    : t("food.errors.nutrientTooDense", { nutrient, limit, amount: formatGrams(grams) });
}
