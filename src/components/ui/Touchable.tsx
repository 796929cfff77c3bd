import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { sizes } from "@/src/theme/tokens";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = "button", style, disabled, ...props }: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
