import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LargeNoteName } from "@/src/components/recording/LargeNoteName";
import { LargeText } from "@/src/components/recording/LargeText";
import { Needle } from "@/src/components/recording/Needle";
import { PitchTrace } from "@/src/components/result/PitchTrace";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { IN_TUNE_CENTS } from "@/src/domain/feedback/intonation";
import { buildTunerTrace, createReading, formatReading } from "@/src/domain/feedback/liveReading";
import { formatNoteName, getNoteName } from "@/src/domain/music/notes";
import { convertMidiToHz } from "@/src/domain/music/pitch";
import { TUNER_HISTORY_LENGTH, useTunerState } from "@/src/services/audio/tuner";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

/** The last reading stays for about a second, so that it does not flicker between notes. */
const HELD_READING_COUNT = 10;
const TRACE_LIMIT_CENTS = 50;
const TRACE_HEIGHT = 96;
const MIN_WINDOW_HEIGHT_FOR_TRACE = 700;

type Props = {
  soundingOffset: number;
  a4Hz: number;
  /** Sounding pitch of the reference tone while it plays, which replaces the reading. */
  referenceMidi: number | null;
};

/** Renders with every buffer. */
export function TunerReadout({ soundingOffset, a4Hz, referenceMidi }: Props) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const readings = useTunerState((state) => state.readings);
  const midi =
    referenceMidi ??
    readings
      .slice(-HELD_READING_COUNT)
      .filter((value) => value !== null)
      .pop();
  const reading = midi === undefined ? null : createReading(midi);
  const cents = referenceMidi === null && reading ? reading.cents : null;
  const idleStatus = referenceMidi === null ? "Play a note" : "Match this tone";

  return (
    <View style={styles.readout}>
      <View>
        {reading ? (
          <LargeNoteName name={getNoteName(reading.nearestMidi - soundingOffset)} />
        ) : (
          <LargeText text="–" spokenLabel="No note" />
        )}
        <Text variant="section" color="onHero" align="center">
          {cents === null ? idleStatus : formatReading(cents)}
        </Text>
        <Text variant="small" color="onHero" align="center">
          {midi === undefined
            ? "Notes are named as you read them"
            : `Concert ${formatNoteName(getNoteName(Math.round(midi)))} · ${convertMidiToHz(midi, a4Hz).toFixed(1)} Hz`}
        </Text>
      </View>
      <Needle cents={cents} />
      {height >= MIN_WINDOW_HEIGHT_FOR_TRACE && (
        <Card background="heroOverlay" style={styles.trace}>
          <Text variant="overline" color="onHero">
            Last 8 seconds
          </Text>
          <PitchTrace
            values={buildTunerTrace(readings)}
            length={TUNER_HISTORY_LENGTH}
            limitCents={TRACE_LIMIT_CENTS}
            bandCents={IN_TUNE_CENTS}
            height={TRACE_HEIGHT}
            lineColor={colors.onHero}
            bandColor={colors.heroOverlay}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.sm },
  trace: { gap: spacing.xs },
});
