import type { AppServices } from "@/src/services/appServices";
import { syncAccount, type SyncContext } from "@/src/services/sync/syncAccount";
import type { AccountScope } from "@/src/storage/database";

/** Signs in through the test login of the server's dev entry, which creates the account if needed. */
export async function signInAs(services: AppServices, email: string): Promise<void> {
  const response = await fetch(`${services.apiBaseUrl}/dev/id-token`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ provider: "google", email }),
  });
  const { idToken } = await response.json();
  await services.auth.signInWithProvider({ provider: "google", idToken });
}

export function getScope({ auth, database }: AppServices): AccountScope {
  return { database, accountId: auth.state.getState().account!.id };
}

/** Runs one sync of the signed-in account, with no timers and no retry. */
export function syncOnce(services: AppServices, options: Partial<SyncContext> = {}): Promise<void> {
  const token = services.auth.state.getState().token!;
  return syncAccount({ ...services, scope: getScope(services), token, ...options });
}
