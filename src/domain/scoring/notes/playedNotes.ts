import { convertRatioToSemitones, SEMITONES_PER_OCTAVE } from "@/src/domain/music/pitch";
import { getMean } from "@/src/domain/statistics";

import type { Envelope } from "../signal/envelope";
import { findAttackSec } from "./onsets";
import { getEndSec, getStartSec, type Segment, type VoicedFrame } from "./segmenter";

/** A note as it was played, before it is matched to the exercise. */
export type PlayedNote = {
  onsetSec: number;
  /** True when the note starts from a gap in level, and false when it is slurred. */
  hasAttack: boolean;
  /** As tracked, so some may be at a harmonic or a subharmonic of the note. */
  frames: VoicedFrame[];
  /** The pitches that the note may have, likeliest first. They are harmonics of one another. */
  readingsMidi: number[];
};

type SegmentGroup = { onsetSec: number; hasAttack: boolean; segments: Segment[] };

/** A low note can sound for this long before its pitch is clear. */
const MAXIMUM_ATTACK_SEC = 0.2;
/** Frames can stay voiced this far into a gap. */
const GAP_OVERLAP_SEC = 0.03;
/** A click or a burst of noise hides the pitch of a held note for less than this. */
const MAXIMUM_DROPOUT_SEC = 0.2;
const SAME_NOTE_SEMITONES = 0.35;
const MAXIMUM_HARMONIC_NUMBER = 4;
/** Frames further than this from every harmonic of the note are left out of it. */
const MAXIMUM_FOLDED_SEMITONES = 2;
/** A longer jump to a harmonic is the player's, unless the spectrum says otherwise. */
const MAXIMUM_TRACKING_ERROR_FRAME_COUNT = 30;
/** A pitch that the tracker held for less than this fraction of the longest is no reading. */
const MINIMUM_READING_FRACTION = 0.2;
/** Weight of the less likely of a segment's two pitches. */
const OTHER_READING_WEIGHT = 0.75;

/** Returns the signed harmonic interval nearest to `semitones`, which is 0 for a unison. */
function getNearestHarmonicInterval(semitones: number): number {
  const harmonicNumber = Math.round(2 ** (Math.abs(semitones) / SEMITONES_PER_OCTAVE));
  if (harmonicNumber === 1 || harmonicNumber > MAXIMUM_HARMONIC_NUMBER) return 0;
  return Math.sign(semitones) * convertRatioToSemitones(harmonicNumber);
}

function isSamePitch(firstMidi: number, secondMidi: number): boolean {
  return Math.abs(firstMidi - secondMidi) < SAME_NOTE_SEMITONES;
}

/**
 * Returns the reading nearest to `expectedMidi`. Hum can imitate a weak fundamental and noise can
 * hide one, so where the evidence is divided the player is believed.
 */
export function getPlayedMidi({ readingsMidi }: PlayedNote, expectedMidi: number): number {
  if (readingsMidi.length === 1) return readingsMidi[0];
  return readingsMidi.reduce((best, midi) =>
    Math.abs(midi - expectedMidi) < Math.abs(best - expectedMidi) ? midi : best,
  );
}

/** Returns the note's frames, each moved from the harmonic that was tracked to `playedMidi`. */
export function foldFrames({ frames }: PlayedNote, playedMidi: number): VoicedFrame[] {
  return frames.flatMap((frame) => {
    const interval = getNearestHarmonicInterval(frame.midi - playedMidi);
    const folded = interval === 0 ? frame : { ...frame, midi: frame.midi - interval };
    return Math.abs(folded.midi - playedMidi) < MAXIMUM_FOLDED_SEMITONES ? folded : [];
  });
}

function isSameNote(first: Segment, second: Segment): boolean {
  if (isSamePitch(first.fundamentalMidi, second.fundamentalMidi)) return true;
  const semitones = second.trackedMidi - first.trackedMidi;
  const isBrief =
    Math.min(first.frames.length, second.frames.length) <= MAXIMUM_TRACKING_ERROR_FRAME_COUNT;
  return isSamePitch(semitones, isBrief ? getNearestHarmonicInterval(semitones) : 0);
}

function createPlayedNote({ onsetSec, hasAttack, segments }: SegmentGroup): PlayedNote {
  const readings: { midi: number; frameCount: number }[] = [];
  const addReading = (midi: number, frameCount: number): void => {
    const reading = readings.find((other) => isSamePitch(other.midi, midi));
    if (reading) reading.frameCount += frameCount;
    else readings.push({ midi, frameCount });
  };
  for (const { frames, trackedMidi, fundamentalMidi, isFundamentalLikely } of segments) {
    const meanMidi = getMean(frames.map((frame) => frame.midi));
    const lowerMidi = meanMidi + (fundamentalMidi - trackedMidi);
    addReading(isFundamentalLikely ? lowerMidi : meanMidi, frames.length);
    if (fundamentalMidi !== trackedMidi) {
      addReading(isFundamentalLikely ? meanMidi : lowerMidi, OTHER_READING_WEIGHT * frames.length);
    }
  }
  readings.sort((first, second) => second.frameCount - first.frameCount);
  const frames = segments.flatMap((segment) => segment.frames);
  const readingsMidi = readings
    .filter(({ frameCount }) => frameCount >= MINIMUM_READING_FRACTION * readings[0].frameCount)
    .map(({ midi }) => midi);
  return { onsetSec, hasAttack, frames, readingsMidi };
}

/** Finds each segment's onset, and joins the segments that a dropout or tracking error divided. */
export function findPlayedNotes(segments: Segment[], envelope: Envelope): PlayedNote[] {
  const groups: SegmentGroup[] = [];
  segments.forEach((segment, index) => {
    const startSec = getStartSec(segment);
    const previousEndSec = index > 0 ? getEndSec(segments[index - 1]) : -Infinity;
    const earliestSec = Math.max(
      0,
      startSec - MAXIMUM_ATTACK_SEC,
      previousEndSec - GAP_OVERLAP_SEC,
    );
    const attackSec = findAttackSec(envelope, earliestSec, startSec, getEndSec(segment));
    const group = groups[groups.length - 1];
    const continuesGroup =
      attackSec === null &&
      startSec - previousEndSec <= MAXIMUM_DROPOUT_SEC &&
      group.segments.some((other) => isSameNote(other, segment));
    if (continuesGroup) {
      group.segments.push(segment);
    } else {
      const onsetSec = attackSec ?? segment.pitchChangeSec ?? startSec;
      groups.push({ onsetSec, hasAttack: attackSec !== null, segments: [segment] });
    }
  });
  return groups.map(createPlayedNote);
}
