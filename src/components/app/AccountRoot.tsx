import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useLinkNotice } from "@/src/components/sign-in/useLinkNotice";
import { ToastHost } from "@/src/components/ui/Toast";
import { isLinkedAccount } from "@/src/domain/account";
import { useAccount } from "@/src/hooks/useAccount";
import { useAccountCacheReset } from "@/src/hooks/useAuth";
import { useEntitlementCheck, usePremium } from "@/src/hooks/useEntitlement";
import { ProfileContext, useProfileQuery } from "@/src/hooks/useProfile";
import { useAutomaticSync, useSyncSummary } from "@/src/hooks/useSync";
import { RootNavigator, type Stage } from "@/src/navigation/RootNavigator";
import { ThemeProvider } from "@/src/theme/useTheme";

type Props = { children: ReactNode };

/** Chooses the stage of the app from the account and its profile. */
export function AccountRoot({ children }: Props) {
  const account = useAccount();
  const { data: profile = null, isPending } = useProfileQuery();
  const { data: syncSummary } = useSyncSummary();
  const premium = usePremium();
  const isLoading = isPending || premium.isLoading;
  useEntitlementCheck();
  useAccountCacheReset();
  useAutomaticSync();
  useLinkNotice();

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  function getStage(): Stage {
    if (!account) return "welcome";
    if (profile) return "main";
    // Only a complete sync can tell a new account from a returning player on a new phone.
    return isLinkedAccount(account) && !syncSummary?.isNewAccount ? "restore" : "setup";
  }

  if (isLoading) return null;
  const stage = getStage();
  return (
    <ProfileContext value={profile}>
      <ThemeProvider instrument={account ? profile?.instrument : undefined}>
        {/* The key discards the screens and history of the previous account or stage. */}
        <RootNavigator key={`${stage}:${account?.id}`} stage={stage} />
        <ToastHost />
        {children}
      </ThemeProvider>
    </ProfileContext>
  );
}
