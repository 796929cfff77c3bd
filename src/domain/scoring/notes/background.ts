import { CENTS_PER_SEMITONE, convertHzToMidi } from "@/src/domain/music/pitch";
import { getMean } from "@/src/domain/statistics";

import type { Envelope } from "../signal/envelope";
import { getEndSec, getStartSec, type Segment } from "./segmenter";

const MAINS_HARMONICS_HZ = [50, 60, 100, 120, 150, 180];
const MAINS_TOLERANCE_CENTS = 4;
/** Noise scatters the measured pitch of hum, so the tolerance grows with aperiodicity. */
const MAINS_TOLERANCE_CENTS_PER_APERIODICITY = 300;
const FLOOR_WINDOW_SEC = 0.1;
/** Quieter than 16-bit quantisation noise. */
const DIGITAL_SILENCE_POWER = 1e-12;
/** 6 dB. */
const MAXIMUM_HUM_TO_FLOOR_RATIO = 4;
/** -32 dB: below a note that noise suppression has lowered by 20 dB. */
const MINIMUM_POWER_FRACTION = 10 ** -3.2;
/** Shorter segments do not set the playing level, since a knock can be very loud. */
const MINIMUM_REFERENCE_FRAME_COUNT = 8;

function getSegmentPower(segment: Segment, envelope: Envelope): number {
  const startSec = getStartSec(segment);
  const endSec = getEndSec(segment);
  return envelope.getPower((startSec + endSec) / 2, endSec - startSec);
}

function getFloorPower(envelope: Envelope): number {
  const powers: number[] = [];
  for (let timeSec = 0; timeSec < envelope.getDurationSec(); timeSec += FLOOR_WINDOW_SEC) {
    powers.push(envelope.getPower(timeSec, FLOOR_WINDOW_SEC));
  }
  // A stream can start with zeros, and the window in which they end is partly silent too.
  const firstAudibleIndex = powers.findIndex((power) => power > DIGITAL_SILENCE_POWER);
  return powers
    .slice(firstAudibleIndex + 1)
    .reduce((floor, power) => Math.min(floor, power), Infinity);
}

function hasMainsPitch({ frames, trackedMidi }: Segment, a4Hz: number): boolean {
  const aperiodicity = getMean(frames.map((frame) => frame.aperiodicity));
  const toleranceCents =
    MAINS_TOLERANCE_CENTS + MAINS_TOLERANCE_CENTS_PER_APERIODICITY * aperiodicity;
  return MAINS_HARMONICS_HZ.some(
    (hz) => CENTS_PER_SEMITONE * Math.abs(trackedMidi - convertHzToMidi(hz, a4Hz)) < toleranceCents,
  );
}

/**
 * Removes mains hum, and sound far quieter than the playing. Hum is in the tuba's range, so pitch
 * alone cannot identify it, but it never stops: it is no louder than the quietest moment.
 * Every level is relative, so the microphone's gain changes nothing.
 */
export function removeBackground(segments: Segment[], envelope: Envelope, a4Hz: number): Segment[] {
  const humPowerLimit = MAXIMUM_HUM_TO_FLOOR_RATIO * getFloorPower(envelope);
  const audibleSegments = segments.filter(
    (segment) =>
      getSegmentPower(segment, envelope) > humPowerLimit || !hasMainsPitch(segment, a4Hz),
  );
  const playingPower = audibleSegments
    .filter((segment) => segment.frames.length >= MINIMUM_REFERENCE_FRAME_COUNT)
    .reduce((power, segment) => Math.max(power, getSegmentPower(segment, envelope)), 0);
  return audibleSegments.filter(
    (segment) => getSegmentPower(segment, envelope) > MINIMUM_POWER_FRACTION * playingPower,
  );
}
