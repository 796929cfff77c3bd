import { createStore, type StoreApi } from "zustand/vanilla";

import { sendRequest, type ApiClient } from "@/src/services/api/client";
import type { Database } from "@/src/storage/database";
import { defineStoredValue, getDeviceScope } from "@/src/storage/storedValues";

import type { TokenStore } from "./tokenStore";

/** The owner of local rows. A guest has no email. */
export type Account = { id: string; email: string | null };

export const GUEST_ACCOUNT: Account = { id: "guest", email: null };

/** `account` is null on the Welcome screen. */
export type AuthState = { account: Account | null; token: string | null };

export interface AuthService {
  state: StoreApi<AuthState>;
  continueAsGuest(): Promise<void>;
  /** Gets an anonymous token for a guest who has none, so that a purchase has an owner. */
  ensureToken(): Promise<void>;
}

type Dependencies = { api: ApiClient; database: Database; tokenStore: TokenStore };

const storedAccount = defineStoredValue<Account>("activeAccount");

export async function createAuthService({
  api,
  database,
  tokenStore,
}: Dependencies): Promise<AuthService> {
  const deviceScope = getDeviceScope(database);
  const [account, token] = await Promise.all([storedAccount.read(deviceScope), tokenStore.read()]);
  const state = createStore<AuthState>(() => ({ account, token }));

  api.use({
    onRequest({ request }) {
      const { token } = state.getState();
      if (token) request.headers.set("Authorization", `Bearer ${token}`);
    },
  });

  return {
    state,
    async continueAsGuest() {
      await storedAccount.write(deviceScope, GUEST_ACCOUNT);
      state.setState({ account: GUEST_ACCOUNT });
    },
    async ensureToken() {
      if (state.getState().token) return;
      const { token } = await sendRequest((signal) => api.POST("/auth/guest", { signal }));
      await tokenStore.write(token);
      state.setState({ token });
    },
  };
}
