import Volume2 from "lucide-react-native/icons/volume-2";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PlaybackError } from "@/src/components/recording/PlaybackError";
import { RecordingFailureView } from "@/src/components/recording/RecordingFailureView";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { getAudibleMidi } from "@/src/domain/drills/earQuestions";
import { getSyllable, judgePhrase } from "@/src/domain/drills/solfegeFollower";
import type { Answer, SolfegeQuestion } from "@/src/domain/drills/types";
import { formatNoteName } from "@/src/domain/music/notes";
import { synthesizeTones } from "@/src/domain/synthesis/tones";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useProfile } from "@/src/hooks/useProfile";
import { useSolfege, useSolfegeState } from "@/src/hooks/useSolfege";
import { spacing } from "@/src/theme/tokens";

import { SolfegeStaff } from "./SolfegeStaff";

const NOTE_SEC = 0.9;
const TONIC = [0];

function HeardSyllable() {
  const heldSemitones = useSolfegeState((state) => state.heldSemitones);
  return (
    <Text variant="subheadline" color="accent" align="center">
      {heldSemitones === null ? "Listening…" : `Hearing ${getSyllable(heldSemitones)}`}
    </Text>
  );
}

type Props = { question: SolfegeQuestion; isAnswered: boolean; onAnswer: (answer: Answer) => void };

/** Plays do, then listens. The microphone is closed while a tone plays. */
export function SolfegeQuestionView({ question, isAnswered, onAnswer }: Props) {
  const { a4Hz } = useProfile();
  const { playClip, isPlaying, hasFailed } = usePlayback();
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);

  const playNotes = useCallback(
    (semitones: number[]) => {
      const tonicMidi = getAudibleMidi(question.tonicMidi);
      const tones = semitones.map((offset) => ({
        midi: tonicMidi + offset,
        durationSec: NOTE_SEC,
      }));
      playClip(synthesizeTones(tones, a4Hz));
    },
    [question, playClip, a4Hz],
  );
  useEffect(() => playNotes(TONIC), [playNotes]);

  const isListening = hasPlayed && !isPlaying && !isAnswered;
  const submitPhrase = (heardSemitones: number[]) =>
    onAnswer(judgePhrase(question, heardSemitones));
  const { failure, retry } = useSolfege(question, isListening, submitPhrase);

  if (failure) return <RecordingFailureView failure={failure} onRetry={retry} />;
  return (
    <>
      <View style={styles.prompt}>
        <Text role="heading" variant="headline">
          Sing or play this phrase
        </Text>
        <Text color="textMuted">
          Do is {formatNoteName(question.key)}. Take your time, in any octave.
        </Text>
      </View>
      <SolfegeStaff question={question} isListening={isListening} />
      {hasFailed && <PlaybackError />}
      {isAnswered ? (
        <Button
          label="Hear the phrase"
          icon={Volume2}
          variant="secondary"
          onPress={() => playNotes(question.semitones)}
        />
      ) : (
        <>
          <View style={styles.status}>
            {isListening ? (
              <HeardSyllable />
            ) : (
              <Text variant="subheadline" color="textMuted" align="center">
                This is do
              </Text>
            )}
          </View>
          <Button
            label="Hear do again"
            icon={Volume2}
            variant="secondary"
            onPress={() => playNotes(TONIC)}
          />
          <Button
            label="Skip this one"
            variant="plain"
            onPress={() => submitPhrase(useSolfegeState.getState().heardSemitones)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, marginVertical: spacing.sm },
  status: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.md },
});
