import { useKeepAwake } from "expo-keep-awake";
import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PlaybackError } from "@/src/components/recording/PlaybackError";
import { RecordingFailureView } from "@/src/components/recording/RecordingFailureView";
import { Button } from "@/src/components/ui/Button";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { Stepper } from "@/src/components/ui/Stepper";
import { createDefaultLongTone } from "@/src/domain/music/exerciseSettings";
import { getTransposition } from "@/src/domain/music/instruments";
import { formatNoteName, getMidi, getNoteName } from "@/src/domain/music/notes";
import { synthesizeTones } from "@/src/domain/synthesis/tones";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useProfile } from "@/src/hooks/useProfile";
import { useTuner } from "@/src/hooks/useTuner";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { TunerReadout } from "./TunerReadout";

const REFERENCE_LOOP_SEC = 20;

export function TunerScreen() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { transposition, a4Hz } = useProfile();
  const {
    soundingOffset,
    fullRange: [lowestMidi, highestMidi],
  } = getTransposition(transposition);
  const [writtenMidi, setWrittenMidi] = useState(() =>
    getMidi(createDefaultLongTone(transposition).note),
  );
  const tone = usePlayback();
  // The microphone rests while the tone plays: it would measure the tone, and on iOS silence it.
  const { failure, retry } = useTuner(
    { lowestMidi: lowestMidi + soundingOffset, highestMidi: highestMidi + soundingOffset, a4Hz },
    tone.isPlaying,
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function playTone(midi: number): void {
    tone.playClip(
      synthesizeTones([{ midi: midi + soundingOffset, durationSec: REFERENCE_LOOP_SEC }], a4Hz),
      { loop: true },
    );
  }

  function changeNote(midi: number): void {
    setWrittenMidi(midi);
    if (tone.isPlaying) playTone(midi);
  }

  const title = `Tuner · A = ${a4Hz} Hz`;
  if (failure) {
    return (
      <Screen header={<NavigationHeader title={title} />}>
        <RecordingFailureView failure={failure} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <Screen
      isWide={isLandscape}
      heroColor={colors.hero}
      header={<NavigationHeader title={title} color="onHero" />}
    >
      <View style={[styles.content, isLandscape && styles.columns]}>
        <View style={isLandscape ? styles.readoutColumn : styles.content}>
          <TunerReadout
            soundingOffset={soundingOffset}
            a4Hz={a4Hz}
            referenceMidi={tone.isPlaying ? writtenMidi + soundingOffset : null}
          />
        </View>
        <View style={[styles.controls, isLandscape && styles.controlsColumn]}>
          {tone.hasFailed && <PlaybackError />}
          <Stepper
            label="reference note"
            value={writtenMidi}
            valueText={formatNoteName(getNoteName(writtenMidi))}
            limits={{ min: lowestMidi, max: highestMidi }}
            onChange={changeNote}
          />
          <Button
            variant={tone.isPlaying ? "heroPrimary" : "heroSecondary"}
            label={tone.isPlaying ? "Stop tone" : "Play reference tone"}
            icon={tone.isPlaying ? Square : Volume2}
            onPress={tone.isPlaying ? tone.stop : () => playTone(writtenMidi)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  columns: { flexDirection: "row", gap: spacing.xl },
  readoutColumn: { flex: 3 },
  controls: { justifyContent: "center", gap: spacing.md },
  controlsColumn: { flex: 2 },
});
