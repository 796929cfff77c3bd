import { useQueryClient } from "@tanstack/react-query";

import { useBillingRequest } from "@/src/hooks/useBilling";
import { recheckEntitlement } from "@/src/hooks/useEntitlement";
import { useServices } from "@/src/hooks/useServices";

import { BILLING_MODES, useBillingMode } from "../billing.fake";
import { postDevRoute } from "../devRoutes";
import { DevAction } from "./DevAction";
import { ModeField } from "./ModeField";

type Props = { onDone: () => void };

export function PremiumSection({ onDone }: Props) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const billingRequest = useBillingRequest();
  const billingMode = useBillingMode((state) => state.mode);

  const buyPremium = () =>
    billingRequest.mutateAsync({ action: "purchase", productId: "premium_monthly" });

  async function expirePremium(): Promise<void> {
    await postDevRoute(api, "/dev/entitlement/expire");
    await recheckEntitlement(queryClient);
  }

  return (
    <>
      <ModeField
        label="Store"
        modes={BILLING_MODES}
        value={billingMode}
        onChange={(mode) => useBillingMode.setState({ mode })}
      />
      <DevAction label="Buy premium" run={buyPremium} onDone={onDone} />
      <DevAction label="Expire premium" run={expirePremium} onDone={onDone} />
    </>
  );
}
