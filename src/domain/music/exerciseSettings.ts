import { Note } from "tonal";

import {
  type Exercise,
  type LongToneExercise,
  type ScaleExercise,
  type ScalePreset,
} from "./exercise";
import { getTransposition, isInRange, type MidiRange, type Transposition } from "./instruments";
import { formatNoteName, getChroma, getMidi, getNoteName } from "./notes";
import { SEMITONES_PER_OCTAVE } from "./pitch";
import { findDefaultStartNote, getRangeFit, getScaleRange, OCTAVE_NUMBERS } from "./ranges";
import { getScaleKey } from "./scales";

const CONCERT_B_FLAT_CHROMA = 10;
const CONCERT_F_CHROMA = 5;

export type RangeNotice = { isPlayable: boolean; message: string };

/** The concert B♭ major scale, which every band learns first. */
export function createDefaultScale(transposition: Transposition): ScaleExercise {
  const { instrument, soundingOffset } = getTransposition(transposition);
  const key = getScaleKey(CONCERT_B_FLAT_CHROMA - soundingOffset, "major");
  const startNote = findDefaultStartNote(transposition, key, 1);
  return {
    kind: "scale",
    instrument,
    transposition,
    key,
    startNote,
    mode: "major",
    octaves: 1,
    tempo: 80,
    noteValue: "quarter",
  };
}

/** The concert F nearest the middle of the first-year range. */
export function createDefaultLongTone(transposition: Transposition): LongToneExercise {
  const { instrument, soundingOffset, firstYearRange } = getTransposition(transposition);
  const writtenF = CONCERT_F_CHROMA - soundingOffset;
  const centre = (firstYearRange[0] + firstYearRange[1]) / 2;
  const midi =
    writtenF + SEMITONES_PER_OCTAVE * Math.round((centre - writtenF) / SEMITONES_PER_OCTAVE);
  return {
    kind: "longTone",
    instrument,
    transposition,
    note: getNoteName(midi),
    durationSec: 8,
    dynamic: "mf",
  };
}

/**
 * Renames the key when the mode calls for it (D♭ major, C♯ minor). The start note keeps its octave
 * unless the tonic or the number of octaves changes.
 */
export function updateScale(
  scale: ScaleExercise,
  changes: Partial<Omit<ScalePreset, "kind">>,
): ScaleExercise {
  const updated = { ...scale, ...changes };
  const key = getScaleKey(getChroma(updated.key), updated.mode);
  const isSameSpan = getChroma(key) === getChroma(scale.key) && updated.octaves === scale.octaves;
  const startNote = isSameSpan
    ? scale.startNote.replace(scale.key, key)
    : findDefaultStartNote(scale.transposition, key, updated.octaves);
  return { ...updated, key, startNote };
}

/** Every note of a pitch class inside the full range, lowest first. */
export function listOctavesInRange(transposition: Transposition, pitchClass: string): string[] {
  const { fullRange } = getTransposition(transposition);
  return OCTAVE_NUMBERS.map((octaveNumber) => `${pitchClass}${octaveNumber}`).filter((name) =>
    isInRange(getMidi(name), fullRange),
  );
}

/** Moves a long tone to the nearest playable note of `pitchClass`. */
export function moveToPitchClass(longTone: LongToneExercise, pitchClass: string): LongToneExercise {
  const getDistance = (name: string): number => Math.abs(getMidi(name) - getMidi(longTone.note));
  const note = listOctavesInRange(longTone.transposition, pitchClass).reduce((nearest, name) =>
    getDistance(name) < getDistance(nearest) ? name : nearest,
  );
  return { ...longTone, note };
}

/** The sounding key of a scale ("Bb"), or the sounding note of a long tone ("F4"). */
export function getConcertName(exercise: Exercise): string {
  const { soundingOffset } = getTransposition(exercise.transposition);
  if (exercise.kind === "scale")
    return getScaleKey(getChroma(exercise.key) + soundingOffset, exercise.mode);
  if (soundingOffset === 0) return exercise.note;
  const soundingMidi = getMidi(exercise.note) + soundingOffset;
  // A written flat keeps a flat name: written Eb4 on a B♭ instrument is Db4, not C#4.
  return Note.get(exercise.note).alt < 0 ? Note.fromMidi(soundingMidi) : getNoteName(soundingMidi);
}

function getWrittenRange(exercise: Exercise): MidiRange {
  if (exercise.kind === "scale") return getScaleRange(exercise.startNote, exercise.octaves);
  return [getMidi(exercise.note), getMidi(exercise.note)];
}

/** Null when the exercise lies inside the instrument's standard range. */
export function findRangeNotice(exercise: Exercise): RangeNotice | null {
  const range = getWrittenRange(exercise);
  const fit = getRangeFit(exercise.transposition, range);
  if (fit === "standard") return null;

  const { standardRange, fullRange } = getTransposition(exercise.transposition);
  const [lowest, highest] = fit === "full" ? standardRange : fullRange;
  const isTooLow = range[0] < lowest;
  const limit = formatNoteName(getNoteName(isTooLow ? lowest : highest));
  const excess = `This goes ${isTooLow ? "below" : "above"} ${limit}`;
  return fit === "full"
    ? { isPlayable: true, message: `${excess}, outside the usual range. Take it gently.` }
    : {
        isPlayable: false,
        message: `${excess}, the ${isTooLow ? "lowest" : "highest"} note of your instrument. Choose one octave or another key.`,
      };
}
