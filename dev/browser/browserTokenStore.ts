import type { TokenKind, TokenStore } from "@/src/services/auth/tokenStore";

const getKey = (kind: TokenKind): string => `windway.${kind}Token`;

export const browserTokenStore: TokenStore = {
  read: async (kind) => localStorage.getItem(getKey(kind)),
  write: async (kind, token) =>
    token === null
      ? localStorage.removeItem(getKey(kind))
      : localStorage.setItem(getKey(kind), token),
};
