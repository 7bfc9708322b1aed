import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";

import type { Network } from "../services/system";

/** An unknown state counts as online, so that a request is attempted rather than refused. */
export function createExpoNetwork(): Network {
  const onlineStore = createStore<boolean>(() => true);
  const applyState = (state: NetworkState): void => onlineStore.setState(state.isConnected !== false);
  void getNetworkStateAsync().then(applyState);
  addNetworkStateListener(applyState);
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
