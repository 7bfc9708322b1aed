import type { ReactNode } from "react";

import { convertIngredientToItem, type Ingredient } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { SwipeToDelete } from "@/shared/ui";

import { apportionEnergy, formatSwapNote } from "../model/ingredientEnergy";
import { ItemRow } from "./ItemRow";

interface IngredientRowsProps {
  ingredients: readonly Ingredient[];
  onEdit?: (index: number) => void;
  onSwap?: (index: number) => void;
  onRemove?: (index: number) => void;
}

export function IngredientRows({ ingredients, onEdit, onSwap, onRemove }: IngredientRowsProps): ReactNode {
  const { energyUnit } = useUnits();
  const energies = apportionEnergy(ingredients, energyUnit);
  return ingredients.map((ingredient, index) => {
    // The count is in the key, so that the row after a removed one does not inherit its swipe offset.
    const key = `${index}/${ingredients.length}`;
    const row = (
      <ItemRow
        key={key}
        item={convertIngredientToItem(ingredient)}
        energy={energies[index] ?? 0}
        note={formatSwapNote(ingredient, energyUnit)}
        onPress={onEdit && (() => onEdit(index))}
        onSwap={onSwap && (() => onSwap(index))}
      />
    );
    if (onRemove === undefined) return row;
    return (
      <SwipeToDelete key={key} onDelete={() => onRemove(index)}>
        {row}
      </SwipeToDelete>
    );
  });
}
