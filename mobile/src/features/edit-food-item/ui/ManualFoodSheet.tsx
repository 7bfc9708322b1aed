import { type ReactNode, useState } from "react";

import { createBarcodeFoodKey, type FoodItem } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";

import { createNewFoodValues, type FoodFormValues, type FoodPrefill } from "../model/foodForm";
import { createManualFood, createManualItem } from "../model/manualFood";
import { useOwnFoods } from "../model/useOwnFoods";
import { FoodFormSheet } from "./FoodFormSheet";

interface ManualFoodSheetProps {
  prefill?: FoodPrefill;
  /** Explains why the form opened. */
  message?: string;
  /** Returns whether the item was stored. The sheet then closes. Without it, the food is only saved. */
  onAdd?: (item: FoodItem) => boolean;
  onClose: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** Creates an own food and adds an amount of it. */
export function ManualFoodSheet({ prefill = {}, message, onAdd, onClose, children }: ManualFoodSheetProps): ReactNode {
  const { idGenerator } = useServices();
  const units = useUnits();
  const { saveOwnFood } = useOwnFoods();
  const [foodKey] = useState(() =>
    prefill.barcode ? createBarcodeFoodKey(prefill.barcode) : `manual:${idGenerator.createId()}`,
  );

  function addFood(values: FoodFormValues): boolean {
    const food = createManualFood({ ...prefill, foodKey }, values, units.energyUnit);
    return saveOwnFood(food) && (onAdd === undefined || onAdd(createManualItem(food, values)));
  }

  return (
    <FoodFormSheet
      formKey={`newFood/${prefill.barcode ?? ""}`}
      title={t("foodEditor.manual.title")}
      subtitle={t("foodEditor.manual.subtitle")}
      message={message}
      barcode={prefill.barcode}
      defaultValues={createNewFoodValues(prefill, units)}
      knownPer100g={prefill.per100g}
      hasAmountEaten={onAdd !== undefined}
      submitLabel={onAdd ? t("food.add") : t("common.save")}
      onSubmit={addFood}
      onClose={onClose}
    >
      {children}
    </FoodFormSheet>
  );
}
