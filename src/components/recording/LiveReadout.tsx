import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { createReading, formatReading, isExpectedNote } from "@/src/domain/feedback/liveReading";
import type { Exercise } from "@/src/domain/music/exercise";
import { getTransposition } from "@/src/domain/music/instruments";
import { formatNoteName, getNoteName } from "@/src/domain/music/notes";
import type { PerformancePlan } from "@/src/domain/music/performancePlan";
import { BEATS_PER_BAR, listWrittenNotes } from "@/src/domain/music/phrase";
import { useRecordingState } from "@/src/services/audio/recorder";
import { spacing } from "@/src/theme/tokens";

import { BeatDots } from "./BeatDots";
import { LargeNoteName } from "./LargeNoteName";
import { LargeText } from "./LargeText";
import { Needle } from "./Needle";

type Props = { exercise: Exercise; plan: PerformancePlan };

function formatCountdown(remainingSec: number): string {
  return remainingSec > 0 ? `Hold for ${remainingSec} s` : "And release";
}

/** The count-in, then the note that is due with its needle. It renders with every buffer. */
export function LiveReadout({ exercise, plan }: Props) {
  const { beatIndex, noteIndex, heardMidi } = useRecordingState();
  const names = useMemo(() => listWrittenNotes(exercise), [exercise]);
  const reading = noteIndex === null || heardMidi === null ? null : createReading(heardMidi);
  const cents =
    reading && isExpectedNote(reading, plan.expectedMidi, noteIndex ?? 0) ? reading.cents : null;
  const isCountingIn = beatIndex !== null && beatIndex < 0;

  function getStatus(): string {
    if (noteIndex === null) return `Breathe, then start on ${formatNoteName(names[0])}`;
    if (cents !== null) return formatReading(cents);
    if (!reading) return "Listening";
    const writtenMidi =
      reading.nearestMidi - getTransposition(exercise.transposition).soundingOffset;
    return `We're hearing ${formatNoteName(getNoteName(writtenMidi))}`;
  }

  return (
    <View style={styles.readout}>
      <View>
        {isCountingIn ? (
          <LargeText text={String(beatIndex + BEATS_PER_BAR + 1)} />
        ) : (
          <LargeNoteName name={names[noteIndex ?? 0]} />
        )}
        <Text
          variant="section"
          color="onHero"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {getStatus()}
        </Text>
      </View>
      <Needle cents={cents} />
      <View style={styles.beat}>
        {exercise.kind === "longTone" && beatIndex !== null && beatIndex >= 0 ? (
          <Text variant="headline" color="onHero" align="center">
            {formatCountdown(exercise.durationSec - beatIndex * plan.beatDurationSec)}
          </Text>
        ) : (
          <BeatDots />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.xs },
  beat: { minHeight: 32, justifyContent: "center" },
});
