import { getMean, getSum } from "@/src/domain/statistics";

import type { SignalHistory } from "./decimator";

export type Subharmonic = {
  /** The tracked frequency is this harmonic of the lower pitch. */
  harmonicNumber: number;
  /**
   * True when the lower pitch's partials are strong, or keep their phase against the tracked one as
   * the partials of one note do. Hum and the breath noise an octave under a flute's note do neither.
   */
  isLikely: boolean;
};

/** Spectral power as a fraction of the window's whole power, and phase in radians. */
type SpectralPoint = { powerFraction: number; phase: number };
type Spectrum = (harmonic: number) => SpectralPoint;

/** For each harmonic that the tracker may have followed, the partials that it would not explain. */
const SUBHARMONIC_TESTS = [
  { harmonicNumber: 2, partials: [1, 3, 5] },
  { harmonicNumber: 3, partials: [1, 2, 4, 5] },
];
/** A Hann window of this many periods separates a partial from the points halfway to the next. */
const WINDOW_PERIOD_COUNT = 8;
const MINIMUM_PERIOD_COUNT = 4;
/** Noise passes the test in one window now and then, so windows across the note vote. */
const WINDOW_POSITIONS = [0.15, 0.33, 0.6, 0.82, 1];
const MAJORITY_COUNT = Math.ceil(WINDOW_POSITIONS.length / 2);
/** -35 dB: weaker partials are not heard as the pitch. */
const MINIMUM_POWER_FRACTION = 10 ** -3.5;
/** -19 dB. */
const STRONG_POWER_FRACTION = 10 ** -1.9;
const MINIMUM_PEAK_TO_NOISE_RATIO = 10;
/** Length of the mean unit vector of the phase differences: 1 when they are all equal. */
const MINIMUM_PHASE_COHERENCE = 0.9;

function runGoertzel(samples: Float32Array, radiansPerSample: number): [number, number] {
  const coefficient = 2 * Math.cos(radiansPerSample);
  const length = samples.length;
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < length; index++) {
    const current = samples[index] + coefficient * previous - beforePrevious;
    beforePrevious = previous;
    previous = current;
  }
  const real = previous - (coefficient / 2) * beforePrevious;
  return [real, Math.sin(radiansPerSample) * beforePrevious];
}

function createHannWindow(length: number): Float32Array {
  const { cos, PI } = Math;
  const weights = new Float32Array(length);
  for (let index = 0; index < length; index++) weights[index] = 1 - cos((2 * PI * index) / length);
  return weights;
}

function createSpectrum(samples: Float32Array, weights: Float32Array, period: number): Spectrum {
  const length = weights.length;
  const windowed = new Float32Array(length);
  let energy = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index] * weights[index];
    windowed[index] = sample;
    energy += sample * sample;
  }
  // A Hann-windowed sinusoid that held all the energy would have this spectral power.
  const fullPower = (energy * length) / 3;
  return (harmonic) => {
    const [real, imaginary] = runGoertzel(windowed, (2 * Math.PI * harmonic) / period);
    const powerFraction = (real * real + imaginary * imaginary) / fullPower;
    return { powerFraction, phase: Math.atan2(imaginary, real) };
  };
}

function hasPartial(spectrum: Spectrum, partial: number): boolean {
  const { powerFraction } = spectrum(partial);
  if (!(powerFraction > MINIMUM_POWER_FRACTION)) return false;
  const noiseFraction =
    (spectrum(partial - 0.5).powerFraction + spectrum(partial + 0.5).powerFraction) / 2;
  return powerFraction > MINIMUM_PEAK_TO_NOISE_RATIO * noiseFraction;
}

function countVotes(spectra: Spectrum[], partial: number): number {
  return spectra.filter((spectrum) => hasPartial(spectrum, partial)).length;
}

function getPhaseCoherence(spectra: Spectrum[], partial: number, harmonicNumber: number): number {
  const differences = spectra.map(
    (spectrum) =>
      harmonicNumber * spectrum(partial).phase - partial * spectrum(harmonicNumber).phase,
  );
  const length = Math.hypot(getSum(differences.map(Math.cos)), getSum(differences.map(Math.sin)));
  return length / spectra.length;
}

/**
 * Looks for a lower pitch of which `frequencyHz` is the second or third harmonic, from `startSec`
 * to `endSec`. YIN reads such a harmonic for the whole of an oboe, bassoon or trombone note whose
 * other partials are weak. Those partials still stand out from the noise beside them.
 */
export function findSubharmonic(
  { samples, sampleRate, startIndex }: SignalHistory,
  startSec: number,
  endSec: number,
  frequencyHz: number,
): Subharmonic | null {
  const start = Math.max(0, Math.round(startSec * sampleRate) - startIndex);
  const end = Math.round(endSec * sampleRate) - startIndex;
  for (const { harmonicNumber, partials } of SUBHARMONIC_TESTS) {
    const period = (harmonicNumber * sampleRate) / frequencyHz;
    const periodCount = Math.min(WINDOW_PERIOD_COUNT, Math.floor((end - start) / period));
    if (periodCount < MINIMUM_PERIOD_COUNT) return null;
    const weights = createHannWindow(Math.floor(periodCount * period));
    const getSpectrum = (position: number): Spectrum => {
      const windowStart = start + Math.floor(position * (end - start - weights.length));
      return createSpectrum(samples.subarray(windowStart), weights, period);
    };
    // Most notes have no such partial, and the first windows are enough to outvote the rest.
    const spectra = WINDOW_POSITIONS.slice(0, MAJORITY_COUNT).map(getSpectrum);
    const candidates = partials.filter((partial) => countVotes(spectra, partial) > 0);
    if (candidates.length === 0) continue;
    spectra.push(...WINDOW_POSITIONS.slice(MAJORITY_COUNT).map(getSpectrum));
    const foundPartials = candidates.filter(
      (partial) => countVotes(spectra, partial) >= MAJORITY_COUNT,
    );
    if (foundPartials.length === 0) continue;
    const isLikely = foundPartials.some(
      (partial) =>
        getMean(spectra.map((spectrum) => spectrum(partial).powerFraction)) >=
          STRONG_POWER_FRACTION ||
        getPhaseCoherence(spectra, partial, harmonicNumber) >= MINIMUM_PHASE_COHERENCE,
    );
    return { harmonicNumber, isLikely };
  }
  return null;
}
