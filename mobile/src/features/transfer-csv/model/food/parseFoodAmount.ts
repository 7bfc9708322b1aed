import {
  getNutrientLimit,
  isMeasuringUnit,
  isValidItemGrams,
  OUNCE,
  type Portion,
  UNWEIGHED_SERVING,
} from "@/entities/food";

import { type DecimalMark, parseAmountCell } from "./parseAmountCell";

export interface FoodAmount {
  /** Nominal when `isWeightUnknown` is set. */
  grams: number;
  serving: Portion | null;
  isWeightUnknown?: true;
  /** An amount that can only be shown, such as "1/2 cup". */
  unreadText?: string;
}

interface AmountCells {
  gramsText: string;
  /** A quantity and its unit. */
  amountText: string;
  kcal: number;
  decimalMark: DecimalMark;
}

const MAX_AMOUNT_TEXT_LENGTH = 40;

export function parseFoodAmount({ gramsText, amountText, kcal, decimalMark }: AmountCells): FoodAmount {
  const { amount: quantity = 0, unitText = "" } = parseAmountCell(amountText, decimalMark) ?? {};
  const isGrams = /^(g|grams?)$/.test(unitText);
  const isOunces = /^(oz|ounces?)$/.test(unitText);
  const grams =
    parseAmountCell(gramsText, decimalMark)?.amount ?? (isGrams ? quantity : isOunces ? quantity * OUNCE.grams : 0);

  const roundingMarginKcal = 1;
  if (isValidItemGrams(grams) && kcal <= getNutrientLimit("kcal", grams) + roundingMarginKcal) {
    if (isOunces) return { grams, serving: OUNCE };
    return {
      grams,
      serving: quantity > 0 && unitText && !isGrams ? { label: unitText, grams: grams / quantity } : null,
    };
  }

  const serving = { ...UNWEIGHED_SERVING, label: unitText };
  const isCounted = /^[a-z][a-z ]{0,20}$/.test(unitText) && !isGrams && !isMeasuringUnit(serving);
  if (isCounted && isValidItemGrams(quantity * serving.grams)) {
    return { grams: quantity * serving.grams, serving, isWeightUnknown: true };
  }
  const unreadText = amountText.slice(0, MAX_AMOUNT_TEXT_LENGTH);
  return { grams: UNWEIGHED_SERVING.grams, serving: UNWEIGHED_SERVING, isWeightUnknown: true, unreadText };
}
