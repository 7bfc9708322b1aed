import type { ReactNode } from "react";

import { type FoodItem, getShownNutrients, type MealSlot } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Sheet } from "@/shared/ui";

import { formatFoodAmount, formatKcal } from "../../model/formatFood";
import { useSheetSubmit } from "../../model/useSheetSubmit";
import { FoodSearch } from "./FoodSearch";

interface SwapFoodSheetProps {
  item: FoodItem;
  slot: MealSlot;
  /** Returns whether the replacement was stored. The sheet then closes. */
  onSwap: (replacement: FoodItem) => boolean;
  onClose: () => void;
}

export function SwapFoodSheet({ item, slot, onSwap, onClose }: SwapFoodSheetProps): ReactNode {
  const submitReplacement = useSheetSubmit(onSwap, onClose);
  const kcal = formatKcal(getShownNutrients(item).kcal);
  const subtitle =
    item.grams === null
      ? t("food.swap.withoutAmount", { kcal })
      : t("food.swap.keepsAmount", { amount: formatFoodAmount(item, item.grams), kcal });
  return (
    <Sheet isFullHeight title={t("food.swap.title", { name: item.name })} subtitle={subtitle} onClose={onClose}>
      <FoodSearch slot={slot} swappedItem={item} onSelect={submitReplacement} />
    </Sheet>
  );
}
