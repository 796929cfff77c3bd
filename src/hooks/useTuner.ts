import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { CaptureFailure } from "@/src/services/audio/capture";
import { startTuner, type TunerSettings } from "@/src/services/audio/tuner";

import { useServices } from "./useServices";

type Tuner = { failure: CaptureFailure | null; retry(): void };

/** Listens while the screen is focused and not paused, and resumes when the app comes back. */
export function useTuner(
  { lowestMidi, highestMidi, a4Hz }: TunerSettings,
  isPaused: boolean,
): Tuner {
  const { microphone } = useServices();
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const shouldListen = useIsFocused() && !isPaused && failure === null;

  useEffect(() => {
    if (shouldListen) return startTuner(microphone, { lowestMidi, highestMidi, a4Hz }, setFailure);
  }, [shouldListen, microphone, lowestMidi, highestMidi, a4Hz]);

  useEffect(() => {
    if (failure !== "backgrounded") return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setFailure(null);
    });
    return () => subscription.remove();
  }, [failure]);

  return { failure: failure === "backgrounded" ? null : failure, retry: () => setFailure(null) };
}
