import { Interval, Note } from "tonal";

import { getTransposition, type Level } from "@/src/domain/music/instruments";
import { formatNoteName } from "@/src/domain/music/notes";
import { listScaleKeys } from "@/src/domain/music/scales";

import { buildChoices, pickItem } from "./choices";
import type { ChoiceQuestion, QuestionContext } from "./types";

const CONCERT_NOTES: Record<Level, string[]> = {
  beginner: ["Bb", "C", "D", "Eb", "F"],
  intermediate: ["Bb", "C", "D", "Eb", "F", "G", "Ab", "A"],
  advanced: ["Bb", "C", "Db", "D", "Eb", "F", "G", "Ab", "A"],
};

/** Instruments that a player of a C instrument has to match in a band. */
const TRANSPOSING_INSTRUMENTS = [
  { name: "clarinet", key: "Bb" },
  { name: "trumpet", key: "Bb" },
  { name: "alto saxophone", key: "Eb" },
  { name: "horn", key: "F" },
];

const INTERVAL_NAMES: Record<string, string> = {
  Bb: "a whole tone",
  Eb: "a major sixth",
  F: "a perfect fifth",
};

function getWrittenNote(concertNote: string, instrumentKey: string): string {
  return Note.transpose(concertNote, Interval.distance(instrumentKey, "C"));
}

/** A transposing player converts from concert pitch. A player in C converts another's note to it. */
export function createConcertPitchQuestion({
  transposition,
  level,
  random,
}: QuestionContext): ChoiceQuestion {
  const playerKey = getTransposition(transposition).key;
  const other = playerKey === "C" ? pickItem(TRANSPOSING_INSTRUMENTS, random) : null;
  const key = other?.key ?? playerKey;
  const concertNote = pickItem(CONCERT_NOTES[level], random);
  const concertName = formatNoteName(concertNote);
  const writtenName = formatNoteName(getWrittenNote(concertNote, key));
  const answer = other ? concertName : writtenName;
  const candidates = listScaleKeys("major").map(formatNoteName);
  return {
    kind: "choice",
    prompt: other
      ? `The ${other.name} in ${formatNoteName(key)} plays a written ${writtenName}. Which note do you play to match?`
      : `Your conductor asks for concert ${concertName}. Which written note do you play?`,
    choices: buildChoices(answer, candidates, random),
    answer,
    explanation:
      `An instrument in ${formatNoteName(key)} names its notes ${INTERVAL_NAMES[key]} above concert pitch. ` +
      `So its written ${writtenName} sounds as concert ${concertName}.`,
  };
}
