import type { Envelope } from "../signal/envelope";
import type { AnalysisPlan } from "../types";
import type { Alignment } from "./alignment";
import { findAttackSec, getPeakPower } from "./onsets";
import { getPlayedMidi, shiftFrames, type PlayedNote } from "./playedNotes";
import { getEndSec, getStartSec, type VoicedFrame } from "./segmenter";

/** The time for which one expected note sounded, and its pitch track. */
export type NoteSpan = { onsetSec: number; endSec: number; frames: VoicedFrame[] };

/** A fragment this near in pitch is the same note scooping or sagging. */
const BEND_SEMITONES = 0.8;
const MAXIMUM_FRAGMENT_GAP_SEC = 0.12;
/** The longest crack before a note, as a share of the grid spacing. */
const MAXIMUM_CRACK_SHARE = 0.5;
/** -12 dB: after this the player has released the note and only the room is sounding. */
const RELEASE_POWER_SHARE = 0.06;
const RELEASE_WINDOW_SEC = 0.03;
/** A note that sounds through this share of the next beat was also played for that beat. */
const MINIMUM_HELD_SHARE = 0.6;
const REATTACK_SEARCH_SHARE = 0.3;

function getFrames(note: PlayedNote, midi: number): VoicedFrame[] {
  return shiftFrames(note.frames, getPlayedMidi(note, midi) - note.trackedMidi);
}

function createSpan(onsetSec: number, frames: VoicedFrame[], envelope: Envelope): NoteSpan {
  const peakPower = getPeakPower(envelope, getStartSec({ frames }), getEndSec({ frames }));
  const releasePower = RELEASE_POWER_SHARE * peakPower;
  let last = frames.length - 1;
  while (last > 0 && envelope.getPower(frames[last].timeSec, RELEASE_WINDOW_SEC) < releasePower) {
    last--;
  }
  return { onsetSec, endSec: frames[last].timeSec, frames };
}

/** Joins the unmatched fragments on either side of a matched note: cracks, scoops and sags. */
function collectSpan(
  notes: PlayedNote[],
  index: number,
  isMatched: (index: number) => boolean,
  expectedMidi: number,
  noteDurationSec: number,
  envelope: Envelope,
): NoteSpan {
  const note = notes[index];
  const midi = getPlayedMidi(note, expectedMidi);
  const isBend = (other: PlayedNote): boolean =>
    Math.abs(getPlayedMidi(other, midi) - midi) < BEND_SEMITONES;
  const touchesNext = (otherIndex: number): boolean =>
    getStartSec(notes[otherIndex + 1]) - getEndSec(notes[otherIndex]) < MAXIMUM_FRAGMENT_GAP_SEC;
  let frames = getFrames(note, midi);
  let onsetSec = note.onsetSec;

  for (let before = index - 1; before >= 0 && !isMatched(before); before--) {
    const fragment = notes[before];
    if (notes[before + 1].hasAttack || !touchesNext(before)) break;
    if (note.onsetSec - fragment.onsetSec > MAXIMUM_CRACK_SHARE * noteDurationSec) break;
    if (isBend(fragment)) frames = getFrames(fragment, midi).concat(frames);
    if (isBend(fragment) || fragment.hasAttack) onsetSec = fragment.onsetSec;
  }
  for (let after = index + 1; after < notes.length && !isMatched(after); after++) {
    if (notes[after].hasAttack || !touchesNext(after - 1)) break;
    if (isBend(notes[after])) frames = frames.concat(getFrames(notes[after], midi));
  }
  return createSpan(onsetSec, frames, envelope);
}

/** Divides a span that lasts through the next beat, or returns null when it does not. */
function splitSpan(span: NoteSpan, noteDurationSec: number, envelope: Envelope): NoteSpan[] | null {
  const beatSec = span.onsetSec + noteDurationSec;
  if (span.endSec < beatSec + MINIMUM_HELD_SHARE * noteDurationSec) return null;
  const marginSec = REATTACK_SEARCH_SHARE * noteDurationSec;
  const splitSec =
    findAttackSec(envelope, beatSec - marginSec, beatSec + marginSec, span.endSec) ?? beatSec;
  const firstFrames = span.frames.filter((frame) => frame.timeSec < splitSec);
  const secondFrames = span.frames.slice(firstFrames.length);
  if (firstFrames.length === 0 || secondFrames.length === 0) return null;
  return [
    createSpan(span.onsetSec, firstFrames, envelope),
    createSpan(splitSec, secondFrames, envelope),
  ];
}

/** Returns the span of each expected note, or null where nothing was played for it. */
export function findNoteSpans(
  notes: PlayedNote[],
  { playedIndexes }: Alignment,
  { expectedMidi, noteDurationSec }: AnalysisPlan,
  envelope: Envelope,
): (NoteSpan | null)[] {
  const isMatched = (index: number): boolean => playedIndexes.includes(index);
  const spans = playedIndexes.map((playedIndex, index) =>
    playedIndex === null
      ? null
      : collectSpan(notes, playedIndex, isMatched, expectedMidi[index], noteDurationSec, envelope),
  );
  // A wrong note at its neighbour's pitch has no pitch change to separate the two.
  for (let index = 1; index < spans.length; index++) {
    const previous = spans[index - 1];
    const parts = previous && !spans[index] && splitSpan(previous, noteDurationSec, envelope);
    if (parts) spans.splice(index - 1, 2, ...parts);
  }
  return spans;
}
