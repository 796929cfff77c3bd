import { buildGoal, formatGoalText } from "@/src/domain/feedback/goal";
import { findTendencyFix } from "@/src/domain/feedback/intonation";
import { getExerciseId, type Exercise } from "@/src/domain/music/exercise";
import { getTransposition, type Transposition } from "@/src/domain/music/instruments";
import { buildPerformancePlan } from "@/src/domain/music/performancePlan";
import {
  MAX_SCORE,
  SUSTAIN_BAND_CENTS,
  TRACE_VALUES_PER_SEC,
} from "@/src/domain/scoring/constants";
import {
  combineScores,
  createNoteResult,
  roundCents,
  scoreNotePitch,
  scoreNoteRhythm,
} from "@/src/domain/scoring/scores";
import { getMean } from "@/src/domain/statistics";
import type { NewAttempt } from "@/src/storage/attempts";

export type SamplePlayer = {
  a4Hz: number;
  /** From 0 on the first day of the history to 1 on the last. */
  skill: number;
  /** Returns a number from 0 to 1. */
  getRandom: () => number;
};

/** The fraction of a long tone after which its pitch sags. */
const SAG_START_FRACTION = 0.6;

function interpolateBySkill({ skill }: SamplePlayer, first: number, last: number): number {
  return first + (last - first) * skill;
}

/** Returns a number from -amplitude to amplitude, most likely near 0. */
function getNoise({ getRandom }: SamplePlayer, amplitude: number): number {
  return amplitude * (getRandom() - getRandom());
}

/** Returns 1 for a note that tends sharp, -1 for one that tends flat, and otherwise 0. */
function getTendencySign(transposition: Transposition, writtenMidi: number): number {
  if (findTendencyFix(transposition, writtenMidi, "sharp")) return 1;
  return findTendencyFix(transposition, writtenMidi, "flat") ? -1 : 0;
}

function buildPitchTrace(player: SamplePlayer, durationSec: number, cents: number): number[] {
  const length = durationSec * TRACE_VALUES_PER_SEC;
  const sagCents = interpolateBySkill(player, 50, 22) + getNoise(player, 8);
  return Array.from({ length }, (_, index) => {
    const sag = Math.max(0, index / length - SAG_START_FRACTION) / (1 - SAG_START_FRACTION);
    return roundCents(cents - sag * sagCents + 2 * Math.sin(index / 3) + getNoise(player, 2));
  });
}

/** Draws each note's errors, and derives the scores and the goal from them as a recording would. */
export function buildSampleAttempt(
  player: SamplePlayer,
  exercise: Exercise,
  id: string,
  recordedAt: Date,
): NewAttempt {
  const { expectedMidi, durationSec } = buildPerformancePlan(exercise, player.a4Hz);
  const { soundingOffset } = getTransposition(exercise.transposition);
  const noteCents = expectedMidi.map(
    (midi) =>
      getTendencySign(exercise.transposition, midi - soundingOffset) *
        interpolateBySkill(player, 25, 14) +
      getNoise(player, interpolateBySkill(player, 32, 8)),
  );
  const pitchTrace =
    exercise.kind === "longTone"
      ? buildPitchTrace(player, exercise.durationSec, noteCents[0])
      : null;
  const tone = interpolateBySkill(player, 58, 85) + getNoise(player, 5);
  const noteResults = expectedMidi.map((midi, index) =>
    createNoteResult(midi, {
      cents: pitchTrace ? getMean(pitchTrace) : noteCents[index],
      onsetErrorSec: getNoise(player, interpolateBySkill(player, 0.48, 0.12)),
      stability: tone + getNoise(player, 4),
    }),
  );
  const rhythm = pitchTrace
    ? getMean(pitchTrace.map((cents) => (Math.abs(cents) <= SUSTAIN_BAND_CENTS ? MAX_SCORE : 0)))
    : getMean(noteResults.map(scoreNoteRhythm));
  const performance = {
    ...combineScores({ pitch: getMean(noteResults.map(scoreNotePitch)), rhythm, tone }),
    exercise,
    a4Hz: player.a4Hz,
    noteResults,
    intervalSemitones: 0,
    isClipped: false,
  };
  return {
    ...performance,
    id,
    sessionId: `${id}-session`,
    exerciseId: getExerciseId(exercise),
    recordedAt: recordedAt.toISOString(),
    durationSec,
    pitchTrace,
    goal: formatGoalText(buildGoal(performance)),
    audioPath: null,
  };
}
