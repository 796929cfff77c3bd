import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsWide } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";

type Props = { wideGap?: number; children: ReactNode };

/** Stacks its children, or sets them side by side on a wide screen, without remounting them. */
export function Columns({ wideGap = spacing.md, children }: Props) {
  const isWide = useIsWide();
  return (
    <View style={isWide ? [styles.row, { gap: wideGap }] : styles.stack}>
      {Children.map(
        children,
        (child) => child && <View style={isWide && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
