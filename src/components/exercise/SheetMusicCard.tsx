import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ExerciseNotation } from "@/src/components/notation/ExerciseNotation";
import { PlaybackError } from "@/src/components/recording/PlaybackError";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { formatScaleName, type Exercise } from "@/src/domain/music/exercise";
import { getConcertName } from "@/src/domain/music/exerciseSettings";
import { formatTransposition } from "@/src/domain/music/instruments";
import { formatNoteName } from "@/src/domain/music/notes";
import { buildPerformancePlan } from "@/src/domain/music/performancePlan";
import { useBestScore } from "@/src/hooks/useAttempts";
import { useListen } from "@/src/hooks/useListen";
import { useProfile } from "@/src/hooks/useProfile";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";

type Props = { exercise: Exercise };

export function SheetMusicCard({ exercise }: Props) {
  const { a4Hz, transposition } = useProfile();
  const hasLargeText = useHasLargeText();
  const bestScore = useBestScore(exercise);
  const listen = useListen(useMemo(() => buildPerformancePlan(exercise, a4Hz), [exercise, a4Hz]));
  const details = [
    exercise.transposition !== transposition && formatTransposition(exercise.transposition),
    `Concert ${formatNoteName(getConcertName(exercise))}`,
    bestScore !== null && `best ${bestScore}`,
  ];
  return (
    <Card testID="sheet-music" style={styles.card}>
      <Row isSpread style={styles.heading}>
        <View style={[styles.titles, hasLargeText && styles.fullWidthTitles]}>
          <Text role="heading" variant="subheadline">
            {exercise.kind === "scale" ? formatScaleName(exercise) : formatNoteName(exercise.note)}
          </Text>
          <Text variant="small" color="textMuted">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <Button
          isCompact
          variant="secondary"
          label={listen.isPlaying ? "Stop" : "Listen"}
          icon={listen.isPlaying ? Square : Volume2}
          onPress={listen.toggle}
        />
      </Row>
      {listen.hasFailed && <PlaybackError />}
      <ExerciseNotation exercise={exercise} cursor={listen.cursor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.xs },
  titles: { flexGrow: 1, flexBasis: 130 },
  fullWidthTitles: { flexBasis: "100%" },
});
