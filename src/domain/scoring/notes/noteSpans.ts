import type { Envelope } from "../signal/envelope";
import type { AnalysisPlan } from "../types";
import type { Alignment } from "./alignment";
import { continuesNote, isBend, isContiguous } from "./cracks";
import { findAttackSec, getPeakPower } from "./onsets";
import { foldFrames, getPlayedMidi, type PlayedNote } from "./playedNotes";
import { getEndSec, getStartSec, type VoicedFrame } from "./segmenter";

/** The time for which one expected note sounded, and its pitch track. */
export type NoteSpan = { onsetSec: number; endSec: number; frames: VoicedFrame[] };

/** -12 dB: after this the player has released the note and only the room is sounding. */
const RELEASE_POWER_FRACTION = 0.06;
const RELEASE_WINDOW_SEC = 0.03;
/** A note that sounds through this fraction of the next beat was also played for that beat. */
const MINIMUM_HELD_FRACTION = 0.6;
const REATTACK_SEARCH_FRACTION = 0.3;

function createSpan(onsetSec: number, frames: VoicedFrame[], envelope: Envelope): NoteSpan {
  const peakPower = getPeakPower(envelope, getStartSec({ frames }), getEndSec({ frames }));
  const releasePower = RELEASE_POWER_FRACTION * peakPower;
  let last = frames.length - 1;
  while (last > 0 && envelope.getPower(frames[last].timeSec, RELEASE_WINDOW_SEC) < releasePower) {
    last--;
  }
  return { onsetSec, endSec: frames[last].timeSec, frames };
}

/** Joins a matched note with the unmatched scoops before it and sags after it. */
function collectSpan(
  notes: PlayedNote[],
  index: number,
  playedIndexes: Alignment["playedIndexes"],
  expectedMidi: number,
  envelope: Envelope,
): NoteSpan {
  const midi = getPlayedMidi(notes[index], expectedMidi);
  const isPart = (otherIndex: number): boolean =>
    otherIndex in notes && !playedIndexes.includes(otherIndex) && isBend(notes[otherIndex], midi);
  let first = index;
  let last = index;
  const endsPreviousNote = (otherIndex: number): boolean =>
    playedIndexes.includes(otherIndex - 1) &&
    continuesNote(notes[otherIndex - 1], notes[otherIndex]);
  while (
    isPart(first - 1) &&
    isContiguous(notes[first - 1], notes[first]) &&
    !endsPreviousNote(first - 1)
  )
    first--;
  while (isPart(last + 1) && isContiguous(notes[last], notes[last + 1])) last++;
  const frames = notes.slice(first, last + 1).flatMap((note) => foldFrames(note, midi));
  return createSpan(notes[first].onsetSec, frames, envelope);
}

/** Divides a span that lasts through the next beat, or returns null when it does not. */
function splitSpan(span: NoteSpan, noteDurationSec: number, envelope: Envelope): NoteSpan[] | null {
  const beatSec = span.onsetSec + noteDurationSec;
  if (span.endSec < beatSec + MINIMUM_HELD_FRACTION * noteDurationSec) return null;
  const marginSec = REATTACK_SEARCH_FRACTION * noteDurationSec;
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
  const spans = playedIndexes.map((playedIndex, index) =>
    playedIndex === null
      ? null
      : collectSpan(notes, playedIndex, playedIndexes, expectedMidi[index], envelope),
  );
  // A wrong note at its neighbour's pitch has no pitch change to separate the two.
  for (let index = 1; index < spans.length; index++) {
    const previous = spans[index - 1];
    const parts = previous && !spans[index] && splitSpan(previous, noteDurationSec, envelope);
    if (parts) spans.splice(index - 1, 2, ...parts);
  }
  return spans;
}
