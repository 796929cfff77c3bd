import Svg, { Line, Rect } from "react-native-svg";

import { IN_TUNE_CENTS } from "@/src/domain/feedback/intonation";
import { formatNoteName } from "@/src/domain/music/notes";
import {
  describeIntonationMap,
  describeMappedNote,
  type IntonationMap,
  type MappedNote,
} from "@/src/domain/progress/intonationMap";
import type { ColorName } from "@/src/theme/palette";
import { useTheme } from "@/src/theme/useTheme";

import { ChartCursor } from "./ChartCursor";
import { ChartFrame } from "./ChartFrame";
import { ChartLabel } from "./ChartLabel";
import { getBandCenter, layoutBars, listLabelIndexes } from "./geometry";
import { useChartSelection } from "./useChartSelection";

const HEIGHT = 188;
const PLOT = { top: 24, bottom: 144 };
/** Labels that would touch alternate between two lines. */
const LABEL_BASELINES = [170, 184];
const LABEL_WIDTH = 28;
const MIN_AXIS_CENTS = 20;

const VERDICT_COLORS: Record<MappedNote["verdict"], ColorName> = {
  sharp: "sharp",
  flat: "flat",
  inTune: "inTune",
  varied: "textMuted",
  unjudged: "textMuted",
};

type Props = { map: IntonationMap };

/** One bar per written note: up is sharp, and down is flat. */
export function IntonationChart({ map }: Props) {
  const { colors } = useTheme();
  const { notes } = map;
  const selection = useChartSelection(notes.map((note) => note.name));
  const cents = notes.map((note) => note.meanCents);
  const axisCents = Math.max(MIN_AXIS_CENTS, ...cents.map(Math.abs));

  function renderChart(width: number) {
    const plot = { ...PLOT, width };
    const { bars, getY } = layoutBars(cents, [-axisCents, axisCents], plot);
    const lineCount = width / notes.length < LABEL_WIDTH ? LABEL_BASELINES.length : 1;
    return (
      <Svg width={width} height={HEIGHT}>
        <Rect
          y={getY(IN_TUNE_CENTS)}
          width={width}
          height={getY(-IN_TUNE_CENTS) - getY(IN_TUNE_CENTS)}
          rx={6}
          fill={colors.inTuneSoft}
        />
        <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.inTune} strokeOpacity={0.35} />
        <ChartLabel text="↑ sharp" x={0} y={PLOT.top - 8} chartWidth={width} color="sharp" isBold />
        <ChartLabel
          text="↓ flat"
          x={0}
          y={PLOT.bottom + 8}
          chartWidth={width}
          color="flat"
          isBold
        />
        <ChartCursor index={selection.selectedIndex} count={notes.length} plot={plot} />
        {bars.map((bar, index) => (
          <Rect key={index} {...bar} fill={colors[VERDICT_COLORS[notes[index].verdict]]} />
        ))}
        {listLabelIndexes(notes.length, width, LABEL_WIDTH / lineCount).map((index, labelIndex) => (
          <ChartLabel
            key={index}
            text={formatNoteName(notes[index].name)}
            x={getBandCenter(index, notes.length, width)}
            y={LABEL_BASELINES[labelIndex % lineCount]}
            chartWidth={width}
          />
        ))}
      </Svg>
    );
  }

  return (
    <ChartFrame
      {...selection}
      height={HEIGHT}
      valueCount={notes.length}
      summary={describeIntonationMap(map)}
      describeValue={(index) =>
        `${formatNoteName(notes[index].name)} · ${describeMappedNote(notes[index])}`
      }
    >
      {renderChart}
    </ChartFrame>
  );
}
