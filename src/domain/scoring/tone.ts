import { CENTS_PER_SEMITONE } from "@/src/domain/music/pitch";
import { clampValue, getMovingMean, getStandardDeviation } from "@/src/domain/statistics";

import { MAX_SCORE } from "./constants";
import type { VoicedFrame } from "./notes/segmenter";
import { FRAME_SEC } from "./pitchTracker";
import type { Envelope } from "./signal/envelope";

export type ToneWeights = { baseScore: number; pointsPerCent: number; pointsPerDb: number };

export const LONG_TONE_WEIGHTS: ToneWeights = {
  baseScore: 115,
  pointsPerCent: 3.5,
  pointsPerDb: 12,
};
/** A short note is still settling from its attack, most of all on horn and tuba. */
export const SCALE_WEIGHTS: ToneWeights = { baseScore: 108, pointsPerCent: 3, pointsPerDb: 8 };

/** One cycle of vibrato at 5 Hz, so a moving mean of this length removes it. */
export const VIBRATO_FRAME_COUNT = Math.round(0.2 / FRAME_SEC);
/** Standard deviations of a wide, even vibrato. Faster movement beyond them is unsteadiness. */
const VIBRATO_ALLOWANCE_CENTS = 15;
const VIBRATO_ALLOWANCE_DB = 2.5;
/** Longer than the period of the lowest tuba note. */
const LEVEL_WINDOW_SEC = 0.04;
const MINIMUM_POWER = 1e-20;

function measureUnsteadiness(values: number[], vibratoAllowance: number): number {
  const trend = getMovingMean(values, VIBRATO_FRAME_COUNT);
  const fastDeviation = getStandardDeviation(values.map((value, index) => value - trend[index]));
  return getStandardDeviation(trend) + Math.max(0, fastDeviation - vibratoAllowance);
}

/** Returns the steadiness of pitch and level over `frames`, from 0 to 100. */
export function scoreSteadiness(
  frames: VoicedFrame[],
  envelope: Envelope,
  { baseScore, pointsPerCent, pointsPerDb }: ToneWeights,
): number {
  const cents = frames.map((frame) => CENTS_PER_SEMITONE * frame.midi);
  const levelsDb = frames.map(
    (frame) => 10 * Math.log10(envelope.getPower(frame.timeSec, LEVEL_WINDOW_SEC) + MINIMUM_POWER),
  );
  const penalty =
    pointsPerCent * measureUnsteadiness(cents, VIBRATO_ALLOWANCE_CENTS) +
    pointsPerDb * measureUnsteadiness(levelsDb, VIBRATO_ALLOWANCE_DB);
  return clampValue(baseScore - penalty, 0, MAX_SCORE);
}
