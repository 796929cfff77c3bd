import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/ui/Badge";
import { Banner } from "@/src/components/ui/Banner";
import { Card } from "@/src/components/ui/Card";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { ROUND_LENGTH } from "@/src/domain/drills/round";
import { formatMinutes, getLoggedMinutes } from "@/src/domain/time";
import type { DrillRound } from "@/src/hooks/useDrillRound";
import { spacing } from "@/src/theme/tokens";

const GOOD_CORRECT_COUNT = 7;

function getHeadline(correctCount: number): string {
  if (correctCount === ROUND_LENGTH) return "A perfect round";
  return correctCount >= GOOD_CORRECT_COUNT ? "Well done" : "It gets easier each time";
}

type Props = { round: DrillRound };

export function RoundSummary({ round: { answers, save } }: Props) {
  const mistakes = answers.filter(({ isCorrect }) => !isCorrect);
  const correctCount = answers.length - mistakes.length;
  const previousBest = save.data ?? null;
  return (
    <>
      <Card style={styles.score}>
        <ProgressRing fraction={correctCount / ROUND_LENGTH} size={148} strokeWidth={12}>
          <Text variant="display">{correctCount}</Text>
          <Text variant="small" color="textMuted">
            of {ROUND_LENGTH}
          </Text>
        </ProgressRing>
        <Text role="heading" variant="headline" align="center">
          {getHeadline(correctCount)}
        </Text>
        {previousBest !== null && correctCount > previousBest && (
          <Badge variant="positive" label="New personal best" />
        )}
        {save.isSuccess && (
          <Text color="textMuted" align="center">
            {formatMinutes(getLoggedMinutes(save.variables.durationSec))} added to your practice
            log.
          </Text>
        )}
      </Card>
      {save.isError && (
        <Banner
          variant="error"
          message="Couldn't save this round."
          action={{ label: "Try again", onPress: () => save.mutate(save.variables) }}
        />
      )}
      {mistakes.length > 0 && (
        <Card>
          <Text variant="overline" color="textMuted">
            Worth another look
          </Text>
          <View style={styles.mistakes}>
            {mistakes.map(({ explanation }, index) => (
              <Text key={index}>{explanation}</Text>
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: "center", paddingVertical: spacing.xl },
  mistakes: { gap: spacing.md },
});
