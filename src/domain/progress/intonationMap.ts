import { findRetuneAdvice } from "@/src/domain/feedback/diagnosis";
import {
  classifyCents,
  findIntonationFix,
  findTendencyFix,
  formatDeviation,
  getDirection,
  type Direction,
} from "@/src/domain/feedback/intonation";
import {
  getNotationShift,
  getTransposition,
  isInRange,
  listTranspositions,
  type Transposition,
} from "@/src/domain/music/instruments";
import { formatSpokenNoteName, getNoteName } from "@/src/domain/music/notes";
import type { Attempt } from "@/src/domain/records";
import { getMean } from "@/src/domain/statistics";
import { formatCount } from "@/src/domain/text";

/** The map reads at most this many of the newest attempts, from at most this many days. */
export const INTONATION_WINDOW = { attemptCount: 50, dayCount: 90 } as const;
/** A note is judged only once it has been heard in this many attempts. */
export const MIN_JUDGED_ATTEMPT_COUNT = 3;
/** The fraction of a note's attempts that must lie outside the in-tune band, on its mean's side. */
const MIN_CONSISTENT_FRACTION = 2 / 3;

export type MappedNote = {
  /** Written pitch. */
  midi: number;
  name: string;
  meanCents: number;
  attemptCount: number;
  /** "varied" has a mean outside the in-tune band, but too few attempts that agree with it. */
  verdict: Direction | "inTune" | "varied" | "unjudged";
};

export type OffNote = MappedNote & { fix: string | null };

export type IntonationMap = {
  /** Lowest first. */
  notes: MappedNote[];
  /** The consistently sharp or flat notes, furthest first. */
  offNotes: OffNote[];
  /** Set when nearly all notes deviate one way. It replaces general advice on single notes. */
  retuneAdvice: string | null;
};

/** Returns the rows that notate one physical instrument: both euphonium clefs, or one saxophone. */
export function listEquivalentTranspositions(transposition: Transposition): Transposition[] {
  const getDefaultClefOffset = (id: Transposition): number =>
    getTransposition(id).soundingOffset + getNotationShift(id);
  return listTranspositions(getTransposition(transposition).instrument)
    .map((row) => row.id)
    .filter((id) => getDefaultClefOffset(id) === getDefaultClefOffset(transposition));
}

function appendValue(lists: Map<number, number[]>, key: number, value: number): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Maps each sounding pitch to one value per attempt, though a scale plays most notes twice. */
function collectCents(attempts: Attempt[]): Map<number, number[]> {
  const centsByMidi = new Map<number, number[]>();
  for (const { noteResults } of attempts) {
    const attemptCents = new Map<number, number[]>();
    for (const { status, expectedMidi, centsAvg } of noteResults) {
      if (status === "detected" && centsAvg !== null) {
        appendValue(attemptCents, expectedMidi, centsAvg);
      }
    }
    attemptCents.forEach((cents, midi) => appendValue(centsByMidi, midi, getMean(cents)));
  }
  return centsByMidi;
}

function getVerdict(cents: number[]): MappedNote["verdict"] {
  if (cents.length < MIN_JUDGED_ATTEMPT_COUNT) return "unjudged";
  const verdict = classifyCents(getMean(cents));
  if (verdict === "inTune") return verdict;
  const agreeingCount = cents.filter((value) => classifyCents(value) === verdict).length;
  return agreeingCount / cents.length >= MIN_CONSISTENT_FRACTION ? verdict : "varied";
}

/** Judges the means of the notes as if they were one performance. */
function findOverallRetuneAdvice(latestAttempt: Attempt, notes: MappedNote[]): string | null {
  const noteResults = notes
    .filter((note) => note.verdict !== "unjudged")
    .map(({ midi, meanCents }) => ({
      expectedMidi: midi,
      status: "detected" as const,
      centsAvg: meanCents,
      onsetErrMs: null,
      stability: null,
    }));
  return findRetuneAdvice({ ...latestAttempt, noteResults });
}

/** `attempts` must be newest first, and played on `transposition` or an equivalent row. */
export function buildIntonationMap(
  attempts: Attempt[],
  transposition: Transposition,
): IntonationMap {
  const { soundingOffset, fullRange } = getTransposition(transposition);
  const notes = Array.from(collectCents(attempts), ([soundingMidi, cents]) => ({
    midi: soundingMidi - soundingOffset,
    name: getNoteName(soundingMidi - soundingOffset),
    meanCents: getMean(cents),
    attemptCount: cents.length,
    verdict: getVerdict(cents),
  }))
    .filter((note) => isInRange(note.midi, fullRange))
    .sort((a, b) => a.midi - b.midi);
  const retuneAdvice = notes.length > 0 ? findOverallRetuneAdvice(attempts[0], notes) : null;
  const findFix = retuneAdvice ? findTendencyFix : findIntonationFix;
  const offNotes = notes
    .filter(({ verdict }) => verdict === "sharp" || verdict === "flat")
    .sort((a, b) => Math.abs(b.meanCents) - Math.abs(a.meanCents))
    .map((note) => ({
      ...note,
      fix: findFix(transposition, note.midi, getDirection(note.meanCents)),
    }));
  return { notes, offNotes, retuneAdvice };
}

/** "12 cents sharp in 8 takes". */
export function describeMappedNote({ meanCents, attemptCount }: MappedNote): string {
  const deviation = Math.round(meanCents) === 0 ? "spot on" : formatDeviation(meanCents);
  return `${deviation} in ${formatCount(attemptCount, "take")}`;
}

/** The spoken summary of the map. */
export function describeIntonationMap({ notes, offNotes }: IntonationMap): string {
  const findings = offNotes.map(
    (note) => `${formatSpokenNoteName(note.name)} is ${formatDeviation(note.meanCents)}.`,
  );
  const summary = findings.join(" ") || "None is consistently off.";
  return `Intonation of ${formatCount(notes.length, "note")}. ${summary}`;
}
