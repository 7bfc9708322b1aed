import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountTask } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";

/** Holds true from the start of a deletion request, and returns to false only if the request fails. */
export function createIsDeletingStore(): StoreApi<boolean> {
  return createStore<boolean>(() => false);
}

/** Stops `startTask` during a deletion: the ID token outlives the account, so a task could recreate its documents. */
export function suspendDuringDeletion(startTask: AccountTask): AccountTask {
  return (stores, services) => {
    const isDeletingStore = stores.getStore(createIsDeletingStore);
    let stopTask: Unsubscribe | null = null;

    function setIsSuspended(isSuspended: boolean): void {
      stopTask?.();
      stopTask = isSuspended ? null : startTask(stores, services);
    }

    setIsSuspended(isDeletingStore.getState());
    return combineUnsubscribes(isDeletingStore.subscribe(setIsSuspended), () => setIsSuspended(true));
  };
}
