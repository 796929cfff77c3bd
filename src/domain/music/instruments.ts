import content from "@/content/instruments.json";

export type Instrument =
  | "flute"
  | "oboe"
  | "clarinet"
  | "saxophone"
  | "trumpet"
  | "horn"
  | "trombone"
  | "tuba"
  | "euphonium"
  | "bassoon";

/** Id of a row in the transposition table. */
export type Transposition =
  | "flute"
  | "oboe"
  | "clarinet"
  | "bassoon"
  | "sopranoSaxophone"
  | "altoSaxophone"
  | "tenorSaxophone"
  | "baritoneSaxophone"
  | "trumpet"
  | "horn"
  | "trombone"
  | "bassClefEuphonium"
  | "trebleClefEuphonium"
  | "tuba";

export type InstrumentFamily = "flute" | "doubleReed" | "singleReed" | "brass";
export type Clef = "treble" | "bass";

/** Inclusive range of MIDI numbers. */
export type MidiRange = [lowest: number, highest: number];

export type InstrumentRow = {
  id: Instrument;
  name: string;
  family: InstrumentFamily;
  defaultTransposition: Transposition;
};

/** Ranges are in written pitch. */
export type TranspositionRow = {
  id: Transposition;
  instrument: Instrument;
  label: string;
  /** Pitch class that sounds for a written C, in ASCII: "Bb". */
  key: string;
  clef: Clef;
  /** Sounding pitch minus written pitch, in semitones. */
  soundingOffset: number;
  firstYearRange: MidiRange;
  standardRange: MidiRange;
  fullRange: MidiRange;
};

export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export type Level = (typeof LEVELS)[number];

export const INSTRUMENTS = content.instruments as readonly InstrumentRow[];
export const TRANSPOSITIONS = content.transpositions as TranspositionRow[];

export function getInstrument(id: Instrument): InstrumentRow {
  const row = INSTRUMENTS.find((instrument) => instrument.id === id);
  if (!row) throw new RangeError(`Unknown instrument id "${id}"`);
  return row;
}

export function getTransposition(id: Transposition): TranspositionRow {
  const row = TRANSPOSITIONS.find((transposition) => transposition.id === id);
  if (!row) throw new RangeError(`Unknown transposition id "${id}"`);
  return row;
}

export function listTranspositions(instrument: Instrument): TranspositionRow[] {
  return TRANSPOSITIONS.filter((row) => row.instrument === instrument);
}

/**
 * Semitones to add to a note written for the instrument's default row to get the same fingering
 * in this row. All saxophones share their notation, so only a change of clef shifts it.
 */
export function getNotationShift(id: Transposition): number {
  const row = getTransposition(id);
  const defaultRow = getTransposition(getInstrument(row.instrument).defaultTransposition);
  return row.clef === defaultRow.clef ? 0 : defaultRow.soundingOffset - row.soundingOffset;
}

/** "Trumpet", or "Saxophone, tenor" for an instrument with several transpositions. */
export function formatTransposition(id: Transposition): string {
  const { instrument, label } = getTransposition(id);
  const { name } = getInstrument(instrument);
  return listTranspositions(instrument).length > 1 ? `${name}, ${label.toLowerCase()}` : name;
}

export function isInRange(midi: number, [lowest, highest]: MidiRange): boolean {
  return midi >= lowest && midi <= highest;
}
