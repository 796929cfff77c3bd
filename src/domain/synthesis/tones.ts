import {
  CENTS_PER_SEMITONE,
  convertMidiToHz,
  SEMITONES_PER_OCTAVE,
} from "@/src/domain/music/pitch";

import { INT16_FULL_SCALE, SYNTHESIS_SAMPLE_RATE, type AudioClip } from "./audioClip";
import { getWavetable, WAVETABLE_LENGTH } from "./wavetable";

const PEAK_LEVEL = 0.8;
const ATTACK_SEC = 0.02;
const RELEASE_SEC = 0.04;
/** Silence at the end of each tone, which separates repeated notes as tonguing does. */
const GAP_SEC = 0.015;
const MAX_LOOP_ERROR_CENTS = 0.1;
const CENTS_PER_UNIT_RATIO = (SEMITONES_PER_OCTAVE * CENTS_PER_SEMITONE) / Math.LN2;

/** `midi` is sounding pitch and may be fractional. Null is a rest. */
export type Tone = { midi: number | null; durationSec: number };

function countSamples(durationSec: number): number {
  return Math.round(durationSec * SYNTHESIS_SAMPLE_RATE);
}

/** The fewest whole cycles that fill a whole number of samples without detuning the tone. */
function findLoop(frequencyHz: number): { cycleCount: number; sampleCount: number } {
  for (let cycleCount = 1; ; cycleCount++) {
    const exactCount = (cycleCount * SYNTHESIS_SAMPLE_RATE) / frequencyHz;
    const sampleCount = Math.round(exactCount);
    const errorCents = Math.abs(sampleCount / exactCount - 1) * CENTS_PER_UNIT_RATIO;
    if (errorCents <= MAX_LOOP_ERROR_CENTS) return { cycleCount, sampleCount };
  }
}

/** Computes one short loop and block-copies it, so a long tone costs no more than a short one. */
function renderTone(output: Int16Array, frequencyHz: number): void {
  const table = getWavetable(frequencyHz);
  const { cycleCount, sampleCount } = findLoop(frequencyHz);
  const step = (WAVETABLE_LENGTH * cycleCount) / sampleCount;
  const gain = PEAK_LEVEL * INT16_FULL_SCALE;
  const computedCount = Math.min(sampleCount, output.length);
  for (let index = 0; index < computedCount; index++) {
    const position = (index * step) % WAVETABLE_LENGTH;
    const lower = position | 0;
    output[index] = gain * (table[lower] + (table[lower + 1] - table[lower]) * (position - lower));
  }
  for (let filled = sampleCount; filled < output.length; filled *= 2) {
    output.set(output.subarray(0, Math.min(filled, output.length - filled)), filled);
  }

  const attackCount = Math.min(countSamples(ATTACK_SEC), output.length);
  for (let index = 0; index < attackCount; index++) output[index] *= index / attackCount;
  const releaseCount = Math.min(countSamples(RELEASE_SEC), output.length);
  const lastIndex = output.length - 1;
  for (let index = 0; index < releaseCount; index++)
    output[lastIndex - index] *= index / releaseCount;
}

/** Renders the tones one after another. */
export function synthesizeTones(tones: readonly Tone[], a4Hz: number): AudioClip {
  const samples = new Int16Array(
    countSamples(tones.reduce((sum, tone) => sum + tone.durationSec, 0)),
  );
  let startSec = 0;
  for (const { midi, durationSec } of tones) {
    if (midi !== null) {
      const endSec = startSec + Math.max(0, durationSec - GAP_SEC);
      renderTone(
        samples.subarray(countSamples(startSec), countSamples(endSec)),
        convertMidiToHz(midi, a4Hz),
      );
    }
    startSec += durationSec;
  }
  return { samples, sampleRate: SYNTHESIS_SAMPLE_RATE };
}
