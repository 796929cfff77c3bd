export const WAVETABLE_LENGTH = 1024;

/** Phone speakers reproduce little below this, so low notes need harmonics that reach it. */
const SPEAKER_CUTOFF_HZ = 600;
const HIGHEST_HARMONIC_HZ = 4000;
const MAX_HARMONIC_COUNT = 24;
const ROLL_OFF_EXPONENT = 2;

const tablesByOctave = new Map<number, Float32Array>();
let sineTable: Float32Array | undefined;

function getSineTable(): Float32Array {
  sineTable ??= Float32Array.from({ length: WAVETABLE_LENGTH }, (_, index) =>
    Math.sin((2 * Math.PI * index) / WAVETABLE_LENGTH),
  );
  return sineTable;
}

function buildWavetable(fundamentalHz: number): Float32Array {
  const sine = getSineTable();
  const table = new Float32Array(WAVETABLE_LENGTH + 1);
  const harmonicCount = Math.max(
    1,
    Math.min(MAX_HARMONIC_COUNT, Math.floor(HIGHEST_HARMONIC_HZ / fundamentalHz)),
  );
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const rollOff = 1 + ((harmonic * fundamentalHz) / SPEAKER_CUTOFF_HZ) ** ROLL_OFF_EXPONENT;
    const amplitude = 1 / (Math.sqrt(harmonic) * rollOff);
    // Quadratic phases keep the peak low, so the tone is louder at the same full scale.
    const phase = Math.round((WAVETABLE_LENGTH * harmonic * (harmonic - 1)) / (2 * harmonicCount));
    for (let index = 0; index <= WAVETABLE_LENGTH; index++) {
      table[index] += amplitude * sine[(harmonic * index + phase) % WAVETABLE_LENGTH];
    }
  }
  const peak = table.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  return table.map((value) => value / peak);
}

/** One cycle of a mellow tone, with a peak of 1 and its first sample repeated at the end. */
export function getWavetable(frequencyHz: number): Float32Array {
  const octave = Math.round(Math.log2(frequencyHz));
  const table = tablesByOctave.get(octave) ?? buildWavetable(2 ** octave);
  tablesByOctave.set(octave, table);
  return table;
}
