import { StyleSheet, View, type ViewProps } from "react-native";

import type { CoachMessage } from "@/src/domain/coach/messages";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = ViewProps & { author: CoachMessage["role"] };

export function Bubble({ author, ...props }: Props) {
  const { colors } = useTheme();
  const backgroundColor = author === "user" ? colors.hero : colors.surface;
  return <View {...props} style={[styles.bubble, styles[author], { backgroundColor }]} />;
}

const TAIL_RADIUS = 6;

const styles = StyleSheet.create({
  bubble: { gap: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: radii.card },
  user: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingVertical: 10,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  coach: {
    alignSelf: "flex-start",
    maxWidth: "94%",
    paddingVertical: spacing.lg,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
});
