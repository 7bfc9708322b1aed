import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountStores } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import type { Services } from "@/shared/services";
import type { Observer } from "@/shared/services/partnerDatabase";

interface ListenerStatus {
  /** Whether a partner listener has failed. Firestore does not reopen a failed listener. */
  hasFailed: boolean;
  reopenCount: number;
}

export function createListenerStatusStore(): StoreApi<ListenerStatus> {
  return createStore<ListenerStatus>(() => ({ hasFailed: false, reopenCount: 0 }));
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

/** Makes each listener report its current value again, changed or not. */
export function reopenListeners(stores: AccountStores): void {
  stores
    .getStore(createListenerStatusStore)
    .setState(state => ({ hasFailed: false, reopenCount: state.reopenCount + 1 }));
}

/** Calls `subscribe` now, and again after each `reopenListeners`. */
export function subscribeWithRetry(stores: AccountStores, subscribe: () => Unsubscribe): Unsubscribe {
  let unsubscribe = subscribe();
  return combineUnsubscribes(
    stores.getStore(createListenerStatusStore).subscribe((state, previousState) => {
      if (state.reopenCount === previousState.reopenCount) return;
      unsubscribe();
      unsubscribe = subscribe();
    }),
    () => unsubscribe(),
  );
}
