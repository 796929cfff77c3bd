import type { Microphone } from "@/src/services/audio/types";

const BUFFER_LENGTH = 4096;
/** Speech processing would flatten a held note. */
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export function createBrowserMicrophone(): Microphone {
  return {
    async requestPermission() {
      try {
        stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
        return true;
      } catch (error) {
        if (error instanceof DOMException && error.name === "NotAllowedError") return false;
        throw error;
      }
    },

    async start(onBuffer) {
      const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      const context = new AudioContext();
      const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1);
      processor.onaudioprocess = ({ inputBuffer }) =>
        onBuffer({ samples: inputBuffer.getChannelData(0), sampleRate: context.sampleRate });
      context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
      return {
        stop() {
          processor.onaudioprocess = null;
          stopTracks(stream);
          return context.close();
        },
      };
    },
  };
}
