/** A guest's anonymous token is kept apart from a signed-in account's. */
export type TokenKind = "guest" | "account";

export interface TokenStore {
  read(kind: TokenKind): Promise<string | null>;
  /** Null removes the token. */
  write(kind: TokenKind, token: string | null): Promise<void>;
}
