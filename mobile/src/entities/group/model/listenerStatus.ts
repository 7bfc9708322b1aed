import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountStores } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import type { Services } from "@/shared/services";
import type { Observer } from "@/shared/services/partnerDatabase";

interface ListenerStatus {
  /** Whether a partner listener has failed. Firestore does not reopen a failed listener. */
  hasFailed: boolean;
  /** Whether Firestore is unreachable, which it can be while the phone is online. */
  isStale: boolean;
  reopenCount: number;
  accessDeniedCount: number;
}

export function createListenerStatusStore(): StoreApi<ListenerStatus> {
  return createStore<ListenerStatus>(() => ({
    hasFailed: false,
    isStale: false,
    reopenCount: 0,
    accessDeniedCount: 0,
  }));
}

export function createObserver<Value>(
  stores: AccountStores,
  services: Services,
  onValue: (value: Value) => void,
): Observer<Value> {
  const statusStore = stores.getStore(createListenerStatusStore);

  function onError(error: unknown): void {
    services.crashReporter.reportError(error);
    statusStore.setState({ hasFailed: true });
  }

  return {
    onValue: value => {
      try {
        onValue(value);
      } catch (error) {
        onError(error);
      }
    },
    onAccessDenied: () => statusStore.setState(state => ({ accessDeniedCount: state.accessDeniedCount + 1 })),
    onError,
  };
}

/** Makes each listener report its current value again, changed or not. */
export function reopenListeners(stores: AccountStores): void {
  stores
    .getStore(createListenerStatusStore)
    .setState(state => ({ hasFailed: false, reopenCount: state.reopenCount + 1 }));
}

/** Calls `subscribe` now, and again when `selectRetryCount` changes: by default, after each `reopenListeners`. */
export function subscribeWithRetry(
  stores: AccountStores,
  subscribe: () => Unsubscribe,
  selectRetryCount: (status: ListenerStatus) => number = status => status.reopenCount,
): Unsubscribe {
  let unsubscribe = subscribe();
  return combineUnsubscribes(
    stores.getStore(createListenerStatusStore).subscribe((state, previousState) => {
      if (selectRetryCount(state) === selectRetryCount(previousState)) return;
      unsubscribe();
      unsubscribe = subscribe();
    }),
    () => unsubscribe(),
  );
}
