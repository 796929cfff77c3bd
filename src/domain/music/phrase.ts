import { formatCount } from "@/src/domain/text";

import type { Dynamic, Exercise } from "./exercise";
import { getTransposition, type Clef } from "./instruments";
import { formatSpokenNoteName, getMidi } from "./notes";
import { countKeyAccidentals, getKeySignature, spellScale } from "./scales";

export const BEATS_PER_BAR = 4;
export const NOTE_VALUE_BEATS = { quarter: 1, eighth: 0.5 } as const;

/** A horn part changes to the bass clef when it goes below written C3. */
const HORN_LOWEST_TREBLE_MIDI = 48;

export type PhraseNote = {
  /** Written pitch with its octave: "F#4". */
  name: string;
  /** 0.5, 1, 2 or 4. A note must not cross a barline. */
  beats: number;
  dynamic?: Dynamic;
  hasFermata?: boolean;
};

/** One voice of written music. With no notes it is a bare clef and key signature. */
export type Phrase = {
  clef: Clef;
  /** "C", "Bb" or "G#m". */
  keySignature: string;
  /** True for bars of 4/4. False puts every note in one bar, as in a theory question. */
  hasTimeSignature: boolean;
  notes: PhraseNote[];
};

export function listWrittenNotes(exercise: Exercise): string[] {
  return exercise.kind === "scale"
    ? spellScale(exercise.startNote, exercise.mode, exercise.octaves)
    : [exercise.note];
}

export function getExerciseClef(exercise: Exercise): Clef {
  const lowestMidi = getMidi(exercise.kind === "scale" ? exercise.startNote : exercise.note);
  const isLowHorn = exercise.instrument === "horn" && lowestMidi < HORN_LOWEST_TREBLE_MIDI;
  return isLowHorn ? "bass" : getTransposition(exercise.transposition).clef;
}

export function buildExercisePhrase(exercise: Exercise): Phrase {
  const clef = getExerciseClef(exercise);
  if (exercise.kind === "longTone") {
    const { note: name, dynamic } = exercise;
    const notes = [{ name, beats: BEATS_PER_BAR, dynamic, hasFermata: true }];
    return { clef, keySignature: "C", hasTimeSignature: false, notes };
  }
  const beats = NOTE_VALUE_BEATS[exercise.noteValue];
  const notes = listWrittenNotes(exercise).map((name): PhraseNote => ({ name, beats }));
  const lastIndex = notes.length - 1;
  notes[lastIndex].beats = BEATS_PER_BAR - ((lastIndex * beats) % BEATS_PER_BAR);
  const keySignature = getKeySignature(exercise.key, exercise.mode);
  return { clef, keySignature, hasTimeSignature: true, notes };
}

export function splitIntoBars(phrase: Phrase): PhraseNote[][] {
  if (!phrase.hasTimeSignature || phrase.notes.length === 0) return [phrase.notes];
  const bars: PhraseNote[][] = [];
  let elapsedBeats = 0;
  for (const note of phrase.notes) {
    const barIndex = Math.floor(elapsedBeats / BEATS_PER_BAR);
    (bars[barIndex] ??= []).push(note);
    elapsedBeats += note.beats;
  }
  return bars;
}

/** What a screen reader says for the staff. */
export function describePhrase({ clef, keySignature, notes }: Phrase): string {
  const sentences = [`${clef === "treble" ? "Treble" : "Bass"} clef`];
  const count = countKeyAccidentals(keySignature);
  if (count !== 0) {
    const sign = count > 0 ? "sharp" : "flat";
    sentences.push(formatCount(Math.abs(count), sign));
  }
  if (notes.length > 0)
    sentences.push(notes.map(({ name }) => formatSpokenNoteName(name)).join(", "));
  return `${sentences.join(". ")}.`;
}
