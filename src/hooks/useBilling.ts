import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Entitlement } from "@/src/domain/entitlement";
import type { BillingPackage } from "@/src/services/billing/billing";

import { cancelEntitlementCheck, useStoreEntitlement } from "./useEntitlement";
import { useServices } from "./useServices";

export type BillingRequest = { action: "purchase"; productId: string } | { action: "restore" };

export function useBillingPackages(): UseQueryResult<BillingPackage[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["billingPackages"],
    queryFn: () => billing.getPackages(),
    staleTime: 0,
    refetchOnReconnect: true,
  });
}

/** Purchases or restores, and caches the entitlement that results. */
export function useBillingRequest(): UseMutationResult<Entitlement, Error, BillingRequest> {
  const { auth, billing } = useServices();
  const queryClient = useQueryClient();
  const storeEntitlement = useStoreEntitlement();
  return useMutation({
    mutationFn: async (request: BillingRequest) => {
      await auth.ensureToken();
      const entitlement = await (request.action === "purchase"
        ? billing.purchase(request.productId)
        : billing.restore());
      await cancelEntitlementCheck(queryClient);
      await storeEntitlement(entitlement);
      return entitlement;
    },
  });
}
