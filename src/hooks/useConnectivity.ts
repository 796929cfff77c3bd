import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { NetworkStatus } from "@/src/services/networkStatus";

/** Tells TanStack Query when the device reconnects and when the app returns to the foreground. */
export function useConnectivityEvents(networkStatus: NetworkStatus): void {
  useEffect(
    () => networkStatus.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [networkStatus],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
