import { createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";

import type { AccountStores, StoreFactory } from "./createAccountStores";

export const AccountContext = createContext<AccountStores | null>(null);

export function useAccountStores(): AccountStores {
  const stores = use(AccountContext);
  if (stores === null) throw new Error("useAccountStores requires an AccountContext provider");
  return stores;
}

/** Subscribes to the signed-in account's instance of a store. `select` must return a stable result. */
export function useAccountStore<State, Result>(
  createStore: StoreFactory<StoreApi<State>>,
  select: (state: State) => Result,
): Result {
  return useStore(useAccountStores().getStore(createStore), select);
}
