import { getTransposition, type MidiRange, type Transposition } from "./instruments";
import { getMidi } from "./notes";
import { SEMITONES_PER_OCTAVE } from "./pitch";
import type { OctaveCount } from "./scales";

/** The narrowest of the instrument's ranges that holds every note, or "unplayable". */
export type RangeFit = "standard" | "full" | "unplayable";

const FIT_ORDER: readonly RangeFit[] = ["standard", "full", "unplayable"];
export const OCTAVE_NUMBERS = [0, 1, 2, 3, 4, 5, 6, 7];

function containsRange(outer: MidiRange, inner: MidiRange): boolean {
  return inner[0] >= outer[0] && inner[1] <= outer[1];
}

function getCentre([lowest, highest]: MidiRange): number {
  return (lowest + highest) / 2;
}

export function getScaleRange(startNote: string, octaves: OctaveCount): MidiRange {
  const lowest = getMidi(startNote);
  return [lowest, lowest + octaves * SEMITONES_PER_OCTAVE];
}

export function getRangeFit(transposition: Transposition, writtenRange: MidiRange): RangeFit {
  const { standardRange, fullRange } = getTransposition(transposition);
  if (containsRange(standardRange, writtenRange)) return "standard";
  return containsRange(fullRange, writtenRange) ? "full" : "unplayable";
}

/** Prefers the best range fit, then the scale centred nearest the first-year range. */
export function findDefaultStartNote(
  transposition: Transposition,
  key: string,
  octaves: OctaveCount,
): string {
  const targetCentre = getCentre(getTransposition(transposition).firstYearRange);
  const candidates = OCTAVE_NUMBERS.map((octaveNumber) => {
    const startNote = `${key}${octaveNumber}`;
    const range = getScaleRange(startNote, octaves);
    return {
      startNote,
      fitRank: FIT_ORDER.indexOf(getRangeFit(transposition, range)),
      distance: Math.abs(getCentre(range) - targetCentre),
      lowest: range[0],
    };
  });
  candidates.sort(
    (a, b) => a.fitRank - b.fitRank || a.distance - b.distance || a.lowest - b.lowest,
  );
  return candidates[0].startNote;
}

/** Every start note of the key that keeps the scale inside the full range, lowest first. */
export function listStartNotes(
  transposition: Transposition,
  key: string,
  octaves: OctaveCount,
): string[] {
  return OCTAVE_NUMBERS.map((octaveNumber) => `${key}${octaveNumber}`).filter(
    (startNote) => getRangeFit(transposition, getScaleRange(startNote, octaves)) !== "unplayable",
  );
}
