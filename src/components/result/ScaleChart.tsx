import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { ExerciseNotation } from "@/src/components/notation/ExerciseNotation";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { getTempoTrend, TEMPO_TREND_LABELS } from "@/src/domain/feedback/tempoTrend";
import type { Exercise } from "@/src/domain/music/exercise";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { NoteDetails } from "./NoteDetails";
import { VERDICT_COLORS } from "./noteLabels";
import { ScoredSystem, TIMING_ICONS } from "./ScoredSystem";

type Props = { exercise: Exercise; notes: NoteFeedback[] };

export function ScaleChart({ exercise, notes }: Props) {
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const noteColors = useMemo(
    () => notes.map((note) => colors[VERDICT_COLORS[note.verdict]]),
    [notes, colors],
  );
  const markedTimings = (["early", "late"] as const).filter((timing) =>
    notes.some((note) => note.timing === timing),
  );

  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.inset}>
        <Text role="heading" variant="strong">
          Note by note
        </Text>
        <Text variant="small" color="textMuted">
          cents · tap a note
        </Text>
      </Row>
      <ExerciseNotation
        exercise={exercise}
        noteColors={noteColors}
        spokenLabel="Result for each note"
        renderSystem={(system, staff) => (
          <>
            <ScoredSystem
              system={system}
              staff={staff}
              notes={notes}
              selectedIndex={selectedIndex}
              onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
            />
            {selectedIndex !== null &&
              system.notes.some(({ index }) => index === selectedIndex) && (
                <NoteDetails
                  note={notes[selectedIndex]}
                  noteCount={notes.length}
                  onSelect={setSelectedIndex}
                />
              )}
          </>
        )}
      />
      <Row isSpread style={[styles.inset, styles.footer, { borderColor: colors.border }]}>
        <Text variant="smallBold">{TEMPO_TREND_LABELS[getTempoTrend(notes)]}</Text>
        <Row gap="sm">
          {markedTimings.map((timing) => (
            <Row key={timing} gap="xs">
              <Icon source={TIMING_ICONS[timing]} size={14} color="accent" />
              <Text variant="small" color="textMuted">
                {timing}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md },
  inset: { marginHorizontal: spacing.xs },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
});
