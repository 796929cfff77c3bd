import {
  convertHzToMidi,
  convertMidiToHz,
  convertRatioToSemitones,
} from "@/src/domain/music/pitch";
import { getMedian } from "@/src/domain/statistics";

import type { PitchFrame } from "../pitchTracker";
import type { SignalHistory } from "../signal/decimator";
import { findSubharmonic } from "../signal/fundamental";
import { findPitchChangeSec } from "../signal/pitchChange";

export type VoicedFrame = { timeSec: number; midi: number; aperiodicity: number };

/** A run of frames at one pitch. */
export type Segment = {
  frames: VoicedFrame[];
  /** Median pitch at the start of the segment, as tracked. */
  trackedMidi: number;
  /** Lower than `trackedMidi` when the spectrum suggests that the tracker followed a harmonic. */
  fundamentalMidi: number;
  /** True when `fundamentalMidi` is likelier than `trackedMidi`. */
  isFundamentalLikely: boolean;
  /** When this pitch took over from the previous segment's. Null after a rest. */
  pitchChangeSec: number | null;
};

export type Segmenter = {
  pushFrame(frame: PitchFrame, history: SignalHistory): void;
  finishSegments(): Segment[];
};

/** Wider than vibrato, and narrower than a semitone between two badly tuned notes. */
const TOLERANCE_SEMITONES = 0.35;
/** The reference pitch is a moving mean of about this many frames, so it follows slow drift. */
const REFERENCE_FRAME_COUNT = 15;
const MINIMUM_FRAME_COUNT = 4;
/** A segment ends after this many frames in a row that are unvoiced or at another pitch. */
const MAXIMUM_MISS_COUNT = 3;
/** The tracker can jump to a harmonic for a moment, so such a jump must last longer to count. */
const MAXIMUM_HARMONIC_MISS_COUNT = 10;
const HARMONIC_INTERVALS = [2, 3].map(convertRatioToSemitones);
/** A segment's audio is inspected at this length, or at its end, while it is still in the history. */
const INSPECTION_FRAME_COUNT = 40;
const MAXIMUM_TRANSITION_SEC = 0.25;
const TRANSITION_MARGIN_SEC = 0.04;

function isHarmonicInterval(semitones: number): boolean {
  return HARMONIC_INTERVALS.some(
    (interval) => Math.abs(Math.abs(semitones) - interval) < TOLERANCE_SEMITONES,
  );
}

export function getStartSec({ frames }: { frames: VoicedFrame[] }): number {
  return frames[0].timeSec;
}

export function getEndSec({ frames }: { frames: VoicedFrame[] }): number {
  return frames[frames.length - 1].timeSec;
}

function inspectFrames(
  frames: VoicedFrame[],
  previous: Segment | undefined,
  history: SignalHistory,
  a4Hz: number,
): Segment {
  const trackedMidi = getMedian(frames.map((frame) => frame.midi));
  const trackedHz = convertMidiToHz(trackedMidi, a4Hz);
  const startSec = getStartSec({ frames });
  const endSec = getEndSec({ frames });
  const subharmonic = findSubharmonic(history, startSec, endSec, trackedHz);
  let pitchChangeSec = null;
  if (previous && startSec - getEndSec(previous) < MAXIMUM_TRANSITION_SEC) {
    const lastFrames = previous.frames.slice(-REFERENCE_FRAME_COUNT);
    pitchChangeSec = findPitchChangeSec(
      history,
      Math.max(getStartSec(previous), getEndSec(previous) - TRANSITION_MARGIN_SEC),
      Math.min(endSec, startSec + TRANSITION_MARGIN_SEC),
      convertMidiToHz(getMedian(lastFrames.map((frame) => frame.midi)), a4Hz),
      trackedHz,
    );
  }
  return {
    frames,
    trackedMidi,
    fundamentalMidi: trackedMidi - convertRatioToSemitones(subharmonic?.harmonicNumber ?? 1),
    isFundamentalLikely: subharmonic?.isLikely ?? false,
    pitchChangeSec,
  };
}

/** Cuts the pitch track into segments as it arrives, so little work is left for the end. */
export function createSegmenter(a4Hz: number): Segmenter {
  const segments: Segment[] = [];
  let frames: VoicedFrame[] = [];
  let misses: (VoicedFrame | null)[] = [];
  let referenceMidi = 0;
  let signalHistory: SignalHistory;

  function addSegment(): void {
    segments.push(inspectFrames(frames, segments[segments.length - 1], signalHistory, a4Hz));
  }

  function closeSegment(): void {
    if (frames.length >= MINIMUM_FRAME_COUNT && frames.length < INSPECTION_FRAME_COUNT) {
      addSegment();
    }
    const pendingFrames = misses;
    frames = [];
    misses = [];
    pendingFrames.forEach(addFrame);
  }

  function addFrame(frame: VoicedFrame | null): void {
    if (frames.length === 0) {
      if (!frame) return;
      referenceMidi = frame.midi;
    }
    if (frame && Math.abs(frame.midi - referenceMidi) < TOLERANCE_SEMITONES) {
      frames.push(frame);
      if (misses.length > 0) misses = [];
      referenceMidi +=
        (frame.midi - referenceMidi) / Math.min(frames.length, REFERENCE_FRAME_COUNT);
      if (frames.length === INSPECTION_FRAME_COUNT) addSegment();
      return;
    }
    misses.push(frame);
    const isHarmonic = frame && isHarmonicInterval(frame.midi - referenceMidi);
    if (misses.length >= (isHarmonic ? MAXIMUM_HARMONIC_MISS_COUNT : MAXIMUM_MISS_COUNT)) {
      closeSegment();
    }
  }

  return {
    pushFrame({ timeSec, frequencyHz, aperiodicity }, history) {
      signalHistory = history;
      if (frequencyHz === null) addFrame(null);
      else addFrame({ timeSec, midi: convertHzToMidi(frequencyHz, a4Hz), aperiodicity });
    },
    finishSegments() {
      while (frames.length > 0) closeSegment();
      return segments;
    },
  };
}
