import type { ReactNode } from "react";

import type { Food } from "@/entities/food";
import { t } from "@/shared/i18n";

import { createManualFood, createOwnFoodValues, type FoodFormValues } from "../model/manualFood";
import { useOwnFoods } from "../model/useOwnFoods";
import { FoodFormSheet } from "./FoodFormSheet";

interface OwnFoodSheetProps {
  food: Food;
  onCorrected: (food: Food) => void;
  /** Must unmount the sheet. */
  onRemoved: () => void;
  onClose: () => void;
}

/** Corrects or removes a manual or packaged food. Logged entries keep their own copy of its values. */
export function OwnFoodSheet({ food, onCorrected, onRemoved, onClose }: OwnFoodSheetProps): ReactNode {
  const { saveOwnFood, removeOwnFood } = useOwnFoods();

  function correctFood(values: FoodFormValues): boolean {
    const correctedFood = createManualFood(food.foodKey, values, food);
    const isSaved = saveOwnFood(correctedFood);
    if (isSaved) onCorrected(correctedFood);
    return isSaved;
  }

  function removeFood(): void {
    if (removeOwnFood(food)) onRemoved();
  }

  return (
    <FoodFormSheet
      title={t("food.manual.editTitle")}
      subtitle={t("food.manual.editSubtitle")}
      barcode={food.barcode}
      defaultValues={createOwnFoodValues(food)}
      submitLabel={t("common.save")}
      destructiveAction={{ label: t("food.manual.remove"), onPress: removeFood }}
      onSubmit={correctFood}
      onClose={onClose}
    />
  );
}
