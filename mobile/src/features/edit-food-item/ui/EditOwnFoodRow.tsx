import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { createOwnFoodStore, type Food, isOwnRecipe, selectOwnFood } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";

import { EditorRow } from "./EditorRow";
import { OwnFoodSheet } from "./OwnFoodSheet";

interface EditOwnFoodRowProps {
  foodKey: string;
  onCorrected: (food: Food) => void;
  onRemoved: () => void;
}

/** Opens the form of an own food or the screen of an own recipe. It renders nothing for any other food. */
export function EditOwnFoodRow({ foodKey, onCorrected, onRemoved }: EditOwnFoodRowProps): ReactNode {
  const store = useAccountStores().getStore(createOwnFoodStore);
  const food = useStore(store, state => selectOwnFood(state, foodKey));
  const [isFormOpen, setIsFormOpen] = useState(false);

  const reportCorrection = useEffectEvent((savedFoods: readonly Food[]) => {
    const correctedFood = savedFoods.find(savedFood => savedFood.foodKey === food?.foodKey);
    if (correctedFood) onCorrected(correctedFood);
  });
  useEffect(() => store.subscribe(({ lastChange }) => reportCorrection(lastChange.savedItems)), [store]);

  function openRecipe(): void {
    Keyboard.dismiss();
    router.push({ pathname: "/recipe", params: { foodKey } });
  }

  if (food === null) return null;
  if (isOwnRecipe(food)) return <EditorRow label={t("foodEditor.editRecipe")} onPress={openRecipe} />;
  return (
    <>
      <EditorRow label={t("foodEditor.manual.editTitle")} onPress={() => setIsFormOpen(true)} />
      {isFormOpen && <OwnFoodSheet food={food} onRemoved={onRemoved} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
