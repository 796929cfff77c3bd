import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/src/theme/tokens";

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  isSpread?: boolean;
};

export function Row({ gap = "md", isSpread, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[styles.row, { columnGap: spacing[gap] }, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between", flexWrap: "wrap", rowGap: spacing.xs },
});
