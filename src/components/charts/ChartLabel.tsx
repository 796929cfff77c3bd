import { Text as SvgText } from "react-native-svg";

import { clampValue } from "@/src/domain/statistics";
import type { ColorName } from "@/src/theme/palette";
import { fonts, typography } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

/** An upper estimate for the caption font. */
const CHARACTER_WIDTH = 6.6;

type Props = {
  text: string;
  /** The label is centred on `x`, but stays between 0 and `chartWidth`. */
  x: number;
  y: number;
  chartWidth: number;
  color?: ColorName;
  isBold?: boolean;
};

export function ChartLabel({ text, x, y, chartWidth, color = "textMuted", isBold }: Props) {
  const { colors } = useTheme();
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
  return (
    <SvgText
      x={clampValue(x, halfWidth, chartWidth - halfWidth)}
      y={y}
      textAnchor="middle"
      fill={colors[color]}
      fontFamily={isBold ? fonts.bold : fonts.regular}
      fontSize={typography.caption.fontSize}
    >
      {text}
    </SvgText>
  );
}
