import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

import {
  followReading,
  INITIAL_FOLLOWER_STATE,
  type FollowerState,
} from "@/src/domain/drills/solfegeFollower";
import type { SolfegeQuestion } from "@/src/domain/drills/types";
import { SEMITONES_PER_OCTAVE } from "@/src/domain/music/pitch";
import { useTunerState } from "@/src/services/audio/tuner";

import { useProfile } from "./useProfile";
import { useTuner } from "./useTuner";

/** E2 to G5: from a low adult voice to a child's. */
const VOICE_RANGE = { lowestMidi: 40, highestMidi: 79 };

type SolfegeState = FollowerState & {
  /** Null when no phrase is on screen. */
  question: SolfegeQuestion | null;
};

const IDLE_STATE: SolfegeState = { ...INITIAL_FOLLOWER_STATE, question: null };

/** Changes with every reading, so select single fields. */
export const useSolfegeState = create<SolfegeState>(() => IDLE_STATE);

/** Follows the sung or played phrase while `isListening`, and reports it after its last note. */
export function useSolfege(
  question: SolfegeQuestion,
  isListening: boolean,
  onFinish: (heardSemitones: number[]) => void,
): ReturnType<typeof useTuner> {
  const { a4Hz } = useProfile();
  const reportPhrase = useEffectEvent(onFinish);

  useEffect(() => {
    useSolfegeState.setState({ ...IDLE_STATE, question });
    const unsubscribe = useTunerState.subscribe(({ readings }) => {
      const state = followReading(question, useSolfegeState.getState(), readings.at(-1) ?? null);
      useSolfegeState.setState(state);
      if (state.heardSemitones.length < question.semitones.length) return;
      unsubscribe();
      reportPhrase(state.heardSemitones);
    });
    return () => {
      unsubscribe();
      useSolfegeState.setState(IDLE_STATE);
    };
  }, [question]);

  const lowestMidi = Math.min(VOICE_RANGE.lowestMidi, question.tonicMidi);
  const highestMidi = Math.max(VOICE_RANGE.highestMidi, question.tonicMidi + SEMITONES_PER_OCTAVE);
  return useTuner({ lowestMidi, highestMidi, a4Hz }, !isListening);
}
