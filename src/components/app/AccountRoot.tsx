import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { ToastHost } from "@/src/components/ui/Toast";
import { useAccount } from "@/src/hooks/useAccount";
import { useEntitlementCheck, usePremium } from "@/src/hooks/useEntitlement";
import { ProfileContext, useProfileQuery } from "@/src/hooks/useProfile";
import { RootNavigator } from "@/src/navigation/RootNavigator";
import { ThemeProvider } from "@/src/theme/useTheme";

type Props = { children: ReactNode };

/** Chooses the stage of the app from the account and its profile. */
export function AccountRoot({ children }: Props) {
  const account = useAccount();
  const { data: profile = null, isPending } = useProfileQuery();
  const premium = usePremium();
  const isLoading = isPending || premium.isLoading;
  useEntitlementCheck();

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  const signedInStage = profile ? "main" : "setup";
  const stage = account ? signedInStage : "welcome";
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
