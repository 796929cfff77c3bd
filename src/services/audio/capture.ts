import { AppState } from "react-native";

import type { Microphone, MicrophoneBuffer, MicrophoneStream } from "./types";

/** Buffers come about every 100 ms. A call stops them without any other notice. */
export const STALL_TIMEOUT_MS = 2000;

export type CaptureFailure =
  "permissionDenied" | "backgrounded" | "stalled" | "sampleRateChanged" | "unavailable";

type CaptureListeners = {
  onBuffer(buffer: MicrophoneBuffer): void;
  /** Called at most once, after the capture has closed itself. */
  onFailure(failure: CaptureFailure): void;
};

/** Calls `onBackground` when the app leaves the screen. Returns a function that stops watching. */
export function watchBackgrounding(onBackground: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") onBackground();
  });
  return () => subscription.remove();
}

function stopStream(stream: MicrophoneStream): void {
  // The next sound sets the audio mode again, so a failure to restore it here loses nothing.
  stream.stop().catch((error: unknown) => console.warn("Stopping the microphone failed", error));
}

/** Opens the microphone and guards its flow. Returns a function that closes it at any stage. */
export function openCapture(microphone: Microphone, listeners: CaptureListeners): () => void {
  let stream: MicrophoneStream | undefined;
  let firstSampleRate: number | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(stallTimer);
    if (stream) stopStream(stream);
  }

  function fail(failure: CaptureFailure): void {
    if (isClosed) return;
    close();
    listeners.onFailure(failure);
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => fail("stalled"), STALL_TIMEOUT_MS);
  }

  function handleBuffer(buffer: MicrophoneBuffer): void {
    if (isClosed) return;
    firstSampleRate ??= buffer.sampleRate;
    if (buffer.sampleRate !== firstSampleRate) return fail("sampleRateChanged");
    restartStallTimer();
    listeners.onBuffer(buffer);
  }

  restartStallTimer();
  microphone.start(handleBuffer).then(
    (openedStream) => {
      stream = openedStream;
      if (isClosed) stopStream(openedStream);
    },
    () => fail("unavailable"),
  );
  return close;
}
