import { useAccountStore, useAccountStores } from "@/shared/account";
import { useServices } from "@/shared/services";

import { createVaultStore, lockVault, type UnlockFailure, unlockVault } from "./vaultStore";

interface Vault {
  isUnlocked: boolean;
  isAuthenticating: boolean;
  failure: UnlockFailure | null;
  unlockVault: () => Promise<UnlockFailure | null>;
  lockVault: () => void;
}

export function useVault(): Vault {
  const services = useServices();
  const stores = useAccountStores();
  const { isUnlocked, isAuthenticating, failure } = useAccountStore(createVaultStore, state => state);
  return {
    isUnlocked,
    isAuthenticating,
    failure,
    unlockVault: () => unlockVault(stores, services),
    lockVault: () => lockVault(stores),
  };
}
