import { createOwnFoodStore, createSavedMealStore, type Food, type SavedMeal } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CollectionStore } from "@/shared/storage";
import { showUndoToast, useRunSave } from "@/shared/ui";

/** Returns false when the write failed, after showing the failure. */
type WriteAction<Item> = (item: Item) => boolean;

function useWriteActions<Item extends { name: string }>(
  store: CollectionStore<Item>,
): [saveItem: WriteAction<Item>, removeItem: WriteAction<Item>] {
  const runSave = useRunSave();

  function saveItem(item: Item): boolean {
    return runSave(() => store.getState().saveItems([item]));
  }

  function removeItem(item: Item): boolean {
    const isRemoved = runSave(() => store.getState().deleteItems([item]));
    if (isRemoved) showUndoToast(t("foodEditor.ownFoodRemoved", { name: item.name }), () => saveItem(item));
    return isRemoved;
  }

  return [saveItem, removeItem];
}

export function useOwnFoods(): Record<"saveOwnFood" | "removeOwnFood", WriteAction<Food>> {
  const [saveOwnFood, removeOwnFood] = useWriteActions(useAccountStores().getStore(createOwnFoodStore));
  return { saveOwnFood, removeOwnFood };
}

export function useSavedMealActions(): Record<"saveMeal" | "removeMeal", WriteAction<SavedMeal>> {
  const [saveMeal, removeMeal] = useWriteActions(useAccountStores().getStore(createSavedMealStore));
  return { saveMeal, removeMeal };
}
