import { setAudioModeAsync } from "expo-audio";

/**
 * `doNotMix` pauses other apps' music, which the microphone would pick up. On iOS it is also the
 * only value for which expo-audio resets the session from the microphone's measurement mode.
 */
export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
}
