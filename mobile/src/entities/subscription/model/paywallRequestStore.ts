import { createStore, type StoreApi } from "zustand/vanilla";

import { useAccountStores } from "@/shared/account";

import type { LockReason } from "./accessRules";

interface PaywallRequest {
  reason: LockReason;
  /** Runs the locked action after a purchase. */
  continueAction: () => void;
}

/** Holds the locked action while the paywall is open. It is not persisted. */
export function createPaywallRequestStore(): StoreApi<{ request: PaywallRequest | null }> {
  return createStore<{ request: PaywallRequest | null }>(() => ({ request: null }));
}

/** Returns a function that runs `action` when `lockReason` is null, and otherwise opens the paywall first. */
export function useRunWhenUnlocked(): (lockReason: LockReason | null, action: () => void) => void {
  const requestStore = useAccountStores().getStore(createPaywallRequestStore);
  return (lockReason, action) => {
    if (lockReason === null) action();
    else requestStore.setState({ request: { reason: lockReason, continueAction: action } });
  };
}
