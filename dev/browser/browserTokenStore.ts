import type { TokenStore } from "@/src/services/auth/tokenStore";

const TOKEN_KEY = "windway.token";

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) =>
    token === null ? localStorage.removeItem(TOKEN_KEY) : localStorage.setItem(TOKEN_KEY, token),
};
