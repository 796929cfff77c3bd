import { CENTS_PER_SEMITONE } from "@/src/domain/music/pitch";
import { getMean, getSum } from "@/src/domain/statistics";

import type { Segment, VoicedFrame } from "./segmenter";

/** Held notes move by about 10 cents a second, fast low notes by up to 130, and speech by 300. */
const MINIMUM_GLIDE_CENTS_PER_SEC = 110;

/** Compares the means of the two halves, which vibrato hardly moves. */
function isGlide({ frames }: Segment): boolean {
  const middle = frames.length >> 1;
  const getChange = (key: keyof VoicedFrame): number =>
    getMean(frames.slice(middle).map((frame) => frame[key])) -
    getMean(frames.slice(0, middle).map((frame) => frame[key]));
  const centsPerSec = (CENTS_PER_SEMITONE * getChange("midi")) / getChange("timeSec");
  return Math.abs(centsPerSec) >= MINIMUM_GLIDE_CENTS_PER_SEC;
}

/**
 * Returns true when most of the pitched sound glides. Enough syllables of speech pass through the
 * expected pitches to be scored by chance, so such a recording must fit the exercise closely.
 */
export function resemblesSpeech(segments: Segment[]): boolean {
  const countFrames = (group: Segment[]): number =>
    getSum(group.map(({ frames }) => frames.length));
  return countFrames(segments.filter(isGlide)) > countFrames(segments) / 2;
}
