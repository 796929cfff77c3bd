import Constants from "expo-constants";

/** The `extra` field of app.config.ts. */
export type AppConfig = {
  apiBaseUrl: string;
  termsUrl?: string;
  privacyUrl?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
};

export function getAppConfig(): AppConfig {
  return Constants.expoConfig?.extra as AppConfig;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? "";
}
