import { wrapChroma } from "@/src/domain/music/notes";
import { CENTS_PER_SEMITONE } from "@/src/domain/music/pitch";
import { capitalize } from "@/src/domain/text";

import { classifyCents, formatSignedCents } from "./intonation";

export type Reading = { nearestMidi: number; cents: number };

/** Splits fractional MIDI into the nearest note and a deviation from -50 to 50 cents. */
export function createReading(midi: number): Reading {
  const nearestMidi = Math.round(midi);
  return { nearestMidi, cents: (midi - nearestMidi) * CENTS_PER_SEMITONE };
}

/** "In tune · +3 cents", "Flat · −18 cents". */
export function formatReading(cents: number): string {
  const verdict = classifyCents(cents);
  const unit = Math.abs(Math.round(cents)) === 1 ? "cent" : "cents";
  return `${verdict === "inTune" ? "In tune" : capitalize(verdict)} · ${formatSignedCents(cents)} ${unit}`;
}

/**
 * Whether the reading is the note that is due, in any octave. Its neighbours count too, since the
 * reading lags the beat by up to a fast note's length.
 */
export function isExpectedNote(
  { nearestMidi }: Reading,
  expectedMidi: readonly number[],
  noteIndex: number,
): boolean {
  return expectedMidi
    .slice(Math.max(0, noteIndex - 2), noteIndex + 2)
    .some((midi) => wrapChroma(midi - nearestMidi) === 0);
}

/** Each reading in cents from its nearest note, with a gap wherever that note changes. */
export function buildTunerTrace(readings: readonly (number | null)[]): (number | null)[] {
  return readings.map((midi, index) => {
    if (midi === null) return null;
    const previous = readings[index - 1] ?? null;
    const isNewNote = previous !== null && Math.round(previous) !== Math.round(midi);
    return isNewNote ? null : createReading(midi).cents;
  });
}
