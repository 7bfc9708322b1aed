import { type FoodItem, type UpdateDraftMeal, updateDraftRow } from "@/entities/food";
import { t } from "@/shared/i18n";
import { showUndoToast } from "@/shared/ui";

export interface IndexedRow {
  rowIndex: number;
  item: FoodItem;
}

/** A swap can be undone from a toast, because it drops the estimate's numbers. */
export function replaceRowItem(updateMeal: UpdateDraftMeal, { rowIndex, item }: IndexedRow, newItem: FoodItem): void {
  updateMeal(meal => updateDraftRow(meal, rowIndex, { item: newItem }));
  if (newItem.foodKey === item.foodKey) return;
  showUndoToast(t("foodLog.toasts.swapped", { name: newItem.name }), () =>
    updateMeal(meal => updateDraftRow(meal, rowIndex, { item })),
  );
}

export function removeRowWithUndo(updateMeal: UpdateDraftMeal, { rowIndex, item }: IndexedRow): void {
  updateMeal(meal => updateDraftRow(meal, rowIndex, { isRemoved: true }));
  showUndoToast(t("meal.review.removed", { name: item.name }), () =>
    updateMeal(meal => updateDraftRow(meal, rowIndex, { isRemoved: false })),
  );
}
