import { createPlanStore, selectHistory } from "@/entities/profile";
import type { AccountStores } from "@/shared/account";
import type { CollectionStore } from "@/shared/storage";

import { createTargetsStore } from "./targetsStore";

function captureHistory<Item extends { startDate: string }>(store: CollectionStore<Item>): () => void {
  const capturedItems = selectHistory(store.getState());
  const startDates = capturedItems.map(item => item.startDate);
  return () => {
    const currentItems = selectHistory(store.getState());
    store.getState().changeItems({
      savedItems: capturedItems.filter(item => !currentItems.includes(item)),
      deletedItems: currentItems.filter(item => !startDates.includes(item.startDate)),
    });
  };
}

/** Returns a function that restores the current plans and targets in one transaction. */
export function captureGoal(stores: AccountStores): () => void {
  const restorePlans = captureHistory(stores.getStore(createPlanStore));
  const restoreTargets = captureHistory(stores.getStore(createTargetsStore));
  return () =>
    stores.runTransaction(() => {
      restorePlans();
      restoreTargets();
    });
}
