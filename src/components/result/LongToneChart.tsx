import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { formatNoteName } from "@/src/domain/music/notes";
import { SUSTAIN_BAND_CENTS, TRACE_VALUES_PER_SEC } from "@/src/domain/scoring/constants";
import { spacing, typography } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { formatPitchResult, formatSteadiness, VERDICT_COLORS } from "./noteLabels";
import { PitchTrace } from "./PitchTrace";
import { Statistic } from "./Statistic";

const LIMIT_CENTS = 50;
const CHART_HEIGHT = 150;
const AXIS_TEXT = {
  variant: "caption",
  color: "textMuted",
  align: "right",
  allowFontScaling: false,
} as const;

type Props = { note: NoteFeedback; pitchTrace: (number | null)[]; targetSec: number };

export function LongToneChart({ note, pitchTrace, targetSec }: Props) {
  const { colors } = useTheme();
  const heardSec = pitchTrace.filter((cents) => cents !== null).length / TRACE_VALUES_PER_SEC;
  const length = Math.max(pitchTrace.length, targetSec * TRACE_VALUES_PER_SEC);
  return (
    <Card>
      <Row isSpread>
        <Text role="heading" variant="strong">
          Your {formatNoteName(note.name)} over time
        </Text>
        <Text variant="small" color="textMuted">
          cents
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Pitch over time: ${formatPitchResult(note)} on average`}
      >
        <Row gap="sm">
          <View style={styles.axis}>
            <Text {...AXIS_TEXT}>sharp</Text>
            <View style={styles.bandEdges}>
              <Text {...AXIS_TEXT}>+{SUSTAIN_BAND_CENTS}</Text>
              <Text {...AXIS_TEXT}>−{SUSTAIN_BAND_CENTS}</Text>
            </View>
            <Text {...AXIS_TEXT}>flat</Text>
          </View>
          <View style={styles.plot}>
            <PitchTrace
              values={pitchTrace}
              length={length}
              limitCents={LIMIT_CENTS}
              bandCents={SUSTAIN_BAND_CENTS}
              height={CHART_HEIGHT}
              lineColor={colors[VERDICT_COLORS[note.verdict]]}
              bandColor={colors.inTuneSoft}
            />
          </View>
        </Row>
        <Text variant="caption" color="textMuted" align="right">
          {Math.floor(length / TRACE_VALUES_PER_SEC)} s
        </Text>
      </View>
      <Row isSpread style={[styles.statistics, { borderColor: colors.border }]}>
        <Statistic
          label="Average"
          value={formatPitchResult(note)}
          color={VERDICT_COLORS[note.verdict]}
        />
        <Statistic
          label="Held"
          value={`${Math.min(targetSec, Math.round(heardSec))} of ${targetSec} s`}
        />
        <Statistic label="Steadiness" value={formatSteadiness(note)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { height: CHART_HEIGHT, justifyContent: "space-between" },
  bandEdges: {
    height: (CHART_HEIGHT * SUSTAIN_BAND_CENTS) / LIMIT_CENTS + typography.caption.lineHeight,
    justifyContent: "space-between",
  },
  plot: { flex: 1 },
  statistics: { paddingTop: spacing.md, borderTopWidth: 1 },
});
