import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountStores } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import type { Services } from "@/shared/services";
import type { Observer } from "@/shared/services/partnerDatabase";

/** Whether a partner listener has failed. Firestore does not reopen a failed listener. */
export function createListenerStatusStore(): StoreApi<{ hasFailed: boolean }> {
  return createStore<{ hasFailed: boolean }>(() => ({ hasFailed: false }));
}

export function createObserver<Value>(
  stores: AccountStores,
  services: Services,
  onValue: (value: Value) => void,
): Observer<Value> {
  return {
    onValue,
    onError: error => {
      services.crashReporter.reportError(error);
      stores.getStore(createListenerStatusStore).setState({ hasFailed: true });
    },
  };
}

export function retryListeners(stores: AccountStores): void {
  stores.getStore(createListenerStatusStore).setState({ hasFailed: false });
}

/** Calls `subscribe` now, and again when `retryListeners` follows a failure. */
export function subscribeWithRetry(stores: AccountStores, subscribe: () => Unsubscribe): Unsubscribe {
  let unsubscribe = subscribe();
  return combineUnsubscribes(
    stores.getStore(createListenerStatusStore).subscribe((state, previousState) => {
      if (state.hasFailed || !previousState.hasFailed) return;
      unsubscribe();
      unsubscribe = subscribe();
    }),
    () => unsubscribe(),
  );
}
