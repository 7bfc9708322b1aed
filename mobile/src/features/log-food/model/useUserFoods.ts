import { useMemo } from "react";

import { createFoodEntryStore, createOwnFoodStore, listRecentFoods, type MealSlot } from "@/entities/food";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";
import { listAllItems } from "@/shared/storage";

import { listUserFoods, type SearchableFood } from "./searchResults";

/** Returns the recent and own foods. It does not subscribe to the log, so adding a food leaves the rows in order. */
export function useUserFoods(slot: MealSlot): SearchableFood[] {
  const currentDate = useCurrentDate();
  const entryStore = useAccountStores().getStore(createFoodEntryStore);
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  return useMemo(() => {
    const recentFoods = listRecentFoods({ log: entryStore.getState(), ownFoods, currentDate, slot });
    return listUserFoods(recentFoods, listAllItems(ownFoods));
  }, [entryStore, ownFoods, currentDate, slot]);
}
