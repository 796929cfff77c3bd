import Check from "lucide-react-native/icons/check";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { listScoringNotices } from "@/src/domain/feedback/diagnosis";
import { buildGoal } from "@/src/domain/feedback/goal";
import { listNoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { formatDate } from "@/src/domain/progress/dates";
import type { AttemptResult } from "@/src/hooks/useAttempts";
import { useIsWide } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";

import { GoalCard } from "./GoalCard";
import { LongToneChart } from "./LongToneChart";
import { RecordingPlayer } from "./RecordingPlayer";
import { ScaleChart } from "./ScaleChart";
import { ScoreCard } from "./ScoreCard";

type Props = { result: AttemptResult; isNew: boolean };

export function ResultDetails({ result, isNew }: Props) {
  const isWide = useIsWide();
  const { attempt } = result;
  const { exercise } = attempt;
  const notes = useMemo(() => listNoteFeedback(attempt), [attempt]);
  const savedText = isNew
    ? "Saved to your practice log"
    : `Saved ${formatDate(attempt.recordedAt, "d MMM yyyy, HH:mm")}`;
  return (
    <View style={[styles.column, isWide && styles.columns]}>
      <View style={[styles.column, isWide && styles.half]}>
        <ScoreCard {...result} isNew={isNew} />
        <Row gap="xs" style={styles.saved}>
          <Icon source={Check} color="inTune" size={16} />
          <Text variant="small" color="textMuted" style={styles.savedText}>
            {savedText} · A = {attempt.a4Hz} Hz
          </Text>
        </Row>
        {listScoringNotices(attempt).map((notice) => (
          <Banner key={notice} message={notice} />
        ))}
        <GoalCard goal={buildGoal(attempt)} exercise={exercise} />
      </View>
      <View style={[styles.column, isWide && styles.half]}>
        {exercise.kind === "scale" ? (
          <ScaleChart exercise={exercise} notes={notes} />
        ) : (
          notes.length > 0 && (
            <LongToneChart
              note={notes[0]}
              pitchTrace={attempt.pitchTrace ?? []}
              targetSec={exercise.durationSec}
            />
          )
        )}
        <RecordingPlayer audioPath={attempt.audioPath} durationSec={attempt.durationSec} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  columns: { flexDirection: "row", gap: spacing.gutter },
  half: { flex: 1 },
  saved: { justifyContent: "center", marginVertical: -spacing.xs },
  savedText: { flexShrink: 1 },
});
