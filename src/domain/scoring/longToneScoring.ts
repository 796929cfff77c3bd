import { CENTS_PER_SEMITONE } from "@/src/domain/music/pitch";
import { getMean, getMovingMean, getSum } from "@/src/domain/statistics";

import { MAX_SCORE, SUSTAIN_BAND_CENTS, TRACE_VALUES_PER_SEC } from "./constants";
import { STREAM_START_SEC } from "./notes/alignment";
import { findPlayedNotes, foldFrames, getPlayedMidi } from "./notes/playedNotes";
import { getEndSec, getStartSec, type Segment, type VoicedFrame } from "./notes/segmenter";
import { resemblesSpeech } from "./notes/speech";
import { FRAME_SEC } from "./pitchTracker";
import {
  combineScores,
  createNoteResult,
  estimateLatencySec,
  roundCents,
  scoreNotePitch,
} from "./scores";
import type { Envelope } from "./signal/envelope";
import { LONG_TONE_WEIGHTS, scoreSteadiness, VIBRATO_FRAME_COUNT } from "./tone";
import type { AnalysisPlan, AnalysisResult } from "./types";

/** Frames that follow one another without a breath or a leap in pitch. */
type Run = { onsetSec: number; frames: VoicedFrame[]; midi: number };

const MINIMUM_CLEAR_SEC = 1;
const MAXIMUM_DROPOUT_SEC = 0.1;
/** A wavering note stays this near its mean. Anything further is another note. */
const SAME_NOTE_SEMITONES = 1;
/** Longer than a syllable of speech. */
const MINIMUM_RUN_SEC = 0.4;
/** A recording that resembles speech is scored only when it holds one pitch for this long. */
const SPEECH_RUN_SEC = 2;
const ATTACK_SEC = 0.2;
const RELEASE_SEC = 0.15;
const TRACE_STEP_SEC = 1 / TRACE_VALUES_PER_SEC;
const MAXIMUM_TRACE_LENGTH = 330;

function getDurationSec(run: Run): number {
  return getEndSec(run) + FRAME_SEC - Math.min(run.onsetSec, getStartSec(run));
}

function findRuns(segments: Segment[], envelope: Envelope, expectedMidi: number): Run[] {
  const runs: Run[] = [];
  for (const note of findPlayedNotes(segments, envelope)) {
    const midi = getPlayedMidi(note, expectedMidi);
    const frames = foldFrames(note, midi);
    const run: Run | undefined = runs[runs.length - 1];
    const continuesRun =
      run &&
      getStartSec(note) - getEndSec(run) <= MAXIMUM_DROPOUT_SEC &&
      Math.abs(midi - run.midi) < SAME_NOTE_SEMITONES;
    if (continuesRun) {
      run.frames = run.frames.concat(frames);
      run.midi += ((midi - run.midi) * frames.length) / run.frames.length;
    } else {
      runs.push({ onsetSec: note.onsetSec, frames, midi });
    }
  }
  return runs.filter((run) => getDurationSec(run) >= MINIMUM_RUN_SEC);
}

/** Returns the runs at the pitch that was held for longest. */
function selectHeldRuns(runs: Run[]): Run[] {
  const getTotalSec = (group: Run[]): number => getSum(group.map(getDurationSec));
  return runs
    .map((run) => runs.filter((other) => Math.abs(other.midi - run.midi) < SAME_NOTE_SEMITONES))
    .reduce((best, group) => (getTotalSec(group) > getTotalSec(best) ? group : best), []);
}

function getSteadyFrames(run: Run): VoicedFrame[] {
  const startSec = getStartSec(run) + ATTACK_SEC;
  const endSec = getEndSec(run) - RELEASE_SEC;
  return run.frames.filter(({ timeSec }) => timeSec >= startSec && timeSec <= endSec);
}

function getCents(frames: VoicedFrame[], expectedMidi: number): number[] {
  return frames.map(({ midi }) => CENTS_PER_SEMITONE * (midi - expectedMidi));
}

function getInTuneSec(run: Run, expectedMidi: number): number {
  const cents = getMovingMean(getCents(run.frames, expectedMidi), VIBRATO_FRAME_COUNT);
  const inTuneCount = cents.filter((value) => Math.abs(value) <= SUSTAIN_BAND_CENTS).length;
  return (getDurationSec(run) * inTuneCount) / cents.length;
}

function createPitchTrace(runs: Run[], startSec: number, plan: AnalysisPlan): (number | null)[] {
  const length = Math.min(MAXIMUM_TRACE_LENGTH, Math.round(plan.noteDurationSec / TRACE_STEP_SEC));
  const steps = Array.from({ length }, (): VoicedFrame[] => []);
  for (const { frames } of runs) {
    frames.forEach((frame) => {
      steps[Math.floor((frame.timeSec - startSec) / TRACE_STEP_SEC)]?.push(frame);
    });
  }
  return steps.map((frames) =>
    frames.length > 0 ? roundCents(getMean(getCents(frames, plan.expectedMidi[0]))) : null,
  );
}

export function scoreLongTone(
  segments: Segment[],
  envelope: Envelope,
  plan: AnalysisPlan,
): AnalysisResult {
  const [expectedMidi] = plan.expectedMidi;
  const runs = findRuns(segments, envelope, expectedMidi);
  const heldRuns = selectHeldRuns(runs);
  const steadyFrames = heldRuns.flatMap(getSteadyFrames);
  if (getSum(heldRuns.map(getDurationSec)) < MINIMUM_CLEAR_SEC || steadyFrames.length === 0) {
    return { status: "rejected" };
  }

  if (resemblesSpeech(segments) && heldRuns.every((run) => getDurationSec(run) < SPEECH_RUN_SEC)) {
    return { status: "rejected" };
  }

  const { onsetSec } = heldRuns[0];
  const startsBeforeStream = onsetSec <= STREAM_START_SEC;
  const offsetSec = startsBeforeStream ? 0 : onsetSec - plan.firstBeatSec;
  const latencySec = estimateLatencySec([offsetSec]);
  const unrecordedSec = startsBeforeStream ? Math.max(0, -plan.firstBeatSec) : 0;
  const recordedTargetSec = Math.max(MINIMUM_CLEAR_SEC, plan.noteDurationSec - unrecordedSec);
  const inTuneSec = getSum(runs.map((run) => getInTuneSec(run, expectedMidi)));
  const tone = scoreSteadiness(steadyFrames, envelope, LONG_TONE_WEIGHTS);
  const noteResult = createNoteResult(expectedMidi, {
    cents: getMean(getCents(steadyFrames, expectedMidi)),
    onsetErrorSec: offsetSec - latencySec,
    stability: tone,
  });
  return {
    status: "scored",
    ...combineScores({
      pitch: scoreNotePitch(noteResult),
      rhythm: MAX_SCORE * Math.min(1, inTuneSec / recordedTargetSec),
      tone,
    }),
    noteResults: [noteResult],
    pitchTrace: createPitchTrace(runs, plan.firstBeatSec + latencySec, plan),
    intervalSemitones: 0,
    isClipped: envelope.isClipped(),
  };
}
