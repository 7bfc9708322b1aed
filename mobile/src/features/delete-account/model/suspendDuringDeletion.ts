import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountTask } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";

/** `unconfirmed` follows a request that failed without a refusal, which the server may still have completed. */
type DeletionStatus = "idle" | "deleting" | "unconfirmed";

export function createDeletionStatusStore(): StoreApi<DeletionStatus> {
  return createStore<DeletionStatus>(() => "idle");
}

/** Stops `startTask` during a deletion: the ID token outlives the account, so a task could recreate its documents. */
export function suspendDuringDeletion(startTask: AccountTask): AccountTask {
  return (stores, services) => {
    const statusStore = stores.getStore(createDeletionStatusStore);
    let stopTask: Unsubscribe | null = null;

    function setIsSuspended(isSuspended: boolean): void {
      stopTask?.();
      stopTask = isSuspended ? null : startTask(stores, services);
    }

    setIsSuspended(statusStore.getState() === "deleting");
    return combineUnsubscribes(
      statusStore.subscribe(status => setIsSuspended(status === "deleting")),
      () => setIsSuspended(true),
    );
  };
}
