import type { ReactNode } from "react";

import { type FoodItem, formatFoodAmount, getKnownGrams, getShownNutrients } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import type { FoodPickerProps } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import { formatEnergy, type Units } from "@/shared/lib/units";
import { Sheet, useSheetSubmit } from "@/shared/ui";

import { FoodSearch } from "./FoodSearch";

function formatSwapSubtitle(item: FoodItem, { energyUnit, foodUnit }: Units): string {
  const kcal = formatEnergy(getShownNutrients(item, energyUnit).kcal, energyUnit);
  const grams = getKnownGrams(item);
  return grams === null
    ? t("foodSearch.swap.withoutAmount", { kcal })
    : t("foodSearch.swap.keepsAmount", { amount: formatFoodAmount(item, grams, foodUnit), kcal });
}

/** Selects one food by search, barcode or manual entry. */
export function FoodPickerSheet({ slot, initialQuery, swappedItem, onSelect, onClose }: FoodPickerProps): ReactNode {
  const units = useUnits();
  const submitItem = useSheetSubmit(onSelect, onClose);
  return (
    <Sheet
      isFullHeight
      title={swappedItem ? t("foodSearch.swap.title", { name: swappedItem.name }) : t("food.actions.search")}
      subtitle={swappedItem && formatSwapSubtitle(swappedItem, units)}
      onClose={onClose}
    >
      <FoodSearch
        slot={slot}
        initialQuery={initialQuery}
        swappedItem={swappedItem}
        PickerSheet={FoodPickerSheet}
        onSelect={items => items.every(submitItem)}
      />
    </Sheet>
  );
}
