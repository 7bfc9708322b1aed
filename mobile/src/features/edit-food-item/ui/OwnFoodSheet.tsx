import type { ReactNode } from "react";

import type { Food } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";

import { createOwnFoodValues } from "../model/foodForm";
import { createCorrectedFood } from "../model/manualFood";
import { useOwnFoods } from "../model/useOwnFoods";
import { FoodFormSheet } from "./FoodFormSheet";

interface OwnFoodSheetProps {
  food: Food;
  /** Must unmount the sheet. */
  onRemoved: () => void;
  onClose: () => void;
}

/** Corrects or removes a manual or packaged food. Logged entries keep their own copy of its values. */
export function OwnFoodSheet({ food, onRemoved, onClose }: OwnFoodSheetProps): ReactNode {
  const units = useUnits();
  const { saveOwnFood, removeOwnFood } = useOwnFoods();

  function removeFood(): void {
    if (removeOwnFood(food)) onRemoved();
  }

  return (
    <FoodFormSheet
      formKey={`ownFood/${food.foodKey}`}
      title={t("foodEditor.manual.editTitle")}
      subtitle={t("foodEditor.manual.editSubtitle")}
      barcode={food.barcode}
      defaultValues={createOwnFoodValues(food, units)}
      knownPer100g={food.barcode === undefined || food.isWeightUnknown ? undefined : food.per100g}
      submitLabel={t("common.save")}
      destructiveAction={{ label: t("foodEditor.remove"), onPress: removeFood }}
      onSubmit={values => saveOwnFood(createCorrectedFood(food, values, units.energyUnit))}
      onClose={onClose}
    />
  );
}
