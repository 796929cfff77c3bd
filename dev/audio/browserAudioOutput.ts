import type { AudioClip } from "@/src/domain/synthesis/audioClip";
import { encodeWav } from "@/src/domain/synthesis/wav";
import { createDeferred } from "@/src/services/audio/deferred";
import type { AudioOutput, Playback, PlaybackOptions } from "@/src/services/audio/types";

export function createClipUrl(clip: AudioClip): string {
  return URL.createObjectURL(new Blob([encodeWav(clip)], { type: "audio/wav" }));
}

export function createBrowserAudioOutput(): AudioOutput {
  let stopCurrent: (() => void) | undefined;

  async function play(uri: string, { loop = false }: PlaybackOptions = {}): Promise<Playback> {
    stopCurrent?.();
    const audio = new Audio(uri);
    const end = createDeferred<void>();
    const stop = (): void => {
      audio.pause();
      end.resolve();
    };
    stopCurrent = stop;
    audio.loop = loop;
    audio.onended = stop;
    // A sound that is replaced before it starts rejects `play`, but has only finished early.
    await Promise.race([end.promise, audio.play()]);
    return { startedAtMs: Date.now() - audio.currentTime * 1000, finished: end.promise, stop };
  }

  return {
    playFile: play,
    async playClip(clip, options) {
      const url = createClipUrl(clip);
      const playback = await play(url, options);
      void playback.finished.then(() => URL.revokeObjectURL(url));
      return playback;
    },
  };
}
