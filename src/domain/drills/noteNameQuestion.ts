import { range } from "d3-array";
import { Note } from "tonal";

import { getTransposition, type Clef } from "@/src/domain/music/instruments";
import { formatNoteName, getNoteName, getPitchClass } from "@/src/domain/music/notes";
import { BEATS_PER_BAR } from "@/src/domain/music/phrase";

import { buildChoices, pickItem } from "./choices";
import type { ChoiceQuestion, QuestionContext } from "./types";

const LETTERS = ["C", "D", "E", "F", "G", "A", "B"];
const BOTTOM_LINE_NOTES: Record<Clef, string> = { treble: "E4", bass: "G2" };
const ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth"];
/** Lines and spaces are counted from 0 on the bottom line. */
const TOP_LINE_POSITION = 8;
const RANGE_NAMES = {
  beginner: "firstYearRange",
  intermediate: "standardRange",
  advanced: "fullRange",
} as const;

function countLetterSteps(name: string): number {
  const { step, oct = 0 } = Note.get(name);
  return oct * LETTERS.length + step;
}

/** "on the second line from the bottom", "just past the first ledger line below the staff". */
export function describeStaffPosition(name: string, clef: Clef): string {
  const position = countLetterSteps(name) - countLetterSteps(BOTTOM_LINE_NOTES[clef]);
  const isOnLine = position % 2 === 0;
  if (position >= 0 && position <= TOP_LINE_POSITION) {
    const ordinal = ORDINALS[Math.floor(position / 2)];
    return `${isOnLine ? `on the ${ordinal} line` : `in the ${ordinal} space`} from the bottom`;
  }
  const side = position < 0 ? "below" : "above";
  const ledgerLineCount = Math.floor((position < 0 ? -position : position - TOP_LINE_POSITION) / 2);
  if (ledgerLineCount === 0) return `just ${side} the staff`;
  return `${isOnLine ? "on" : "just past"} the ${ORDINALS[ledgerLineCount - 1]} ledger line ${side} the staff`;
}

export function createNoteNameQuestion({
  transposition,
  level,
  random,
}: QuestionContext): ChoiceQuestion {
  const row = getTransposition(transposition);
  const [lowest, highest] = row[RANGE_NAMES[level]];
  const names = range(lowest, highest + 1).map(getNoteName);
  const name = pickItem(
    level === "beginner" ? names.filter((candidate) => !Note.get(candidate).acc) : names,
    random,
  );
  const { acc, letter } = Note.get(name);
  const answer = formatNoteName(getPitchClass(name));
  const accidentalText = acc && `, and the ${acc === "#" ? "sharp" : "flat"} makes it ${answer}`;
  return {
    kind: "choice",
    prompt: "Name this note",
    phrase: {
      clef: row.clef,
      keySignature: "C",
      hasTimeSignature: false,
      notes: [{ name, beats: BEATS_PER_BAR }],
    },
    // Every choice has the same accidental, so that the sign alone does not give the answer.
    choices: buildChoices(
      answer,
      LETTERS.map((candidate) => formatNoteName(candidate + acc)),
      random,
    ),
    answer,
    explanation: `In the ${row.clef} clef, the note ${describeStaffPosition(name, row.clef)} is ${letter}${accidentalText}.`,
  };
}
