import type { ConfigContext, ExpoConfig } from "expo/config";

import type { AppConfig } from "./src/services/config";

const GOOGLE_SIGN_IN_PLUGIN = "@react-native-google-signin/google-signin";

/** Expo sets `NODE_ENV` to "production" when it bundles for a release. */
function readApiBaseUrl(): string {
  const url = process.env.API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !url.startsWith("https://")) {
    throw new Error(`A release build needs an https:// address in API_URL, got "${url}"`);
  }
  return url.replace(/\/+$/, "");
}

/** Google's iOS SDK returns to the app through the client id with its parts reversed. */
function listGooglePlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  return [[GOOGLE_SIGN_IN_PLUGIN, { iosUrlScheme: iosClientId.split(".").reverse().join(".") }]];
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const extra: AppConfig = {
    apiBaseUrl: readApiBaseUrl(),
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
  };
  const plugins = [...(config.plugins ?? []), ...listGooglePlugins(extra.googleIosClientId)];
  return { ...config, plugins, extra };
}
