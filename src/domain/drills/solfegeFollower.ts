import { wrapChroma } from "@/src/domain/music/notes";

import type { Answer, SolfegeQuestion } from "./types";

/** Indexed by semitones above do. */
const SYLLABLES = ["do", "di", "re", "me", "mi", "fa", "fi", "sol", "le", "la", "te", "ti"];
/** Readings come about every 100 ms. A wrong note needs longer, so that a singer can slide. */
const CORRECT_READING_COUNT = 3;
const WRONG_READING_COUNT = 12;

export type FollowerState = {
  /** The pitch class heard for each finished note, in semitones above do. */
  heardSemitones: number[];
  /** The pitch class being held, and for how many readings. */
  heldSemitones: number | null;
  heldReadingCount: number;
};

export const INITIAL_FOLLOWER_STATE: FollowerState = {
  heardSemitones: [],
  heldSemitones: null,
  heldReadingCount: 0,
};

export function getSyllable(semitones: number): string {
  return SYLLABLES[wrapChroma(semitones)];
}

export function isNoteCorrect(
  question: SolfegeQuestion,
  heardSemitones: number,
  noteIndex: number,
): boolean {
  return heardSemitones === wrapChroma(question.semitones[noteIndex]);
}

/** Follows a phrase at the player's own pace and in any octave. `midi` is null for no pitch. */
export function followReading(
  question: SolfegeQuestion,
  state: FollowerState,
  midi: number | null,
): FollowerState {
  const { heardSemitones } = state;
  const noteIndex = heardSemitones.length;
  if (noteIndex === question.semitones.length) return state;
  if (midi === null) return { ...INITIAL_FOLLOWER_STATE, heardSemitones };

  const semitones = wrapChroma(Math.round(midi - question.tonicMidi));
  const heldReadingCount = semitones === state.heldSemitones ? state.heldReadingCount + 1 : 1;
  const isCorrect = isNoteCorrect(question, semitones, noteIndex);
  // Holding the previous note, or singing it again to find the next, is not an answer.
  const isPreviousNote = semitones === heardSemitones[noteIndex - 1];
  const isAnswer = isCorrect
    ? heldReadingCount >= CORRECT_READING_COUNT
    : !isPreviousNote && heldReadingCount >= WRONG_READING_COUNT;
  if (isAnswer)
    return { ...INITIAL_FOLLOWER_STATE, heardSemitones: [...heardSemitones, semitones] };
  return { heardSemitones, heldSemitones: semitones, heldReadingCount };
}

/** `heardSemitones` is shorter than the phrase when the player skipped it. */
export function judgePhrase(question: SolfegeQuestion, heardSemitones: number[]): Answer {
  const phraseText = question.semitones.map(getSyllable).join(" – ");
  const wrongIndex = heardSemitones.findIndex(
    (heard, index) => !isNoteCorrect(question, heard, index),
  );
  if (wrongIndex >= 0) {
    const heard = getSyllable(heardSemitones[wrongIndex]);
    const expected = getSyllable(question.semitones[wrongIndex]);
    const explanation = `Note ${wrongIndex + 1} sounded like ${heard} rather than ${expected}. Step to it through the scale from do.`;
    return { isCorrect: false, explanation };
  }
  return heardSemitones.length < question.semitones.length
    ? { isCorrect: false, explanation: `The phrase is ${phraseText}. Listen, then hum it back.` }
    : { isCorrect: true, explanation: `You found every note: ${phraseText}.` };
}
