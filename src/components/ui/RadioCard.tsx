import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Touchable } from "./Touchable";

type Props = { isSelected: boolean; onPress: () => void; disabled?: boolean; children: ReactNode };

/** An option that needs more than a short label. Put it in a view with the `radiogroup` role. */
export function RadioCard({ isSelected, children, ...props }: Props) {
  const { colors } = useTheme();
  const cardColors = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.accent : colors.surface,
  };
  const dot = isSelected
    ? { borderColor: colors.accent, borderWidth: 7 }
    : { borderColor: colors.textMuted };
  return (
    <Touchable {...props} role="radio" aria-checked={isSelected} style={[styles.card, cardColors]}>
      <View style={[styles.dot, dot]} />
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  dot: { width: 22, height: 22, borderWidth: 1.5, borderRadius: radii.pill },
  content: { flex: 1, gap: 2 },
});
