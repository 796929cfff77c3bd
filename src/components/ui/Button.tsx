import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { radii, sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", content: "onAccent" },
  secondary: { background: "accentSoft", content: "onAccentSoft" },
  plain: { background: null, content: "accent" },
  danger: { background: "dangerSoft", content: "danger" },
  plainDanger: { background: null, content: "danger" },
  heroPrimary: { background: "onHero", content: "hero" },
  heroSecondary: { background: "heroOverlay", content: "onHero" },
  heroPlain: { background: null, content: "onHero" },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** A compact button is a 44 dp pill. */
  isCompact?: boolean;
  icon?: IconSource;
  isLoading?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact,
  icon,
  isLoading,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon source={icon} color={content} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? "bodyBold" : "strong"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
