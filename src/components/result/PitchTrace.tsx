import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Line, Path, Rect } from "react-native-svg";

const STROKE_WIDTH = 3;

type Props = {
  /** Cents at equal intervals, with null for a gap. */
  values: readonly (number | null)[];
  /** How many values span the width. */
  length: number;
  limitCents: number;
  bandCents: number;
  height: number;
  lineColor: string;
  bandColor: string;
};

/** Pitch over time, against a band around the target. Decorative: summarise it in text. */
export function PitchTrace({
  values,
  length,
  limitCents,
  bandCents,
  height,
  lineColor,
  bandColor,
}: Props) {
  const [width, setWidth] = useState(0);
  const getX = scaleLinear([0, length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const getY = scaleLinear([-limitCents, limitCents], [height - STROKE_WIDTH, STROKE_WIDTH]).clamp(
    true,
  );
  const path = line<number | null>(
    (_, index) => getX(index),
    (cents) => getY(cents ?? 0),
  )
    .defined((cents) => cents !== null)
    .curve(curveMonotoneX)(values);
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={{ position: "absolute" }}>
        <Rect
          y={getY(bandCents)}
          width={width}
          height={getY(-bandCents) - getY(bandCents)}
          rx={6}
          fill={bandColor}
        />
        <Line
          x2={width}
          y1={getY(0)}
          y2={getY(0)}
          stroke={lineColor}
          strokeOpacity={0.35}
          strokeDasharray="3 4"
        />
        {!!path && (
          <Path
            d={path}
            fill="none"
            stroke={lineColor}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
