import { clampValue, getMedian } from "@/src/domain/statistics";

import { MAX_SCORE } from "./constants";
import { MAXIMUM_LATENCY_SEC } from "./notes/alignment";
import type { NoteResult, Scores } from "./types";

export const WRONG_PITCH_CENTS = 50;
const POINTS_PER_CENT = 2;
const MS_PER_POINT = 5;
const WEIGHTS = { pitch: 0.5, rhythm: 0.3, tone: 0.2 };

/** Rounds to 0.1 cent. Adding 0 turns -0 into 0. */
export function roundCents(cents: number): number {
  return Math.round(10 * cents) / 10 + 0;
}

/** Device latency cannot be told from steady lateness, so the median offset is not scored. */
export function estimateLatencySec(offsetsSec: number[]): number {
  if (offsetsSec.length === 0) return 0;
  return clampValue(getMedian(offsetsSec), -MAXIMUM_LATENCY_SEC, MAXIMUM_LATENCY_SEC);
}

export function createNoteResult(
  expectedMidi: number,
  measurement: { cents: number; onsetErrorSec: number; stability: number } | null,
): NoteResult {
  if (!measurement) {
    return {
      expectedMidi,
      status: "undetected",
      centsAvg: null,
      onsetErrMs: null,
      stability: null,
    };
  }
  const centsAvg = roundCents(measurement.cents);
  return {
    expectedMidi,
    status: Math.abs(centsAvg) > WRONG_PITCH_CENTS ? "wrongPitch" : "detected",
    centsAvg,
    onsetErrMs: Math.round(1000 * measurement.onsetErrorSec) + 0,
    stability: Math.round(measurement.stability),
  };
}

export function scoreNotePitch({ centsAvg }: NoteResult): number {
  return centsAvg === null ? 0 : Math.max(0, MAX_SCORE - POINTS_PER_CENT * Math.abs(centsAvg));
}

export function scoreNoteRhythm({ onsetErrMs }: NoteResult): number {
  return onsetErrMs === null ? 0 : Math.max(0, MAX_SCORE - Math.abs(onsetErrMs) / MS_PER_POINT);
}

/** The overall score comes from the rounded sub-scores, so a player can check it. */
export function combineScores(subScores: Omit<Scores, "overall">): Scores {
  const pitch = Math.round(subScores.pitch);
  const rhythm = Math.round(subScores.rhythm);
  const tone = Math.round(subScores.tone);
  const overall = Math.round(WEIGHTS.pitch * pitch + WEIGHTS.rhythm * rhythm + WEIGHTS.tone * tone);
  return { pitch, rhythm, tone, overall };
}
