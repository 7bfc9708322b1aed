import { type ReactNode, useState } from "react";

import {
  convertIngredientToItem,
  type FoodItem,
  getKnownGrams,
  isOwnRecipe,
  listItemIngredients,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, Notice, SheetActions, useSheetSubmit } from "@/shared/ui";

import type { FoodPicker } from "../model/foodPicker";
import { correctFood, isDraftValid, setIngredients } from "../model/itemDraft";
import { useItemDraft } from "../model/useItemDraft";
import { DishIngredients } from "./DishIngredients";
import { EditorLayout } from "./EditorLayout";
import { EditorRow } from "./EditorRow";
import { EditOwnFoodRow } from "./EditOwnFoodRow";
import { FoodDetailsSheet } from "./FoodDetailsSheet";
import { FoodSheet } from "./FoodSheet";
import { ItemFields } from "./ItemFields";
import { SaveAsRecipeSheet } from "./SaveAsRecipeSheet";

/** Without a picker, nothing can be swapped and a dish's ingredients are not shown. */
interface FoodEditorSheetProps extends Partial<FoodPicker> {
  item: FoodItem;
  /** True when the rows of `renderRows` hold unsaved changes. */
  hasOtherChanges?: boolean;
  /** Returns whether the item was stored. The sheet then closes. */
  onSave: (item: FoodItem) => boolean;
  /** Must unmount the sheet. Absent for an item that is about to be added. */
  onDelete?: () => void;
  onClose: () => void;
  /** Renders the totals above the buttons for the item as edited so far. */
  renderFooter?: (item: FoodItem) => ReactNode;
  /** Renders what follows the editor's own rows, for the item as edited so far. */
  renderRows?: (item: FoodItem) => ReactNode;
}

interface FoodEditorProps extends FoodEditorSheetProps {
  onEdit: () => void;
  onRename: (name: string) => void;
}

function FoodEditor({
  item,
  slot,
  PickerSheet,
  onSave,
  onDelete,
  onClose,
  onEdit,
  onRename,
  renderFooter,
  renderRows,
}: FoodEditorProps): ReactNode {
  const { draft, updateDraft, submitDraft } = useItemDraft(item, { onEdit, onSubmit: onSave });
  const [openSheet, setOpenSheet] = useState<"swap" | "details" | "saveAsRecipe" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const picker = PickerSheet && slot && { PickerSheet, slot };
  const isNewItem = onDelete === undefined;
  const isDish = item.recipe !== undefined;
  const { recipe, assumptions } = draft.item;

  const footer = (
    <>
      {renderFooter?.(draft.item)}
      <SheetActions
        primary={{ label: isNewItem ? t("food.add") : t("common.save"), onPress: submitDraft }}
        destructive={onDelete && { label: t("common.delete"), onPress: onDelete }}
      >
        {recipe && (
          <Button
            variant="secondary"
            label={t("foodEditor.saveAsRecipe.title")}
            isDisabled={!isDraftValid(draft)}
            onPress={() => setOpenSheet("saveAsRecipe")}
          />
        )}
      </SheetActions>
    </>
  );

  return (
    <EditorLayout isFullHeight={isDish} footer={footer}>
      <ItemFields
        autoFocus={isNewItem && !isDish}
        draft={draft}
        onChange={updateDraft}
        onSubmit={isDish ? undefined : submitDraft}
        onSwap={picker && !isNewItem ? () => setOpenSheet("swap") : undefined}
      />
      {assumptions ? <Notice icon="sparkles" message={assumptions} /> : null}
      {recipe && picker && (
        <DishIngredients
          {...picker}
          item={draft.item}
          onChange={ingredients => updateDraft(setIngredients(draft, ingredients))}
        />
      )}
      <EditorRow label={t("foodEditor.details")} onPress={() => setOpenSheet("details")} />
      {isNewItem && (
        <EditOwnFoodRow
          foodKey={item.foodKey}
          onCorrected={food => {
            updateDraft(correctFood(draft, food));
            onRename(food.name);
          }}
          onRemoved={onClose}
        />
      )}
      {renderRows?.(draft.item)}
      {openSheet === "swap" && picker && (
        <picker.PickerSheet swappedItem={draft.item} slot={picker.slot} onSelect={onSave} onClose={closeSheet} />
      )}
      {openSheet === "details" && <FoodDetailsSheet item={draft.item} hasIngredientList={false} onClose={closeSheet} />}
      {openSheet === "saveAsRecipe" && (
        <SaveAsRecipeSheet
          items={listItemIngredients(draft.item).map(convertIngredientToItem)}
          cookedGrams={getKnownGrams(draft.item)}
          defaultName={t("foodEditor.saveAsRecipe.defaultName", { name: draft.item.name.toLowerCase() })}
          onClose={closeSheet}
        />
      )}
    </EditorLayout>
  );
}

function formatSubtitle(item: FoodItem): string {
  if (item.recipe === undefined) return item.detail;
  if (isOwnRecipe(item)) return t("foodEditor.ownRecipeHint");
  return item.userEdited ? t("foodEditor.editedRecipeHint") : t("foodEditor.typicalRecipeHint");
}

/** The editor of a logged entry, a Review item or a food that is about to be added. */
export function FoodEditorSheet(props: FoodEditorSheetProps): ReactNode {
  const { item, hasOtherChanges = false, onSave, onClose } = props;
  const [isEdited, setIsEdited] = useState(false);
  const [name, setName] = useState(item.name);
  const submitItem = useSheetSubmit(onSave, onClose);
  return (
    <FoodSheet
      item={{ ...item, name }}
      subtitle={formatSubtitle(item)}
      isFullHeight={item.recipe !== undefined}
      hasUnsavedChanges={isEdited || hasOtherChanges}
      onClose={onClose}
    >
      <FoodEditor {...props} onSave={submitItem} onEdit={() => setIsEdited(true)} onRename={setName} />
    </FoodSheet>
  );
}
