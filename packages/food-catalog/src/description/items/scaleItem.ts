import { mapNutrients, type NutrientKey, type Nutrients } from "@steadyplate/contracts/nutrients";

import type { DescribedItem } from "../types";

export function scaleNutrients<Values extends Partial<Nutrients>>(
  nutrients: Values,
  factor: number,
): Pick<Values, NutrientKey> {
  return mapNutrients(nutrients, amount => amount * factor);
}

export function scaleItem(item: DescribedItem, factor: number): DescribedItem {
  const { amount, grams, nutrients } = item;
  return {
    ...item,
    amount: amount && { ...amount, quantity: amount.quantity * factor },
    grams: grams && grams * factor,
    nutrients: scaleNutrients(nutrients, factor),
  };
}
