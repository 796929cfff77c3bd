import Svg, { Circle, Path } from "react-native-svg";

import { formatDate } from "@/src/domain/progress/dates";
import { describeScoreTrend, type ScoreTrend } from "@/src/domain/progress/scoreTrends";
import { useTheme } from "@/src/theme/useTheme";

import { ChartCursor } from "./ChartCursor";
import { ChartFrame, type ChartSelection } from "./ChartFrame";
import { ChartLabel } from "./ChartLabel";
import { findTopNear, layoutLine } from "./geometry";

const HEIGHT = 140;
const PLOT = { top: 32, bottom: HEIGHT };
const DOT_RADIUS = 4;
/** With less room than this for each point, only the selected one gets a dot. */
const MIN_DOT_SPACING = 14;
const LABEL_OFFSET = 11;
const LABEL_HALF_WIDTH = 16;

type Props = ChartSelection & { trend: ScoreTrend };

export function TrendChart({ trend, ...selection }: Props) {
  const { colors } = useTheme();
  const { selectedIndex } = selection;
  const scores = trend.points.map((point) => point.overall);
  const endIndexes = scores.length > 1 ? [0, scores.length - 1] : [0];

  function renderChart(width: number) {
    const plot = { ...PLOT, width };
    const { points, linePath, areaPath } = layoutLine(scores, plot);
    const hasDots = width / points.length >= MIN_DOT_SPACING;
    return (
      <Svg width={width} height={HEIGHT}>
        <Path d={areaPath} fill={colors.accentSoft} />
        <ChartCursor index={selectedIndex} count={points.length} plot={plot} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={hasDots ? 3 : 1.5}
          strokeLinejoin="round"
        />
        {points.map(
          ([x, y], index) =>
            (hasDots || index === selectedIndex) && (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={DOT_RADIUS}
                fill={index === selectedIndex ? colors.accent : colors.surface}
                stroke={colors.accent}
                strokeWidth={2.5}
              />
            ),
        )}
        {selectedIndex === null &&
          endIndexes.map((index) => (
            <ChartLabel
              key={index}
              text={String(scores[index])}
              x={points[index][0]}
              y={findTopNear(points, points[index][0], LABEL_HALF_WIDTH) - LABEL_OFFSET}
              chartWidth={width}
              color="onAccentSoft"
              isBold
            />
          ))}
      </Svg>
    );
  }

  return (
    <ChartFrame
      {...selection}
      height={HEIGHT}
      valueCount={scores.length}
      summary={describeScoreTrend(trend)}
      describeValue={(index) =>
        `${formatDate(trend.points[index].recordedAt, "EEE d MMM")} · scored ${scores[index]}`
      }
    >
      {renderChart}
    </ChartFrame>
  );
}
