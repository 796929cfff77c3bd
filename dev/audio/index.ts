import { Platform } from "react-native";

import { createExpoAudioOutput } from "@/src/services/audio/expoAudioOutput";
import { createExpoMicrophone } from "@/src/services/audio/expoMicrophone";
import { createExpoRecordingFiles } from "@/src/services/audio/expoRecordingFiles";
import type { AudioServices, Microphone } from "@/src/services/audio/types";

import { createBrowserAudioOutput } from "./browserAudioOutput";
import { createBrowserMicrophone } from "./browserMicrophone";
import { createBrowserRecordingFiles } from "./browserRecordingFiles";
import { useMicrophoneMode } from "./microphoneMode";
import { createSynthesizedMicrophone } from "./synthesizedMicrophone";

function createSwitchableMicrophone(realMicrophone: Microphone): Microphone {
  function selectMicrophone(): Microphone {
    const { mode } = useMicrophoneMode.getState();
    return mode === "real" ? realMicrophone : createSynthesizedMicrophone(mode);
  }
  return {
    requestPermission: () => selectMicrophone().requestPermission(),
    start: (onBuffer) => selectMicrophone().start(onBuffer),
  };
}

/** The real adapters on a phone, and their browser counterparts in the preview. */
export function createDevAudioServices(): AudioServices {
  const isBrowser = Platform.OS === "web";
  return {
    microphone: createSwitchableMicrophone(
      isBrowser ? createBrowserMicrophone() : createExpoMicrophone(),
    ),
    audioOutput: isBrowser ? createBrowserAudioOutput() : createExpoAudioOutput(),
    recordingFiles: isBrowser ? createBrowserRecordingFiles() : createExpoRecordingFiles(),
  };
}
