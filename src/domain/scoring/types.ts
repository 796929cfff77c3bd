export type AnalysisPlan = {
  kind: "scale" | "longTone";
  /** Sounding pitches, in order. A long tone has one. */
  expectedMidi: number[];
  /** Grid spacing of a scale, or the target duration of a long tone. */
  noteDurationSec: number;
  /** Time of the first beat after the first sample. Negative when the stream started late. */
  firstBeatSec: number;
  a4Hz: number;
};

export type NoteStatus = "detected" | "wrongPitch" | "undetected";

/** The three measurements are null exactly when `status` is "undetected". */
export type NoteResult = {
  /** Sounding pitch. It includes the octave shift when `intervalSemitones` is ±12. */
  expectedMidi: number;
  status: NoteStatus;
  /** Mean distance from `expectedMidi`. For "wrongPitch" it is the full distance. */
  centsAvg: number | null;
  /** Integer. Positive is late, after the recording's latency is subtracted. */
  onsetErrMs: number | null;
  /** Steadiness of pitch and level, an integer from 0 to 100. */
  stability: number | null;
};

/** Integers from 0 to 100. For a long tone, `rhythm` carries sustain. */
export type Scores = { pitch: number; rhythm: number; tone: number; overall: number };

export type ScoredAnalysis = Scores & {
  status: "scored";
  noteResults: NoteResult[];
  /** Long tones only: cents from the expected note every 100 ms, null where no pitch sounded. */
  pitchTrace: (number | null)[] | null;
  /**
   * Constant interval at which a whole scale was played, otherwise 0. At ±12 the scale is scored
   * at that octave. At any other interval its notes are "wrongPitch".
   */
  intervalSemitones: number;
  isClipped: boolean;
};

export type AnalysisResult = { status: "rejected" } | ScoredAnalysis;
