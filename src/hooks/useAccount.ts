import { useMemo } from "react";
import { useStore } from "zustand";

import { GUEST_ACCOUNT, type Account } from "@/src/services/auth/authService";
import type { AccountScope } from "@/src/storage/database";

import { useServices } from "./useServices";

/** Null until the player has signed in or continued as a guest. */
export function useAccount(): Account | null {
  return useStore(useServices().auth.state, (state) => state.account);
}

export function useAccountScope(): AccountScope {
  const { database } = useServices();
  const accountId = (useAccount() ?? GUEST_ACCOUNT).id;
  return useMemo(() => ({ database, accountId }), [database, accountId]);
}
