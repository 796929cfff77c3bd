import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import { hideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { ErrorBoundary as Boundary, type FallbackProps } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ErrorView } from "@/src/components/ui/ErrorView";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { children: ReactNode };

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.fallback, { backgroundColor: colors.background }]}>
      <ErrorView
        title="Something went wrong"
        message="Your practice history is safe. Try again, or close and reopen Windway."
        onRetry={() => resetErrorBoundary()}
      />
    </SafeAreaView>
  );
}

export function ErrorBoundary({ children }: Props) {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <Boundary FallbackComponent={ErrorFallback} onError={() => void hideAsync()} onReset={reset}>
      {children}
    </Boundary>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, paddingHorizontal: spacing.gutter },
});
