import { StyleSheet } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { radii, sizes } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Icon, type IconSource } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  isFilled?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  background,
  size = sizes.touchTarget,
  isFilled,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon source={icon} color={color} size={size / 2} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
