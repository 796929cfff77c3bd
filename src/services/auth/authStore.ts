import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import { GUEST_ACCOUNT, isLinkedAccount, type Account } from "@/src/domain/account";
import type { RecordingFiles } from "@/src/services/audio/types";
import { clearEntitlement } from "@/src/services/billing/entitlementCache";
import { eraseAccountRows, listAudioPaths, transferAccountRows } from "@/src/storage/accountRows";
import { findActiveAccount, saveActiveAccount } from "@/src/storage/activeAccount";
import type { Database } from "@/src/storage/database";

import type { Refusal } from "./authMiddleware";
import type { TokenStore } from "./tokenStore";

export type AuthState = {
  /** Null on the Welcome screen. */
  account: Account | null;
  /** Null for a guest who has not needed one. */
  token: string | null;
  /** Why Welcome is shown, unless it is a first run or a sign-out. */
  refusal: Refusal | null;
};

export type AuthStorage = {
  database: Database;
  recordingFiles: RecordingFiles;
  tokenStore: TokenStore;
};

/** The signed-in state and its persistence. Call the transitions inside `mutex`. */
export interface AuthStore {
  state: StoreApi<AuthState>;
  mutex: Mutex;
  enterGuest(): Promise<void>;
  saveGuestToken(token: string | null): Promise<void>;
  /** Moves the guest's rows, if there is a guest, to `account`. */
  enterAccount(account: Account, token: string): Promise<void>;
  /** Keeps the account's rows, and leaves its token stored until the server has revoked it. */
  leaveAccount(account: Account, refusal: Refusal | null): Promise<void>;
  eraseAccount(account: Account): Promise<void>;
}

/**
 * The Keychain outlives an uninstall, so an account's token counts only while the database names
 * an account. A guest's token always counts: it is the only proof of that guest's purchase.
 */
async function loadAuthState({ database, tokenStore }: AuthStorage): Promise<AuthState> {
  const account = await findActiveAccount(database);
  const token = await tokenStore.read(isLinkedAccount(account) ? "account" : "guest");
  if (token || !isLinkedAccount(account)) return { account, token, refusal: null };
  // A backup restored on another phone brings the database without the token.
  await saveActiveAccount(database, null);
  return { account: null, token: null, refusal: "invalid_token" };
}

export async function loadAuthStore(storage: AuthStorage): Promise<AuthStore> {
  const { database, recordingFiles, tokenStore } = storage;
  const initialState = await loadAuthState(storage);
  const state = createStore<AuthState>(() => initialState);

  return {
    state,
    mutex: new Mutex(),

    async enterGuest() {
      await saveActiveAccount(database, GUEST_ACCOUNT);
      state.setState({ account: GUEST_ACCOUNT, refusal: null });
    },

    async saveGuestToken(token) {
      await tokenStore.write("guest", token);
      if (!token) await clearEntitlement({ database, accountId: GUEST_ACCOUNT.id });
      state.setState({ token });
    },

    async enterAccount(account, token) {
      await tokenStore.write("account", token);
      await tokenStore.write("guest", null);
      await database.transaction(async (transaction) => {
        const guestScope = { database: transaction, accountId: GUEST_ACCOUNT.id };
        await transferAccountRows(guestScope, account.id);
        await saveActiveAccount(transaction, account);
      });
      state.setState({ account, token, refusal: null });
    },

    async leaveAccount(account, refusal) {
      await database.transaction(async (transaction) => {
        await clearEntitlement({ database: transaction, accountId: account.id });
        await saveActiveAccount(transaction, null);
      });
      state.setState({ account: null, token: null, refusal });
    },

    async eraseAccount(account) {
      // Recordings go first, since only the rows say where they are.
      await recordingFiles.delete(await listAudioPaths({ database, accountId: account.id }));
      await database.transaction(async (transaction) => {
        await eraseAccountRows({ database: transaction, accountId: account.id });
        await saveActiveAccount(transaction, null);
      });
      state.setState({ account: null, token: null, refusal: "account_deleted" });
      await tokenStore.write(isLinkedAccount(account) ? "account" : "guest", null);
    },
  };
}
