import { type ReactNode, useState } from "react";

import { type FoodItem, type MealSlot, NUTRIENT_KEYS } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, Notice, Sheet } from "@/shared/ui";

import { joinDetails, listItemWarnings } from "../model/formatFood";
import { getDraftErrors, getNutrientText, setNutrientText } from "../model/itemDraft";
import { useItemDraft } from "../model/useItemDraft";
import { useSheetSubmit } from "../model/useSheetSubmit";
import { AmountPicker } from "./AmountPicker";
import { NutrientField, NutrientFieldGroup } from "./NutrientField";
import { SwapFoodSheet } from "./search/SwapFoodSheet";
import { SheetActions } from "./SheetActions";

interface FoodEditorProps {
  item: FoodItem;
  /** Ranks the user's foods in the swap list. */
  slot: MealSlot;
  /** Returns whether the item was stored. The sheet then closes. */
  onSave: (item: FoodItem) => boolean;
  /** Must unmount the sheet. */
  onDelete: () => void;
  /** Renders the content above the buttons for the item as edited so far. */
  renderFooter?: (item: FoodItem) => ReactNode;
}

function FoodEditor({
  item,
  slot,
  onSave,
  onDelete,
  onEdit,
  renderFooter,
}: FoodEditorProps & { onEdit: () => void }): ReactNode {
  const { draft, updateDraft, submitDraft } = useItemDraft(item, { onEdit, onSubmit: onSave });
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  const errors = getDraftErrors(draft);

  return (
    <>
      {item.assumptions ? <Notice icon="sparkles" message={item.assumptions} /> : null}
      <AmountPicker draft={draft} onChange={updateDraft} onSubmit={submitDraft} />
      <NutrientFieldGroup error={NUTRIENT_KEYS.map(key => errors[key]).find(Boolean)}>
        {NUTRIENT_KEYS.map(key => (
          <NutrientField
            key={key}
            nutrientKey={key}
            text={getNutrientText(draft, key)}
            hasError={errors[key] !== null}
            onChangeText={text => updateDraft(setNutrientText(draft, key, text))}
          />
        ))}
      </NutrientFieldGroup>
      {renderFooter?.(draft.item)}
      <SheetActions
        primary={{ label: t("common.save"), onPress: submitDraft }}
        destructive={{ label: t("common.delete"), onPress: onDelete }}
      >
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t("food.swap.open")}
          isDisabled={errors.amount !== null}
          onPress={() => setIsSwapOpen(true)}
        />
      </SheetActions>
      {isSwapOpen && (
        <SwapFoodSheet item={draft.item} slot={slot} onSwap={onSave} onClose={() => setIsSwapOpen(false)} />
      )}
    </>
  );
}

interface FoodEditorSheetProps extends FoodEditorProps {
  /** True when the footer holds unsaved changes. */
  hasOtherChanges?: boolean;
  onClose: () => void;
}

/** Swaps an item, changes its amount, overwrites its numbers or deletes it. The item need not be in the log. */
export function FoodEditorSheet({
  hasOtherChanges = false,
  onSave,
  onClose,
  ...editorProps
}: FoodEditorSheetProps): ReactNode {
  const [isEdited, setIsEdited] = useState(false);
  const submitItem = useSheetSubmit(onSave, onClose);
  const { item } = editorProps;
  return (
    <Sheet
      title={item.name}
      subtitle={joinDetails([item.detail, ...listItemWarnings(item)])}
      hasUnsavedChanges={isEdited || hasOtherChanges}
      onClose={onClose}
    >
      <FoodEditor {...editorProps} onSave={submitItem} onEdit={() => setIsEdited(true)} />
    </Sheet>
  );
}
