export type Envelope = {
  pushSamples(samples: Float32Array): void;
  getDurationSec(): number;
  /** Returns the mean square of the audio in a window, which is limited to the recording. */
  getPower(centerSec: number, windowSec: number): number;
  isClipped(): boolean;
};

const BLOCK_SEC = 0.0025;
/** A mean square needs no anti-aliasing filter, so reading samples at about this rate is enough. */
const READ_RATE = 11025;
const CLIPPED_SQUARE = 0.99 ** 2;
/** A knock on the stand clips for less time than this. */
const MINIMUM_CLIPPED_SEC = 0.01;

/** Records the level of the full-band signal, as cumulative sums of 2.5 ms blocks. */
export function createEnvelope(sampleRate: number): Envelope {
  const readStride = Math.max(1, Math.round(sampleRate / READ_RATE));
  const readsPerBlock = Math.round((BLOCK_SEC * sampleRate) / readStride);
  const blockLength = readsPerBlock * readStride;
  const blocksPerSec = sampleRate / blockLength;
  const cumulativePower = [0];
  // Both indexes count from the start of the next buffer.
  let nextReadIndex = 0;
  let nextBlockEnd = blockLength;
  let blockEnergy = 0;
  let clippedCount = 0;

  function pushSamples(samples: Float32Array): void {
    const stride = readStride;
    const clippedSquare = CLIPPED_SQUARE;
    const length = samples.length;
    let index = nextReadIndex;
    while (index < length) {
      const end = nextBlockEnd < length ? nextBlockEnd : length;
      let energy = blockEnergy;
      for (; index < end; index += stride) {
        const sample = samples[index];
        const square = sample * sample;
        if (square < clippedSquare) energy += square;
        // NaN fails both comparisons and counts as silence.
        else if (square >= clippedSquare) {
          energy += 1;
          clippedCount++;
        }
      }
      blockEnergy = energy;
      if (index >= nextBlockEnd) {
        cumulativePower.push(cumulativePower[cumulativePower.length - 1] + energy / readsPerBlock);
        blockEnergy = 0;
        nextBlockEnd += blockLength;
      }
    }
    nextReadIndex = index - length;
    nextBlockEnd -= length;
  }

  function getPower(centerSec: number, windowSec: number): number {
    const blockCount = cumulativePower.length - 1;
    const windowBlockCount = (windowSec * blocksPerSec + 0.5) | 0;
    let start = (centerSec * blocksPerSec - windowBlockCount / 2 + 0.5) | 0;
    if (start > blockCount - windowBlockCount) start = blockCount - windowBlockCount;
    if (start < 0) start = 0;
    const end = start + windowBlockCount < blockCount ? start + windowBlockCount : blockCount;
    return (cumulativePower[end] - cumulativePower[start]) / windowBlockCount;
  }

  return {
    pushSamples,
    getPower,
    getDurationSec: () => (cumulativePower.length - 1) / blocksPerSec,
    isClipped: () => (clippedCount * readStride) / sampleRate >= MINIMUM_CLIPPED_SEC,
  };
}
