import { useState } from "react";

import type { FoodItem } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { useFormDraft } from "@/shared/ui";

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
  // Only a dish has enough input to be worth a write at each keystroke.
  useFormDraft({
    formKey: `dish/${item.foodKey}`,
    defaultValues: { dish: item.recipe && initialDraft.item },
    values: { dish: item.recipe && draft.item },
    onRestore: ({ dish }) => dish && updateDraft(createItemDraft(dish, units)),
  });

  function updateDraft(nextDraft: ItemDraft): void {
    setDraft(nextDraft);
    onEdit();
  }

  return {
    draft,
    updateDraft,
    submitDraft: () => {
      // `createItemDraft` fills in `serving`, which sync would merge as a change of amount.
      if (isDraftValid(draft)) onSubmit(draft === initialDraft ? item : draft.item);
    },
  };
}
