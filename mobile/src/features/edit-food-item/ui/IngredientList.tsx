import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { convertIngredientToItem, convertItemToIngredient, type Ingredient, swapIngredient } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";

import type { FoodPicker } from "../model/foodPicker";
import { IngredientRows } from "./IngredientRows";
import { IngredientSheet } from "./IngredientSheet";

interface IngredientListProps extends FoodPicker {
  ingredients: Ingredient[];
  onChange: (ingredients: Ingredient[]) => void;
  onAdd: () => void;
  /** Absent when no ingredient can be removed. */
  onRemove?: (index: number) => void;
}

/** Swaps, resizes and removes the ingredients of a dish or a recipe. */
export function IngredientList({
  ingredients,
  PickerSheet,
  slot,
  onChange,
  onAdd,
  onRemove,
}: IngredientListProps): ReactNode {
  const [request, setRequest] = useState<{ action: "edit" | "swap"; index: number } | null>(null);
  const ingredient = request && ingredients[request.index];
  const closeSheet = (): void => setRequest(null);

  function replaceIngredient(replacement: Ingredient): boolean {
    onChange(ingredients.map((current, index) => (index === request?.index ? replacement : current)));
    return true;
  }

  return (
    <View>
      <IngredientRows
        ingredients={ingredients}
        onEdit={index => setRequest({ action: "edit", index })}
        onSwap={index => setRequest({ action: "swap", index })}
        onRemove={onRemove}
      />
      <Button
        variant="link"
        icon="add"
        label={t("foodEditor.addIngredient")}
        onPress={onAdd}
        style={styles.addButton}
      />
      {ingredient && request.action === "swap" && (
        <PickerSheet
          slot={slot}
          swappedItem={convertIngredientToItem(ingredient)}
          onSelect={item => replaceIngredient(swapIngredient(ingredient, item))}
          onClose={closeSheet}
        />
      )}
      {ingredient && request.action === "edit" && (
        <IngredientSheet
          ingredient={ingredient}
          onSave={item => replaceIngredient({ ...convertItemToIngredient(item), replaced: ingredient.replaced })}
          onRemove={onRemove && (() => onRemove(request.index))}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: "flex-start" } });
