export interface TokenStore {
  read(): Promise<string | null>;
  /** Null removes the token. */
  write(token: string | null): Promise<void>;
}
