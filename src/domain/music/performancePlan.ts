import type { AnalysisPlan } from "@/src/domain/scoring/types";
import type { Tone } from "@/src/domain/synthesis/tones";

import type { Exercise } from "./exercise";
import { getTransposition } from "./instruments";
import { getMidi } from "./notes";
import { buildExercisePhrase, NOTE_VALUE_BEATS } from "./phrase";

const LONG_TONE_TEMPO_BPM = 60;

/** What is to be played, and when. It becomes an `AnalysisPlan` once the first sample is timed. */
export type PerformancePlan = Omit<AnalysisPlan, "firstBeatSec"> & {
  beatDurationSec: number;
  /** From the first beat to the written end of the last note. */
  durationSec: number;
};

export function buildPerformancePlan(exercise: Exercise, a4Hz: number): PerformancePlan {
  const { notes } = buildExercisePhrase(exercise);
  const { soundingOffset } = getTransposition(exercise.transposition);
  const expectedMidi = notes.map((note) => getMidi(note.name) + soundingOffset);
  if (exercise.kind === "longTone") {
    const { durationSec } = exercise;
    const beatDurationSec = 60 / LONG_TONE_TEMPO_BPM;
    return {
      kind: "longTone",
      expectedMidi,
      a4Hz,
      beatDurationSec,
      noteDurationSec: durationSec,
      durationSec,
    };
  }
  const beatDurationSec = 60 / exercise.tempo;
  return {
    kind: "scale",
    expectedMidi,
    a4Hz,
    beatDurationSec,
    noteDurationSec: NOTE_VALUE_BEATS[exercise.noteValue] * beatDurationSec,
    durationSec: notes.reduce((sum, note) => sum + note.beats, 0) * beatDurationSec,
  };
}

/** The note that is due `elapsedSec` after the first beat, or null before that beat. */
export function getNoteIndexAt(plan: PerformancePlan, elapsedSec: number): number | null {
  if (elapsedSec < 0) return null;
  return Math.min(plan.expectedMidi.length - 1, Math.floor(elapsedSec / plan.noteDurationSec));
}

/** The plan played exactly. The last note lasts until the plan's end. */
export function listPlanTones({
  expectedMidi,
  noteDurationSec,
  durationSec,
}: PerformancePlan): Tone[] {
  const lastIndex = expectedMidi.length - 1;
  return expectedMidi.map((midi, index) => ({
    midi,
    durationSec: index < lastIndex ? noteDurationSec : durationSec - lastIndex * noteDurationSec,
  }));
}
