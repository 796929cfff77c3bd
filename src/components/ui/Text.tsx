import { Text as NativeText, type TextProps } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { typography } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

/** Large type needs less enlarging than body text does. */
const LARGE_FONT_SIZE = 26;
const MAX_LARGE_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

export function Text({ variant = "body", color = "text", align, style, ...props }: Props) {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
