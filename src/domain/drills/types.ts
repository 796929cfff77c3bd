import type { Level, Transposition } from "@/src/domain/music/instruments";
import type { Phrase } from "@/src/domain/music/phrase";
import type { Tone } from "@/src/domain/synthesis/tones";

export const DRILL_KINDS = ["theory", "ear", "solfege"] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

export type QuestionContext = {
  transposition: Transposition;
  level: Level;
  /** Position in the round, from 0. */
  index: number;
  random: Random;
};

export type ChoiceQuestion = {
  kind: "choice";
  prompt: string;
  /** Shown with the prompt. */
  phrase?: Phrase;
  /** Played with the prompt. */
  tones?: Tone[];
  choices: string[];
  answer: string;
  explanation: string;
};

export type SolfegeQuestion = {
  kind: "solfege";
  phrase: Phrase;
  /** Written key, in ASCII. */
  key: string;
  /** Sounding pitch of do. */
  tonicMidi: number;
  /** Semitones above do, one for each note of `phrase`. */
  semitones: number[];
};

export type Question = ChoiceQuestion | SolfegeQuestion;

export type Answer = { isCorrect: boolean; explanation: string };
