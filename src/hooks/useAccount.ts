import { useMemo } from "react";
import { useStore } from "zustand";

import { GUEST_ACCOUNT, isLinkedAccount, type Account } from "@/src/domain/account";
import type { AccountScope } from "@/src/storage/database";

import { useServices } from "./useServices";

/** Null until the player has signed in or continued as a guest. */
export function useAccount(): Account | null {
  return useStore(useServices().auth.state, (state) => state.account);
}

/** False for a guest. */
export function useIsLinked(): boolean {
  return isLinkedAccount(useAccount());
}

export function useAccountScope(): AccountScope {
  const { database } = useServices();
  const accountId = (useAccount() ?? GUEST_ACCOUNT).id;
  return useMemo(() => ({ database, accountId }), [database, accountId]);
}
