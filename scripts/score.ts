// Scores a directory of recordings with the app's analysis, and prints one JSON array.
// Usage: npm run -s score -- CASES_DIRECTORY
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { WaveFile } from "wavefile";

import { createAnalyzer } from "@/src/domain/scoring/analyzer";
import type { AnalysisPlan, AnalysisResult } from "@/src/domain/scoring/types";

type ScoringCase = AnalysisPlan & { id: string; audioPath: string };

const BUFFER_SEC = 0.1;
const INT16_FULL_SCALE = 32768;

function readWav(path: string): { samples: Float32Array; sampleRate: number } {
  const wav = new WaveFile(readFileSync(path));
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  if (wav.bitDepth !== "16" || numChannels !== 1) {
    throw new Error(
      `${path} must be 16-bit mono, got ${wav.bitDepth}-bit, ${numChannels} channels`,
    );
  }
  const samples = new Float32Array(wav.getSamples()).map((sample) => sample / INT16_FULL_SCALE);
  return { samples, sampleRate };
}

function scoreCase(directory: string, scoringCase: ScoringCase): AnalysisResult {
  const { samples, sampleRate } = readWav(join(directory, scoringCase.audioPath));
  const analyzer = createAnalyzer(scoringCase, sampleRate);
  const bufferLength = Math.round(BUFFER_SEC * sampleRate);
  for (let start = 0; start < samples.length; start += bufferLength) {
    analyzer.pushSamples(samples.subarray(start, start + bufferLength));
  }
  return analyzer.finishAnalysis();
}

const [casesDirectory] = process.argv.slice(2);
if (!casesDirectory) {
  console.error("Usage: npm run -s score -- CASES_DIRECTORY");
  process.exit(2);
}
const cases: ScoringCase[] = JSON.parse(readFileSync(join(casesDirectory, "cases.json"), "utf8"));
const results = cases.map((scoringCase) => ({
  id: scoringCase.id,
  ...scoreCase(casesDirectory, scoringCase),
}));
console.log(JSON.stringify(results));
