import { Line } from "react-native-svg";

import { useTheme } from "@/src/theme/useTheme";

import { getBandCenter, type Plot } from "./geometry";

/** Inside the tooltip, so that the line joins it. */
const CURSOR_TOP = 20;

type Props = { index: number | null; count: number; plot: Plot };

/** A vertical line from the tooltip through the selected band. */
export function ChartCursor({ index, count, plot }: Props) {
  const { colors } = useTheme();
  if (index === null) return null;
  const x = getBandCenter(index, count, plot.width);
  return <Line x1={x} x2={x} y1={CURSOR_TOP} y2={plot.bottom} stroke={colors.text} />;
}
