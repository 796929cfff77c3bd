import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { clampValue } from "@/src/domain/statistics";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { findBandIndex, getBandCenter } from "./geometry";

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export type ChartSelection = {
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
};

type Props = ChartSelection & {
  height: number;
  valueCount: number;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  describeValue: (index: number) => string;
  children: (width: number) => ReactNode;
};

/** Measures a chart and shows the value under the finger. Screen readers step through the values. */
export function ChartFrame(props: Props) {
  const { height, valueCount, summary, describeValue, selectedIndex, onSelect, children } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const currentIndex = selectedIndex ?? valueCount - 1;
  const fraction = getBandCenter(currentIndex, valueCount, 1);

  function selectTouched({ nativeEvent }: GestureResponderEvent): void {
    onSelect(findBandIndex(nativeEvent.locationX, valueCount, width));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={valueCount - 1}
      aria-valuenow={currentIndex}
      aria-valuetext={describeValue(currentIndex)}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === "increment" ? 1 : -1;
        onSelect(clampValue(currentIndex + step, 0, valueCount - 1));
      }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => width > 0}
      onResponderGrant={selectTouched}
      onResponderMove={selectTouched}
      // The touch turned out to be the start of a scroll.
      onResponderTerminate={() => onSelect(null)}
      style={{ height }}
    >
      <View aria-hidden style={styles.layer}>
        {width > 0 && children(width)}
        {selectedIndex !== null && (
          <View style={styles.tooltipTrack}>
            <View style={{ flex: fraction }} />
            <View style={[styles.tooltip, { backgroundColor: colors.text }]}>
              <Text variant="captionBold" color="background">
                {describeValue(selectedIndex)}
              </Text>
            </View>
            <View style={{ flex: 1 - fraction }} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Without pointer events on the children, locationX is relative to the frame.
  layer: { flex: 1, pointerEvents: "none" },
  tooltipTrack: { position: "absolute", top: 0, left: 0, right: 0, flexDirection: "row" },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
});
