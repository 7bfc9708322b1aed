import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountStores, AccountTask } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { Services } from "@/shared/services";
import type { AuthenticationResult } from "@/shared/services/deviceSecurity";

/** How long an authentication that succeeded in the background remains valid. */
const DEFERRED_UNLOCK_TIMEOUT_MS = 3000;

export type UnlockFailure = "failed" | "noDeviceLock";

interface VaultState {
  isUnlocked: boolean;
  isAuthenticating: boolean;
  failure: UnlockFailure | null;
  /** Android's passcode screen sends the app to the background, and can report success before the app resumes. */
  deferredUnlockTimeMs: number | null;
}

/** It is not persisted, so each start of the app and each sign-in begins locked. */
export function createVaultStore(): StoreApi<VaultState> {
  return createStore<VaultState>(() => ({
    isUnlocked: false,
    isAuthenticating: false,
    failure: null,
    deferredUnlockTimeMs: null,
  }));
}

export function lockVault(stores: AccountStores): void {
  stores.getStore(createVaultStore).setState({ isUnlocked: false, failure: null, deferredUnlockTimeMs: null });
}

/** Resolves to null when the vault unlocked or the user cancelled. */
export async function unlockVault(stores: AccountStores, services: Services): Promise<UnlockFailure | null> {
  const { appLifecycle, clock, crashReporter, deviceAuth } = services;
  const store = stores.getStore(createVaultStore);
  if (store.getState().isUnlocked || store.getState().isAuthenticating) return null;

  store.setState({ isAuthenticating: true });
  const result = await deviceAuth.authenticateUser(t("photos.vault.prompt")).catch((error): AuthenticationResult => {
    crashReporter.reportError(error);
    return "failed";
  });
  const failure = result === "failed" || result === "noDeviceLock" ? result : null;
  store.setState({ isAuthenticating: false, failure });

  if (result === "authenticated") {
    const isInBackground = appLifecycle.getState() === "background";
    store.setState(isInBackground ? { deferredUnlockTimeMs: clock.getTimeMs() } : { isUnlocked: true });
  }
  return failure;
}

/** Locks the vault whenever the app goes to the background, whichever screen is open. */
export const startVaultLock: AccountTask = (stores, { appLifecycle, clock }) => {
  const store = stores.getStore(createVaultStore);
  return appLifecycle.subscribe(lifecycleState => {
    const { deferredUnlockTimeMs } = store.getState();
    if (lifecycleState === "background") {
      lockVault(stores);
    } else if (lifecycleState === "active" && deferredUnlockTimeMs !== null) {
      const isRecent = Math.abs(clock.getTimeMs() - deferredUnlockTimeMs) <= DEFERRED_UNLOCK_TIMEOUT_MS;
      store.setState({ isUnlocked: isRecent, deferredUnlockTimeMs: null });
    }
  });
};
