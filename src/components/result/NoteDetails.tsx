import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { formatNoteName } from "@/src/domain/music/notes";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import {
  formatPitchResult,
  formatSteadiness,
  formatTimingResult,
  VERDICT_COLORS,
} from "./noteLabels";
import { Statistic } from "./Statistic";

type Props = { note: NoteFeedback; noteCount: number; onSelect: (index: number) => void };

/** Its arrows reach every note with a full-size target, however narrow the columns are. */
export function NoteDetails({ note, noteCount, onSelect }: Props) {
  const { colors } = useTheme();
  return (
    <View
      testID="note-details"
      aria-live="polite"
      style={[styles.details, { backgroundColor: colors.background }]}
    >
      <Row gap="sm">
        <Text variant="subheadline">{formatNoteName(note.name)}</Text>
        <Text variant="small" color="textMuted" style={styles.position}>
          note {note.index + 1} of {noteCount}
        </Text>
        <View style={styles.arrows}>
          <IconButton
            icon={ChevronLeft}
            label="Previous note"
            color="accent"
            disabled={note.index === 0}
            onPress={() => onSelect(note.index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next note"
            color="accent"
            disabled={note.index === noteCount - 1}
            onPress={() => onSelect(note.index + 1)}
          />
        </View>
      </Row>
      <Row isSpread gap="sm">
        <Statistic
          label="Pitch"
          value={formatPitchResult(note)}
          color={VERDICT_COLORS[note.verdict]}
        />
        <Statistic label="Timing" value={formatTimingResult(note)} />
        <Statistic label="Steadiness" value={formatSteadiness(note)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingTop: 0,
    borderRadius: radii.control,
  },
  position: { flex: 1 },
  arrows: { flexDirection: "row", marginRight: -spacing.md },
});
