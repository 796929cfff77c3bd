/** All lengths are in samples. */
export type SearchRange = { minimumLag: number; maximumLag: number; windowLength: number };

/** The search stops at the first dip of the normalised difference below this value. */
const CLEAR_DIP_THRESHOLD = 0.1;
/** Where no dip is clear, as in noise or reverberation, the deepest must be below this value. */
const WEAK_DIP_THRESHOLD = 0.35;
/** Noise makes a multiple of the period slightly deeper by chance, so an earlier dip gets slack. */
const EARLIER_DIP_RATIO = 1.3;

/** About this many terms estimate a mean square well enough to find a dip. */
const TERM_COUNT = 80;
/** With fewer terms per cycle, a stride could meet the same phase of every cycle. */
const MINIMUM_TERMS_PER_LAG = 5;

type Dip = { lag: number; depth: number };

function getMeanSquareDifference(
  samples: Float32Array,
  start: number,
  length: number,
  lag: number,
  stride: number,
): number {
  const end = start + length;
  let sum = 0;
  let index = start;
  for (; index < end; index += stride) {
    const difference = samples[index] - samples[index + lag];
    sum += difference * difference;
  }
  return (sum * stride) / (index - start);
}

/** Fits a parabola through the values at `lag - 1`, `lag` and `lag + 1`. */
function interpolateDip(lag: number, before: number, middle: number, after: number): Dip {
  const offset = (before - after) / (2 * (before - 2 * middle + after));
  return { lag: lag + offset, depth: middle - ((before - after) * offset) / 4 };
}

function selectDip(dips: Dip[]): Dip | undefined {
  const bestDepth = Math.min(...dips.map((dip) => dip.depth));
  const depthLimit = Math.max(0, bestDepth) * EARLIER_DIP_RATIO + CLEAR_DIP_THRESHOLD;
  return dips.find((dip) => dip.depth <= depthLimit);
}

/** Returns the period around `center` in samples by the YIN method, or null where there is none. */
export function searchPeriod(
  samples: Float32Array,
  center: number,
  { minimumLag, maximumLag, windowLength }: SearchRange,
): number | null {
  const maximumStride = Math.ceil(windowLength / TERM_COUNT);
  const dips: Dip[] = [];
  let stride = 1;
  let cumulativeDifference = 0;
  let before = 1;
  let middle = 1;
  for (let lag = 1; lag <= maximumLag + 1; lag++) {
    if (stride < maximumStride && lag >= (stride + 1) * MINIMUM_TERMS_PER_LAG) stride++;
    const start = center - ((windowLength + lag) >> 1);
    const difference = getMeanSquareDifference(samples, start, windowLength, lag, stride);
    cumulativeDifference += difference;
    if (cumulativeDifference === 0) return null;
    const after = (difference * lag) / cumulativeDifference;
    if (middle < before && middle <= after && lag > minimumLag) {
      const dip = interpolateDip(lag - 1, before, middle, after);
      if (dip.depth < WEAK_DIP_THRESHOLD) dips.push(dip);
      if (dip.depth < CLEAR_DIP_THRESHOLD) break;
    }
    before = middle;
    middle = after;
  }
  return selectDip(dips)?.lag ?? null;
}
