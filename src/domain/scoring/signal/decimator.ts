/** The most recent decimated audio. `samples[0]` has the absolute index `startIndex`. */
export type SignalHistory = {
  readonly sampleRate: number;
  readonly samples: Float32Array;
  startIndex: number;
  endIndex: number;
};

export type Decimator = {
  history: SignalHistory;
  /** `samples` must not be longer than MAXIMUM_CHUNK_LENGTH. */
  pushSamples(samples: Float32Array): void;
};

export const MAXIMUM_CHUNK_LENGTH = 8192;
const HISTORY_SEC = 1.5;
/** Larger output comes only from corrupt input, which would stay in the recursive filter. */
const MAXIMUM_VALID_SAMPLE = 1000;

export function getRecentPower(history: SignalHistory, durationSec: number): number {
  const { samples, sampleRate, startIndex, endIndex } = history;
  const length = Math.round(durationSec * sampleRate);
  const end = endIndex - startIndex;
  let energy = 0;
  for (let index = end - length; index < end; index++) energy += samples[index] * samples[index];
  return energy / length;
}

/**
 * Lowers the sample rate by `factor`. A triangular window limits aliasing, a [1 2 1] kernel
 * removes what is near the new Nyquist frequency and would spoil interpolation between lags, and
 * a one-pole high-pass at `highPassHz` removes offset and rumble.
 */
export function createDecimator(inputRate: number, factor: number, highPassHz: number): Decimator {
  const sampleRate = inputRate / factor;
  const retainedLength = Math.ceil(HISTORY_SEC * sampleRate);
  // The history starts with silence, so windows around the first samples need no special case.
  const history: SignalHistory = {
    sampleRate,
    samples: new Float32Array(2 * retainedLength + MAXIMUM_CHUNK_LENGTH),
    startIndex: -retainedLength,
    endIndex: 0,
  };
  const input = new Float32Array(MAXIMUM_CHUNK_LENGTH + factor);
  let inputLength = 0;
  let filterState = [0, 0, 0, 0, 0];

  function discardOldSamples(): void {
    const excessLength = history.endIndex - history.startIndex - retainedLength;
    if (excessLength < retainedLength) return;
    history.samples.set(history.samples.subarray(excessLength, excessLength + retainedLength));
    history.startIndex += excessLength;
  }

  // Hermes keeps only parameters and local variables in registers, so the loop uses nothing else.
  function filterBlocks(source: Float32Array, blockCount: number, blockLength: number): void {
    const output = history.samples;
    const outputStart = history.endIndex - history.startIndex;
    const outputEnd = outputStart + blockCount;
    const gain = 1 / (4 * blockLength * blockLength);
    const feedback = Math.exp((-2 * Math.PI * highPassHz) / sampleRate);
    const limit = MAXIMUM_VALID_SAMPLE / gain;
    let [risingHalf, previous, beforePrevious, previousSmoothed, filtered] = filterState;
    let sourceIndex = 0;
    for (let outputIndex = outputStart; outputIndex < outputEnd; outputIndex++) {
      let sum = 0;
      let fallingHalf = 0;
      for (const end = sourceIndex + blockLength; sourceIndex < end; sourceIndex++) {
        sum += source[sourceIndex];
        fallingHalf += sum;
      }
      const current = risingHalf + fallingHalf;
      risingHalf = blockLength * sum - fallingHalf;
      const smoothed = current + 2 * previous + beforePrevious;
      filtered = feedback * filtered + smoothed - previousSmoothed;
      if (!(filtered < limit && filtered > -limit)) filtered = 0;
      beforePrevious = previous;
      previous = current;
      previousSmoothed = smoothed;
      output[outputIndex] = filtered * gain;
    }
    filterState = [risingHalf, previous, beforePrevious, previousSmoothed, filtered];
  }

  function pushSamples(samples: Float32Array): void {
    discardOldSamples();
    input.set(samples, inputLength);
    inputLength += samples.length;
    const blockCount = Math.floor(inputLength / factor);
    filterBlocks(input, blockCount, factor);
    history.endIndex += blockCount;
    input.copyWithin(0, blockCount * factor, inputLength);
    inputLength -= blockCount * factor;
  }

  return { history, pushSamples };
}
