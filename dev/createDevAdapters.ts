import Constants from "expo-constants";
import { Platform } from "react-native";

import { NativeDatePicker } from "@/src/components/manual-log/NativeDatePicker";
import type { Adapters } from "@/src/services/appServices";
import { secureTokenStore } from "@/src/services/auth/secureTokenStore";
import { systemClock } from "@/src/services/clock";
import { createNetInfoNetworkStatus } from "@/src/services/netInfoNetworkStatus";
import { openExpoSqliteConnection } from "@/src/storage/expoSqliteConnection";

import { createDevAudioServices } from "./audio";
import { createFakeBilling } from "./billing.fake";
import { BrowserDatePicker } from "./browser/BrowserDatePicker";
import { browserNetworkStatus } from "./browser/browserNetworkStatus";
import { browserTokenStore } from "./browser/browserTokenStore";
import { createTestProviders } from "./testLogins";

const isBrowser = Platform.OS === "web";

/** The server runs on the computer that serves the bundle. */
function getApiBaseUrl(): string {
  const bundleUrl = isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}

export function createDevAdapters(): Adapters {
  return {
    ...createDevAudioServices(),
    apiBaseUrl: getApiBaseUrl(),
    clock: systemClock,
    networkStatus: isBrowser ? browserNetworkStatus : createNetInfoNetworkStatus(),
    tokenStore: isBrowser ? browserTokenStore : secureTokenStore,
    DatePicker: isBrowser ? BrowserDatePicker : NativeDatePicker,
    openConnection: openExpoSqliteConnection,
    createBilling: createFakeBilling,
    createIdentityProviders: createTestProviders,
  };
}
