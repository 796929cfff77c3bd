import { daysInWeek } from "date-fns/constants";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Line, Rect } from "react-native-svg";

import { describeDailySeries, type DayMinutes } from "@/src/domain/progress/dailyMinutes";
import { formatDate, formatDay } from "@/src/domain/progress/dates";
import { formatMinutes } from "@/src/domain/time";
import { useTheme } from "@/src/theme/useTheme";

import { ChartCursor } from "./ChartCursor";
import { ChartFrame } from "./ChartFrame";
import { ChartLabel } from "./ChartLabel";
import { getBandCenter, layoutBars, listLabelIndexes } from "./geometry";
import { useChartSelection } from "./useChartSelection";
import { useGrowthStyle } from "./useGrowthStyle";

const HEIGHT = 156;
const PLOT = { top: 28, bottom: 134 };
const LABEL_BASELINE = 152;
const WEEKDAY_LABELS = { pattern: "EEE", width: 1 };
const DATE_LABELS = { pattern: "d MMM", width: 72 };
export const TARGET_DASHES = "3 4";

/** `days` ends today. */
type Props = { days: DayMinutes[]; targetMin: number };

export function MinutesChart({ days, targetMin }: Props) {
  const { colors } = useTheme();
  const selection = useChartSelection(days.map((day) => day.date));
  const growthStyle = useGrowthStyle();
  const today = days[days.length - 1].date;
  const labels = days.length <= daysInWeek ? WEEKDAY_LABELS : DATE_LABELS;

  function getBarColor(minutes: number): string {
    if (minutes === 0) return colors.surfaceMuted;
    return minutes >= targetMin ? colors.accent : colors.accentMuted;
  }

  function renderChart(width: number) {
    const plot = { ...PLOT, width };
    const minutes = days.map((day) => day.minutes);
    const { bars, getY } = layoutBars(minutes, [targetMin], plot);
    return (
      <>
        <Svg width={width} height={HEIGHT}>
          <Line
            x2={width}
            y1={getY(targetMin)}
            y2={getY(targetMin)}
            stroke={colors.textMuted}
            strokeDasharray={TARGET_DASHES}
          />
          <ChartCursor index={selection.selectedIndex} count={days.length} plot={plot} />
          {listLabelIndexes(days.length, width, labels.width).map((index) => (
            <ChartLabel
              key={index}
              text={formatDate(days[index].date, labels.pattern)}
              x={getBandCenter(index, days.length, width)}
              y={LABEL_BASELINE}
              chartWidth={width}
              isBold={days[index].date === today}
            />
          ))}
        </Svg>
        <Animated.View style={[styles.bars, growthStyle]}>
          <Svg width={width} height={PLOT.bottom}>
            {bars.map((bar, index) => (
              <Rect key={index} {...bar} fill={getBarColor(minutes[index])} />
            ))}
          </Svg>
        </Animated.View>
      </>
    );
  }

  return (
    <ChartFrame
      {...selection}
      height={HEIGHT}
      valueCount={days.length}
      summary={describeDailySeries(days, targetMin)}
      describeValue={(index) =>
        `${formatDay(days[index].date, today)} · ${formatMinutes(days[index].minutes)}`
      }
    >
      {renderChart}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  bars: { position: "absolute", top: 0, left: 0, transformOrigin: "bottom" },
});
