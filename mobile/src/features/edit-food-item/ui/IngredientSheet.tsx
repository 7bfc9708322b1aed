import { type ReactNode, useState } from "react";

import {
  convertIngredientToItem,
  createOwnFoodStore,
  findCatalogFood,
  type FoodItem,
  type Ingredient,
  selectOwnFood,
} from "@/entities/food";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { SheetActions, useSheetSubmit } from "@/shared/ui";

import { useItemDraft } from "../model/useItemDraft";
import { FoodSheet } from "./FoodSheet";
import { ItemFields } from "./ItemFields";

interface IngredientActions {
  onSave: (item: FoodItem) => boolean;
  onRemove?: () => void;
}

function IngredientForm({
  item,
  onSave,
  onRemove,
  onEdit,
}: IngredientActions & { item: FoodItem; onEdit: () => void }): ReactNode {
  const { draft, updateDraft, submitDraft } = useItemDraft(item, { onEdit, onSubmit: onSave });
  return (
    <>
      <ItemFields
        autoFocus
        label={t("foodEditor.ingredientAmount")}
        draft={draft}
        onChange={updateDraft}
        onSubmit={submitDraft}
      />
      <SheetActions
        primary={{ label: t("common.done"), onPress: submitDraft }}
        destructive={onRemove && { label: t("foodEditor.remove"), onPress: onRemove }}
      />
    </>
  );
}

/** Resizes or removes one ingredient. An ingredient stores no portions, so they come from its food. */
export function IngredientSheet({
  ingredient,
  onSave,
  onRemove,
  onClose,
}: IngredientActions & { ingredient: Ingredient; onClose: () => void }): ReactNode {
  const { foodCatalog } = useServices();
  const ownFood = useAccountStore(createOwnFoodStore, state => selectOwnFood(state, ingredient.foodKey));
  const [isEdited, setIsEdited] = useState(false);
  const submitItem = useSheetSubmit(onSave, onClose);
  const submitRemoval = useSheetSubmit((removeIngredient: () => void) => {
    removeIngredient();
    return true;
  }, onClose);
  const item = convertIngredientToItem(ingredient);
  const food = ownFood ?? findCatalogFood(foodCatalog, ingredient);
  const { portions } = food === null || item.isWeightUnknown || ownFood?.isWeightUnknown ? item : food;
  return (
    <FoodSheet item={item} hasUnsavedChanges={isEdited} onClose={onClose}>
      <IngredientForm
        item={{ ...item, portions }}
        onSave={submitItem}
        onRemove={onRemove && (() => submitRemoval(onRemove))}
        onEdit={() => setIsEdited(true)}
      />
    </FoodSheet>
  );
}
