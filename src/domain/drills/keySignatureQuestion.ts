import { Key } from "tonal";

import { getTransposition, type Level } from "@/src/domain/music/instruments";
import { formatNoteName } from "@/src/domain/music/notes";
import { countKeyAccidentals, listScaleKeys } from "@/src/domain/music/scales";
import { formatCount } from "@/src/domain/text";

import { buildChoices, pickItem } from "./choices";
import type { ChoiceQuestion, QuestionContext } from "./types";

const MAX_ACCIDENTAL_COUNTS: Record<Level, number> = { beginner: 2, intermediate: 4, advanced: 6 };
const ORDER_OF_SHARPS = ["F#", "C#", "G#", "D#", "A#", "E#"];
const ORDER_OF_FLATS = ["Bb", "Eb", "Ab", "Db", "Gb", "Cb"];

/** The major keys that a player of `level` is expected to know. */
export function listMajorKeys(level: Level): string[] {
  return listScaleKeys("major").filter(
    (key) => Math.abs(countKeyAccidentals(key)) <= MAX_ACCIDENTAL_COUNTS[level],
  );
}

function explainMajorKey(key: string): string {
  const count = countKeyAccidentals(key);
  const keyName = `${formatNoteName(key)} major`;
  if (count === 0) return `No sharps or flats means ${keyName}.`;
  if (count === -1) return `One flat, B♭, means ${keyName}.`;
  const names = (count > 0 ? ORDER_OF_SHARPS : ORDER_OF_FLATS).slice(0, Math.abs(count));
  const signature = `${formatCount(names.length, count > 0 ? "sharp" : "flat")}: ${names.map(formatNoteName).join(", ")}`;
  const rule = count > 0 ? "Go up a semitone from the last sharp" : "Take the last flat but one";
  return `The signature has ${signature}. ${rule} to get ${keyName}.`;
}

export function createKeySignatureQuestion({
  transposition,
  level,
  random,
}: QuestionContext): ChoiceQuestion {
  const keys = listMajorKeys(level);
  const key = pickItem(keys, random);
  const isMinor = level === "advanced" && random() < 0.5;
  const formatKey = (majorKey: string): string =>
    isMinor
      ? `${formatNoteName(Key.majorKey(majorKey).minorRelative)} minor`
      : `${formatNoteName(majorKey)} major`;
  const answer = formatKey(key);
  const minorText = isMinor ? ` Its relative minor, three semitones lower, is ${answer}.` : "";
  return {
    kind: "choice",
    prompt: `Which ${isMinor ? "minor" : "major"} key is this?`,
    phrase: {
      clef: getTransposition(transposition).clef,
      keySignature: key,
      hasTimeSignature: false,
      notes: [],
    },
    choices: buildChoices(answer, keys.map(formatKey), random),
    answer,
    explanation: explainMajorKey(key) + minorText,
  };
}
