import { createOwnFoodStore, type Food, isOwnFoodKey, selectOwnFood } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { showUndoToast, useRunSave } from "@/shared/ui";

/** Each action returns false when the write failed, after showing the failure. */
interface OwnFoodActions {
  saveOwnFood(food: Food): boolean;
  /** Stores a packaged food on its first use. A stored food keeps the user's corrections. */
  storePackagedFood(food: Food): boolean;
  removeOwnFood(food: Food): boolean;
}

export function useOwnFoods(): OwnFoodActions {
  const store = useAccountStores().getStore(createOwnFoodStore);
  const runSave = useRunSave();

  function saveOwnFood(food: Food): boolean {
    return runSave(() => store.getState().saveItems([food]));
  }

  function storePackagedFood(food: Food): boolean {
    const isFirstUse = isOwnFoodKey(food.foodKey) && selectOwnFood(store.getState(), food.foodKey) === null;
    return !isFirstUse || saveOwnFood(food);
  }

  function removeOwnFood(food: Food): boolean {
    const isRemoved = runSave(() => store.getState().deleteItems([food]));
    if (isRemoved) showUndoToast(t("food.toasts.ownFoodRemoved", { name: food.name }), () => saveOwnFood(food));
    return isRemoved;
  }

  return { saveOwnFood, storePackagedFood, removeOwnFood };
}
