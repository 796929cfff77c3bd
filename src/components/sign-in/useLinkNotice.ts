import { useEffect } from "react";

import { showToast } from "@/src/components/ui/Toast";
import { GUEST_ACCOUNT, isLinkedAccount } from "@/src/domain/account";
import { useServices } from "@/src/hooks/useServices";

/** Confirms a link from above the navigator, since linking replaces every screen. */
export function useLinkNotice(): void {
  const { auth } = useServices();
  useEffect(
    () =>
      auth.state.subscribe(({ account }, previous) => {
        if (previous.account?.id !== GUEST_ACCOUNT.id || !isLinkedAccount(account)) return;
        showToast({ message: "You're signed in. Your practice came with you." });
      }),
    [auth],
  );
}
