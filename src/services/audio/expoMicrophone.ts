import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
} from "expo-audio";

import { setPlaybackMode } from "./audioMode";
import type { Microphone, MicrophoneBuffer } from "./types";

const REQUESTED_SAMPLE_RATE = 44100;

/** iOS falls back to the hardware's format, whose channels lie one after another, not interleaved. */
function readFirstChannel({ data, channels, sampleRate }: AudioStreamBuffer): MicrophoneBuffer {
  const frameCount = Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels);
  return { samples: new Float32Array(data, 0, frameCount), sampleRate };
}

export function createExpoMicrophone(): Microphone {
  return {
    async requestPermission() {
      // On Android a request can pause the activity even when the permission is already granted.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async start(onBuffer) {
      // eslint-disable-next-line import/namespace -- The rule cannot see a native module's classes.
      const stream = new AudioModule.AudioStream({
        sampleRate: REQUESTED_SAMPLE_RATE,
        channels: 1,
        encoding: "float32",
      });
      const subscription = stream.addListener("audioStreamBuffer", (buffer) =>
        onBuffer(readFirstChannel(buffer)),
      );
      const stop = async (): Promise<void> => {
        subscription.remove();
        stream.stop();
        stream.release();
        // On iOS `start` sets a record-only session, even when it then fails.
        await setPlaybackMode();
      };
      try {
        await stream.start();
      } catch (error) {
        await stop();
        throw error;
      }
      return { stop };
    },
  };
}
