export const MAX_SCORE = 100;
/** Sustain counts the time within this many cents of the target. */
export const SUSTAIN_BAND_CENTS = 20;
/** The sampling rate of a long tone's `pitchTrace`. */
export const TRACE_VALUES_PER_SEC = 10;
