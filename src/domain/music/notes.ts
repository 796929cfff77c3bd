import { Note } from "tonal";

import { SEMITONES_PER_OCTAVE } from "./pitch";

/** The spelling that band parts use for a pitch class outside any key, indexed from C. */
export const COMMON_SPELLINGS = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"];

const ACCIDENTALS: Record<string, { symbol: string; spoken: string }> = {
  "": { symbol: "", spoken: "" },
  "#": { symbol: "♯", spoken: "sharp" },
  b: { symbol: "♭", spoken: "flat" },
  "##": { symbol: "𝄪", spoken: "double sharp" },
  bb: { symbol: "♭♭", spoken: "double flat" },
};

export type NoteNameParts = { letter: string; accidental: string; octave: string };

/** Splits "Bb3" into "B", "♭" and "3". A key such as "Bb" has an empty octave. */
export function splitNoteName(name: string): NoteNameParts {
  const { letter, acc, oct } = Note.get(name);
  return { letter, accidental: ACCIDENTALS[acc].symbol, octave: String(oct ?? "") };
}

/** "Bb3" becomes "B♭3", and the key "F#" becomes "F♯". */
export function formatNoteName(name: string): string {
  const { letter, accidental, octave } = splitNoteName(name);
  return letter + accidental + octave;
}

/** "Bb3" becomes "B flat 3", for screen readers. */
export function formatSpokenNoteName(name: string): string {
  const { letter, acc, oct } = Note.get(name);
  return [letter, ACCIDENTALS[acc].spoken, String(oct ?? "")].filter(Boolean).join(" ");
}

export function getMidi(name: string): number {
  const midi = Note.midi(name);
  if (midi === null) throw new RangeError(`name must be a note with an octave, got "${name}"`);
  return midi;
}

/** Index of the pitch class of a note or key, with C as 0. */
export function getChroma(name: string): number {
  return Note.chroma(name);
}

export function getPitchClass(name: string): string {
  return Note.pitchClass(name);
}

export function wrapChroma(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Names an integer MIDI number in its common spelling: 70 is "Bb4". */
export function getNoteName(midi: number): string {
  return COMMON_SPELLINGS[wrapChroma(midi)] + (Math.floor(midi / SEMITONES_PER_OCTAVE) - 1);
}
