import { openDatabase, type Database } from "@/src/storage/database";
import type { SqliteConnection } from "@/src/storage/sqliteConnection";

import { createApiClient, type ApiClient } from "./api/client";
import type { AudioServices } from "./audio/types";
import { createAuthService, type AuthService } from "./auth/authService";
import type { TokenStore } from "./auth/tokenStore";
import type { Billing } from "./billing/billing";
import type { Clock } from "./clock";
import type { NetworkStatus } from "./networkStatus";

/** What differs between the production entry, the dev entry and tests. */
export type Adapters = AudioServices & {
  apiBaseUrl: string;
  clock: Clock;
  networkStatus: NetworkStatus;
  tokenStore: TokenStore;
  openConnection(): Promise<SqliteConnection>;
  createBilling(api: ApiClient): Billing;
};

export type AppServices = Adapters & {
  api: ApiClient;
  auth: AuthService;
  billing: Billing;
  database: Database;
};

export async function createAppServices(adapters: Adapters): Promise<AppServices> {
  const database = await openDatabase(await adapters.openConnection());
  const api = createApiClient(adapters.apiBaseUrl);
  const auth = await createAuthService({ api, database, tokenStore: adapters.tokenStore });
  const billing = adapters.createBilling(api);
  return { ...adapters, api, auth, billing, database };
}
