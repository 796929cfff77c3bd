const A4_MIDI = 69;
export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_SEMITONE = 100;

export function convertMidiToHz(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Returns a fractional MIDI number. */
export function convertHzToMidi(frequencyHz: number, a4Hz: number): number {
  return A4_MIDI + convertRatioToSemitones(frequencyHz / a4Hz);
}

export function convertRatioToSemitones(frequencyRatio: number): number {
  return SEMITONES_PER_OCTAVE * Math.log2(frequencyRatio);
}
