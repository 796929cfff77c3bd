import type { Entitlement } from "@/src/domain/entitlement";

export type BillingPackage = {
  productId: string;
  period: "monthly" | "yearly";
  price: number;
  /** ISO 4217. */
  currencyCode: string;
};

/** The player closed the store's payment sheet. */
export class PurchaseCancelledError extends Error {}

/** Each entitlement that these methods return is the server's. */
export interface Billing {
  getPackages(): Promise<BillingPackage[]>;
  /** Rejects with `PurchaseCancelledError` when the player cancels. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
