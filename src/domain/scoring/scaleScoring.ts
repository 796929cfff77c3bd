import { CENTS_PER_SEMITONE, SEMITONES_PER_OCTAVE } from "@/src/domain/music/pitch";
import { getMean, getStandardDeviation } from "@/src/domain/statistics";

import { getBeatSec, STREAM_START_SEC } from "./notes/alignment";
import { mergeCracks } from "./notes/cracks";
import { alignAtBestInterval, transposePlan } from "./notes/interval";
import { findNoteSpans, type NoteSpan } from "./notes/noteSpans";
import { findPlayedNotes } from "./notes/playedNotes";
import type { Segment, VoicedFrame } from "./notes/segmenter";
import { resemblesSpeech } from "./notes/speech";
import { FRAME_SEC } from "./pitchTracker";
import {
  combineScores,
  createNoteResult,
  estimateLatencySec,
  scoreNotePitch,
  scoreNoteRhythm,
  WRONG_PITCH_CENTS,
} from "./scores";
import type { Envelope } from "./signal/envelope";
import { SCALE_WEIGHTS, scoreSteadiness } from "./tone";
import type { AnalysisPlan, AnalysisResult } from "./types";

const MAXIMUM_UNDETECTED_FRACTION = 0.4;
/** A recording that resembles speech is scored only with this fraction of its matched notes right. */
const SPEECH_RIGHT_NOTE_FRACTION = 0.8;
const PITCH_SPAN = { startFraction: 0.3, endFraction: 0.8 };
const TONE_SPAN = { startFraction: 0.2, endFraction: 0.9 };
/** A wrong note must be this long and this steady to be named as one. */
const WRONG_NOTE_LENGTH_FRACTION = 0.35;
const WRONG_NOTE_MAXIMUM_LENGTH_SEC = 0.2;
const WRONG_NOTE_MAXIMUM_DEVIATION_CENTS = 30;
/** With less of a note in the recording than this, its pitch cannot be found. */
const MINIMUM_RECORDED_SEC = 0.12;

function selectFrames(
  span: NoteSpan,
  { startFraction, endFraction }: typeof PITCH_SPAN,
): VoicedFrame[] {
  const durationSec = span.endSec - span.onsetSec;
  const startSec = span.onsetSec + startFraction * durationSec;
  const endSec = span.onsetSec + endFraction * durationSec;
  const frames = span.frames.filter(({ timeSec }) => timeSec >= startSec && timeSec <= endSec);
  return frames.length > 0 ? frames : span.frames;
}

function getCents(span: NoteSpan, expectedMidi: number): number[] {
  return selectFrames(span, PITCH_SPAN).map(
    ({ midi }) => CENTS_PER_SEMITONE * (midi - expectedMidi),
  );
}

function isRightNote(span: NoteSpan, expectedMidi: number): boolean {
  return Math.abs(getMean(getCents(span, expectedMidi))) <= WRONG_PITCH_CENTS;
}

function getRightNoteFraction(spans: (NoteSpan | null)[], { expectedMidi }: AnalysisPlan): number {
  return getMean(
    spans.flatMap((span, index) => (span ? Number(isRightNote(span, expectedMidi[index])) : [])),
  );
}

function hasClearPitch(span: NoteSpan, expectedMidi: number, noteDurationSec: number): boolean {
  if (isRightNote(span, expectedMidi)) return true;
  const minimumSec = Math.min(
    WRONG_NOTE_MAXIMUM_LENGTH_SEC,
    WRONG_NOTE_LENGTH_FRACTION * noteDurationSec,
  );
  return (
    span.frames.length * FRAME_SEC >= minimumSec &&
    getStandardDeviation(getCents(span, expectedMidi)) <= WRONG_NOTE_MAXIMUM_DEVIATION_CENTS
  );
}

export function scoreScale(
  segments: Segment[],
  envelope: Envelope,
  plan: AnalysisPlan,
): AnalysisResult {
  const notes = mergeCracks(findPlayedNotes(segments, envelope), plan.noteDurationSec);
  const alignment = alignAtBestInterval(notes, plan);
  const { intervalSemitones } = alignment;
  const playedPlan = transposePlan(plan, intervalSemitones);
  const scoredPlan = Math.abs(intervalSemitones) === SEMITONES_PER_OCTAVE ? playedPlan : plan;
  const matchedSpans = findNoteSpans(notes, alignment, playedPlan, envelope);
  const spans = matchedSpans.map((span, index) =>
    span && hasClearPitch(span, playedPlan.expectedMidi[index], plan.noteDurationSec) ? span : null,
  );

  if (
    resemblesSpeech(segments) &&
    getRightNoteFraction(matchedSpans, playedPlan) < SPEECH_RIGHT_NOTE_FRACTION
  ) {
    return { status: "rejected" };
  }

  const offsetsSec = spans.map((span, index) =>
    span && span.onsetSec > STREAM_START_SEC ? span.onsetSec - getBeatSec(plan, index) : null,
  );
  const latencySec = estimateLatencySec(offsetsSec.filter((offsetSec) => offsetSec !== null));
  const noteResults = scoredPlan.expectedMidi.map((midi, index) => {
    const span = spans[index];
    return createNoteResult(
      midi,
      span && {
        cents: getMean(getCents(span, midi)),
        onsetErrorSec: (offsetsSec[index] ?? latencySec) - latencySec,
        stability: scoreSteadiness(selectFrames(span, TONE_SPAN), envelope, SCALE_WEIGHTS),
      },
    );
  });

  // A note that was over before the stream started is not the player's fault.
  const recordedResults = noteResults.filter(
    (_, index) => spans[index] || getBeatSec(plan, index + 1) + latencySec > MINIMUM_RECORDED_SEC,
  );
  const stabilities = recordedResults.flatMap((result) => result.stability ?? []);
  const undetectedFraction = (recordedResults.length - stabilities.length) / recordedResults.length;
  if (!(undetectedFraction <= MAXIMUM_UNDETECTED_FRACTION)) return { status: "rejected" };
  return {
    status: "scored",
    ...combineScores({
      pitch: getMean(recordedResults.map(scoreNotePitch)),
      rhythm: getMean(recordedResults.map(scoreNoteRhythm)),
      tone: getMean(stabilities),
    }),
    noteResults,
    pitchTrace: null,
    intervalSemitones,
    isClipped: envelope.isClipped(),
  };
}
