import type { ReactNode } from "react";

import { addDraftItems, type DraftMeal, listDraftItems, type MealSlot, type UpdateDraftMeal } from "@/entities/food";
import { AddFoodSheet, DraftRowSheet, type DraftSheetRequest, FoodPickerSheet } from "@/features/search-food";
import { t } from "@/shared/i18n";

interface ReviewSheetProps {
  request: DraftSheetRequest;
  meal: DraftMeal;
  updateMeal: UpdateDraftMeal;
  slot: MealSlot;
  /** What is left of the day's target without this meal. */
  availableKcal: number;
  onClose: () => void;
}

/** Connects the food log's sheets to the draft. A change to the draft cannot fail, so each handler returns true. */
export function ReviewSheet({ request, ...props }: ReviewSheetProps): ReactNode {
  if (request.kind !== "add") return <DraftRowSheet {...request} {...props} PickerSheet={FoodPickerSheet} />;
  const { meal, updateMeal, slot, onClose } = props;
  return (
    <AddFoodSheet
      destinationKey="mealReview"
      title={t("meal.review.addFood")}
      slot={slot}
      initialQuery={request.phrase}
      mealItems={listDraftItems(meal)}
      onAdd={items => {
        updateMeal(currentMeal => addDraftItems(currentMeal, items, request.phrase));
        return true;
      }}
      onUndoAdd={itemCount => {
        updateMeal(currentMeal => ({ ...currentMeal, rows: currentMeal.rows.slice(0, -itemCount) }));
        return true;
      }}
      onClose={onClose}
    />
  );
}
