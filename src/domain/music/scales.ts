import { Key, Note, Scale } from "tonal";

import { getMidi, wrapChroma } from "./notes";
import { SEMITONES_PER_OCTAVE } from "./pitch";

export const SCALE_MODES = ["major", "naturalMinor", "harmonicMinor", "chromatic"] as const;
export type ScaleMode = (typeof SCALE_MODES)[number];
export type OctaveCount = 1 | 2;

const MAJOR_KEYS = ["C", "Db", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"];
const MINOR_KEYS = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "G#", "A", "Bb", "B"];

const TONAL_SCALE_NAMES = {
  major: "major",
  naturalMinor: "minor",
  harmonicMinor: "harmonic minor",
};

function isMinor(mode: ScaleMode): boolean {
  return mode === "naturalMinor" || mode === "harmonicMinor";
}

/** The twelve keys of a mode under their usual names, indexed from C. */
export function listScaleKeys(mode: ScaleMode): readonly string[] {
  return isMinor(mode) ? MINOR_KEYS : MAJOR_KEYS;
}

/** The usual name of the key that lies `semitonesFromC` above C. */
export function getScaleKey(semitonesFromC: number, mode: ScaleMode): string {
  return listScaleKeys(mode)[wrapChroma(semitonesFromC)];
}

/** "Bb" or "G#m". A chromatic scale is written without a key signature. */
export function getKeySignature(key: string, mode: ScaleMode): string {
  if (mode === "chromatic") return "C";
  return isMinor(mode) ? `${key}m` : key;
}

/** The number of sharps in a key signature, or minus the number of flats. */
export function countKeyAccidentals(keySignature: string): number {
  return keySignature.endsWith("m")
    ? Key.minorKey(keySignature.slice(0, -1)).alteration
    : Key.majorKey(keySignature).alteration;
}

/** The written notes, up and down, with the top note once. */
export function spellScale(startNote: string, mode: ScaleMode, octaves: OctaveCount): string[] {
  if (mode === "chromatic") return spellChromaticScale(startNote, octaves);
  const getDegree = Scale.steps(`${startNote} ${TONAL_SCALE_NAMES[mode]}`);
  const ascending = Array.from({ length: 7 * octaves + 1 }, (_, step) => getDegree(step));
  return [...ascending, ...ascending.slice(0, -1).reverse()];
}

/** Ascends in sharps and descends in flats. The first, top and last notes keep the key's name. */
function spellChromaticScale(startNote: string, octaves: OctaveCount): string[] {
  const startMidi = getMidi(startNote);
  const innerMidis = Array.from(
    { length: SEMITONES_PER_OCTAVE * octaves - 1 },
    (_, index) => startMidi + index + 1,
  );
  return [
    startNote,
    ...innerMidis.map((midi) => Note.fromMidiSharps(midi)),
    Note.transposeOctaves(startNote, octaves),
    ...innerMidis.map((midi) => Note.fromMidi(midi)).reverse(),
    startNote,
  ];
}
