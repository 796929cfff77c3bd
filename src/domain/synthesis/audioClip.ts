/** Mono 16-bit PCM. */
export type AudioClip = { samples: Int16Array; sampleRate: number };

export const INT16_FULL_SCALE = 32767;
export const SYNTHESIS_SAMPLE_RATE = 22050;

export function getClipDurationSec(clip: AudioClip): number {
  return clip.samples.length / clip.sampleRate;
}

/** Converts samples from -1 to 1, clamping any beyond that range. */
export function convertToInt16(samples: Float32Array): Int16Array {
  const converted = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    converted[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * INT16_FULL_SCALE;
  }
  return converted;
}

export function joinChunks(chunks: readonly Int16Array[], sampleRate: number): AudioClip {
  const samples = new Int16Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return { samples, sampleRate };
}
