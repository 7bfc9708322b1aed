import { createOwnFoodStore, type DraftMeal } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { useAccountStores } from "@/shared/account";
import { useServices } from "@/shared/services";

import { listOwnFoods } from "./ownFoods";
import { readOwnMeal } from "./readTypedMeal";

/** Returns `readOwnMeal` for the account's foods and recipes, which the meal estimator never receives. */
export function useOwnMealReader(): (description: string) => DraftMeal | null {
  const { foodCatalog: catalog, region } = useServices();
  const { foodUnit } = useUnits();
  const ownFoodStore = useAccountStores().getStore(createOwnFoodStore);
  return description => {
    const request = { catalog, query: description, region: region.getRegionCode() ?? undefined, foodUnit };
    return readOwnMeal(request, listOwnFoods(ownFoodStore.getState(), true));
  };
}
