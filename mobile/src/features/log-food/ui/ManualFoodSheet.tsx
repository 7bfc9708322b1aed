import { type ReactNode, useState } from "react";

import { createBarcodeFoodKey, type FoodItem } from "@/entities/food";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";

import {
  createManualFood,
  createManualItem,
  createNewFoodValues,
  type FoodFormValues,
  type FoodPrefill,
} from "../model/manualFood";
import { useOwnFoods } from "../model/useOwnFoods";
import { FoodFormSheet } from "./FoodFormSheet";

interface ManualFoodSheetProps {
  prefill?: FoodPrefill;
  /** Explains why the form opened. */
  message?: string;
  /** Returns whether the item was stored. The sheet then closes. */
  onAdd: (item: FoodItem) => boolean;
  onClose: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** Creates an own food and adds an amount of it. */
export function ManualFoodSheet({ prefill = {}, message, onAdd, onClose, children }: ManualFoodSheetProps): ReactNode {
  const { idGenerator } = useServices();
  const { saveOwnFood } = useOwnFoods();
  const [foodKey] = useState(() =>
    prefill.barcode ? createBarcodeFoodKey(prefill.barcode) : `manual:${idGenerator.createId()}`,
  );

  function addFood(values: FoodFormValues): boolean {
    const food = createManualFood(foodKey, values, prefill);
    return saveOwnFood(food) && onAdd(createManualItem(food, values));
  }

  return (
    <FoodFormSheet
      title={t("food.manual.title")}
      subtitle={t("food.manual.subtitle")}
      message={message}
      barcode={prefill.barcode}
      defaultValues={createNewFoodValues(prefill)}
      knownPer100g={prefill.per100g}
      hasAmountEaten
      submitLabel={t("food.add")}
      onSubmit={addFood}
      onClose={onClose}
    >
      {children}
    </FoodFormSheet>
  );
}
