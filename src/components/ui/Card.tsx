import { StyleSheet, View, type ViewProps } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Touchable } from "./Touchable";

type Props = ViewProps & {
  background?: ColorName;
  /** For a card of rows, which bring their own padding. */
  isFlush?: boolean;
  onPress?: () => void;
};

export function Card({ background = "surface", isFlush, onPress, style, ...props }: Props) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    { backgroundColor: colors[background] },
    style,
  ];
  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
});
