export type PeriodEstimate = {
  /** In samples. */
  period: number;
  /** Fraction of the power that does not repeat: 0 for a periodic signal, about 1 for noise. */
  aperiodicity: number;
};

/** Least length of the window and of the lag, in samples. Interpolation error falls with it. */
export const REFINEMENT_LENGTH = 100;
const MAXIMUM_STEP_COUNT = 4;
const MAXIMUM_APERIODICITY = 0.35;

/**
 * Fits a cosine through the correlations at `lag - 1`, `lag` and `lag + 1`. That is the shape of
 * the peak, where a parabola would pull the result toward the nearest whole lag.
 */
function interpolatePeak(
  lag: number,
  before: number,
  middle: number,
  after: number,
): PeriodEstimate | null {
  if (!(Math.abs(before + after) < 2 * middle)) return null;
  const radiansPerLag = Math.acos((before + after) / (2 * middle));
  const phase = Math.atan((after - before) / (2 * middle * Math.sin(radiansPerLag)));
  return {
    period: lag + phase / radiansPerLag,
    aperiodicity: Math.max(0, 1 - middle / Math.cos(phase)),
  };
}

/** Descends from `initialLag` to the nearest minimum of the difference function. */
function findNearestDip(
  samples: Float32Array,
  center: number,
  initialLag: number,
  windowLength: number,
): PeriodEstimate | null {
  let lag = Math.round(initialLag);
  const start = center - ((windowLength + lag) >> 1);
  const end = start + windowLength;
  for (let step = 0; step < MAXIMUM_STEP_COUNT && lag > 1; step++) {
    let before = 0;
    let middle = 0;
    let after = 0;
    let energy = 0;
    // One pass serves three lags, with two array reads per sample.
    const nextLag = lag + 1;
    let earlier = samples[start + lag - 1];
    let current = samples[start + lag];
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      const later = samples[index + nextLag];
      before += (sample - earlier) * (sample - earlier);
      middle += (sample - current) * (sample - current);
      after += (sample - later) * (sample - later);
      energy += sample * sample + current * current;
      earlier = current;
      current = later;
    }
    if (middle < before && middle <= after) {
      return interpolatePeak(lag, 1 - before / energy, 1 - middle / energy, 1 - after / energy);
    }
    lag += before < after ? -1 : 1;
  }
  return null;
}

/**
 * Returns the exact period near `approximatePeriod`, or null when the signal does not repeat there.
 * A lag of several periods divides the interpolation error by their count, which keeps high notes
 * within a cent.
 */
export function refinePeriod(
  samples: Float32Array,
  center: number,
  approximatePeriod: number,
): PeriodEstimate | null {
  const periodCount = Math.ceil(REFINEMENT_LENGTH / approximatePeriod);
  const windowLength = Math.round(periodCount * approximatePeriod);
  const single = findNearestDip(samples, center, approximatePeriod, windowLength);
  if (!single || !(single.aperiodicity <= MAXIMUM_APERIODICITY)) return null;
  if (periodCount === 1) return single;
  const multiple = findNearestDip(samples, center, periodCount * single.period, windowLength);
  if (!multiple) return single;
  return { period: multiple.period / periodCount, aperiodicity: single.aperiodicity };
}
