import { create } from "zustand";

import { convertHzToMidi } from "@/src/domain/music/pitch";
import { createPitchTracker, type PitchTracker } from "@/src/domain/scoring/pitchTracker";

import { openCapture, watchBackgrounding, type CaptureFailure } from "./capture";
import type { Microphone, MicrophoneBuffer } from "./types";

/** Readings come about every 100 ms. */
export const TUNER_HISTORY_LENGTH = 80;

/** The range is in sounding pitch. */
export type TunerSettings = { lowestMidi: number; highestMidi: number; a4Hz: number };

export type TunerState = {
  /** Null when the tuner is not listening. */
  settings: TunerSettings | null;
  /** Fractional sounding MIDI, oldest first, with null where there was no clear pitch. */
  readings: (number | null)[];
};

const IDLE_STATE: TunerState = { settings: null, readings: [] };

/** Changes with every buffer, so read it only in leaf components. */
export const useTunerState = create<TunerState>(() => IDLE_STATE);

/** Asks for permission and publishes the pitch until the returned function is called. */
export function startTuner(
  microphone: Microphone,
  settings: TunerSettings,
  onFailure: (failure: CaptureFailure) => void,
): () => void {
  const cleanups: (() => void)[] = [];
  let tracker: PitchTracker | undefined;
  let isStopped = false;

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    cleanups.forEach((cleanUp) => cleanUp());
    useTunerState.setState(IDLE_STATE);
  }

  function fail(failure: CaptureFailure): void {
    if (isStopped) return;
    stop();
    onFailure(failure);
  }

  function handleBuffer({ samples, sampleRate }: MicrophoneBuffer): void {
    tracker ??= createPitchTracker({ ...settings, sampleRate });
    tracker.pushSamples(samples);
    const frequencyHz = tracker.getCurrentFrequencyHz();
    const reading = frequencyHz === null ? null : convertHzToMidi(frequencyHz, settings.a4Hz);
    useTunerState.setState(({ readings }) => ({
      readings: [...readings, reading].slice(-TUNER_HISTORY_LENGTH),
    }));
  }

  async function listen(): Promise<void> {
    if (!(await microphone.requestPermission())) return fail("permissionDenied");
    if (isStopped) return;
    useTunerState.setState({ settings, readings: [] });
    cleanups.push(
      watchBackgrounding(() => fail("backgrounded")),
      openCapture(microphone, { onBuffer: handleBuffer, onFailure: fail }),
    );
  }

  listen().catch(() => fail("unavailable"));
  return stop;
}
