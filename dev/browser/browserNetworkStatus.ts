import type { NetworkStatus } from "@/src/services/networkStatus";

const EVENT_NAMES = ["online", "offline"];

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = (): void => listener(navigator.onLine);
    reportStatus();
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportStatus));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportStatus));
  },
};
