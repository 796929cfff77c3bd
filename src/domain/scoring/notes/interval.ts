import { getMedian } from "@/src/domain/statistics";

import type { AnalysisPlan } from "../types";
import { alignNotes, getBeatSec, MAXIMUM_LATENCY_SEC, type Alignment } from "./alignment";
import type { PlayedNote } from "./playedNotes";

export type TransposedAlignment = Alignment & { intervalSemitones: number };

/** This fraction of the matched notes must be at one interval for it to describe the whole scale. */
const MINIMUM_NOTE_FRACTION = 0.7;
/** Further from a whole number of semitones, the cause is tuning and not transposition. */
const MAXIMUM_MEDIAN_ERROR_SEMITONES = 0.35;
const CANDIDATE_COUNT = 3;

export function transposePlan(plan: AnalysisPlan, semitones: number): AnalysisPlan {
  return { ...plan, expectedMidi: plan.expectedMidi.map((midi) => midi + semitones) };
}

function fitsPlan(alignment: Alignment, notes: PlayedNote[], plan: AnalysisPlan): boolean {
  const errors = plan.expectedMidi.flatMap((midi, index) => {
    const playedIndex = alignment.playedIndexes[index];
    return playedIndex === null ? [] : notes[playedIndex].readingsMidi[0] - midi;
  });
  const fittingCount = errors.filter((error) => Math.round(error) === 0).length;
  return (
    fittingCount >= MINIMUM_NOTE_FRACTION * errors.length &&
    Math.abs(getMedian(errors)) <= MAXIMUM_MEDIAN_ERROR_SEMITONES
  );
}

/** Returns the commonest intervals between played notes and the expected notes near them in time. */
function findCandidateIntervals(notes: PlayedNote[], plan: AnalysisPlan): number[] {
  const toleranceSec = MAXIMUM_LATENCY_SEC + plan.noteDurationSec;
  const counts = new Map<number, number>();
  plan.expectedMidi.forEach((midi, index) => {
    const beatSec = getBeatSec(plan, index);
    notes.forEach((note) => {
      if (Math.abs(note.onsetSec - beatSec) > toleranceSec) return;
      const interval = Math.round(note.readingsMidi[0] - midi);
      if (interval !== 0) counts.set(interval, (counts.get(interval) ?? 0) + 1);
    });
  });
  return Array.from(counts)
    .sort((first, second) => second[1] - first[1])
    .slice(0, CANDIDATE_COUNT)
    .map(([interval]) => interval);
}

/** Aligns the scale as written, or at a constant interval when that explains the playing better. */
export function alignAtBestInterval(notes: PlayedNote[], plan: AnalysisPlan): TransposedAlignment {
  let best = { ...alignNotes(notes, plan), intervalSemitones: 0 };
  const matchedCount = best.playedIndexes.filter((index) => index !== null).length;
  // A scale a step away shares most pitches with the expected one when shifted by a note, but that
  // shift leaves notes unmatched at the ends and at the top.
  if (matchedCount === plan.expectedMidi.length && fitsPlan(best, notes, plan)) return best;
  for (const intervalSemitones of findCandidateIntervals(notes, plan)) {
    const transposedPlan = transposePlan(plan, intervalSemitones);
    const alignment = alignNotes(notes, transposedPlan);
    if (alignment.score > best.score && fitsPlan(alignment, notes, transposedPlan)) {
      best = { ...alignment, intervalSemitones };
    }
  }
  return best;
}
