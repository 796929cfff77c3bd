import NetInfo from "@react-native-community/netinfo";

import type { NetworkStatus } from "./networkStatus";

export function createNetInfoNetworkStatus(): NetworkStatus {
  // NetInfo's reachability check calls a third party, and only the connection state is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
