import { LONG_TONE_LIMITS_SEC, TEMPO_LIMITS_BPM, type Exercise } from "@/src/domain/music/exercise";
import { formatNoteName, getMidi } from "@/src/domain/music/notes";
import { MAX_SCORE, SUSTAIN_BAND_CENTS } from "@/src/domain/scoring/constants";

import { findIntervalAdvice, findRetuneAdvice } from "./diagnosis";
import { findIntonationFix, findTendencyFix, getDirection } from "./intonation";
import {
  describePitch,
  findWorstNote,
  listNoteFeedback,
  type NoteFeedback,
  type ScoredPerformance,
} from "./noteFeedback";
import { getTempoTrend, type TempoTrend } from "./tempoTrend";

export const SUB_SCORES = ["pitch", "rhythm", "tone"] as const;
export type SubScore = (typeof SUB_SCORES)[number];

const GOAL_STEP = 5;
const MASTERY_SCORE = 95;
const TEMPO_STEP_BPM = 4;
const DURATION_STEP_SEC = 2;
/** A smaller deviation needs no fix. */
const MIN_FIX_CENTS = 5;

const RHYTHM_ADVICE: Record<TempoTrend, string> = {
  rushing: "You sped up, so give every note its full length.",
  dragging: "You slowed down, so breathe early and keep your fingers ahead.",
  uneven: "Some notes missed the beat, so count the halves of each beat as you play.",
  steady: "Start each note right on the beat.",
};
const SUSTAIN_ADVICE = "Take a fuller breath and hold the centre of the note to the very end.";
const SUSTAIN_PITCH_ADVICE = `Sustain counts only the time within ${SUSTAIN_BAND_CENTS} cents, so centre the pitch first.`;
const TONE_ADVICE = "Keep the air moving evenly, so that each note holds its pitch and volume.";

export type Goal = {
  /** "Bring pitch up to 87". */
  headline: string;
  /** "Your D4 was 30 cents sharp." */
  finding: string;
  /** What to do next, in one or more sentences. May be empty. */
  fix: string;
  worstNote: NoteFeedback | null;
  /** The same exercise a step harder, once every sub-score has reached 95. */
  challenge: Exercise | null;
};

export function getSubScoreLabel(subScore: SubScore, kind: Exercise["kind"]): string {
  if (subScore === "rhythm") return kind === "longTone" ? "Sustain" : "Rhythm";
  return subScore === "pitch" ? "Pitch" : "Tone";
}

/** "84 BPM" or "10 seconds": the setting that a challenge raises. */
export function formatChallenge(challenge: Exercise): string {
  return challenge.kind === "scale" ? `${challenge.tempo} BPM` : `${challenge.durationSec} seconds`;
}

function findChallenge(exercise: Exercise): Exercise | null {
  if (exercise.kind === "scale") {
    const tempo = Math.min(exercise.tempo + TEMPO_STEP_BPM, TEMPO_LIMITS_BPM.max);
    return tempo > exercise.tempo ? { ...exercise, tempo } : null;
  }
  const durationSec = Math.min(exercise.durationSec + DURATION_STEP_SEC, LONG_TONE_LIMITS_SEC.max);
  return durationSec > exercise.durationSec ? { ...exercise, durationSec } : null;
}

function describeWorstNote(note: NoteFeedback, noteCount: number): string {
  const name = formatNoteName(note.name);
  const isSmall = Math.abs(note.centsAvg ?? 0) < MIN_FIX_CENTS;
  return isSmall && noteCount > 1
    ? `Even your least accurate note, ${name}, ${describePitch(note).replace(/^was (?=\d)/, "was only ")}.`
    : `Your ${name} ${describePitch(note)}.`;
}

function listPitchAdvice(performance: ScoredPerformance, note: NoteFeedback): (string | null)[] {
  const intervalAdvice = findIntervalAdvice(performance);
  if (intervalAdvice) return [intervalAdvice];
  const retuneAdvice = findRetuneAdvice(performance);
  if (note.status === "wrongPitch") return ["Check that note on its own, slowly.", retuneAdvice];
  const cents = note.centsAvg ?? 0;
  if (Math.abs(cents) < MIN_FIX_CENTS) return [];
  // General advice on embouchure would mislead a player whose whole instrument is out of tune.
  const findFix = retuneAdvice ? findTendencyFix : findIntonationFix;
  const playedMidi = getMidi(note.name) + performance.intervalSemitones;
  return [
    findFix(performance.exercise.transposition, playedMidi, getDirection(cents)),
    retuneAdvice,
  ];
}

function findSubScoreAdvice(
  weakest: SubScore,
  exercise: Exercise,
  notes: NoteFeedback[],
): string | null {
  if (weakest === "pitch") return null;
  if (weakest === "tone") return TONE_ADVICE;
  if (exercise.kind === "scale") return RHYTHM_ADVICE[getTempoTrend(notes)];
  const isOffPitch = notes.some(({ centsAvg }) => Math.abs(centsAvg ?? 0) > SUSTAIN_BAND_CENTS);
  return isOffPitch ? SUSTAIN_PITCH_ADVICE : SUSTAIN_ADVICE;
}

export function findWeakestSubScore(scores: Record<SubScore, number>): SubScore {
  return SUB_SCORES.reduce((weakest, name) => (scores[name] < scores[weakest] ? name : weakest));
}

export function buildGoal(performance: ScoredPerformance): Goal {
  const { exercise } = performance;
  const notes = listNoteFeedback(performance);
  const worstNote = findWorstNote(notes);
  const weakest = findWeakestSubScore(performance);
  const weakestScore = performance[weakest];
  const label = getSubScoreLabel(weakest, exercise.kind).toLowerCase();
  const challenge = weakestScore >= MASTERY_SCORE ? findChallenge(exercise) : null;
  const advice = [
    ...(worstNote ? listPitchAdvice(performance, worstNote) : []),
    findSubScoreAdvice(weakest, exercise, notes),
    challenge && `You're ready for ${formatChallenge(challenge)}.`,
  ];
  return {
    headline:
      weakestScore === MAX_SCORE
        ? `Keep every score at ${MAX_SCORE}`
        : `Bring ${label} up to ${Math.min(MAX_SCORE, weakestScore + GOAL_STEP)}`,
    finding: worstNote ? describeWorstNote(worstNote, notes.length) : "",
    fix: advice.filter(Boolean).join(" "),
    worstNote,
    challenge,
  };
}

/** The text stored in `Attempt.goal`. */
export function formatGoalText({ headline, finding, fix }: Goal): string {
  return [`${headline}.`, finding, fix].filter(Boolean).join(" ");
}
