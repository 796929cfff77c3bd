import Trophy from "lucide-react-native/icons/trophy";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { getSubScoreLabel, SUB_SCORES } from "@/src/domain/feedback/goal";
import { MAX_SCORE } from "@/src/domain/scoring/constants";
import type { AttemptResult } from "@/src/hooks/useAttempts";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { CountUp } from "./CountUp";

const RING_SIZE = 128;
const RING_STROKE_WIDTH = 11;

function describeChange(
  score: number,
  previousScore: number | null,
): { text: string; spoken: string } {
  if (previousScore === null) return { text: "First score", spoken: "your first at this exercise" };
  const change = score - previousScore;
  if (change === 0) return { text: "Same as last", spoken: "the same as last time" };
  const difference = `${Math.abs(change)} from ${previousScore}`;
  return change > 0
    ? { text: `+${difference}`, spoken: `up ${difference}` }
    : { text: `−${difference}`, spoken: `down ${difference}` };
}

type Props = AttemptResult & { isNew: boolean };

export function ScoreCard({ attempt, previousScore, previousBestScore, isNew }: Props) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { overall, exercise } = attempt;
  const change = describeChange(overall, previousScore);
  return (
    <Card>
      <View style={[styles.scores, hasLargeText && styles.stacked]}>
        <View
          accessible
          role="img"
          aria-label={`Overall score ${overall}, ${change.spoken}`}
          style={styles.ring}
        >
          <ProgressRing
            fraction={overall / MAX_SCORE}
            size={RING_SIZE}
            strokeWidth={RING_STROKE_WIDTH}
          >
            <CountUp value={overall} isAnimated={isNew} />
            <Text
              variant="captionBold"
              maxFontSizeMultiplier={1.2}
              color={overall > (previousScore ?? overall) ? "inTune" : "textMuted"}
              style={styles.change}
            >
              {change.text}
            </Text>
          </ProgressRing>
        </View>
        <View style={styles.subScores}>
          {SUB_SCORES.map((subScore) => {
            const label = getSubScoreLabel(subScore, exercise.kind);
            return (
              <View
                key={subScore}
                accessible
                role="img"
                aria-label={`${label} ${attempt[subScore]}`}
                style={styles.subScore}
              >
                <Row isSpread gap="xs">
                  <Text>{label}</Text>
                  <Text variant="strong">{attempt[subScore]}</Text>
                </Row>
                <ProgressBar fraction={attempt[subScore] / MAX_SCORE} />
              </View>
            );
          })}
        </View>
      </View>
      {previousBestScore !== null && overall > previousBestScore && (
        <Row gap="sm" style={[styles.best, { backgroundColor: colors.inTuneSoft }]}>
          <Icon source={Trophy} color="inTune" />
          <Text variant="bodyBold" color="inTune" style={styles.bestText}>
            Personal best! You beat {previousBestScore}.
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", gap: spacing.gutter },
  stacked: { flexDirection: "column" },
  ring: { alignSelf: "center" },
  change: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  subScores: { flexGrow: 1, flexShrink: 1, justifyContent: "center", gap: spacing.sm },
  subScore: { gap: 2 },
  best: { justifyContent: "center", padding: spacing.md, borderRadius: radii.small },
  bestText: { flexShrink: 1 },
});
