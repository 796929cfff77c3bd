import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { videoColors } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { overline?: string; title: string; message?: string; children?: ReactNode };

/** A message in place of the picture, with its buttons. It scrolls when the picture is too small for it. */
export function StageOverlay({ overline, title, message, children }: Props) {
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: videoColors.background }]}
      contentContainerStyle={styles.content}
    >
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        {overline && (
          <Text variant="overline" color="onHero" align="center">
            {overline}
          </Text>
        )}
        <Text variant="section" color="onHero" align="center">
          {title}
        </Text>
        {message && (
          <Text variant="small" color="onHero" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

export function StageSpinner() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.spinnerFrame]}>
      <View style={[styles.spinner, { backgroundColor: videoColors.scrim }]}>
        <ActivityIndicator aria-label="Loading video" size="large" color={colors.onHero} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { gap: spacing.xs, maxWidth: "100%" },
  spinnerFrame: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  spinner: { padding: spacing.md, borderRadius: spacing.xxl },
});
