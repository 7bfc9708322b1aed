import type { ReactNode } from "react";

import { type FoodItem, type MealSlot, sumShownNutrients } from "@/entities/food";
import {
  AddFoodSheet,
  FoodEditorSheet,
  formatKcal,
  formatRemainingKcal,
  joinDetails,
  SwapFoodSheet,
} from "@/features/log-food";
import { t } from "@/shared/i18n";
import { Text } from "@/shared/ui";

import type { DraftRow, MealDraft } from "../model/useMealDraft";

export type SheetRequest = { kind: "add"; phrase?: string } | { kind: "edit" | "swap"; row: DraftRow };

interface ReviewSheetProps {
  request: SheetRequest;
  draft: MealDraft;
  slot: MealSlot;
  /** What is left of the day's target without this meal. */
  availableKcal: number;
  onClose: () => void;
}

/** Connects the food log's sheets to the draft. A change to the draft cannot fail, so each handler returns true. */
export function ReviewSheet({ request, draft, slot, availableKcal, onClose }: ReviewSheetProps): ReactNode {
  if (request.kind === "add") {
    return (
      <AddFoodSheet
        title={t("meal.review.addFood")}
        slot={slot}
        initialQuery={request.phrase}
        mealItems={draft.items}
        onAdd={item => {
          draft.addItem(item, request.phrase);
          return true;
        }}
        onUndoAdd={() => {
          draft.undoLastAddition();
          return true;
        }}
        onClose={onClose}
      />
    );
  }

  const { kind, row } = request;

  function replaceItem(item: FoodItem): boolean {
    draft.replaceItem(row, item);
    return true;
  }

  function renderTotals(editedItem: FoodItem): ReactNode {
    const { kcal } = sumShownNutrients(draft.rows.map(({ id, item }) => (id === row.id ? editedItem : item)));
    return (
      <Text variant="detail" align="center" color={kcal > availableKcal ? "error" : "secondaryText"}>
        {joinDetails([
          t("meal.review.total", { kcal: formatKcal(kcal) }),
          t("food.editor.dayTotal", { remaining: formatRemainingKcal(availableKcal - kcal) }),
        ])}
      </Text>
    );
  }

  if (kind === "swap") return <SwapFoodSheet item={row.item} slot={slot} onSwap={replaceItem} onClose={onClose} />;
  return (
    <FoodEditorSheet
      item={row.item}
      slot={slot}
      renderFooter={renderTotals}
      onSave={replaceItem}
      onDelete={() => {
        draft.removeRowWithUndo(row);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
