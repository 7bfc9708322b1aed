import { createOwnFoodStore, findServing, type FoodItem, selectOwnFood } from "@/entities/food";
import { useOwnFoods } from "@/features/edit-food-item";
import { useAccountStores } from "@/shared/account";

import { listPortions } from "../model/packagedFood";
import { useFetchProduct } from "./productQueries";

/**
 * Returns a function that stores a packaged food on its first use, and returns false when that write failed. It
 * ignores any other food, and a stored food keeps the user's corrections.
 */
export function useStorePackagedFood(): (item: FoodItem) => boolean {
  const store = useAccountStores().getStore(createOwnFoodStore);
  const { saveOwnFood } = useOwnFoods();
  const fetchProduct = useFetchProduct();

  async function storePacketPortions(foodKey: string, barcode: string): Promise<void> {
    const product = await fetchProduct(barcode);
    const food = selectOwnFood(store.getState(), foodKey);
    if (product && food && !findServing(food))
      store.getState().saveItems([{ ...food, portions: listPortions(product) }]);
  }

  return item => {
    const { foodKey, barcode, origin } = item;
    if (barcode === undefined || selectOwnFood(store.getState(), foodKey) !== null) return true;
    // A search hit can omit the serving that the product's record has. Without it the food is still logged by weight.
    if (origin === "search" && !findServing(item)) storePacketPortions(foodKey, barcode).catch(() => undefined);
    return saveOwnFood(item);
  };
}
