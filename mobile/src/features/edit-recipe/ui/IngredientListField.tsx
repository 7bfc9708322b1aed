import { parseIngredientList } from "@steadyplate/food-catalog";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { createOwnFoodStore } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { useServices } from "@/shared/services";
import { listAllItems } from "@/shared/storage";
import { Button, TextField } from "@/shared/ui";

import { addParsedList } from "../model/recipeDraft";
import type { RecipeDraft } from "../model/recipeDraftStore";

const MAX_LIST_LENGTH = 5_000;

/** Parses a pasted or typed ingredient list on the phone. */
export function IngredientListField({
  draft,
  onChange,
}: {
  draft: RecipeDraft;
  onChange: (draft: RecipeDraft) => void;
}): ReactNode {
  const { foodCatalog, region } = useServices();
  const ownFoodStore = useAccountStores().getStore(createOwnFoodStore);
  const isTooLong = draft.listText.length > MAX_LIST_LENGTH;

  function addList(): void {
    const ownFoods = listAllItems(ownFoodStore.getState()).filter(
      food => !food.isWeightUnknown && food.foodKey !== draft.foodKey,
    );
    const options = { ownFoods, region: region.getRegionCode() ?? undefined };
    Keyboard.dismiss();
    onChange(addParsedList(draft, parseIngredientList(foodCatalog, draft.listText, options)));
  }

  return (
    <>
      <TextField
        label={t("recipes.listLabel")}
        placeholder={t("recipes.listPlaceholder")}
        multiline
        autoCapitalize="none"
        value={draft.listText}
        error={isTooLong ? t("food.errors.textTooLong", { limit: formatNumber(MAX_LIST_LENGTH) }) : null}
        onChangeText={listText => onChange({ ...draft, listText })}
        style={styles.input}
      />
      <Button
        variant="secondary"
        label={t("recipes.addList")}
        isDisabled={isTooLong || draft.listText.trim() === ""}
        onPress={addList}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 112, maxHeight: 200, textAlignVertical: "top" } });
