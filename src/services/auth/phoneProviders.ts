import { Platform } from "react-native";

import { getAppConfig } from "@/src/services/config";

import { appleProvider } from "./appleProvider";
import { createGoogleProvider } from "./googleProvider";
import type { IdentityProvider } from "./identityProvider";

/** Returns Apple on iOS, and Google where this build has the client ids that the platform needs. */
export function createPhoneIdentityProviders(): IdentityProvider[] {
  const { googleWebClientId, googleIosClientId } = getAppConfig();
  const isIos = Platform.OS === "ios";
  const providers = isIos ? [appleProvider] : [];
  if (googleWebClientId && (googleIosClientId || !isIos)) {
    providers.push(createGoogleProvider(googleWebClientId, googleIosClientId));
  }
  return providers;
}
