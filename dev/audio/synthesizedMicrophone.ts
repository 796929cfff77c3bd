import { listPlanTones } from "@/src/domain/music/performancePlan";
import { INT16_FULL_SCALE, SYNTHESIS_SAMPLE_RATE } from "@/src/domain/synthesis/audioClip";
import { synthesizeTones, type Tone } from "@/src/domain/synthesis/tones";
import { useSolfegeState } from "@/src/hooks/useSolfege";
import { useRecordingState } from "@/src/services/audio/recorder";
import { useTunerState } from "@/src/services/audio/tuner";
import type { Microphone } from "@/src/services/audio/types";

import type { MicrophoneMode } from "./microphoneMode";

type SynthesizedMode = Exclude<MicrophoneMode, "real">;

const BUFFER_MS = 100;
const BUFFER_LENGTH = (SYNTHESIS_SAMPLE_RATE * BUFFER_MS) / 1000;
const GAIN = 0.4;
const SHARP_SEMITONES = 0.3;
const SHARP_NOTE_INDEX = 1;
const STALL_AFTER_MS = 1500;
const TUNER_NOTE_SEC = 120;
const SOLFEGE_NOTE_SEC = 0.8;

/** What the app is listening for: an exercise, a solfège phrase or a mid-range tuner note. */
function findExpectedPerformance(): { tones: Tone[]; a4Hz: number; delaySec: number } | null {
  const { plan, firstBeatAtMs } = useRecordingState.getState();
  if (plan && firstBeatAtMs !== null) {
    return {
      tones: listPlanTones(plan),
      a4Hz: plan.a4Hz,
      delaySec: (firstBeatAtMs - Date.now()) / 1000,
    };
  }
  const { settings } = useTunerState.getState();
  if (!settings) return null;
  const { question } = useSolfegeState.getState();
  if (question) {
    const tones = question.semitones.map((offset) => ({
      midi: question.tonicMidi + offset,
      durationSec: SOLFEGE_NOTE_SEC,
    }));
    return { tones, a4Hz: settings.a4Hz, delaySec: 0 };
  }
  const midi = Math.round((settings.lowestMidi + settings.highestMidi) / 2);
  return { tones: [{ midi, durationSec: TUNER_NOTE_SEC }], a4Hz: settings.a4Hz, delaySec: 0 };
}

function synthesizePerformance(mode: SynthesizedMode): Int16Array {
  const performance = mode === "silent" ? null : findExpectedPerformance();
  if (!performance) return new Int16Array();
  const { tones, a4Hz, delaySec } = performance;
  const sharpIndex = mode === "sharp" ? Math.min(SHARP_NOTE_INDEX, tones.length - 1) : null;
  const playedTones = tones.map(({ midi, durationSec }, index) => ({
    midi: midi !== null && index === sharpIndex ? midi + SHARP_SEMITONES : midi,
    durationSec,
  }));
  const { samples } = synthesizeTones(
    [{ midi: null, durationSec: Math.max(0, delaySec) }, ...playedTones],
    a4Hz,
  );
  return samples.subarray(Math.round(Math.max(0, -delaySec) * SYNTHESIS_SAMPLE_RATE));
}

/** Plays in real time, in buffers like a phone's. "sharp" raises the second note by 30 cents. */
export function createSynthesizedMicrophone(mode: SynthesizedMode): Microphone {
  return {
    requestPermission: async () => mode !== "denied",

    async start(onBuffer) {
      const startedAtMs = Date.now();
      const performance = synthesizePerformance(mode);
      const endMs = mode === "stalled" ? STALL_AFTER_MS : Infinity;
      let bufferCount = 0;
      const interval = setInterval(() => {
        const dueCount = Math.round(Math.min(Date.now() - startedAtMs, endMs) / BUFFER_MS);
        for (; bufferCount < dueCount; bufferCount++) {
          const offset = bufferCount * BUFFER_LENGTH;
          const samples = Float32Array.from(
            { length: BUFFER_LENGTH },
            (_, index) => (GAIN * (performance[offset + index] ?? 0)) / INT16_FULL_SCALE,
          );
          onBuffer({ samples, sampleRate: SYNTHESIS_SAMPLE_RATE });
        }
      }, BUFFER_MS);
      return { stop: async () => clearInterval(interval) };
    },
  };
}
