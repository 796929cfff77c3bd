import { formatCount } from "@/src/domain/text";

import type { Instrument, Transposition } from "./instruments";
import { getNotationShift, getTransposition } from "./instruments";
import { formatNoteName, getChroma, getMidi, getNoteName } from "./notes";
import { findDefaultStartNote } from "./ranges";
import { getScaleKey, type OctaveCount, type ScaleMode } from "./scales";

export type { OctaveCount, ScaleMode };
export type NoteValue = "quarter" | "eighth";

export const DYNAMICS = ["pp", "p", "mp", "mf", "f", "ff"] as const;
export type Dynamic = (typeof DYNAMICS)[number];

export const TEMPO_LIMITS_BPM = { min: 40, max: 160 } as const;
export const LONG_TONE_LIMITS_SEC = { min: 4, max: 30 } as const;

export type ScalePreset = {
  kind: "scale";
  key: string;
  mode: ScaleMode;
  octaves: OctaveCount;
  tempo: number;
  noteValue: NoteValue;
};

export type LongTonePreset = {
  kind: "longTone";
  note: string;
  durationSec: number;
  dynamic: Dynamic;
};

/** Settings in written pitch for the instrument's default transposition. */
export type ExercisePreset = ScalePreset | LongTonePreset;

type Player = { instrument: Instrument; transposition: Transposition };
export type ScaleExercise = ScalePreset & Player & { startNote: string };
export type LongToneExercise = LongTonePreset & Player;
export type Exercise = ScaleExercise | LongToneExercise;

const MODE_NAMES: Record<ScaleMode, string> = {
  major: "major",
  naturalMinor: "natural minor",
  harmonicMinor: "harmonic minor",
  chromatic: "chromatic",
};

/** Equal settings give an equal id on every device. */
export function getExerciseId(exercise: Exercise): string {
  const settings =
    exercise.kind === "scale"
      ? [exercise.startNote, exercise.mode, exercise.octaves, exercise.tempo, exercise.noteValue]
      : [exercise.note, exercise.durationSec, exercise.dynamic];
  return [exercise.kind, exercise.instrument, exercise.transposition, ...settings].join(":");
}

/** "C major", "F♯ harmonic minor". */
export function formatScaleName(scale: Pick<ScalePreset, "key" | "mode">): string {
  return `${formatNoteName(scale.key)} ${MODE_NAMES[scale.mode]}`;
}

/** "C major scale", "Long tone on G4". */
export function formatExerciseTitle(exercise: ExercisePreset): string {
  return exercise.kind === "scale"
    ? `${formatScaleName(exercise)} scale`
    : `Long tone on ${formatNoteName(exercise.note)}`;
}

/** "C major · 80 BPM", "G4 · 8 s". */
export function formatExerciseSummary(exercise: ExercisePreset): string {
  return exercise.kind === "scale"
    ? `${formatScaleName(exercise)} · ${exercise.tempo} BPM`
    : `${formatNoteName(exercise.note)} · ${exercise.durationSec} s`;
}

/** "1 octave · quarters · 80 BPM", "8 s · mf". */
export function formatExerciseSettings(exercise: ExercisePreset): string {
  if (exercise.kind === "longTone") return `${exercise.durationSec} s · ${exercise.dynamic}`;
  const octaves = formatCount(exercise.octaves, "octave");
  return `${octaves} · ${exercise.noteValue}s · ${exercise.tempo} BPM`;
}

/** Adapts a preset to the player's clef and chooses a scale's start note. */
export function resolvePreset(preset: ExercisePreset, transposition: Transposition): Exercise {
  const player = { instrument: getTransposition(transposition).instrument, transposition };
  const shift = getNotationShift(transposition);
  if (preset.kind === "longTone") {
    const note = shift === 0 ? preset.note : getNoteName(getMidi(preset.note) + shift);
    return { ...preset, ...player, note };
  }
  const key = getScaleKey(getChroma(preset.key) + shift, preset.mode);
  const startNote = findDefaultStartNote(transposition, key, preset.octaves);
  return { ...preset, ...player, key, startNote };
}
