import {
  getTransposition,
  listTranspositions,
  type Instrument,
  type Transposition,
} from "@/src/domain/music/instruments";
import { wrapChroma } from "@/src/domain/music/notes";
import { SEMITONES_PER_OCTAVE } from "@/src/domain/music/pitch";
import { getMedian } from "@/src/domain/statistics";
import { formatCount } from "@/src/domain/text";

import { formatDeviation, getDirection } from "./intonation";
import type { ScoredPerformance } from "./noteFeedback";

const MIN_RETUNE_NOTE_COUNT = 5;
/** Under the 8 cents between A = 440 and A = 442, which is the commonest cause. */
const MIN_BIAS_CENTS = 5;
const MIN_BIASED_FRACTION = 0.85;

const SLIDE = { sharp: "pull your tuning slide out", flat: "push your tuning slide in" };
const RETUNE_ACTIONS: Record<Instrument, { sharp: string; flat: string }> = {
  flute: { sharp: "pull the headjoint out", flat: "push the headjoint in" },
  oboe: { sharp: "try a longer or more open reed", flat: "check that the reed is fully in" },
  clarinet: { sharp: "pull the barrel out", flat: "push the barrel in" },
  saxophone: { sharp: "pull the mouthpiece out", flat: "push the mouthpiece in" },
  bassoon: { sharp: "try a longer crook", flat: "try a shorter crook or a firmer reed" },
  trumpet: SLIDE,
  horn: SLIDE,
  trombone: SLIDE,
  euphonium: SLIDE,
  tuba: SLIDE,
};

/** Advice to retune the instrument when nearly all notes deviate in one direction, or null. */
export function findRetuneAdvice({
  exercise,
  noteResults,
  a4Hz,
}: ScoredPerformance): string | null {
  const deviations = noteResults.flatMap(({ status, centsAvg }) =>
    status === "detected" ? (centsAvg ?? []) : [],
  );
  if (deviations.length < MIN_RETUNE_NOTE_COUNT) return null;
  const median = getMedian(deviations);
  const biasedCount = deviations.filter(
    (cents) => cents * Math.sign(median) >= MIN_BIAS_CENTS,
  ).length;
  if (biasedCount < deviations.length * MIN_BIASED_FRACTION) return null;
  const action = RETUNE_ACTIONS[exercise.instrument][getDirection(median)];
  return `Nearly every note was about ${formatDeviation(median)}, so retune to A = ${a4Hz} Hz first: ${action}.`;
}

function explainInterval(transposition: Transposition, intervalSemitones: number): string {
  const row = getTransposition(transposition);
  const matchesInterval = (semitones: number): boolean =>
    wrapChroma(semitones - intervalSemitones) === 0;
  if (matchesInterval(row.soundingOffset) || matchesInterval(-row.soundingOffset)) {
    return "That usually means concert pitch was read as written pitch. Finger the notes on the staff.";
  }
  const otherRows = listTranspositions(row.instrument).filter((other) =>
    matchesInterval(other.soundingOffset - row.soundingOffset),
  );
  if (otherRows.length === 0) return "Check your first note, and your instrument in Settings.";
  const labels = otherRows.map((other) => other.label.toLowerCase()).join(" or ");
  return `If you play ${labels} ${row.instrument}, choose it in Settings.`;
}

/** The likely cause of a whole scale at a constant interval other than an octave, or null. */
export function findIntervalAdvice({
  exercise,
  intervalSemitones,
}: ScoredPerformance): string | null {
  if (wrapChroma(intervalSemitones) === 0) return null;
  const size = Math.abs(intervalSemitones);
  const interval = `${formatCount(size, "semitone")} ${intervalSemitones > 0 ? "higher" : "lower"}`;
  return `The whole scale was ${interval} than written. ${explainInterval(exercise.transposition, intervalSemitones)}`;
}

/** Facts about how the recording was scored, which Result shows beside the scores. */
export function listScoringNotices({
  noteResults,
  intervalSemitones,
  isClipped,
}: ScoredPerformance): string[] {
  const notices: string[] = [];
  const detectedCount = noteResults.filter((note) => note.status === "detected").length;
  if (noteResults.length > 1 && detectedCount < noteResults.length) {
    notices.push(`We heard ${detectedCount} of ${noteResults.length} notes as written.`);
  }
  if (intervalSemitones !== 0 && wrapChroma(intervalSemitones) === 0) {
    const direction = intervalSemitones > 0 ? "higher" : "lower";
    // Only a shift of one octave is scored as played.
    notices.push(
      Math.abs(intervalSemitones) === SEMITONES_PER_OCTAVE
        ? `You played this an octave ${direction} than written, so we scored it there.`
        : `You played this two octaves ${direction} than written.`,
    );
  }
  if (isClipped) notices.push("That was too loud for the microphone. Move back a step next time.");
  return notices;
}
