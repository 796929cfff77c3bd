import { range } from "d3-array";

import { getTransposition, type Level } from "@/src/domain/music/instruments";
import { CENTS_PER_SEMITONE, SEMITONES_PER_OCTAVE } from "@/src/domain/music/pitch";
import type { Tone } from "@/src/domain/synthesis/tones";
import { formatCount } from "@/src/domain/text";

import { buildChoices, pickItem } from "./choices";
import type { ChoiceQuestion, QuestionContext } from "./types";

const TONE_SEC = 1;
const REST_SEC = 0.15;
/** G3. A phone's speaker is too weak below it for small differences to be heard. */
const LOWEST_AUDIBLE_MIDI = 55;

/** Indexed by semitones, less one. Each hint describes the rising interval. */
const INTERVALS = [
  { name: "Minor 2nd", hint: "It is the smallest step, like ti to do." },
  { name: "Major 2nd", hint: "It opens Frère Jacques." },
  { name: "Minor 3rd", hint: "It opens Greensleeves." },
  { name: "Major 3rd", hint: "It opens When the Saints Go Marching In." },
  { name: "Perfect 4th", hint: "It opens Amazing Grace." },
  { name: "Tritone", hint: "It splits the octave in half, and sounds restless." },
  { name: "Perfect 5th", hint: "It is the first leap in Twinkle, Twinkle, Little Star." },
  { name: "Minor 6th", hint: "It is a semitone wider than a fifth, like mi up to do." },
  { name: "Major 6th", hint: "It opens My Bonnie Lies over the Ocean." },
  { name: "Minor 7th", hint: "It is a whole tone short of an octave." },
  { name: "Major 7th", hint: "It is a semitone short of an octave, and pulls upwards." },
  { name: "Octave", hint: "Both notes have the same name." },
];

const INTERVAL_SEMITONES: Record<Level, number[]> = {
  beginner: [2, 4, 7, 12],
  intermediate: [1, 2, 3, 4, 5, 7, 9, 12],
  advanced: range(1, SEMITONES_PER_OCTAVE + 1),
};

/** The difference narrows through the five tuning questions of a round. */
const TUNING_CENTS: Record<Level, number[]> = {
  beginner: [45, 40, 30, 25, 20],
  intermediate: [30, 25, 20, 15, 10],
  advanced: [15, 12, 10, 7, 5],
};

/** Raises `midi` by octaves until a phone can play it clearly. */
export function getAudibleMidi(midi: number): number {
  const octaveCount = Math.max(0, Math.ceil((LOWEST_AUDIBLE_MIDI - midi) / SEMITONES_PER_OCTAVE));
  return midi + octaveCount * SEMITONES_PER_OCTAVE;
}

function pickReferenceMidi({ transposition, random }: QuestionContext): number {
  const { firstYearRange, soundingOffset } = getTransposition(transposition);
  const lowest = firstYearRange[0] + soundingOffset;
  return getAudibleMidi(pickItem(range(lowest, lowest + SEMITONES_PER_OCTAVE), random));
}

function buildTonePair(firstMidi: number, secondMidi: number): Tone[] {
  return [
    { midi: firstMidi, durationSec: TONE_SEC },
    { midi: null, durationSec: REST_SEC },
    { midi: secondMidi, durationSec: TONE_SEC },
  ];
}

export function createIntervalQuestion(context: QuestionContext): ChoiceQuestion {
  const { level, random } = context;
  const semitones = pickItem(INTERVAL_SEMITONES[level], random);
  const { name, hint } = INTERVALS[semitones - 1];
  const lowerMidi = pickReferenceMidi(context);
  const candidates = INTERVAL_SEMITONES[level].map((size) => INTERVALS[size - 1].name);
  return {
    kind: "choice",
    prompt: "Which interval is this?",
    tones: buildTonePair(lowerMidi, lowerMidi + semitones),
    choices: buildChoices(name, candidates, random),
    answer: name,
    explanation: `${name}: ${formatCount(semitones, "semitone")} up. ${hint}`,
  };
}

export function createTuningQuestion(context: QuestionContext): ChoiceQuestion {
  const cents = TUNING_CENTS[context.level][Math.floor(context.index / 2)];
  const isSharp = context.random() < 0.5;
  const referenceMidi = pickReferenceMidi(context);
  return {
    kind: "choice",
    prompt: "Is the second note sharp or flat?",
    tones: buildTonePair(
      referenceMidi,
      referenceMidi + (isSharp ? cents : -cents) / CENTS_PER_SEMITONE,
    ),
    choices: ["Flat", "Sharp"],
    answer: isSharp ? "Sharp" : "Flat",
    explanation: `The second note was ${cents} cents ${isSharp ? "sharp: higher" : "flat: lower"} than the first. A semitone is 100 cents.`,
  };
}
