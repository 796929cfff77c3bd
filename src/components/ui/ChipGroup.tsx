import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import type { SelectProps } from "./option";
import { RadioOption } from "./RadioOption";
import { Text } from "./Text";

type Props<Value> = SelectProps<Value> & {
  /** Makes a grid of equal chips. Without it, each chip is as wide as its label. */
  columnCount?: number;
};

export function ChipGroup<Value>({ label, options, value, onChange, columnCount }: Props<Value>) {
  const { colors } = useTheme();
  const cellStyle = columnCount
    ? ({ minWidth: `${Math.floor(1000 / columnCount) / 10}%` } as const)
    : null;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.accent : colors.surface;
        return (
          <RadioOption
            key={option.label}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={[styles.cell, cellStyle]}
          >
            <View style={[styles.chip, !columnCount && styles.paddedChip, { backgroundColor }]}>
              <Text variant="bodyBold" color={isSelected ? "onAccent" : "text"} align="center">
                {option.label}
              </Text>
            </View>
          </RadioOption>
        );
      })}
    </View>
  );
}

/** Half of the gap between chips. It is part of each chip's touch target. */
const CELL_PADDING = 3;

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  chip: { minHeight: 42, justifyContent: "center", padding: spacing.xs, borderRadius: radii.small },
  paddedChip: { paddingHorizontal: spacing.lg },
});
