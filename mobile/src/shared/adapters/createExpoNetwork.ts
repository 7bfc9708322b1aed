import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from "expo-network";
import { createStore } from "zustand/vanilla";

import type { AppLifecycle, Network } from "../services/system";

/** An unknown state counts as online, so that a request is attempted rather than refused. */
export function createExpoNetwork(appLifecycle: AppLifecycle): Network {
  const onlineStore = createStore<boolean>(() => true);

  // Android sets isConnected to false for an unknown transport, and when its query fails.
  function applyState({ type }: NetworkState): void {
    onlineStore.setState(type !== NetworkStateType.NONE);
  }

  function refreshState(): void {
    void getNetworkStateAsync().then(applyState);
  }

  refreshState();
  addNetworkStateListener(applyState);
  // Android reports no network to a restricted background app, and expo-network sends no event when that ends.
  appLifecycle.subscribe(state => {
    if (state === "active") refreshState();
  });
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
