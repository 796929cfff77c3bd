import content from "@/content/intonation.json";
import {
  getInstrument,
  getNotationShift,
  getTransposition,
  isInRange,
  type Instrument,
  type MidiRange,
  type Transposition,
} from "@/src/domain/music/instruments";
import { formatCount } from "@/src/domain/text";

export type Direction = "sharp" | "flat";

type Tendency = { writtenRange: MidiRange; direction: Direction; fix: string };

const TENDENCIES = content.tendencies as Record<Instrument, Tendency[]>;

/** A note within this many cents of its target is shown as in tune. */
export const IN_TUNE_CENTS = 10;

export function getDirection(cents: number): Direction {
  return cents > 0 ? "sharp" : "flat";
}

export function classifyCents(cents: number): Direction | "inTune" {
  return Math.abs(Math.round(cents)) <= IN_TUNE_CENTS ? "inTune" : getDirection(cents);
}

/** "+3", "−12" or "0". */
export function formatSignedCents(cents: number): string {
  const rounded = Math.round(cents);
  if (rounded === 0) return "0";
  return `${rounded > 0 ? "+" : "−"}${Math.abs(rounded)}`;
}

/** "30 cents sharp", "1 cent flat". */
export function formatDeviation(cents: number): string {
  const size = Math.abs(Math.round(cents));
  return `${formatCount(size, "cent")} ${getDirection(cents)}`;
}

/** The fix for a known tendency of the instrument on this note, or null. */
export function findTendencyFix(
  transposition: Transposition,
  writtenMidi: number,
  direction: Direction,
): string | null {
  const defaultRowMidi = writtenMidi - getNotationShift(transposition);
  const tendency = TENDENCIES[getTransposition(transposition).instrument].find(
    (candidate) =>
      candidate.direction === direction && isInRange(defaultRowMidi, candidate.writtenRange),
  );
  return tendency?.fix ?? null;
}

/** The instrument's own fix for the note, or else general advice for its family. */
export function findIntonationFix(
  transposition: Transposition,
  writtenMidi: number,
  direction: Direction,
): string {
  const { family } = getInstrument(getTransposition(transposition).instrument);
  return (
    findTendencyFix(transposition, writtenMidi, direction) ??
    content.familyAdvice[family][direction]
  );
}
