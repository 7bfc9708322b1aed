import { createOwnFoodStore, type Food } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { showUndoToast, useRunSave } from "@/shared/ui";

/** Each action returns false when the write failed, after showing the failure. */
interface OwnFoodActions {
  saveOwnFood(food: Food): boolean;
  removeOwnFood(food: Food): boolean;
}

export function useOwnFoods(): OwnFoodActions {
  const store = useAccountStores().getStore(createOwnFoodStore);
  const runSave = useRunSave();

  function saveOwnFood(food: Food): boolean {
    return runSave(() => store.getState().saveItems([food]));
  }

  function removeOwnFood(food: Food): boolean {
    const isRemoved = runSave(() => store.getState().deleteItems([food]));
    if (isRemoved) showUndoToast(t("food.toasts.ownFoodRemoved", { name: food.name }), () => saveOwnFood(food));
    return isRemoved;
  }

  return { saveOwnFood, removeOwnFood };
}
