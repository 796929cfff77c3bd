import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";

import { getPremiumStatus, type Entitlement, type PremiumStatus } from "@/src/domain/entitlement";
import type { Timestamp } from "@/src/domain/records";
import { readEntitlement, writeEntitlement } from "@/src/services/billing/entitlementCache";

import { useAccountScope } from "./useAccount";
import { useServices } from "./useServices";

const CACHE_KEY = "entitlement";
const CHECK_KEY = "entitlementCheck";
const CACHE_READ_INTERVAL_MS = 60_000;
const CHECK_INTERVAL_MS = 30 * 60_000;

export type Premium = {
  isLoading: boolean;
  isPremium: boolean;
  status: PremiumStatus;
  expiresAt: Timestamp | null;
};

/** Reads the cached entitlement, so it answers offline. */
export function usePremium(): Premium {
  const scope = useAccountScope();
  const { clock } = useServices();
  const { data, isPending } = useQuery({
    queryKey: [CACHE_KEY, scope.accountId],
    queryFn: () => readEntitlement(scope, clock.getNow()),
    select: (cache) => ({ status: getPremiumStatus(cache), expiresAt: cache?.expiresAt ?? null }),
    refetchInterval: CACHE_READ_INTERVAL_MS,
    refetchOnWindowFocus: "always",
  });
  const { status = "free", expiresAt = null } = data ?? {};
  return { isLoading: isPending, isPremium: status === "active", status, expiresAt };
}

/** Returns a function that caches the server's answer. Null stands for a refusal. */
export function useStoreEntitlement(): (entitlement: Entitlement | null) => Promise<void> {
  const scope = useAccountScope();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (entitlement) => {
      await writeEntitlement(scope, entitlement, clock.getNow());
      await queryClient.invalidateQueries({ queryKey: [CACHE_KEY] });
    },
    [scope, clock, queryClient],
  );
}

export function recheckEntitlement(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [CHECK_KEY] });
}

/** Asks the server at start, on foreground, on reconnect and at intervals. Mounted once. */
export function useEntitlementCheck(): void {
  const { auth, billing } = useServices();
  const { accountId } = useAccountScope();
  const storeEntitlement = useStoreEntitlement();
  const canCheck = useStore(auth.state, ({ account, token }) => account !== null && token !== null);
  useQuery({
    queryKey: [CHECK_KEY, accountId],
    queryFn: async ({ signal }) => {
      const entitlement = await billing.getEntitlement();
      if (!signal.aborted) await storeEntitlement(entitlement);
      return entitlement;
    },
    enabled: canCheck,
    staleTime: 0,
    retry: 2,
    refetchOnReconnect: true,
    refetchInterval: CHECK_INTERVAL_MS,
  });
}

/** Drops the answer of a check in flight, which may predate a purchase. */
export function cancelEntitlementCheck(queryClient: QueryClient): Promise<void> {
  return queryClient.cancelQueries({ queryKey: [CHECK_KEY] });
}

/** Returns a function for a `premium_required` refusal: it locks premium, then asks the server. */
export function useLockPremium(): () => Promise<void> {
  const queryClient = useQueryClient();
  const storeEntitlement = useStoreEntitlement();
  return async () => {
    await storeEntitlement(null);
    void recheckEntitlement(queryClient);
  };
}
