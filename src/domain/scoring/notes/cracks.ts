import { getPlayedMidi, type PlayedNote } from "./playedNotes";
import { getEndSec, getStartSec } from "./segmenter";

/** A fragment this near in pitch is the same note scooping or sagging. */
const BEND_SEMITONES = 0.8;
const MAXIMUM_FRAGMENT_GAP_SEC = 0.12;
/** A crack lasts at most this fraction of the grid spacing, and of the whole note. */
const MAXIMUM_CRACK_FRACTION = 0.4;
const MAXIMUM_CRACK_SEC = 0.3;

/** Returns true when `second` follows `first` with no attack and no rest between them. */
export function isContiguous(first: PlayedNote, second: PlayedNote): boolean {
  return !second.hasAttack && getStartSec(second) - getEndSec(first) < MAXIMUM_FRAGMENT_GAP_SEC;
}

export function isBend(fragment: PlayedNote, midi: number): boolean {
  return Math.abs(getPlayedMidi(fragment, midi) - midi) < BEND_SEMITONES;
}

export function continuesNote(note: PlayedNote, fragment: PlayedNote): boolean {
  return isContiguous(note, fragment) && isBend(fragment, note.readingsMidi[0]);
}

/**
 * Joins each crack to the note that it settles into. The note keeps its own pitch and takes the
 * crack's onset, since that is when the player started it.
 */
export function mergeCracks(notes: PlayedNote[], noteDurationSec: number): PlayedNote[] {
  const merged: PlayedNote[] = [];
  for (const note of notes) {
    const isCrack = ({ onsetSec }: PlayedNote): boolean => {
      const limitSec =
        MAXIMUM_CRACK_FRACTION * Math.min(noteDurationSec, getEndSec(note) - onsetSec);
      return getStartSec(note) - onsetSec <= Math.min(MAXIMUM_CRACK_SEC, limitSec);
    };
    let first = note;
    while (merged.length > 0) {
      const fragment = merged[merged.length - 1];
      const previous: PlayedNote | undefined = merged[merged.length - 2];
      if (!isCrack(fragment) || !isContiguous(fragment, first)) break;
      if (previous && !isCrack(previous) && continuesNote(previous, fragment)) break;
      first = fragment;
      merged.pop();
    }
    merged.push({ ...note, onsetSec: first.onsetSec, hasAttack: first.hasAttack });
  }
  return merged;
}
