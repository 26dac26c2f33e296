import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkStatus } from "@/services/services";

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    let needsInitialState = true;

    function reportState({ isConnected }: NetworkState): void {
      needsInitialState = false;
      // `isInternetReachable` can be false on a LAN or VPN that reaches the server. An unknown
      // state counts as connected, so that the connection attempt decides.
      listener(isConnected ?? true);
    }

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => {
        if (needsInitialState) reportState(state);
      });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
