import { useEffect, useMemo } from "react";

import { createFoodEntryStore, createOwnFoodStore, type Food, listRecentFoods, type MealSlot } from "@/entities/food";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

import { listOwnFoods, preloadOwnFoods } from "./ownFoods";
import { listUserFoods, type SearchableFood } from "./searchResults";

/** It does not subscribe to the log, so adding a food leaves the rows in order. */
export function useUserFoods(slot: MealSlot, hasQuery: boolean): { userFoods: SearchableFood[]; ownFoods: Food[] } {
  const currentDate = useCurrentDate();
  const entryStore = useAccountStores().getStore(createFoodEntryStore);
  const ownFoodState = useAccountStore(createOwnFoodStore, state => state);
  useEffect(() => preloadOwnFoods(ownFoodState), [ownFoodState]);
  const recentFoods = useMemo(
    () => listRecentFoods({ log: entryStore.getState(), ownFoods: ownFoodState, currentDate, slot }),
    [entryStore, ownFoodState, currentDate, slot],
  );
  const ownFoods = listOwnFoods(ownFoodState, hasQuery);
  return { userFoods: useMemo(() => listUserFoods(recentFoods, ownFoods), [recentFoods, ownFoods]), ownFoods };
}
