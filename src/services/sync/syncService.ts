import { createStore, type StoreApi } from "zustand/vanilla";

import { isLinkedAccount } from "@/src/domain/account";
import type { AuthService } from "@/src/services/auth/authService";
import type { Database } from "@/src/storage/database";

import { syncAccount, type SyncContext } from "./syncAccount";
import { createSyncScheduler, type SyncScheduler } from "./syncScheduler";

/** The run in progress, or the last one. */
export type SyncState = {
  phase: "idle" | "syncing" | "failed";
  receivedCount: number;
  /** Records that the server has yet to send. */
  remainingCount: number;
};

export type SyncService = SyncScheduler & { state: StoreApi<SyncState> };

type Dependencies = Pick<SyncContext, "api" | "clock" | "recordingFiles"> & {
  auth: AuthService;
  database: Database;
};

/** Syncs whichever account is signed in when a run starts. For a guest, a run does nothing. */
export function createSyncService({ auth, database, ...dependencies }: Dependencies): SyncService {
  const state = createStore<SyncState>(() => ({
    phase: "idle",
    receivedCount: 0,
    remainingCount: 0,
  }));

  function reportProgress(recordCount: number, remainingCount: number): void {
    state.setState({ receivedCount: state.getState().receivedCount + recordCount, remainingCount });
  }

  async function runSync(): Promise<void> {
    const { account, token } = auth.state.getState();
    if (!account || !token || !isLinkedAccount(account)) return;
    const scope = { database, accountId: account.id };
    state.setState({ phase: "syncing", receivedCount: 0, remainingCount: 0 });
    try {
      await syncAccount({ ...dependencies, scope, token, onReceived: reportProgress });
      state.setState({ phase: "idle" });
    } catch (error) {
      const isSignedIn = auth.state.getState().token === token;
      state.setState({ phase: isSignedIn ? "failed" : "idle" });
      throw error;
    }
  }

  return { state, ...createSyncScheduler(runSync) };
}
