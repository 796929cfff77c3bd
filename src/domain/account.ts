/** The owner of local rows. `email` is null for a guest, and for a provider that shared none. */
export type Account = { id: string; email: string | null };

export const GUEST_ACCOUNT: Account = { id: "guest", email: null };

export function isLinkedAccount(account: Account | null): boolean {
  return account !== null && account.id !== GUEST_ACCOUNT.id;
}
