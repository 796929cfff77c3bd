import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import type { SelectProps } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = SelectProps<Value> & { style?: StyleProp<ViewStyle> };

export function SegmentedControl<Value>({ label, options, value, onChange, style }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.spokenLabel}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <Text variant="smallBold" color={isSelected ? "text" : "textMuted"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: TRACK_PADDING,
    borderRadius: radii.small + TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
});
