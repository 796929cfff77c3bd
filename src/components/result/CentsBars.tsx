import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Line, Rect } from "react-native-svg";

import { useGrowthStyle } from "@/src/components/charts/useGrowthStyle";
import { Text } from "@/src/components/ui/Text";
import { IN_TUNE_CENTS } from "@/src/domain/feedback/intonation";
import { useTheme } from "@/src/theme/useTheme";

import { LABEL_HEIGHT, LABEL_WIDTH, MAX_BAR_HEIGHT, type NoteBar } from "./barLayout";
import { VERDICT_COLORS } from "./noteLabels";

const BASELINE_Y = MAX_BAR_HEIGHT + LABEL_HEIGHT;
const HEIGHT = 2 * BASELINE_Y;
const BAR_WIDTH = 12;

type Props = { bars: NoteBar[]; width: number; limitCents: number; hasAxisLabels: boolean };

export function CentsBars({ bars, width, limitCents, hasAxisLabels }: Props) {
  const { colors } = useTheme();
  const growthStyle = useGrowthStyle();
  const bandHeight = (2 * IN_TUNE_CENTS * MAX_BAR_HEIGHT) / limitCents;
  const labelProps = { allowFontScaling: false, numberOfLines: 1 };
  return (
    <View aria-hidden style={styles.chart}>
      <Animated.View style={[styles.layer, growthStyle]}>
        <Svg width={width} height={HEIGHT}>
          <Rect
            y={BASELINE_Y - bandHeight / 2}
            width={width}
            height={bandHeight}
            rx={5}
            fill={colors.inTune}
            fillOpacity={0.14}
          />
          <Line
            x2={width}
            y1={BASELINE_Y}
            y2={BASELINE_Y}
            stroke={colors.inTune}
            strokeOpacity={0.4}
          />
          {bars.map(({ note, x, top, height }) => (
            <Rect
              key={note.index}
              x={x - BAR_WIDTH / 2}
              y={BASELINE_Y + top}
              width={BAR_WIDTH}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={colors[VERDICT_COLORS[note.verdict]]}
            />
          ))}
        </Svg>
      </Animated.View>
      {hasAxisLabels && (
        <View style={styles.axis}>
          {["sharp", "flat"].map((label) => (
            <Text {...labelProps} key={label} variant="caption" color="textMuted">
              {label}
            </Text>
          ))}
        </View>
      )}
      {bars.map(
        ({ note, x, label }) =>
          label && (
            <Text
              {...labelProps}
              key={note.index}
              variant="captionBold"
              align="center"
              color={VERDICT_COLORS[note.verdict]}
              style={[styles.label, { left: x - LABEL_WIDTH / 2, top: BASELINE_Y + label.top }]}
            >
              {label.text}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, pointerEvents: "none" },
  layer: { position: "absolute" },
  axis: { flex: 1, justifyContent: "space-between", padding: 4, paddingVertical: 10 },
  label: { position: "absolute", width: LABEL_WIDTH, fontSize: 11, lineHeight: LABEL_HEIGHT },
});
