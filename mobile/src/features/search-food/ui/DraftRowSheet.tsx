import type { ReactNode } from "react";

import {
  type DraftMeal,
  type FoodItem,
  formatRemainingKcal,
  joinDetails,
  listDraftItems,
  sumShownNutrients,
  type UpdateDraftMeal,
  updateDraftRow,
} from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { FoodEditorSheet, type FoodPicker } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import { formatEnergy, subtractEnergy } from "@/shared/lib/units";
import { Text } from "@/shared/ui";

import { type IndexedRow, removeRowWithUndo, replaceRowItem } from "../model/draftRowActions";

interface DraftRowSheetProps extends FoodPicker {
  kind: "edit" | "swap";
  row: IndexedRow;
  meal: DraftMeal;
  updateMeal: UpdateDraftMeal;
  /** What is left of the day's target without this meal. */
  availableKcal?: number;
  onClose: () => void;
}

/** Edits or swaps one food of a meal that is not logged yet. */
export function DraftRowSheet({
  kind,
  row,
  meal,
  updateMeal,
  slot,
  availableKcal,
  PickerSheet,
  onClose,
}: DraftRowSheetProps): ReactNode {
  const { energyUnit } = useUnits();

  function replaceItem(item: FoodItem): boolean {
    replaceRowItem(updateMeal, row, item);
    return true;
  }

  function renderTotals(item: FoodItem): ReactNode {
    const { kcal } = sumShownNutrients(listDraftItems(updateDraftRow(meal, row.rowIndex, { item })), energyUnit);
    const remainingKcal = availableKcal === undefined ? null : subtractEnergy(availableKcal, kcal, energyUnit);
    return (
      <Text
        variant="detail"
        align="center"
        color={remainingKcal !== null && remainingKcal < 0 ? "error" : "secondaryText"}
      >
        {joinDetails([
          t("meal.review.total", { kcal: formatEnergy(kcal, energyUnit) }),
          remainingKcal !== null &&
            t("foodLog.dayTotal", { remaining: formatRemainingKcal(remainingKcal, energyUnit) }),
        ])}
      </Text>
    );
  }

  if (kind === "swap") {
    return <PickerSheet swappedItem={row.item} slot={slot} onSelect={replaceItem} onClose={onClose} />;
  }
  return (
    <FoodEditorSheet
      item={row.item}
      slot={slot}
      PickerSheet={PickerSheet}
      renderFooter={renderTotals}
      onSave={replaceItem}
      onDelete={() => {
        removeRowWithUndo(updateMeal, row);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
