import { useState } from "react";

import type { FoodItem } from "@/entities/food";

import { createItemDraft, isDraftValid, type ItemDraft } from "./itemDraft";

interface ItemDraftState {
  draft: ItemDraft;
  updateDraft(draft: ItemDraft): void;
  /** Does nothing while a field shows an error. */
  submitDraft(): void;
}

/**
 * Call it in a child of `Sheet`. A sheet's content receives its parent's state one render late, through a portal,
 * which would move the cursor of a controlled input.
 */
export function useItemDraft(
  item: FoodItem,
  { onEdit, onSubmit }: { onEdit: () => void; onSubmit: (item: FoodItem) => void },
): ItemDraftState {
  const [draft, setDraft] = useState(() => createItemDraft(item));
  return {
    draft,
    updateDraft: nextDraft => {
      setDraft(nextDraft);
      onEdit();
    },
    submitDraft: () => {
      if (isDraftValid(draft)) onSubmit(draft.item);
    },
  };
}
