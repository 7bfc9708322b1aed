import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import {
  applyFoodCorrection,
  createOwnFoodStore,
  type Food,
  type FoodItem,
  getShownNutrients,
  selectOwnFood,
} from "@/entities/food";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Button, Figure, Sheet, WrapRow } from "@/shared/ui";

import { joinDetails, listItemWarnings } from "../model/formatFood";
import { createItemDraft } from "../model/itemDraft";
import { useItemDraft } from "../model/useItemDraft";
import { useSheetSubmit } from "../model/useSheetSubmit";
import { useStorePackagedFood } from "../packaged/api/useStorePackagedFood";
import { AmountPicker } from "./AmountPicker";
import { MacroLine } from "./MacroLine";
import { OwnFoodSheet } from "./OwnFoodSheet";

interface ServingSheetProps {
  /** The food with its initial amount. */
  item: FoodItem;
  /** Returns whether the item was stored. The sheet then closes. */
  onAdd: (item: FoodItem) => boolean;
  onClose: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

interface ServingFormProps extends ServingSheetProps {
  /** The stored food that `item` is an amount of, which the user can correct or remove. */
  ownFood: Food | null;
  onEdit: () => void;
}

function ServingForm({ item, ownFood, onAdd, onClose, onEdit, children }: ServingFormProps): ReactNode {
  const { draft, updateDraft, submitDraft } = useItemDraft(item, { onEdit, onSubmit: onAdd });
  const [isOwnFoodOpen, setIsOwnFoodOpen] = useState(false);
  const nutrients = getShownNutrients(draft.item);
  return (
    <>
      <WrapRow style={styles.totals}>
        <Figure variant="largeTitle" value={formatNumber(nutrients.kcal)} unit={t("food.units.kcal")} />
        <MacroLine nutrients={nutrients} />
      </WrapRow>
      <AmountPicker autoFocus draft={draft} onChange={updateDraft} onSubmit={submitDraft} />
      {children}
      <Button label={t("food.add")} onPress={submitDraft} />
      {ownFood && (
        <Button
          variant="link"
          icon="create-outline"
          label={t("food.manual.editTitle")}
          onPress={() => setIsOwnFoodOpen(true)}
        />
      )}
      {ownFood && isOwnFoodOpen && (
        <OwnFoodSheet
          food={ownFood}
          onCorrected={food => updateDraft(createItemDraft(applyFoodCorrection(draft.item, food)))}
          onRemoved={onClose}
          onClose={() => setIsOwnFoodOpen(false)}
        />
      )}
    </>
  );
}

/** Chooses the amount of a food that is about to be added. */
export function ServingSheet({ item, onAdd, onClose, children }: ServingSheetProps): ReactNode {
  const [isEdited, setIsEdited] = useState(false);
  const ownFood = useAccountStore(createOwnFoodStore, state => selectOwnFood(state, item.foodKey));
  const storePackagedFood = useStorePackagedFood();
  const submitItem = useSheetSubmit((sizedItem: FoodItem) => storePackagedFood(sizedItem) && onAdd(sizedItem), onClose);
  return (
    <Sheet
      title={(ownFood ?? item).name}
      subtitle={joinDetails([item.detail, ...listItemWarnings(item)])}
      hasUnsavedChanges={isEdited}
      onClose={onClose}
    >
      <ServingForm item={item} ownFood={ownFood} onAdd={submitItem} onClose={onClose} onEdit={() => setIsEdited(true)}>
        {children}
      </ServingForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({ totals: { alignItems: "center", justifyContent: "space-between" } });
