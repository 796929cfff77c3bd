import { createAnalyzer } from "../analyzer";
import type { AnalysisPlan, AnalysisResult, NoteStatus, ScoredAnalysis } from "../types";
import {
  A4_HZ,
  listScaleMidi,
  listTones,
  renderTones,
  type Recording,
  type ToneOptions,
} from "./testSignals";

export function createScalePlan(overrides: Partial<AnalysisPlan> = {}): AnalysisPlan {
  return {
    kind: "scale",
    expectedMidi: listScaleMidi(58),
    noteDurationSec: 0.5,
    firstBeatSec: 0.4,
    a4Hz: A4_HZ,
    ...overrides,
  };
}

export function createLongTonePlan(overrides: Partial<AnalysisPlan> = {}): AnalysisPlan {
  return createScalePlan({
    kind: "longTone",
    expectedMidi: [58],
    noteDurationSec: 4,
    ...overrides,
  });
}

export function analyzeRecording(
  plan: AnalysisPlan,
  { samples, sampleRate }: Recording,
  bufferLength = sampleRate / 10,
): AnalysisResult {
  const analyzer = createAnalyzer(plan, sampleRate);
  for (let start = 0; start < samples.length; start += bufferLength) {
    analyzer.pushSamples(samples.subarray(start, start + bufferLength));
  }
  return analyzer.finishAnalysis();
}

export function scoreRecording(plan: AnalysisPlan, recording: Recording): ScoredAnalysis {
  const result = analyzeRecording(plan, recording);
  if (result.status !== "scored") throw new Error("Expected a scored result, got a rejection");
  return result;
}

/** Returns changes to one tone of an exact performance: several to divide it, none to omit it. */
type ToneEditor = (
  tone: ToneOptions,
  index: number,
) => Partial<ToneOptions> | Partial<ToneOptions>[];

export function renderPerformance(
  plan: AnalysisPlan,
  editTone: ToneEditor = () => ({}),
  sampleRate?: number,
): Recording {
  const tones = listTones(plan).flatMap((tone, index) =>
    [editTone(tone, index)].flat().map((changes) => ({ ...tone, ...changes })),
  );
  return renderTones(tones, sampleRate);
}

export function scorePerformance(plan: AnalysisPlan, editTone?: ToneEditor): ScoredAnalysis {
  return scoreRecording(plan, renderPerformance(plan, editTone));
}

export function findIndexes({ noteResults }: ScoredAnalysis, status: NoteStatus): number[] {
  return noteResults.flatMap((note, index) => (note.status === status ? index : []));
}

/** Returns the largest magnitude of a measurement, or Infinity when a note is undetected. */
export function getLargestError(
  { noteResults }: ScoredAnalysis,
  measurement: "centsAvg" | "onsetErrMs",
): number {
  return Math.max(...noteResults.map((note) => Math.abs(note[measurement] ?? Infinity)));
}

export function createOscillation(amplitude: number, rateHz: number): (timeSec: number) => number {
  const { PI, sin } = Math;
  return (timeSec) => amplitude * sin(2 * PI * rateHz * timeSec);
}

export function expectWithin(actual: number | null, expected: number, tolerance: number): void {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
