import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsShort } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import type { IconSource } from "./Icon";
import { IconBadge } from "./IconBadge";
import { StaffLines } from "./StaffLines";
import { Text } from "./Text";

type Props = {
  icon: IconSource;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, locked, offline or failed state. */
export function StatusView({ icon, title, message, children }: Props) {
  const { colors } = useTheme();
  const isShort = useIsShort();
  return (
    <View style={[styles.status, isShort && styles.shortStatus]}>
      {!isShort && (
        <View style={styles.art}>
          <StaffLines color={colors.accent} style={StyleSheet.absoluteFill} />
          <IconBadge icon={icon} size={72} />
        </View>
      )}
      <Text role="heading" variant="subheadline" align="center" style={styles.column}>
        {title}
      </Text>
      {message && (
        <Text color="textMuted" align="center" style={styles.column}>
          {message}
        </Text>
      )}
      {children && <View style={[styles.column, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, paddingVertical: spacing.xl },
  shortStatus: { paddingVertical: 0 },
  art: {
    height: 112,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.xs,
    marginBottom: spacing.md,
    marginHorizontal: -spacing.gutter,
  },
  column: { width: "100%", maxWidth: 340, alignSelf: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
