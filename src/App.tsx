import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AccountRoot } from "@/src/components/app/AccountRoot";
import { ErrorBoundary } from "@/src/components/app/ErrorBoundary";
import { ServicesProvider } from "@/src/components/app/ServicesProvider";
import { createQueryClient } from "@/src/hooks/queryClient";
import type { Adapters } from "@/src/services/appServices";
import { ThemeProvider } from "@/src/theme/useTheme";

// AccountRoot or ErrorBoundary hides the splash screen when there is something to show.
void preventAutoHideAsync();

type Props = {
  adapters: Adapters;
  /** Drawn above the screens, inside every provider. */
  children?: ReactNode;
};

export function App({ adapters, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary>
              <ServicesProvider adapters={adapters}>
                <AccountRoot>{children}</AccountRoot>
              </ServicesProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
