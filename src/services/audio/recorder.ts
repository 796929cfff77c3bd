import { create } from "zustand";

import { getNoteIndexAt, type PerformancePlan } from "@/src/domain/music/performancePlan";
import { BEATS_PER_BAR } from "@/src/domain/music/phrase";
import type { ScoredAnalysis } from "@/src/domain/scoring/types";
import type { AudioClip } from "@/src/domain/synthesis/audioClip";
import { COUNT_IN_LEAD_SEC, synthesizeCountIn } from "@/src/domain/synthesis/countIn";

import { createAnalyzedAudio, type AnalyzedAudio } from "./analyzedAudio";
import { openCapture, watchBackgrounding, type CaptureFailure } from "./capture";
import { createDeferred } from "./deferred";
import type { AudioServices, MicrophoneBuffer } from "./types";

const TICK_INTERVAL_MS = 16;

export type RecordingFailure = CaptureFailure | "unclear";

export type RecordingOutcome =
  | { status: "scored"; analysis: ScoredAnalysis; clip: AudioClip }
  | { status: "failed"; failure: RecordingFailure }
  | { status: "cancelled" };

export type Recording = {
  /** Never rejects. */
  outcome: Promise<RecordingOutcome>;
  /** Scores what has been played so far. Before the first beat it cancels. */
  finish(): void;
  cancel(): void;
};

export type RecordingState = {
  /** Null when nothing is being recorded. */
  plan: PerformancePlan | null;
  /** `Date.now()` of the first beat, known once the count-in has started. */
  firstBeatAtMs: number | null;
  /** From -4 during the count-in, 0 on the first beat, and null before the first click. */
  beatIndex: number | null;
  noteIndex: number | null;
  /** Fractional sounding MIDI, or null without a clear pitch. */
  heardMidi: number | null;
};

const IDLE_STATE: RecordingState = {
  plan: null,
  firstBeatAtMs: null,
  beatIndex: null,
  noteIndex: null,
  heardMidi: null,
};

/** Changes many times a second, so select single fields, and only in leaf components. */
export const useRecordingState = create<RecordingState>(() => IDLE_STATE);

let activeRecording: Recording | undefined;

/** Publishes the beat and the note that are due. Returns a function that stops it. */
function startBeatClock(plan: PerformancePlan, firstBeatAtMs: number): () => void {
  useRecordingState.setState({ firstBeatAtMs });
  const interval = setInterval(() => {
    const elapsedSec = (Date.now() - firstBeatAtMs) / 1000;
    const beatIndex = Math.floor(elapsedSec / plan.beatDurationSec);
    const noteIndex = getNoteIndexAt(plan, elapsedSec);
    const state = useRecordingState.getState();
    const hasChanged = beatIndex !== state.beatIndex || noteIndex !== state.noteIndex;
    if (hasChanged && beatIndex >= -BEATS_PER_BAR)
      useRecordingState.setState({ beatIndex, noteIndex });
  }, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * Asks for permission, plays a one-bar count-in, then records until the plan ends. The microphone
 * opens only after the last click, since on iOS it silences playback.
 */
export function startRecording(
  { microphone, audioOutput }: Pick<AudioServices, "microphone" | "audioOutput">,
  plan: PerformancePlan,
): Recording {
  activeRecording?.cancel();
  const outcome = createDeferred<RecordingOutcome>();
  const cleanups: (() => void)[] = [];
  let audio: AnalyzedAudio | undefined;
  let hasEnded = false;

  function end(result: RecordingOutcome): void {
    if (hasEnded) return;
    hasEnded = true;
    cleanups.forEach((cleanUp) => cleanUp());
    useRecordingState.setState(IDLE_STATE);
    outcome.resolve(result);
  }

  const fail = (failure: RecordingFailure): void => end({ status: "failed", failure });
  const cancel = (): void => end({ status: "cancelled" });

  function finish(): void {
    if (hasEnded) return;
    if (!audio || useRecordingState.getState().noteIndex === null) return cancel();
    const analysis = audio.finishAnalysis();
    if (analysis.status === "rejected") fail("unclear");
    else end({ status: "scored", analysis, clip: audio.getClip() });
  }

  function handleBuffer({ samples, sampleRate }: MicrophoneBuffer, firstBeatAtMs: number): void {
    if (!audio) {
      const firstBeatSec = (firstBeatAtMs - Date.now()) / 1000 + samples.length / sampleRate;
      audio = createAnalyzedAudio(plan, firstBeatSec, sampleRate);
    }
    audio.pushSamples(samples);
    useRecordingState.setState({ heardMidi: audio.getCurrentMidi() });
    if (audio.isComplete()) finish();
  }

  async function runSequence(): Promise<void> {
    if (!(await microphone.requestPermission())) return fail("permissionDenied");
    if (hasEnded) return;
    // Watched only from here, because Android's permission prompt also backgrounds the app.
    cleanups.push(watchBackgrounding(() => fail("backgrounded")));

    const countIn = await audioOutput.playClip(synthesizeCountIn(plan.beatDurationSec));
    if (hasEnded) return countIn.stop();
    const firstBeatAtMs =
      countIn.startedAtMs + (COUNT_IN_LEAD_SEC + BEATS_PER_BAR * plan.beatDurationSec) * 1000;
    cleanups.push(countIn.stop, startBeatClock(plan, firstBeatAtMs));

    await countIn.finished;
    if (hasEnded) return;
    cleanups.push(
      openCapture(microphone, {
        onBuffer: (buffer) => handleBuffer(buffer, firstBeatAtMs),
        onFailure: fail,
      }),
    );
  }

  useRecordingState.setState({ ...IDLE_STATE, plan });
  runSequence().catch(() => fail("unavailable"));
  activeRecording = { outcome: outcome.promise, finish, cancel };
  return activeRecording;
}
