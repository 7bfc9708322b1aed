import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { convertItemToIngredient, type FoodItem, type Ingredient, listItemIngredients } from "@/entities/food";
import { t } from "@/shared/i18n";
import { SectionLabel } from "@/shared/ui";

import type { FoodPicker } from "../model/foodPicker";
import { IngredientList } from "./IngredientList";

interface DishIngredientsProps extends FoodPicker {
  item: FoodItem;
  onChange: (ingredients: Ingredient[]) => void;
}

/** Edits the ingredients in an amount of a dish. The last one cannot be removed. */
export function DishIngredients({ item, PickerSheet, slot, onChange }: DishIngredientsProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ingredients = listItemIngredients(item);

  function addIngredient(addedItem: FoodItem): boolean {
    onChange([...ingredients, convertItemToIngredient(addedItem)]);
    return true;
  }

  function removeIngredient(removedIndex: number): void {
    onChange(ingredients.filter((_, index) => index !== removedIndex));
  }

  return (
    <View>
      <SectionLabel label={t("foodEditor.ingredients")} />
      <IngredientList
        ingredients={ingredients}
        PickerSheet={PickerSheet}
        slot={slot}
        onChange={onChange}
        onAdd={() => setIsPickerOpen(true)}
        onRemove={ingredients.length > 1 ? removeIngredient : undefined}
      />
      {isPickerOpen && <PickerSheet slot={slot} onSelect={addIngredient} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}
