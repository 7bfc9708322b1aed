import { useState } from "react";

import type { FoodItem } from "@/entities/food";
import type { MealEstimate } from "@/features/estimate-meal";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { showUndoToast } from "@/shared/ui";

export interface DraftRow {
  id: string;
  item: FoodItem;
  /** A removed row stays in the list, so that undo restores it at the same index. */
  isRemoved: boolean;
  /** The unmatched phrase that the user added this row for. */
  phrase?: string;
}

export interface MealDraft {
  rows: DraftRow[];
  items: FoodItem[];
  /** The estimate's unmatched phrases that no row accounts for. */
  unmatchedPhrases: string[];
  addItem: (item: FoodItem, phrase?: string) => void;
  undoLastAddition: () => void;
  /** A swap can be undone from a toast, because it drops the estimate's numbers. */
  replaceItem: (row: DraftRow, item: FoodItem) => void;
  removeRowWithUndo: (row: DraftRow) => void;
}

/** Holds the user's corrections of an estimate until the meal is saved. */
export function useMealDraft(estimate: MealEstimate): MealDraft {
  const { idGenerator } = useServices();

  function createRow(item: FoodItem, phrase?: string): DraftRow {
    return { id: idGenerator.createId(), item, isRemoved: false, phrase };
  }

  const [allRows, setAllRows] = useState(() => estimate.items.map(item => createRow(item)));
  const rows = allRows.filter(row => !row.isRemoved);

  function updateRow({ id }: DraftRow, changes: Partial<DraftRow>): void {
    setAllRows(currentRows => currentRows.map(row => (row.id === id ? { ...row, ...changes } : row)));
  }

  return {
    rows,
    items: rows.map(row => row.item),
    unmatchedPhrases: estimate.unmatchedPhrases.filter(phrase => !rows.some(row => row.phrase === phrase)),
    addItem: (item, phrase) => {
      const row = createRow(item, phrase);
      setAllRows(currentRows => [...currentRows, row]);
    },
    undoLastAddition: () => setAllRows(currentRows => currentRows.slice(0, -1)),
    replaceItem: (row, item) => {
      updateRow(row, { item });
      if (item.foodKey === row.item.foodKey) return;
      showUndoToast(t("food.toasts.swapped", { name: item.name }), () => updateRow(row, { item: row.item }), "top");
    },
    removeRowWithUndo: row => {
      updateRow(row, { isRemoved: true });
      showUndoToast(
        t("meal.review.removed", { name: row.item.name }),
        () => updateRow(row, { isRemoved: false }),
        "top",
      );
    },
  };
}
