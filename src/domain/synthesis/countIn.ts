import { BEATS_PER_BAR } from "@/src/domain/music/phrase";

import { INT16_FULL_SCALE, SYNTHESIS_SAMPLE_RATE, type AudioClip } from "./audioClip";

const CLICK_SEC = 0.05;
const CLICK_DECAY_SEC = 0.009;
const DOWNBEAT_HZ = 1760;
const OTHER_BEAT_HZ = 1320;
const PEAK_LEVEL = 0.9;

/** Silence before the first click, which a speaker that is waking up would otherwise cut off. */
export const COUNT_IN_LEAD_SEC = 0.3;

function renderClick(frequencyHz: number): Int16Array {
  return Int16Array.from({ length: Math.round(CLICK_SEC * SYNTHESIS_SAMPLE_RATE) }, (_, index) => {
    const timeSec = index / SYNTHESIS_SAMPLE_RATE;
    const level = PEAK_LEVEL * INT16_FULL_SCALE * Math.exp(-timeSec / CLICK_DECAY_SEC);
    return level * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
}

/** One bar of clicks. It ends with the last click, so the microphone can open before the downbeat. */
export function synthesizeCountIn(beatDurationSec: number): AudioClip {
  const getOffset = (beatIndex: number): number =>
    Math.round((COUNT_IN_LEAD_SEC + beatIndex * beatDurationSec) * SYNTHESIS_SAMPLE_RATE);
  const click = renderClick(OTHER_BEAT_HZ);
  const samples = new Int16Array(getOffset(BEATS_PER_BAR - 1) + click.length);
  samples.set(renderClick(DOWNBEAT_HZ), getOffset(0));
  for (let beatIndex = 1; beatIndex < BEATS_PER_BAR; beatIndex++)
    samples.set(click, getOffset(beatIndex));
  return { samples, sampleRate: SYNTHESIS_SAMPLE_RATE };
}
