import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { ListRow } from "@/src/components/ui/ListRow";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { formatExerciseSettings, formatExerciseTitle } from "@/src/domain/music/exercise";
import { formatDate } from "@/src/domain/progress/dates";
import { MAX_SCORE } from "@/src/domain/scoring/constants";
import { useRecentAttempts } from "@/src/hooks/useAttempts";
import { spacing } from "@/src/theme/tokens";

const INITIAL_ATTEMPT_COUNT = 3;
const PAGE_ATTEMPT_COUNT = 20;

/** Shows nothing until there is a score. */
export function RecentScores() {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ATTEMPT_COUNT);
  // The extra row indicates that there is another page.
  const { data: attempts = [] } = useRecentAttempts(visibleCount + 1);
  if (attempts.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="section" style={styles.heading}>
        Recent takes
      </Text>
      <Card isFlush>
        {attempts.slice(0, visibleCount).map(({ id, exercise, overall, recordedAt }) => (
          <ListRow
            key={id}
            title={formatExerciseTitle(exercise)}
            subtitle={`${formatDate(recordedAt, "d MMM")} · ${exercise.kind === "scale" ? `${exercise.tempo} BPM` : formatExerciseSettings(exercise)}`}
            aria-label={`${formatExerciseTitle(exercise)}, scored ${overall} on ${formatDate(recordedAt, "d MMMM")}`}
            leading={
              <ProgressRing fraction={overall / MAX_SCORE} size={42} strokeWidth={4}>
                <Text variant="smallBold" allowFontScaling={false}>
                  {overall}
                </Text>
              </ProgressRing>
            }
            onPress={() => navigation.navigate("Result", { attemptId: id })}
          />
        ))}
      </Card>
      {attempts.length > visibleCount && (
        <Button
          label="Show earlier takes"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_ATTEMPT_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
