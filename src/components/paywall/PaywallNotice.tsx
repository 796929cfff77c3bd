import { Banner } from "@/src/components/ui/Banner";
import type { useBillingRequest } from "@/src/hooks/useBilling";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { usePremium } from "@/src/hooks/useEntitlement";
import { PurchaseCancelledError } from "@/src/services/billing/billing";

const FAILURE_MESSAGES = {
  purchase:
    "The purchase didn't finish. Try again, or choose Restore purchase if you were charged.",
  restore: "Couldn't restore your purchase. Please try again in a moment.",
};

type Props = { request: ReturnType<typeof useBillingRequest> };

/** Explains the outcome of the last request, or else why premium is locked. */
export function PaywallNotice({ request }: Props) {
  const isOnline = useIsOnline();
  const { status } = usePremium();

  if (request.error instanceof PurchaseCancelledError) {
    return <Banner message="Purchase cancelled. You haven't been charged." />;
  }
  if (request.isError) {
    return <Banner variant="error" message={FAILURE_MESSAGES[request.variables.action]} />;
  }
  if (request.isSuccess && !request.data.active) {
    return <Banner message="We couldn't find an active subscription for this account." />;
  }
  if (status === "unverified") {
    return (
      <Banner
        variant="offline"
        message="We haven't been able to check your subscription for a while. Go online and Premium unlocks again."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner variant="offline" message="You're offline. Connect to start or restore Premium." />
    );
  }
  return status === "expired" ? (
    <Banner message="Your Premium has ended. Your scores and practice log are still here." />
  ) : null;
}
