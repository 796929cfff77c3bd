import type { Envelope } from "../signal/envelope";
import { getMean } from "../statistics";
import { findAttackSec } from "./onsets";
import { getEndSec, getStartSec, type Segment, type VoicedFrame } from "./segmenter";

/** A note as it was played, before it is matched to the exercise. */
export type PlayedNote = {
  onsetSec: number;
  /** True when the note starts from a gap in level, and false when it is slurred. */
  hasAttack: boolean;
  frames: VoicedFrame[];
  /** Mean pitch of `frames`. */
  trackedMidi: number;
  /** Lower than `trackedMidi` when the tracker appears to have followed a harmonic. */
  fundamentalMidi: number;
};

/** A low note can sound for this long before its pitch is clear. */
const MAXIMUM_ATTACK_SEC = 0.2;
/** Frames can stay voiced this far into a gap. */
const GAP_OVERLAP_SEC = 0.03;
/** A click or a burst of noise hides the pitch of a held note for less than this. */
const MAXIMUM_DROPOUT_SEC = 0.2;
const SAME_NOTE_SEMITONES = 0.35;

/**
 * Returns the reading of the note's pitch that is nearer to `expectedMidi`. Hum can imitate a
 * weak fundamental, so where the tracker and the spectrum disagree the player is believed.
 */
export function getPlayedMidi(
  { trackedMidi, fundamentalMidi }: Pick<Segment, "trackedMidi" | "fundamentalMidi">,
  expectedMidi: number,
): number {
  return 2 * expectedMidi < trackedMidi + fundamentalMidi ? fundamentalMidi : trackedMidi;
}

export function shiftFrames(frames: VoicedFrame[], semitones: number): VoicedFrame[] {
  if (semitones === 0) return frames;
  return frames.map((frame) => ({ ...frame, midi: frame.midi + semitones }));
}

function createPlayedNote(
  segment: Segment,
  previous: PlayedNote | undefined,
  envelope: Envelope,
): PlayedNote {
  const startSec = getStartSec(segment);
  const earliestSec = Math.max(
    startSec - MAXIMUM_ATTACK_SEC,
    previous ? getEndSec(previous) - GAP_OVERLAP_SEC : 0,
  );
  const attackSec = findAttackSec(envelope, earliestSec, startSec, getEndSec(segment));
  const trackedMidi = getMean(segment.frames.map((frame) => frame.midi));
  return {
    onsetSec: attackSec ?? segment.pitchChangeSec ?? startSec,
    hasAttack: attackSec !== null,
    frames: segment.frames,
    trackedMidi,
    fundamentalMidi: trackedMidi + (segment.fundamentalMidi - segment.trackedMidi),
  };
}

/** Returns the two as one note when `next` only continues `previous`, and otherwise null. */
function mergeNotes(previous: PlayedNote, next: PlayedNote): PlayedNote | null {
  if (next.hasAttack || getStartSec(next) - getEndSec(previous) > MAXIMUM_DROPOUT_SEC) return null;
  const isSamePitch = (first: number, second: number): boolean =>
    Math.abs(first - second) < SAME_NOTE_SEMITONES;
  const { trackedMidi, fundamentalMidi } =
    previous.frames.length >= next.frames.length ? previous : next;
  const merged = { ...previous, trackedMidi, fundamentalMidi };
  if (isSamePitch(previous.trackedMidi, next.trackedMidi)) {
    return { ...merged, frames: previous.frames.concat(next.frames) };
  }
  if (!isSamePitch(previous.fundamentalMidi, next.fundamentalMidi)) return null;
  const getFundamentalFrames = (note: PlayedNote): VoicedFrame[] =>
    shiftFrames(note.frames, note.fundamentalMidi - note.trackedMidi);
  const frames = getFundamentalFrames(previous).concat(getFundamentalFrames(next));
  return { ...merged, frames, trackedMidi: fundamentalMidi };
}

/** Gives each segment its onset, and joins the segments of a note that a dropout divided. */
export function findPlayedNotes(segments: Segment[], envelope: Envelope): PlayedNote[] {
  const notes: PlayedNote[] = [];
  for (const segment of segments) {
    const previous: PlayedNote | undefined = notes[notes.length - 1];
    const note = createPlayedNote(segment, previous, envelope);
    const merged = previous && mergeNotes(previous, note);
    if (merged) notes[notes.length - 1] = merged;
    else notes.push(note);
  }
  return notes;
}
