import { formatNoteName, getMidi, getNoteName } from "@/src/domain/music/notes";
import { listWrittenNotes } from "@/src/domain/music/phrase";
import { CENTS_PER_SEMITONE } from "@/src/domain/music/pitch";
import type { Attempt } from "@/src/domain/records";
import type { NoteResult } from "@/src/domain/scoring/types";

import { classifyCents, formatDeviation, type Direction } from "./intonation";

/** The part of an attempt that feedback reads, which exists before the attempt is saved. */
export type ScoredPerformance = Pick<
  Attempt,
  | "exercise"
  | "a4Hz"
  | "pitch"
  | "rhythm"
  | "tone"
  | "noteResults"
  | "intervalSemitones"
  | "isClipped"
>;

export type NoteVerdict = Direction | "inTune" | "wrongPitch" | "undetected";
export type Timing = "early" | "late" | "onTime";

/** An onset within this many milliseconds of the beat is shown as on time. */
export const ON_TIME_MS = 40;

export type NoteFeedback = NoteResult & {
  index: number;
  /** Written pitch, spelled as on the staff. */
  name: string;
  verdict: NoteVerdict;
  timing: Timing | null;
};

function getVerdict({ status, centsAvg }: NoteResult): NoteVerdict {
  if (status !== "detected") return status;
  return classifyCents(centsAvg ?? 0);
}

function getTiming(onsetErrMs: number): Timing {
  if (Math.abs(onsetErrMs) <= ON_TIME_MS) return "onTime";
  return onsetErrMs < 0 ? "early" : "late";
}

export function listNoteFeedback({
  exercise,
  noteResults,
}: Pick<Attempt, "exercise" | "noteResults">): NoteFeedback[] {
  const names = listWrittenNotes(exercise);
  return noteResults.slice(0, names.length).map((result, index) => ({
    ...result,
    index,
    name: names[index],
    verdict: getVerdict(result),
    timing:
      exercise.kind === "scale" && result.onsetErrMs !== null ? getTiming(result.onsetErrMs) : null,
  }));
}

/** Completes "Your D4 ...": "was 30 cents sharp", "came out as E4". */
export function describePitch({ name, status, centsAvg }: NoteFeedback): string {
  if (centsAvg === null) return "wasn't heard";
  if (status === "wrongPitch") return `came out as ${formatPlayedNote(name, centsAvg)}`;
  return Math.round(centsAvg) === 0 ? "was spot on" : `was ${formatDeviation(centsAvg)}`;
}

/** The written note that lies `cents` from `expectedName`, at least a semitone away. */
export function formatPlayedNote(expectedName: string, cents: number): string {
  const semitones =
    Math.sign(cents) * Math.max(1, Math.round(Math.abs(cents) / CENTS_PER_SEMITONE));
  return formatNoteName(getNoteName(getMidi(expectedName) + semitones));
}

/** The measured note with the largest deviation. The first wins a tie. */
export function findWorstNote(notes: readonly NoteFeedback[]): NoteFeedback | null {
  const getDeviation = (note: NoteFeedback): number => Math.abs(note.centsAvg ?? 0);
  return notes
    .filter((note) => note.centsAvg !== null)
    .reduce<NoteFeedback | null>(
      (worst, note) => (worst === null || getDeviation(note) > getDeviation(worst) ? note : worst),
      null,
    );
}
