/** Mono 16-bit PCM. */
export type AudioClip = { samples: Int16Array; sampleRate: number };

export const INT16_FULL_SCALE = 32767;

export function getClipDurationSec(clip: AudioClip): number {
  return clip.samples.length / clip.sampleRate;
}
