import { useState } from "react";

import type { FoodItem } from "@/entities/food";
import { useUnits } from "@/entities/profile";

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
  const units = useUnits();
  const [initialDraft] = useState(() => createItemDraft(item, units));
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    updateDraft: nextDraft => {
      setDraft(nextDraft);
      onEdit();
    },
    submitDraft: () => {
      // `createItemDraft` fills in `serving`, which sync would merge as a change of amount.
      if (isDraftValid(draft)) onSubmit(draft === initialDraft ? item : draft.item);
    },
  };
}
