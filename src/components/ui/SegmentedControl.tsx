import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import type { SelectProps } from "./option";
import { RadioOption } from "./RadioOption";
import { Text } from "./Text";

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
          <RadioOption
            key={option.label}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <Text variant="smallBold" color={isSelected ? "text" : "textMuted"} align="center">
              {option.label}
            </Text>
          </RadioOption>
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
