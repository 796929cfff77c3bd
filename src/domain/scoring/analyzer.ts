import { scoreLongTone } from "./longToneScoring";
import { removeBackground } from "./notes/background";
import { createSegmenter } from "./notes/segmenter";
import { createPitchTracker, type PitchTrackerOptions } from "./pitchTracker";
import { scoreScale } from "./scaleScoring";
import { createEnvelope } from "./signal/envelope";
import type { AnalysisPlan, AnalysisResult } from "./types";

export type Analyzer = {
  /** Accepts mono samples from -1 to 1, in buffers of any length. It keeps no reference to them. */
  pushSamples(samples: Float32Array): void;
  /** Returns the pitch of about the last 100 ms, or null when it had no clear pitch. */
  getCurrentFrequencyHz(): number | null;
  /** Scores the samples pushed so far. Call it after the last buffer. */
  finishAnalysis(): AnalysisResult;
};

/** Covers the widest transposition, the baritone saxophone's 21 semitones. */
const MARGIN_SEMITONES = 22;

function validatePlan({ expectedMidi, noteDurationSec, firstBeatSec, a4Hz }: AnalysisPlan): void {
  if (expectedMidi.length === 0) throw new RangeError("expectedMidi must not be empty");
  if (!Number.isFinite(firstBeatSec)) {
    throw new RangeError(`firstBeatSec must be finite, got ${firstBeatSec}`);
  }
  for (const [name, value] of Object.entries({ noteDurationSec, a4Hz })) {
    if (!(value > 0 && Number.isFinite(value))) {
      throw new RangeError(`${name} must be positive and finite, got ${value}`);
    }
  }
}

export function getTrackerOptions(plan: AnalysisPlan, sampleRate: number): PitchTrackerOptions {
  return {
    sampleRate,
    lowestMidi: Math.min(...plan.expectedMidi),
    highestMidi: Math.max(...plan.expectedMidi),
    marginSemitones: MARGIN_SEMITONES,
  };
}

/** Creates the analysis of one recording. Throws a RangeError for an invalid plan or rate. */
export function createAnalyzer(plan: AnalysisPlan, sampleRate: number): Analyzer {
  validatePlan(plan);
  const segmenter = createSegmenter(plan.a4Hz);
  const tracker = createPitchTracker({
    ...getTrackerOptions(plan, sampleRate),
    onFrame: segmenter.pushFrame,
  });
  const envelope = createEnvelope(sampleRate);
  return {
    pushSamples(samples) {
      envelope.pushSamples(samples);
      tracker.pushSamples(samples);
    },
    getCurrentFrequencyHz: tracker.getCurrentFrequencyHz,
    finishAnalysis() {
      const segments = removeBackground(segmenter.finishSegments(), envelope, plan.a4Hz);
      const scoreExercise = plan.kind === "scale" ? scoreScale : scoreLongTone;
      return scoreExercise(segments, envelope, plan);
    },
  };
}
