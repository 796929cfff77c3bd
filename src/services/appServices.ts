import type { ComponentType } from "react";

import { failInterruptedMessages } from "@/src/storage/coachMessages";
import { openDatabase, type Database } from "@/src/storage/database";
import type { SqliteConnection } from "@/src/storage/sqliteConnection";

import { createApiClient, type ApiClient } from "./api/client";
import type { AudioServices } from "./audio/types";
import { createAuthService, type AuthService } from "./auth/authService";
import type { IdentityProvider } from "./auth/identityProvider";
import type { TokenStore } from "./auth/tokenStore";
import type { Billing } from "./billing/billing";
import type { Clock } from "./clock";
import type { DatePickerProps } from "./datePicker";
import type { NetworkStatus } from "./networkStatus";
import { createSyncService, type SyncService } from "./sync/syncService";

/** What differs between the production entry, the dev entry and tests. */
export type Adapters = AudioServices & {
  apiBaseUrl: string;
  clock: Clock;
  networkStatus: NetworkStatus;
  tokenStore: TokenStore;
  DatePicker: ComponentType<DatePickerProps>;
  openConnection(): Promise<SqliteConnection>;
  createBilling(api: ApiClient): Billing;
  createIdentityProviders(api: ApiClient): IdentityProvider[];
};

export type AppServices = Adapters & {
  api: ApiClient;
  auth: AuthService;
  billing: Billing;
  database: Database;
  identityProviders: IdentityProvider[];
  sync: SyncService;
};

export async function createAppServices(adapters: Adapters): Promise<AppServices> {
  const database = await openDatabase(await adapters.openConnection());
  await failInterruptedMessages(database);
  const api = createApiClient(adapters.apiBaseUrl);
  const auth = await createAuthService({ ...adapters, api, database });
  const billing = adapters.createBilling(api);
  const identityProviders = adapters.createIdentityProviders(api);
  const sync = createSyncService({ ...adapters, api, auth, database });
  return { ...adapters, api, auth, billing, database, identityProviders, sync };
}
