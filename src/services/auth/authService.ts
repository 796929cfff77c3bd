import type { StoreApi } from "zustand/vanilla";

import { isLinkedAccount } from "@/src/domain/account";
import { getErrorCode } from "@/src/services/api/apiError";
import {
  getAuthHeaders,
  sendRequest,
  type ApiClient,
  type ApiSchemas,
} from "@/src/services/api/client";

import { createAuthMiddleware, isRefusal, type Refusal } from "./authMiddleware";
import { loadAuthStore, type AuthState, type AuthStorage } from "./authStore";
import type { ProviderCredential } from "./identityProvider";

export interface AuthService {
  state: StoreApi<AuthState>;
  continueAsGuest(): Promise<void>;
  /** Gets an anonymous token for a guest who has none, so that a purchase has an owner. */
  ensureToken(): Promise<void>;
  /** Both sign-in methods link the guest, if there is one. */
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithProvider(credential: ProviderCredential): Promise<void>;
  /** Works offline, and keeps the account's rows. */
  signOut(): Promise<void>;
  /** Erases the account on the server, then on this device. */
  deleteAccount(): Promise<void>;
}

type Dependencies = AuthStorage & { api: ApiClient };

export async function createAuthService({ api, ...storage }: Dependencies): Promise<AuthService> {
  const { tokenStore } = storage;
  const store = await loadAuthStore(storage);
  const { state, mutex } = store;

  function handleRefusal(refusedToken: string, refusal: Refusal): Promise<void> {
    return mutex.runExclusive(async () => {
      const { account, token } = state.getState();
      if (token !== refusedToken) return;
      // A guest's practice data is not on the server, so a refusal ends only premium.
      if (!account || !isLinkedAccount(account)) return store.saveGuestToken(null);
      if (refusal === "account_deleted") return store.eraseAccount(account);
      await store.leaveAccount(account, refusal);
      await tokenStore.write("account", null);
    });
  }

  /** Revokes the token that a sign-out or an uninstall left. It stays stored until that works. */
  async function revokeUnusedToken(token: string | null): Promise<void> {
    if (!token) return;
    const headers = getAuthHeaders(token);
    try {
      await sendRequest((signal) => api.POST("/auth/sign-out", { headers, signal }));
    } catch (error) {
      if (!isRefusal(getErrorCode(error))) return;
    }
    await mutex.runExclusive(async () => {
      if ((await tokenStore.read("account")) === token) await tokenStore.write("account", null);
    });
  }

  /** Holds the mutex over the request, since linking makes the server refuse the guest's token. */
  function signIn(requestToken: () => Promise<ApiSchemas["SignInResult"]>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isLinkedAccount(state.getState().account)) return;
      const { account, token } = await requestToken();
      void revokeUnusedToken(await tokenStore.read("account"));
      await store.enterAccount({ id: account.id, email: account.email }, token);
    });
  }

  async function deleteRemoteAccount(): Promise<void> {
    const isGuest = !isLinkedAccount(state.getState().account);
    try {
      await sendRequest((signal) => api.DELETE("/account", { signal }));
    } catch (error) {
      const code = getErrorCode(error);
      const isGone = code === "account_deleted" || (isGuest && code === "invalid_token");
      if (!isGone) throw error;
    }
  }

  api.use(createAuthMiddleware(() => state.getState().token, handleRefusal));
  if (!isLinkedAccount(state.getState().account)) {
    void revokeUnusedToken(await tokenStore.read("account"));
  }

  return {
    state,
    continueAsGuest: () =>
      mutex.runExclusive(async () => {
        if (!state.getState().account) await store.enterGuest();
      }),
    ensureToken: () =>
      mutex.runExclusive(async () => {
        if (state.getState().token) return;
        const { token } = await sendRequest((signal) => api.POST("/auth/guest", { signal }));
        await store.saveGuestToken(token);
      }),
    signInWithCode: (email, code) =>
      signIn(() =>
        sendRequest((signal) => api.POST("/auth/email/verify", { body: { email, code }, signal })),
      ),
    signInWithProvider: (body) =>
      signIn(() => sendRequest((signal) => api.POST("/auth/oauth", { body, signal }))),
    signOut: () =>
      mutex.runExclusive(async () => {
        const { account, token } = state.getState();
        if (!account || !isLinkedAccount(account)) return;
        await store.leaveAccount(account, null);
        void revokeUnusedToken(token);
      }),
    async deleteAccount() {
      const { account, token } = state.getState();
      if (token) await deleteRemoteAccount();
      if (account) await mutex.runExclusive(() => store.eraseAccount(account));
    },
  };
}
