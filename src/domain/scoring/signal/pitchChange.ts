import type { SignalHistory } from "./decimator";

/** Noise leaves equal residuals. A weight above 1 gives a noisy gap to the previous note. */
const NEXT_RESIDUAL_WEIGHT = 1.4;

/**
 * Returns the time from `startSec` to `endSec` at which `previousHz` gives way to `nextHz`, or
 * null when that audio has left the history.
 *
 * Subtracting the signal one period earlier cancels the previous note, and subtracting it one
 * period later cancels the next. The change is where switching from the first filter to the second
 * leaves the least energy. It needs no dip in level, so it works for slurs and in reverberation.
 */
export function findPitchChangeSec(
  history: SignalHistory,
  startSec: number,
  endSec: number,
  previousHz: number,
  nextHz: number,
): number | null {
  const { samples, sampleRate, startIndex } = history;
  const previousLag = Math.floor(sampleRate / previousHz);
  const previousFraction = sampleRate / previousHz - previousLag;
  const nextLag = Math.floor(sampleRate / nextHz);
  const nextFraction = sampleRate / nextHz - nextLag;
  const start = Math.round(startSec * sampleRate) - startIndex;
  const end = Math.round(endSec * sampleRate) - startIndex;
  if (start <= previousLag) return null;

  const nextWeight = NEXT_RESIDUAL_WEIGHT;
  let cost = 0;
  let minimumCost = 0;
  let changeIndex = start;
  let olderSample = samples[start - previousLag - 1];
  let newSample = samples[start + nextLag];
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    const oldSample = samples[index - previousLag];
    const newerSample = samples[index + nextLag + 1];
    const previousResidual = sample - oldSample - previousFraction * (olderSample - oldSample);
    const nextResidual = sample - newSample - nextFraction * (newerSample - newSample);
    cost += previousResidual * previousResidual - nextWeight * nextResidual * nextResidual;
    if (cost < minimumCost) {
      minimumCost = cost;
      changeIndex = index;
    }
    olderSample = oldSample;
    newSample = newerSample;
  }
  return (changeIndex + startIndex) / sampleRate;
}
