import { getMean } from "../statistics";
import type { SignalHistory } from "./decimator";

/** For each divisor of a tracked frequency, the harmonics that only the lower pitch would have. */
const SUBHARMONIC_TESTS = [
  { divisor: 2, harmonics: [1, 3, 5] },
  { divisor: 3, harmonics: [1, 2, 4, 5] },
];
/** A Hann window of this many periods separates a harmonic from the points halfway to the next. */
const WINDOW_PERIOD_COUNT = 8;
const MINIMUM_PERIOD_COUNT = 4;
/** -35 dB: weaker partials are not heard as the pitch. */
const MINIMUM_POWER_SHARE = 10 ** -3.5;
const MINIMUM_PEAK_TO_NOISE_RATIO = 10;

/** Returns the squared magnitude of the spectrum at `cyclesPerSample`, by the Goertzel algorithm. */
function getSpectralPower(samples: Float32Array, cyclesPerSample: number): number {
  const coefficient = 2 * Math.cos(2 * Math.PI * cyclesPerSample);
  const length = samples.length;
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < length; index++) {
    const current = samples[index] + coefficient * previous - beforePrevious;
    beforePrevious = previous;
    previous = current;
  }
  return previous ** 2 + beforePrevious ** 2 - coefficient * previous * beforePrevious;
}

function hasHarmonics(samples: Float32Array, period: number, harmonics: number[]): boolean {
  const length = samples.length;
  const windowed = new Float32Array(length);
  const cos = Math.cos;
  const phaseStep = (2 * Math.PI) / length;
  let energy = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index] * (1 - cos(phaseStep * index));
    windowed[index] = sample;
    energy += sample * sample;
  }
  // A Hann-windowed sinusoid that held all the energy would have this spectral power.
  const fullPower = (energy * length) / 3;
  const getPower = (harmonic: number): number => getSpectralPower(windowed, harmonic / period);
  return harmonics.some((harmonic) => {
    const power = getPower(harmonic);
    if (!(power > MINIMUM_POWER_SHARE * fullPower)) return false;
    const noisePower = getMean([getPower(harmonic - 0.5), getPower(harmonic + 0.5)]);
    return power > MINIMUM_PEAK_TO_NOISE_RATIO * noisePower;
  });
}

/**
 * Returns 2 or 3 when `frequencyHz` is that harmonic of the note from `startSec` to `endSec`, and
 * otherwise 1. YIN reads such a harmonic for the whole of an oboe, bassoon or trombone note whose
 * other partials are weak. Those partials still stand out from the noise beside them.
 */
export function findHarmonicNumber(
  history: SignalHistory,
  startSec: number,
  endSec: number,
  frequencyHz: number,
): number {
  const { samples, sampleRate, startIndex } = history;
  const start = Math.max(0, Math.round(startSec * sampleRate) - startIndex);
  const end = Math.round(endSec * sampleRate) - startIndex;
  const test = SUBHARMONIC_TESTS.find(({ divisor, harmonics }) => {
    const period = (divisor * sampleRate) / frequencyHz;
    const periodCount = Math.min(WINDOW_PERIOD_COUNT, Math.floor((end - start) / period));
    if (periodCount < MINIMUM_PERIOD_COUNT) return false;
    const length = Math.floor(periodCount * period);
    // Noise passes the test in one window now and then, but seldom in two.
    return [end - length, Math.max(start, end - 2 * length)].every((windowStart) =>
      hasHarmonics(samples.subarray(windowStart, windowStart + length), period, harmonics),
    );
  });
  return test?.divisor ?? 1;
}
