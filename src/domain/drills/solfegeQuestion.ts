import { range } from "d3-array";

import { getTransposition, type Level } from "@/src/domain/music/instruments";
import { getMidi } from "@/src/domain/music/notes";
import { findDefaultStartNote } from "@/src/domain/music/ranges";
import { spellScale } from "@/src/domain/music/scales";

import { pickItem } from "./choices";
import { listMajorKeys } from "./keySignatureQuestion";
import type { QuestionContext, Random, SolfegeQuestion } from "./types";

type PhraseShape = { noteCount: number; highestDegree: number; widestLeap: number };

/** Degrees count from 0 on do. Leaps are in degrees. */
const PHRASE_SHAPES: Record<Level, PhraseShape> = {
  beginner: { noteCount: 3, highestDegree: 4, widestLeap: 2 },
  intermediate: { noteCount: 4, highestDegree: 5, widestLeap: 3 },
  advanced: { noteCount: 5, highestDegree: 7, widestLeap: 5 },
};
const UPPER_DO_DEGREE = 7;

/** Starts on do. Neighbours differ in pitch class, since a held note could not be told from two. */
function pickDegrees(
  { noteCount, highestDegree, widestLeap }: PhraseShape,
  random: Random,
): number[] {
  const degrees = [0];
  while (degrees.length < noteCount) {
    const previous = degrees[degrees.length - 1];
    const candidates = range(highestDegree + 1).filter(
      (degree) =>
        Math.abs(degree - previous) <= widestLeap && (degree - previous) % UPPER_DO_DEGREE !== 0,
    );
    degrees.push(pickItem(candidates, random));
  }
  return degrees;
}

export function createSolfegeQuestion({
  transposition,
  level,
  random,
}: QuestionContext): SolfegeQuestion {
  const { clef, soundingOffset } = getTransposition(transposition);
  const key = pickItem(listMajorKeys(level), random);
  const tonicNote = findDefaultStartNote(transposition, key, 1);
  const scale = spellScale(tonicNote, "major", 1);
  const names = pickDegrees(PHRASE_SHAPES[level], random).map((degree) => scale[degree]);
  return {
    kind: "solfege",
    phrase: {
      clef,
      keySignature: key,
      hasTimeSignature: false,
      notes: names.map((name) => ({ name, beats: 1 })),
    },
    key,
    tonicMidi: getMidi(tonicNote) + soundingOffset,
    semitones: names.map((name) => getMidi(name) - getMidi(tonicNote)),
  };
}
