import { convertMidiToHz, SEMITONES_PER_OCTAVE } from "@/src/domain/music/pitch";
import { getMean, getMedian } from "@/src/domain/statistics";

import {
  createDecimator,
  getRecentPower,
  MAXIMUM_CHUNK_LENGTH,
  type SignalHistory,
} from "./signal/decimator";
import { findSubharmonic } from "./signal/fundamental";
import { REFINEMENT_LENGTH, refinePeriod, type PeriodEstimate } from "./signal/refinement";
import { searchPeriod, type SearchRange } from "./signal/yin";

export type PitchFrame = { timeSec: number; frequencyHz: number | null; aperiodicity: number };

export type PitchTrackerOptions = {
  sampleRate: number;
  /** The sounding range in which notes are expected. It sets the decimation and the window. */
  lowestMidi: number;
  highestMidi: number;
  /** How far outside that range a pitch is still found. */
  marginSemitones?: number;
  /** Receives every frame in order, while the audio around it is in `history`. */
  onFrame?: (frame: PitchFrame, history: SignalHistory) => void;
};

export type PitchTracker = {
  pushSamples(samples: Float32Array): void;
  /** Returns the pitch of about the last 100 ms, or null when it had no clear pitch. */
  getCurrentFrequencyHz(): number | null;
};

export const FRAME_SEC = 0.01;
const MINIMUM_SAMPLE_RATE = 8000;
const DEFAULT_MARGIN_SEMITONES = 2;
/** The range is approximate, so any reference pitch serves. */
const NOMINAL_A4_HZ = 440;
const MINIMUM_FREQUENCY_HZ = 26;
/** Keeps the harmonics that carry a low note through a phone's microphone. */
const MINIMUM_DECIMATED_RATE = 5300;
const SAMPLES_PER_SHORTEST_PERIOD = 14;
const PERIODS_PER_WINDOW = 1.5;
const MINIMUM_WINDOW_SEC = 0.015;
/** A note an octave higher also repeats at the old period, so only a search can notice it. */
const VOICED_SEARCH_INTERVAL_FRAMES = 4;
const UNVOICED_SEARCH_INTERVAL_FRAMES = 2;
const READING_FRAME_COUNT = 10;
const MINIMUM_READING_FRAME_COUNT = 6;
/** About 85 cents: frames further from the median belong to another note. */
const READING_TOLERANCE = 0.05;
/** -66 dBFS. Below it the needle would follow hum. Scoring has no absolute threshold. */
const MINIMUM_READING_POWER = 10 ** -6.6;
const READING_LEVEL_SEC = 0.04;
const HARMONIC_CHECK_SEC = 0.3;

/** Creates a streaming pitch tracker whose memory use does not grow with time. */
export function createPitchTracker(options: PitchTrackerOptions): PitchTracker {
  const { sampleRate, lowestMidi, highestMidi, onFrame } = options;
  if (!(sampleRate >= MINIMUM_SAMPLE_RATE && Number.isFinite(sampleRate))) {
    throw new RangeError(`sampleRate must be at least ${MINIMUM_SAMPLE_RATE}, got ${sampleRate}`);
  }
  if (!(lowestMidi >= 0 && lowestMidi <= highestMidi && highestMidi <= 127)) {
    throw new RangeError(
      `lowestMidi and highestMidi must be ordered within 0 to 127, got ${lowestMidi} and ${highestMidi}`,
    );
  }
  const marginRatio =
    2 ** ((options.marginSemitones ?? DEFAULT_MARGIN_SEMITONES) / SEMITONES_PER_OCTAVE);
  const lowestHz = Math.max(MINIMUM_FREQUENCY_HZ, convertMidiToHz(lowestMidi, NOMINAL_A4_HZ));
  const highestHz = convertMidiToHz(highestMidi, NOMINAL_A4_HZ);
  const minimumHz = Math.max(MINIMUM_FREQUENCY_HZ, lowestHz / marginRatio);
  const targetRate = Math.max(MINIMUM_DECIMATED_RATE, SAMPLES_PER_SHORTEST_PERIOD * highestHz);
  const factor = Math.max(1, Math.floor(sampleRate / targetRate));
  const decimator = createDecimator(sampleRate, factor, lowestHz / 2);
  const { history } = decimator;
  const range: SearchRange = {
    minimumLag: Math.floor(history.sampleRate / (highestHz * marginRatio)),
    maximumLag: Math.ceil(history.sampleRate / minimumHz),
    windowLength: Math.ceil(
      Math.max(MINIMUM_WINDOW_SEC, PERIODS_PER_WINDOW / lowestHz) * history.sampleRate,
    ),
  };
  const lookaheadLength = Math.max(range.windowLength, range.maximumLag) + 2 * REFINEMENT_LENGTH;
  const recentFrames: PitchFrame[] = [];
  let frameIndex = 0;
  let framesSinceSearch = Infinity;
  let estimate: PeriodEstimate | null = null;

  /** A held note needs only its last period refined, which costs far less than a search. */
  function estimatePeriod(center: number): PeriodEstimate | null {
    framesSinceSearch++;
    if (estimate && framesSinceSearch < VOICED_SEARCH_INTERVAL_FRAMES) {
      const followed = refinePeriod(history.samples, center, estimate.period);
      if (followed && followed.period <= range.maximumLag) return followed;
    }
    if (framesSinceSearch < UNVOICED_SEARCH_INTERVAL_FRAMES) return null;
    framesSinceSearch = 0;
    const period = searchPeriod(history.samples, center, range);
    return period === null ? null : refinePeriod(history.samples, center, period);
  }

  function emitFrames(): void {
    for (; ; frameIndex++) {
      const timeSec = frameIndex * FRAME_SEC;
      const centerIndex = Math.round(timeSec * history.sampleRate);
      if (centerIndex + lookaheadLength > history.endIndex) return;
      estimate = estimatePeriod(centerIndex - history.startIndex);
      const frame = {
        timeSec,
        frequencyHz: estimate && history.sampleRate / estimate.period,
        aperiodicity: estimate?.aperiodicity ?? 1,
      };
      recentFrames[frameIndex % READING_FRAME_COUNT] = frame;
      onFrame?.(frame, history);
    }
  }

  function pushSamples(samples: Float32Array): void {
    for (let start = 0; start < samples.length; start += MAXIMUM_CHUNK_LENGTH) {
      decimator.pushSamples(samples.subarray(start, start + MAXIMUM_CHUNK_LENGTH));
      emitFrames();
    }
  }

  function getCurrentFrequencyHz(): number | null {
    if (getRecentPower(history, READING_LEVEL_SEC) < MINIMUM_READING_POWER) return null;
    const voicedHz = recentFrames.flatMap((frame) => frame.frequencyHz ?? []);
    const medianHz = getMedian(voicedHz);
    // The tracker can alternate between a note and its second harmonic.
    const agreeingHz = voicedHz
      .map((hz) => hz / 2 ** Math.round(Math.log2(hz / medianHz)))
      .filter((hz) => Math.abs(hz / medianHz - 1) < READING_TOLERANCE);
    if (agreeingHz.length < MINIMUM_READING_FRAME_COUNT) return null;
    const trackedHz = getMean(agreeingHz);
    const endSec = history.endIndex / history.sampleRate;
    const subharmonic = findSubharmonic(history, endSec - HARMONIC_CHECK_SEC, endSec, trackedHz);
    if (!subharmonic?.isLikely) return trackedHz;
    const fundamentalHz = trackedHz / subharmonic.harmonicNumber;
    return fundamentalHz >= minimumHz ? fundamentalHz : trackedHz;
  }

  return { pushSamples, getCurrentFrequencyHz };
}
