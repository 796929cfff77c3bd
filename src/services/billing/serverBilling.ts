import type { Entitlement } from "@/src/domain/entitlement";
import { sendRequest, type ApiClient } from "@/src/services/api/client";

import type { Billing } from "./billing";

/** Reads and restores from the server. No store is wired, so it offers nothing to buy. */
export function createServerBilling(api: ApiClient): Billing {
  const getEntitlement = (): Promise<Entitlement> =>
    sendRequest((signal) => api.GET("/entitlement", { signal }));
  return {
    getPackages: () => Promise.resolve([]),
    purchase: (productId) => Promise.reject(new Error(`No store sells productId "${productId}"`)),
    restore: getEntitlement,
    getEntitlement,
  };
}
