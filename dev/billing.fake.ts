import { create } from "zustand";

import type { Entitlement } from "@/src/domain/entitlement";
import type { ApiClient } from "@/src/services/api/client";
import {
  PurchaseCancelledError,
  type Billing,
  type BillingPackage,
} from "@/src/services/billing/billing";
import { createServerBilling } from "@/src/services/billing/serverBilling";

import { postDevRoute } from "./devRoutes";

export const BILLING_MODES = ["succeed", "cancel", "fail", "slow", "noStore"] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const useBillingMode = create<{ mode: BillingMode }>(() => ({ mode: "succeed" }));

const SLOW_DELAY_MS = 5000;
const PACKAGES: BillingPackage[] = [
  { productId: "premium_yearly", period: "yearly", price: 79.99, currencyCode: "USD" },
  { productId: "premium_monthly", period: "monthly", price: 9.99, currencyCode: "USD" },
];

async function simulateStore(): Promise<void> {
  const { mode } = useBillingMode.getState();
  if (mode === "fail") throw new Error('The fake store is in mode "fail"');
  if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

/** Buys through the route that only the server's dev entry mounts. */
export function createFakeBilling(api: ApiClient): Billing {
  const serverBilling = createServerBilling(api);
  return {
    getEntitlement: serverBilling.getEntitlement,
    getPackages: async () => (useBillingMode.getState().mode === "noStore" ? [] : PACKAGES),
    async purchase(productId) {
      await simulateStore();
      if (useBillingMode.getState().mode === "cancel") throw new PurchaseCancelledError();
      return postDevRoute<Entitlement>(api, "/dev/purchase", { productId });
    },
    async restore() {
      await simulateStore();
      return serverBilling.restore();
    },
  };
}
