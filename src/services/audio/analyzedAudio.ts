import type { PerformancePlan } from "@/src/domain/music/performancePlan";
import { convertHzToMidi } from "@/src/domain/music/pitch";
import { createAnalyzer } from "@/src/domain/scoring/analyzer";
import type { AnalysisResult } from "@/src/domain/scoring/types";
import { convertToInt16, joinChunks, type AudioClip } from "@/src/domain/synthesis/audioClip";

/** Recorded after the written end, for device latency and a player who is behind the beat. */
const TAIL_SEC = 0.8;

export type AnalyzedAudio = {
  pushSamples(samples: Float32Array): void;
  /** Fractional sounding MIDI of the latest audio, or null without a clear pitch. */
  getCurrentMidi(): number | null;
  isComplete(): boolean;
  finishAnalysis(): AnalysisResult;
  getClip(): AudioClip;
};

/** Analyses buffers as they arrive and keeps them for playback. Time is counted in samples. */
export function createAnalyzedAudio(
  plan: PerformancePlan,
  firstBeatSec: number,
  sampleRate: number,
): AnalyzedAudio {
  const analyzer = createAnalyzer({ ...plan, firstBeatSec }, sampleRate);
  const chunks: Int16Array[] = [];
  let sampleCount = 0;
  return {
    pushSamples(samples) {
      analyzer.pushSamples(samples);
      chunks.push(convertToInt16(samples));
      sampleCount += samples.length;
    },
    getCurrentMidi() {
      const frequencyHz = analyzer.getCurrentFrequencyHz();
      return frequencyHz === null ? null : convertHzToMidi(frequencyHz, plan.a4Hz);
    },
    isComplete: () => sampleCount / sampleRate >= firstBeatSec + plan.durationSec + TAIL_SEC,
    finishAnalysis: () => analyzer.finishAnalysis(),
    getClip: () => joinChunks(chunks, sampleRate),
  };
}
