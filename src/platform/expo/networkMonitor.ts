import * as Network from "expo-network";

import type { NetworkMonitor, NetworkState } from "../adapters";

function toNetworkState(state: Network.NetworkState): NetworkState {
  return {
    isOnline: state.isConnected !== false,
    isCellular: state.type === Network.NetworkStateType.CELLULAR,
  };
}

export const networkMonitor: NetworkMonitor = {
  getState: async () => toNetworkState(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(toNetworkState(state)),
    );
    return () => subscription.remove();
  },
};
